import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Services } from '@/services/services';
import { applySessionUser } from './account/account';
import { useSession } from './account/use-session';
import { useCommute } from './commute/use-commute';
import { useBackgroundSync } from './device/use-background-sync';
import { useDevice } from './device/use-device';
import { useFavourites } from './favourites/use-favourites';
import { connectMapStores } from './map/connect-map-stores';
import { useMapPreferences } from './map/use-map-preferences';
import { useSavedTrip } from './navigation/use-navigation';
import { useReportQueue } from './reports/use-report-queue';
import { useReports } from './reports/use-reports';
import { useSavedRounds } from './route/use-saved-rounds';
import { useRecentPlaces } from './search/use-recent-places';
import { updatePreferences, usePreferences } from './settings/use-preferences';
import { useScheduledAlerts, useSmartAlerts, useVisitTracker } from './smart-alerts/use-smart-alerts';
import type { Persistence } from './storage/persistence';

const USER_DATA_STORES: Persistence[] = [
  usePreferences,
  useFavourites,
  useCommute,
  useRecentPlaces,
  useReportQueue,
  useSession,
  useSavedTrip,
  useSavedRounds,
  useMapPreferences,
];
const CACHE_STORES: Persistence[] = [useReports, useBackgroundSync];
const ENCRYPTED_STORES: Persistence[] = [useSmartAlerts, useVisitTracker, useScheduledAlerts];

/** Loads the stored state, and keeps the stores in step with the device and the session for the life of the process. */
export function connectStores(services: Services): void {
  const { auth, device, storage } = services;
  for (const store of USER_DATA_STORES) store.attachStorage(() => storage.userData);
  for (const store of CACHE_STORES) store.attachStorage(() => storage.cache);
  for (const store of ENCRYPTED_STORES) store.attachStorage(storage.openEncrypted);
  if (!usePreferences.getState().guestId) updatePreferences({ guestId: device.createId() });

  connectMapStores(services);
  device.watchNetwork((isOnline) => {
    useDevice.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  device.watchForeground((isForeground) => {
    useDevice.setState({ isForeground });
    focusManager.setFocused(isForeground);
    // The user may have left the app to free some storage.
    for (const store of [...USER_DATA_STORES, ...ENCRYPTED_STORES, ...CACHE_STORES]) store.retryWrite();
  });
  auth.watchUser(applySessionUser);
}
