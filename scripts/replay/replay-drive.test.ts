import { movePoint } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import { HOME } from '@dev/simulators/commute';
import { simulateDrive } from '@dev/simulators/drive';
import { parseDrive, replayDrive } from './replay-drive';

const PATH = createPath([HOME, movePoint(HOME, 0, 1000)]);
const POINTS = PATH.points.map(({ lat, lng }) => [lat, lng]);
const FIXES = simulateDrive(PATH, { endM: 600 }).map(({ lat, lng, speedMps }, timeS) => [timeS, lat, lng, speedMps]);

const replayFile = (fields: object) =>
  replayDrive(parseDrive(JSON.stringify({ points: POINTS, fixes: FIXES, ...fields })));

it("replays a file in version 1's format", () => {
  expect(replayFile({ fixes: FIXES.map((fix) => fix.slice(0, 3)) })).toEqual({
    rerouteTimesS: [],
    arrivalTimeS: null,
    maneuverTimesS: [],
  });
});

it('gives the time at which guidance passed each maneuver, or null', () => {
  expect(replayFile({ maneuverOffsetsM: [295, 800] }).maneuverTimesS).toEqual([21, null]);
});

it('continues after a fix that is dated an hour ahead', () => {
  const fixes = FIXES.map(([timeS, ...values]) => [timeS === 5 ? 3605 : timeS, ...values]);
  expect(replayFile({ fixes, maneuverOffsetsM: [295] }).maneuverTimesS).toEqual([21]);
});

it('names maneuverOffsetsM when it is out of order', () => {
  expect(() => replayFile({ maneuverOffsetsM: [800, 300] })).toThrow('maneuverOffsetsM: must be in ascending order');
});
