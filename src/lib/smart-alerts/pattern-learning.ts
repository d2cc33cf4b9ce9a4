import type { LatLng } from '@darbak/core/geo';
import { DAY_MS } from '@darbak/core/time';
import { groupBy, intersection, partition, pick } from 'es-toolkit';
import { isLocalTrip, listDepartures, type Departure } from './departures';
import { createPattern, isReminder, isUserScheduled, resolveTrips, type SmartAlertTrip } from './patterns';
import { wasObserved } from './routine-days';
import { findRoutines, type Routine } from './routines';
import { createSchedule } from './schedule';
import type { DeparturePattern, SmartAlertHistory, Visit } from './smart-alert-types';
import { hasObservedTime, hasSameEnds, isScheduledDeparture, replacesRoutine } from './trip-matching';
import { findUsualStops } from './usual-stops';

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

function listRoutines(visits: Visit[], { departures, latestVisit }: Observations): TripRoutine[] {
  const groups = Object.values(groupBy(departures, ({ from, to }) => `${from.placeId}/${to.placeId}`));
  return groups.flatMap((group) => {
    const [fromPlaceId, toPlaceId] = [group[0].from.placeId, group[0].to.placeId];
    if (fromPlaceId === null || toPlaceId === null) return [];
    const endVisits = visits.filter(({ placeId }) => placeId === fromPlaceId || placeId === toPlaceId);
    const nowMs = latestVisit.arrivedAtMs;
    const routines = findRoutines(group, (timeMs) => wasObserved(endVisits, timeMs, nowMs), nowMs);
    return routines.map((routine) => ({ ...routine, fromPlaceId, toPlaceId }));
  });
}

function hasSamePlaces(first: PlaceIds, second: PlaceIds): boolean {
  return first.fromPlaceId === second.fromPlaceId && first.toPlaceId === second.toPlaceId;
}

/** A routine that moved to another time keeps its pattern, and so its name and settings. */
function canMoveTo(pattern: DeparturePattern, routine: Routine): boolean {
  return !pattern.isDeleted && !isUserScheduled(pattern) && intersection(pattern.weekdays, routine.weekdays).length > 0;
}

function createLearnedPattern(id: string, routine: TripRoutine): DeparturePattern {
  const { fromPlaceId, toPlaceId, weekdays, minuteOfDay, departures } = routine;
  const isMuted = departures.filter(isLocalTrip).length > departures.length / 2;
  return { ...createPattern({ id, fromPlaceId, toPlaceId }, createSchedule(weekdays, minuteOfDay)), isMuted };
}

/** Gives each routine the pattern at its time, or else one that has moved, or else a new one. */
function assignPatterns(
  patterns: DeparturePattern[],
  routines: TripRoutine[],
  createId: () => string,
): Map<DeparturePattern, Routine> {
  const routinesByPattern = new Map<DeparturePattern, Routine>();
  const unassignedRoutines = new Set(routines);
  const activeFirst = partition(patterns, ({ isActive }) => isActive).flat();
  for (const isMatch of [hasObservedTime, canMoveTo]) {
    for (const routine of unassignedRoutines) {
      const pattern = activeFirst.find(
        (other) => !routinesByPattern.has(other) && hasSamePlaces(other, routine) && isMatch(other, routine),
      );
      if (!pattern) continue;
      routinesByPattern.set(pattern, routine);
      unassignedRoutines.delete(routine);
    }
  }
  for (const routine of unassignedRoutines) routinesByPattern.set(createLearnedPattern(createId(), routine), routine);
  return routinesByPattern;
}

function applyRoutine(pattern: DeparturePattern, { weekdays, minuteOfDay, departures }: Routine): DeparturePattern {
  const updated = { ...pattern, isActive: true, samples: departures.length, observedMinuteOfDay: minuteOfDay };
  return isUserScheduled(pattern) ? updated : { ...updated, weekdays, minuteOfDay };
}

/** Updates a pattern from the trips that the user really made on its routine or its schedule. */
function observeTrip(trip: SmartAlertTrip, routine: Routine | undefined, observations: Observations): DeparturePattern {
  const { pattern, from, to } = trip;
  const { departures, latestVisit, trail } = observations;
  const ownDepartures = departures.filter(
    (departure) => routine?.departures.includes(departure) || isScheduledDeparture(trip, departure),
  );
  const lastTrip = departures
    .filter((departure) => hasSameEnds(trip, departure) || hasSameEnds({ from: to, to: from }, departure))
    .at(-1);
  const stops = findUsualStops(ownDepartures.slice(-STOP_TRIP_COUNT).map((departure) => departure.stops));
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
 * latest visit.
 */
export function updatePatterns(
  { visits, places, patterns }: SmartAlertHistory,
  trail: LatLng[],
  createId: () => string,
): DeparturePattern[] {
  const latestVisit = visits.at(-1);
  if (!latestVisit) return patterns;
  const departures = listDepartures(visits, places).filter(
    ({ departAtMs }) => departAtMs > latestVisit.arrivedAtMs - LOOKBACK_MS,
  );
  const observations = { departures, latestVisit, trail };
  const routines = listRoutines(visits, observations);

  const [reminders, repeating] = partition(patterns, isReminder);
  const [userPatterns, otherPatterns] = partition(repeating, (pattern) => pattern.isActive && isUserScheduled(pattern));
  const userTrips = resolveTrips(userPatterns, places);
  const findReplacedRoutine = (trip: SmartAlertTrip): Routine | undefined =>
    routines.find((routine) => replacesRoutine(trip, routine));

  const otherRoutines = routines.filter((routine) => !userTrips.some((trip) => replacesRoutine(trip, routine)));
  const routinesByPattern = assignPatterns(otherPatterns, otherRoutines, createId);
  const learnedTrips = resolveTrips([...routinesByPattern.keys()], places);
  const endedPatterns = otherPatterns.filter((pattern) => !routinesByPattern.has(pattern));

  return [
    ...userTrips.map((trip) => observeTrip(trip, findReplacedRoutine(trip), observations)),
    ...learnedTrips.map((trip) => observeTrip(trip, routinesByPattern.get(trip.pattern), observations)),
    ...endedPatterns.map((pattern) => ({ ...pattern, isActive: false, trails: [], recentTrips: [] })),
    ...reminders,
  ];
}
