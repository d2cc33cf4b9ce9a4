import type { Place } from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPath, listProjections } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { dropWhile, minBy } from 'es-toolkit';
import type { PlannedStop } from '../route/planned-stop';
import type { FavouriteRoute } from './favourite-types';

/** Covers the spots where the user parks at one place. */
const PLACE_RADIUS_M = 200;
const MAX_PATH_DISTANCE_M = 100;

export function isAtRouteEnd(point: LatLng, end: Place): boolean {
  return [end, getRoutingPoint(end)].some((other) => getDistanceM(point, other) <= PLACE_RADIUS_M);
}

/** False at the start of a round that ends where it starts. */
export function isAtDestination(position: LatLng | null, { origin, destination }: FavouriteRoute): boolean {
  return position !== null && isAtRouteEnd(position, destination) && !isAtRouteEnd(position, origin);
}

/**
 * Returns the stops of `route` that a driver at `position` has not passed. Off the path that is all of them, and where
 * the path comes by twice, the first pass counts.
 */
export function listRemainingStops({ stops, polyline }: FavouriteRoute, position: LatLng | null): PlannedStop[] {
  if (position === null || stops.length === 0) return stops;
  const path = createPath(decodePolyline(polyline));
  const projection = listProjections(path, position).find(({ distanceM }) => distanceM <= MAX_PATH_DISTANCE_M);
  if (!projection) return stops;
  return dropWhile(stops, ({ place }) => {
    const stopProjection = minBy(listProjections(path, getRoutingPoint(place)), ({ distanceM }) => distanceM);
    return stopProjection !== undefined && stopProjection.offsetM + PLACE_RADIUS_M < projection.offsetM;
  });
}
