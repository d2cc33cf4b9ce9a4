import { MINUTE_MS } from '@darbak/core/time';
import { useEffect } from 'react';
import { syncLearningTracking } from '@/store/background-registration';
import { syncDepartureAlerts } from '@/store/departure-alerts';
import { useDevice } from '@/store/use-device';
import { useLearning } from '@/store/use-learning';
import { usePreferences } from '@/store/use-preferences';
import { useInterval } from './use-interval';
import { useServices } from './use-services';

export function useSmartAlertSync(): void {
  const services = useServices();
  const isForeground = useDevice((state) => state.isForeground);
  const locationAccess = useDevice((state) => state.locationAccess);
  const notificationPermission = useDevice((state) => state.notificationPermission);
  const isLearning = usePreferences((state) => state.smartAlerts);
  const notifyDepartures = usePreferences((state) => state.notifyDepartures);
  const patterns = useLearning((state) => state.patterns);
  const places = useLearning((state) => state.places);

  useEffect(() => {
    if (isForeground) syncLearningTracking(services).catch(console.warn);
  }, [isForeground, isLearning, locationAccess, services]);

  useInterval(() => void syncDepartureAlerts(services).catch(console.warn), MINUTE_MS);
  useEffect(() => {
    syncDepartureAlerts(services).catch(console.warn);
  }, [notificationPermission, notifyDepartures, patterns, places, services]);
}
