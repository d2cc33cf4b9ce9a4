import { routeEndpoint, type Route } from '@darbak/core/api/route';
import { DAY_MS } from '@darbak/core/time';
import {
  createEstimate,
  createEstimateRequest,
  createLongestLegRequest,
  isEstimateFor,
  selectUsualRoute,
  type Estimate,
} from '@/lib/smart-alerts/estimates';
import { isReminder } from '@/lib/smart-alerts/patterns';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import type { Services } from '@/services/services';
import { updatePattern, useScheduledAlerts } from './use-smart-alerts';

/** Past estimates are what the driver's real trip times are compared with. */
const ESTIMATE_RETENTION_MS = 28 * DAY_MS;

/** A typical estimate stays beside the observed one that follows it, because other days fall back on it. */
export function saveEstimate(estimate: Estimate): void {
  const { patternId, scheduledAtMs, fetchedAtMs, source } = estimate;
  const isReplaced = (other: Estimate): boolean =>
    isEstimateFor(other, patternId, scheduledAtMs) && (source === 'typical' || other.source !== 'typical');
  const isKept = (other: Estimate): boolean =>
    !isReplaced(other) && other.departAtMs > fetchedAtMs - ESTIMATE_RETENTION_MS;
  useScheduledAlerts.setState(({ estimates }) => ({ estimates: [...estimates.filter(isKept), estimate] }));
}

export function deleteEstimates(patternId: string): void {
  useScheduledAlerts.setState(({ estimates }) => ({
    estimates: estimates.filter((estimate) => estimate.patternId !== patternId),
  }));
}

/** Today's routes may all avoid a jam, so a departure within a day takes the typical traffic of a day later. */
async function fetchUsualPolyline({ api, clock }: Services, departure: UpcomingDeparture): Promise<string> {
  const { pattern, departAtMs } = departure;
  const timeMs = departAtMs - clock.getNowMs() > DAY_MS ? departAtMs : departAtMs + DAY_MS;
  const response = await api.call(routeEndpoint, createLongestLegRequest(departure, timeMs));
  return selectUsualRoute(response, pattern).polyline;
}

/** A reminder's first estimate is that of Route Preview, so the first rounded `route` shows what rounding changes. */
function calibrateNewReminder({ pattern, estimate }: UpcomingDeparture, route: Route): void {
  if (!isReminder(pattern) || pattern.usualPolyline !== null || !estimate?.comparison) return;
  updatePattern(pattern.id, { roundingOffsetS: estimate.comparison.usualDurationS - route.usualDurationS });
}

export async function fetchEstimate(services: Services, departure: UpcomingDeparture): Promise<void> {
  const { api, clock } = services;
  const usualPolyline = departure.pattern.usualPolyline ?? (await fetchUsualPolyline(services, departure));
  const pattern = { ...departure.pattern, usualPolyline };
  const departAtMs = Math.max(departure.departAtMs, clock.getNowMs());
  const response = await api.call(routeEndpoint, createEstimateRequest({ ...departure, pattern }, departAtMs));

  const usual = selectUsualRoute(response, pattern);
  calibrateNewReminder(departure, usual);
  if (usual.polyline !== departure.pattern.usualPolyline) {
    // Real trip times are compared with the stored estimates, which must therefore all describe one path.
    if (departure.pattern.usualPolyline !== null) deleteEstimates(pattern.id);
    updatePattern(pattern.id, { usualPolyline: usual.polyline });
  }
  const times = { scheduledAtMs: departure.scheduledAtMs, departAtMs, fetchedAtMs: clock.getNowMs() };
  saveEstimate(createEstimate({ ...times, patternId: pattern.id }, response.routes, usual));
}
