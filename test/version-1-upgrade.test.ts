import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { mapValues, partition, range, sortBy } from 'es-toolkit';
import { useFavourites } from '@/store/favourites/use-favourites';
import { canResumeTrip, useSavedTrip } from '@/store/navigation/use-navigation';
import { updatePreferences } from '@/store/settings/use-preferences';
import { useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { planCommute } from './support/fixtures';
import version1Phone from './support/phone-v1.json';
import { grantPermissions, installApp, restartApp, type TestServices } from './support/test-services';

// Version 1 wrote the fixture, so it never changes. Its process was killed offline during a trip, after it had shown
// the morning's smart alert and an alert about a closure on the monitored route.
const { records, notifications } = version1Phone;
const UPGRADE_MS = Date.parse('2027-01-17T07:32:00+03:00');
const [SHOWN_ALERTS, PENDING_ALERTS] = partition(notifications, ({ fireAtMs }) => fireAtMs <= UPGRADE_MS);
const { userId, email } = records['user/preferences'].state;

let services: TestServices;

function reportRoutesAsClosed() {
  const conditions = { ...planCommute(), status: 'grey', isExpected: false };
  services.api.handlers.getRouteStatuses = ({ polylines }) => ({ statuses: polylines.map(() => conditions) });
}

beforeEach(async () => {
  services = installApp(UPGRADE_MS);
  grantPermissions(services);
  reportRoutesAsClosed();
  services.auth.currentUser = { uid: userId, email };
  services.notifications.requests = structuredClone(notifications);
  Object.assign(
    services.records,
    mapValues(records, (record) => JSON.stringify(record)),
  );
  services = restartApp(services);
  await services.background.wakeApp();
});

it('finds no record damaged', () => {
  expect(Object.keys(services.records).filter((key) => key.includes('.unreadable'))).toEqual([]);
});

it('keeps the favourites', () => {
  const { places, routes } = records['user/favourites'].state;
  expect(useFavourites.getState()).toMatchObject({
    places,
    routes: routes.map(({ id, name, polyline, notify }) => ({ id, name, polyline, notify })),
  });
});

it('keeps the edited patterns and places', () => {
  const { patterns, places } = records['learning/history'].state;
  expect(useSmartAlerts.getState()).toMatchObject({
    patterns: patterns.map(({ id, name, minuteOfDay, weekdays }) => ({ id, name, minuteOfDay, weekdays })),
    places: places.map(({ id, name, confirmed }) => ({ id, name, confirmed })),
  });
});

it('sends the queued report once', async () => {
  await services.background.wakeApp();
  const [{ id }] = records['user/report-queue'].state.queuedReports;
  expect(services.api.listRequests('submitReport')).toMatchObject([{ id }]);
});

it('offers to resume the interrupted trip', () => {
  expect(canResumeTrip(useSavedTrip.getState().savedTrip, UPGRADE_MS)).toBe(true);
});

it('does not repeat the alert about the closure after its cooldown', async () => {
  jest.setSystemTime(UPGRADE_MS + HOUR_MS);
  await services.background.wakeApp();
  expect(services.push.sent).toEqual([]);
});

it('shows one more smart alert during a day at work', async () => {
  const { lat, lng } = records['learning/history'].state.places.find(({ label }) => label === 'work')!;
  for (const timeMs of range(UPGRADE_MS + HOUR_MS, UPGRADE_MS + 9 * HOUR_MS, 5 * MINUTE_MS)) {
    jest.setSystemTime(timeMs);
    const fix = { lat, lng, timeMs, accuracyM: 10, speedMps: 0, headingDeg: null };
    await services.background.deliverLocations('smartAlerts', [fix]);
  }
  const [eveningAlert] = sortBy(PENDING_ALERTS, ['fireAtMs']);
  expect(services.notifications.listDelivered()).toMatchObject([...SHOWN_ALERTS, { id: eveningAlert.id }]);
});

it("cancels version 1's pending alerts when notifySmartAlerts is turned off", async () => {
  updatePreferences({ notifySmartAlerts: false });
  await services.background.wakeApp();
  expect(services.notifications.listPending()).toEqual([]);
});
