import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { DAY_MS, getMinuteOfDay, getTimeMs, WORKDAYS } from '@darbak/core/time';
import { HOLY_MOSQUES } from '@/lib/prayer/holy-mosques';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import { HOME, SCHOOL, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { planCommute } from '@test/support/fixtures';
import {
  addTrip,
  installWithLearning,
  learnTrips,
  listMorningTrips,
  planUsualRoute,
  planWeek,
  measureJam,
  SUNDAY,
  wakeAppAt,
} from '@test/support/smart-alerts';
import type { TestServices } from '@test/support/test-services';
import { setManualTripStop } from './use-manual-trip';
import { reschedulePattern, resumePattern, updateLearnedPlace, updatePattern } from './use-smart-alerts';

const AT_SEVEN = createSchedule(WORKDAYS, 7 * 60);

let services: TestServices;
beforeEach(() => {
  services = installWithLearning();
  services.device.setOnline(false);
});

async function listMorningAlerts() {
  await services.background.wakeApp();
  return services.notifications
    .listPending()
    .filter(({ fireAtMs }) => getMinuteOfDay(fireAtMs) < 12 * 60 && fireAtMs < Date.now() + 7 * DAY_MS);
}

it('keeps the edits of a trip after a week of leaving at the edited time', () => {
  learnTrips(services, planWeek(-1));
  const [{ pattern }] = listMorningTrips();
  updatePattern(pattern.id, { name: 'الدوام' });
  reschedulePattern(services, pattern, createSchedule([0, 1, 2, 3], 8 * 60));
  jest.setSystemTime(NIGHT_MS + 7 * DAY_MS);
  learnTrips(services, planWeek(0, 8));
  expect(listMorningTrips()).toMatchObject([{ pattern: { name: 'الدوام', weekdays: [0, 1, 2, 3], minuteOfDay: 480 } }]);
});

it('keeps a hand-added trip when another is added for one of its days', () => {
  addTrip(services, AT_SEVEN);
  addTrip(services, createSchedule([4], 7 * 60 + 30));
  expect(listMorningTrips().map(({ pattern }) => pattern.weekdays)).toEqual([WORKDAYS, [4]]);
});

it('replaces only the Thursday alert of a learned trip with a trip added for Thursday', async () => {
  learnTrips(services, planWeek(-1));
  addTrip(services, createSchedule([4], 7 * 60 + 30));
  expect((await listMorningAlerts()).map(({ fireAtMs }) => getMinuteOfDay(fireAtMs))).toEqual([
    405, 405, 405, 405, 435,
  ]);
});

it('keeps one trip when the user parks 290 m from the picked destination', () => {
  addTrip(services, AT_SEVEN);
  learnTrips(services, planWeek(-1, 7, [HOME, movePoint(WORK, 90, 290)]));
  expect(listMorningTrips()).toMatchObject([{ to: WORK, pattern: { origin: 'manual' } }]);
});

it('keeps a picked destination that lies 150 m from a learned place', () => {
  learnTrips(services, planWeek(-1));
  const clinic = movePoint(WORK, 90, 150);
  addTrip(services, createSchedule([6], 10 * 60), createPinnedPlace(clinic, 'العيادة'));
  expect(listMorningTrips()[1].to).toMatchObject({ ...clinic, name: 'العيادة' });
});

it('restores no trip of a deleted place that is picked again', () => {
  learnTrips(services, planWeek(-1));
  updateLearnedPlace(listMorningTrips()[0].to.id, { isDeleted: true });
  addTrip(services, createSchedule([6], 10 * 60));
  expect(listMorningTrips()).toMatchObject([{ pattern: { weekdays: [6] } }]);
});

it("alerts again after today's trip is moved to a later time", async () => {
  addTrip(services, AT_SEVEN);
  await services.background.wakeApp();
  await wakeAppAt(services, getTimeMs(SUNDAY, 6 * 60 + 50));
  reschedulePattern(services, listMorningTrips()[0].pattern, createSchedule(WORKDAYS, 9 * 60));
  expect((await listMorningAlerts())[0].fireAtMs).toBe(getTimeMs(SUNDAY, 8 * 60 + 45));
});

describe("a jam on a hand-added trip's road", () => {
  const JAM_AND_DETOUR = /طريقك المعتاد.* 6:44 ص: زحمة شديدة.*البديل عبر .*طريق.* يوفّر/;

  beforeEach(() => {
    services.device.setOnline(true);
    addTrip(services, createSchedule([0], 7 * 60));
  });

  async function jamUsualRouteOf(localDay: number) {
    jest.setSystemTime(getTimeMs(SUNDAY, 6 * 60 + 44));
    measureJam(services, planUsualRoute(getTimeMs(localDay, 7 * 60)));
    await services.background.wakeApp();
  }

  it('is named with its detour', async () => {
    await services.background.wakeApp();
    await jamUsualRouteOf(SUNDAY);
    expect(services.notifications.listPending()[0].body).toMatch(JAM_AND_DETOUR);
  });

  it("is named when it precedes the trip's first request", async () => {
    await jamUsualRouteOf(SUNDAY + 1);
    expect(services.notifications.listPending()[0].body).toMatch(JAM_AND_DETOUR);
  });
});

it('alerts for a hand-added trip after five weeks without a wake', async () => {
  addTrip(services, AT_SEVEN);
  await services.background.wakeApp();
  jest.setSystemTime(NIGHT_MS + 35 * DAY_MS);
  expect(services.notifications.listDelivered()).toHaveLength(25);
});

it('asks the user to open the app in the last scheduled alert only', async () => {
  addTrip(services, AT_SEVEN);
  await services.background.wakeApp();
  const alerts = services.notifications.listPending();
  expect(alerts.filter(({ body }) => body.includes('آخر تنبيه مجدول'))).toEqual(alerts.slice(-1));
});

it('sends one alert a day for a trip that was added twice', async () => {
  addTrip(services, AT_SEVEN);
  addTrip(services, AT_SEVEN);
  expect(await listMorningAlerts()).toHaveLength(5);
});

it('alerts again when an arrival time becomes the departure time after its alert', async () => {
  addTrip(services, { ...createSchedule([0], 9 * 60), timeKind: 'arrive' });
  await services.background.wakeApp();
  await wakeAppAt(services, getTimeMs(SUNDAY, 8 * 60 + 30));
  reschedulePattern(services, listMorningTrips()[0].pattern, createSchedule([0], 9 * 60));
  expect(await listMorningAlerts()).toMatchObject([{ fireAtMs: getTimeMs(SUNDAY, 8 * 60 + 45) }]);
});

describe('a confirmed trip after a week at another time', () => {
  beforeEach(() => {
    jest.setSystemTime(NIGHT_MS - 7 * DAY_MS);
    learnTrips(services, planWeek(-2));
    updatePattern(listMorningTrips()[0].pattern.id, { confirmed: true });
    jest.setSystemTime(NIGHT_MS);
    learnTrips(services, planWeek(-1, 9));
  });

  it('keeps its time beside the new one', () => {
    expect(listMorningTrips().map(({ pattern }) => [pattern.minuteOfDay, pattern.confirmed])).toEqual([
      [420, true],
      [540, false],
    ]);
  });

  it('sends no alert', async () => {
    expect((await listMorningAlerts()).map(({ fireAtMs }) => getMinuteOfDay(fireAtMs))).not.toContain(405);
  });

  it('is the only trip again after one day at its time', () => {
    jest.setSystemTime(NIGHT_MS + DAY_MS);
    learnTrips(services, planWeek(0).slice(0, 2));
    expect(listMorningTrips()).toMatchObject([{ pattern: { minuteOfDay: 420, confirmed: true, isSuspended: false } }]);
  });

  it('alerts again on resumePattern', async () => {
    resumePattern(services, listMorningTrips()[0].pattern);
    expect((await listMorningAlerts())[0].fireAtMs).toBe(getTimeMs(SUNDAY, 405));
  });
});

it('keeps the stop of a hand-added trip that the user then drives without it', () => {
  setManualTripStop(createPinnedPlace(SCHOOL, 'المدرسة'));
  addTrip(services, AT_SEVEN);
  learnTrips(services, planWeek(-1));
  expect(listMorningTrips()).toMatchObject([{ stops: [{ name: 'المدرسة' }] }]);
});

it('warns of the crowds instead of calling the way to a holy mosque clear', async () => {
  services.device.setOnline(true);
  services.api.handlers.route = () => ({ routes: [{ ...planCommute(), status: 'green' }], preferredIndex: 0 });
  addTrip(services, createSchedule([5], 11 * 60), createPinnedPlace(HOLY_MOSQUES[1].centre));
  expect((await listMorningAlerts())[0].body).toMatch(/^يُتوقع زحام/);
});
