import { toLatLng } from '@darbak/core/geo';
import { t } from '@/i18n';
import type { Services } from '@/services/services';
import { isMonitored } from './favourite-checks';
import { serializeCalls } from './serialize-calls';
import { useFavourites } from './use-favourites';
import { openLearning, resetVisitTracker } from './use-learning';
import { usePreferences } from './use-preferences';

/** Starts or stops location updates for learning, according to the user's choice and the current permission. */
export const syncLearningTracking = serializeCalls(async (services: Services): Promise<void> => {
  const { background, location } = services;
  if (usePreferences.getState().smartAlerts && (await location.getAccess()).background === 'granted') {
    await background.startTracking('learning', { title: t('smartAlerts.title'), body: t('smartAlerts.serviceNotice') });
  } else {
    await background.stopTracking('learning');
    await openLearning(services);
    resetVisitTracker();
  }
});

/** Leaving the origin of a monitored route wakes the app at the moment when that route's status matters most. */
export const syncGeofences = serializeCalls(async ({ background, location }: Services): Promise<void> => {
  const routes = (await location.getAccess()).background === 'granted' ? useFavourites.getState().routes : [];
  await background.setGeofences(routes.filter(isMonitored).map(({ origin }) => toLatLng(origin)));
});
