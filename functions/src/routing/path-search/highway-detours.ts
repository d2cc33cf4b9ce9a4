import type { EdgePath } from '../../dataset/edge-path';
import { getEdgeRoad, isHighway, type RoadGraph } from '../../dataset/road-graph';
import { getPathCostS } from './path-costs';
import type { Network } from './trip';

/** Leaving a highway and rejoining it takes several maneuvers, which a smaller saving does not justify. */
const MIN_SAVING_S = 60;
/** Bounds how far a highway is followed from each exit. */
const MAX_FOLLOWED_EDGE_COUNT = 60;

/** Returns the highway edges that continue `edge`: one, or both arms where the highway forks. */
function listContinuations(graph: RoadGraph, edge: number): number[] {
  const { edgeFirstTurn, turnEdge, turnDurationS } = graph.turns;
  let continuations: number[] = [];
  let minDurationS = Infinity;
  for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
    if (turnDurationS[turn] > minDurationS || !isHighway(getEdgeRoad(graph, turnEdge[turn]))) continue;
    continuations = turnDurationS[turn] < minDurationS ? [turnEdge[turn]] : [...continuations, turnEdge[turn]];
    minDurationS = turnDurationS[turn];
  }
  return continuations;
}

/** Follows the highway from `exitEdge`, and returns the edges from there to the first of `laterEdges` on it. */
function followHighway(graph: RoadGraph, exitEdge: number, laterEdges: Set<number>): number[] | null {
  const previousEdges = new Map<number, number | undefined>([[exitEdge, undefined]]);
  // A Map's iterator also visits the entries that are added during the loop.
  for (const edge of previousEdges.keys()) {
    if (laterEdges.has(edge)) {
      const edges: number[] = [];
      for (let current: number | undefined = edge; current !== undefined; current = previousEdges.get(current)) {
        edges.unshift(current);
      }
      return edges;
    }
    if (previousEdges.size >= MAX_FOLLOWED_EDGE_COUNT) continue;
    for (const next of listContinuations(graph, edge)) if (!previousEdges.has(next)) previousEdges.set(next, edge);
  }
  return null;
}

/** Keeps `path` on a highway wherever it leaves and rejoins it to save less than `MIN_SAVING_S`. */
export function removeHighwayDetours(network: Network, path: EdgePath): EdgePath {
  const { graph } = network;
  const isOnHighway = (edge: number): boolean => isHighway(getEdgeRoad(graph, edge));
  const getCostS = (between: number[]): number =>
    getPathCostS(network, { edges: between, startFraction: 1, endFraction: 0 });

  const edges = [...path.edges];
  for (let index = 0; index < edges.length - 1; index++) {
    const road = getEdgeRoad(graph, edges[index]);
    const nextRoad = getEdgeRoad(graph, edges[index + 1]);
    if (!isHighway(road) || (isHighway(nextRoad) && nextRoad.roadClass === road.roadClass)) continue;
    const laterEdges = new Set(edges.slice(index + 1).filter(isOnHighway));
    const highwayEdges = laterEdges.size > 0 && followHighway(graph, edges[index], laterEdges);
    if (!highwayEdges) continue;
    const detourEdges = edges.slice(index, edges.indexOf(highwayEdges[highwayEdges.length - 1], index) + 1);
    if (getCostS(highwayEdges) - getCostS(detourEdges) < MIN_SAVING_S) {
      edges.splice(index, detourEdges.length, ...highwayEdges);
    }
  }
  return { edges, startFraction: path.startFraction, endFraction: path.endFraction };
}
