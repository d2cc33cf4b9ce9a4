import { movePoint } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { HOME, simulateStay, WORK } from '@dev/simulators/commute';
import { simulateDrive } from '@dev/simulators/drive';
import { NIGHT_MS } from '@dev/times';
import { learnFromFixes } from '@scripts/replay/replay-trace';
import type { LocationFix } from '../location-fix';

function createStay(minutes: number) {
  return simulateStay(HOME, NIGHT_MS, NIGHT_MS + minutes * MINUTE_MS + 1, MINUTE_MS);
}

function createMovement(speedMps: number, startMs: number, options = {}) {
  return simulateDrive(createPath([HOME, WORK]), { startMs, getSpeedMps: () => speedMps, intervalS: 60, ...options });
}

/** Returns the visits after the user has driven away at the end of `fixes`. */
function detectVisits(fixes: LocationFix[]) {
  const endMs = Math.max(...fixes.map(({ timeMs }) => timeMs));
  return learnFromFixes([...fixes, ...createMovement(12, endMs + MINUTE_MS, { startM: 5000 })]).visits;
}

it('detects a stay of 10 minutes', () => {
  expect(detectVisits(createStay(10))).toMatchObject([{ arrivedAtMs: NIGHT_MS, leftAtMs: NIGHT_MS + 10 * MINUTE_MS }]);
});

it.each([
  ['a stay of 9 minutes', createStay(9)],
  ['a school drop-off', createStay(2)],
  ['a 12-minute crawl in traffic', createMovement(0.2, NIGHT_MS, { endM: 150 })],
  ['a long walk', createMovement(1.3, NIGHT_MS, { endM: 4000 })],
])('does not count %s as a visit', (_, fixes) => {
  expect(detectVisits(fixes)).toEqual([]);
});

it('ends a visit at the estimated departure after hours without a location', () => {
  const leftAtMs = NIGHT_MS + 8 * HOUR_MS;
  const { visits } = learnFromFixes([...createStay(1), ...createMovement(12, leftAtMs + MINUTE_MS, { startM: 500 })]);
  expect(visits.map((visit) => Math.round((visit.leftAtMs! - leftAtMs) / MINUTE_MS))).toEqual([expect.closeTo(0)]);
});

it.each<[string, (fixes: LocationFix[]) => LocationFix[]]>([
  ['duplicate locations', (fixes) => fixes.flatMap((fix) => [fix, fix])],
  ['out-of-order locations', (fixes) => fixes.with(25, fixes[30]).with(30, fixes[25])],
  ['a jump that claims good accuracy', (fixes) => fixes.with(30, { ...fixes[30], ...WORK, accuracyM: 5 })],
  [
    'a run of inaccurate locations',
    (fixes) =>
      fixes.map((fix, index) => (index % 30 > 10 ? { ...fix, ...movePoint(fix, 0, 900), accuracyM: 1500 } : fix)),
  ],
])('keeps one visit through %s', (_, disturbFixes) => {
  expect(detectVisits(disturbFixes(createStay(60)))).toMatchObject([
    { arrivedAtMs: NIGHT_MS, leftAtMs: NIGHT_MS + HOUR_MS },
  ]);
});
