import type { Place } from '@darbak/core/api/search';
import { SECOND_MS } from '@darbak/core/time';
import type { PreviewedTrip } from '../route/previewed-trip';

interface TripVisit {
  place: Place;
  arriveAtMs: number;
  leaveAtMs: number;
}

/** Returns the stops, then the destination. */
export function listVisits({ route, stops, destination, arrivalTimesMs }: PreviewedTrip): TripVisit[] {
  return route.legs.map(({ stayS = 0 }, index) => ({
    place: stops.at(index)?.place ?? destination,
    arriveAtMs: arrivalTimesMs[index],
    leaveAtMs: arrivalTimesMs[index] + stayS * SECOND_MS,
  }));
}
