/** One region's traffic segments. A load of 1 means that a segment slows down as much as its city on average. */
export interface SegmentTable {
  firstSegmentId: number;
  freeFlowKmh: Uint8Array;
  morningLoad: Float32Array;
  eveningLoad: Float32Array;
  /** Midpoints. */
  lat: Float32Array;
  lng: Float32Array;
}
