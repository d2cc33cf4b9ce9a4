import { memoize } from 'es-toolkit';
import type { EdgePath } from '../dataset/edge-path';
import type { RoadGraph } from '../dataset/road-graph';
import { CLOSURE_PENALTY_S } from './edge-costs';
import { RemainingTimeBound } from './landmarks';
import { getMinReachS, searchApproach, UNPRUNED_EDGE_COUNT } from './reach-pruning';
import { SearchTree, toRootMarker } from './search-tree';
import type { Trip } from './trip';

export interface CostedPath extends EdgePath {
  costS: number;
}

const getForwardTree = memoize((graph: RoadGraph) => new SearchTree(graph.edgeLink.length));

/**
 * An edge-based A* search from the origin, which skips streets that are too far from both ends to be on the way. The
 * cost of an edge in its tree is the cost of reaching that edge's start.
 */
export class ForwardSearch {
  readonly tree: SearchTree;
  private readonly approach: SearchTree;
  private readonly remainingTime: RemainingTimeBound;

  constructor(
    readonly trip: Trip,
    private readonly unprunedEdgeCount: number,
  ) {
    const { graph, landmarks, edgeCostsS, origins, destinations } = trip;
    const destinationEdges = destinations.map(({ edge }) => edge);
    this.remainingTime = new RemainingTimeBound(landmarks, origins[0].edge, destinationEdges);
    this.approach = searchApproach(trip, unprunedEdgeCount);
    this.tree = getForwardTree(graph);
    this.tree.clearLabels();
    // The origin's own edge gets no label, so a destination behind the origin is reached by going around the block.
    origins.forEach(({ edge, fraction }, index) =>
      this.relaxTurns(edge, toRootMarker(index), (1 - fraction) * edgeCostsS[edge]),
    );
  }

  findFastestPath(): CostedPath {
    const { tree, trip } = this;
    let best = this.findSingleEdgePath();
    for (let edge = tree.settleNextEdge(best.costS); edge !== undefined; edge = tree.settleNextEdge(best.costS)) {
      for (const destination of trip.destinations) {
        if (destination.edge !== edge) continue;
        const costS = tree.costsS[edge] + destination.fraction * trip.edgeCostsS[edge];
        if (costS < best.costS) best = { ...this.getPathTo(edge), endFraction: destination.fraction, costS };
      }
      this.relaxTurns(edge, edge, tree.costsS[edge] + trip.edgeCostsS[edge]);
    }
    return best;
  }

  /** Grows the tree over the roads that a path of up to `maxCostS` could use. */
  extendTree(maxCostS: number): void {
    const { tree, trip } = this;
    for (let edge = tree.settleNextEdge(maxCostS); edge !== undefined; edge = tree.settleNextEdge(maxCostS)) {
      this.relaxTurns(edge, edge, tree.costsS[edge] + trip.edgeCostsS[edge]);
    }
  }

  getPathTo(edge: number): Omit<EdgePath, 'endFraction'> {
    const { edges, rootIndex } = this.tree.traceToRoot(edge);
    const origin = this.trip.origins[rootIndex];
    return { edges: [origin.edge, ...edges.reverse()], startFraction: origin.fraction };
  }

  private relaxTurns(edge: number, parent: number, costAtEndS: number): void {
    const { approach, tree, trip, remainingTime } = this;
    const { edgeFirstTurn, turnEdge, turnDurationS } = trip.graph.turns;
    const minReachS = tree.labelCount < this.unprunedEdgeCount ? 0 : getMinReachS(costAtEndS);
    for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
      const next = turnEdge[turn];
      const costS = costAtEndS + turnDurationS[turn];
      const isOnTheWay = trip.edgeReachS[next] >= minReachS || approach.isSettled(next);
      if (isOnTheWay && tree.isImprovement(next, costS)) {
        tree.setLabel(next, parent, costS, costS + remainingTime.getBoundS(next));
      }
    }
  }

  /** Returns the path to a destination that is ahead on the origin's own edge, or else a path of infinite cost. */
  private findSingleEdgePath(): CostedPath {
    const { origins, destinations, edgeCostsS } = this.trip;
    for (const { edge, fraction: startFraction } of origins) {
      const destination = destinations.find((other) => other.edge === edge && other.fraction >= startFraction);
      if (!destination) continue;
      const costS = (destination.fraction - startFraction) * edgeCostsS[edge];
      return { edges: [edge], startFraction, endFraction: destination.fraction, costS };
    }
    return { edges: [], startFraction: 0, endFraction: 0, costS: Infinity };
  }
}

export function searchFastestPath(
  trip: Trip,
  unprunedEdgeCount = UNPRUNED_EDGE_COUNT,
): { search: ForwardSearch; fastest: CostedPath } {
  const search = new ForwardSearch(trip, unprunedEdgeCount);
  const fastest = search.findFastestPath();
  // Reach is an estimate, so a trip counts as blocked only after a search of every street.
  const isBlocked = fastest.costS >= CLOSURE_PENALTY_S;
  return isBlocked && unprunedEdgeCount < Infinity ? searchFastestPath(trip, Infinity) : { search, fastest };
}
