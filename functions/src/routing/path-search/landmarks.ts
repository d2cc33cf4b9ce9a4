import { clamp, range } from 'es-toolkit';
import { LANDMARK_UNIT_S } from '../../dataset/landmark-table';
import type { SearchTree } from './search-tree';
import type { Network } from './trip';

const ACTIVE_COLUMN_COUNT = 6;
const MAX_SCALE = 2;

/**
 * A lower bound on the cost from the start of any edge to a destination, which directs the A* search.
 *
 * Near the destination, a backward search gives the exact cost. Elsewhere, landmarks (the ALT technique) bound the
 * cost to that search's perimeter. Each column of their table holds either the free-flow cost to one landmark or the
 * negated cost from it. In both, by the triangle inequality, a trip costs at least the value at its start minus the
 * value at its end. No road is faster than free flow, so the bound holds in any traffic. The perimeter adds what no
 * trip can avoid, such as a closure at the destination, which would otherwise make A* search the whole region.
 */
export class RemainingCostBound {
  private readonly values: Uint16Array;
  private readonly columnCount: number;
  private unitS = LANDMARK_UNIT_S;
  private readonly exactRadiusS: number;
  private readonly columns: Int32Array;
  /** By active column, the value that a trip's end counts as. */
  private readonly endValues: Int32Array;

  /** Nothing may have been pruned from `approachTree` yet. */
  constructor(
    private readonly network: Network,
    private readonly approachTree: SearchTree,
    originEdge: number,
  ) {
    const { values, columnCount } = network.landmarks;
    this.values = values;
    this.columnCount = columnCount;
    this.exactRadiusS = approachTree.getMinPriorityS();
    const endValues = new Float64Array(columnCount).fill(-Infinity);
    for (const edge of approachTree.listLabelledEdges()) {
      if (approachTree.costsS[edge] < this.exactRadiusS) continue;
      const remainingValue = this.getApproachCostS(edge) / LANDMARK_UNIT_S;
      for (let column = 0; column < columnCount; column++) {
        endValues[column] = Math.max(endValues[column], values[edge * columnCount + column] - remainingValue);
      }
    }

    const getOriginBound = (column: number): number => values[originEdge * columnCount + column] - endValues[column];
    const columns = range(columnCount).sort((first, second) => getOriginBound(second) - getOriginBound(first));
    this.columns = new Int32Array(columns.slice(0, ACTIVE_COLUMN_COUNT));
    this.endValues = this.columns.map((column) => Math.ceil(endValues[column]));
  }

  /** Returns whole seconds. */
  getBoundS(edge: number): number {
    if (this.approachTree.costsS[edge] < this.exactRadiusS) return this.getApproachCostS(edge) | 0;
    const { columns, endValues, values } = this;
    const rowStart = edge * this.columnCount;
    let bound = 0;
    for (let index = 0; index < columns.length; index++) {
      const excess = values[rowStart + columns[index]] - endValues[index] - bound;
      // Math.max without a branch, which the processor would often mispredict.
      bound += excess & ~(excess >> 31);
    }
    return (bound * this.unitS) | 0;
  }

  /** Multiplies later results by `scale`, up to `MAX_SCALE`. Above 1, they are estimates and no longer bounds. */
  setScale(scale: number): void {
    this.unitS = LANDMARK_UNIT_S * clamp(scale, 1, MAX_SCALE);
  }

  private getApproachCostS(edge: number): number {
    return this.approachTree.costsS[edge] + this.network.edgeCosts.getCostS(edge);
  }
}
