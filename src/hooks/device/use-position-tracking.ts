import { MINUTE_MS } from '@darbak/core/time';
import { useEffect } from 'react';
import { canLocate, refreshPermissions, setPosition, useDevice } from '@/store/device/use-device';
import { useServices } from '../use-services';
import { useInterval } from './use-interval';

/** Android's quick settings can turn location off without the app leaving the foreground. */
const PERMISSION_CHECK_INTERVAL_MS = 10_000;
/** The phone may have moved far from an older position while it was not being tracked. */
const MAX_UNTRACKED_POSITION_AGE_MS = 2 * MINUTE_MS;
/** An outdated position is kept this long, so that an ordinary resume does not switch screens to the city's centre. */
const FIRST_LOCATION_TIMEOUT_MS = 3000;

export function usePositionTracking(): void {
  const services = useServices();
  const isTracking = useDevice((state) => state.isForeground && canLocate(state));
  useInterval(() => void refreshPermissions(services), PERMISSION_CHECK_INTERVAL_MS);

  useEffect(() => {
    if (isTracking) return services.location.watchPosition('map', setPosition);
  }, [isTracking, services]);

  useEffect(() => {
    const { position } = useDevice.getState();
    if (!isTracking || !position) return;
    if (Math.abs(services.clock.getNowMs() - position.timeMs) <= MAX_UNTRACKED_POSITION_AGE_MS) return;
    const timer = setTimeout(() => {
      if (useDevice.getState().position === position) setPosition(null);
    }, FIRST_LOCATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isTracking, services]);
}
