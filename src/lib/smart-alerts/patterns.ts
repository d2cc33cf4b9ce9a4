import type { Stop } from '@darbak/core/api/route';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { sortBy } from 'es-toolkit';
import { findPlaceAt, PLACE_RADIUS_M } from './places';
import {
  NEW_ENTRY,
  type DeparturePattern,
  type LearnedPlace,
  type SmartAlertHistory,
  type TripSchedule,
  type TripStop,
} from './smart-alert-types';

/** A pattern with its places. */
export interface SmartAlertTrip {
  pattern: DeparturePattern;
  from: LearnedPlace;
  to: LearnedPlace;
  stops: TripStop[];
}

interface Itinerary {
  from: LatLng;
  to: LatLng;
  stops: Stop[];
}

/** Route Preview rounds a stay to whole minutes. */
const STAY_TOLERANCE_S = 30;

export function createPattern(
  ids: Pick<DeparturePattern, 'id' | 'fromPlaceId' | 'toPlaceId'>,
  schedule: TripSchedule,
): DeparturePattern {
  return {
    ...NEW_ENTRY,
    ...ids,
    ...schedule,
    skipsHolidays: true,
    reminderDay: null,
    stops: [],
    samples: 0,
    observedMinuteOfDay: schedule.minuteOfDay,
    origin: 'learned',
    isActive: true,
    isSuspended: false,
    season: 'ordinary',
    isMuted: false,
    unmuteDay: 0,
    isLocal: false,
    trails: [],
    usualPolyline: null,
    selectedPolyline: null,
    roundingOffsetS: 0,
    recentTrips: [],
    lastTripAtMs: null,
    resumedAtMs: 0,
  };
}

export function isReminder({ reminderDay }: DeparturePattern): boolean {
  return reminderDay !== null;
}

export function isUserScheduled({ origin }: DeparturePattern): boolean {
  return origin !== 'learned';
}

export function hasSameItinerary(first: Itinerary, second: Itinerary): boolean {
  const [firstPoints, secondPoints] = [first, second].map(({ from, stops, to }) => [from, ...stops, to]);
  return (
    firstPoints.length === secondPoints.length &&
    firstPoints.every((point, index) => getDistanceM(point, secondPoints[index]) <= PLACE_RADIUS_M) &&
    first.stops.every(({ stayS = 0 }, index) => Math.abs(stayS - (second.stops[index].stayS ?? 0)) <= STAY_TOLERANCE_S)
  );
}

/** A learned stop takes the name of the place that it lies at, and is omitted when the user has deleted that place. */
function resolveStops(stops: TripStop[], places: LearnedPlace[]): TripStop[] {
  return stops.flatMap((stop) => {
    const place = stop.name === null ? findPlaceAt(places, stop) : undefined;
    if (!place) return stop;
    return place.isDeleted ? [] : { ...stop, name: place.name };
  });
}

/** Returns no trip for a pattern whose place is missing from a damaged record. */
export function resolveTrips(patterns: DeparturePattern[], places: LearnedPlace[]): SmartAlertTrip[] {
  return patterns.flatMap((pattern) => {
    const from = places.find(({ id }) => id === pattern.fromPlaceId);
    const to = places.find(({ id }) => id === pattern.toPlaceId);
    return from && to ? { pattern, from, to, stops: resolveStops(pattern.stops, places) } : [];
  });
}

/** Returns the trips and reminders that the user sees, by time of day. */
export function listSmartAlertTrips({ places, patterns }: Omit<SmartAlertHistory, 'visits'>): SmartAlertTrip[] {
  const currentPatterns = patterns.filter(({ isActive, isDeleted }) => isActive && !isDeleted);
  const trips = resolveTrips(sortBy(currentPatterns, ['minuteOfDay']), places);
  return trips.filter(({ from, to }) => !from.isDeleted && !to.isDeleted);
}
