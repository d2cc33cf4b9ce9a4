import type { UnreadLine } from '@darbak/core/locations/message';
import { router } from 'expo-router';
import { getTripPlaces } from '@/i18n/smart-alert-text';
import { isAtPlace } from '@/lib/commute/commute-places';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { createStop, type PlannedStop } from '@/lib/route/planned-stop';
import type { TripDraft, TripTiming } from '@/lib/route/trip-draft';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { getDepartureTiming, getPreviewPolyline } from '@/lib/smart-alerts/trip-preview';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { canLocate, useDevice } from '@/store/device/use-device';
import { createRoundDraft, setTripDraft } from '@/store/route/use-trip-draft';

export function openRoutePreview(draft: TripDraft): void {
  setTripDraft(draft);
  router.navigate('/route');
}

export function openDestination(destination: TripDraft['destination']): void {
  openRoutePreview({ origin: null, destination });
}

export function openNewRound(stops: PlannedStop[], unreadLines?: UnreadLine[]): void {
  openRoutePreview(createRoundDraft(stops, unreadLines));
}

export function openFavouriteRoute({ origin, stops, destination, finalStop, polyline }: FavouriteRoute): void {
  openRoutePreview({ origin, stops, destination, finalStop, preferredPolyline: polyline });
}

export function createRegularTripDraft(trip: SmartAlertTrip): TripDraft {
  const { stops, ...ends } = getTripPlaces(trip);
  return {
    ...ends,
    stops: stops.map(({ stayS, note = '', ...place }) =>
      createStop(place, { note, stayMinutes: Math.round(stayS / 60) }),
    ),
  };
}

export function openSmartAlertTrip(trip: SmartAlertTrip, selectsRecommended: boolean, timing?: TripTiming): void {
  openRoutePreview({
    ...createRegularTripDraft(trip),
    timing,
    preferredPolyline: getPreviewPolyline(trip.pattern, selectsRecommended),
    selectsRecommended,
  });
}

/** The driver is about to leave, perhaps not from the reminder's origin, so the trip starts at the current position. */
export function openDueReminder(reminder: SmartAlertTrip, hasAlternative: boolean, timing?: TripTiming): void {
  const device = useDevice.getState();
  const { origin, ...draft } = createRegularTripDraft(reminder);
  const isAway = origin && device.position && !isAtPlace(device.position, origin);
  openRoutePreview({
    ...draft,
    origin: canLocate(device) ? null : origin,
    timing,
    preferredPolyline: isAway ? undefined : getPreviewPolyline(reminder.pattern, hasAlternative),
    selectsRecommended: hasAlternative,
  });
}

export function openDeparture(departure: UpcomingDeparture, nowMs: number): void {
  const timing = departure.scheduledAtMs > nowMs ? getDepartureTiming(departure) : undefined;
  openSmartAlertTrip(departure, Boolean(departure.estimate?.alternative), timing);
}
