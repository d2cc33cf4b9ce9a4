import { getDistanceM, getMetresPerLngDegree, METRES_PER_DEGREE, type LatLng } from '@darbak/core/geo';
import { SECOND_MS } from '@darbak/core/time';
import { chunk, meanBy, medianBy, round } from 'es-toolkit';
import type { LocationFix } from '../location-fix';
import type { Drift } from './smart-alert-types';

const MIN_FIX_COUNT = 6;
const MIN_MOVING_SPEED_MPS = 0.3;
const MIN_MOVING_SHARE = 0.8;
const MIN_DRIFT_M = 40;
/** How far the middle of a steady drift may lie from the straight line, as a ratio of path lengths. */
const MAX_DETOUR_RATIO = 1.2;
const MIN_LEG_SHARE = 0.3;
const MIN_DRIFT_FIX_COUNT = 3;
const MIN_RECURRING_DRIFT_MPS = 0.08;

export function getCentroid(points: LatLng[]): LatLng {
  return { lat: meanBy(points, ({ lat }) => lat), lng: meanBy(points, ({ lng }) => lng) };
}

function isDriftingSteadily(fixes: LocationFix[]): boolean {
  const [start, middle, end] = chunk(fixes, Math.ceil(fixes.length / 3)).map(getCentroid);
  const driftM = getDistanceM(start, end);
  const legsM = [getDistanceM(start, middle), getDistanceM(middle, end)];
  const isStraight = legsM[0] + legsM[1] <= driftM * MAX_DETOUR_RATIO;
  return driftM >= MIN_DRIFT_M && isStraight && legsM.every((legM) => legM >= driftM * MIN_LEG_SHARE);
}

/** Tells a car that creeps through a jam from a stay, by its reported speed or by its steady drift in one direction. */
export function isCrawl(fixes: LocationFix[]): boolean {
  if (fixes.length < MIN_FIX_COUNT) return false;
  const movingFixes = fixes.filter(({ speedMps }) => (speedMps ?? 0) >= MIN_MOVING_SPEED_MPS);
  return movingFixes.length >= fixes.length * MIN_MOVING_SHARE || isDriftingSteadily(fixes);
}

/** Returns the Theil-Sen velocity of `fixes`, on which the locations of the approach and the exit have no effect. */
export function measureDrift(fixes: LocationFix[]): Drift | undefined {
  if (fixes.length < MIN_DRIFT_FIX_COUNT) return undefined;
  const drifts = fixes.flatMap((start) =>
    fixes
      .filter(({ timeMs }) => timeMs > start.timeMs)
      .map((end): Drift => {
        const elapsedS = (end.timeMs - start.timeMs) / SECOND_MS;
        return {
          northMps: ((end.lat - start.lat) * METRES_PER_DEGREE) / elapsedS,
          eastMps: ((end.lng - start.lng) * getMetresPerLngDegree(start.lat)) / elapsedS,
        };
      }),
  );
  const getMedianMps = (axis: keyof Drift): number => medianBy(drifts, (drift) => drift[axis]);
  return { northMps: round(getMedianMps('northMps'), 2), eastMps: round(getMedianMps('eastMps'), 2) };
}

/**
 * Detects a daily jam in which each stay has too few locations for `isCrawl`. Over several stays at one position,
 * location errors cancel out and the movement of the traffic remains.
 */
export function isRecurringCrawl(stays: { drift?: Drift }[]): boolean {
  const getMeanMps = (axis: keyof Drift): number => meanBy(stays, ({ drift }) => drift?.[axis] ?? 0);
  return Math.hypot(getMeanMps('northMps'), getMeanMps('eastMps')) >= MIN_RECURRING_DRIFT_MPS;
}
