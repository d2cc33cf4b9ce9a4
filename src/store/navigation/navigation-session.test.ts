import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { planCommute } from '@test/support/fixtures';
import { restartApp, shiftPhoneClock } from '@test/support/test-services';
import { TripDriver } from '@test/support/trip-driver';
import { updatePreferences } from '../settings/use-preferences';
import { hideToast, useToast } from '../ui/use-toast';
import { endNavigation, resumeNavigation } from './navigation-session';
import { getActiveTrip, useSavedTrip } from './use-navigation';

const ROUTE = planCommute();
let driver: TripDriver;

beforeEach(async () => {
  driver = new TripDriver(ROUTE);
  await driver.startTrip();
});

async function countResources() {
  const { background, device, location } = driver.services;
  await jest.advanceTimersByTimeAsync(0);
  return [
    background.activeTracking.size,
    location.watchers.count,
    jest.getTimerCount(),
    Number(device.isScreenKeptAwake),
  ];
}

it.each([
  ['End', async () => endNavigation(driver.services)],
  ['arrival', () => driver.driveRoute(0)],
])('releases every resource on %s', async (_, finishTrip) => {
  expect(await countResources()).toEqual([1, 1, 1, 1]);
  await finishTrip();
  expect(await countResources()).toEqual([0, 0, 0, 0]);
});

it('speaks a turn inside a tunnel with the screen locked', async () => {
  driver = new TripDriver({ ...ROUTE, spans: ROUTE.spans.map((span) => ({ ...span, isTunnel: true })) });
  await driver.startTrip();
  const { offsetM, spokenText } = ROUTE.instructions[3];
  await driver.driveRoute(0, offsetM - 1000);
  await jest.advanceTimersByTimeAsync((offsetM / 15) * SECOND_MS);
  expect(driver.services.speech.spokenTexts.at(-1)).toContain(`داخل النفق، ${spokenText}`);
});

it("ignores a task's delayed location while the watcher delivers", async () => {
  driver.services.device.setForeground(true);
  await driver.driveRoute(0, 900);
  const delayedFix = {
    ...driver.getPoint(450),
    timeMs: Date.now() - 30_000,
    accuracyM: 5,
    speedMps: 15,
    headingDeg: null,
  };
  await jest.advanceTimersByTimeAsync(100);
  await driver.services.background.deliverLocations('navigation', [delayedFix]);
  expect(getActiveTrip()!.state.deviatedAtMs).toBeNull();
});

describe('with full storage', () => {
  beforeEach(() => void (driver.services.storage.isFull = true));

  it('starts a trip', async () => {
    await driver.startTrip();
    await driver.driveRoute(0, 600);
    expect(getActiveTrip()!.state.offsetM).toBeCloseTo(600, -1);
  });

  it('ends a trip', async () => {
    endNavigation(driver.services);
    expect([getActiveTrip(), await countResources()]).toEqual([null, [0, 0, 0, 0]]);
  });
});

describe.each([
  ['the clock is set back 5 minutes', () => shiftPhoneClock(driver.services, -5 * MINUTE_MS)],
  ['the clock is set forward an hour', () => shiftPhoneClock(driver.services, HOUR_MS)],
  [
    'one location is dated an hour ahead',
    () => driver.services.location.setPosition(driver.getPoint(900), Date.now() + HOUR_MS),
  ],
])('after %s', (_, disturbTime) => {
  beforeEach(async () => {
    await driver.driveRoute(0, 900);
    disturbTime();
    await driver.driveRoute(915, 3000);
  });

  it('follows the car', () => {
    expect(getActiveTrip()!.state).toMatchObject({ offsetM: expect.closeTo(3000, -1), isEstimated: false });
  });

  it('reviews the route once a minute', () => {
    expect(driver.services.api.listRequests('route')).toHaveLength(3);
  });

  it('saves progress', () => {
    expect(useSavedTrip.getState().savedTrip!.offsetM).toBeGreaterThanOrEqual(2700);
  });

  it("measures the trip's duration", async () => {
    await driver.driveRoute(3015);
    expect(getActiveTrip()!.summary!.durationS).toBeCloseTo(ROUTE.lengthM / 15, -1);
  });
});

describe('resuming after a kill', () => {
  beforeEach(() => driver.driveRoute(0, 3000));

  async function resumeAt(offsetM: number, delayMs: number, clockShiftMs = 0) {
    const services = (driver.services = restartApp(driver.services));
    jest.advanceTimersByTime(delayMs);
    shiftPhoneClock(services, clockShiftMs);
    services.device.setForeground(true);
    services.location.setPosition(driver.getPoint(offsetM));
    resumeNavigation(services, useSavedTrip.getState().savedTrip!);
    await jest.advanceTimersByTimeAsync(0);
  }

  it.each([0, -HOUR_MS, HOUR_MS])(
    'continues from where the car is, with the clock shifted by %i ms',
    async (clockShiftMs) => {
      await resumeAt(4800, 2 * MINUTE_MS, clockShiftMs);
      expect(getActiveTrip()!.state).toMatchObject({ deviatedAtMs: null, offsetM: expect.closeTo(4800, -1) });
    },
  );

  it("counts a short interruption in the trip's duration", async () => {
    await resumeAt(4800, 2 * MINUTE_MS);
    await driver.driveRoute(4815);
    expect(getActiveTrip()!.summary!.durationS).toBeCloseTo(ROUTE.lengthM / 15, -1);
  });

  it.each([4, 90])('gives no summary at the destination %i minutes later', async (minuteCount) => {
    await resumeAt(ROUTE.lengthM, minuteCount * MINUTE_MS);
    expect(getActiveTrip()).toMatchObject({ state: { status: 'arrived' }, summary: null });
  });

  it('gives no summary for a trip that continued after 90 minutes', async () => {
    await resumeAt(3000, 90 * MINUTE_MS);
    await driver.driveRoute(3015);
    expect(getActiveTrip()).toMatchObject({ state: { status: 'arrived' }, summary: null });
  });

  it('releases every resource when the first location is the arrival', async () => {
    await resumeAt(ROUTE.lengthM, 90 * MINUTE_MS);
    expect(await countResources()).toEqual([0, 0, 0, 0]);
  });
});

describe('voice', () => {
  it('is silent when muted', async () => {
    driver.services.speech.spokenTexts.length = 0;
    updatePreferences({ isVoiceEnabled: false });
    await driver.driveRoute(0, 2000);
    expect(driver.services.speech.spokenTexts).toEqual([]);
  });

  it('says on the first trip only that the phone has no Arabic voice', async () => {
    driver.services.speech.isArabicVoiceInstalled = false;
    async function getToastOfNewTrip() {
      hideToast();
      await driver.startTrip();
      return useToast.getState().toast?.message;
    }
    expect([await getToastOfNewTrip(), await getToastOfNewTrip()]).toEqual([
      expect.stringContaining('صوت عربي'),
      undefined,
    ]);
  });
});
