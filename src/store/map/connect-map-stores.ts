import type { Services } from '@/services/services';
import { useDevice } from '../device/use-device';
import { resetDismissedProblem } from './location-problem';
import { trackSleep } from './uptime';
import { trackLocationAccess, trackPositionCity } from './use-city';

export function connectMapStores({ clock, device }: Services): void {
  device.watchForeground((isForeground) => trackSleep(clock, isForeground));
  useDevice.subscribe(trackPositionCity);
  useDevice.subscribe(trackLocationAccess);
  useDevice.subscribe(resetDismissedProblem);
}
