import { floorToMinute } from '@darbak/core/time';
import { selectLikelyTrip, type LikelyTrip } from '@/lib/commute/likely-trip';
import { useCommute } from '@/store/commute/use-commute';
import { canLocate, useDevice } from '@/store/device/use-device';
import { useTickingValue } from '../device/use-now';
import { useSettledPosition } from '../device/use-settled-position';
import { useActiveCity } from '../map/use-active-city';
import { useResumableTrip } from '../map/use-resumable-trip';
import { useUpcomingDepartures } from '../smart-alerts/use-next-departure';
import { useServices } from '../use-services';

/** Returns the trip for the Map's card. It waits for the first location, since the user may be at the destination. */
export function useLikelyTrip(): LikelyTrip | null {
  const { clock } = useServices();
  const nowMs = useTickingValue(() => floorToMinute(clock.getNowMs()));
  const city = useActiveCity();
  const position = useSettledPosition();
  const isLocationOff = useDevice((device) => device.locationAccess !== null && !canLocate(device));
  const { home, work, dismissedTripId } = useCommute();
  const departures = useUpcomingDepartures(nowMs);
  const resumableTrip = useResumableTrip();
  if (resumableTrip || (!position && !isLocationOff)) return null;

  const trip = selectLikelyTrip({ nowMs, city, position, places: { home, work }, departures });
  return trip?.id === dismissedTripId ? null : trip;
}
