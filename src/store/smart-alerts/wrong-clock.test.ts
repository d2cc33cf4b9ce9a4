import { weatherEndpoint } from '@darbak/core/api/weather';
import { DAY_MS, getLocalDay, getTimeMs, HOUR_MS } from '@darbak/core/time';
import { HOME, listWorkdays, planRoundTrips, simulateStay, simulateTrips, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import {
  grantPermissions,
  installApp,
  restartApp,
  shiftPhoneClock,
  type TestServices,
} from '@test/support/test-services';
import { syncSmartAlerts } from './smart-alert-sync';
import { learnFromLocations, useSmartAlerts, useVisitTracker } from './use-smart-alerts';

const SUNDAY = getLocalDay(NIGHT_MS);
const YEAR_MS = 365 * DAY_MS;
const ALERT_MS = getTimeMs(SUNDAY, 7 * 60 - 15);
const TRIPS = planRoundTrips(listWorkdays(SUNDAY - 7, 7), [HOME, WORK], 7 * 60, 16 * 60);
const PAST_WEEK = simulateTrips(TRIPS, getTimeMs(SUNDAY - 7, 0), NIGHT_MS);
const PAST_VISIT_COUNT = 11;

let services: TestServices;

beforeEach(async () => {
  services = installApp();
  grantPermissions(services);
  learnFromLocations(services, PAST_WEEK);
  await syncSmartAlerts(services);
});

function spendHourAt(place: typeof HOME) {
  const startMs = Date.now();
  jest.advanceTimersByTime(HOUR_MS);
  learnFromLocations(services, simulateStay(place, startMs + 1, Date.now()));
}

async function openApp() {
  services = restartApp(services);
  await syncSmartAlerts(services);
  await services.api.call(weatherEndpoint, { city: 'riyadh' }).catch(() => {});
  await syncSmartAlerts(services);
}

function countVisits() {
  return useSmartAlerts.getState().visits.length;
}

it('records visits after one location dated a month ahead', () => {
  learnFromLocations(services, [{ ...PAST_WEEK[0], timeMs: NIGHT_MS + 30 * DAY_MS }]);
  services = restartApp(services);
  spendHourAt(WORK);
  expect(countVisits()).toBe(PAST_VISIT_COUNT + 1);
});

it('records visits with a tracker that version 1 left a month ahead', () => {
  useVisitTracker.setState({ lastFixAtMs: NIGHT_MS + 30 * DAY_MS });
  spendHourAt(WORK);
  expect(countVisits()).toBe(PAST_VISIT_COUNT + 1);
});

describe.each([
  ['ahead', YEAR_MS],
  ['back', -YEAR_MS],
])('with the year set %s for one visit', (_, offsetMs) => {
  beforeEach(async () => {
    shiftPhoneClock(services, offsetMs);
    await openApp();
    spendHourAt(WORK);
    shiftPhoneClock(services, -offsetMs);
    spendHourAt(HOME);
    await openApp();
  });

  it('keeps every correctly dated visit', () => {
    const { visits } = useSmartAlerts.getState();
    expect(visits.filter(({ arrivedAtMs }) => Math.abs(arrivedAtMs - NIGHT_MS) < 10 * DAY_MS)).toHaveLength(
      PAST_VISIT_COUNT + 1,
    );
  });

  it('keeps both patterns active', () => {
    expect(useSmartAlerts.getState().patterns).toMatchObject([{ isActive: true }, { isActive: true }]);
  });

  it('keeps the labels', () => {
    expect(useSmartAlerts.getState().places).toMatchObject([{ label: 'home' }, { label: 'work' }]);
  });
});

it.each([true, false])('keeps the visits when the app opens a year ahead with isOnline %s', async (isOnline) => {
  services.device.setOnline(isOnline);
  shiftPhoneClock(services, YEAR_MS);
  await openApp();
  expect(countVisits()).toBe(PAST_VISIT_COUNT);
});

it("removes visits that are over 90 days old by both the phone's clock and the server's", async () => {
  jest.setSystemTime(NIGHT_MS + 91 * DAY_MS);
  await openApp();
  expect(countVisits()).toBe(0);
});

it("schedules today's alert again after the clock was briefly set past it", async () => {
  shiftPhoneClock(services, 6 * HOUR_MS);
  await syncSmartAlerts(services);
  shiftPhoneClock(services, -6 * HOUR_MS);
  const scheduleNotification = jest.spyOn(services.notifications, 'scheduleNotification');
  await syncSmartAlerts(services);
  expect(scheduleNotification).toHaveBeenCalledWith(expect.objectContaining({ fireAtMs: ALERT_MS }));
});
