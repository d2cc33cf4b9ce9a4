import {
  getLocalDay,
  getMinuteOfDay,
  getTimeMs,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  WORKDAYS,
  wrapMinuteOfDay,
} from '@darbak/core/time';
import { difference, maxBy, median, range, uniq } from 'es-toolkit';
import type { Departure } from './departures';
import type { Visit } from './smart-alert-types';

/** A time at which the user currently makes one trip. */
export interface Routine {
  weekdays: number[];
  minuteOfDay: number;
  departures: Departure[];
}

/** A day on which the user was at either end of the trip around the routine's time, and so could have kept it. */
interface ObservedDay {
  weekday: number;
  /** The departure that kept the routine. */
  departure: Departure | undefined;
  /** True when the user made the trip that day, at any time. */
  hasTrip: boolean;
}

const TIME_TOLERANCE_MINUTES = 20;
const MIN_DEPARTURE_COUNT = 3;
/** A routine ends after this many of its days in a row with the trip at another time, or that many without the trip. */
const MOVED_DAYS_TO_END = 3;
const MISSED_DAYS_TO_END = 5;
const MIN_KEPT_SHARE = 0.5;
const RECENT_DEPARTURE_COUNT = 15;
const PRESENCE_MARGIN_MS = 12 * HOUR_MS;

/** Returns the shortest signed distance on the clock face, so 23:55 and 00:05 are 10 minutes apart. */
export function getMinuteDifference(minute: number, referenceMinute: number): number {
  return wrapMinuteOfDay(minute - referenceMinute + MINUTES_PER_DAY / 2) - MINUTES_PER_DAY / 2;
}

function getOffsetMinutes({ timeMs }: Departure, minuteOfDay: number): number {
  return getMinuteDifference(getMinuteOfDay(timeMs), minuteOfDay);
}

function getMedianMinute(departures: Departure[]): number {
  const referenceMinute = getMinuteOfDay(departures[0].timeMs);
  const offsets = departures.map((departure) => getOffsetMinutes(departure, referenceMinute));
  return wrapMinuteOfDay(referenceMinute + Math.round(median(offsets)));
}

/** Takes the fullest window of ±20 minutes, then the fullest of what remains, and so on. */
function clusterByTime(departures: Departure[]): Departure[][] {
  const windows = departures.map(({ timeMs }) => {
    const centreMinute = getMinuteOfDay(timeMs) + TIME_TOLERANCE_MINUTES;
    return departures.filter((other) => Math.abs(getOffsetMinutes(other, centreMinute)) <= TIME_TOLERANCE_MINUTES);
  });
  const fullest = maxBy(windows, (window) => window.length) ?? [];
  return fullest.length < MIN_DEPARTURE_COUNT ? [] : [fullest, ...clusterByTime(difference(departures, fullest))];
}

/** Returns the days since the routine last began. One with under three departures ends after as many misses. */
function getCurrentRun(days: ObservedDay[]): ObservedDay[] {
  let run: ObservedDay[] = [];
  let misses: ObservedDay[] = [];
  for (const day of days) {
    const keptDays = run.filter(({ departure }) => departure);
    if (day.departure) misses = [];
    else if (keptDays.some(({ weekday }) => weekday === day.weekday)) misses.push(day);

    const hasMoved = misses.filter(({ hasTrip }) => hasTrip).length >= MOVED_DAYS_TO_END;
    const hasLapsed = misses.length >= (keptDays.length < MIN_DEPARTURE_COUNT ? keptDays.length : MISSED_DAYS_TO_END);
    run = !day.departure && (hasMoved || hasLapsed) ? [] : [...run, day];
  }
  return run;
}

/**
 * Workdays pool: once three of them are kept, the others join unless they were observed and missed. A single miss is a
 * late day or a day off, and counts for nothing.
 */
function selectWeekdays(run: ObservedDay[]): number[] {
  const listDays = (weekday: number): ObservedDay[] => run.filter((day) => day.weekday === weekday);
  const countKept = (weekday: number): number => listDays(weekday).filter(({ departure }) => departure).length;
  const keptWeekdays = uniq(run.map(({ weekday }) => weekday)).filter(
    (weekday) =>
      countKept(weekday) >= Math.max(WORKDAYS.includes(weekday) ? 1 : 2, listDays(weekday).length * MIN_KEPT_SHARE),
  );

  const otherWorkdays = difference(WORKDAYS, keptWeekdays);
  const isPooled = WORKDAYS.length - otherWorkdays.length >= MIN_DEPARTURE_COUNT;
  const isSingleMiss = otherWorkdays.flatMap(listDays).length <= 1;
  const pooledWeekdays = otherWorkdays.filter(
    (weekday) => isPooled && (isSingleMiss || listDays(weekday).length === 0),
  );
  return [...keptWeekdays, ...pooledWeekdays].sort();
}

/** Finds the current routines in the `departures` of one trip, given the visits to its two places up to `nowMs`. */
export function findRoutines(departures: Departure[], visits: Visit[], nowMs: number): Routine[] {
  const wasPresent = (timeMs: number): boolean =>
    timeMs + HOUR_MS < nowMs &&
    visits.some(
      ({ arrivedAtMs, leftAtMs }) =>
        arrivedAtMs - PRESENCE_MARGIN_MS <= timeMs && timeMs <= (leftAtMs ?? nowMs) + PRESENCE_MARGIN_MS,
    );

  return clusterByTime(departures).flatMap((cluster) => {
    const minuteOfDay = getMedianMinute(cluster.slice(-RECENT_DEPARTURE_COUNT));
    // A departure at 00:05 belongs to the previous day's routine of 23:55.
    const getDay = (departure: Departure): number =>
      getLocalDay(departure.timeMs - getOffsetMinutes(departure, minuteOfDay) * MINUTE_MS);
    const tripDays = new Set(departures.map(getDay));
    const keptByDay = new Map(cluster.map((departure) => [getDay(departure), departure]));

    const observedDays = range(getDay(cluster[0]), getLocalDay(nowMs) + 2)
      .filter((day) => tripDays.has(day) || wasPresent(getTimeMs(day, minuteOfDay)))
      .map((day) => ({ weekday: getWeekday(day), departure: keptByDay.get(day), hasTrip: tripDays.has(day) }));
    const run = getCurrentRun(observedDays);
    const weekdays = selectWeekdays(run);
    const kept = run.flatMap(({ weekday, departure }) => (departure && weekdays.includes(weekday) ? departure : []));
    return kept.length >= MIN_DEPARTURE_COUNT ? { weekdays, minuteOfDay, departures: kept } : [];
  });
}
