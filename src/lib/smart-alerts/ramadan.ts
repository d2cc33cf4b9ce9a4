import { isRamadan } from '@darbak/core/calendar';
import { getLocalDay, getWeekday, WORKDAYS } from '@darbak/core/time';
import { difference, intersection, minBy } from 'es-toolkit';
import type { Departure } from './departures';
import {
  findRoutines,
  getMedianMinute,
  getOffsetMinutes,
  hasSameTime,
  type ObservationCheck,
  type Routine,
} from './routines';
import type { DeparturePattern, Season } from './smart-alert-types';

function isInRamadan({ departAtMs }: Departure): boolean {
  return isRamadan(getLocalDay(departAtMs));
}

function sharesWeekday(first: Routine, second: Routine): boolean {
  return intersection(first.weekdays, second.weekdays).length > 0;
}

export function getSeason({ departures }: Routine): Season {
  if (departures.every(isInRamadan)) return 'ramadan';
  return departures.some(isInRamadan) ? 'both' : 'ordinary';
}

/** True when `pattern` has not been kept on the side of Ramadan that `localDay` is on. Weekend trips do not change. */
export function isOutOfSeason({ origin, season, weekdays }: DeparturePattern, localDay: number): boolean {
  if (origin !== 'learned' || season === 'both') return false;
  if (season === 'ramadan') return !isRamadan(localDay);
  return isRamadan(localDay) && intersection(weekdays, WORKDAYS).length > 0;
}

/** Replaces each of `routines` that was kept only in Ramadan by the one that preceded it. */
function resumeEarlierRoutines(routines: Routine[], findEarlierRoutines: () => Routine[]): Routine[] {
  const ramadanRoutines = routines.filter((routine) => getSeason(routine) === 'ramadan');
  if (ramadanRoutines.length === 0) return routines;
  const resumed = findEarlierRoutines()
    .filter((routine) => ramadanRoutines.some((other) => sharesWeekday(routine, other)))
    .filter((routine) => !routines.some((other) => hasSameTime(routine, other)));
  const ended = ramadanRoutines.filter((routine) => resumed.some((other) => sharesWeekday(routine, other)));
  return [...difference(routines, ended), ...resumed];
}

/** Moves each routine that has none of `seasonDepartures` to the time of the first ones made on its weekdays. */
function moveToNewSeason(routines: Routine[], seasonDepartures: Departure[]): Routine[] {
  const waitingRoutines = routines.filter(({ departures }) => intersection(departures, seasonDepartures).length === 0);
  const otherDepartures = difference(
    seasonDepartures,
    routines.flatMap(({ departures }) => departures),
  );

  function findMovedRoutine(departure: Departure): Routine | undefined {
    const candidates = waitingRoutines.filter(
      ({ weekdays, departures }) =>
        weekdays.includes(getWeekday(getLocalDay(departure.departAtMs))) &&
        departures.every(({ departAtMs }) => departAtMs < departure.departAtMs),
    );
    return minBy(candidates, ({ minuteOfDay }) => Math.abs(getOffsetMinutes(departure, minuteOfDay)));
  }

  return routines.map((routine) => {
    const departures = otherDepartures.filter((departure) => findMovedRoutine(departure) === routine);
    if (departures.length === 0) return routine;
    return { ...routine, minuteOfDay: getMedianMinute(departures), minutesByWeekday: {}, departures };
  });
}

/** Like `findRoutines`, but a change of time at either end of Ramadan takes one departure instead of three. */
export function findSeasonRoutines(departures: Departure[], isObserved: ObservationCheck, nowMs: number): Routine[] {
  const routines = findRoutines(departures, isObserved, nowMs);
  if (isRamadan(getLocalDay(nowMs))) return moveToNewSeason(routines, departures.filter(isInRamadan));

  const ordinaryDepartures = departures.filter((departure) => !isInRamadan(departure));
  const findEarlierRoutines = (): Routine[] =>
    findRoutines(ordinaryDepartures, (timeMs) => !isRamadan(getLocalDay(timeMs)) && isObserved(timeMs), nowMs);
  return moveToNewSeason(resumeEarlierRoutines(routines, findEarlierRoutines), ordinaryDepartures);
}
