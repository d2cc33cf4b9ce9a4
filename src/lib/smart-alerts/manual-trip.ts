import type { Place } from '@darbak/core/api/search';
import { getRoutingPoint } from '@darbak/core/places';
import { createPattern, findSamePattern } from './patterns';
import { findPlaceAt } from './places';
import { NEW_ENTRY, type DeparturePattern, type LearnedPlace, type SmartAlertHistory } from './smart-alert-types';

export interface ManualTrip extends Pick<DeparturePattern, 'weekdays' | 'minuteOfDay'> {
  from: Place;
  to: Place;
}

/** Route requests round both ends to a 500 m grid, so nearer places could fall on one point. */
export const MIN_TRIP_DISTANCE_M = 750;

function toLearnedPlace(places: LearnedPlace[], place: Place, createId: () => string): LearnedPlace {
  const position = getRoutingPoint(place);
  const known = findPlaceAt(places, position);
  if (known) return { ...known, isDeleted: false };
  const label = place.kind === 'university' ? 'university' : 'other';
  return {
    ...NEW_ENTRY,
    ...position,
    id: createId(),
    name: place.name,
    label,
    visits: 0,
    isApproximate: false,
    confirmed: true,
  };
}

/** The trip takes the place of a learned pattern at the same time, so that one departure has one alert. */
export function addManualTrip(history: SmartAlertHistory, trip: ManualTrip, createId: () => string): SmartAlertHistory {
  const [from, to] = [trip.from, trip.to].map((place) => toLearnedPlace(history.places, place, createId));
  const schedule = { fromPlaceId: from.id, toPlaceId: to.id, weekdays: trip.weekdays, minuteOfDay: trip.minuteOfDay };
  const overlappingPatterns = history.patterns.filter(({ weekdays }) =>
    weekdays.some((day) => trip.weekdays.includes(day)),
  );
  const id = findSamePattern(overlappingPatterns, schedule)?.id ?? createId();
  return {
    ...history,
    places: [...history.places.filter((place) => place.id !== from.id && place.id !== to.id), from, to],
    patterns: [
      ...history.patterns.filter((pattern) => pattern.id !== id),
      { ...createPattern(id, schedule), origin: 'manual', confirmed: true },
    ],
  };
}
