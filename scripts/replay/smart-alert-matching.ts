import { MINUTE_MS } from '@darbak/core/time';
import type { TraceResult } from './replay-trace';

const ALERT_WINDOW_MS = 35 * MINUTE_MS;

/** Each departure takes one alert from the `ALERT_WINDOW_MS` before it. Every alert that remains is false. */
export function matchAlerts(
  { alerts }: TraceResult,
  departureTimesMs: number[],
): { missedTimesMs: number[]; falseAlertTimesMs: number[] } {
  const falseAlertTimesMs = alerts.map(({ fireAt }) => Date.parse(fireAt));
  const missedTimesMs: number[] = [];
  for (const departAtMs of departureTimesMs) {
    const index = falseAlertTimesMs.findIndex(
      (timeMs) => timeMs <= departAtMs && timeMs >= departAtMs - ALERT_WINDOW_MS,
    );
    if (index === -1) missedTimesMs.push(departAtMs);
    else falseAlertTimesMs.splice(index, 1);
  }
  return { missedTimesMs, falseAlertTimesMs };
}
