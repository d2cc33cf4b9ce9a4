import { MAX_FAVOURITE_ROUTES, type Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { sortBy } from 'es-toolkit';
import {
  favouritePlaceSchema,
  favouriteRouteSchema,
  type FavouritePlace,
  type FavouriteRoute,
} from '@/lib/favourites/favourite-types';
import { getSaveResult, MAX_FAVOURITE_PLACES, type SaveResult } from '@/lib/favourites/save-rules';
import { updateById } from '@/lib/update-by-id';
import type { Services } from '@/services/services';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

export type Favourite = FavouritePlace | FavouriteRoute;

export const useFavourites = createPersistedStore('favourites', {
  schemas: { places: createListSchema(favouritePlaceSchema), routes: createListSchema(favouriteRouteSchema) },
  initialState: { places: [], routes: [] },
});

export function isFavouriteRoute(favourite: Favourite): favourite is FavouriteRoute {
  return 'polyline' in favourite;
}

export function createFavouritePlace({ clock, device }: Services, place: Place): FavouritePlace {
  return favouritePlaceSchema.parse({ ...place, id: device.createId(), createdAtMs: clock.getNowMs() });
}

export function createFavouriteRoute(
  { clock, device }: Services,
  trip: { name: string; origin: Place; destination: Place },
  route: Route,
): FavouriteRoute {
  return favouriteRouteSchema.parse({
    ...trip,
    id: device.createId(),
    polyline: route.polyline,
    via: route.via,
    createdAtMs: clock.getNowMs(),
    conditions: { ...route, isExpected: route.source === 'typical' },
    lastCheckedAtMs: clock.getNowMs(),
    notify: false,
    schedule: null,
    alertState: { lastStatus: route.status, lastAlertAtMs: null },
  } satisfies FavouriteRoute);
}

/** Both lists are ordered by creation time, so undoing a deletion puts the favourite back where it was. */
export function addFavourite(favourite: Favourite): SaveResult {
  const { places, routes } = useFavourites.getState();
  if (isFavouriteRoute(favourite)) {
    const destinations = routes.map(({ destination }) => destination);
    const result = getSaveResult(favourite.destination, destinations, MAX_FAVOURITE_ROUTES);
    if (result === 'saved') useFavourites.setState({ routes: sortBy([...routes, favourite], ['createdAtMs']) });
    return result;
  }
  const result = getSaveResult(favourite, places, MAX_FAVOURITE_PLACES);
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

export function updateFavouriteRoute(id: string, changes: Partial<FavouriteRoute>): void {
  useFavourites.setState(({ routes }) => ({ routes: updateById(routes, id, changes) }));
}
