import { CITIES } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { screen } from 'expo-router/testing-library';
import { useFavourites } from '@/store/favourites/use-favourites';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { HOME, WORK } from '@dev/simulators/commute';
import {
  getSourceProps,
  installAsGuest,
  pressControl,
  pressFeature,
  renderApp,
  typeText,
} from '@test/support/render-app';
import type { TestServices } from '@test/support/test-services';

let services: TestServices;
beforeEach(() => void (services = installAsGuest()));

function renderPreview(destination: LatLng = WORK) {
  useTripDraft.setState({ draft: { origin: null, destination: createPinnedPlace(destination) } });
  return renderApp(services, '/route');
}

it('selects an alternative that is tapped on the map', async () => {
  await renderPreview();
  const [alternative] = getSourceProps('alternatives').shape.features;
  await pressFeature('alternatives');
  expect(getSourceProps('route').shape.geometry).toEqual(alternative.geometry);
});

it('swaps the origin and the destination', async () => {
  await renderPreview();
  await pressControl('تبديل نقطة الانطلاق والوجهة');
  expect(services.api.listRequests('route').at(-1)).toMatchObject({ origin: WORK, destination: HOME });
});

it('stars a dropped pin under a name', async () => {
  await renderPreview();
  await pressControl(/في المفضلة$/);
  await typeText('الاسم', ' الاستراحة ');
  await pressControl('حفظ');
  expect(useFavourites.getState().places).toMatchObject([{ name: 'الاستراحة', ...WORK }]);
});

it('disables Start without location, and gives the reason', async () => {
  services.location.access.foreground = 'blocked';
  await renderPreview();
  expect(screen.getByRole('button', { name: 'ابدأ' })).toBeDisabled();
  expect(screen.getByText('الملاحة تحتاج إلى موقعك الدقيق')).toBeOnTheScreen();
});

it('recovers from a failed request on Retry', async () => {
  services.api.isServerUp = false;
  await renderPreview();
  expect(screen.getByText('تعذّر إيجاد المسار، حاول مرة أخرى')).toBeOnTheScreen();
  services.api.isServerUp = true;
  await pressControl('إعادة المحاولة');
  expect(screen.getByRole('button', { name: 'ابدأ' })).toBeEnabled();
});

it('requests no route offline', async () => {
  services.device.setOnline(false);
  await renderPreview();
  expect(services.api.listRequests('route')).toEqual([]);
});

it('notes the entry restrictions on a route into Mecca', async () => {
  services.location.setPosition(CITIES.jeddah.centre);
  await renderPreview(CITIES.mecca.centre);
  expect(screen.getByText(/يخضع دخول مكة المكرمة/)).toBeOnTheScreen();
});
