import { routeEndpoint, routeStatusesEndpoint, type RouteRequest } from '@darbak/core/api/route';
import type { RegionId } from '@darbak/core/cities';
import { floorToMinute, SECOND_MS } from '@darbak/core/time';
import type { HttpsFunction, HttpsOptions } from 'firebase-functions/v2/https';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { createHttpFunction } from '../http/http-function';
import { ObservationCache } from '../traffic/observation-cache';
import { evaluatePolyline } from './evaluate-polyline';
import { getTripRegion, planRoutes } from './plan-routes';
import { createRegionState, type RegionState } from './region-state';

type StateRequest = Pick<RouteRequest, 'departAt' | 'hasNewReports'>;

/** Requests are bound by the processor, so a low concurrency adds instances instead of queueing. */
const OPTIONS: HttpsOptions = { memory: '1GiB', concurrency: 16 };
const CACHED_STATE_COUNT = 12;
/** Bounds the Firestore reads that `hasNewReports` can cause. */
const MIN_REREAD_INTERVAL_MS = SECOND_MS;

function createStateReader(context: Context): (region: RegionId, request: StateRequest) => Promise<RegionState> {
  const observationCache = new ObservationCache(context);
  const states = new LRUCache<string, RegionState>({ max: CACHED_STATE_COUNT });

  return async (region, { departAt, hasNewReports }) => {
    const maxAgeMs = hasNewReports ? MIN_REREAD_INTERVAL_MS : undefined;
    const observations = await observationCache.getObservations(region, maxAgeMs);
    const departAtMs = departAt ? Date.parse(departAt) : context.getNowMs();
    const key = `${region}/${floorToMinute(departAtMs)}`;
    const cached = states.get(key);
    if (cached?.speedModel.observations === observations) return cached;
    const state = createRegionState(context.getDataset(), region, departAtMs, observations);
    states.set(key, state);
    return state;
  };
}

function createRouteFunction(context: Context): HttpsFunction {
  const getState = createStateReader(context);
  return createHttpFunction(context, routeEndpoint, OPTIONS, async (request) =>
    planRoutes(await getState(getTripRegion(request), request), request),
  );
}

function createRouteStatusesFunction(context: Context): HttpsFunction {
  const getState = createStateReader(context);
  return createHttpFunction(context, routeStatusesEndpoint, OPTIONS, async (request) => {
    const getRegionState = (region: RegionId): Promise<RegionState> => getState(region, request);
    return { statuses: await Promise.all(request.polylines.map((line) => evaluatePolyline(line, getRegionState))) };
  });
}

export function createRoutingFunctions(context: Context): Record<string, HttpsFunction> {
  return { route: createRouteFunction(context), getRouteStatuses: createRouteStatusesFunction(context) };
}
