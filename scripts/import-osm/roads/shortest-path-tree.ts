import FlatQueue from 'flatqueue';
import type { TurnTable } from '@functions/dataset/road-graph';

export interface ShortestPathTree {
  /** The time from the root to each edge, which includes that edge and excludes the root. */
  timesS: Float64Array;
  /** The root's parent is -1. */
  parents: Int32Array;
  /** Every edge, nearest first. */
  settledEdges: number[];
}

/** Runs Dijkstra's algorithm over the whole graph. With reverse turns, times are from each edge to the root. */
export function buildShortestPathTree(turns: TurnTable, edgeDurationsS: Float32Array, root: number): ShortestPathTree {
  const { edgeFirstTurn, turnEdge, turnDurationS } = turns;
  const timesS = new Float64Array(edgeDurationsS.length).fill(Infinity);
  const parents = new Int32Array(edgeDurationsS.length).fill(-1);
  const isSettled = new Uint8Array(edgeDurationsS.length);
  const settledEdges: number[] = [];
  const queue = new FlatQueue<number>();
  timesS[root] = 0;
  queue.push(root, 0);

  for (let edge = queue.pop(); edge !== undefined; edge = queue.pop()) {
    if (isSettled[edge]) continue;
    isSettled[edge] = 1;
    settledEdges.push(edge);
    for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
      const next = turnEdge[turn];
      const timeS = timesS[edge] + turnDurationS[turn] + edgeDurationsS[next];
      if (timeS >= timesS[next]) continue;
      timesS[next] = timeS;
      parents[next] = edge;
      queue.push(next, timeS);
    }
  }
  return { timesS, parents, settledEdges };
}
