import type { Place } from '@darbak/core/api/search';
import { createPinnedPlace } from '@darbak/core/places';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewedTrip } from '@/lib/route/previewed-trip';
import type { TripTiming } from '@/lib/route/trip-draft';
import type { WaypointFields } from '@/lib/route/waypoints';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { addReminder, cancelReminder, useReminder } from '@/store/smart-alerts/reminders';
import { showToast } from '@/store/ui/use-toast';
import { useNamedPlace } from '../search/use-pin-names';
import { useServices } from '../use-services';

interface TripReminder {
  reminderId: string | undefined;
  setReminder: () => void;
}

function toItinerary({ stops = [], destination }: WaypointFields): {
  stops: (Place & { stayS: number })[];
  destination: Place;
} {
  return { stops: stops.map(({ place, stayMinutes }) => ({ ...place, stayS: stayMinutes * 60 })), destination };
}

/**
 * Keeps the reminder of `trip` on the route that the user picks, and on a car park that replaces a waypoint. Any other
 * edit may plan a second trip, so it leaves the reminder. `isStale` is true while `trip.route` is that of another time.
 */
export function useTripReminder(trip: PreviewedTrip, timing: TripTiming, isStale: boolean): TripReminder {
  const { t } = useTranslation();
  const services = useServices();
  const { chosenPolyline, replacedWaypoints } = useTripDraft();
  const { route } = trip;
  const origin = useNamedPlace(
    trip.origin.isCurrentPosition ? createPinnedPlace(trip.origin.place) : trip.origin.place,
  );
  const key = { origin, ...timing, ...toItinerary(trip) };
  const reminder = useReminder(key);
  const previousId = useReminder({ ...key, ...toItinerary(replacedWaypoints ?? trip) })?.id;
  const replacedId = previousId === reminder?.id ? undefined : previousId;
  const { mutate } = useMutation({
    mutationFn: () => {
      if (replacedId !== undefined) cancelReminder(replacedId);
      return addReminder(services, { ...key, route });
    },
    onError: () => showToast(t('route.reminder.failed')),
  });

  const hasOtherRoute =
    reminder !== undefined && chosenPolyline === route.polyline && reminder.selectedPolyline !== route.polyline;
  const isOutdated = !isStale && (hasOtherRoute || replacedId !== undefined);
  useEffect(() => {
    if (isOutdated) mutate();
  }, [isOutdated, chosenPolyline, mutate]);

  return { reminderId: reminder?.id, setReminder: () => mutate() };
}
