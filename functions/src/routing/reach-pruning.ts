import { memoize } from 'es-toolkit';
import type { RoadGraph } from '../dataset/road-graph';
import { SearchTree, toRootMarker } from './search-tree';
import type { Trip } from './trip';

/** Each end of a trip has this many edges searched whatever their reach, which in open country covers a wide area. */
export const UNPRUNED_EDGE_COUNT = 1000;
/** These two cover the error of the sampled reach. */
const REACH_FACTOR = 1.5;
const REACH_MARGIN_S = 90;
/** The last part of a trip, whose streets are found from the destination. */
const APPROACH_DURATION_S = 750;

const getApproachTree = memoize((graph: RoadGraph) => new SearchTree(graph.edgeLink.length));

/** Returns the reach that an edge needs to be worth searching at `costS` from the end where the search began. */
export function getMinReachS(costS: number): number {
  return (Math.min(costS, APPROACH_DURATION_S) - REACH_MARGIN_S) / REACH_FACTOR;
}

/** Returns a tree in which the edges that can be on the last part of the trip are settled. */
export function searchApproach(trip: Trip, unprunedEdgeCount: number): SearchTree {
  const { graph, edgeCostsS, edgeReachS, destinations } = trip;
  const { edgeFirstTurn, turnEdge, turnDurationS } = graph.reverseTurns;
  const tree = getApproachTree(graph);
  const settleNextEdge = (): number | undefined => tree.settleNextEdge(APPROACH_DURATION_S);
  tree.clearLabels();
  destinations.forEach(({ edge }, index) => tree.setLabel(edge, toRootMarker(index), 0, 0));

  for (let edge = settleNextEdge(); edge !== undefined; edge = settleNextEdge()) {
    const minReachS = tree.labelCount < unprunedEdgeCount ? 0 : getMinReachS(tree.costsS[edge]);
    for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
      const previous = turnEdge[turn];
      if (edgeReachS[previous] < minReachS) continue;
      const costS = tree.costsS[edge] + turnDurationS[turn] + edgeCostsS[previous];
      if (tree.isImprovement(previous, costS)) tree.setLabel(previous, edge, costS, costS);
    }
  }
  return tree;
}
