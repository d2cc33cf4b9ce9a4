import { ALL_WEEKDAYS, getWeekday, HOUR_MS, WORKDAYS } from '@darbak/core/time';
import type { Visit } from './smart-alert-types';

/** One day of a routine: the trip was made at the routine's time (`kept`), at another time (`moved`) or not at all. */
export interface RoutineDay {
  localDay: number;
  outcome: 'kept' | 'moved' | 'missed';
}

const MOVED_DAYS_TO_END = 3;
const MIN_WEEKDAY_KEPT_SHARE = 0.5;
/** Allows one late day or day off in a working week. */
const MIN_WORKWEEK_KEPT_SHARE = 0.8;
const MIN_WORKWEEK_WEEKDAY_COUNT = 3;
const PRESENCE_MARGIN_MS = 12 * HOUR_MS;
const MAX_LATENESS_MS = HOUR_MS;

/** True when a departure at `timeMs` is overdue at `nowMs`, and `visits` show that it would have been recorded. */
export function wasObserved(visits: Visit[], timeMs: number, nowMs: number): boolean {
  const isAroundTime = ({ arrivedAtMs, leftAtMs }: Visit): boolean =>
    arrivedAtMs - PRESENCE_MARGIN_MS <= timeMs && timeMs <= (leftAtMs ?? nowMs) + PRESENCE_MARGIN_MS;
  return timeMs + MAX_LATENESS_MS < nowMs && visits.some(isAroundTime);
}

function listKeptDays(days: RoutineDay[]): RoutineDay[] {
  return days.filter(({ outcome }) => outcome === 'kept');
}

function listDaysOn(days: RoutineDay[], weekdays: number[]): RoutineDay[] {
  return days.filter(({ localDay }) => weekdays.includes(getWeekday(localDay)));
}

/**
 * Returns the days since the routine last started. It ends when the trip is `moved` on `MOVED_DAYS_TO_END` of its
 * weekdays in a row, or on as many as it was kept.
 */
export function getCurrentRun(days: RoutineDay[]): RoutineDay[] {
  let run: RoutineDay[] = [];
  let movedCount = 0;
  for (const day of days) {
    run.push(day);
    if (day.outcome === 'kept') movedCount = 0;
    if (day.outcome !== 'moved') continue;

    const keptDays = listKeptDays(run);
    if (listDaysOn(keptDays, [getWeekday(day.localDay)]).length > 0) movedCount += 1;
    if (movedCount >= Math.min(MOVED_DAYS_TO_END, keptDays.length)) run = [];
  }
  return run;
}

/**
 * Returns the weekdays on which the routine is kept at least half of the time. A weekend day needs two departures. A
 * routine that is kept on nearly all workdays also gets each workday that was observed less than twice.
 */
export function selectWeekdays(days: RoutineDay[]): number[] {
  const countDays = (weekdays: number[]): number => listDaysOn(days, weekdays).length;
  const countKept = (weekdays: number[]): number => listKeptDays(listDaysOn(days, weekdays)).length;
  const isWorkweek =
    WORKDAYS.filter((weekday) => countKept([weekday]) > 0).length >= MIN_WORKWEEK_WEEKDAY_COUNT &&
    countKept(WORKDAYS) / countDays(WORKDAYS) >= MIN_WORKWEEK_KEPT_SHARE;

  const weekdays = ALL_WEEKDAYS.filter((weekday) => {
    const isWorkday = WORKDAYS.includes(weekday);
    if (isWorkday && isWorkweek && countDays([weekday]) < 2) return true;
    return countKept([weekday]) >= Math.max(isWorkday ? 1 : 2, countDays([weekday]) * MIN_WEEKDAY_KEPT_SHARE);
  });
  // Departures that coincide by chance reach the minimum share on each weekday, and no more.
  return countKept(weekdays) > countDays(weekdays) * MIN_WEEKDAY_KEPT_SHARE ? weekdays : [];
}
