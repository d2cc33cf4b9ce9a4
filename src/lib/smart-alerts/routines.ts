import { getPublicHoliday, isRamadan } from '@darbak/core/calendar';
import {
  ALL_WEEKDAYS,
  getLocalDay,
  getMinuteOfDay,
  getTimeMs,
  getWeekday,
  MINUTE_MS,
  wrapMinuteOfDay,
} from '@darbak/core/time';
import { difference, intersection, maxBy, medianBy, uniq } from 'es-toolkit';
import type { Departure } from './departures';
import { getCurrentRun, selectWeekdays, type RoutineDay } from './routine-days';
import { getMinuteDifference } from './schedule';

/** A time at which the user currently makes one trip. */
export interface Routine {
  weekdays: number[];
  minuteOfDay: number;
  departures: Departure[];
}

/** True when a departure at `timeMs` would have been recorded. */
type ObservationCheck = (timeMs: number) => boolean;

const TIME_TOLERANCE_MINUTES = 20;
const MIN_DEPARTURE_COUNT = 3;
const RECENT_DEPARTURE_COUNT = 15;

function getOffsetMinutes({ departAtMs }: Departure, minuteOfDay: number): number {
  return getMinuteDifference(getMinuteOfDay(departAtMs), minuteOfDay);
}

function getMedianMinute(departures: Departure[]): number {
  const referenceMinute = getMinuteOfDay(departures[0].departAtMs);
  const offsetMinutes = medianBy(departures, (departure) => getOffsetMinutes(departure, referenceMinute));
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

function createRoutine(
  cluster: Departure[],
  allDepartures: Departure[],
  isObserved: ObservationCheck,
  nowMs: number,
): Routine {
  const minuteOfDay = getMedianMinute(cluster.slice(-RECENT_DEPARTURE_COUNT));
  const getDay = (departure: Departure): number => getRoutineDay(departure, minuteOfDay);
  const keptDays = cluster.map(getDay);
  const tripDays = allDepartures.map(getDay);

  const days = listDaysOfWeeks(tripDays).flatMap((localDay): RoutineDay | [] => {
    if (keptDays.includes(localDay)) return { localDay, outcome: 'kept' };
    const timeMs = getTimeMs(localDay, minuteOfDay);
    // A split shift makes the same trip twice a day, so an earlier trip today says nothing about a time still ahead.
    if (timeMs > nowMs || getPublicHoliday(localDay)) return [];
    if (tripDays.includes(localDay)) return { localDay, outcome: 'moved' };
    return isObserved(timeMs) ? { localDay, outcome: 'missed' } : [];
  });
  const run = getCurrentRun(days);
  const weekdays = selectWeekdays(run);
  const currentDays = run.map(({ localDay }) => localDay).filter((localDay) => weekdays.includes(getWeekday(localDay)));
  return { weekdays, minuteOfDay, departures: cluster.filter((departure) => currentDays.includes(getDay(departure))) };
}

function createRoutines(departures: Departure[], isObserved: ObservationCheck, nowMs: number): Routine[] {
  return clusterByTime(departures)
    .map((cluster) => createRoutine(cluster, departures, isObserved, nowMs))
    .filter((routine) => routine.departures.length >= MIN_DEPARTURE_COUNT);
}

function isInRamadan({ departAtMs }: Departure): boolean {
  return isRamadan(getLocalDay(departAtMs));
}

function sharesWeekday(first: Routine, second: Routine): boolean {
  return intersection(first.weekdays, second.weekdays).length > 0;
}

function hasSameTime(first: Routine, second: Routine): boolean {
  return Math.abs(getMinuteDifference(first.minuteOfDay, second.minuteOfDay)) <= TIME_TOLERANCE_MINUTES;
}

/**
 * Finds the routines that are current at `nowMs` in the `departures` from one place to another, which are oldest
 * first. After Ramadan, a routine that was kept only in Ramadan is replaced by the one that preceded it.
 */
export function findRoutines(departures: Departure[], isObserved: ObservationCheck, nowMs: number): Routine[] {
  const routines = createRoutines(departures, isObserved, nowMs);
  const ramadanRoutines = routines.filter((routine) => routine.departures.every(isInRamadan));
  if (isRamadan(getLocalDay(nowMs)) || ramadanRoutines.length === 0) return routines;

  const otherDepartures = departures.filter((departure) => !isInRamadan(departure));
  const isObservedOutsideRamadan: ObservationCheck = (timeMs) => !isRamadan(getLocalDay(timeMs)) && isObserved(timeMs);
  const resumed = createRoutines(otherDepartures, isObservedOutsideRamadan, nowMs)
    .filter((routine) => ramadanRoutines.some((other) => sharesWeekday(routine, other)))
    .filter((routine) => !routines.some((other) => hasSameTime(routine, other)));
  const ended = ramadanRoutines.filter((routine) => resumed.some((other) => sharesWeekday(routine, other)));
  return [...difference(routines, ended), ...resumed];
}
