import type { RouteConditions } from '@darbak/core/api/route';
import type { LatLng } from '@darbak/core/geo';
import { inRange, mean, median, sumBy } from 'es-toolkit';
import { findEstimate, getModelDurationS, type Estimate } from './estimates';
import type { SmartAlertTrip } from './patterns';
import { isNearPlace } from './places';
import { getActualTimeMs } from './schedule';
import type { TripStop } from './smart-alert-types';

/** The mean and the standard deviation of this driver's real driving times, as ratios of the speed model's. */
export interface Correction {
  meanRatio: number;
  ratioDeviation: number;
  /** True when the ratios are those of trips between other places. They widen the margin and change no duration. */
  isBorrowed?: boolean;
}

/** Includes the stays at stops. A driver who leaves `maxS` before an arrival time is nearly always on time. */
export interface PredictedDuration {
  expectedS: number;
  minS: number;
  maxS: number;
}

export interface TripEnds {
  from: LatLng;
  to: LatLng;
}

const MIN_TRIP_COUNT = 3;
/** A trip that differs from the median by a larger factor was an errand or a tracking error. */
const MAX_OUTLIER_FACTOR = 1.75;
/** With ten trips behind it, a margin of two standard deviations is exceeded on about one day in twenty. */
const MARGIN_DEVIATION_COUNT = 2;
const MIN_MARGIN_S = 120;
const DEFAULT_MARGIN_SHARE = 0.15;
/** Rounding a trip's ends to the request grid changes its duration by less than this on nine trips in ten. */
const ROUNDING_MARGIN_S = 300;

function getTotalStayS(stops: TripStop[]): number {
  return sumBy(stops, ({ stayS }) => stayS);
}

/** Only the usual stays are subtracted, so that their variation widens the margin. */
function listDurationRatios({ pattern, stops }: SmartAlertTrip, estimates: Estimate[]): number[] {
  return pattern.recentTrips.flatMap((trip) => {
    const estimate = findEstimate(estimates, pattern.id, getActualTimeMs(pattern, trip));
    return estimate ? (trip.durationS - getTotalStayS(stops)) / getModelDurationS(estimate, pattern) : [];
  });
}

/** Returns null with fewer than `MIN_TRIP_COUNT` usable ratios. */
export function fitCorrection(durationRatios: number[]): Correction | null {
  const medianRatio = median(durationRatios);
  const ratios = durationRatios.filter(
    (ratio) => ratio > 0 && inRange(ratio / medianRatio, 1 / MAX_OUTLIER_FACTOR, MAX_OUTLIER_FACTOR),
  );
  if (ratios.length < MIN_TRIP_COUNT) return null;
  const meanRatio = mean(ratios);
  const variance = sumBy(ratios, (ratio) => (ratio - meanRatio) ** 2) / (ratios.length - 1);
  return { meanRatio, ratioDeviation: Math.sqrt(variance) };
}

/** Fits the correction of a drive between `ends` to those of `trips` that have the same ends, or else borrows one. */
export function findCorrection(trips: SmartAlertTrip[], estimates: Estimate[], ends: TripEnds): Correction | null {
  const fitTrips = (timedTrips: SmartAlertTrip[]): Correction | null =>
    fitCorrection(timedTrips.flatMap((trip) => listDurationRatios(trip, estimates)));
  const own = fitTrips(trips.filter(({ from, to }) => isNearPlace(from, ends.from) && isNearPlace(to, ends.to)));
  if (own) return own;
  const borrowed = fitTrips(trips);
  return borrowed && { ...borrowed, isBorrowed: true };
}

/** True when the driver's own trips between the same ends adjust the duration. */
export function isPersonal(correction: Correction | null): correction is Correction {
  return correction !== null && !correction.isBorrowed;
}

/** Returns the factor by which every screen and notification multiplies the speed model's driving time. */
export function getDurationRatio(correction: Correction | null): number {
  return isPersonal(correction) ? correction.meanRatio : 1;
}

/** Returns `conditions` for display, with its three durations multiplied by `getDurationRatio`. */
export function adjustConditions<Conditions extends Pick<RouteConditions, 'durationS' | 'usualDurationS' | 'delayS'>>(
  conditions: Conditions,
  correction: Correction | null,
): Conditions {
  const ratio = getDurationRatio(correction);
  const { durationS, usualDurationS, delayS } = conditions;
  return {
    ...conditions,
    durationS: durationS * ratio,
    usualDurationS: usualDurationS * ratio,
    delayS: delayS * ratio,
  };
}

export function predictDuration(
  modelDurationS: number,
  { stops, correction }: { stops: TripStop[]; correction: Correction | null },
): PredictedDuration {
  const getDurationS = (ratio: number): number => modelDurationS * ratio + getTotalStayS(stops);
  const expectedS = getDurationS(getDurationRatio(correction));
  const { meanRatio = 1, ratioDeviation = 0 } = correction ?? {};
  const slowS = getDurationS(meanRatio + ratioDeviation * MARGIN_DEVIATION_COUNT);
  if (isPersonal(correction)) {
    const minS = getDurationS(meanRatio - ratioDeviation);
    return { expectedS, minS, maxS: Math.max(slowS, expectedS + MIN_MARGIN_S) };
  }
  const defaultMaxS = getDurationS(1 + DEFAULT_MARGIN_SHARE) + ROUNDING_MARGIN_S;
  return { expectedS, minS: expectedS, maxS: Math.max(slowS, defaultMaxS) };
}
