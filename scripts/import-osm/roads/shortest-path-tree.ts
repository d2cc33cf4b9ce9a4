import type { CostedTurns } from '@functions/routing/path-search/base-costs';
import { BucketQueue } from '@functions/routing/path-search/bucket-queue';

export interface ShortestPathTree {
  /** The time from the root to each edge, which includes that edge and excludes the root. */
  timesS: Float64Array;
  /** The root's parent is -1. */
  parents: Int32Array;
  /** Every edge, each after its parent. */
  settledEdges: Uint32Array;
}

/** The arrays of one tree at a time. An import builds hundreds of trees, and new arrays for each would fill its memory. */
interface TreeBuffers extends ShortestPathTree {
  settledFlags: Uint8Array;
  queue: BucketQueue;
}

export function createTreeBuffers(edgeCount: number): TreeBuffers {
  return {
    timesS: new Float64Array(edgeCount),
    parents: new Int32Array(edgeCount),
    settledEdges: new Uint32Array(edgeCount),
    settledFlags: new Uint8Array(edgeCount),
    queue: new BucketQueue(),
  };
}

/**
 * Runs Dijkstra's algorithm over the whole graph. With reverse turns, times are from each edge to the root. Of two
 * paths that reach an edge within the same second, either may be kept. The tree is valid until `buffers` is reused.
 */
export function buildShortestPathTree(
  turns: CostedTurns,
  edgeDurationsS: Float32Array,
  root: number,
  buffers: TreeBuffers,
): ShortestPathTree {
  const { edgeFirstTurn, turnEdge, turnDurationS } = turns;
  const { timesS, parents, settledEdges, settledFlags, queue } = buffers;
  timesS.fill(Infinity);
  parents.fill(-1);
  settledFlags.fill(0);
  let settledCount = 0;
  timesS[root] = 0;
  queue.clearEntries();
  queue.pushEdge(root, 0);

  while (!queue.isEmpty()) {
    const edge = queue.popEdge();
    if (settledFlags[edge]) continue;
    settledFlags[edge] = 1;
    settledEdges[settledCount++] = edge;
    const edgeTimeS = timesS[edge];
    const endTurn = edgeFirstTurn[edge + 1];
    for (let turn = edgeFirstTurn[edge]; turn < endTurn; turn++) {
      const next = turnEdge[turn];
      const timeS = edgeTimeS + turnDurationS[turn] + edgeDurationsS[next];
      if (timeS >= timesS[next] || settledFlags[next]) continue;
      timesS[next] = timeS;
      parents[next] = edge;
      queue.pushEdge(next, timeS);
    }
  }
  return { timesS, parents, settledEdges: settledEdges.subarray(0, settledCount) };
}
