import type { LatLng } from '@darbak/core/geo';
import { DAY_MS } from '@darbak/core/time';
import { groupBy, minBy } from 'es-toolkit';
import { listDepartures, type Departure } from './departures';
import { findRoutines, getMinuteDifference, type Routine } from './routines';
import { NEW_ENTRY, type DeparturePattern, type LearnedPlace, type SmartAlertHistory } from './smart-alert-types';

/** A pattern that the user sees, with its places. */
export interface SmartAlertTrip {
  pattern: DeparturePattern;
  from: LearnedPlace;
  to: LearnedPlace;
}

type PatternSchedule = Pick<DeparturePattern, 'fromPlaceId' | 'toPlaceId' | 'weekdays' | 'minuteOfDay'>;

const LOOKBACK_MS = 56 * DAY_MS;
/** A routine within this of a stored pattern is that pattern, with its time drifted. */
const SAME_PATTERN_MINUTES = 30;
const KEPT_TRAIL_COUNT = 3;

export function createPattern(id: string, schedule: PatternSchedule): DeparturePattern {
  return {
    ...NEW_ENTRY,
    ...schedule,
    id,
    samples: 0,
    observedMinuteOfDay: schedule.minuteOfDay,
    origin: 'learned',
    isActive: true,
    isMuted: false,
    trails: [],
    usualPolyline: null,
  };
}

export function findSamePattern(patterns: DeparturePattern[], schedule: PatternSchedule): DeparturePattern | undefined {
  const getGapMinutes = (pattern: DeparturePattern): number =>
    Math.abs(getMinuteDifference(pattern.observedMinuteOfDay, schedule.minuteOfDay));
  const candidates = patterns.filter(
    (pattern) =>
      pattern.fromPlaceId === schedule.fromPlaceId &&
      pattern.toPlaceId === schedule.toPlaceId &&
      getGapMinutes(pattern) <= SAME_PATTERN_MINUTES,
  );
  return minBy(candidates, getGapMinutes);
}

function listRoutines(history: SmartAlertHistory, departures: Departure[], nowMs: number): Routine[] {
  const trips = Object.values(groupBy(departures, ({ fromPlaceId, toPlaceId }) => `${fromPlaceId}/${toPlaceId}`));
  return trips.flatMap((tripDepartures) => {
    const [{ fromPlaceId, toPlaceId }] = tripDepartures;
    const visits = history.visits.filter(({ placeId }) => placeId === fromPlaceId || placeId === toPlaceId);
    return findRoutines(tripDepartures, visits, nowMs);
  });
}

/**
 * Brings the stored patterns in line with the visits, keeping everything that the user has set. `trail` outlines the
 * trip to the latest visit.
 */
export function updatePatterns(
  history: SmartAlertHistory,
  trail: LatLng[],
  createId: () => string,
): DeparturePattern[] {
  const latestVisit = history.visits[history.visits.length - 1];
  const nowMs = latestVisit.arrivedAtMs;
  const departures = listDepartures(history.visits).filter(({ timeMs }) => timeMs > nowMs - LOOKBACK_MS);
  const latestDeparture = departures.find(({ timeMs }) => timeMs === history.visits.at(-2)?.leftAtMs);
  const unmatchedPatterns = new Set(history.patterns);

  const activePatterns = listRoutines(history, departures, nowMs).map((routine): DeparturePattern => {
    const { weekdays, minuteOfDay } = routine;
    const [{ fromPlaceId, toPlaceId }] = routine.departures;
    const schedule = { fromPlaceId, toPlaceId, weekdays, minuteOfDay };
    const isMuted = routine.departures.filter(({ isLocal }) => isLocal).length > routine.departures.length / 2;
    const pattern = findSamePattern([...unmatchedPatterns], schedule) ?? {
      ...createPattern(createId(), schedule),
      isMuted,
    };
    unmatchedPatterns.delete(pattern);

    const hasNewTrail = trail.length > 0 && routine.departures.some((departure) => departure === latestDeparture);
    return {
      ...pattern,
      ...(pattern.origin === 'learned' && schedule),
      samples: routine.departures.length,
      observedMinuteOfDay: minuteOfDay,
      isActive: true,
      trails: hasNewTrail ? [...pattern.trails, trail].slice(-KEPT_TRAIL_COUNT) : pattern.trails,
    };
  });
  const otherPatterns = [...unmatchedPatterns].map((pattern) => ({
    ...pattern,
    isActive: pattern.origin === 'manual',
    trails: [],
  }));
  return [...activePatterns, ...otherPatterns];
}

export function listSmartAlertTrips({ places, patterns }: Omit<SmartAlertHistory, 'visits'>): SmartAlertTrip[] {
  const findPlace = (id: string): LearnedPlace | undefined =>
    places.find((place) => place.id === id && !place.isDeleted);
  return patterns
    .filter(({ isActive, isDeleted }) => isActive && !isDeleted)
    .sort((first, second) => first.minuteOfDay - second.minuteOfDay)
    .flatMap((pattern) => {
      const from = findPlace(pattern.fromPlaceId);
      const to = findPlace(pattern.toPlaceId);
      return from && to ? { pattern, from, to } : [];
    });
}
