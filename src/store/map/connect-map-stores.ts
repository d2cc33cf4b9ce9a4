import { MINUTE_MS } from '@darbak/core/time';
import type { Services } from '@/services/services';
import { useDevice } from '../device/use-device';
import { useNavigation } from '../navigation/use-navigation';
import { resetDismissedProblem } from './location-problem';
import { getBackgroundMs, trackSleep } from './uptime';
import { returnToPosition, trackLocationAccess, trackPositionCity } from './use-city';

/** After this long in the background, the Map opens on the user's position as it does after a launch. */
const PAN_LIFETIME_MS = 10 * MINUTE_MS;

export function connectMapStores({ clock, device }: Services): void {
  device.watchForeground((isForeground) => {
    if (isForeground && getBackgroundMs(clock) >= PAN_LIFETIME_MS) returnToPosition();
    trackSleep(clock, isForeground);
  });
  useNavigation.subscribe(({ trip }, previous) => {
    if (previous.trip && !trip) returnToPosition();
  });
  useDevice.subscribe(trackPositionCity);
  useDevice.subscribe(trackLocationAccess);
  useDevice.subscribe(resetDismissedProblem);
}
