import { canLocate, useDevice } from '@/store/device/use-device';
import { canResumeTrip, useSavedTrip, type SavedTrip } from '@/store/navigation/use-navigation';
import { useServerNowMs } from '../device/use-now';

/** Returns the unfinished trip that the Map offers to resume, or null. */
export function useResumableTrip(): SavedTrip | null {
  const savedTrip = useSavedTrip((state) => state.savedTrip);
  const hasLocation = useDevice(canLocate);
  const nowMs = useServerNowMs();
  return savedTrip && hasLocation && canResumeTrip(savedTrip, nowMs) ? savedTrip : null;
}
