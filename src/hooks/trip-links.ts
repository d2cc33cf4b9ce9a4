import { createPinnedPlace } from '@darbak/core/places';
import { router } from 'expo-router';
import { getPlaceName } from '@/i18n/departure-text';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import type { RegularTrip } from '@/lib/smart-alerts/patterns';
import { useTripDraft, type TripDraft } from '@/store/use-trip-draft';

function openRoutePreview(draft: TripDraft): void {
  useTripDraft.setState({ draft });
  router.navigate('/route');
}

export function openDestination(destination: TripDraft['destination']): void {
  openRoutePreview({ origin: null, destination });
}

export function openFavouriteRoute({ origin, destination, polyline }: FavouriteRoute): void {
  openRoutePreview({ origin, destination, preferredPolyline: polyline });
}

export function openRegularTrip({ pattern, from, to }: RegularTrip, selectsRecommended: boolean): void {
  const [origin, destination] = [from, to].map((place) => createPinnedPlace(place, getPlaceName(place)));
  openRoutePreview({ origin, destination, preferredPolyline: pattern.usualPolyline ?? undefined, selectsRecommended });
}
