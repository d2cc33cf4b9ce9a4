import { getPublicHoliday, isHajjDay, isRamadan, isSummerSchoolHoliday } from '@darbak/core/calendar';
import { getWeekday, WORKDAYS } from '@darbak/core/time';
import { memoize } from 'es-toolkit';

export type DayType =
  | 'workday'
  | 'thursday'
  | 'friday'
  | 'saturday'
  | 'ramadanWorkday'
  | 'ramadanWeekend'
  | 'summerWorkday'
  | 'summerThursday'
  | 'eid'
  | 'nationalDay';

const THURSDAY = 4;
const FRIDAY = 5;
const SATURDAY = 6;

/** Founding Day has no published figures, so it counts as a weekend day. */
export const getDayType = memoize((localDay: number): DayType => {
  const holiday = getPublicHoliday(localDay);
  const weekday = getWeekday(localDay);
  if (holiday === 'eidAlFitr' || holiday === 'eidAlAdha') return 'eid';
  if (isRamadan(localDay)) return WORKDAYS.includes(weekday) && !holiday ? 'ramadanWorkday' : 'ramadanWeekend';
  if (holiday === 'nationalDay') return 'nationalDay';
  if (weekday === FRIDAY) return 'friday';
  if (weekday === SATURDAY || holiday) return 'saturday';
  if (isSummerSchoolHoliday(localDay)) return weekday === THURSDAY ? 'summerThursday' : 'summerWorkday';
  return weekday === THURSDAY ? 'thursday' : 'workday';
});

/** Holidays and Hajj days say nothing about other days of their type, so no profile learns from them. */
export const isRepresentativeDay = memoize(
  (localDay: number): boolean => getPublicHoliday(localDay) === null && !isHajjDay(localDay),
);
