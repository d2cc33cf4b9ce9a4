import type { LocationFix } from '@/lib/location-fix';
import { movePoint } from '@darbak/core/geo';
import { getBearingAt, getPointAt, type Path } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import { Random } from '../random';

interface DriveOptions {
  startMs?: number;
  startM?: number;
  endM?: number;
  getSpeedMps?: (offsetM: number) => number;
  /** The standard deviation of the position error along each axis. */
  noiseM?: number;
  intervalS?: number;
}

export interface SimulatedFix extends LocationFix {
  trueOffsetM: number;
}

const DEFAULT_SPEED_MPS = 15;
const BEST_ACCURACY_M = 5;

/** Returns the locations that a phone reports while it is driven along `path`. */
export function simulateDrive(path: Path, options: DriveOptions = {}): SimulatedFix[] {
  const { startMs = 0, startM = 0, endM = path.lengthM, noiseM = 0, intervalS = 1 } = options;
  const random = new Random(String(path.lengthM));
  const fixes: SimulatedFix[] = [];
  for (let offsetM = startM; ;) {
    const speedMps = options.getSpeedMps?.(offsetM) ?? DEFAULT_SPEED_MPS;
    const pointNorth = movePoint(getPointAt(path, offsetM), 0, random.getGaussian(noiseM));
    fixes.push({
      ...movePoint(pointNorth, 90, random.getGaussian(noiseM)),
      timeMs: startMs + fixes.length * intervalS * SECOND_MS,
      accuracyM: Math.max(BEST_ACCURACY_M, noiseM),
      speedMps,
      headingDeg: getBearingAt(path, offsetM),
      trueOffsetM: offsetM,
    });
    if (offsetM >= endM) return fixes;
    offsetM = Math.min(endM, offsetM + speedMps * intervalS);
  }
}
