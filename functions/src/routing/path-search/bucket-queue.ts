const INITIAL_CAPACITY = 1 << 14;
/** Entries are numbered from 1, so that a zeroed array holds empty lists. */
const NO_ENTRY = 0;

function growArray(array: Int32Array, minLength: number): Int32Array {
  const grown = new Int32Array(2 * minLength);
  grown.set(array);
  return grown;
}

/**
 * A priority queue of edges with one linked list per whole second (Dial's algorithm). It halves the time of a search
 * compared with a binary heap. Edges whose priorities lie in the same second are popped in any order.
 */
export class BucketQueue {
  private bucketFirstEntry: Int32Array = new Int32Array(INITIAL_CAPACITY);
  private entryEdge: Int32Array = new Int32Array(INITIAL_CAPACITY);
  private entryNext: Int32Array = new Int32Array(INITIAL_CAPACITY);
  private pushCount = 0;
  private popCount = 0;
  /** No entry lies outside these two buckets. */
  private minBucket = 0;
  private maxBucket = 0;

  /** `priorityS` must be finite and above -1. */
  pushEdge(edge: number, priorityS: number): void {
    const bucket = priorityS | 0;
    const entry = ++this.pushCount;
    if (bucket >= this.bucketFirstEntry.length) this.bucketFirstEntry = growArray(this.bucketFirstEntry, bucket);
    if (entry === this.entryEdge.length) {
      this.entryEdge = growArray(this.entryEdge, entry);
      this.entryNext = growArray(this.entryNext, entry);
    }
    this.entryEdge[entry] = edge;
    this.entryNext[entry] = this.bucketFirstEntry[bucket];
    this.bucketFirstEntry[bucket] = entry;
    if (bucket < this.minBucket) this.minBucket = bucket;
    if (bucket > this.maxBucket) this.maxBucket = bucket;
  }

  isEmpty(): boolean {
    return this.popCount === this.pushCount;
  }

  /** Returns the lowest priority, rounded down. The queue must not be empty. */
  getMinPriorityS(): number {
    while (this.bucketFirstEntry[this.minBucket] === NO_ENTRY) this.minBucket++;
    return this.minBucket;
  }

  /** The queue must not be empty. */
  popEdge(): number {
    const bucket = this.getMinPriorityS();
    const entry = this.bucketFirstEntry[bucket];
    this.bucketFirstEntry[bucket] = this.entryNext[entry];
    this.popCount++;
    return this.entryEdge[entry];
  }

  clearEntries(): void {
    this.bucketFirstEntry.fill(NO_ENTRY, this.minBucket, this.maxBucket + 1);
    this.pushCount = this.popCount = this.minBucket = this.maxBucket = 0;
  }
}
