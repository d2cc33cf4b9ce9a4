import { getDistanceM, interpolatePoint, latLngSchema, toLatLng } from '@darbak/core/geo';
import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { z } from 'zod';
import { locationFixSchema, type LocationFix } from '../location-fix';
import { isCrawl, measureDrift } from './crawl';
import type { Drift } from './smart-alert-types';

/** Consecutive locations within `STAY_RADIUS_M` of their mean, which is the stay's position. */
export const staySchema = latLngSchema.extend({
  weight: z.number(),
  arrivedAtMs: z.number(),
  lastSeenAtMs: z.number(),
  isVisit: z.boolean(),
  /** True while every location was taken on the move: the car stopped somewhere near, and no further location arrived. */
  isApproximate: z.boolean(),
  /** Kept only while the stay is short enough to be a crawl. */
  fixes: z.array(locationFixSchema),
});
export type Stay = z.infer<typeof staySchema>;

export const STAY_RADIUS_M = 100;
export const MIN_VISIT_DURATION_MS = 10 * MINUTE_MS;
/** No jam holds a car within 100 m for longer. */
const MAX_CRAWL_DURATION_MS = 30 * MINUTE_MS;
const MIN_KEPT_FIX_INTERVAL_MS = 30 * SECOND_MS;
const MIN_DRIVING_SPEED_MPS = 3;
const DRIVING_FIX_WEIGHT = 0.05;
const BEST_ACCURACY_M = 10;
/** The straight-line speed of a car through a neighbourhood. */
const DEPARTURE_SPEED_MPS = 7;

function getWeight(fix: LocationFix): number {
  return isDriving(fix) ? DRIVING_FIX_WEIGHT : BEST_ACCURACY_M / Math.max(BEST_ACCURACY_M, fix.accuracyM);
}

export function startStay(fix: LocationFix): Stay {
  const { timeMs } = fix;
  return {
    ...toLatLng(fix),
    weight: getWeight(fix),
    arrivedAtMs: timeMs,
    lastSeenAtMs: timeMs,
    isVisit: false,
    isApproximate: isDriving(fix),
    fixes: [fix],
  };
}

function isDriving({ speedMps }: LocationFix): boolean {
  return (speedMps ?? 0) >= MIN_DRIVING_SPEED_MPS;
}

export function qualifiesAsVisit(stay: Stay, untilMs: number): boolean {
  const durationMs = untilMs - stay.arrivedAtMs;
  if (stay.isVisit || durationMs > MAX_CRAWL_DURATION_MS) return true;
  return durationMs >= MIN_VISIT_DURATION_MS && !isCrawl(stay.fixes) && !stay.isApproximate;
}

export function extendStay(stay: Stay, fix: LocationFix): Stay {
  const weight = stay.weight + getWeight(fix);
  const isDue = fix.timeMs - (stay.fixes.at(-1)?.timeMs ?? 0) >= MIN_KEPT_FIX_INTERVAL_MS;
  const extended: Stay = {
    ...stay,
    ...interpolatePoint(stay, fix, getWeight(fix) / weight),
    weight,
    lastSeenAtMs: fix.timeMs,
    isApproximate: stay.isApproximate && isDriving(fix),
    fixes: isDue ? [...stay.fixes, fix] : stay.fixes,
  };
  const fixes = fix.timeMs - stay.arrivedAtMs > MAX_CRAWL_DURATION_MS ? [] : extended.fixes;
  return { ...extended, isVisit: qualifiesAsVisit(extended, fix.timeMs), fixes };
}

export function getDrift({ fixes }: Stay): Drift | undefined {
  return measureDrift(fixes.filter((fix) => !isDriving(fix)));
}

/** A stationary phone may send no location, so the travel time to `firstFixElsewhere` is subtracted from its time. */
export function estimateDepartureMs(stay: Stay, firstFixElsewhere: LocationFix): number {
  const travelMs = (getDistanceM(stay, firstFixElsewhere) / DEPARTURE_SPEED_MPS) * SECOND_MS;
  return Math.round(Math.max(stay.lastSeenAtMs, firstFixElsewhere.timeMs - travelMs));
}
