import { DAY_MS, getLocalDay, WORKDAYS } from '@darbak/core/time';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import { NIGHT_MS } from '@dev/times';
import {
  addTrip,
  installWithLearning,
  learnTrips,
  listMorningTrips,
  planWeek,
  SUNDAY,
} from '@test/support/smart-alerts';
import type { TestServices } from '@test/support/test-services';
import { resetVisitTracker, resumePattern, updatePattern, useSmartAlerts } from './use-smart-alerts';

const FOUNDING_DAY_MS = Date.parse('2027-02-22T04:00+03:00');

let services: TestServices;
beforeEach(() => {
  services = installWithLearning();
  services.device.setOnline(false);
});

/** Learns from a working week that is followed by `dayCount` days at home. */
function stayHome(dayCount: number) {
  jest.setSystemTime(NIGHT_MS + dayCount * DAY_MS);
  learnTrips(services, planWeek(-1));
}

async function hasAlertToday() {
  await services.background.wakeApp();
  return services.notifications.listPending().some(({ fireAtMs }) => getLocalDay(fireAtMs) === getLocalDay(Date.now()));
}

it('alerts after one missed day', async () => {
  stayHome(1);
  expect(await hasAlertToday()).toBe(true);
});

it('pauses after two missed days', async () => {
  stayHome(2);
  expect(await hasAlertToday()).toBe(false);
});

it('ends a pause on resumePattern', async () => {
  stayHome(3);
  resumePattern(services, listMorningTrips()[0].pattern);
  expect(await hasAlertToday()).toBe(true);
});

it('ends a pause when learning is turned off', async () => {
  stayHome(3);
  resetVisitTracker();
  expect(await hasAlertToday()).toBe(true);
});

it('does not count days without location updates as missed', async () => {
  stayHome(0);
  jest.setSystemTime(NIGHT_MS + 4 * DAY_MS);
  expect(await hasAlertToday()).toBe(true);
});

it('never pauses a hand-added trip for missed days', async () => {
  addTrip(services, createSchedule(WORKDAYS, 7 * 60));
  stayHome(3);
  expect(await hasAlertToday()).toBe(true);
});

it.each([true, false])('follows skipsHolidays %s on a public holiday', async (skipsHolidays) => {
  addTrip(services, createSchedule(WORKDAYS, 7 * 60));
  updatePattern(listMorningTrips()[0].pattern.id, { skipsHolidays });
  jest.setSystemTime(FOUNDING_DAY_MS);
  expect(await hasAlertToday()).toBe(!skipsHolidays);
});

describe('a trip that is muted for a week at home', () => {
  function muteAndStayHome(dayCount: number) {
    stayHome(dayCount);
    for (const { id } of useSmartAlerts.getState().patterns) updatePattern(id, { unmuteDay: SUNDAY + 7 });
  }

  it('sends no alert in that week', async () => {
    muteAndStayHome(0);
    expect(await hasAlertToday()).toBe(false);
  });

  it('alerts on the first day after it', async () => {
    muteAndStayHome(7);
    expect(await hasAlertToday()).toBe(true);
  });
});
