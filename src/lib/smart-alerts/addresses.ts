import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { COMMUTE_ROLES, isAtPlace, type CommutePlaces } from '../commute/commute-places';
import { createPickedPlace } from './manual-trip';
import { PLACE_RADIUS_M } from './places';
import type { DeparturePattern, LearnedPlace, SmartAlertHistory } from './smart-alert-types';

/** A picked place this near to Home or Work is that place, and not a neighbour. */
const SAME_ADDRESS_DISTANCE_M = 50;

/** Covers a trip that was added before Home or Work was set. */
function assignRole(place: LearnedPlace, addresses: CommutePlaces): LearnedPlace {
  if (!place.isPicked || place.role !== null) return place;
  const role = COMMUTE_ROLES.find((other) => {
    const address = addresses[other];
    return address && getDistanceM(place, getRoutingPoint(address)) <= SAME_ADDRESS_DISTANCE_M;
  });
  return role ? { ...place, role, label: role } : place;
}

/** Returns the point to which the trips of `place` must move, or undefined while its role has the same address. */
function findNewAddress(place: LearnedPlace, addresses: CommutePlaces): LatLng | undefined {
  const address = place.role && addresses[place.role];
  if (!address) return undefined;
  const point = getRoutingPoint(address);
  const isThere = place.isPicked ? getDistanceM(place, point) <= PLACE_RADIUS_M : isAtPlace(place, address);
  return isThere ? undefined : point;
}

/** Keeps the schedule and the user's settings, and discards what was observed on the old path. */
function resetPath(pattern: DeparturePattern, nowMs: number): DeparturePattern {
  return {
    ...pattern,
    stops: pattern.stops.filter(({ name }) => name !== null),
    trails: [],
    recentTrips: [],
    usualPolyline: null,
    selectedPolyline: null,
    roundingOffsetS: 0,
    resumedAtMs: Math.max(nowMs, pattern.resumedAtMs),
  };
}

/**
 * Moves the trips from and to a former Home or Work to the current one in `addresses`. A learned place stays where it
 * is, so its trips get a picked place at the new address until learning has observed that.
 */
export function moveToAddresses(
  history: SmartAlertHistory,
  addresses: CommutePlaces,
  nowMs: number,
  createId: () => string,
): SmartAlertHistory {
  const newIds = new Map<string, string>();
  const places = history.places.flatMap((storedPlace) => {
    const place = assignRole(storedPlace, addresses);
    const point = findNewAddress(place, addresses);
    if (!point) return place;
    const movedPlace = createPickedPlace(createId(), { ...point, name: null }, place.role);
    newIds.set(place.id, movedPlace.id);
    return place.isPicked ? movedPlace : [{ ...place, role: null, vacatedAtMs: nowMs }, movedPlace];
  });
  const patterns = history.patterns.map((pattern) => {
    const { fromPlaceId, toPlaceId } = pattern;
    if (!newIds.has(fromPlaceId) && !newIds.has(toPlaceId)) return pattern;
    return {
      ...resetPath(pattern, nowMs),
      fromPlaceId: newIds.get(fromPlaceId) ?? fromPlaceId,
      toPlaceId: newIds.get(toPlaceId) ?? toPlaceId,
    };
  });
  return { ...history, places, patterns };
}
