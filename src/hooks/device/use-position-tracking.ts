import { useEffect } from 'react';
import { canLocate, refreshPermissions, setPosition, useDevice } from '@/store/device/use-device';
import { useServices } from '../use-services';
import { useInterval } from './use-interval';

/** Android's quick settings can turn location off without the app leaving the foreground. */
const PERMISSION_CHECK_INTERVAL_MS = 10_000;

export function usePositionTracking(): void {
  const services = useServices();
  const isTracking = useDevice((state) => state.isForeground && canLocate(state));
  useInterval(() => void refreshPermissions(services), PERMISSION_CHECK_INTERVAL_MS);

  useEffect(() => {
    if (isTracking) return services.location.watchPosition('map', setPosition);
  }, [isTracking, services]);
}
