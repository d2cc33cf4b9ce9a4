import { toLatLng } from '@darbak/core/geo';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { isMonitored } from './favourite-checks';
import { useFavourites } from './use-favourites';

/** Leaving the origin of a monitored route wakes the app at the moment when that route's status matters most. */
export const syncGeofences = serializeCalls(async ({ background, location }: Services): Promise<void> => {
  const routes = (await location.getAccess()).background === 'granted' ? useFavourites.getState().routes : [];
  await background.setGeofences(routes.filter(isMonitored).map(({ origin }) => toLatLng(origin)));
});
