import { routeEndpoint } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { COMMUTE_ROLES, type CommutePlaces, type CommuteRole } from '@/lib/commute/commute-places';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { isAtRouteEnd } from '@/lib/favourites/route-position';
import { createRouteRequest } from '@/lib/favourites/route-request';
import type { Services } from '@/services/services';
import { useCommute } from '../commute/use-commute';
import { createFavouriteRoute, replaceFavouriteRoute, useFavourites } from './use-favourites';

type Favourites = ReturnType<typeof useFavourites.getState>;

/** Home or Work has moved, and `routes` still start or end at `formerAddress`. */
export interface AddressChange {
  role: CommuteRole;
  formerAddress: Place;
  address: Place;
  routes: FavouriteRoute[];
}

export function findAddressChange(
  role: CommuteRole,
  favourites: Favourites,
  addresses: CommutePlaces,
): AddressChange | undefined {
  const [formerAddress, address] = [favourites.routeAddresses[role], addresses[role]];
  if (!formerAddress || !address || isAtRouteEnd(address, formerAddress)) return undefined;
  const routes = favourites.routes.filter(({ origin, destination }) =>
    [origin, destination].some((end) => isAtRouteEnd(end, formerAddress)),
  );
  return routes.length > 0 ? { role, formerAddress, address, routes } : undefined;
}

/** Leaves the routes as they are, and ends the offer to move them. */
export function acceptAddress(role: CommuteRole, address: Place): void {
  useFavourites.setState(({ routeAddresses }) => ({
    routeAddresses: { ...routeAddresses, [role]: placeSchema.parse(address) },
  }));
}

/** Records each address whose change affects no route. A deleted one stays recorded until another is set. */
export function syncRouteAddresses(): void {
  const addresses = useCommute.getState();
  for (const role of COMMUTE_ROLES) {
    const address = addresses[role];
    if (address && !findAddressChange(role, useFavourites.getState(), addresses)) acceptAddress(role, address);
  }
}

/** Replaces each route by the recommended one from or to the new address, with the same name, stops and alerts. */
export async function moveRoutes(services: Services, change: AddressChange): Promise<void> {
  const moveEnd = (end: Place): Place => (isAtRouteEnd(end, change.formerAddress) ? change.address : end);
  for (const route of change.routes) {
    const moved = { ...route, origin: moveEnd(route.origin), destination: moveEnd(route.destination) };
    const { routes } = await services.api.call(routeEndpoint, createRouteRequest(moved));
    replaceFavouriteRoute(route, createFavouriteRoute(services, moved, routes[0]));
  }
  acceptAddress(change.role, change.address);
}
