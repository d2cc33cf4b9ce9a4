import { getDistanceM, type LatLng } from '@darbak/core/geo';
import type { EdgePath } from '../dataset/edge-path';
import { listEquivalentEdges, UNLIMITED_REACH_S } from '../dataset/road-graph';
import { searchFastestPath } from './fastest-path';
import { matchPolyline } from './match-polyline';
import type { Trip } from './trip';

const SAME_END_DISTANCE_M = 30;
const OFF_PATH_COST_FACTOR = 3;

/** Returns the trip along `points`. Where the trip starts or ends elsewhere, it joins and leaves them the quickest way. */
export function findPreferredPath(trip: Trip, points: LatLng[]): EdgePath | null {
  const { graph, origins, destinations } = trip;
  const path = matchPolyline(graph, points);
  if (!path) return null;
  const gapsM = [
    getDistanceM(points[0], origins[0].point),
    getDistanceM(points[points.length - 1], destinations[0].point),
  ];
  if (gapsM.every((gapM) => gapM <= SAME_END_DISTANCE_M)) return path;

  const edgeCostsS = trip.edgeCostsS.map((costS) => costS * OFF_PATH_COST_FACTOR);
  const edgeReachS = trip.edgeReachS.slice();
  for (const edge of path.edges.flatMap((pathEdge) => listEquivalentEdges(graph, pathEdge))) {
    edgeCostsS[edge] = graph.edgeFreeFlowS[edge];
    edgeReachS[edge] = UNLIMITED_REACH_S;
  }
  return searchFastestPath({ ...trip, edgeCostsS, edgeReachS }).fastest;
}
