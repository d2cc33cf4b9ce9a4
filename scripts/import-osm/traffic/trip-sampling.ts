import { findFloorIndex } from '@darbak/core/path';
import { range } from 'es-toolkit';
import type { PlaceRecord } from '@functions/dataset/place-files';
import { getEdgeRoad, isMainRoad, type RoadGraph, type TurnTable } from '@functions/dataset/road-graph';
import { snapToRoad } from '@functions/dataset/snapping';
import { buildShortestPathTree, createTreeBuffers } from '../roads/shortest-path-tree';

/** How many trips start or end on each edge, in arbitrary units. */
export type EdgeWeights = Float32Array;

/** In the gravity model, a destination this much farther away attracts e times fewer trips. */
const TRIP_DECAY_S = 900;
/** Longer streets are rural, and have no more homes than this length of a city street. */
const MAX_HOME_FRONTAGE_M = 200;
const PLACE_SNAP_DISTANCE_M = 500;
const PROMINENT_PLACE_WEIGHT = 10;
/** Keeps every edge a possible origin and destination in a region without places or local streets. */
const MIN_WEIGHT = 1e-4;

export function getHomeWeights(graph: RoadGraph): EdgeWeights {
  return graph.edgeLengthM.map((lengthM, edge) =>
    isMainRoad(getEdgeRoad(graph, edge)) ? MIN_WEIGHT : Math.min(lengthM, MAX_HOME_FRONTAGE_M),
  );
}

export function getPlaceWeights(graph: RoadGraph, places: PlaceRecord[]): EdgeWeights {
  const weights = new Float32Array(graph.edgeLink.length).fill(MIN_WEIGHT);
  for (const place of places.filter(({ kind }) => kind !== 'street' && kind !== 'district')) {
    const [position] = snapToRoad(graph, place.accessPoint ?? place, PLACE_SNAP_DISTANCE_M);
    if (position) weights[position.edge] += place.isProminent ? PROMINENT_PLACE_WEIGHT : 1;
  }
  return weights;
}

/** Selects edges at equal steps of cumulative weight, so the same input always gives the same sample. */
export function sampleEdges(weights: EdgeWeights, sampleCount: number): number[] {
  const weightsBefore = new Float64Array(weights.length);
  let totalWeight = 0;
  weights.forEach((weight, edge) => {
    weightsBefore[edge] = totalWeight;
    totalWeight += weight;
  });
  return range(sampleCount).map((index) => findFloorIndex(weightsBefore, (totalWeight * (index + 0.5)) / sampleCount));
}

/** Sets `shares` to the share of one origin's trips that ends on each edge, given the free-flow times from it. */
export function fillTripShares(
  shares: Float32Array,
  destinationWeights: EdgeWeights,
  timesS: Float64Array,
): Float32Array {
  let total = 0;
  for (let edge = 0; edge < shares.length; edge++) {
    shares[edge] = destinationWeights[edge] * Math.exp(-timesS[edge] / TRIP_DECAY_S);
    total += shares[edge];
  }
  for (let edge = 0; edge < shares.length; edge++) shares[edge] /= total;
  return shares;
}

/** Sends trips from each of `origins` to every destination along the fastest paths, and returns each edge's use. */
export function getEdgeUsage(
  graph: RoadGraph,
  turns: TurnTable,
  origins: number[],
  destinationWeights: EdgeWeights,
): Float32Array {
  const usage = new Float32Array(graph.edgeLink.length);
  const flows = new Float32Array(usage.length);
  const buffers = createTreeBuffers(usage.length);
  for (const origin of origins) {
    const { timesS, parents, settledEdges } = buildShortestPathTree(turns, graph.edgeFreeFlowS, origin, buffers);
    fillTripShares(flows, destinationWeights, timesS);
    for (let index = settledEdges.length - 1; index >= 0; index--) {
      const edge = settledEdges[index];
      if (edge !== origin) flows[parents[edge]] += flows[edge];
      // One sampled origin stands for a district. The square root keeps its own street from looking like a corridor.
      usage[edge] += Math.sqrt(flows[edge]);
    }
  }
  return usage;
}
