import { useEffect } from 'react';
import { useFavouriteMonitoring } from './use-favourite-monitoring';
import { useNotificationTaps } from './use-notification-taps';
import { usePositionTracking } from './use-position-tracking';
import { useReportSync } from './use-report-sync';
import { useServices } from './use-services';
import { useSmartAlertSync } from './use-smart-alert-sync';

/** The work that goes on whichever screen is open. */
export function useAppSync(): void {
  const { background } = useServices();
  usePositionTracking();
  useReportSync();
  useFavouriteMonitoring();
  useSmartAlertSync();
  useNotificationTaps();

  useEffect(() => {
    background.registerPeriodicWake().catch(console.warn);
  }, [background]);
}
