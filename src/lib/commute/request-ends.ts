import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { roundToGrid } from '../smart-alerts/estimates';
import type { CommutePlace, CommutePlaces, UserPosition } from './commute-places';

/** One end of the route request that the Map's card sends without a tap. */
export interface RequestEnd {
  point: LatLng;
  isRounded: boolean;
}

/** Within this distance, a place is as close to the user as the nearest grid point would be. */
const MAX_SUBSTITUTE_DISTANCE_M = 250;

export function getPlaceEnd(place: CommutePlace): RequestEnd {
  return { point: place.isLearned ? roundToGrid(place) : getRoutingPoint(place), isRounded: place.isLearned };
}

/** The user may be at a learned place, so `position` itself is never sent: Home, Work or a grid point replaces it. */
export function getPositionEnd(position: UserPosition, { home, work }: CommutePlaces): RequestEnd {
  const maxDistanceM = Math.max(MAX_SUBSTITUTE_DISTANCE_M, position.accuracyM);
  const nearbyPlace = [home, work].find((place) => place && getDistanceM(position, place) <= maxDistanceM);
  return nearbyPlace ? getPlaceEnd(nearbyPlace) : { point: roundToGrid(position), isRounded: true };
}
