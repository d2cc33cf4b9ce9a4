import { range } from 'es-toolkit';
import type { LandmarkTable } from '../dataset/landmark-table';

export const LANDMARK_UNIT_S = 0.25;

const ACTIVE_COLUMN_COUNT = 6;

/**
 * A lower bound on the time from any edge to a destination, which directs the A* search (the ALT technique).
 *
 * Each column of the table holds either the free-flow time to one landmark or the negated time from it. In both, by
 * the triangle inequality, a trip takes at least the value at its start minus the value at its end. No road is faster
 * than free flow, so the bound holds in any traffic.
 */
export class RemainingTimeBound {
  private readonly columns: Int32Array;
  private readonly destinationValues: Int32Array;

  constructor(
    private readonly table: LandmarkTable,
    originEdge: number,
    destinationEdges: number[],
  ) {
    const getValue = (edge: number, column: number): number => table.values[edge * table.columnCount + column];
    const bestColumns = range(table.columnCount)
      .map((column) => {
        const destinationValue = Math.max(...destinationEdges.map((edge) => getValue(edge, column)));
        return { column, destinationValue, bound: getValue(originEdge, column) - destinationValue };
      })
      .sort((first, second) => second.bound - first.bound)
      .slice(0, ACTIVE_COLUMN_COUNT);
    this.columns = Int32Array.from(bestColumns, ({ column }) => column);
    this.destinationValues = Int32Array.from(bestColumns, ({ destinationValue }) => destinationValue);
  }

  getBoundS(edge: number): number {
    const { columns, destinationValues, table } = this;
    const rowStart = edge * table.columnCount;
    let bound = 0;
    for (let index = 0; index < ACTIVE_COLUMN_COUNT; index++) {
      bound = Math.max(bound, table.values[rowStart + columns[index]] - destinationValues[index]);
    }
    return bound * LANDMARK_UNIT_S;
  }
}
