import type { RegionId } from '@darbak/core/cities';
import { evaluatePolyline } from '@functions/routing/evaluate-polyline';
import { getTripRegion, planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import type { LocalApi, LocalHandlers } from '../local-api';
import { sampleDataset } from '../sample-dataset';

export function createRoutingHandlers(api: LocalApi): LocalHandlers {
  function createState(region: RegionId, departAt?: string) {
    const timeMs = departAt ? Date.parse(departAt) : api.getBackendNowMs();
    return createRegionState(sampleDataset, region, timeMs, api.observations);
  }

  return {
    route: (request) => planRoutes(createState(getTripRegion(request), request.departAt), request),
    getRouteStatuses: async ({ polylines }) => ({
      statuses: await Promise.all(
        polylines.map((line: string) => evaluatePolyline(line, async (region) => createState(region))),
      ),
    }),
  };
}
