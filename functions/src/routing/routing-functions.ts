import type { Endpoint } from '@darbak/core/api/endpoint';
import { routeEndpoint, routeStatusesEndpoint, type RouteRequest } from '@darbak/core/api/route';
import { searchAlongRouteEndpoint, stopOrderEndpoint } from '@darbak/core/api/route-stops';
import type { RegionId } from '@darbak/core/cities';
import { floorToMinute, SECOND_MS } from '@darbak/core/time';
import type { HttpsFunction, HttpsOptions } from 'firebase-functions/v2/https';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { Context } from '../context';
import { createHttpFunction } from '../http/http-function';
import { ObservationCache } from '../traffic/observation-cache';
import { evaluatePolylines } from './evaluate-polyline';
import { getTripRegion } from './itinerary';
import { planRoutes } from './plan-routes';
import { createRegionState, type RegionState, type RegionStateReader } from './region-state';
import { searchAlongRoute } from './stops/search-along-route';
import { getStopOrder } from './stops/stop-order';

type StateRequest = Pick<RouteRequest, 'departAt' | 'hasNewReports'>;

/** Requests are bound by the processor, so a low concurrency adds instances instead of queueing. */
const OPTIONS: HttpsOptions = { memory: '1GiB', concurrency: 16 };
const CACHED_STATE_COUNT = 12;
/** Bounds the Firestore reads that `hasNewReports` can cause. */
const MIN_REREAD_INTERVAL_MS = SECOND_MS;

function createStateCache(context: Context): (region: RegionId, request: StateRequest) => Promise<RegionState> {
  const observationCache = new ObservationCache(context);
  const states = new LRUCache<string, RegionState>({ max: CACHED_STATE_COUNT });

  return async (region, { departAt, hasNewReports }) => {
    const maxAgeMs = hasNewReports ? MIN_REREAD_INTERVAL_MS : undefined;
    const pendingObservations = observationCache.getObservations(region, maxAgeMs);
    // On a cold start, the graph loads while Firestore answers.
    context.getDataset().getGraph(region);
    const observations = await pendingObservations;
    const departAtMs = departAt ? Date.parse(departAt) : context.getNowMs();
    const key = `${region}/${floorToMinute(departAtMs)}`;
    const cached = states.get(key);
    if (cached?.speedModel.observations === observations) return cached;
    const state = createRegionState(context.getDataset(), region, departAtMs, observations);
    states.set(key, state);
    return state;
  };
}

function createRoutingFunction<Input extends z.ZodType<StateRequest>, Output extends z.ZodType>(
  context: Context,
  endpoint: Endpoint<Input, Output>,
  handleRequest: (request: z.output<Input>, getRegionState: RegionStateReader) => Promise<z.input<Output>>,
): HttpsFunction {
  const getState = createStateCache(context);
  return createHttpFunction(context, endpoint, OPTIONS, (request) =>
    handleRequest(request, (region) => getState(region, request)),
  );
}

export function createRoutingFunctions(context: Context): Record<string, HttpsFunction> {
  return {
    route: createRoutingFunction(context, routeEndpoint, async (request, getRegionState) =>
      planRoutes(await getRegionState(getTripRegion(request)), request),
    ),
    getRouteStatuses: createRoutingFunction(context, routeStatusesEndpoint, async (request, getRegionState) => ({
      statuses: await evaluatePolylines(request.polylines, getRegionState, request.stays),
    })),
    getStopOrder: createRoutingFunction(context, stopOrderEndpoint, async (request, getRegionState) =>
      getStopOrder(await getRegionState(getTripRegion(request)), request),
    ),
    searchAlongRoute: createRoutingFunction(context, searchAlongRouteEndpoint, searchAlongRoute),
  };
}
