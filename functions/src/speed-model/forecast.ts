import { MINUTE_MS } from '@darbak/core/time';
import { clamp } from 'es-toolkit';

/** A measurement overrides reports in full until the first age, and not at all from the second. */
const FULL_PRECEDENCE_AGE_MS = 5 * MINUTE_MS;
export const LIVE_MAX_AGE_MS = 15 * MINUTE_MS;

const DEVIATION_TIME_CONSTANT_MS = 45 * MINUTE_MS;
/** Under 2% of a deviation is left at this age. */
export const FORECAST_MAX_AGE_MS = 4 * DEVIATION_TIME_CONSTANT_MS;

/** Returns how far a measurement of this age overrides reports, from 0 to 1. It counts as live while this is above 0. */
export function getLiveWeight(ageMs: number): number {
  return clamp((LIVE_MAX_AGE_MS - ageMs) / (LIVE_MAX_AGE_MS - FULL_PRECEDENCE_AGE_MS), 0, 1);
}

/** Returns the share of a measured deviation from typical traffic that is expected to be left after `ageMs`. */
export function getDeviationWeight(ageMs: number): number {
  return ageMs < FORECAST_MAX_AGE_MS ? Math.exp(-ageMs / DEVIATION_TIME_CONSTANT_MS) : 0;
}
