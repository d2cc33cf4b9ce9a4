import type { Route, RouteRequest } from '@darbak/core/api/route';
import type { LatLng } from '@darbak/core/geo';
import { RUSH_HOUR_MS } from '@dev/times';
import { NO_SEGMENT, type RoadGraph } from '@functions/dataset/road-graph';
import { snapToRoad } from '@functions/dataset/snapping';
import { getTripRegion } from '@functions/routing/itinerary';
import { planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import { NO_OBSERVATIONS, type Observations } from '@functions/speed-model/observations';
import { sampleDataset } from './sample-dataset';

export function planSampleTrip(request: RouteRequest, departAtMs = RUSH_HOUR_MS, observations?: Observations) {
  return planRoutes(createRegionState(sampleDataset, getTripRegion(request), departAtMs, observations), request);
}

/** Returns the path of `route` for another departure or other traffic. */
export function replanRoute(request: RouteRequest, route: Route, departAtMs: number, observations?: Observations) {
  const response = planSampleTrip({ ...request, preferredPolyline: route.polyline }, departAtMs, observations);
  return response.routes[response.preferredIndex!];
}

/** Closes both directions of the road at `point`. */
export function createClosure(graph: RoadGraph, point: LatLng, fields = {}): Observations {
  const edges = snapToRoad(graph, point, 500).map(({ edge }) => edge);
  const incidents = [{ type: 'closure' as const, createdAtMs: 0, expiresAtMs: Infinity, isConfirmed: true, ...fields }];
  const segmentIds = edges.map((edge) => graph.edgeSegment[edge]).filter((id) => id !== NO_SEGMENT);
  return {
    ...NO_OBSERVATIONS,
    incidentsByEdge: new Map(edges.map((edge) => [edge, incidents])),
    incidentsBySegment: new Map(segmentIds.map((id) => [id, incidents])),
  };
}
