import { getEdgeRoad, isMainRoad, UNLIMITED_REACH_S, type Road, type RoadGraph } from '@functions/dataset/road-graph';
import { addAccessPenalties, buildBaseCosts } from '@functions/routing/path-search/base-costs';
import { sampleEdges } from '../traffic/trip-sampling';
import { buildShortestPathTree, createTreeBuffers, type ShortestPathTree } from './shortest-path-tree';

const TREE_COUNT = 128;
/** The sample misses short local trips, for which a tertiary road is often the way through a district. */
const MIN_TERTIARY_REACH_S = 200;

function getMinReachS(road: Road): number {
  if (isMainRoad(road)) return UNLIMITED_REACH_S;
  return road.roadClass === 'tertiary' ? MIN_TERTIARY_REACH_S : 0;
}

/** Raises each edge's reach to the shorter of the free-flow times from the root to it and from it to a leaf. */
function raiseReach(
  reachS: Uint16Array,
  edgeFreeFlowS: Float32Array,
  { parents, settledEdges }: ShortestPathTree,
  { depthsS, heightsS }: Record<'depthsS' | 'heightsS', Float32Array>,
): void {
  depthsS.fill(0);
  for (let index = 1; index < settledEdges.length; index++) {
    const edge = settledEdges[index];
    depthsS[edge] = depthsS[parents[edge]] + edgeFreeFlowS[edge];
  }
  heightsS.fill(0);
  for (let index = settledEdges.length - 1; index > 0; index--) {
    const edge = settledEdges[index];
    const heightS = heightsS[edge] + edgeFreeFlowS[edge];
    if (heightS > heightsS[parents[edge]]) heightsS[parents[edge]] = heightS;
    if (heightS > reachS[edge] && depthsS[edge] > reachS[edge]) reachS[edge] = Math.min(depthsS[edge], heightS);
  }
}

/** Estimates `RoadGraph.edgeReachS` from trees to and from sampled edges, under each of `durationScenarios` in turn. */
export function estimateEdgeReach(graph: RoadGraph, durationScenarios: Float32Array[]): Uint16Array {
  const { linkFirstEdge } = graph;
  const { turns, reverseTurns } = buildBaseCosts(graph);
  const costScenarios = durationScenarios.map((durationsS) => addAccessPenalties(graph, durationsS));
  const reachS = new Uint16Array(graph.edgeLink.length);
  const buffers = createTreeBuffers(reachS.length);
  const reachBuffers = { depthsS: new Float32Array(reachS.length), heightsS: new Float32Array(reachS.length) };
  sampleEdges(graph.edgeLengthM, TREE_COUNT).forEach((root, index) => {
    const costsS = costScenarios[Math.floor(index / 2) % costScenarios.length];
    const tree = buildShortestPathTree(index % 2 === 0 ? turns : reverseTurns, costsS, root, buffers);
    raiseReach(reachS, graph.edgeFreeFlowS, tree, reachBuffers);
  });

  // A short cut that the sample used in one direction is one in the other too.
  for (let link = 0; link < graph.linkRoad.length; link++) {
    const linkReachS = reachS.subarray(linkFirstEdge[link], linkFirstEdge[link + 1]);
    linkReachS.fill(Math.max(getMinReachS(getEdgeRoad(graph, linkFirstEdge[link])), ...linkReachS));
  }
  return reachS;
}
