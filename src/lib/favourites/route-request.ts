import type { RouteRequest } from '@darbak/core/api/route';
import { getRoutingPoint } from '@darbak/core/places';
import { toRequestStop } from '../route/planned-stop';
import type { FavouriteRoute } from './favourite-types';

export function createRouteRequest({ origin, stops, destination }: FavouriteRoute): RouteRequest {
  return {
    origin: getRoutingPoint(origin),
    stops: stops.map(toRequestStop),
    destination: getRoutingPoint(destination),
  };
}
