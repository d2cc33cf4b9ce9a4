import { routeConditionsSchema, type Route, type RouteRequest, type RouteResponse } from '@darbak/core/api/route';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPath, projectOntoPath } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { getLocalDay, getMinuteOfDay, getWeekday, MINUTE_MS, toIsoString } from '@darbak/core/time';
import { maxBy, minBy, round, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { findFasterRoute } from '../route/faster-route';
import type { SmartAlertTrip } from './patterns';
import { getMinuteDifference, SCHEDULE_TOLERANCE_MINUTES } from './schedule';
import type { DeparturePattern } from './smart-alert-types';

/** The conditions on a pattern's usual path for one departure. */
export const estimateSchema = routeConditionsSchema
  .pick({ status: true, source: true, isForecast: true, durationS: true, incident: true })
  .extend({
    patternId: z.string(),
    /** The pattern's scheduled time of departure or arrival. */
    scheduledAtMs: z.number(),
    /** The departure that was evaluated. */
    departAtMs: z.number(),
    fetchedAtMs: z.number(),
    /** Null in an estimate that version 1 stored. */
    comparison: routeConditionsSchema.pick({ usualDurationS: true, delayS: true }).nullable(),
    alternative: z.object({ via: z.string().nullable(), savingS: z.number() }).nullable(),
  });
export type Estimate = z.infer<typeof estimateSchema>;

/** About 500 m, in both directions, at the latitudes of the five cities. */
const GRID_STEP_DEG = { lat: 0.0045, lng: 0.005 };
export const TIME_STEP_MS = 15 * MINUTE_MS;
/** Limits the influence of one outlier in a trail. */
const MAX_TRAIL_DISTANCE_M = 1000;
/** Keeps the known path when the trails, whose points are 1 km apart, fit another about equally well. */
const PATH_CHANGE_COST_M = 200;
/** Another weekday's traffic is taken to differ as much as that of a time this far away. */
const OTHER_WEEKDAY_PENALTY_MINUTES = 30;
const MIN_DURATION_S = 60;

export function roundToGrid({ lat, lng }: LatLng): LatLng {
  const roundToStep = (value: number, step: number): number => round(Math.round(value / step) * step, 4);
  return { lat: roundToStep(lat, GRID_STEP_DEG.lat), lng: roundToStep(lng, GRID_STEP_DEG.lng) };
}

/** This is all that leaves the phone. The polyline is the server's own response to an earlier request of this kind. */
export function createEstimateRequest({ pattern, from, to, stops }: SmartAlertTrip, departAtMs: number): RouteRequest {
  return {
    origin: roundToGrid(from),
    destination: roundToGrid(to),
    stops: stops.length > 0 ? stops.map(roundToGrid) : undefined,
    departAt: toIsoString(Math.round(departAtMs / TIME_STEP_MS) * TIME_STEP_MS),
    preferredPolyline: pattern.usualPolyline ?? undefined,
  };
}

/** The server gives a trip with stops no alternatives, so its usual path is chosen among those of its longest leg. */
export function createLongestLegRequest(trip: SmartAlertTrip, departAtMs: number): RouteRequest {
  const { stops = [], ...request } = createEstimateRequest(trip, departAtMs);
  const points = [request.origin, ...stops, request.destination];
  const legs = points.slice(1).map((destination, index) => ({ origin: points[index], destination }));
  return { ...request, ...maxBy(legs, ({ origin, destination }) => getDistanceM(origin, destination)) };
}

/** Returns the route nearest to the user's recent trips. Without any, it is the known path or else the recommended. */
export function selectUsualRoute(
  { routes, preferredIndex }: RouteResponse,
  { trails }: Pick<DeparturePattern, 'trails'>,
): Route {
  const knownRoute = routes[preferredIndex ?? 0];
  if (trails.length === 0) return knownRoute;
  const getDeviationM = ({ polyline }: Route): number => {
    const path = createPath(decodePolyline(polyline));
    return sumBy(trails.flat(), (point) => Math.min(MAX_TRAIL_DISTANCE_M, projectOntoPath(path, point).distanceM));
  };
  const getCostM = (route: Route): number => getDeviationM(route) + (route === knownRoute ? 0 : PATH_CHANGE_COST_M);
  return minBy(routes, getCostM) ?? knownRoute;
}

export function createEstimate(
  subject: Pick<Estimate, 'patternId' | 'scheduledAtMs' | 'departAtMs' | 'fetchedAtMs'>,
  routes: Route[],
  usual: Route,
): Estimate {
  const { status, source, isForecast, durationS, incident, usualDurationS, delayS } = usual;
  const faster = status === 'green' ? null : findFasterRoute(routes, usual);
  const avoidsClosure = status === 'grey' && routes[0].status !== 'grey';
  // A short bypass of an incident is still mostly on the incident's road.
  const via = routes[0].via === incident?.roadName ? null : routes[0].via;
  const alternative = faster || avoidsClosure ? { via, savingS: faster?.savingS ?? 0 } : null;
  const comparison = { usualDurationS, delayS };
  return { ...subject, status, source, isForecast, durationS, incident, comparison, alternative };
}

export function isEstimateFor(estimate: Estimate, patternId: string, scheduledAtMs: number): boolean {
  const gapMs = Math.abs(estimate.scheduledAtMs - scheduledAtMs);
  return estimate.patternId === patternId && gapMs <= SCHEDULE_TOLERANCE_MINUTES * MINUTE_MS;
}

/** Returns the speed model's driving time between the exact ends of `pattern`. */
export function getModelDurationS({ durationS }: Estimate, pattern: DeparturePattern): number {
  return Math.max(MIN_DURATION_S, durationS + pattern.roundingOffsetS);
}

/** Without an estimate of its own, as when offline, a departure takes the pattern's most similar typical one. */
export function findEstimate(estimates: Estimate[], patternId: string, scheduledAtMs: number): Estimate | undefined {
  const newestFirst = estimates.filter((estimate) => estimate.patternId === patternId).reverse();
  const ownEstimate = newestFirst.find((estimate) => isEstimateFor(estimate, patternId, scheduledAtMs));
  if (ownEstimate) return ownEstimate;

  const typicalEstimates = newestFirst.filter(({ source }) => source === 'typical');
  return minBy(typicalEstimates, (other) => {
    const gapMinutes = getMinuteDifference(getMinuteOfDay(other.scheduledAtMs), getMinuteOfDay(scheduledAtMs));
    const isSameWeekday = getWeekday(getLocalDay(other.scheduledAtMs)) === getWeekday(getLocalDay(scheduledAtMs));
    return Math.abs(gapMinutes) + (isSameWeekday ? 0 : OTHER_WEEKDAY_PENALTY_MINUTES);
  });
}
