import { toWholeMinutes } from '@darbak/core/duration-text';
import { MINUTE_MS } from '@darbak/core/time';
import { listArrivalDelaysS } from '@/lib/navigation/guided-trip';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { useServerNowMs } from '../device/use-now';

/** Returns one entry per remaining leg. Whole minutes are added, so that each time agrees with its duration. */
export function useArrivalTimes(trip: ActiveTrip): { delayS: number; timeMs: number }[] {
  const nowMs = useServerNowMs();
  return listArrivalDelaysS(trip, trip.durationRatio).map((delayS) => ({
    delayS,
    timeMs: nowMs + toWholeMinutes(delayS) * MINUTE_MS,
  }));
}
