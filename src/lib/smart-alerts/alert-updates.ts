import { DAY_MS, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { z } from 'zod';
import { isEstimateFor, TIME_STEP_MS } from './estimates';
import { isUserScheduled } from './patterns';
import type { UpcomingDeparture } from './upcoming-departures';

/** The record of a notification that was passed to the system. */
export const scheduledAlertSchema = z.object({
  id: z.string(),
  fireAtMs: z.number(),
  text: z.string(),
  scheduledAtMs: z.number(),
  departAtMs: z.number(),
  hasAlternative: z.boolean(),
  /** True once the clock has been past `fireAtMs`, after which the system no longer holds the notification. */
  hasFired: z.boolean(),
});
export type ScheduledAlert = z.infer<typeof scheduledAlertSchema>;

const ESTIMATE_HORIZON_MS = 7 * DAY_MS;
/** From this long before a departure, a wake reads current conditions. A jam can move an `arrive` alert far ahead. */
const REFRESH_LEAD_MS = { depart: 45 * MINUTE_MS, arrive: 75 * MINUTE_MS };
const MAX_ESTIMATE_AGE_MS = 4 * MINUTE_MS;
/** Applies within `MAX_ESTIMATE_AGE_MS` of the alert, so that the alert has the latest measurements. */
const MAX_FINAL_ESTIMATE_AGE_MS = 45 * SECOND_MS;
const MIN_ANNOUNCED_ADVANCE_MS = 5 * MINUTE_MS;

export function needsEstimate(departure: UpcomingDeparture, nowMs: number): boolean {
  const { pattern, estimate, scheduledAtMs, departAtMs, alertAtMs } = departure;
  if (departAtMs - nowMs > ESTIMATE_HORIZON_MS) return false;
  if (!estimate?.comparison || !isEstimateFor(estimate, pattern.id, scheduledAtMs)) return true;
  if (departAtMs < nowMs) return false;
  if (departAtMs - nowMs > REFRESH_LEAD_MS[pattern.timeKind]) {
    return pattern.usualPolyline === null || Math.abs(estimate.departAtMs - departAtMs) >= TIME_STEP_MS;
  }
  const isAlertNear = Math.abs(alertAtMs - nowMs) <= MAX_ESTIMATE_AGE_MS;
  return Math.abs(nowMs - estimate.fetchedAtMs) > (isAlertNear ? MAX_FINAL_ESTIMATE_AGE_MS : MAX_ESTIMATE_AGE_MS);
}

/** A departure whose alert has been `shown` gets another only when that one has become wrong. */
export function needsAnotherAlert(shown: ScheduledAlert, departure: UpcomingDeparture, nowMs: number): boolean {
  const { pattern, estimate, scheduledAtMs, arriveByMs, departAtMs, alertAtMs } = departure;
  const hadArrivalTime = shown.departAtMs !== shown.scheduledAtMs;
  const isRescheduled = scheduledAtMs !== shown.scheduledAtMs || hadArrivalTime !== (arriveByMs !== null);
  if (isUserScheduled(pattern) && isRescheduled) return alertAtMs > nowMs;
  if (shown.departAtMs <= nowMs || !estimate || estimate.source === 'typical') return false;
  const mustLeaveEarlier = arriveByMs !== null && shown.departAtMs - departAtMs >= MIN_ANNOUNCED_ADVANCE_MS;
  return mustLeaveEarlier || (estimate.alternative !== null && !shown.hasAlternative);
}
