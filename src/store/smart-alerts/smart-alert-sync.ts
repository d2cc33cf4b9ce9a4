import { routeEndpoint } from '@darbak/core/api/route';
import { DAY_MS } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { composeSmartAlert } from '@/i18n/smart-alert-text';
import {
  createEstimate,
  createEstimateRequest,
  findEstimate,
  isEstimateFor,
  needsEstimate,
  selectUsualRoute,
} from '@/lib/smart-alerts/estimates';
import { listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import { listUpcomingDepartures, type UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { getKnownPosition } from '@/lib/smart-alerts/visit-tracker';
import { isTransientError } from '@/services/api-client';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { usePreferences } from '../settings/use-preferences';
import {
  removeExpiredVisits,
  updatePattern,
  useScheduledAlerts,
  useSmartAlerts,
  useVisitTracker,
  type ScheduledAlert,
} from './use-smart-alerts';

const ESTIMATE_RETENTION_MS = 14 * DAY_MS;

function listDueDepartures({ clock }: Services): UpcomingDeparture[] {
  if (!usePreferences.getState().notifySmartAlerts) return [];
  const position = getKnownPosition(useVisitTracker.getState(), clock.getNowMs());
  return listUpcomingDepartures(listSmartAlertTrips(useSmartAlerts.getState()), position, clock.getNowMs());
}

function replaceAlertRecord(id: string, ...replacement: ScheduledAlert[]): void {
  useScheduledAlerts.setState(({ scheduledAlerts }) => ({
    scheduledAlerts: [...scheduledAlerts.filter((alert) => alert.id !== id), ...replacement],
  }));
}

function markFiredAlerts(nowMs: number): void {
  for (const alert of useScheduledAlerts.getState().scheduledAlerts) {
    if (!alert.hasFired && alert.fireAtMs <= nowMs) replaceAlertRecord(alert.id, { ...alert, hasFired: true });
  }
}

/** The record of an alert whose time has come is kept for a day, which is what stops a second alert for it. */
async function scheduleAlerts(services: Services): Promise<void> {
  const { clock, notifications } = services;
  const departures = (await notifications.getPermission()) === 'granted' ? listDueDepartures(services) : [];
  const nowMs = clock.getNowMs();
  markFiredAlerts(nowMs);
  const { estimates, scheduledAlerts } = useScheduledAlerts.getState();

  for (const { id, fireAtMs } of scheduledAlerts) {
    if (departures.some((departure) => departure.id === id)) continue;
    await notifications.cancelNotification(id);
    if (fireAtMs > nowMs || fireAtMs < nowMs - DAY_MS) replaceAlertRecord(id);
  }

  for (const departure of departures) {
    const { id, alertAtMs, pattern } = departure;
    const estimate = findEstimate(estimates, departure);
    const { title, body } = composeSmartAlert(departure, estimate);
    const alert: ScheduledAlert = { id, fireAtMs: Math.max(alertAtMs, nowMs), text: title + body, hasFired: false };
    const previous = scheduledAlerts.find((other) => other.id === id);
    if (isEqual(previous, alert) || (previous && previous.fireAtMs <= nowMs)) continue;

    await notifications.scheduleNotification({
      id,
      channel: 'departures',
      title,
      body,
      target: { type: 'departure', patternId: pattern.id, hasAlternative: Boolean(estimate?.alternative) },
      fireAtMs: alertAtMs > nowMs ? alertAtMs : undefined,
    });
    replaceAlertRecord(id, alert);
  }
}

async function fetchEstimate({ api, clock }: Services, departure: UpcomingDeparture): Promise<void> {
  const { routes } = await api.call(routeEndpoint, createEstimateRequest(departure));
  const { pattern } = departure;
  const usual = selectUsualRoute(routes, pattern);
  if (pattern.trails.length > 0 && usual.polyline !== pattern.usualPolyline) {
    updatePattern(pattern.id, { usualPolyline: usual.polyline });
  }

  const nowMs = clock.getNowMs();
  const otherEstimates = useScheduledAlerts
    .getState()
    .estimates.filter((other) => !isEstimateFor(other, departure) && other.departAtMs > nowMs - ESTIMATE_RETENTION_MS);
  useScheduledAlerts.setState({ estimates: [...otherEstimates, createEstimate(departure, routes, usual, nowMs)] });
}

/**
 * Brings the scheduled notifications in line with the patterns. It schedules with what it knows before each request,
 * because the system can suspend a background task at any time.
 */
export const syncSmartAlerts = serializeCalls(async (services: Services): Promise<void> => {
  removeExpiredVisits(services);
  await scheduleAlerts(services);
  for (const { id } of listDueDepartures(services)) {
    const departure = listDueDepartures(services).find((current) => current.id === id);
    if (!departure || !needsEstimate(useScheduledAlerts.getState().estimates, departure, services.clock.getNowMs())) {
      continue;
    }
    try {
      await fetchEstimate(services, departure);
      await scheduleAlerts(services);
    } catch (error) {
      if (isTransientError(error)) return;
    }
  }
});

export async function clearLearnedData(services: Services): Promise<void> {
  useSmartAlerts.setState(useSmartAlerts.getInitialState());
  useVisitTracker.setState(useVisitTracker.getInitialState());
  await syncSmartAlerts(services);
  useScheduledAlerts.setState(useScheduledAlerts.getInitialState());
  services.storage.openEncrypted().clearAll();
}
