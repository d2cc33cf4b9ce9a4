import { MAX_LATENESS_MS, selectNextDeparture } from '@/lib/commute/likely-trip';
import { listUpcomingDepartures, type UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { useScheduledAlerts, useSmartAlerts, useVisitTracker } from '@/store/smart-alerts/use-smart-alerts';
import { useNowMs } from '../device/use-now';
import { useSettledPosition } from '../device/use-settled-position';

/** Includes the departures that are overdue by up to `MAX_LATENESS_MS`. */
export function useUpcomingDepartures(nowMs: number): UpcomingDeparture[] {
  const history = useSmartAlerts();
  const tracker = useVisitTracker();
  const estimates = useScheduledAlerts((state) => state.estimates);
  return listUpcomingDepartures({ ...history, tracker, estimates }, nowMs - MAX_LATENESS_MS);
}

/** Returns the next trip or reminder that is due an alert, which can be days away. */
export function useNextDeparture(): UpcomingDeparture | undefined {
  const nowMs = useNowMs();
  return selectNextDeparture({ nowMs, position: useSettledPosition(), departures: useUpcomingDepartures(nowMs) });
}
