import type { RegionId } from '@darbak/core/cities';
import { getLocalDay, getMinuteOfDay } from '@darbak/core/time';
import { interpolateTable } from '../interpolate';
import { CONGESTION_PERCENT, PROFILE_HOURS } from './congestion-profiles';
import { getDayType } from './day-types';

/**
 * A city's extra travel time as a fraction of free flow, split into the part caused by trips away from home and the
 * part caused by trips back. Each part weighs on a segment by that segment's load of the same name.
 */
export interface Congestion {
  morning: number;
  evening: number;
}

/** The load of every street that has no traffic segment. */
export const LOCAL_STREET_LOAD = 0.5;

const HOURS_UNTIL_MIDNIGHT = [...PROFILE_HOURS, 24];
const EVENING_SHARE = { hours: [0, 3, 5, 9, 15, 18, 21, 24], shares: [0.8, 0.8, 0.1, 0.1, 0.9, 0.9, 0.6, 0.8] };

/** The importer scales loads so that trips take this much longer when the congestion has this value. */
export const CALIBRATION_CONGESTION = 0.45;
/** Above it, drivers detour more, and the extra time of routed trips grows with this power of the congestion. */
const EXTRA_TIME_EXPONENT = 0.9;

/** Returns the congestion at which trips take `extraTime` longer, as a fraction of free flow. */
function getCongestionForExtraTime(extraTime: number): number {
  if (extraTime <= CALIBRATION_CONGESTION) return extraTime;
  return CALIBRATION_CONGESTION * (extraTime / CALIBRATION_CONGESTION) ** (1 / EXTRA_TIME_EXPONENT);
}

export function getTypicalCongestion(region: RegionId, timeMs: number): Congestion {
  const localDay = getLocalDay(timeMs);
  const hour = getMinuteOfDay(timeMs) / 60;
  const profiles = CONGESTION_PERCENT[region];
  const percents = [...profiles[getDayType(localDay)], profiles[getDayType(localDay + 1)][0]];
  const total = getCongestionForExtraTime(interpolateTable(HOURS_UNTIL_MIDNIGHT, percents, hour) / 100);
  const eveningShare = interpolateTable(EVENING_SHARE.hours, EVENING_SHARE.shares, hour);
  return { morning: total * (1 - eveningShare), evening: total * eveningShare };
}

/** Returns the factor by which `congestion` multiplies the travel time of a road with the given loads. */
export function getSlowdown(congestion: Congestion, morningLoad: number, eveningLoad: number): number {
  return 1 + congestion.morning * morningLoad + congestion.evening * eveningLoad;
}
