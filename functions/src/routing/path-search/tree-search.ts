import { PUBLIC_ZONE } from '../../dataset/road-graph';
import type { CostedTurns } from './base-costs';
import type { RemainingCostBound } from './landmarks';
import { NO_EDGE, type SearchTree } from './search-tree';
import type { Network } from './trip';

/** Each end of a trip has this many edges searched whatever their reach, which in open country covers a wide area. */
export const UNPRUNED_EDGE_COUNT = 1000;
/** The last part of a trip, in free-flow time, whose streets are found from the destination. */
export const APPROACH_S = 500;
/** These two cover the error of the sampled reach. */
const REACH_FACTOR = 1.5;
const REACH_MARGIN_S = 60;

export interface SearchRules {
  /** Reverse turns make the search run backwards. */
  turns: CostedTurns;
  /** The compounds that may be entered. */
  openZones: Set<number>;
  unprunedEdgeCount: number;
  unprunedFlags: Uint8Array | null;
  /** No path is continued beyond this free-flow time. */
  maxFreeFlowS: number;
  /** Makes the search A*. */
  bound: RemainingCostBound | null;
}

/**
 * An edge-based Dijkstra search that skips a street once it is farther from the start than the street's reach. The
 * cost of an edge in its tree excludes the edge itself.
 */
export class TreeSearch {
  constructor(
    protected readonly network: Network,
    readonly tree: SearchTree,
    private readonly rules: SearchRules,
  ) {
    tree.clearLabels();
  }

  /** Grows the tree up to `maxPriorityS`, or until it has `maxLabelCount` labels. */
  extendTree(maxPriorityS: number, maxLabelCount = Infinity): void {
    const { tree } = this;
    const { edgeCosts, graph } = this.network;
    while (tree.labelCount < maxLabelCount) {
      const edge = tree.popEdge(maxPriorityS);
      if (edge === NO_EDGE) return;
      const costS = tree.costsS[edge] + edgeCosts.getCostS(edge);
      this.relaxTurns(edge, edge, costS, tree.freeFlowS[edge] + graph.edgeFreeFlowS[edge]);
    }
  }

  /** Labels the edges that follow `edge`. `costS` and `freeFlowS` include `edge`. */
  relaxTurns(edge: number, parent: number, costS: number, freeFlowS: number): void {
    const { tree } = this;
    const { graph, edgeReachS } = this.network;
    const { turns, openZones, unprunedEdgeCount, unprunedFlags, maxFreeFlowS, bound } = this.rules;
    const isPruning = tree.labelCount >= unprunedEdgeCount;
    if (isPruning && freeFlowS > maxFreeFlowS) return;
    const minReachS = isPruning ? (Math.min(freeFlowS, APPROACH_S) - REACH_MARGIN_S) / REACH_FACTOR : 0;

    const { edgeFirstTurn, turnEdge, turnDurationS } = turns;
    const endTurn = edgeFirstTurn[edge + 1];
    for (let turn = edgeFirstTurn[edge]; turn < endTurn; turn++) {
      const next = turnEdge[turn];
      if (edgeReachS[next] < minReachS && !unprunedFlags?.[next]) continue;
      const nextCostS = costS + turnDurationS[turn];
      if (nextCostS >= tree.costsS[next]) continue;
      if (graph.edgeZone[next] !== PUBLIC_ZONE && !openZones.has(graph.edgeZone[next])) continue;
      tree.setLabel(next, parent, nextCostS, bound ? nextCostS + bound.getBoundS(next) : nextCostS);
      tree.freeFlowS[next] = freeFlowS;
    }
  }
}
