/** Where segments lie: each one's midpoint and its direction of travel there. Unlike ids, keys outlive an import. */
export interface SegmentKeys {
  lat: Float32Array;
  lng: Float32Array;
  bearingDeg: Float32Array;
}

/** One region's traffic segments. A load of 1 means that a segment slows down as much as its city on average. */
export interface SegmentTable extends SegmentKeys {
  firstSegmentId: number;
  freeFlowKmh: Uint8Array;
  lengthM: Float32Array;
  /** The graph's turn durations for a car that drives the whole segment and takes the quickest way on. */
  turnDurationS: Float32Array;
  morningLoad: Float32Array;
  eveningLoad: Float32Array;
}
