import { ALL_WEEKDAYS, getWeekday, HOUR_MS, WORKDAYS } from '@darbak/core/time';
import { dropRightWhile, keyBy, uniq } from 'es-toolkit';
import type { Visit } from './smart-alert-types';

/** One day of a routine: the trip was made at the routine's time (`kept`), at another time (`moved`) or not at all. */
export interface RoutineDay {
  localDay: number;
  outcome: 'kept' | 'moved' | 'missed';
}

/** The days since a routine last started. */
interface Run {
  days: RoutineDay[];
  movedCount: number;
  /** The days of the previous run, up to its last kept one. */
  formerDays: RoutineDay[];
}

export const MIN_DEPARTURE_COUNT = 3;
const MOVED_DAYS_TO_END = 3;
/** Covers a school holiday, or the other weeks of a shift rotation. */
const MAX_INTERRUPTION_DAYS = 21;
/** Three departures in a row also happen by chance on irregular shifts. */
const MIN_RESUMED_KEPT_COUNT = 4;
const MIN_WEEKDAY_KEPT_SHARE = 0.5;
/** Allows one late day or day off in a working week. */
const MIN_REGULAR_KEPT_SHARE = 0.8;
const MIN_WORKWEEK_WEEKDAY_COUNT = 3;
const PRESENCE_MARGIN_MS = 12 * HOUR_MS;
const MAX_LATENESS_MS = HOUR_MS;

/** True when a departure at `timeMs` is overdue at `nowMs`, and `visits` show that it would have been recorded. */
export function wasObserved(visits: Visit[], timeMs: number, nowMs: number): boolean {
  const isAroundTime = ({ arrivedAtMs, leftAtMs }: Visit): boolean =>
    arrivedAtMs <= timeMs && timeMs <= (leftAtMs ?? nowMs) + PRESENCE_MARGIN_MS;
  return timeMs + MAX_LATENESS_MS < nowMs && visits.some(isAroundTime);
}

function listKeptDays(days: RoutineDay[]): RoutineDay[] {
  return days.filter(({ outcome }) => outcome === 'kept');
}

function listDaysOn(days: RoutineDay[], weekdays: number[]): RoutineDay[] {
  return days.filter(({ localDay }) => weekdays.includes(getWeekday(localDay)));
}

/** Returns the weekdays of the former run when `day` resumes it, or else none. */
function listResumedWeekdays({ formerDays }: Run, day: RoutineDay | undefined): number[] {
  const lastDay = formerDays.at(-1);
  if (!lastDay || day?.outcome !== 'kept' || day.localDay - lastDay.localDay > MAX_INTERRUPTION_DAYS) return [];
  const weekdays = selectWeekdays(formerDays);
  const ownDays = listDaysOn(formerDays, weekdays);
  const wasRegular =
    listKeptDays(ownDays).length >= Math.max(MIN_RESUMED_KEPT_COUNT, ownDays.length * MIN_REGULAR_KEPT_SHARE);
  return wasRegular && weekdays.includes(getWeekday(day.localDay)) ? weekdays : [];
}

/** `resumedWeekdays` are those of the trip's routines that `day` resumes. */
function extendRun(run: Run, day: RoutineDay | undefined, resumedWeekdays: number[]): Run {
  if (!day) return run;
  if (listResumedWeekdays(run, day).length > 0) {
    return { days: [...run.formerDays, day], movedCount: 0, formerDays: [] };
  }
  const days = [...run.days, day];
  if (day.outcome !== 'moved') return { ...run, days, movedCount: day.outcome === 'kept' ? 0 : run.movedCount };

  const keptDays = listKeptDays(days);
  const isOwnWeekday = listDaysOn(keptDays, [getWeekday(day.localDay)]).length > 0;
  const movedCount = run.movedCount + Number(isOwnWeekday);
  const isDisplaced = listDaysOn(keptDays, resumedWeekdays).length > 0;
  if (movedCount < Math.min(MOVED_DAYS_TO_END, keptDays.length) && !isDisplaced) return { ...run, days, movedCount };
  const formerDays =
    keptDays.length >= MIN_DEPARTURE_COUNT ? dropRightWhile(days, ({ outcome }) => outcome !== 'kept') : run.formerDays;
  return { days: [], movedCount: 0, formerDays };
}

/**
 * Returns the days since each routine of one trip last started. A routine ends when the trip is `moved` on
 * `MOVED_DAYS_TO_END` of its weekdays in a row, or on as many as it was kept. Within `MAX_INTERRUPTION_DAYS`, one kept
 * day resumes it and ends the routine that replaced it.
 */
export function getCurrentRuns(daysByRoutine: RoutineDay[][]): RoutineDay[][] {
  const calendars = daysByRoutine.map((days) => keyBy(days, ({ localDay }) => localDay));
  const localDays = uniq(daysByRoutine.flat().map(({ localDay }) => localDay)).sort((first, second) => first - second);
  let runs = calendars.map((): Run => ({ days: [], movedCount: 0, formerDays: [] }));
  for (const localDay of localDays) {
    const resumedWeekdays = runs.flatMap((run, index) => listResumedWeekdays(run, calendars[index][localDay]));
    runs = runs.map((run, index) => extendRun(run, calendars[index][localDay], resumedWeekdays));
  }
  return runs.map(({ days }) => days);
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
    countKept(WORKDAYS) / countDays(WORKDAYS) >= MIN_REGULAR_KEPT_SHARE;

  const weekdays = ALL_WEEKDAYS.filter((weekday) => {
    const isWorkday = WORKDAYS.includes(weekday);
    if (isWorkday && isWorkweek && countDays([weekday]) < 2) return true;
    return countKept([weekday]) >= Math.max(isWorkday ? 1 : 2, countDays([weekday]) * MIN_WEEKDAY_KEPT_SHARE);
  });
  // Departures that coincide by chance reach the minimum share on each weekday, and no more.
  return countKept(weekdays) > countDays(weekdays) * MIN_WEEKDAY_KEPT_SHARE ? weekdays : [];
}
