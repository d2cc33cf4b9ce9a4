import { useEffect } from 'react';
import { useNotificationTaps } from './device/use-notification-taps';
import { usePositionTracking } from './device/use-position-tracking';
import { useFavouriteMonitoring } from './favourites/use-favourite-monitoring';
import { useReportSync } from './reports/use-report-sync';
import { useIncomingShares } from './search/use-incoming-shares';
import { useStoredPinNaming } from './search/use-pin-names';
import { useSmartAlertSync } from './smart-alerts/use-smart-alert-sync';
import { useStorageToast } from './storage/use-storage-toast';
import { useServices } from './use-services';

/** The work that goes on whichever screen is open. */
export function useAppSync(): void {
  const { background } = useServices();
  usePositionTracking();
  useReportSync();
  useFavouriteMonitoring();
  useSmartAlertSync();
  useNotificationTaps();
  useIncomingShares();
  useStoredPinNaming();
  useStorageToast();

  useEffect(() => {
    background.registerPeriodicWake().catch(console.warn);
  }, [background]);
}
