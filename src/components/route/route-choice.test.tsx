import { CITIES } from '@darbak/core/cities';
import { fromPosition } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath } from '@darbak/core/path';
import { createPinnedPlace } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { screen } from 'expo-router/testing-library';
import { useNavigation } from '@/store/navigation/use-navigation';
import { HOME, WORK } from '@dev/simulators/commute';
import { getSourceProps, installAsGuest, pressControl, pressFeature, tapMap } from '@test/support/render-app';
import { getLastTripRequest, renderPreview } from '@test/support/route-preview';
import { delayReplies, movePhone } from '@test/support/search-screen';
import type { TestServices } from '@test/support/test-services';

const SWAP_BUTTON = 'تبديل نقطة الانطلاق والوجهة';

let services: TestServices;
beforeEach(() => void (services = installAsGuest()));

function getDrawnPath() {
  return createPath(getSourceProps('route').shape.geometry.coordinates.map(fromPosition));
}

it('starts on the chosen alternative after the car has moved', async () => {
  await renderPreview(services);
  await pressFeature('alternatives');
  const chosenPath = getDrawnPath();
  await movePhone(services, getPointAt(chosenPath, 300));
  await pressControl('ابدأ');
  const points = decodePolyline(useNavigation.getState().trip!.route.polyline);
  expect(Math.max(...points.map((point) => projectOntoPath(chosenPath, point).distanceM))).toBeLessThan(30);
});

it('keeps the selected route after a tap on a road that an alternative shares', async () => {
  await renderPreview(services);
  const expected = getSourceProps('route').shape.geometry;
  const [alternative] = getSourceProps('alternatives').shape.features;
  await tapMap(fromPosition(alternative.geometry.coordinates[0]));
  expect(getSourceProps('route').shape.geometry).toEqual(expected);
});

describe("an incident on the user's own route", () => {
  async function renderIncident(type: 'accident' | 'closure', status: 'orange' | 'grey') {
    const { route } = services.api.handlers;
    const incident = { type, isConfirmed: true, roadName: 'طريق العروبة' };
    services.api.handlers.route = (request) => {
      const [fastest, own = fastest] = route(request)!.routes;
      return { routes: [fastest, { ...own, status, incident }], preferredIndex: 1 };
    };
    await renderPreview(services);
  }

  it('is named under the headline', async () => {
    await renderIncident('accident', 'orange');
    expect(screen.getByText(/^حادث على طريق العروبة/)).toBeOnTheScreen();
  });

  it("is marked on the route's option", async () => {
    await renderIncident('accident', 'orange');
    expect(screen.getByRole('radio', { name: /^مسارك/ })).toHaveTextContent(/حادث/);
  });

  it('is named beside the open route that is selected in its place', async () => {
    await renderIncident('closure', 'grey');
    expect(screen.getByText('في مسارك: إغلاق على طريق العروبة')).toBeOnTheScreen();
  });

  it('leaves a closed route without an arrival time', async () => {
    await renderIncident('closure', 'grey');
    await pressControl(/^مسارك/, 'radio');
    expect(screen.getByRole('heading', { name: 'المسار مغلق' })).toBeOnTheScreen();
    expect(screen.queryByText(/الوصول \d|كالمعتاد/)).toBeNull();
  });
});

describe('a lost reply after the car has moved', () => {
  beforeEach(async () => {
    await renderPreview(services);
    services.api.isServerUp = false;
    await movePhone(services, getPointAt(getDrawnPath(), 300));
  });

  it('marks the route as outdated', () => {
    expect(screen.getByText('بيانات غير محدّثة')).toBeOnTheScreen();
  });

  it('leaves Start usable', async () => {
    await pressControl('ابدأ');
    expect(screen).toHavePathname('/navigation');
  });

  it('shows the failure once the ends change', async () => {
    await pressControl(SWAP_BUTTON);
    expect(screen.getByText(/^تعذّر إيجاد المسار/)).toBeOnTheScreen();
  });
});

it('says so when the chosen alternative no longer fits the roads', async () => {
  await renderPreview(services);
  await pressFeature('alternatives');
  const { route } = services.api.handlers;
  services.api.handlers.route = (request) => route({ ...request, preferredPolyline: undefined });
  await movePhone(services, getPointAt(getDrawnPath(), 300));
  expect(screen.getByText(/لم يعد متاحًا/)).toBeOnTheScreen();
});

it("labels each route on the map with its option's minutes", async () => {
  await renderPreview(services);
  const labels = getSourceProps('route-labels').shape.features.map(
    ({ properties }: GeoJSON.Feature) => properties?.text,
  );
  expect(screen.getAllByText(/^\d+ د$/).map(({ props }) => props.children)).toEqual(labels);
});

it('selects the route whose label is tapped', async () => {
  await renderPreview(services);
  await pressFeature('route-labels', 1);
  expect(screen.getAllByRole('radio', { name: /كم/ })[1]).toBeChecked();
});

describe('a destination in an unconnected city', () => {
  beforeEach(async () => {
    services.location.setPosition(CITIES.mecca.centre);
    await renderPreview(services, { destination: createPinnedPlace({ lat: 24.4393, lng: 39.6173 }, 'مسجد قباء') });
  });

  it('names the two cities', () => {
    expect(screen.getByText('لا يتوفر مسار من مكة المكرمة إلى المدينة المنورة')).toBeOnTheScreen();
  });

  it('shows no arrival time', () => {
    expect(screen.queryByText(/الوصول \d/)).toBeNull();
  });

  it("is previewed from its city's centre on request", async () => {
    await pressControl('اعرضه من وسط المدينة المنورة');
    expect(getLastTripRequest(services).origin).toEqual(CITIES.medina.centre);
  });
});

it("does not offer the city centre's route once the position is known", async () => {
  services.location.access.foreground = 'requestable';
  await renderPreview(services);
  delayReplies(services, 'route', 3000);
  await pressControl('تفعيل');
  expect(screen.queryByRole('button', { name: 'ابدأ' })).toBeNull();
});

describe('planning from the current position', () => {
  it('selects the fastest route after a changed origin', async () => {
    await renderPreview(services, { origin: createPinnedPlace({ lat: 24.78, lng: 46.62 }) });
    await pressControl('من موقعي');
    expect(screen.getByRole('radio', { name: /^الأسرع/ })).toBeChecked();
  });

  it('restores the destination after a swap', async () => {
    await renderPreview(services);
    await pressControl(SWAP_BUTTON);
    await pressControl('من موقعي');
    expect(getLastTripRequest(services)).toMatchObject({ origin: HOME, destination: WORK });
  });

  it('restores the destination after a swap in a car that has moved since', async () => {
    await renderPreview(services);
    await pressControl(SWAP_BUTTON);
    await movePhone(services, { lat: 24.78, lng: 46.74 });
    await pressControl('من موقعي');
    expect(getLastTripRequest(services).destination).toEqual(WORK);
  });
});
