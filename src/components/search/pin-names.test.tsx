import type { LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { screen } from 'expo-router/testing-library';
import { addFavourite, createFavouriteRoute, useFavourites } from '@/store/favourites/use-favourites';
import { setTripDraft } from '@/store/route/use-trip-draft';
import { addRecentPlace, useRecentPlaces } from '@/store/search/use-recent-places';
import { HOME, WORK } from '@dev/simulators/commute';
import { getAddress } from '@functions/locations/get-address';
import { planCommute } from '@test/support/fixtures';
import { advanceTime, installAsGuest, pressControl, relaunchApp, renderApp, typeText } from '@test/support/render-app';
import { sampleDataset } from '@test/support/sample-dataset';
import { delayReplies, setOnline, typeQuery } from '@test/support/search-screen';
import type { TestServices } from '@test/support/test-services';

let services: TestServices;

function getAddressName(point: LatLng) {
  const { street, district } = getAddress(sampleDataset, point);
  return `${street}، ${district}`;
}

function previewDroppedPin() {
  setTripDraft({ origin: null, destination: createPinnedPlace(WORK) });
  return renderApp(services, '/route');
}

beforeEach(() => {
  services = installAsGuest();
});

it('names a pasted point', async () => {
  await renderApp(services, '/search');
  await typeQuery(`geo:${WORK.lat},${WORK.lng}`);
  expect(screen.getByText(getAddressName(WORK))).toBeOnTheScreen();
});

it('names a dropped pin', async () => {
  await previewDroppedPin();
  expect(screen.getByLabelText(`تغيير الوجهة: ${getAddressName(WORK)}`)).toBeOnTheScreen();
});

it('names the position when a swap makes it the destination', async () => {
  await previewDroppedPin();
  await pressControl('تبديل نقطة الانطلاق والوجهة');
  expect(screen.getByLabelText(`تغيير الوجهة: ${getAddressName(HOME)}`)).toBeOnTheScreen();
});

it('names the position when it is picked as the destination', async () => {
  await previewDroppedPin();
  await pressControl(/^تغيير الوجهة/);
  await pressControl(/^موقعي الحالي/);
  expect(screen.getByLabelText(`تغيير الوجهة: ${getAddressName(HOME)}`)).toBeOnTheScreen();
});

it('names the position when it is saved as a place', async () => {
  await renderApp(services, '/search');
  await advanceTime();
  await pressControl(/^احفظ موقعك الحالي/);
  await pressControl('حفظ');
  expect(useFavourites.getState().places).toMatchObject([{ name: getAddressName(HOME) }]);
});

it('names both ends of a saved route', async () => {
  await previewDroppedPin();
  await pressControl('حفظ المسار');
  await pressControl('حفظ');
  expect(useFavourites.getState().routes).toMatchObject([
    { origin: { name: getAddressName(HOME) }, destination: { name: getAddressName(WORK) } },
  ]);
});

it("names a smart alert trip's end that was picked before its address arrived", async () => {
  delayReplies(services, 'getAddress', 5000);
  await renderApp(services, '/add-trip');
  await pressControl(/^من/);
  await pressControl(/^موقعي الحالي/);
  await advanceTime(5000);
  expect(screen.getByText(getAddressName(HOME))).toBeOnTheScreen();
});

describe('with a slow address', () => {
  beforeEach(async () => {
    delayReplies(services, 'getAddress', 5000);
    await previewDroppedPin();
  });

  it('shows the route without waiting', () => {
    expect(screen.getByRole('button', { name: 'ابدأ' })).toBeEnabled();
  });

  it('does not request the route again when the name arrives', async () => {
    const requestCount = services.api.listRequests('route').length;
    await advanceTime(5000);
    expect(services.api.listRequests('route')).toHaveLength(requestCount);
  });
});

describe('a pin that is starred offline', () => {
  beforeEach(async () => {
    services.device.setOnline(false);
    await previewDroppedPin();
    await pressControl(/^حفظ موقع 24\.\d{4}/);
  });

  it('is named after a restart with a connection', async () => {
    await pressControl('حفظ');
    await setOnline(await relaunchApp(services), true);
    expect(useFavourites.getState().places).toMatchObject([{ name: getAddressName(WORK) }]);
  });

  it.each(['الاستراحة', 'موقعي الحالي'])('keeps the typed name %s', async (name) => {
    await typeText('الاسم', name);
    await pressControl('حفظ');
    await setOnline(services, true);
    expect(useFavourites.getState().places).toMatchObject([{ name }]);
  });
});

describe("version 1's placeholder names", () => {
  const [origin, destination] = [createPinnedPlace(HOME, 'نقطة الانطلاق'), createPinnedPlace(WORK, 'موقع على الخريطة')];

  it.each([
    [destination.name, getAddressName(WORK)],
    ['الدوام', 'الدوام'],
  ])('are replaced in the route named %s', async (name, expectedName) => {
    addFavourite(createFavouriteRoute(services, { name, origin, destination }, planCommute()));
    await renderApp(services);
    expect(useFavourites.getState().routes).toMatchObject([
      { name: expectedName, origin: { name: getAddressName(HOME) }, destination: { name: getAddressName(WORK) } },
    ]);
  });

  it('are replaced in the recent places', async () => {
    addRecentPlace(destination);
    await renderApp(services);
    expect(useRecentPlaces.getState().places).toMatchObject([{ name: getAddressName(WORK) }]);
  });
});
