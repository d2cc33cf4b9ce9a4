import { routeEndpoint, type Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { areConnected } from '@darbak/core/cities';
import { toLatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { t } from '@/i18n';
import { getTravelHeadingDeg, type LocationFix } from '@/lib/location-fix';
import { toRequestStop } from '@/lib/route/planned-stop';
import { getErrorCode } from '@/services/api-client';
import type { Services } from '@/services/services';
import { canLocate, requestLocation, useDevice } from '@/store/device/use-device';
import { startNavigation, type TripStops } from '@/store/navigation/navigation-session';
import { showToast } from '@/store/ui/use-toast';
import { openRoutePreview } from '../route/trip-links';
import { useServices } from '../use-services';

type DeviceState = ReturnType<typeof useDevice.getState>;
type StartBlocker = 'needsLocation' | 'locating' | 'inAnotherCity';

interface KnownTrip extends TripStops {
  destination: Place;
  /** The path to follow. Without it, the trip takes the fastest route. */
  preferredPolyline?: string;
}

const EXPLAINED_ERRORS = ['no_road_nearby', 'already_there'] as const;

/** Returns why guidance to `destination` cannot start, or null when it can. */
export function getStartBlocker(device: DeviceState, destination: Place): StartBlocker | null {
  if (!canLocate(device) || !device.locationAccess?.isPrecise) return 'needsLocation';
  if (!device.position) return 'locating';
  return areConnected(device.position, destination) ? null : 'inAnotherCity';
}

export function openNavigation(services: Services, route: Route, destination: Place, tripStops?: TripStops): void {
  startNavigation(services, route, destination, tripStops);
  router.dismissTo('/');
  router.push('/navigation');
}

/** Starts guidance from the driver's position in one tap. A path that is closed or gone opens Route Preview instead. */
export function useStartTrip(trip: KnownTrip): { startTrip: () => void; isStarting: boolean } {
  const { destination, stops, finalStop, preferredPolyline } = trip;
  const services = useServices();
  const screen = useNavigation();

  function previewTrip(): void {
    openRoutePreview({ origin: null, stops, destination, finalStop, preferredPolyline, selectsRecommended: true });
  }

  async function planAndStart(position: LocationFix): Promise<void> {
    const { routes, preferredIndex } = await services.api.call(routeEndpoint, {
      origin: toLatLng(position),
      headingDeg: getTravelHeadingDeg(position),
      speedMps: position.speedMps ?? undefined,
      stops: stops?.map(toRequestStop),
      destination: getRoutingPoint(destination),
      preferredPolyline,
    });
    if (!screen.isFocused()) return;
    const index = preferredPolyline ? preferredIndex : 0;
    if (index === null || routes[index].status === 'grey') previewTrip();
    else openNavigation(services, routes[index], destination, trip);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: planAndStart,
    onError: (error) =>
      showToast(t(`route.errors.${EXPLAINED_ERRORS.find((code) => code === getErrorCode(error)) ?? 'unreachable'}`)),
  });

  function startTrip(): void {
    const device = useDevice.getState();
    const blocker = getStartBlocker(device, destination);
    const locationAction = { label: t('common.turnOn'), onPress: () => requestLocation(services) };
    if (!device.isOnline) showToast(t('favourites.startOffline'));
    else if (blocker) showToast(t(`route.${blocker}`), blocker === 'needsLocation' ? locationAction : undefined);
    else if (device.position) mutate(device.position);
  }

  return { startTrip, isStarting: isPending };
}
