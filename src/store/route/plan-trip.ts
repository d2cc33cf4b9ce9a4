import { routeEndpoint, type RouteRequest, type RouteResponse, type Stop } from '@darbak/core/api/route';
import { toLatLng } from '@darbak/core/geo';
import { toIsoString } from '@darbak/core/time';
import { range } from 'es-toolkit';
import type { TripTiming } from '@/lib/route/trip-draft';
import { ApiError, type ApiClient } from '@/services/api-client';
import { useTripDraft } from './use-trip-draft';

export const STOP_PROBLEMS = ['outside_cities', 'unconnected_cities', 'no_road_nearby'] as const;
export type StopProblem = (typeof STOP_PROBLEMS)[number];

export interface TripQuery extends Pick<RouteRequest, 'origin' | 'headingDeg' | 'speedMps' | 'preferredPolyline'> {
  /** The stops, then the destination. */
  waypoints: Stop[];
  /** True when the last waypoint is a stop, which may be left out like any other. */
  endsAtStop: boolean;
  timing: TripTiming | undefined;
}

export interface TripPlan extends RouteResponse {
  /** The request that `routes` answer. */
  request: RouteRequest;
  /** Why a waypoint was left out, by its index in `TripQuery.waypoints`. */
  problems: Partial<Record<number, StopProblem>>;
  /** The route that follows a chosen path that `routes` no longer contain exactly. */
  followed?: { chosenPolyline: string; index: number };
}

type RouteRequester = (request: RouteRequest) => Promise<RouteResponse>;

function getTimeFields(timing: TripTiming | undefined): Pick<RouteRequest, 'departAt' | 'arriveBy'> {
  if (!timing) return {};
  const time = toIsoString(timing.timeMs);
  return timing.timeKind === 'arrive' ? { arriveBy: time } : { departAt: time };
}

/** Repeats the request without each stop that the server refuses. */
async function planReachableStops(
  requestRoutes: RouteRequester,
  query: TripQuery,
  problems: TripPlan['problems'] = {},
): Promise<TripPlan> {
  const { waypoints, endsAtStop, timing, ...fields } = query;
  const indexes = range(waypoints.length).filter((index) => !problems[index]);
  const stopIndexes = indexes.slice(0, -1);
  const lastIndex = indexes[indexes.length - 1];
  const request: RouteRequest = {
    ...fields,
    ...getTimeFields(timing),
    endsAtStop: endsAtStop || undefined,
    stops: stopIndexes.length > 0 ? stopIndexes.map((index) => waypoints[index]) : undefined,
    destination: toLatLng(waypoints[lastIndex]),
  };
  try {
    return { ...(await requestRoutes(request)), request, problems };
  } catch (error) {
    if (!(error instanceof ApiError) || stopIndexes.length === 0) throw error;
    const problem = STOP_PROBLEMS.find((code) => code === error.code);
    if (!problem || (error.stopIndex === undefined && !endsAtStop)) throw error;
    const refusedIndex = error.stopIndex === undefined ? lastIndex : stopIndexes[error.stopIndex];
    return planReachableStops(requestRoutes, query, { ...problems, [refusedIndex]: problem });
  }
}

/** The chosen path drops out of the routes when the car moves or the traffic changes, so it is asked for by name. */
async function followChosenRoute(requestRoutes: RouteRequester, plan: TripPlan): Promise<TripPlan> {
  const { chosenPolyline } = useTripDraft.getState();
  if (!chosenPolyline || plan.routes.some(({ polyline }) => polyline === chosenPolyline)) return plan;
  const { routes, preferredIndex: index } = await requestRoutes({ ...plan.request, preferredPolyline: chosenPolyline });
  if (index === null) return plan;

  const knownPolyline = plan.preferredIndex === null ? null : plan.routes[plan.preferredIndex].polyline;
  const knownIndex = routes.findIndex(({ polyline }) => polyline === knownPolyline);
  return {
    ...plan,
    routes,
    preferredIndex: knownIndex === -1 ? null : knownIndex,
    followed: { chosenPolyline, index },
  };
}

/** A trip whose departure has passed is planned for now. */
export async function planTrip(api: ApiClient, query: TripQuery, signal?: AbortSignal): Promise<TripPlan> {
  const requestRoutes: RouteRequester = (request) => api.call(routeEndpoint, request, { signal });
  const plan = await planReachableStops(requestRoutes, query);
  const hasPassed = query.timing && Date.parse(plan.routes[0].departAt) < api.getServerNowMs();
  return followChosenRoute(
    requestRoutes,
    hasPassed ? await planReachableStops(requestRoutes, { ...query, timing: undefined }, plan.problems) : plan,
  );
}
