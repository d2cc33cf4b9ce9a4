import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { usePreferences } from '../settings/use-preferences';
import { resetVisitTracker } from './use-smart-alerts';

/** Starts or stops location updates for learning, according to the user's choice and the current permission. */
export const syncSmartAlertTracking = serializeCalls(async (services: Services): Promise<void> => {
  const { background, location } = services;
  if (usePreferences.getState().smartAlerts && (await location.getAccess()).background === 'granted') {
    await background.startTracking('smartAlerts');
  } else {
    await background.stopTracking('smartAlerts');
    resetVisitTracker();
  }
});
