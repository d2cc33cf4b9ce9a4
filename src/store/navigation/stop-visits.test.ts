import { movePoint, type LatLng } from '@darbak/core/geo';
import { getPointAt } from '@darbak/core/path';
import { createGuidance } from '@/lib/navigation/guidance';
import { findParkedLaterStop } from '@/lib/navigation/stop-visit';
import { HOME } from '@dev/simulators/commute';
import { getKerbPoint, planRound } from '@test/support/round';
import { TripDriver } from '@test/support/trip-driver';
import { finishStop } from './navigation-session';
import { getActiveTrip } from './use-navigation';

const [FIRST, SECOND] = [2000, 4500].map(getKerbPoint);
const DOOR = movePoint(FIRST, 45, 100);
let driver: TripDriver;

async function startRound(points: LatLng[], end?: LatLng) {
  const { route, ...places } = planRound(points, end);
  driver = new TripDriver(route, places);
  await driver.startTrip();
}

const getState = () => getActiveTrip()!.state;
const getProgress = () => [getState().status, getState().stops.at(0)?.number];

function driveOn(distanceM: number) {
  const { onwardLeg } = getState().stops.find((stop) => stop.onwardLeg.lengthM > 0)!;
  return driver.driveLeg(onwardLeg.lengthM - distanceM, onwardLeg);
}

describe('at a stop', () => {
  beforeEach(async () => {
    await startRound([FIRST, SECOND]);
    await driver.driveLeg();
    await driver.waitInPlace(5);
    driver.services.api.calls.length = 0;
  });

  it('speaks the arrival', () => {
    expect(driver.services.speech.spokenTexts.at(-1)).toBe('وصلت إلى المحطة الأولى');
  });

  it('guides to the next stop after Next', async () => {
    finishStop('done');
    await driver.driveLeg();
    expect(getProgress()).toEqual(['atStop', 2]);
  });

  it('continues when the car drives on', async () => {
    await driveOn(120);
    expect(getState()).toMatchObject({
      status: 'onRoute',
      offsetM: expect.closeTo(120, -1),
      pastStops: [{ outcome: 'done' }],
    });
  });

  it('continues when the car leaves at walking pace in a queue', async () => {
    await driver.walkTo(getPointAt(createGuidance(getState().stops[0].onwardLeg).path, 900));
    expect(getState().stops).toHaveLength(1);
  });

  it('stays through a walk of 100 m to a door', async () => {
    await driver.walkTo(DOOR);
    expect(getProgress()).toEqual(['atStop', 1]);
  });

  it.each([null, 12])('stays through one location 500 m away whose speed is %p', async (speedMps) => {
    await driver.waitAt({ ...movePoint(FIRST, 0, 500), speedMps } as LatLng, 1);
    await driver.waitAt({ ...FIRST, speedMps: null } as LatLng, 3);
    expect(getProgress()).toEqual(['atStop', 1]);
  });

  it('requests no route during a walk', async () => {
    await driver.walkTo(DOOR);
    await driver.waitInPlace(120);
    expect(driver.services.api.listRequests('route')).toEqual([]);
  });

  it('requests no route while the driver walks on after Next', async () => {
    finishStop('done');
    await driver.walkTo(movePoint(FIRST, 45, 250));
    expect(driver.services.api.listRequests('route')).toEqual([]);
  });
});

describe('parked 120 m short of a stop', () => {
  beforeEach(async () => {
    await startRound([FIRST, SECOND]);
    await driver.driveLeg(120);
  });

  it('keeps guiding during a brief wait', async () => {
    await driver.waitInPlace(20);
    expect(getProgress()).toEqual(['onRoute', 1]);
  });

  it('arrives after 30 s', async () => {
    await driver.waitInPlace(31);
    expect(getProgress()).toEqual(['atStop', 1]);
  });

  it('does not continue when the car moves up to the stop', async () => {
    await driver.waitInPlace(31);
    const { lengthM } = getActiveTrip()!.guidance.path;
    await driver.driveRoute(lengthM - 120, lengthM);
    expect(getProgress()).toEqual(['atStop', 1]);
  });
});

it('records a stop that the car passes without slowing as skipped', async () => {
  await startRound([FIRST, SECOND]);
  await driver.driveLeg();
  await driveOn(120);
  expect(getState().pastStops).toMatchObject([{ outcome: 'skipped' }]);
});

it('stays at a stop when the car parks 75 m beyond it', async () => {
  await startRound([FIRST, SECOND]);
  await driver.driveLeg();
  await driveOn(75);
  await driver.waitInPlace(20);
  expect(getProgress()).toEqual(['atStop', 1]);
});

it('records a stop as done when the car parked without a signal', async () => {
  await startRound([FIRST, SECOND]);
  await driver.driveLeg();
  await jest.advanceTimersByTimeAsync(120_000);
  await driveOn(120);
  expect(getState().pastStops).toMatchObject([{ outcome: 'done' }]);
});

describe('at a later stop that the route passes first', () => {
  beforeEach(async () => {
    await startRound([SECOND, FIRST]);
    await driver.driveLeg(getActiveTrip()!.route.lengthM - 2000);
  });

  it('does not arrive', async () => {
    await driver.waitAt(FIRST, 60);
    expect(getProgress()).toEqual(['onRoute', 1]);
  });

  it.each([
    [20, undefined],
    [31, 2],
  ])('after a wait of %i s, finds that the car has parked at stop %s', async (durationS, expectedNumber) => {
    await driver.waitAt(FIRST, durationS);
    expect(findParkedLaterStop(getState())?.number).toBe(expectedNumber);
  });
});

it('speaks the distance to a stop that is far from the road', async () => {
  const { route, ...places } = planRound([FIRST]);
  const farPlace = { ...places.stops[0].place, ...movePoint(FIRST, 45, 300) };
  driver = new TripDriver(
    { ...route, legs: [{ ...route.legs[0], stopGapM: 300 }, route.legs[1]] },
    { ...places, stops: [{ ...places.stops[0], place: farPlace }] },
  );
  await driver.startTrip();
  await driver.driveLeg();
  expect(driver.services.speech.spokenTexts.at(-1)).toContain('على بُعد ثلاثمئة متر من الطريق');
});

describe('a round that repeats a street on its way back to its start', () => {
  beforeEach(() => startRound([SECOND, FIRST, SECOND], HOME));

  it('does not arrive at its start', async () => {
    await driver.waitAt(HOME, 60);
    expect(getProgress()).toEqual(['onRoute', 1]);
  });

  it('visits its stops in order', async () => {
    await driver.driveRoute(0);
    const arrivalTexts = driver.services.speech.spokenTexts.filter((text) => text.startsWith('وصلت'));
    expect(arrivalTexts.map((text) => text.split(' ').at(-1))).toEqual(['الأولى', 'الثانية', 'الثالثة', 'السلامة']);
  });

  it('needs no recalculation', async () => {
    await driver.driveRoute(0);
    expect(driver.listRerouteRequests()).toEqual([]);
  });
});

describe('two stops in one building', () => {
  beforeEach(async () => {
    await startRound([FIRST, FIRST, SECOND]);
    await driver.driveLeg();
    await driver.waitInPlace(5);
  });

  it('are announced together', () => {
    expect(driver.services.speech.spokenTexts.at(-1)).toBe('وصلت إلى المحطة الأولى. المحطة الثانية هنا أيضًا');
  });

  it('follow each other without a location', () => {
    finishStop('done');
    expect(getProgress()).toEqual(['atStop', 2]);
  });

  it('are both done when the car drives on', async () => {
    await driveOn(150);
    expect(getState().pastStops).toMatchObject([{ outcome: 'done' }, { outcome: 'done' }]);
  });
});

it('ends the trip on Next when the destination is in the building of the last stop', async () => {
  await startRound([FIRST], FIRST);
  await driver.driveLeg();
  finishStop('done');
  expect(getState().status).toBe('arrived');
});
