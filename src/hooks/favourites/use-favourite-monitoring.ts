import { MINUTE_MS } from '@darbak/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCommute } from '@/store/commute/use-commute';
import { useDevice } from '@/store/device/use-device';
import { syncRouteAddresses } from '@/store/favourites/address-change';
import { checkFavouriteRoutes, receivePushMessage } from '@/store/favourites/favourite-checks';
import { syncGeofences } from '@/store/favourites/geofences';
import { useFavourites } from '@/store/favourites/use-favourites';
import { usePreferences } from '@/store/settings/use-preferences';
import { useAccountSync } from '../account/use-account-sync';
import { useServices } from '../use-services';

/** The minutely check of the saved routes. All its callers share one request. */
export function useFavouriteCheck(): UseQueryResult<null> {
  const services = useServices();
  return useQuery({
    queryKey: ['favourite-check'],
    queryFn: () => checkFavouriteRoutes(services).then(() => null),
    enabled: useFavourites(({ routes }) => routes.length > 0),
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
  });
}

export function useFavouriteMonitoring(): void {
  const services = useServices();
  const isConnected = useDevice((state) => state.isOnline && state.isForeground);
  const backgroundPermission = useDevice((state) => state.locationAccess?.background);
  const userId = usePreferences((state) => state.userId);
  const notifyFavourites = usePreferences((state) => state.notifyFavourites);
  const monitoredRoutesKey = useFavourites(({ routes }) =>
    JSON.stringify(
      routes
        .filter(({ notify }) => notify && notifyFavourites)
        .map(({ id, name, polyline, schedule, accountId }) => [id, name, polyline, schedule, accountId ?? userId]),
    ),
  );
  const { home, work } = useCommute();
  useFavouriteCheck();
  useAccountSync(monitoredRoutesKey);

  useEffect(syncRouteAddresses, [home, work]);

  useEffect(() => {
    syncGeofences(services).catch(console.warn);
  }, [backgroundPermission, monitoredRoutesKey, services]);

  useEffect(() => {
    if (isConnected && userId) {
      return services.push.onReceive((uid, message) => receivePushMessage(services, uid, message));
    }
  }, [isConnected, services, userId]);
}
