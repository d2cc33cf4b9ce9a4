import { CITIES } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { range } from 'es-toolkit';
import { simulateDrive } from '@dev/simulators/drive';
import { listProbeBatches } from '@scripts/replay/fleet-probe';
import { createPlainRoute } from '@scripts/replay/replay-drive';
import { simulateStoppingDrive } from '@test/support/stopping-drive';
import type { LocationFix } from '../location-fix';
import { createGuidance } from './guidance';

/** A straight road with segments 0 to 9, each 400 m long. */
const ROUTE = createPlainRoute([CITIES.dammam.centre, movePoint(CITIES.dammam.centre, 0, 4000)]);
const SPANS = range(10).map((segmentId) => ({ ...ROUTE.spans[0], segmentId, endM: 400 * (segmentId + 1) }));
const GUIDANCE = createGuidance({ ...ROUTE, spans: SPANS });

/** Segment 3 runs from 1,200 to 1,600 m. */
function listSegmentTravels(fixes: LocationFix[]) {
  const samples = listProbeBatches(GUIDANCE, fixes).flatMap((batch) => batch.samples);
  return samples.filter(({ segmentId }) => segmentId === 3).map(({ travel }) => travel!);
}

it("interpolates the times of a segment's ends between locations", () => {
  expect(listSegmentTravels(simulateDrive(GUIDANCE.path, { intervalS: 5 })).at(-1)).toEqual({
    distanceM: 400,
    durationS: 26.7,
    longestStopS: 0,
    isComplete: true,
  });
});

describe('a stop of 90 s at the start of a segment', () => {
  const fixes = simulateStoppingDrive(GUIDANCE.path, { offsetM: 1220, durationS: 90 });

  it("is part of the segment's travel time", () => {
    expect(listSegmentTravels(fixes).at(-1)).toMatchObject({ distanceM: 400, durationS: 116.7 });
  });

  it('is reported before the car leaves the segment', () => {
    expect(listSegmentTravels(fixes)[0].isComplete).toBe(false);
  });

  it.each([
    ['keeps sending locations', fixes],
    ['sends no locations while it stands', fixes.filter(({ speedMps }) => speedMps !== 0)],
    ['reports no speed', fixes.map((fix) => ({ ...fix, speedMps: null }))],
  ])('is measured on a phone that %s', (_, locations) => {
    expect(listSegmentTravels(locations).at(-1)?.longestStopS).toBeCloseTo(90, -1);
  });
});

it.each([25, 80])('leaves out a stop for fuel %i m from the road', (sidewaysM) => {
  const fixes = simulateStoppingDrive(GUIDANCE.path, { offsetM: 1300, durationS: 300, sidewaysM });
  expect(listSegmentTravels(fixes).map(({ durationS }) => durationS < 30)).toEqual([true]);
});

it('does not report the whole segment for a car that took a parallel road for a part of it', () => {
  const fixes = simulateDrive(GUIDANCE.path).map((fix) =>
    fix.trueOffsetM > 1350 && fix.trueOffsetM < 1500 ? { ...fix, ...movePoint(fix, 90, 25) } : fix,
  );
  expect(listSegmentTravels(fixes).at(-1)?.distanceM).toBeLessThan(150);
});

it('measures nothing across a gap in the locations', () => {
  const fixes = simulateDrive(GUIDANCE.path).filter(({ trueOffsetM }) => trueOffsetM < 1150 || trueOffsetM > 1650);
  expect(listSegmentTravels(fixes)).toEqual([]);
});
