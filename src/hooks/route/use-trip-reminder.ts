import type { Place } from '@darbak/core/api/search';
import { createPinnedPlace } from '@darbak/core/places';
import { floorToMinute, getLocalDay } from '@darbak/core/time';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewedTrip } from '@/lib/route/previewed-trip';
import type { TripTiming } from '@/lib/route/trip-draft';
import { isAtPlace } from '@/lib/route/trip-ends';
import type { WaypointFields } from '@/lib/route/waypoints';
import { isReminder } from '@/lib/smart-alerts/patterns';
import { ALERT_LEAD_MS } from '@/lib/smart-alerts/upcoming-departures';
import { setRemindedTiming, useTripDraft } from '@/store/route/use-trip-draft';
import { addReminder, cancelReminder, useReminder } from '@/store/smart-alerts/reminders';
import { showToast } from '@/store/ui/use-toast';
import { useNamedPlace } from '../search/use-pin-names';
import { useUpcomingDepartures } from '../smart-alerts/use-next-departure';
import { useServices } from '../use-services';
import type { FoundPreview } from './use-route-preview';

interface TripReminder {
  reminderId: string | undefined;
  /** True when `setReminder` replaces the reminder of the time that the draft had before. */
  movesReminder: boolean;
  setReminder: () => void;
}

function toItinerary({ stops = [], destination }: WaypointFields): {
  stops: (Place & { stayS: number; note: string })[];
  destination: Place;
} {
  return {
    stops: stops.map(({ place, note, stayMinutes }) => ({ ...place, note, stayS: stayMinutes * 60 })),
    destination,
  };
}

/**
 * Returns the time for which a reminder is offered in place of Start. Undefined once the departure is within
 * `ALERT_LEAD_MS` or its reminder has fired, and for a regular trip, which has its own alert.
 */
export function useReminderTiming({ draft: { timing }, trip, nowMs, departure }: FoundPreview): TripTiming | undefined {
  const isAlertDue = useUpcomingDepartures(floorToMinute(nowMs)).some(
    ({ scheduledAtMs, departAtMs, to }) =>
      scheduledAtMs === timing?.timeMs && isAtPlace(to, trip.destination) && departAtMs - nowMs <= ALERT_LEAD_MS,
  );
  const isRegularTrip = departure !== undefined && !isReminder(departure.pattern);
  return isAlertDue || isRegularTrip || trip.departAtMs - nowMs <= ALERT_LEAD_MS ? undefined : timing;
}

/**
 * Keeps the reminder of `trip` on the route that the user picks, and on a car park that replaces a waypoint. Any other
 * edit may plan a second trip, so it leaves the reminder. `isStale` is true while `trip.route` is that of another time.
 */
export function useTripReminder(trip: PreviewedTrip, timing: TripTiming, isStale: boolean): TripReminder {
  const { t } = useTranslation();
  const services = useServices();
  const { chosenPolyline, replacedWaypoints, remindedTiming } = useTripDraft();
  const { route } = trip;
  const origin = useNamedPlace(
    trip.origin.isCurrentPosition ? createPinnedPlace(trip.origin.place) : trip.origin.place,
  );
  const key = { origin, ...timing, ...toItinerary(trip) };
  const reminder = useReminder(key);
  const previousId = useReminder({ ...key, ...toItinerary(replacedWaypoints ?? trip) })?.id;
  const replacedId = previousId === reminder?.id ? undefined : previousId;
  const isSameDay = remindedTiming !== null && getLocalDay(remindedTiming.timeMs) === getLocalDay(timing.timeMs);
  const earlierId = useReminder({ ...key, ...remindedTiming })?.id;
  const movableId = isSameDay && !reminder ? earlierId : undefined;
  const { mutate } = useMutation({
    mutationFn: () => {
      const outdatedId = replacedId ?? movableId;
      if (outdatedId !== undefined) cancelReminder(outdatedId);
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

  const hasReminder = reminder !== undefined;
  useEffect(() => {
    if (hasReminder) setRemindedTiming(timing);
  }, [hasReminder, timing]);

  return { reminderId: reminder?.id, movesReminder: movableId !== undefined, setReminder: () => mutate() };
}
