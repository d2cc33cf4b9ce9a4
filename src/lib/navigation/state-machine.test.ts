import { movePoint, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import { range } from 'es-toolkit';
import { Random } from '@dev/random';
import { HOME } from '@dev/simulators/commute';
import { simulateDrive } from '@dev/simulators/drive';
import { simulateDriveWithWait } from '@dev/simulators/drive-with-wait';
import { createRoute, runMachine, TURN } from '@test/support/guidance-machine';
import { getRemainingDurationS, type Guidance } from './guidance';
import type { RemainingStop } from './trip-stops';

const ROUTE = createRoute([[0, 3000], [90, 1000]]); // prettier-ignore

describe('leaving the route', () => {
  function driveWithDeviation(distanceM: number, durationS: number, fields = {}) {
    const fixes = simulateDrive(ROUTE.path, { endM: 2500 }).map((fix, index) =>
      index >= 20 && index <= 20 + durationS ? { ...fix, ...movePoint(fix, 90, distanceM), ...fields } : fix,
    );
    return runMachine(ROUTE, fixes).statusEvents;
  }

  it('is reported once, 10 s after the car is 60 m off', () => {
    expect(driveWithDeviation(60, 200)).toMatchObject([{ type: 'offRoute', index: 30 }]);
  });

  it('ends on rejoining', () => {
    expect(driveWithDeviation(60, 40)[1]).toMatchObject({ type: 'rejoined', index: 61 });
  });

  it('is reported for a car that drives back along the route', () => {
    const fixes = simulateDrive(createPath([HOME, movePoint(HOME, 0, 900), movePoint(HOME, 0, 500)]));
    expect(runMachine(ROUTE, fixes).statusEvents).toMatchObject([{ type: 'offRoute' }]);
  });

  it.each([
    ['70 m off for 4 s', 70, 4, {}],
    ['a service road 25 m away', 25, 100, {}],
    ['inaccurate locations', 200, 30, { accuracyM: 300 }],
  ])('is not reported for %s', (_, distanceM, durationS, fields) => {
    expect(driveWithDeviation(distanceM, durationS, fields)).toEqual([]);
  });
});

// prettier-ignore
it.each<[string, [number, number][]]>([
  ['a U-turn', [[0, 600], [270, 15], [180, 600]]],
  ['a loop that crosses itself', [[0, 600], [90, 80], [180, 80], [270, 600]]],
])('keeps progress within 50 m of the truth through %s', (_, legs) => {
  const guidance = createRoute(legs);
  const fixes = simulateDrive(guidance.path, { noiseM: 10 });
  const errorsM = runMachine(guidance, fixes).offsetsM.map((offsetM, index) => offsetM - fixes[index].trueOffsetM);
  expect(Math.max(...errorsM.map(Math.abs))).toBeLessThan(50);
});

it('catches up with the car after the phone has repeated a stale position', () => {
  const fixes = simulateDrive(ROUTE.path, { endM: 3500 }).map((fix) =>
    fix.trueOffsetM < 3200 ? { ...fix, ...HOME, speedMps: 0 } : fix,
  );
  expect(runMachine(ROUTE, fixes)).toMatchObject({ statusEvents: [], state: { instructionIndex: 2 } });
});

it('recovers from one location on a far part of the route', () => {
  const fixes = simulateDrive(ROUTE.path, { endM: 600 });
  Object.assign(fixes[20], getPointAt(ROUTE.path, 3500));
  expect(runMachine(ROUTE, fixes)).toMatchObject({
    turnAnnouncements: [{ index: 0 }],
    state: { instructionIndex: 1, offsetM: expect.closeTo(600, -1) },
  });
});

describe('from a car park', () => {
  const CAR_PARK = movePoint(HOME, 90, 200);
  const driveTo = (point: LatLng) =>
    runMachine(ROUTE, simulateDrive(createPath([CAR_PARK, point]), { getSpeedMps: () => 4 }));

  it('reaches the route without a recalculation', () => {
    expect(driveTo(HOME)).toMatchObject({ statusEvents: [{ type: 'approaching' }], state: { status: 'onRoute' } });
  });

  it('requests a recalculation when the car takes another exit', () => {
    expect(driveTo(movePoint(HOME, 90, 400)).statusEvents).toMatchObject([
      { type: 'approaching' },
      { type: 'offRoute' },
    ]);
  });
});

describe('a wait 15 m before a left turn', () => {
  const JUNCTION = createRoute([[0, 300], [270, 150], [0, 300]]); // prettier-ignore

  function simulateWait(driftM: number, seed = '') {
    const fixes = simulateDriveWithWait(
      JUNCTION.path,
      { waitM: 285, durationS: 60, driftM, correlationS: 10 },
      new Random(seed),
    );
    return { fixes, waitEndIndex: fixes.findLastIndex(({ speedMps }) => speedMps === 0) };
  }

  it.each([
    [18, 0],
    [18, null],
    [45, 0],
    [45, null],
    [130, 0],
  ])('keeps the turn after one location %i m off with speedMps %s', (errorM, speedMps) => {
    const { fixes, waitEndIndex } = simulateWait(0);
    const inputs = fixes.slice(0, waitEndIndex).map((fix) => (fix.speedMps === 0 ? { ...fix, speedMps } : fix));
    Object.assign(inputs[waitEndIndex - 30], movePoint(inputs[waitEndIndex - 30], 290, errorM));
    const { turnAnnouncements, statusEvents } = runMachine(JUNCTION, inputs);
    expect([...turnAnnouncements, ...statusEvents]).toMatchObject([{ instructionIndex: 1 }, { instructionIndex: 1 }]);
  });

  it('keeps the turn under 8 m of drift', () => {
    const announcements = range(50).flatMap((seed) => {
      const { fixes, waitEndIndex } = simulateWait(8, String(seed));
      return runMachine(JUNCTION, fixes.slice(0, waitEndIndex)).turnAnnouncements;
    });
    expect(announcements).not.toContainEqual(expect.objectContaining({ instructionIndex: 2 }));
  });

  it('returns to the turn after several locations beyond it', () => {
    const { fixes, waitEndIndex } = simulateWait(0);
    for (const fix of fixes.slice(waitEndIndex - 30, waitEndIndex - 25)) Object.assign(fix, movePoint(fix, 290, 48));
    expect(runMachine(JUNCTION, fixes.slice(0, waitEndIndex)).turnAnnouncements.at(-1)).toMatchObject({
      instructionIndex: 1,
      text: TURN,
    });
  });

  it('moves on within 25 m after the turn', () => {
    const fixes = simulateWait(0).fixes.filter(({ trueOffsetM }) => trueOffsetM <= 325);
    expect(runMachine(JUNCTION, fixes).turnAnnouncements.at(-1)).toMatchObject({ instructionIndex: 2 });
  });
});

describe('an unknown speed', () => {
  const fixes = simulateDrive(ROUTE.path, { endM: 150 }).map((fix) => ({ ...fix, speedMps: null }));

  it('is derived from consecutive locations', () => {
    expect(runMachine(ROUTE, fixes).state.speedMps).toBeCloseTo(15);
  });

  it('stays null after one location', () => {
    expect(runMachine(ROUTE, fixes.slice(0, 1)).state.speedMps).toBeNull();
  });
});

describe('arrival', () => {
  const getStatus = (guidance: Guidance, endM?: number) =>
    runMachine(guidance, simulateDrive(guidance.path, { endM })).state.status;

  it('happens within 30 m of the destination', () => {
    expect([getStatus(ROUTE, 3965), getStatus(ROUTE, 3975)]).toEqual(['onRoute', 'arrived']);
  });

  it("happens at the route's end when the destination is off the road", () => {
    expect(getStatus(createRoute([[0, 500]], { destination: movePoint(HOME, 0, 2000) }))).toBe('arrived');
  });

  it('happens at once on a route of no length', () => {
    expect(getStatus(createRoute([[0, 0]]))).toBe('arrived');
  });

  it('does not happen while passing the destination across a median', () => {
    expect(getStatus(createRoute([[0, 1000], [270, 15], [180, 500]]), 900)).toBe('onRoute'); // prettier-ignore
  });
});

it('counts the remaining duration down with progress', () => {
  expect(getRemainingDurationS(createRoute([[0, 1000]], { durationS: 100 }), 250)).toBeCloseTo(75, 0);
});

describe('a stop across a median, 80 m before the U-turn', () => {
  const guidance = createRoute([[0, 1080], [270, 20], [180, 80]]); // prettier-ignore
  const stops = [{ place: guidance.destination }] as RemainingStop[];

  it('is reached after the U-turn', () => {
    const { statusEvents } = runMachine(guidance, simulateDrive(guidance.path), stops);
    expect(statusEvents).toMatchObject([{ type: 'stopReached', offsetM: expect.closeTo(1160, -2) }]);
  });

  it('is not left by a car that queued opposite it', () => {
    const getSpeedMps = (offsetM: number) => (Math.abs(offsetM - 1000) < 15 ? 0.4 : 10);
    const { statusEvents } = runMachine(guidance, simulateDrive(guidance.path, { getSpeedMps }), stops);
    expect(statusEvents).toMatchObject([{ type: 'stopReached' }]);
  });
});
