/** Free-flow times between every edge and a few distant edges. See routing/landmarks.ts. */
export interface LandmarkTable {
  columnCount: number;
  /** One row of `columnCount` values per edge. */
  values: Uint16Array;
}
