import FlatQueue from 'flatqueue';

/**
 * The labels and the queue of one direction of a search. It is allocated once per graph and reused, because clearing
 * the few edges that a search touched is much cheaper than allocating arrays for the whole graph.
 */
export class SearchTree {
  readonly costsS: Float64Array;
  /** A negative parent marks a root; see `toRootMarker`. */
  readonly parents: Int32Array;
  private readonly settledFlags: Uint8Array;
  private readonly queue = new FlatQueue<number>();
  private readonly labelledEdges: number[] = [];

  constructor(edgeCount: number) {
    this.costsS = new Float64Array(edgeCount).fill(Infinity);
    this.parents = new Int32Array(edgeCount);
    this.settledFlags = new Uint8Array(edgeCount);
  }

  get labelCount(): number {
    return this.labelledEdges.length;
  }

  clearLabels(): void {
    for (const edge of this.labelledEdges) {
      this.costsS[edge] = Infinity;
      this.settledFlags[edge] = 0;
    }
    this.labelledEdges.length = 0;
    this.queue.clear();
  }

  isSettled(edge: number): boolean {
    return this.settledFlags[edge] === 1;
  }

  isImprovement(edge: number, costS: number): boolean {
    return costS < this.costsS[edge] && !this.isSettled(edge);
  }

  setLabel(edge: number, parent: number, costS: number, priority: number): void {
    if (this.costsS[edge] === Infinity) this.labelledEdges.push(edge);
    this.costsS[edge] = costS;
    this.parents[edge] = parent;
    this.queue.push(edge, priority);
  }

  /** Settles and returns the edge with the lowest priority, unless that priority exceeds `maxPriority`. */
  settleNextEdge(maxPriority: number): number | undefined {
    while ((this.queue.peekValue() ?? Infinity) <= maxPriority) {
      const edge = this.queue.pop();
      if (edge === undefined) break;
      if (this.isSettled(edge)) continue;
      this.settledFlags[edge] = 1;
      return edge;
    }
    return undefined;
  }

  /** Returns `edge` and its ancestors, and the index that the last of them has in its root marker. */
  traceToRoot(edge: number): { edges: number[]; rootIndex: number } {
    const edges: number[] = [];
    let current = edge;
    for (; current >= 0; current = this.parents[current]) edges.push(current);
    return { edges, rootIndex: -1 - current };
  }
}

/** Encodes the index of an origin or destination position as a parent. */
export function toRootMarker(rootIndex: number): number {
  return -1 - rootIndex;
}
