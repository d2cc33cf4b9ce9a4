import { HOUR_MS } from '@darbak/core/time';
import { range } from 'es-toolkit';
import { listArrivalDelaysS, needsDirectRoute } from '@/lib/navigation/guided-trip';
import { WORK } from '@dev/simulators/commute';
import { createJam } from '@test/support/fixtures';
import { getKerbPoint, planRound } from '@test/support/round';
import { restartApp } from '@test/support/test-services';
import { TripDriver } from '@test/support/trip-driver';
import { updatePreferences } from '../settings/use-preferences';
import { finishStop, goToStop, resumeNavigation, type TripStops } from './navigation-session';
import { adoptRoute } from './route-adoption';
import { canResumeTrip, getActiveTrip, useSavedTrip } from './use-navigation';

const POINTS = [2000, 4500, 6000, 7500, 9000].map(getKerbPoint);
const ROUND = planRound(POINTS);
let driver: TripDriver;

const getState = () => getActiveTrip()!.state;
const listStopNumbers = () => getState().stops.map(({ number }) => number);
const getTripDelayS = () => listArrivalDelaysS(getActiveTrip()!, 1).at(-1)!;

async function startRound({ route, ...places }: typeof ROUND & TripStops = ROUND) {
  driver = new TripDriver(route, places);
  await driver.startTrip();
}

beforeEach(() => startRound());

it("counts the stays in the trip's arrival", () => {
  expect(getTripDelayS()).toBeCloseTo(ROUND.route.durationS + 25 * 60, -1);
});

it('recalculates through the remaining stops', async () => {
  await driver.driveRoute(0, 3000);
  await driver.driveRoute(3000, 3180, 120);
  expect(driver.listRerouteRequests()).toMatchObject([{ stops: POINTS.slice(1), destination: WORK }]);
});

describe('the review', () => {
  it('covers the next four legs', async () => {
    await driver.driveRoute(0, 1000);
    expect(driver.services.api.listRequests('route')).toMatchObject([
      { stops: POINTS.slice(0, 3), destination: POINTS[3] },
    ]);
  });

  it("adds a jam on a later leg to the trip's arrival", async () => {
    const plannedDelayS = getTripDelayS();
    driver.services.api.observations = createJam(ROUND.route);
    await driver.driveRoute(0, 1000);
    expect(getTripDelayS()).toBeGreaterThan(plannedDelayS);
  });

  it('keeps the stops beyond a detour that the driver takes', () => {
    adoptRoute(getActiveTrip()!, planRound(POINTS.slice(0, 3), POINTS[3]).route, 0);
    expect(getState().stops.map(({ onwardLeg }) => onwardLeg.instructions.at(-1)!.text)).toEqual(
      ['الثانية', 'الثالثة', 'الرابعة', 'الخامسة', 'وجهتك'].map((word) => expect.stringContaining(word)),
    );
  });
});

describe('skipping a stop before reaching it', () => {
  beforeEach(() => driver.driveRoute(0, 600));

  it('requests a route without it', () => {
    finishStop('skipped');
    expect(driver.listRerouteRequests()).toMatchObject([{ stops: POINTS.slice(1) }]);
  });

  it("keeps the next stop's number in the new route", async () => {
    finishStop('skipped');
    await jest.advanceTimersByTimeAsync(0);
    expect(getActiveTrip()!.route.instructions.at(-1)!.text).toContain('المحطة الثانية');
  });

  it('can be undone', async () => {
    finishStop('skipped');
    await goToStop(getState().pastStops[0].stop);
    expect([listStopNumbers(), getState().pastStops]).toEqual([[1, 2, 3, 4, 5], []]);
  });

  describe('while offline', () => {
    beforeEach(() => {
      driver.services.device.setOnline(false);
      driver.services.speech.spokenTexts.length = 0;
      finishStop('skipped');
    });

    it('guides along the loaded route to the stop after it', async () => {
      await driver.driveRoute(615, getActiveTrip()!.guidance.path.lengthM);
      expect([getState().status, listStopNumbers()[0]]).toEqual(['atStop', 2]);
    });

    it('does not speak of the skipped stop', async () => {
      await driver.driveRoute(615, 3000);
      expect(driver.services.speech.spokenTexts.join()).not.toMatch(/المحطة الأولى|خرجت/);
    });

    it('adopts a direct route on reconnection', async () => {
      await driver.driveRoute(615, 900);
      driver.services.device.setOnline(true);
      await driver.driveRoute(915, 1200);
      expect(needsDirectRoute(getActiveTrip()!)).toBe(false);
    });
  });
});

describe('cancelling a later stop', () => {
  const cancelThirdStop = () => finishStop('cancelled', getState().stops[2]);

  it('requests a route without it', () => {
    cancelThirdStop();
    expect(driver.listRerouteRequests()).toMatchObject([{ stops: POINTS.toSpliced(2, 1) }]);
  });

  it('guides past it while offline', async () => {
    driver.services.device.setOnline(false);
    cancelThirdStop();
    await driver.driveRoute(0);
    expect(getState().pastStops.map(({ stop }) => stop.number)).toEqual([3, 1, 2, 4, 5]);
  });

  it('gets a direct route while the car stands at a stop', async () => {
    await driver.driveLeg();
    cancelThirdStop();
    await jest.advanceTimersByTimeAsync(0);
    expect([getState().status, needsDirectRoute(getActiveTrip()!)]).toEqual(['atStop', false]);
  });

  it('is not undone by the reply to an earlier request', async () => {
    finishStop('skipped');
    cancelThirdStop();
    await jest.advanceTimersByTimeAsync(0);
    expect(listStopNumbers()).toEqual([2, 3, 5]);
  });
});

describe('a round that ends at its third stop', () => {
  beforeEach(() =>
    startRound({ ...planRound(POINTS.slice(0, 2), POINTS[2]), finalStop: { note: 'طرد 3', stayMinutes: 5 } }),
  );

  it('requests no leg after that stop', () => {
    finishStop('skipped');
    expect(driver.listRerouteRequests()).toMatchObject([{ stops: [POINTS[1]], destination: POINTS[2] }]);
  });

  it('can skip that stop on reaching it', async () => {
    await driver.driveRoute(0);
    finishStop('skipped');
    expect([getState().status, getState().pastStops.at(-1)?.outcome]).toEqual(['arrived', 'skipped']);
  });

  it('ends at its second stop once the third is cancelled', async () => {
    finishStop('cancelled', getState().stops[2]);
    await driver.driveRoute(0, 4500);
    finishStop('done');
    expect(getState().status).toBe('arrived');
  });

  it('ends at its second stop once the third is moved first', async () => {
    await goToStop(getState().stops[2]);
    expect([listStopNumbers(), getActiveTrip()!.destination.name]).toEqual([[3, 1, 2], 'عميل 2']);
  });
});

describe('after a kill', () => {
  const getSavedTrip = () => useSavedTrip.getState().savedTrip!;

  async function resumeAfter(delayMs: number) {
    driver.services = restartApp(driver.services);
    jest.advanceTimersByTime(delayMs);
    driver.services.device.setForeground(true);
    resumeNavigation(driver.services, getSavedTrip());
    await jest.advanceTimersByTimeAsync(0);
  }

  it('resumes at the stop where the car stands', async () => {
    await driver.driveLeg();
    await driver.waitInPlace(2);
    await resumeAfter(5 * HOUR_MS);
    expect([getState().status, getState().stops[0].note]).toEqual(['atStop', 'طرد 1']);
  });

  it('does not repeat a stop that was just finished', async () => {
    await driver.driveLeg();
    finishStop('done');
    await resumeAfter(0);
    expect(listStopNumbers()).toEqual([2, 3, 4, 5]);
  });

  it('guides through the remaining stops offline', async () => {
    await driver.driveRoute(0, 3000);
    await resumeAfter(5 * HOUR_MS);
    driver.services.device.setOnline(false);
    await driver.driveRoute(3000);
    expect([getState().status, getState().pastStops.length]).toEqual(['arrived', 5]);
  });

  it.each([
    [5, 14, true],
    [5, 19, false],
    [0, 3, false],
  ])('with %i stops, %i hours later, canResumeTrip is %s', async (stopCount, hourCount, expected) => {
    await startRound(planRound(POINTS.slice(0, stopCount)));
    expect(canResumeTrip(getSavedTrip(), Date.now() + hourCount * HOUR_MS)).toBe(expected);
  });
});

describe('speed sharing', () => {
  const SPAN_LENGTH_M = 50;

  /** Drives a route that has a traffic segment every 50 m. Returns the offset of each shared one from the stop. */
  async function listSharedOffsetsM() {
    const round = planRound(POINTS.slice(0, 1));
    const stopM = round.route.legs[0].lengthM;
    const endsM = [
      ...range(stopM % SPAN_LENGTH_M || SPAN_LENGTH_M, round.route.lengthM, SPAN_LENGTH_M),
      round.route.lengthM,
    ];
    const spans = endsM.map((endM) => ({ ...round.route.spans[0], endM, segmentId: endM }));
    await startRound({ ...round, route: { ...round.route, spans } });
    driver.services.api.handlers.route = () => new Promise(() => {});
    updatePreferences({ sharesSpeeds: true });
    // The waits flush the batch of samples that is pending before the stop.
    await driver.driveRoute(0, stopM - 300);
    await driver.waitInPlace(70);
    await driver.driveRoute(stopM - 300, stopM);
    finishStop('done');
    await driver.waitInPlace(300);
    await driver.driveRoute(stopM, stopM + 2000);
    const samples = driver.services.api.listRequests('submitSpeedSamples').flatMap((request) => request.samples);
    return samples.flatMap(({ segmentId }) => [segmentId - SPAN_LENGTH_M - stopM, segmentId - stopM]);
  }

  it('leaves out 500 m on each side of a stop', async () => {
    expect(Math.min(...(await listSharedOffsetsM()).map(Math.abs))).toBeGreaterThanOrEqual(500);
  });

  it('resumes after a stop', async () => {
    expect(Math.max(...(await listSharedOffsetsM()))).toBeGreaterThan(500);
  });
});
