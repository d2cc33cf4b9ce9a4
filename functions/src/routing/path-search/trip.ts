import type { LandmarkTable } from '../../dataset/landmark-table';
import type { RoadGraph } from '../../dataset/road-graph';
import type { EdgePosition } from '../../dataset/snapping';
import type { EdgeCosts } from './edge-costs';

/** The roads as a search sees them at one time. */
export interface Network {
  graph: RoadGraph;
  landmarks: LandmarkTable;
  edgeCosts: EdgeCosts;
  edgeReachS: Uint16Array;
}

/** One way to start a trip. The search makes its first choice at the end of the last of `edges`. */
export interface Departure {
  edges: number[];
  startFraction: number;
  /** The time that turning around takes before the car enters the first edge. */
  turnDurationS: number;
  /** How much more the earlier legs cost with this departure than with the cheapest. */
  priorCostS?: number;
}

export type Arrival = Pick<EdgePosition, 'edge' | 'fraction'>;

/** The input of a search for one leg, which may use any of `departures` and any of `arrivals`. */
export interface Trip {
  network: Network;
  departures: Departure[];
  arrivals: Arrival[];
}

export function toDeparture({ edge, fraction }: Arrival): Departure {
  return { edges: [edge], startFraction: fraction, turnDurationS: 0 };
}
