import { routeEndpoint } from '@darbak/core/api/route';
import { decodePolyline } from '@darbak/core/polyline';
import { DAY_MS, toIsoString } from '@darbak/core/time';
import { pick } from 'es-toolkit';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { createRouteRequest } from '@/lib/favourites/route-request';
import { selectUsualRoute } from '@/lib/smart-alerts/estimates';
import { extendTrail } from '@/lib/smart-alerts/visit-tracker';
import { isTransientError } from '@/services/api-client';
import type { Services } from '@/services/services';
import { createFavouriteRoute, updateFavouriteRoute } from './use-favourites';

/** The ids of the routes that were planned again in this process. */
const repairedRouteIds = new Set<string>();

/**
 * Gives `favourite`, whose path no longer fits the roads, the nearest path between its own ends and stops. Returns
 * false when the request fails or has been made before.
 */
export async function repairRoute(services: Services, favourite: FavouriteRoute): Promise<boolean> {
  const { id, polyline } = favourite;
  if (repairedRouteIds.has(id)) return false;
  repairedRouteIds.add(id);
  try {
    // Today's routes may all avoid a jam on the saved path.
    const departAt = toIsoString(services.api.getServerNowMs() + DAY_MS);
    const request = { ...createRouteRequest(favourite), departAt, preferredPolyline: polyline };
    const response = await services.api.call(routeEndpoint, request);
    const route = selectUsualRoute(response, { trails: [decodePolyline(polyline).reduce(extendTrail, [])] });
    const repaired = createFavouriteRoute(services, favourite, route);
    updateFavouriteRoute(id, pick(repaired, ['polyline', 'stays', 'via']));
    return true;
  } catch (error) {
    if (isTransientError(error)) repairedRouteIds.delete(id);
    return false;
  }
}
