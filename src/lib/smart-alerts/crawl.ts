import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { chunk, meanBy } from 'es-toolkit';
import type { LocationFix } from '../location-fix';

const MIN_FIX_COUNT = 6;
const MIN_MOVING_SPEED_MPS = 0.3;
const MIN_MOVING_SHARE = 0.8;
const MIN_DRIFT_M = 40;
/** How far the middle of a steady drift may lie from the straight line, as a ratio of path lengths. */
const MAX_DETOUR_RATIO = 1.2;
const MIN_LEG_SHARE = 0.3;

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
