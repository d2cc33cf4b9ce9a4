import { createPinnedPlace } from '@darbak/core/places';
import { router } from 'expo-router';
import { getPlaceName } from '@/i18n/smart-alert-text';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { setTripDraft, type TripDraft } from '@/store/route/use-trip-draft';

function openRoutePreview(draft: TripDraft): void {
  setTripDraft(draft);
  router.navigate('/route');
}

export function openDestination(destination: TripDraft['destination']): void {
  openRoutePreview({ origin: null, destination });
}

export function openFavouriteRoute({ origin, destination, polyline }: FavouriteRoute): void {
  openRoutePreview({ origin, destination, preferredPolyline: polyline });
}

export function openSmartAlertTrip({ pattern, from, to }: SmartAlertTrip, selectsRecommended: boolean): void {
  const [origin, destination] = [from, to].map((place) => createPinnedPlace(place, getPlaceName(place)));
  openRoutePreview({ origin, destination, preferredPolyline: pattern.usualPolyline ?? undefined, selectsRecommended });
}
