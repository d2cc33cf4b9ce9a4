import type { EdgePath } from '../../dataset/edge-path';
import { getBaseCosts } from './base-costs';
import type { ForwardSearch } from './forward-search';
import type { SearchBuffers } from './search-buffers';
import { NO_EDGE, toRootMarker } from './search-tree';
import type { Trip } from './trip';

/**
 * Finds paths of up to `maxCostS`, cheapest first, by the plateau method. A plateau is a stretch that lies both in the
 * tree of fastest paths from the origin and in the tree of fastest paths to the destination. A path through a long
 * plateau has no pointless detour. The backward search stays inside the forward tree, whose costs are its exact bound.
 */
export class PlateauSearch {
  constructor(
    private readonly trip: Trip,
    private readonly forward: ForwardSearch,
    private readonly buffers: SearchBuffers,
    private readonly maxCostS: number,
  ) {
    buffers.backwardTree.clearLabels();
    trip.arrivals.forEach(({ edge, fraction }, index) =>
      this.relaxEdge(edge, toRootMarker(index), fraction * trip.network.edgeCosts.getCostS(edge), 0),
    );
  }

  findNextPath(minPlateauS: number): EdgePath | null {
    const { graph, edgeCosts } = this.trip.network;
    const { backwardTree: tree, forwardTree, plateauDurationsS } = this.buffers;
    const { edgeFirstTurn, turnEdge, turnDurationS: turnCostsS } = getBaseCosts(graph).reverseTurns;
    const { turnDurationS } = graph.reverseTurns;

    for (let edge = tree.popEdge(Infinity); edge !== NO_EDGE; edge = tree.popEdge(Infinity)) {
      for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
        const previous = turnEdge[turn];
        if (forwardTree.costsS[previous] === Infinity) continue;
        const edgeCostS = edgeCosts.getCostS(previous);
        const isOnPlateau = forwardTree.parents[edge] === previous;
        const plateauS = isOnPlateau ? plateauDurationsS[edge] + turnDurationS[turn] + edgeCostS : 0;
        this.relaxEdge(previous, edge, tree.costsS[edge] + turnCostsS[turn] + edgeCostS, plateauS);
      }
      const next = tree.parents[edge];
      const completesPlateau = plateauDurationsS[edge] > minPlateauS && plateauDurationsS[next] <= minPlateauS;
      if (completesPlateau) return this.getPathThrough(edge, next);
    }
    return null;
  }

  private relaxEdge(edge: number, parent: number, costS: number, plateauS: number): void {
    const { backwardTree, forwardTree, plateauDurationsS } = this.buffers;
    const totalCostS = forwardTree.costsS[edge] + costS;
    if (totalCostS > this.maxCostS || costS >= backwardTree.costsS[edge]) return;
    backwardTree.setLabel(edge, parent, costS, totalCostS);
    plateauDurationsS[edge] = plateauS;
  }

  private getPathThrough(edge: number, next: number): EdgePath {
    const { edges, startFraction } = this.forward.getPathTo(edge);
    const tail = this.buffers.backwardTree.traceToRoot(next);
    return { edges: edges.concat(tail.edges), startFraction, endFraction: this.trip.arrivals[tail.rootIndex].fraction };
  }
}
