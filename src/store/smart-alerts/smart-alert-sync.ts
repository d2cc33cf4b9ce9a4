import { difference } from 'es-toolkit';
import { needsEstimate } from '@/lib/smart-alerts/alert-updates';
import { TIME_STEP_MS } from '@/lib/smart-alerts/estimates';
import { listUpcomingDepartures, type UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { isTransientError } from '@/services/api-client';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { usePreferences } from '../settings/use-preferences';
import { invalidatePendingAlerts, scheduleAlerts } from './alert-scheduler';
import { fetchEstimate } from './estimate-requests';
import { refreshHistory } from './history-refresh';
import { useScheduledAlerts, useSmartAlerts, useVisitTracker } from './use-smart-alerts';

/** Turning `notifySmartAlerts` off mutes each pattern, which has no effect on a reminder. */
function listDueDepartures({ clock }: Services): UpcomingDeparture[] {
  const { estimates } = useScheduledAlerts.getState();
  const { patterns, ...history } = useSmartAlerts.getState();
  const { notifySmartAlerts } = usePreferences.getState();
  const duePatterns = notifySmartAlerts ? patterns : patterns.map((pattern) => ({ ...pattern, isMuted: true }));
  const state = { ...history, patterns: duePatterns, tracker: useVisitTracker.getState(), estimates };
  return listUpcomingDepartures(state, clock.getNowMs());
}

/** An estimate can move a departure that has an arrival time into other traffic, which takes another request. */
function getRequestKey({ id, departAtMs }: UpcomingDeparture): string {
  return `${id}/${Math.round(departAtMs / TIME_STEP_MS)}`;
}

/**
 * Updates the estimates and the notifications from the patterns. It schedules before each request, because the system
 * can suspend a background task at any time. Only an alert that would show at once waits for its estimate.
 */
export const syncSmartAlerts = serializeCalls(async (services: Services): Promise<void> => {
  refreshHistory(services);
  const requestedKeys = new Set<string>();
  for (;;) {
    const nowMs = services.clock.getNowMs();
    const departures = listDueDepartures(services);
    const outdated = departures.filter(
      (departure) => !requestedKeys.has(getRequestKey(departure)) && needsEstimate(departure, nowMs),
    );
    const deferred = outdated.filter(({ alertAtMs }) => alertAtMs <= nowMs);
    await scheduleAlerts(services, departures, difference(departures, deferred));
    if (outdated.length === 0) return;

    requestedKeys.add(getRequestKey(outdated[0]));
    try {
      await fetchEstimate(services, outdated[0]);
    } catch (error) {
      if (!isTransientError(error)) continue;
      if (deferred.length > 0) await scheduleAlerts(services, listDueDepartures(services));
      return;
    }
  }
});

/** The user may have allowed exact alarms while the app was in the background. */
export async function renewExactAlarms(services: Services): Promise<void> {
  if (!services.device.openExactAlarmSettings) return;
  invalidatePendingAlerts();
  await syncSmartAlerts(services);
}

export async function clearLearnedData(services: Services): Promise<void> {
  useSmartAlerts.setState(useSmartAlerts.getInitialState());
  useVisitTracker.setState(useVisitTracker.getInitialState());
  await syncSmartAlerts(services);
  useScheduledAlerts.setState(useScheduledAlerts.getInitialState());
  services.storage.openEncrypted().clearAll();
}
