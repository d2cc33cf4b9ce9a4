import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { clamp } from 'es-toolkit';
import type { EdgePath } from '../dataset/edge-path';
import { listEquivalentEdges, UNLIMITED_REACH_S, type RoadGraph } from '../dataset/road-graph';
import { getStraightDistanceM, type Itinerary, type Waypoint } from './itinerary';
import { matchPolyline } from './match-polyline';
import { PreferredEdgeCosts } from './path-search/edge-costs';
import type { SearchBuffers } from './path-search/search-buffers';
import type { Network } from './path-search/trip';
import { planLegs } from './plan-legs';
import type { RegionState } from './region-state';

const SAME_END_DISTANCE_M = 30;
/** Covers the rounding of the polyline at a stop. */
const STOP_ROUNDING_M = 3;
/** Bounds the search that joins and leaves the line, whose costs make the landmark bounds weak. */
const MAX_JOINING_TRIP_DISTANCE_M = 150_000;

/** Cuts `path` where it first passes `stop`. `isAtEnd` is true when that is where the path ends. */
function cutAtStop(
  graph: RoadGraph,
  { edges, startFraction, endFraction }: EdgePath,
  stop: Waypoint,
): { head: EdgePath; tail: EdgePath; isAtEnd: boolean } | null {
  for (const [index, edge] of edges.entries()) {
    const arrival = stop.arrivals.find((position) => position.edge === edge);
    if (!arrival) continue;
    const isLastEdge = index === edges.length - 1;
    const isAtStop = (fraction: number): boolean =>
      Math.abs(fraction - arrival.fraction) * graph.edgeLengthM[edge] <= STOP_ROUNDING_M;
    const fraction = clamp(arrival.fraction, index === 0 ? startFraction : 0, isLastEdge ? endFraction : 1);
    if (!isAtStop(fraction)) continue;
    return {
      head: { edges: edges.slice(0, index + 1), startFraction, endFraction: fraction },
      tail: { edges: edges.slice(index), startFraction: fraction, endFraction },
      isAtEnd: isLastEdge && isAtStop(endFraction),
    };
  }
  return null;
}

/** Returns one leg per stop and a last one, or null unless `paths` pass `stops` in order and turn around only there. */
function splitIntoLegs(graph: RoadGraph, paths: EdgePath[], stops: Waypoint[]): EdgePath[] | null {
  const legs: EdgePath[] = [];
  let remaining = paths;
  for (const stop of stops) {
    const [path, ...laterPaths] = remaining;
    const cut = cutAtStop(graph, path, stop);
    if (!cut) return null;
    const turnsAround = cut.isAtEnd && laterPaths.length > 0;
    legs.push(turnsAround ? path : cut.head);
    remaining = turnsAround ? laterPaths : [cut.tail, ...laterPaths];
  }
  return remaining.length === 1 ? [...legs, ...remaining] : null;
}

function createPreferredNetwork({ graph, speedModel, timeMs, getNetwork }: RegionState, paths: EdgePath[]): Network {
  const network = getNetwork(timeMs);
  const pathEdges = new Set(paths.flatMap(({ edges }) => edges));
  const preferredEdges = new Set([...pathEdges].flatMap((edge) => listEquivalentEdges(graph, edge)));
  const edgeReachS = network.edgeReachS.slice();
  for (const edge of preferredEdges) edgeReachS[edge] = UNLIMITED_REACH_S;
  const edgeCosts = new PreferredEdgeCosts(graph, speedModel, preferredEdges);
  return { graph, landmarks: network.landmarks, edgeCosts, edgeReachS };
}

/** Returns the legs along `points`. Where the trip starts, stops or ends elsewhere, it joins and leaves them. */
export function findPreferredLegs(
  state: RegionState,
  itinerary: Itinerary,
  points: LatLng[],
  buffers: SearchBuffers,
): EdgePath[] | null {
  const { origins, waypoints } = itinerary;
  const paths = matchPolyline(state.graph, points);
  if (!paths) return null;

  const hasSameEnds =
    getDistanceM(points[0], origins[0].point) <= SAME_END_DISTANCE_M &&
    getDistanceM(points[points.length - 1], waypoints[waypoints.length - 1].arrivals[0].point) <= SAME_END_DISTANCE_M;
  const legs = hasSameEnds && splitIntoLegs(state.graph, paths, waypoints.slice(0, -1));
  if (legs) return legs;
  if (getStraightDistanceM(itinerary) > MAX_JOINING_TRIP_DISTANCE_M) return null;

  const network = createPreferredNetwork(state, paths);
  return planLegs(itinerary, state.timeMs, () => network, buffers);
}
