import { createPath, getBearingAt, getPointAt } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { toIsoString } from '@darbak/core/time';
import type { LocationFix } from '@/lib/location-fix';
import { simulateDrive } from '@dev/simulators/drive';
import { NIGHT_MS } from '@dev/times';
import { planCommute } from '@test/support/fixtures';
import { sampleDataset } from '@test/support/sample-dataset';
import { simulateStoppingDrive } from '@test/support/stopping-drive';
import { parseFleet } from './fleet-file';
import { replayFleet } from './replay-fleet';

const PATH = createPath(decodePolyline(planCommute().polyline));
const MIDDLE_M = PATH.lengthM / 2;
const JAMMED_DRIVE = simulateDrive(PATH, { getSpeedMps: (offsetM) => (Math.abs(offsetM - MIDDLE_M) < 600 ? 3 : 15) });

function replayTwoCars(locations: LocationFix[], timeS = locations.length, points = PATH.points) {
  const probe = { points: PATH.points, fixes: locations.map((fix) => ({ ...fix, timeS: fix.timeMs / 1000 })) };
  return replayFleet(sampleDataset, {
    startsAt: toIsoString(NIGHT_MS),
    probes: [probe, probe],
    trips: [{ departS: timeS, points }],
    checkpoints: [{ timeS, ...getPointAt(PATH, MIDDLE_M), headingDeg: getBearingAt(PATH, MIDDLE_M) }],
  });
}

it('adds no more than the wait of two cars at one signal to a trip', async () => {
  const withoutStop = await replayTwoCars(simulateDrive(PATH), 900);
  const withStop = await replayTwoCars(simulateStoppingDrive(PATH, { offsetM: MIDDLE_M, durationS: 45 }), 900);
  expect(withStop.durationsS[0]! - withoutStop.durationsS[0]!).toBeLessThanOrEqual(45);
});

it('draws a jam that two cars drove through', async () => {
  expect((await replayTwoCars(JAMMED_DRIVE)).levels).toEqual(['red']);
});

it('uses no sample that was uploaded after a checkpoint', async () => {
  expect((await replayTwoCars(JAMMED_DRIVE, 60)).levels).toEqual(['green']);
});

it('gives no duration for a trip that is off the roads', async () => {
  const straightLine = [PATH.points[0], PATH.points.at(-1)!];
  expect(await replayTwoCars([], 0, straightLine)).toMatchObject({ durationsS: [null], statuses: ['unknown'] });
});

it('names the field of an invalid file', () => {
  const fleet = { startsAt: toIsoString(NIGHT_MS), probes: [], trips: [{ points: [] }], checkpoints: [] };
  expect(() => parseFleet(JSON.stringify(fleet))).toThrow('trips.0.departS');
});
