import type { RegionId } from '@darbak/core/cities';
import { evaluatePolylines } from '@functions/routing/evaluate-polyline';
import { getTripRegion } from '@functions/routing/itinerary';
import { planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import { searchAlongRoute } from '@functions/routing/stops/search-along-route';
import { getStopOrder } from '@functions/routing/stops/stop-order';
import type { LocalApi, LocalHandlers } from '../local-api';
import { sampleDataset } from '../sample-dataset';

export function createRoutingHandlers(api: LocalApi): LocalHandlers {
  function createState(region: RegionId, { departAt }: { departAt?: string }) {
    const timeMs = departAt ? Date.parse(departAt) : api.getBackendNowMs();
    return createRegionState(sampleDataset, region, timeMs, api.observations);
  }

  return {
    route: (request) => planRoutes(createState(getTripRegion(request), request), request),
    getRouteStatuses: async (request) => ({
      statuses: await evaluatePolylines(
        request.polylines,
        async (region) => createState(region, request),
        request.stays,
      ),
    }),
    getStopOrder: (request) => getStopOrder(createState(getTripRegion(request), request), request),
    searchAlongRoute: (request) => searchAlongRoute(request, async (region) => createState(region, request)),
  };
}
