import { getDistanceM, getTurnAngleDeg } from '@darbak/core/geo';
import { getPointAt, listProjections, type Path, type PathProjection } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import { clamp, minBy } from 'es-toolkit';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';

/** The last position on the route that a location confirmed. */
export interface RouteMatch {
  offsetM: number;
  timeMs: number;
}

const MAX_ON_ROUTE_DISTANCE_M = 50;
/** A location is compared only with the part of the route that the car can have reached since the last match. */
const WINDOW_BEHIND_M = 50;
const WINDOW_AHEAD_M = 100;
const MAX_SPEED_MPS = 50;
/** Where the route passes twice, these weights prefer the pass that continues the car's progress and direction. */
const PROGRESS_WEIGHT = 0.25;
const OPPOSITE_HEADING_PENALTY_M = 40;

/** Returns how far along `path` the location is, or null when it is off the route. */
export function matchLocation(path: Path, last: RouteMatch, fix: LocationFix, speedMps: number): number | null {
  const elapsedS = Math.max(0, fix.timeMs - last.timeMs) / SECOND_MS;
  const startM = last.offsetM - WINDOW_BEHIND_M;
  const endM = last.offsetM + WINDOW_AHEAD_M + MAX_SPEED_MPS * elapsedS;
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
    // The longer the car has been out of sight, the less its expected progress says.
    return distanceM + progressErrorM / Math.max(1, elapsedS) + OPPOSITE_HEADING_PENALTY_M * headingError;
  }

  const candidates = listProjections(path, fix, startM, endM)
    .map(limitToWindow)
    .filter(({ distanceM }) => distanceM <= MAX_ON_ROUTE_DISTANCE_M);
  return minBy(candidates, getScoreM)?.offsetM ?? null;
}
