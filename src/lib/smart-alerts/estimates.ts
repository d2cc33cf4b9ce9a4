import { routeConditionsSchema, type Route, type RouteRequest } from '@darbak/core/api/route';
import type { LatLng } from '@darbak/core/geo';
import { createPath, projectOntoPath } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS, toIsoString } from '@darbak/core/time';
import { minBy, round, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { findFasterRoute } from '../route/faster-route';
import type { DeparturePattern } from './smart-alert-types';
import type { UpcomingDeparture } from './upcoming-departures';

/** The conditions on a pattern's usual path for one departure. */
export const estimateSchema = routeConditionsSchema.pick({ status: true, source: true, durationS: true }).extend({
  patternId: z.string(),
  /** Rounded, as it was requested. */
  departAtMs: z.number(),
  fetchedAtMs: z.number(),
  alternative: z.object({ via: z.string().nullable(), savingS: z.number() }).nullable(),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** About 500 m, in both directions, at the latitudes of the five cities. */
const GRID_STEP_DEG = { lat: 0.0045, lng: 0.005 };
const TIME_STEP_MS = 15 * MINUTE_MS;
/** From this long before a departure, each wake replaces the estimate with current conditions. */
const REFRESH_LEAD_MS = 45 * MINUTE_MS;
const MAX_CURRENT_AGE_MS = 4 * MINUTE_MS;
/** Limits the influence of one stray point of a trail. */
const MAX_TRAIL_DISTANCE_M = 1000;

function roundToGrid({ lat, lng }: LatLng): LatLng {
  const roundToStep = (value: number, step: number): number => round(Math.round(value / step) * step, 4);
  return { lat: roundToStep(lat, GRID_STEP_DEG.lat), lng: roundToStep(lng, GRID_STEP_DEG.lng) };
}

function roundTime(timeMs: number): number {
  return Math.round(timeMs / TIME_STEP_MS) * TIME_STEP_MS;
}

/** This is all that leaves the phone. The polyline is the server's own answer to an earlier request of this kind. */
export function createEstimateRequest({ pattern, from, to, departAtMs }: UpcomingDeparture): RouteRequest {
  return {
    origin: roundToGrid(from),
    destination: roundToGrid(to),
    departAt: toIsoString(roundTime(departAtMs)),
    preferredPolyline: pattern.usualPolyline ?? undefined,
  };
}

/** Returns the route nearest to the user's recent trips, which without any is the recommended one. */
export function selectUsualRoute(routes: Route[], { trails }: DeparturePattern): Route {
  const getDeviationM = ({ polyline }: Route): number => {
    const path = createPath(decodePolyline(polyline));
    return sumBy(trails.flat(), (point) => Math.min(MAX_TRAIL_DISTANCE_M, projectOntoPath(path, point).distanceM));
  };
  return minBy(routes, getDeviationM) ?? routes[0];
}

export function createEstimate(departure: UpcomingDeparture, routes: Route[], usual: Route, nowMs: number): Estimate {
  const { status, source, durationS } = usual;
  const faster = status === 'green' ? null : findFasterRoute(routes, usual);
  const avoidsClosure = status === 'grey' && routes[0].status !== 'grey';
  const alternative = faster || avoidsClosure ? { via: routes[0].via, savingS: faster?.savingS ?? 0 } : null;
  const departAtMs = roundTime(departure.departAtMs);
  return { patternId: departure.pattern.id, departAtMs, fetchedAtMs: nowMs, status, source, durationS, alternative };
}

export function isEstimateFor(estimate: Estimate, { pattern, departAtMs }: UpcomingDeparture): boolean {
  return estimate.patternId === pattern.id && estimate.departAtMs === roundTime(departAtMs);
}

/** Without an estimate of its own, as when offline, a departure takes its pattern's latest. */
export function findEstimate(estimates: Estimate[], departure: UpcomingDeparture): Estimate | undefined {
  const patternEstimates = estimates.filter(({ patternId }) => patternId === departure.pattern.id);
  return patternEstimates.find((estimate) => isEstimateFor(estimate, departure)) ?? patternEstimates.at(-1);
}

export function needsEstimate(estimates: Estimate[], departure: UpcomingDeparture, nowMs: number): boolean {
  const estimate = estimates.find((candidate) => isEstimateFor(candidate, departure));
  if (!estimate) return true;
  return departure.departAtMs - nowMs <= REFRESH_LEAD_MS && Math.abs(nowMs - estimate.fetchedAtMs) > MAX_CURRENT_AGE_MS;
}

/** True when the estimate rests on what drivers observed shortly before this very departure. */
export function isObserved(estimate: Estimate, departure: UpcomingDeparture): boolean {
  return estimate.source !== 'typical' && departure.departAtMs - estimate.fetchedAtMs <= REFRESH_LEAD_MS;
}
