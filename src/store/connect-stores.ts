import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Services } from '@/services/services';
import { applySessionUser } from './account';
import { useSavedTrip } from './navigation/use-navigation';
import { useDevice } from './use-device';
import { useFavourites } from './use-favourites';
import { usePreferences } from './use-preferences';
import { useRecentPlaces } from './use-recent-places';
import { useReportQueue } from './use-report-queue';
import { useReports } from './use-reports';
import { useUploads } from './use-uploads';

/** Loads the stored state, and keeps the stores in step with the device and the session for the life of the process. */
export function connectStores({ auth, device, storage }: Services): void {
  for (const store of [usePreferences, useFavourites, useRecentPlaces, useReportQueue, useUploads, useSavedTrip]) {
    store.attachStorage(storage.userData);
  }
  useReports.attachStorage(storage.cache);
  if (!usePreferences.getState().guestId) usePreferences.setState({ guestId: device.createId() });

  device.watchNetwork((isOnline) => {
    useDevice.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  device.watchForeground((isForeground) => {
    useDevice.setState({ isForeground });
    focusManager.setFocused(isForeground);
  });
  auth.watchUser(applySessionUser);
}
