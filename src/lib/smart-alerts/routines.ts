import { getPublicHoliday } from '@darbak/core/calendar';
import {
  ALL_WEEKDAYS,
  getLocalDay,
  getMinuteOfDay,
  getTimeMs,
  getWeekday,
  MINUTE_MS,
  MINUTES_PER_DAY,
  wrapMinuteOfDay,
} from '@darbak/core/time';
import { difference, inRange, maxBy, medianBy, partition, uniq } from 'es-toolkit';
import type { Departure } from './departures';
import { getCurrentRuns, MIN_DEPARTURE_COUNT, selectWeekdays, type RoutineDay } from './routine-days';
import { getMinuteDifference } from './schedule';

/** A time at which the user currently makes one trip. */
export interface Routine {
  weekdays: number[];
  minuteOfDay: number;
  /** The times that replace `minuteOfDay`, by weekday. */
  minutesByWeekday: Record<string, number>;
  departures: Departure[];
}

/** True when a departure at `timeMs` would have been recorded. */
export type ObservationCheck = (timeMs: number) => boolean;

const TIME_TOLERANCE_MINUTES = 20;
/** An alert 15 minutes before the common time would miss the departures that differ from it by more. */
const MIN_WEEKDAY_OFFSET_MINUTES = 15;
const RECENT_DEPARTURE_COUNT = 15;

export function getOffsetMinutes({ departAtMs }: Departure, minuteOfDay: number): number {
  return getMinuteDifference(getMinuteOfDay(departAtMs), minuteOfDay);
}

/** Uses the latest `RECENT_DEPARTURE_COUNT` departures. */
export function getMedianMinute(departures: Departure[]): number {
  const recentDepartures = departures.slice(-RECENT_DEPARTURE_COUNT);
  const referenceMinute = getMinuteOfDay(recentDepartures[0].departAtMs);
  const offsetMinutes = medianBy(recentDepartures, (departure) => getOffsetMinutes(departure, referenceMinute));
  return wrapMinuteOfDay(referenceMinute + Math.round(offsetMinutes));
}

/** A departure at 00:05 belongs to the previous day's routine of 23:55. */
function getRoutineDay(departure: Departure, minuteOfDay: number): number {
  return getLocalDay(departure.departAtMs - getOffsetMinutes(departure, minuteOfDay) * MINUTE_MS);
}

/** Takes the largest cluster within ±`TIME_TOLERANCE_MINUTES`, then the largest of the remainder, and so on. */
function clusterByTime(departures: Departure[]): Departure[][] {
  const clusters = departures.map(({ departAtMs }) => {
    const centreMinute = getMinuteOfDay(departAtMs) + TIME_TOLERANCE_MINUTES;
    return departures.filter((other) => Math.abs(getOffsetMinutes(other, centreMinute)) <= TIME_TOLERANCE_MINUTES);
  });
  const largestCluster = maxBy(clusters, (cluster) => cluster.length) ?? [];
  if (largestCluster.length < MIN_DEPARTURE_COUNT) return [];
  return [largestCluster, ...clusterByTime(difference(departures, largestCluster))];
}

/** Returns the days of each week that has one of `tripDays`. Other weeks are leave, and say nothing about a routine. */
function listDaysOfWeeks(tripDays: number[]): number[] {
  const sundays = uniq(tripDays.map((localDay) => localDay - getWeekday(localDay)));
  return sundays.flatMap((sunday) => ALL_WEEKDAYS.map((weekday) => sunday + weekday));
}

function listRoutineDays(
  cluster: Departure[],
  allDepartures: Departure[],
  isObserved: ObservationCheck,
  nowMs: number,
): RoutineDay[] {
  const minuteOfDay = getMedianMinute(cluster);
  const getDay = (departure: Departure): number => getRoutineDay(departure, minuteOfDay);
  const keptDays = cluster.map(getDay);
  const tripDays = allDepartures.map(getDay);
  return listDaysOfWeeks(tripDays).flatMap((localDay): RoutineDay | [] => {
    if (keptDays.includes(localDay)) return { localDay, outcome: 'kept' };
    const timeMs = getTimeMs(localDay, minuteOfDay);
    // A split shift makes the same trip twice a day, so an earlier trip today says nothing about a time still ahead.
    if (timeMs > nowMs || getPublicHoliday(localDay)) return [];
    if (tripDays.includes(localDay)) return { localDay, outcome: 'moved' };
    return isObserved(timeMs) ? { localDay, outcome: 'missed' } : [];
  });
}

/** Returns the weekday's own time when its last departures were all earlier, or all later, than the other days'. */
function findWeekdayMinute(weekday: number, departures: Departure[], minuteOfDay: number): number | undefined {
  const [own, others] = partition(departures, (other) => getWeekday(getRoutineDay(other, minuteOfDay)) === weekday);
  if (own.length < MIN_DEPARTURE_COUNT || others.length < MIN_DEPARTURE_COUNT) return undefined;
  const offsets = own.slice(-MIN_DEPARTURE_COUNT).map((other) => getOffsetMinutes(other, getMedianMinute(others)));
  const isDistinct = [1, -1].some((sign) => offsets.every((offset) => sign * offset > MIN_WEEKDAY_OFFSET_MINUTES));
  const minute = minuteOfDay + getMinuteDifference(getMedianMinute(own.slice(-MIN_DEPARTURE_COUNT)), minuteOfDay);
  return isDistinct && inRange(minute, MINUTES_PER_DAY) ? minute : undefined;
}

function createRoutine(cluster: Departure[], run: RoutineDay[]): Routine {
  const minuteOfDay = getMedianMinute(cluster);
  const weekdays = selectWeekdays(run);
  const currentDays = run.map(({ localDay }) => localDay).filter((localDay) => weekdays.includes(getWeekday(localDay)));
  const departures = cluster.filter((departure) => currentDays.includes(getRoutineDay(departure, minuteOfDay)));
  const weekdayMinutes = weekdays.map((weekday) => [weekday, findWeekdayMinute(weekday, departures, minuteOfDay)]);
  const minutesByWeekday = Object.fromEntries(weekdayMinutes.filter(([, minute]) => minute !== undefined));
  return { weekdays, minuteOfDay, minutesByWeekday, departures };
}

export function hasSameTime(first: Routine, second: Routine): boolean {
  return Math.abs(getMinuteDifference(first.minuteOfDay, second.minuteOfDay)) <= TIME_TOLERANCE_MINUTES;
}

/** Finds the routines that are current at `nowMs` in the `departures` from one place to another, oldest first. */
export function findRoutines(departures: Departure[], isObserved: ObservationCheck, nowMs: number): Routine[] {
  const clusters = clusterByTime(departures);
  return getCurrentRuns(clusters.map((cluster) => listRoutineDays(cluster, departures, isObserved, nowMs)))
    .map((run, index) => createRoutine(clusters[index], run))
    .filter((routine) => routine.departures.length >= MIN_DEPARTURE_COUNT);
}
