import type { AlertSchedule } from '@darbak/core/alert-policy';
import type { Route } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { encodeStays } from '@darbak/core/stays';
import { identity, pick, sortBy } from 'es-toolkit';
import { z } from 'zod';
import {
  favouritePlaceSchema,
  favouriteRouteSchema,
  type FavouritePlace,
  type FavouriteRoute,
} from '@/lib/favourites/favourite-types';
import { getPlaceSaveResult, getRouteSaveResult, type SaveResult } from '@/lib/favourites/save-rules';
import type { TripPlaces } from '@/lib/route/trip-draft';
import { updateById } from '@/lib/update-by-id';
import type { Services } from '@/services/services';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

export type Favourite = FavouritePlace | FavouriteRoute;

export const useFavourites = createPersistedStore('favourites', {
  schemas: {
    places: createListSchema(favouritePlaceSchema),
    routes: createListSchema(favouriteRouteSchema),
    /** The Home and Work that `routes` were saved for. They differ from the current ones until the routes are moved. */
    routeAddresses: z.object({ home: placeSchema.nullable(), work: placeSchema.nullable() }),
  },
  initialState: { places: [], routes: [], routeAddresses: { home: null, work: null } },
  // The fields that version 2 adds have schema defaults.
  migrations: [identity],
});

export function isFavouriteRoute(favourite: Favourite): favourite is FavouriteRoute {
  return 'polyline' in favourite;
}

export function createFavouritePlace({ clock, device }: Services, place: Place): FavouritePlace {
  return favouritePlaceSchema.parse({ ...place, id: device.createId(), createdAtMs: clock.getNowMs() });
}

export function createFavouriteRoute(
  { api, clock, device }: Services,
  trip: TripPlaces & { name: string; origin: Place },
  route: Route,
): FavouriteRoute {
  return favouriteRouteSchema.parse({
    ...trip,
    id: device.createId(),
    stops: trip.stops ?? [],
    polyline: route.polyline,
    stays: encodeStays(route.legs),
    via: route.via,
    createdAtMs: clock.getNowMs(),
    conditions: { ...route, isExpected: route.source === 'typical' },
    lastCheckedAtMs: api.getLatestReplyMs() ?? api.getServerNowMs(),
    notify: false,
    accountId: null,
    schedule: null,
    alertState: { lastStatus: route.status, lastAlertAtMs: null },
  } satisfies FavouriteRoute);
}

/** Both lists are ordered by creation time, so undoing a deletion puts the favourite back where it was. */
export function addFavourite(favourite: Favourite): SaveResult {
  const { places, routes } = useFavourites.getState();
  if (isFavouriteRoute(favourite)) {
    const result = getRouteSaveResult(routes, favourite);
    if (result === 'saved') useFavourites.setState({ routes: sortBy([...routes, favourite], ['createdAtMs']) });
    return result;
  }
  const result = getPlaceSaveResult(places, favourite);
  if (result === 'saved') useFavourites.setState({ places: sortBy([...places, favourite], ['createdAtMs']) });
  return result;
}

export function removeFavourite(id: string): void {
  useFavourites.setState(({ places, routes }) => ({
    places: places.filter((place) => place.id !== id),
    routes: routes.filter((route) => route.id !== id),
  }));
}

export function renameFavourite(id: string, name: string): void {
  useFavourites.setState(({ places, routes }) => ({
    places: updateById(places, id, { name }),
    routes: updateById(routes, id, { name }),
  }));
}

/** `route` takes the list position and the alert settings of `replacedRoute`. Nothing changes unless it is saved. */
export function replaceFavouriteRoute(replacedRoute: FavouriteRoute, route: FavouriteRoute): SaveResult {
  const otherRoutes = useFavourites.getState().routes.filter(({ id }) => id !== replacedRoute.id);
  const result = getRouteSaveResult(otherRoutes, route);
  const replacement = { ...route, ...pick(replacedRoute, ['createdAtMs', 'notify', 'accountId', 'schedule']) };
  if (result === 'saved') useFavourites.setState({ routes: sortBy([...otherRoutes, replacement], ['createdAtMs']) });
  return result;
}

export function updateFavouriteRoute(id: string, changes: Partial<FavouriteRoute>): void {
  useFavourites.setState(({ routes }) => ({ routes: updateById(routes, id, changes) }));
}

/** Turning notify on is the user's consent to upload the route under the current account, or the next one. */
export function setRouteNotify(id: string, notify: boolean): void {
  updateFavouriteRoute(id, { notify, accountId: null });
}

export function setRouteSchedule(id: string, schedule: AlertSchedule | null): void {
  updateFavouriteRoute(id, { schedule });
}

/** Gives `accountId` to each route that has notify on and no account yet. */
export function assignRoutesToAccount(accountId: string): void {
  const isUnassigned = (route: FavouriteRoute): boolean => route.notify && route.accountId === null;
  const { routes } = useFavourites.getState();
  if (!routes.some(isUnassigned)) return;
  useFavourites.setState({ routes: routes.map((route) => (isUnassigned(route) ? { ...route, accountId } : route)) });
}
