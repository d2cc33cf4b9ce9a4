import { CITIES } from '@darbak/core/cities';
import { createPinnedPlace } from '@darbak/core/places';
import { screen } from 'expo-router/testing-library';
import { useFavourites } from '@/store/favourites/use-favourites';
import { HOME, WORK } from '@dev/simulators/commute';
import { RUSH_HOUR_MS } from '@dev/times';
import { getSourceProps, installAsGuest, pressControl, pressFeature, typeText } from '@test/support/render-app';
import { renderDetails, renderPreview } from '@test/support/route-preview';
import type { TestServices } from '@test/support/test-services';

let services: TestServices;
beforeEach(() => void (services = installAsGuest()));

it('selects an alternative that is tapped on the map', async () => {
  await renderPreview(services);
  const [alternative] = getSourceProps('alternatives').shape.features;
  await pressFeature('alternatives');
  expect(getSourceProps('route').shape.geometry).toEqual(alternative.geometry);
});

it('requests no departure chart while the details are closed', async () => {
  services = installAsGuest(RUSH_HOUR_MS);
  await renderPreview(services);
  expect(services.api.listRequests('route').filter(({ preferredPolyline }) => preferredPolyline)).toEqual([]);
});

it('swaps the origin and the destination', async () => {
  await renderPreview(services);
  await pressControl('تبديل نقطة الانطلاق والوجهة');
  expect(services.api.listRequests('route').at(-1)).toMatchObject({ origin: WORK, destination: HOME });
});

it('stars a dropped pin under a name', async () => {
  await renderDetails(services);
  await pressControl(/في المفضلة$/);
  await typeText('الاسم', ' الاستراحة ');
  await pressControl('حفظ');
  expect(useFavourites.getState().places).toMatchObject([{ name: 'الاستراحة', ...WORK }]);
});

describe('without location', () => {
  beforeEach(async () => {
    services.location.access.foreground = 'blocked';
    await renderPreview(services);
  });

  it('disables Start', () => {
    expect(screen.getByRole('button', { name: 'ابدأ' })).toBeDisabled();
  });

  it('says that guidance needs it', () => {
    expect(screen.getByText('الملاحة تحتاج إلى موقعك الدقيق')).toBeOnTheScreen();
  });
});

it('recovers from a failed request on Retry', async () => {
  services.api.isServerUp = false;
  await renderPreview(services);
  expect(screen.getByText('تعذّر إيجاد المسار، حاول مرة أخرى')).toBeOnTheScreen();
  services.api.isServerUp = true;
  await pressControl('إعادة المحاولة');
  expect(screen.getByRole('button', { name: 'ابدأ' })).toBeEnabled();
});

it('requests no route offline', async () => {
  services.device.setOnline(false);
  await renderPreview(services);
  expect(services.api.listRequests('route')).toEqual([]);
});

it('notes the entry restrictions on a route into Mecca', async () => {
  services.location.setPosition(CITIES.jeddah.centre);
  await renderPreview(services, { destination: createPinnedPlace(CITIES.mecca.centre) });
  expect(screen.getByText(/يخضع دخول مكة المكرمة/)).toBeOnTheScreen();
});
