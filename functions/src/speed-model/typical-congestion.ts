import { CITIES, listRegionCities, type RegionId } from '@darbak/core/cities';
import { getLocalDay, getMinuteOfDay, getTimeMs } from '@darbak/core/time';
import { getTimes } from 'suncalc';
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

/** In Ramadan, the columns of 17:00, 18:00 and 19:00 stand for the rush before iftar, the meal and the time after it. */
function listColumnHours(region: RegionId, localDay: number): number[] {
  if (!getDayType(localDay).startsWith('ramadan')) return HOURS_UNTIL_MIDNIGHT;
  const { lat, lng } = CITIES[listRegionCities(region)[0]].centre;
  const sunsetMinute = getMinuteOfDay(Number(getTimes(new Date(getTimeMs(localDay, 12 * 60)), lat, lng).sunset));
  const movedHours: Partial<Record<number, number>> = {
    17: (sunsetMinute - 20) / 60,
    18: (sunsetMinute + 10) / 60,
    19: Math.max(19, (sunsetMinute + 40) / 60),
  };
  return HOURS_UNTIL_MIDNIGHT.map((hour) => movedHours[hour] ?? hour);
}

export function getTypicalCongestion(region: RegionId, timeMs: number): Congestion {
  const localDay = getLocalDay(timeMs);
  const hour = getMinuteOfDay(timeMs) / 60;
  const profiles = CONGESTION_PERCENT[region];
  const percents = [...profiles[getDayType(localDay)], profiles[getDayType(localDay + 1)][0]];
  const total = interpolateTable(listColumnHours(region, localDay), percents, hour) / 100;
  const eveningShare = interpolateTable(EVENING_SHARE.hours, EVENING_SHARE.shares, hour);
  return { morning: total * (1 - eveningShare), evening: total * eveningShare };
}

/** Returns the factor by which `congestion` multiplies the travel time of a road with the given loads. */
export function getSlowdown(congestion: Congestion, morningLoad: number, eveningLoad: number): number {
  return 1 + congestion.morning * morningLoad + congestion.evening * eveningLoad;
}
