import type { RegionId } from '@darbak/core/cities';
import { DAY_MS, getLocalDay, getMinuteOfDay, getWeekday, WORKDAYS } from '@darbak/core/time';
import { meanBy, memoize, range } from 'es-toolkit';
import { interpolateTable } from '../interpolate';
import { CONGESTION_PERCENT, PROFILE_HOURS, type DayType } from './congestion-profiles';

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

const WEEKDAY_TYPES: DayType[] = ['workday', 'workday', 'workday', 'workday', 'thursday', 'friday', 'saturday'];
const EVENING_SHARE = { hours: [0, 3, 5, 9, 15, 18, 21, 24], shares: [0.8, 0.8, 0.1, 0.1, 0.9, 0.9, 0.6, 0.8] };
const USUAL_HOURS = range(6 * 60, 22 * 60, 15).map((minute) => minute / 60);
const RAMADAN_MONTH = '9';

const hijriMonthFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { month: 'numeric', timeZone: 'UTC' });

const getDayType = memoize((localDay: number): DayType => {
  const weekday = getWeekday(localDay);
  if (hijriMonthFormat.format(localDay * DAY_MS) !== RAMADAN_MONTH) return WEEKDAY_TYPES[weekday];
  return WORKDAYS.includes(weekday) ? 'ramadanWorkday' : 'ramadanWeekend';
});

function getProfileCongestion(region: RegionId, dayType: DayType, nextDayType: DayType, hour: number): Congestion {
  const profiles = CONGESTION_PERCENT[region];
  const total = interpolateTable([...PROFILE_HOURS, 24], [...profiles[dayType], profiles[nextDayType][0]], hour) / 100;
  const eveningShare = interpolateTable(EVENING_SHARE.hours, EVENING_SHARE.shares, hour);
  return { morning: total * (1 - eveningShare), evening: total * eveningShare };
}

export function getTypicalCongestion(region: RegionId, timeMs: number): Congestion {
  const localDay = getLocalDay(timeMs);
  return getProfileCongestion(region, getDayType(localDay), getDayType(localDay + 1), getMinuteOfDay(timeMs) / 60);
}

/** The mean congestion from 06:00 to 22:00 over an ordinary week. */
export const getUsualCongestion = memoize((region: RegionId): Congestion => {
  const samples = WEEKDAY_TYPES.flatMap((dayType) =>
    USUAL_HOURS.map((hour) => getProfileCongestion(region, dayType, dayType, hour)),
  );
  return { morning: meanBy(samples, ({ morning }) => morning), evening: meanBy(samples, ({ evening }) => evening) };
});

/** Returns the factor by which `congestion` multiplies the travel time of a road with the given loads. */
export function getSlowdown(congestion: Congestion, morningLoad: number, eveningLoad: number): number {
  return 1 + congestion.morning * morningLoad + congestion.evening * eveningLoad;
}
