import { findCorrection, type Correction, type TripEnds } from '@/lib/smart-alerts/correction';
import { listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import { useScheduledAlerts, useSmartAlerts } from './use-smart-alerts';

/** Returns how this driver's real times between `ends` differ from the speed model's. */
export function getCorrection(ends: TripEnds): Correction | null {
  return findCorrection(listSmartAlertTrips(useSmartAlerts.getState()), useScheduledAlerts.getState().estimates, ends);
}

/** The hook form of `getCorrection`. */
export function useCorrection(ends: TripEnds): Correction | null {
  const history = useSmartAlerts();
  const estimates = useScheduledAlerts((state) => state.estimates);
  return findCorrection(listSmartAlertTrips(history), estimates, ends);
}
