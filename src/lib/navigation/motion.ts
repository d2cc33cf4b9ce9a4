import { getDistanceM } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import type { LocationFix } from '../location-fix';

export interface Motion {
  speedMps: number | null;
  /** False when the change of position may be drift. */
  isMoving: boolean;
}

/** Without a reported speed, motion is derived from this many locations. */
export const MOTION_FIX_COUNT = 5;
const MAX_FIX_AGE_MS = 10 * SECOND_MS;
const MIN_REPORTED_SPEED_MPS = 1.5;
/** Drift reaches a lower speed than this, or changes direction at each location. */
const MIN_DERIVED_SPEED_MPS = 5;
/** Displacement divided by path length. A right angle gives 0.71. */
const MIN_STRAIGHTNESS = 0.7;
const MIN_JUMP_M = 200;
/** Faster than a courier who jogs to a door. */
const MIN_DRIVING_SPEED_MPS = 4;
/** An outlier affects the speeds of two consecutive locations, so one more is required. */
export const DRIVING_FIX_COUNT = 3;

/** True when the last of `fixes` is far from the one before, as when a phone stops repeating a stale position. */
export function hasJumped(fixes: LocationFix[]): boolean {
  return createPath(fixes.slice(-2)).lengthM >= MIN_JUMP_M;
}

/** `fixes` ends with the current location. */
export function getMotion(fixes: LocationFix[]): Motion {
  const fix = fixes[fixes.length - 1];
  if (fix.speedMps !== null) return { speedMps: fix.speedMps, isMoving: fix.speedMps >= MIN_REPORTED_SPEED_MPS };

  const recentFixes = fixes.filter(({ timeMs }) => fix.timeMs - timeMs <= MAX_FIX_AGE_MS);
  const elapsedS = (fix.timeMs - recentFixes[0].timeMs) / SECOND_MS;
  if (elapsedS === 0) return { speedMps: null, isMoving: false };
  const displacementM = getDistanceM(recentFixes[0], fix);
  const speedMps = displacementM / elapsedS;
  const isStraight = displacementM >= MIN_STRAIGHTNESS * createPath(recentFixes).lengthM;
  return { speedMps, isMoving: isStraight && speedMps >= MIN_DERIVED_SPEED_MPS };
}

/** True when each of the last `DRIVING_FIX_COUNT` of `fixes` is too fast for a phone that is carried on foot. */
export function isDriving(fixes: LocationFix[]): boolean {
  const speedsMps = fixes.map((_, index) => getMotion(fixes.slice(Math.max(0, index - 1), index + 1)).speedMps ?? 0);
  const drivingSpeedsMps = speedsMps.slice(-DRIVING_FIX_COUNT).filter((speedMps) => speedMps >= MIN_DRIVING_SPEED_MPS);
  return drivingSpeedsMps.length === DRIVING_FIX_COUNT && getMotion(fixes).isMoving;
}
