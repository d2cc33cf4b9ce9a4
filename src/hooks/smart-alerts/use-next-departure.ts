import { listUpcomingDepartures, type UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { useScheduledAlerts, useSmartAlerts, useVisitTracker } from '@/store/smart-alerts/use-smart-alerts';
import { useNowMs } from '../device/use-now';

export function useUpcomingDepartures(fromMs: number): UpcomingDeparture[] {
  const history = useSmartAlerts();
  const tracker = useVisitTracker();
  const estimates = useScheduledAlerts((state) => state.estimates);
  return listUpcomingDepartures({ ...history, tracker, estimates }, fromMs);
}

/** Returns the next trip or reminder that is due an alert, which can be days away. */
export function useNextDeparture(): UpcomingDeparture | undefined {
  return useUpcomingDepartures(useNowMs()).at(0);
}
