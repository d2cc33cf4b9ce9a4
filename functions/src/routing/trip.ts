import type { LandmarkTable } from '../dataset/landmark-table';
import type { RoadGraph } from '../dataset/road-graph';
import type { EdgePosition } from '../dataset/snapping';

/** The input of a route search. */
export interface Trip {
  graph: RoadGraph;
  landmarks: LandmarkTable;
  edgeCostsS: Float32Array;
  edgeReachS: Uint16Array;
  origins: EdgePosition[];
  destinations: EdgePosition[];
}
