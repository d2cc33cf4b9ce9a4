import { getDistanceM, movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { getMinuteOfDay, getTimeMs, MINUTE_MS, SECOND_MS, WORKDAYS } from '@darbak/core/time';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import { Random } from '@dev/random';
import { HOME, listWorkdays, WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import {
  addTrip,
  installWithLearning,
  learnTrips,
  planUsualRoute,
  measureJam,
  SUNDAY,
  wakeAppAt,
} from '@test/support/smart-alerts';
import type { TestServices } from '@test/support/test-services';
import { useScheduledAlerts } from './use-smart-alerts';

const ARRIVAL_MINUTE = 8 * 60;

let services: TestServices;

async function addArrivalTrip(weekdays: number[], minutesByWeekday = {}) {
  services = installWithLearning();
  addTrip(services, { ...createSchedule(weekdays, ARRIVAL_MINUTE), timeKind: 'arrive', minutesByWeekday });
  await services.background.wakeApp();
}

function getNextAlert() {
  const [notification] = services.notifications.listPending();
  const { departAtMs } = useScheduledAlerts.getState().scheduledAlerts.find(({ id }) => id === notification.id)!;
  return { ...notification, departAtMs };
}

describe('a trip with an arrival time', () => {
  beforeEach(() => addArrivalTrip([0]));

  it('says when to leave', () => {
    expect(getNextAlert().title).toMatch(/^اخرج قبل 7:[23]\d ص/);
  });

  it('states its margin without any history', () => {
    expect(getNextAlert().body).toMatch(/الوصول 7:5[012] ص، بهامش (8|9|10) دقائق قبل 8:00 ص/);
  });

  it('alerts earlier when a wake finds a jam', async () => {
    const { fireAtMs } = getNextAlert();
    jest.setSystemTime(fireAtMs - 20 * MINUTE_MS);
    measureJam(services, planUsualRoute(fireAtMs));
    await services.background.wakeApp();
    jest.setSystemTime(fireAtMs - 5 * MINUTE_MS);
    expect(services.notifications.listDelivered()).toMatchObject([
      { body: expect.stringContaining('أطول من المعتاد') },
    ]);
  });

  it('corrects a shown alert once when a jam appears after it', async () => {
    const { fireAtMs } = getNextAlert();
    jest.setSystemTime(fireAtMs + 5 * MINUTE_MS);
    measureJam(services, planUsualRoute(fireAtMs));
    for (const minutes of [5, 6, 10]) await wakeAppAt(services, fireAtMs + minutes * MINUTE_MS);
    expect(services.notifications.listDelivered()).toMatchObject([
      { fireAtMs },
      { title: expect.stringMatching(/^اخرج الآن/) },
    ]);
  });

  it("keeps next week's alert as it was after today's jam", async () => {
    const [today, nextWeek] = services.notifications.listPending();
    jest.setSystemTime(today.fireAtMs - MINUTE_MS);
    measureJam(services, planUsualRoute(today.fireAtMs));
    await services.background.wakeApp();
    expect(services.notifications.listPending()).toContainEqual(nextWeek);
  });
});

it("follows each weekday's own time", async () => {
  await addArrivalTrip([0, 1], { 1: 11 * 60 });
  const alertHours = services.notifications
    .listPending()
    .map(({ fireAtMs }) => Math.floor(getMinuteOfDay(fireAtMs) / 60));
  expect(alertHours.slice(0, 2)).toEqual([7, 10]);
});

describe("a commuter whose trips take 1.5 times the model's time", () => {
  const spareMinutes: number[] = [];

  beforeAll(async () => {
    await addArrivalTrip(WORKDAYS);
    const random = new Random('commuter');
    for (const day of listWorkdays(SUNDAY, 42)) {
      await wakeAppAt(services, getTimeMs(day, 0));
      const { departAtMs } = getNextAlert();
      const durationS = 1.5 * planUsualRoute(departAtMs).durationS * Math.exp(random.getGaussian(0.1));
      const arrivalMs = departAtMs + durationS * SECOND_MS;
      if (day >= SUNDAY + 14) spareMinutes.push((getTimeMs(day, ARRIVAL_MINUTE) - arrivalMs) / MINUTE_MS);

      jest.setSystemTime(getTimeMs(day + 1, 0));
      learnTrips(services, [
        { departAtMs, points: [HOME, WORK], speedMps: getDistanceM(HOME, WORK) / durationS },
        { departAtMs: getTimeMs(day, 16 * 60), points: [WORK, HOME] },
      ]);
    }
  }, 120_000);

  it('is on time on 9 days in 10 after two weeks', () => {
    expect(spareMinutes.filter((minutes) => minutes >= 0).length / spareMinutes.length).toBeGreaterThanOrEqual(0.9);
  });

  it('is never over 20 minutes early', () => {
    expect(Math.max(...spareMinutes)).toBeLessThan(20);
  });

  it('is shown a range', () => {
    expect(getNextAlert().body).toMatch(/وفق رحلاتك السابقة: من \d+ إلى \d+ دقيقة/);
  });
});

describe('a trip as long as from Jeddah to Mecca', () => {
  beforeEach(() => {
    services = installWithLearning();
    const schedule = { ...createSchedule([1], ARRIVAL_MINUTE), timeKind: 'arrive' as const };
    addTrip(services, schedule, createPinnedPlace(movePoint(HOME, 180, 75_000)));
  });

  it('assumes a highway without an estimate', async () => {
    services.device.setOnline(false);
    await services.background.wakeApp();
    expect(getNextAlert().title).toMatch(/^اخرج قبل 6:0\d ص/);
  });

  it('repeats its request in the same wake when the first estimate moves the departure', async () => {
    services.api.handlers.route = () => ({ routes: [{ ...planCommute(), durationS: 2870 }], preferredIndex: 0 });
    await services.background.wakeApp();
    expect(Date.parse(services.api.listRequests('route').at(-1).departAt)).toBe(getTimeMs(SUNDAY + 1, 7 * 60));
  });
});
