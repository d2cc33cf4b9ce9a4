import { router } from 'expo-router';
import { useEffect } from 'react';
import type { NotificationTarget } from '@/lib/notification-target';
import { isReminder, listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import { getTripTiming } from '@/lib/smart-alerts/trip-preview';
import type { Services } from '@/services/services';
import { useFavourites } from '@/store/favourites/use-favourites';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { openDueReminder, openFavouriteRoute, openSmartAlertTrip } from '../route/trip-links';
import { useServices } from '../use-services';

/** A tap never leaves a running navigation. A target that has been deleted opens its tab. */
async function openTarget(services: Services, target: NotificationTarget): Promise<void> {
  if (getActiveTrip()) return;
  if (target.type === 'departure') {
    const trip = listSmartAlertTrips(useSmartAlerts.getState()).find(({ pattern }) => pattern.id === target.patternId);
    if (!trip) return router.navigate('/smart-alerts');
    const openTrip = isReminder(trip.pattern) ? openDueReminder : openSmartAlertTrip;
    return openTrip(trip, target.hasAlternative, getTripTiming(trip.pattern, services.clock.getNowMs()));
  }
  const routeId = target.type === 'favouriteRoute' ? target.routeId : null;
  const route = useFavourites.getState().routes.find(({ id }) => id === routeId);
  return route ? openFavouriteRoute(route) : router.navigate('/favourites');
}

export function useNotificationTaps(): void {
  const services = useServices();
  useEffect(
    () => services.notifications.watchTaps((target) => void openTarget(services, target).catch(console.warn)),
    [services],
  );
}
