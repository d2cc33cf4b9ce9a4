import { inRange, mean, median, sumBy } from 'es-toolkit';
import { findEstimate, getModelDurationS, type Estimate } from './estimates';
import type { SmartAlertTrip } from './patterns';
import { getActualTimeMs } from './schedule';
import type { TripStop } from './smart-alert-types';

/** The mean and the standard deviation of this driver's real driving times, as ratios of the speed model's. */
export interface Correction {
  meanRatio: number;
  ratioDeviation: number;
}

/** Includes the stays at stops. A driver who leaves `maxS` before an arrival time is nearly always on time. */
export interface PredictedDuration {
  expectedS: number;
  minS: number;
  maxS: number;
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
export function listDurationRatios({ pattern, stops }: SmartAlertTrip, estimates: Estimate[]): number[] {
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

export function predictDuration(
  modelDurationS: number,
  { stops, correction }: { stops: TripStop[]; correction: Correction | null },
): PredictedDuration {
  const expectedS = modelDurationS * (correction?.meanRatio ?? 1) + getTotalStayS(stops);
  if (!correction) {
    const marginS = ROUNDING_MARGIN_S + modelDurationS * DEFAULT_MARGIN_SHARE;
    return { expectedS, minS: expectedS, maxS: expectedS + marginS };
  }
  const deviationS = modelDurationS * correction.ratioDeviation;
  const marginS = Math.max(MIN_MARGIN_S, deviationS * MARGIN_DEVIATION_COUNT);
  return { expectedS, minS: expectedS - deviationS, maxS: expectedS + marginS };
}
