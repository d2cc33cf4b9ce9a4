import { MINUTE_MS } from '@darbak/core/time';
import { useEffect } from 'react';
import { useCommute } from '@/store/commute/use-commute';
import { useDevice } from '@/store/device/use-device';
import { usePreferences } from '@/store/settings/use-preferences';
import { renewExactAlarms, syncSmartAlerts } from '@/store/smart-alerts/smart-alert-sync';
import { syncSmartAlertTracking } from '@/store/smart-alerts/tracking';
import { useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { useInterval } from '../device/use-interval';
import { useServices } from '../use-services';

export function useSmartAlertSync(): void {
  const services = useServices();
  const isForeground = useDevice((state) => state.isForeground);
  const isOnline = useDevice((state) => state.isOnline);
  const locationAccess = useDevice((state) => state.locationAccess);
  const notificationPermission = useDevice((state) => state.notificationPermission);
  const isLearning = usePreferences((state) => state.smartAlerts);
  const notifySmartAlerts = usePreferences((state) => state.notifySmartAlerts);
  const patterns = useSmartAlerts((state) => state.patterns);
  const places = useSmartAlerts((state) => state.places);
  const addresses = useCommute();

  useEffect(() => {
    if (isForeground) syncSmartAlertTracking(services).catch(console.warn);
  }, [isForeground, isLearning, locationAccess, services]);

  useEffect(() => {
    if (isForeground) renewExactAlarms(services).catch(console.warn);
  }, [isForeground, services]);

  useInterval(() => void syncSmartAlerts(services).catch(console.warn), MINUTE_MS);
  useEffect(() => {
    syncSmartAlerts(services).catch(console.warn);
  }, [addresses, isOnline, notificationPermission, notifySmartAlerts, patterns, places, services]);
}
