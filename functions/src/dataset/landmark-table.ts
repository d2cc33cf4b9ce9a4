export const LANDMARK_UNIT_S = 0.25;

/** Free-flow costs between every edge and a few distant edges. See routing/path-search/landmarks.ts. */
export interface LandmarkTable {
  columnCount: number;
  /** One row of `columnCount` values per edge, in units of `LANDMARK_UNIT_S`. */
  values: Uint16Array;
}
