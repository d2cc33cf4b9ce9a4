import { createStop } from '@/lib/route/planned-stop';
import { addStop, checkStopLimit } from '@/store/route/stop-actions';
import { requestPlace } from '../search/request-place';

/** A full trip is refused before the user searches, not after. */
export function requestStop(): void {
  if (checkStopLimit()) requestPlace({ role: 'stop', onSelect: (place) => addStop(createStop(place)) });
}
