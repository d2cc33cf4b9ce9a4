import type { Place } from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace, getRoutingPoint } from '@darbak/core/places';
import type { TripOrigin } from './previewed-trip';
import type { TripDraft } from './trip-draft';

const SAME_PLACE_DISTANCE_M = 250;

export function isAtPlace(position: LatLng, place: Place): boolean {
  return getDistanceM(position, getRoutingPoint(place)) <= SAME_PLACE_DISTANCE_M;
}

function endsAtSwappedPosition({ destination, swappedPositionId }: TripDraft): boolean {
  return destination.providerId === swappedPositionId;
}

function reverseTrip(draft: TripDraft, origin: Place | null, destination: Place): TripDraft {
  return { ...draft, origin, destination, stops: draft.stops?.slice().reverse(), preferredPolyline: undefined };
}

/** A destination does not follow the user, so the current position becomes a pin until it is swapped back. */
export function swapEnds(draft: TripDraft, { place, isCurrentPosition }: TripOrigin): TripDraft {
  const destination = isCurrentPosition ? createPinnedPlace(place) : place;
  return {
    ...reverseTrip(draft, endsAtSwappedPosition(draft) ? null : draft.destination, destination),
    swappedPositionId: isCurrentPosition ? destination.providerId : undefined,
  };
}

/** A trip that would then lead from the user's position to itself is reversed, so that its other end is kept. */
export function startFromPosition(draft: TripDraft, position: LatLng | null): TripDraft {
  const isEmptyTrip = position !== null && !draft.stops?.length && isAtPlace(position, draft.destination);
  if (draft.origin && (isEmptyTrip || endsAtSwappedPosition(draft))) return reverseTrip(draft, null, draft.origin);
  return { ...draft, origin: null };
}
