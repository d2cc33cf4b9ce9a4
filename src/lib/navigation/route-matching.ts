import { getDistanceM, getTurnAngleDeg } from '@darbak/core/geo';
import { getPointAt, listProjections, type Path, type PathProjection } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import { clamp, minBy } from 'es-toolkit';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';
import { hasJumped, type Motion } from './motion';

/** The last position on the route that a location gave. */
export interface RouteMatch extends Motion {
  offsetM: number;
  /** The farthest offset that two consecutive locations have reached, which one outlier cannot advance. */
  confirmedM: number;
  timeMs: number;
}

/** Two locations this far apart in time are not consecutive. */
export const SIGNAL_LOSS_DELAY_MS = 3 * SECOND_MS;
const MAX_ON_ROUTE_DISTANCE_M = 50;
/** A location is compared only with the part of the route that the car can have reached since the last match. */
const WINDOW_BEHIND_M = 75;
const WINDOW_AHEAD_M = 100;
const MAX_SPEED_MPS = 50;
/** Where the route passes twice, these weights prefer the pass that continues the car's progress and direction. */
const PROGRESS_WEIGHT = 0.25;
const OPPOSITE_HEADING_PENALTY_M = 40;
/** The filter corrects an error over about this much driving, so drift does not move a stationary car. */
const FILTER_DISTANCE_M = 50;
/** A location farther than this from the predicted position replaces it. */
const MAX_DRIFT_M = 40;
/** A stationary phone can report a speed up to this. */
const MAX_SPEED_NOISE_MPS = 1;

export function createMatch(offsetM: number, timeMs: number): RouteMatch {
  return { offsetM, confirmedM: offsetM, timeMs, speedMps: null, isMoving: false };
}

/** Returns how far along `path` the last of `fixes` is, or null when it is off the route. */
function projectLocation(path: Path, last: RouteMatch, fixes: LocationFix[], speedMps: number): number | null {
  const fix = fixes[fixes.length - 1];
  const elapsedS = Math.max(0, fix.timeMs - last.timeMs) / SECOND_MS;
  const startM = last.confirmedM - WINDOW_BEHIND_M;
  const endM = hasJumped(fixes) ? path.lengthM : last.offsetM + WINDOW_AHEAD_M + MAX_SPEED_MPS * elapsedS;
  const expectedOffsetM = last.offsetM + speedMps * elapsedS;
  const headingDeg = getTravelHeadingDeg(fix);

  function limitToWindow(projection: PathProjection): PathProjection {
    const offsetM = clamp(projection.offsetM, startM, endM);
    if (offsetM === projection.offsetM) return projection;
    return { ...projection, offsetM, distanceM: getDistanceM(fix, getPointAt(path, offsetM)) };
  }

  function getScoreM({ offsetM, distanceM, bearingDeg }: PathProjection): number {
    const headingError = headingDeg === undefined ? 0 : Math.abs(getTurnAngleDeg(headingDeg, bearingDeg)) / 180;
    const progressErrorM = PROGRESS_WEIGHT * Math.abs(offsetM - expectedOffsetM);
    // The error of `expectedOffsetM` grows with `elapsedS`.
    return distanceM + progressErrorM / Math.max(1, elapsedS) + OPPOSITE_HEADING_PENALTY_M * headingError;
  }

  const candidates = listProjections(path, fix, startM, endM)
    .map(limitToWindow)
    .filter(({ distanceM }) => distanceM <= MAX_ON_ROUTE_DISTANCE_M);
  return minBy(candidates, getScoreM)?.offsetM ?? null;
}

/** Blends `projectedM` with the offset that the reported speed predicts. */
function filterOffsetM(path: Path, last: RouteMatch, fix: LocationFix, projectedM: number): number {
  const elapsedMs = fix.timeMs - last.timeMs;
  if (fix.speedMps === null || last.speedMps === null || elapsedMs >= SIGNAL_LOSS_DELAY_MS) return projectedM;
  const meanSpeedMps = (last.speedMps + fix.speedMps) / 2;
  const drivenM = meanSpeedMps < MAX_SPEED_NOISE_MPS ? 0 : (meanSpeedMps * elapsedMs) / SECOND_MS;
  const predictedM = last.offsetM + drivenM;
  if (getDistanceM(getPointAt(path, predictedM), getPointAt(path, projectedM)) > MAX_DRIFT_M) return projectedM;
  const gain = Math.min(1, drivenM / FILTER_DISTANCE_M);
  return Math.min(path.lengthM, predictedM + gain * (projectedM - predictedM));
}

/** Returns the match that follows `last`, or null when the last of `fixes` is off the route. */
export function matchLocation(path: Path, last: RouteMatch, fixes: LocationFix[], motion: Motion): RouteMatch | null {
  const fix = fixes[fixes.length - 1];
  const projectedM = projectLocation(path, last, fixes, motion.speedMps ?? 0);
  if (projectedM === null) return null;
  const offsetM = filterOffsetM(path, last, fix, projectedM);
  const isConsecutive = fix.timeMs - last.timeMs < SIGNAL_LOSS_DELAY_MS;
  const confirmedM = Math.max(last.confirmedM, isConsecutive ? Math.min(last.offsetM, offsetM) : offsetM);
  return { ...motion, offsetM, confirmedM, timeMs: fix.timeMs };
}
