import { BucketQueue } from './bucket-queue';

export const NO_EDGE = -1;

/**
 * The labels and the queue of one direction of a search. A tree is reused, because clearing the few edges that a
 * search touched is much cheaper than allocating arrays for the whole graph. An edge whose label improves is queued
 * again, so costs are exact although the queue orders by whole seconds.
 */
export class SearchTree {
  readonly costsS: Float64Array;
  /** A negative parent marks a root; see `toRootMarker`. */
  readonly parents: Int32Array;
  /** The free-flow time of the path to each edge, without turns and penalties. Reach has the same metric. */
  readonly freeFlowS: Float32Array;
  labelCount = 0;
  private readonly labelledEdges: Uint32Array;
  private readonly queuedFlags: Uint8Array;
  private readonly queue = new BucketQueue();

  constructor(edgeCount: number) {
    this.costsS = new Float64Array(edgeCount).fill(Infinity);
    this.parents = new Int32Array(edgeCount);
    this.freeFlowS = new Float32Array(edgeCount);
    this.labelledEdges = new Uint32Array(edgeCount);
    this.queuedFlags = new Uint8Array(edgeCount);
  }

  listLabelledEdges(): Uint32Array {
    return this.labelledEdges.subarray(0, this.labelCount);
  }

  clearLabels(): void {
    for (let index = 0; index < this.labelCount; index++) this.costsS[this.labelledEdges[index]] = Infinity;
    this.labelCount = 0;
    this.queue.clearEntries();
  }

  setLabel(edge: number, parent: number, costS: number, priorityS: number): void {
    this.setCost(edge, costS);
    this.parents[edge] = parent;
    this.queuedFlags[edge] = 1;
    this.queue.pushEdge(edge, priorityS);
  }

  /** Keeps the search off `edge`, by a cost that no path improves. */
  excludeEdge(edge: number): void {
    this.setCost(edge, -Infinity);
  }

  /** Returns a lower bound on the priority of every queued edge. */
  getMinPriorityS(): number {
    return this.queue.isEmpty() ? Infinity : this.queue.getMinPriorityS();
  }

  /** Returns the next queued edge, or `NO_EDGE` once every edge up to `maxPriorityS` has been returned. */
  popEdge(maxPriorityS: number): number {
    const { queue, queuedFlags } = this;
    while (!queue.isEmpty() && queue.getMinPriorityS() <= maxPriorityS) {
      const edge = queue.popEdge();
      if (!queuedFlags[edge]) continue;
      queuedFlags[edge] = 0;
      return edge;
    }
    return NO_EDGE;
  }

  /** Returns `edge` and its ancestors, and the index that the last of them has in its root marker. */
  traceToRoot(edge: number): { edges: number[]; rootIndex: number } {
    const edges: number[] = [];
    let current = edge;
    for (; current >= 0; current = this.parents[current]) edges.push(current);
    return { edges, rootIndex: -1 - current };
  }

  private setCost(edge: number, costS: number): void {
    if (this.costsS[edge] === Infinity) this.labelledEdges[this.labelCount++] = edge;
    this.costsS[edge] = costS;
  }
}

/** Encodes the index of a departure or an arrival as a parent. */
export function toRootMarker(rootIndex: number): number {
  return -1 - rootIndex;
}
