import { placeSchema, type Place } from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint, isPinnedPlace } from '@darbak/core/places';
import { minBy } from 'es-toolkit';
import { z } from 'zod';
import type { LocationFix } from '../location-fix';

export const COMMUTE_ROLES = ['home', 'work'] as const;
export type CommuteRole = (typeof COMMUTE_ROLES)[number];

export const commutePlaceSchema = placeSchema.omit({ terminals: true }).extend({
  /** True for a copy of a learned place, whose exact position is sent only when the user opens or starts a trip. */
  isLearned: z.boolean(),
});
export type CommutePlace = z.infer<typeof commutePlaceSchema>;

export type CommutePlaces = Record<CommuteRole, CommutePlace | null>;
export type UserPosition = Pick<LocationFix, 'lat' | 'lng' | 'accuracyM'>;

const PIN_RADIUS_M = 500;
/** A place from the search, such as a campus or a district, can be far from where the user parks. */
const SEARCH_RESULT_RADIUS_M = 1200;
/** Covers the spots where the user parks, and excludes the next block. */
const NAMING_RADIUS_M = 150;

export function isAtPlace(position: LatLng & { accuracyM?: number }, place: Place): boolean {
  const radiusM = isPinnedPlace(place) ? PIN_RADIUS_M : SEARCH_RESULT_RADIUS_M;
  return getDistanceM(position, place) <= Math.max(radiusM, position.accuracyM ?? 0);
}

export function findCommuteRole(places: CommutePlaces, { providerId }: Place): CommuteRole | undefined {
  return COMMUTE_ROLES.find((role) => places[role]?.providerId === providerId);
}

/** Returns the role whose place, or its entrance, is nearest to `point` within `NAMING_RADIUS_M`. */
export function findRoleAt(places: CommutePlaces, point: LatLng): CommuteRole | undefined {
  const getRoleDistanceM = (role: CommuteRole): number => {
    const place = places[role];
    return place ? Math.min(getDistanceM(point, place), getDistanceM(point, getRoutingPoint(place))) : Infinity;
  };
  return minBy(
    COMMUTE_ROLES.filter((role) => getRoleDistanceM(role) <= NAMING_RADIUS_M),
    getRoleDistanceM,
  );
}
