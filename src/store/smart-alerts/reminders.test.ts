import { routeEndpoint } from '@darbak/core/api/route';
import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { DAY_MS, getTimeMs, MINUTE_MS, toIsoString } from '@darbak/core/time';
import { getTripTimes } from '@/lib/route/trip-times';
import { HOME, WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import { measureJam, SUNDAY, wakeAppAt } from '@test/support/smart-alerts';
import { installApp, restartApp, type TestServices } from '@test/support/test-services';
import { updatePreferences } from '../settings/use-preferences';
import { addReminder, cancelReminder } from './reminders';
import { useSmartAlerts } from './use-smart-alerts';

const TRIP = {
  origin: createPinnedPlace(HOME, 'الشقة'),
  destination: createPinnedPlace(WORK, 'العيادة'),
  stops: [],
  timeKind: 'depart' as const,
  timeMs: getTimeMs(SUNDAY + 2, 10 * 60),
  route: planCommute(),
};
const ALERT_MS = TRIP.timeMs - 15 * MINUTE_MS;

let services: TestServices;
let reminderId: string;
beforeEach(async () => {
  services = installApp();
  reminderId = await addReminder(services, TRIP);
});

it('schedules one notification, 15 minutes before the departure', () => {
  expect(services.notifications.listPending()).toMatchObject([
    { fireAtMs: ALERT_MS, title: 'خروجك 10:00 ص: إلى العيادة' },
  ]);
});

it('returns the existing reminder for the same trip', async () => {
  expect(await addReminder(services, TRIP)).toBe(reminderId);
});

it('counts the stay at a stop towards an arrival time', async () => {
  const stop = { ...createPinnedPlace(movePoint(HOME, 200, 3000)), stayS: 3600 };
  await addReminder(services, { ...TRIP, timeKind: 'arrive', stops: [stop] });
  expect(services.notifications.listPending()[0].fireAtMs).toBeLessThan(ALERT_MS - 75 * MINUTE_MS);
});

it.each([
  ['another origin', { origin: createPinnedPlace(movePoint(HOME, 200, 3000)) }],
  ['a new stop', { stops: [createPinnedPlace(movePoint(HOME, 200, 3000))] }],
])('is replaced by a reminder for the same destination and time with %s', async (_, changes) => {
  const id = await addReminder(services, { ...TRIP, ...changes });
  expect(id).not.toBe(reminderId);
  expect(services.notifications.listPending()).toMatchObject([{ target: { patternId: id } }]);
});

describe('with ends that rounding moves', () => {
  const timing = { timeKind: 'arrive' as const, timeMs: getTimeMs(SUNDAY + 1, 8 * 60) };

  async function planTrip(bearingDeg: number) {
    const origin = movePoint(HOME, bearingDeg, 700);
    const request = { origin, destination: WORK, arriveBy: toIsoString(timing.timeMs) };
    const [route] = (await services.api.call(routeEndpoint, request)).routes;
    const expectedAlertMs = getTripTimes(route, timing, Date.now(), null).departAtMs - 15 * MINUTE_MS;
    return { ...TRIP, ...timing, origin: createPinnedPlace(origin), route, expectedAlertMs };
  }

  it.each([0, 120, 240])("keeps Route Preview's time to leave for an origin at bearing %d", async (bearingDeg) => {
    const trip = await planTrip(bearingDeg);
    await addReminder(services, trip);
    expect(services.notifications.listPending()[0].fireAtMs).toBe(trip.expectedAlertMs);
  });

  it("keeps Route Preview's time to leave when the first estimate arrives after a restart", async () => {
    const trip = await planTrip(0);
    services.api.isServerUp = false;
    await addReminder(services, trip);
    services = restartApp(services);
    services.api.isServerUp = true;
    await services.background.wakeApp();
    expect(services.notifications.listPending()[0].fireAtMs).toBe(trip.expectedAlertMs);
  });
});

it('takes a jam from a wake after a restart', async () => {
  services = restartApp(services);
  jest.setSystemTime(ALERT_MS - MINUTE_MS);
  measureJam(services, TRIP.route);
  await services.background.wakeApp();
  expect(services.notifications.listPending()[0].body).toMatch(/زحمة شديدة.*البديل عبر/);
});

it('never sends the selected path, whose ends are exact', () => {
  const polylines = services.api.calls.map(({ request }) => request.preferredPolyline);
  expect(polylines).toEqual([undefined, expect.not.stringContaining(TRIP.route.polyline)]);
});

it('stays scheduled with notifySmartAlerts off', async () => {
  updatePreferences({ notifySmartAlerts: false });
  await services.background.wakeApp();
  expect(services.notifications.listPending()).toHaveLength(1);
});

it('removes the notification on cancelReminder', async () => {
  cancelReminder(reminderId);
  await services.background.wakeApp();
  expect(services.notifications.listPending()).toEqual([]);
});

it('is erased with its places on the day after', async () => {
  jest.spyOn(services.api, 'getLatestReplyMs').mockImplementation(Date.now);
  await wakeAppAt(services, TRIP.timeMs + DAY_MS);
  expect(useSmartAlerts.getState()).toMatchObject({ places: [], patterns: [] });
});
