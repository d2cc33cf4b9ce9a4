import { getPublicHoliday } from '@darbak/core/calendar';
import { getTimeMs, getWeekday, MINUTES_PER_DAY, SECOND_MS, wrapMinuteOfDay } from '@darbak/core/time';
import { mapValues, memoize } from 'es-toolkit';
import type { DeparturePattern, TimeKind, TripSchedule } from './smart-alert-types';

/** A trip within this of a scheduled time is the scheduled trip. */
export const SCHEDULE_TOLERANCE_MINUTES = 45;
const DEFAULT_RETURN_DELAY_HOURS = 9;
const TIME_STEP_MINUTES = 5;

/** Each trip asks about the same days at every sync, and the Hijri conversion is slow. */
const isPublicHoliday = memoize((localDay: number) => getPublicHoliday(localDay) !== null);

/** Returns a schedule with one departure time on all of `weekdays`. */
export function createSchedule(weekdays: number[], minuteOfDay: number): TripSchedule {
  return { weekdays, minuteOfDay, minutesByWeekday: {}, timeKind: 'depart' };
}

export function suggestReturnSchedule({ weekdays, minuteOfDay }: TripSchedule): TripSchedule {
  return createSchedule(weekdays, wrapMinuteOfDay((Math.floor(minuteOfDay / 60) + DEFAULT_RETURN_DELAY_HOURS) * 60));
}

/** Returns the same trip with `timeKind`, for which its times move by `durationS` rounded up to `TIME_STEP_MINUTES`. */
export function convertSchedule(schedule: TripSchedule, timeKind: TimeKind, durationS: number): TripSchedule {
  if (timeKind === schedule.timeKind) return schedule;
  const minutes = Math.ceil(durationS / 60 / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
  const moveMinute = (minute: number): number => wrapMinuteOfDay(minute + (timeKind === 'arrive' ? minutes : -minutes));
  return {
    ...schedule,
    timeKind,
    minuteOfDay: moveMinute(schedule.minuteOfDay),
    minutesByWeekday: mapValues(schedule.minutesByWeekday, moveMinute),
  };
}

/** Returns the shortest signed difference modulo one day, so 23:55 and 00:05 are 10 minutes apart. */
export function getMinuteDifference(minute: number, referenceMinute: number): number {
  return wrapMinuteOfDay(minute - referenceMinute + MINUTES_PER_DAY / 2) - MINUTES_PER_DAY / 2;
}

export function getScheduledMinute({ minuteOfDay, minutesByWeekday }: TripSchedule, weekday: number): number {
  return minutesByWeekday[weekday] ?? minuteOfDay;
}

export function getScheduledTimeMs(schedule: TripSchedule, localDay: number): number {
  return getTimeMs(localDay, getScheduledMinute(schedule, getWeekday(localDay)));
}

/** Returns the time of a real trip that corresponds to a scheduled time: its departure or its arrival. */
export function getActualTimeMs({ timeKind }: TripSchedule, trip: { departAtMs: number; durationS: number }): number {
  return trip.departAtMs + (timeKind === 'arrive' ? trip.durationS * SECOND_MS : 0);
}

export function isScheduledOn({ reminderDay, weekdays, skipsHolidays }: DeparturePattern, localDay: number): boolean {
  if (reminderDay !== null) return localDay === reminderDay;
  return weekdays.includes(getWeekday(localDay)) && !(skipsHolidays && isPublicHoliday(localDay));
}
