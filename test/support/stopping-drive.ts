import { movePoint } from '@darbak/core/geo';
import type { Path } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import { simulateDrive } from '@dev/simulators/drive';

interface Stop {
  offsetM: number;
  durationS: number;
  /** The distance to the right of the road. */
  sidewaysM?: number;
}

/** Returns one location a second, from time 0, of a drive at 15 m/s with one stop. */
export function simulateStoppingDrive(path: Path, { offsetM, durationS, sidewaysM = 0 }: Stop) {
  const fixes = simulateDrive(path);
  const stopIndex = fixes.findIndex(({ trueOffsetM }) => trueOffsetM >= offsetM);
  const fix = fixes[stopIndex];
  const stoppedFix = { ...fix, ...movePoint(fix, fix.headingDeg! + 90, sidewaysM), speedMps: 0 };
  fixes.splice(stopIndex + 1, 0, ...Array(durationS).fill(stoppedFix));
  return fixes.map((location, index) => ({ ...location, timeMs: index * SECOND_MS }));
}
