import { PUBLIC_ZONE } from '../../dataset/road-graph';
import type { CostedTurns } from './base-costs';
import type { RemainingCostBound } from './landmarks';
import { NO_EDGE, toRootMarker, type SearchTree } from './search-tree';
import type { Network } from './trip';

/** Each end of a trip has this many edges searched whatever their reach, which in open country covers a wide area. */
export const UNPRUNED_EDGE_COUNT = 1000;
/** The last part of a trip, in free-flow time, whose streets are found from the destination. */
export const APPROACH_S = 450;
/** These two cover the error of the sampled reach. */
const REACH_FACTOR = 1.1;
const REACH_MARGIN_S = 45;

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

  /** Labels the edges that follow `edge`, which itself gets no label. `costS` includes `edge`. */
  addRoot(edge: number, rootIndex: number, costS: number): void {
    const { tree } = this;
    const { turns, bound } = this.rules;
    for (let turn = turns.edgeFirstTurn[edge]; turn < turns.edgeFirstTurn[edge + 1]; turn++) {
      const next = turns.turnEdge[turn];
      const nextCostS = costS + turns.turnDurationS[turn];
      if (nextCostS >= tree.costsS[next] || !this.isOpenZone(this.network.graph.edgeZone[next])) continue;
      tree.setLabel(next, toRootMarker(rootIndex), nextCostS, nextCostS + (bound?.getBoundS(next) ?? 0));
      tree.freeFlowS[next] = 0;
    }
  }

  /** Grows the tree up to `maxPriorityS`, or until it has `maxLabelCount` labels. This loop is most of a request. */
  extendTree(maxPriorityS: number, maxLabelCount = Infinity): void {
    const { tree } = this;
    const { costsS, freeFlowS } = tree;
    const { graph, edgeCosts, edgeReachS } = this.network;
    const { edgeFreeFlowS, edgeZone } = graph;
    const { turns, unprunedEdgeCount, unprunedFlags, maxFreeFlowS, bound } = this.rules;
    const { edgeFirstTurn, turnEdge, turnDurationS } = turns;

    while (tree.labelCount < maxLabelCount) {
      const edge = tree.popEdge(maxPriorityS);
      if (edge === NO_EDGE) return;
      const endFreeFlowS = freeFlowS[edge] + edgeFreeFlowS[edge];
      const isPruning = tree.labelCount >= unprunedEdgeCount;
      if (isPruning && endFreeFlowS > maxFreeFlowS) continue;
      const minReachS = isPruning ? (Math.min(endFreeFlowS, APPROACH_S) - REACH_MARGIN_S) / REACH_FACTOR : 0;

      const endCostS = costsS[edge] + edgeCosts.getCostS(edge);
      const endTurn = edgeFirstTurn[edge + 1];
      for (let turn = edgeFirstTurn[edge]; turn < endTurn; turn++) {
        const next = turnEdge[turn];
        if (edgeReachS[next] < minReachS && (unprunedFlags === null || unprunedFlags[next] === 0)) continue;
        const nextCostS = endCostS + turnDurationS[turn];
        if (nextCostS >= costsS[next] || !this.isOpenZone(edgeZone[next])) continue;
        tree.setLabel(next, edge, nextCostS, bound === null ? nextCostS : nextCostS + bound.getBoundS(next));
        freeFlowS[next] = endFreeFlowS;
      }
    }
  }

  private isOpenZone(zone: number): boolean {
    return zone === PUBLIC_ZONE || this.rules.openZones.has(zone);
  }
}
