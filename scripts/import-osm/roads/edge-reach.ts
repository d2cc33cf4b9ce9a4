import { getEdgeRoad, isMainRoad, UNLIMITED_REACH_S, type RoadGraph } from '@functions/dataset/road-graph';
import { addAccessPenalties } from '@functions/routing/edge-costs';
import { sampleEdges } from '../traffic/trip-sampling';
import { buildShortestPathTree } from './shortest-path-tree';

const TREE_COUNT = 128;

/** Estimates `RoadGraph.edgeReachS` from trees to and from sampled edges, under each of `durationScenarios` in turn. */
export function estimateEdgeReach(graph: RoadGraph, durationScenarios: Float32Array[]): Uint16Array {
  const reachS = Uint16Array.from(graph.edgeLink, (_, edge) =>
    isMainRoad(getEdgeRoad(graph, edge)) ? UNLIMITED_REACH_S : 0,
  );
  const costScenarios = durationScenarios.map((durationsS) => addAccessPenalties(graph, durationsS));
  sampleEdges(graph.edgeLengthM, TREE_COUNT).forEach((root, index) => {
    const turns = index % 2 === 0 ? graph.turns : graph.reverseTurns;
    const costsS = costScenarios[Math.floor(index / 2) % costScenarios.length];
    const { timesS, parents, settledEdges } = buildShortestPathTree(turns, costsS, root);
    const farthestTimesS = timesS.slice();
    for (const edge of settledEdges.slice(1).reverse()) {
      farthestTimesS[parents[edge]] = Math.max(farthestTimesS[parents[edge]], farthestTimesS[edge]);
      const onwardTimeS = farthestTimesS[edge] - timesS[parents[edge]];
      reachS[edge] = Math.max(reachS[edge], Math.min(timesS[edge], onwardTimeS));
    }
  });
  // A short cut that the sample used in one direction is one in the other too.
  const { edgeLink, linkFirstEdge } = graph;
  return Uint16Array.from(edgeLink, (link) =>
    Math.max(...reachS.subarray(linkFirstEdge[link], linkFirstEdge[link + 1])),
  );
}
