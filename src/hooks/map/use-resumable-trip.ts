import { canLocate, useDevice } from '@/store/device/use-device';
import { MAX_RESUME_AGE_MS } from '@/store/navigation/navigation-session';
import { useSavedTrip, type SavedTrip } from '@/store/navigation/use-navigation';
import { useServerNowMs } from '../device/use-now';

/** Returns the unfinished trip that the Map offers to resume, or null. */
export function useResumableTrip(): SavedTrip | null {
  const savedTrip = useSavedTrip((state) => state.savedTrip);
  const hasLocation = useDevice(canLocate);
  const nowMs = useServerNowMs();
  return savedTrip && hasLocation && nowMs - savedTrip.savedAtMs <= MAX_RESUME_AGE_MS ? savedTrip : null;
}
