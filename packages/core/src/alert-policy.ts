import { z } from 'zod';
import { getLocalDay, getMinuteOfDay, getWeekday, MINUTE_MS, MINUTES_PER_DAY, wrapMinuteOfDay } from './time';
import { isWorseLevel, trafficLevelSchema, type RouteStatus } from './traffic-level';

const ALERT_COOLDOWN_MS = 30 * MINUTE_MS;

export const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);
export const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

/** When a route may alert. A window that passes midnight belongs to the day on which it starts. */
export const alertScheduleSchema = z.object({
  weekdays: weekdaysSchema,
  startMinute: minuteOfDaySchema,
  /** Equal to `startMinute` for a window of 24 hours. */
  endMinute: minuteOfDaySchema,
});
export type AlertSchedule = z.infer<typeof alertScheduleSchema>;

export const alertStateSchema = z.object({
  /** The status that the driver is assumed to know. */
  lastStatus: trafficLevelSchema,
  lastAlertAtMs: z.number().nullable(),
});
export type AlertState = z.infer<typeof alertStateSchema>;

export function isInSchedule(schedule: AlertSchedule | null, timeMs: number): boolean {
  if (!schedule) return true;
  const windowMinutes = wrapMinuteOfDay(schedule.endMinute - schedule.startMinute) || MINUTES_PER_DAY;
  const elapsedMinutes = wrapMinuteOfDay(getMinuteOfDay(timeMs) - schedule.startMinute);
  const startWeekday = getWeekday(getLocalDay(timeMs - elapsedMinutes * MINUTE_MS));
  return elapsedMinutes < windowMinutes && schedule.weekdays.includes(startWeekday);
}

/**
 * The one alert policy of the phone and the server. A worsening that the cooldown or the schedule suppresses leaves
 * `lastStatus` as it was, so a later check sends it if it still holds.
 */
export function applyAlertPolicy(
  state: AlertState,
  status: RouteStatus,
  schedule: AlertSchedule | null,
  nowMs: number,
): { state: AlertState; shouldAlert: boolean } {
  if (status === 'unknown' || status === state.lastStatus) return { state, shouldAlert: false };
  if (!isWorseLevel(status, state.lastStatus)) return { state: { ...state, lastStatus: status }, shouldAlert: false };

  const isCoolingDown = state.lastAlertAtMs !== null && Math.abs(nowMs - state.lastAlertAtMs) < ALERT_COOLDOWN_MS;
  if (isCoolingDown || !isInSchedule(schedule, nowMs)) return { state, shouldAlert: false };
  return { state: { lastStatus: status, lastAlertAtMs: nowMs }, shouldAlert: true };
}
