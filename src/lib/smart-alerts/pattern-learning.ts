import type { LatLng } from '@darbak/core/geo';
import { DAY_MS } from '@darbak/core/time';
import { groupBy, intersection, omit, partition, pick } from 'es-toolkit';
import { isLocalTrip, listDepartures, type Departure } from './departures';
import { createPattern, isReminder, isUserScheduled, resolveTrips, type SmartAlertTrip } from './patterns';
import { findSeasonRoutines, getSeason } from './ramadan';
import { wasObserved } from './routine-days';
import type { Routine } from './routines';
import { createSchedule } from './schedule';
import type { DeparturePattern, LearnedPlace, SmartAlertHistory, Visit } from './smart-alert-types';
import { hasObservedTime, hasSameEnds, isScheduledDeparture, replacesRoutine } from './trip-matching';
import { findUsualStops, MIN_STOP_COUNT } from './usual-stops';

type PlaceIds = Pick<DeparturePattern, 'fromPlaceId' | 'toPlaceId'>;
type TripRoutine = Routine & PlaceIds;

interface Observations {
  departures: Departure[];
  latestVisit: Visit;
  /** The outline of the trip to `latestVisit`. */
  trail: LatLng[];
}

const LOOKBACK_MS = 56 * DAY_MS;
const KEPT_TRAIL_COUNT = 3;
const KEPT_TRIP_COUNT = 20;
const STOP_TRIP_COUNT = 10;

function listRecentDepartures(visits: Visit[], places: LearnedPlace[], latestVisit: Visit): Departure[] {
  const getVacatedAtMs = ({ placeId }: Visit): number => places.find(({ id }) => id === placeId)?.vacatedAtMs ?? 0;
  return listDepartures(visits, places)
    .filter(({ departAtMs }) => departAtMs > latestVisit.arrivedAtMs - LOOKBACK_MS)
    .filter(({ from, to, departAtMs }) => departAtMs > Math.max(getVacatedAtMs(from), getVacatedAtMs(to)));
}

function listRoutines(visits: Visit[], departures: Departure[], nowMs: number): TripRoutine[] {
  const groups = Object.values(groupBy(departures, ({ from, to }) => `${from.placeId}/${to.placeId}`));
  return groups.flatMap((group) => {
    const [fromPlaceId, toPlaceId] = [group[0].from.placeId, group[0].to.placeId];
    if (fromPlaceId === null || toPlaceId === null) return [];
    const endVisits = visits.filter(({ placeId }) => placeId === fromPlaceId || placeId === toPlaceId);
    const routines = findSeasonRoutines(group, (timeMs) => wasObserved(endVisits, timeMs, nowMs), nowMs);
    return routines.map((routine) => ({ ...routine, fromPlaceId, toPlaceId }));
  });
}

/** A learned trip has a picked end after a change of Home or Work, until a routine has been observed there. */
function hasPickedEnd({ from, to }: SmartAlertTrip): boolean {
  return from.isPicked || to.isPicked;
}

function hasSamePlaces(trip: SmartAlertTrip, routine: TripRoutine): boolean {
  if (hasPickedEnd(trip)) return hasSameEnds(trip, routine.departures[0]);
  return trip.from.id === routine.fromPlaceId && trip.to.id === routine.toPlaceId;
}

/** A routine that moved to another time keeps its pattern's name and settings, unless the user confirmed the time. */
function canMoveTo(pattern: DeparturePattern, routine: Routine): boolean {
  const isFixed = pattern.isDeleted || pattern.confirmed || isUserScheduled(pattern);
  return !isFixed && intersection(pattern.weekdays, routine.weekdays).length > 0;
}

function createLearnedPattern(id: string, routine: TripRoutine): DeparturePattern {
  const { fromPlaceId, toPlaceId, weekdays, minuteOfDay, departures } = routine;
  const isLocal = departures.filter(isLocalTrip).length > departures.length / 2;
  const pattern = createPattern({ id, fromPlaceId, toPlaceId }, createSchedule(weekdays, minuteOfDay));
  return { ...pattern, isLocal, isMuted: isLocal };
}

/** Gives each routine the pattern at its time, or else one that has moved, or else a new one. */
function assignPatterns(
  trips: SmartAlertTrip[],
  routines: TripRoutine[],
  createId: () => string,
): Map<DeparturePattern, TripRoutine> {
  const routinesByPattern = new Map<DeparturePattern, TripRoutine>();
  const unassignedRoutines = new Set(routines);
  const activeFirst = partition(trips, ({ pattern }) => pattern.isActive).flat();
  for (const isMatch of [hasObservedTime, canMoveTo]) {
    for (const routine of unassignedRoutines) {
      const trip = activeFirst.find(
        (other) =>
          !routinesByPattern.has(other.pattern) && hasSamePlaces(other, routine) && isMatch(other.pattern, routine),
      );
      if (!trip) continue;
      routinesByPattern.set(trip.pattern, routine);
      unassignedRoutines.delete(routine);
    }
  }
  for (const routine of unassignedRoutines) routinesByPattern.set(createLearnedPattern(createId(), routine), routine);
  return routinesByPattern;
}

function applyRoutine(pattern: DeparturePattern, routine: TripRoutine): DeparturePattern {
  const { minuteOfDay, departures } = routine;
  const observed = { isActive: true, isSuspended: false, samples: departures.length, observedMinuteOfDay: minuteOfDay };
  if (isUserScheduled(pattern)) return { ...pattern, ...observed };
  return { ...pattern, ...observed, ...omit(routine, ['departures']), season: getSeason(routine) };
}

/** Returns the pattern of a learned trip that has none of `routines`. */
function endPattern(trip: SmartAlertTrip, routines: TripRoutine[], observations: Observations): DeparturePattern {
  const { pattern } = trip;
  const ownRoutines = routines.filter((routine) => hasSamePlaces(trip, routine));
  if (hasPickedEnd(trip) && ownRoutines.length === 0) return observeTrip(trip, undefined, observations);
  const isReplaced = ownRoutines.some((routine) => hasObservedTime(pattern, routine));
  const isSuspended = pattern.isActive && pattern.confirmed && !isReplaced;
  return { ...pattern, isActive: isSuspended, isSuspended, trails: [], recentTrips: [] };
}

/** Updates a pattern from the trips that the user really made on its routine or on their own schedule. */
function observeTrip(
  trip: SmartAlertTrip,
  routine: TripRoutine | undefined,
  { departures, latestVisit, trail }: Observations,
): DeparturePattern {
  const { pattern, from, to } = trip;
  const ownDepartures = departures.filter(
    (departure) =>
      routine?.departures.includes(departure) || (isUserScheduled(pattern) && isScheduledDeparture(trip, departure)),
  );
  const lastTrip = departures
    .filter((departure) => hasSameEnds(trip, departure) || hasSameEnds({ from: to, to: from }, departure))
    .at(-1);
  const keepsStops = ownDepartures.length < MIN_STOP_COUNT || pattern.stops.some(({ name }) => name !== null);
  const stops = keepsStops
    ? pattern.stops
    : findUsualStops(ownDepartures.slice(-STOP_TRIP_COUNT).map((departure) => departure.stops));
  const hasNewTrail = trail.length > 0 && ownDepartures.at(-1)?.to === latestVisit;
  // The estimates of a trip with stops have no alternatives that a new trail could be compared with.
  const needsNewPath = stops.length !== pattern.stops.length || (hasNewTrail && stops.length > 0);
  return {
    ...(routine ? applyRoutine(pattern, routine) : pattern),
    stops,
    usualPolyline: needsNewPath ? null : pattern.usualPolyline,
    trails: hasNewTrail ? [...pattern.trails, trail].slice(-KEPT_TRAIL_COUNT) : pattern.trails,
    recentTrips: ownDepartures.slice(-KEPT_TRIP_COUNT).map((departure) => pick(departure, ['departAtMs', 'durationS'])),
    lastTripAtMs: lastTrip?.to.arrivedAtMs ?? pattern.lastTripAtMs,
  };
}

/**
 * Derives the patterns from the visits, keeping everything that the user has set. `trail` outlines the trip to the
 * latest visit, whose arrival is the default of `nowMs`.
 */
export function updatePatterns(
  { visits, places, patterns }: SmartAlertHistory,
  trail: LatLng[],
  createId: () => string,
  nowMs?: number,
): DeparturePattern[] {
  const latestVisit = visits.at(-1);
  if (!latestVisit) return patterns;
  const departures = listRecentDepartures(visits, places, latestVisit);
  const observations = { departures, latestVisit, trail };
  const routines = listRoutines(visits, departures, nowMs ?? latestVisit.arrivedAtMs);

  const [reminders, repeating] = partition(patterns, isReminder);
  const [userTrips, otherTrips] = partition(
    resolveTrips(repeating, places),
    ({ pattern }) => pattern.isActive && isUserScheduled(pattern),
  );
  const findReplacedRoutine = (trip: SmartAlertTrip): TripRoutine | undefined =>
    routines.find((routine) => replacesRoutine(trip, routine));

  const otherRoutines = routines.filter((routine) => !userTrips.some((trip) => replacesRoutine(trip, routine)));
  const routinesByPattern = assignPatterns(otherTrips, otherRoutines, createId);
  const learnedTrips = resolveTrips([...routinesByPattern.keys()], places);
  const endedTrips = otherTrips.filter(({ pattern }) => !routinesByPattern.has(pattern));

  return [
    ...userTrips.map((trip) => observeTrip(trip, findReplacedRoutine(trip), observations)),
    ...learnedTrips.map((trip) => observeTrip(trip, routinesByPattern.get(trip.pattern), observations)),
    ...endedTrips.map((trip) => endPattern(trip, routines, observations)),
    ...reminders,
  ];
}
