import { HOUR_MS } from '@darbak/core/time';
import { installApp, type TestServices } from '@test/support/test-services';

const TARGET = { type: 'favouriteRoute', routeId: 'a' } as const;
const NOTIFICATION = { id: 'a/1', channel: 'departures', title: 'title', body: 'body', target: TARGET } as const;
let notifications: TestServices['notifications'];

beforeEach(async () => {
  notifications = installApp().notifications;
  await notifications.requestPermission();
});

it('replaces a pending notification that has the same id', async () => {
  await notifications.scheduleNotification({ ...NOTIFICATION, fireAtMs: Date.now() + HOUR_MS });
  await notifications.scheduleNotification({ ...NOTIFICATION, fireAtMs: Date.now() + 2 * HOUR_MS });
  expect(notifications.listPending()).toEqual([{ ...NOTIFICATION, fireAtMs: Date.now() + 2 * HOUR_MS }]);
});

it.each([-5000, 0, 500])('shows a notification at once when fireAtMs is %i ms ahead', async (delayMs) => {
  await notifications.scheduleNotification({ ...NOTIFICATION, fireAtMs: Date.now() + delayMs });
  expect(notifications.listDelivered()).toMatchObject([NOTIFICATION]);
});

it('delivers the tap that started the app once', () => {
  notifications.launchTarget = TARGET;
  const listener = jest.fn();
  notifications.watchTaps(listener)();
  notifications.watchTaps(listener);
  expect(listener.mock.calls).toEqual([[TARGET]]);
});
