import { CITIES } from '@darbak/core/cities';
import { MINUTE_MS } from '@darbak/core/time';
import { act, screen } from 'expo-router/testing-library';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { useFavourites } from '@/store/favourites/use-favourites';
import { createJam, planCommute } from '@test/support/fixtures';
import { advanceTime, installAsGuest, pressControl, renderApp, typeText } from '@test/support/render-app';
import { saveMonitoredRoute, type TestServices } from '@test/support/test-services';

let services: TestServices;
let favourite: FavouriteRoute;

beforeEach(() => {
  services = installAsGuest();
  favourite = saveMonitoredRoute(services);
});

it('refreshes all routes with one request a minute', async () => {
  saveMonitoredRoute(services, 'النادي', CITIES.riyadh.centre);
  await renderApp(services, '/favourites');
  await advanceTime(2 * MINUTE_MS + 1000);
  expect(services.api.listRequests('getRouteStatuses').map(({ polylines }) => polylines.length)).toEqual([2, 2, 2]);
});

it('acceptance check 8: repeated red results give one push, on any screen', async () => {
  await renderApp(services, '/settings');
  services.api.observations = createJam(planCommute());
  await advanceTime(5 * MINUTE_MS);
  expect(services.push.sent).toHaveLength(1);
});

it('shows the last status as outdated offline', async () => {
  await renderApp(services, '/favourites');
  act(() => services.device.setOnline(false));
  for (const text of ['سالك', 'بيانات غير محدّثة']) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('renames a route from its menu', async () => {
  await renderApp(services, '/favourites');
  await pressControl('خيارات العمل');
  await pressControl('إعادة تسمية');
  await typeText('الاسم', 'الدوام');
  await pressControl('حفظ');
  expect(screen.getByText('الدوام')).toBeOnTheScreen();
});

it('undoes a deletion', async () => {
  await renderApp(services, '/favourites');
  await pressControl('خيارات العمل');
  await pressControl('حذف');
  await pressControl('تراجع');
  expect(useFavourites.getState().routes).toMatchObject([{ id: favourite.id, notify: true }]);
});

it('leads to the system settings when notifications are blocked', async () => {
  services.notifications.permission = 'blocked';
  await renderApp(services, '/favourites');
  await pressControl('فتح الإعدادات');
  expect(services.device.settingsOpenCount).toBe(1);
});

it('opens the saved path from a notification at a cold start, and offers a faster one', async () => {
  services.api.observations = createJam(planCommute());
  services.notifications.launchTarget = { type: 'favouriteRoute', routeId: favourite.id };
  await renderApp(services);
  expect(screen.getByRole('radio', { name: /^مسارك/ })).toBeChecked();
  expect(screen.getByText(/يوجد مسار يوفّر/)).toBeOnTheScreen();
});
