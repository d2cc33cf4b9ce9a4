import type { RouteIncident } from '@darbak/core/api/route';
import type { LatLng } from '@darbak/core/geo';
import type { FavouriteRoute } from '../favourites/favourite-types';
import { hasRecentStatus } from '../favourites/status-age';
import { isAtPlace } from './commute-places';

/** Returns the incident on a saved route between the ends of `trip`. */
export function findSavedRouteIncident(
  routes: FavouriteRoute[],
  trip: { from: LatLng; to: LatLng },
  serverNowMs: number,
): RouteIncident | undefined {
  return routes
    .filter((route) => isAtPlace(trip.from, route.origin) && isAtPlace(trip.to, route.destination))
    .filter((route) => hasRecentStatus(route, serverNowMs))
    .flatMap(({ conditions }) => conditions?.incident ?? [])
    .at(0);
}
