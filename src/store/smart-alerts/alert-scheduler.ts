import { DAY_MS } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { composeSmartAlert } from '@/i18n/smart-alert-text';
import { needsAnotherAlert, type ScheduledAlert } from '@/lib/smart-alerts/alert-updates';
import { isUserScheduled, isReminder } from '@/lib/smart-alerts/patterns';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import type { Services } from '@/services/services';
import { useScheduledAlerts } from './use-smart-alerts';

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

/** The record of an alert that has fired is kept for a day, which prevents a second alert for its departure. */
async function cancelOtherAlerts(
  { notifications }: Services,
  departures: UpcomingDeparture[],
  nowMs: number,
): Promise<void> {
  for (const { id, fireAtMs } of useScheduledAlerts.getState().scheduledAlerts) {
    if (departures.some((departure) => departure.id === id)) continue;
    await notifications.cancelNotification(id);
    if (fireAtMs > nowMs || fireAtMs < nowMs - DAY_MS) replaceAlertRecord(id);
  }
}

async function scheduleAlert(
  { clock, notifications }: Services,
  departure: UpcomingDeparture,
  isLast: boolean,
): Promise<void> {
  const { id, pattern, estimate, alertAtMs, scheduledAtMs, departAtMs } = departure;
  const nowMs = clock.getNowMs();
  const previous = useScheduledAlerts.getState().scheduledAlerts.find((alert) => alert.id === id);
  if (previous && previous.fireAtMs <= nowMs && !needsAnotherAlert(previous, departure, nowMs)) return;

  const fireAtMs = Math.max(alertAtMs, nowMs);
  const { title, body } = composeSmartAlert(departure, fireAtMs, isLast);
  const hasAlternative = Boolean(estimate?.alternative);
  const alert = { id, fireAtMs, text: title + body, scheduledAtMs, departAtMs, hasAlternative, hasFired: false };
  if (isEqual(previous, alert)) return;

  // The system stores the channel's id and the target's type, so both keep their version 1 values.
  await notifications.scheduleNotification({
    id,
    channel: 'departures',
    title,
    body,
    target: { type: 'departure', patternId: pattern.id, hasAlternative },
    fireAtMs,
  });
  replaceAlertRecord(id, alert);
}

/** Cancels the alerts that are not among `departures`, and schedules those of `readyDepartures`. */
export async function scheduleAlerts(
  services: Services,
  departures: UpcomingDeparture[],
  readyDepartures = departures,
): Promise<void> {
  const isAllowed = (await services.notifications.getPermission()) === 'granted';
  const nowMs = services.clock.getNowMs();
  markFiredAlerts(nowMs);
  await cancelOtherAlerts(services, isAllowed ? departures : [], nowMs);
  if (!isAllowed) return;
  const lastUserDeparture = departures.filter(({ pattern }) => isUserScheduled(pattern) && !isReminder(pattern)).at(-1);
  for (const departure of readyDepartures) await scheduleAlert(services, departure, departure === lastUserDeparture);
}

/** Makes the next sync schedule each pending alert again. Android decides at that moment whether an alarm is exact. */
export function invalidatePendingAlerts(): void {
  useScheduledAlerts.setState(({ scheduledAlerts }) => ({
    scheduledAlerts: scheduledAlerts.map((alert) => ({ ...alert, text: '' })),
  }));
}
