import type { Address } from '@darbak/core/api/address';
import type { Place } from '@darbak/core/api/search';
import { applyAddress, createPinnedPlace, isPinnedPlace, isUnnamedPin } from '@darbak/core/places';
import { MAX_NAME_LENGTH } from '@darbak/core/route-alerts';
import { compact, uniqBy } from 'es-toolkit';
import { COMMUTE_ROLES } from '@/lib/commute/commute-places';
import { setCommutePlace, useCommute } from '../commute/use-commute';
import { renameFavourite, updateFavouriteRoute, useFavourites } from '../favourites/use-favourites';
import { setManualTripEnd, useManualTrip } from '../smart-alerts/use-manual-trip';
import { updateRecentPlaces, useRecentPlaces } from './use-recent-places';

/** The names that version 1 stored for a pin, for the user's position, and for a route's origin. */
const VERSION_1_PIN_NAMES = ['موقع على الخريطة', 'موقعي الحالي', 'نقطة الانطلاق'];

/** The user typed the name of each of `savedPlaces`, so there a version 1 name is no placeholder. */
function needsName(place: Place, savedPlaces: Place[]): boolean {
  const isNamedByUser = savedPlaces.some(
    ({ providerId, name }) => providerId === place.providerId && name === place.name,
  );
  return isUnnamedPin(place) || (isPinnedPlace(place) && VERSION_1_PIN_NAMES.includes(place.name) && !isNamedByUser);
}

/** Returns the unnamed pins among the user's own places, and the ends of the saved routes and of a new trip. */
export function useUnnamedPins(): Place[] {
  const { places, routes } = useFavourites();
  const recentPlaces = useRecentPlaces((state) => state.places);
  const { from, to } = useManualTrip();
  const { home, work } = useCommute();
  const routePlaces = routes.flatMap((route) => [
    route.origin,
    ...route.stops.map(({ place }) => place),
    route.destination,
  ]);
  const pins = compact([home, work, ...places, ...routePlaces, ...recentPlaces, from, to]).filter((place) =>
    needsName(place, places),
  );
  return uniqBy(pins, ({ providerId }) => providerId);
}

/** Names each stored copy of `pin` that is still unnamed, and each route that took its name from such a copy. */
export function nameStoredPin(pin: Place, address: Address): void {
  const namedPin = applyAddress(createPinnedPlace(pin), address);
  if (isUnnamedPin(namedPin)) return;
  const { places, routes } = useFavourites.getState();
  const isCopy = (place: Place): boolean => place.providerId === pin.providerId && needsName(place, places);

  updateRecentPlaces((place) => (isCopy(place) ? namedPin : place));
  for (const end of ['from', 'to'] as const) {
    const place = useManualTrip.getState()[end];
    if (place && isCopy(place)) setManualTripEnd(end, namedPin);
  }
  for (const role of COMMUTE_ROLES) {
    const place = useCommute.getState()[role];
    if (place && isCopy(place)) setCommutePlace(role, { ...place, ...namedPin });
  }
  for (const { id } of places.filter(isCopy)) renameFavourite(id, namedPin.name);
  for (const { id, name, origin, stops, destination } of routes) {
    if (isCopy(origin)) updateFavouriteRoute(id, { origin: namedPin });
    if (stops.some(({ place }) => isCopy(place))) {
      const namedStops = stops.map((stop) => (isCopy(stop.place) ? { ...stop, place: namedPin } : stop));
      updateFavouriteRoute(id, { stops: namedStops });
    }
    if (!isCopy(destination)) continue;
    const routeName = name === destination.name ? namedPin.name.slice(0, MAX_NAME_LENGTH) : name;
    updateFavouriteRoute(id, { destination: namedPin, name: routeName });
  }
}
