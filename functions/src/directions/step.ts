import type { Maneuver, ManeuverType, Side } from '@darbak/core/maneuver';
import type { Road } from '../dataset/road-graph';
import type { Junction } from './junctions';

export interface StepManeuver extends Maneuver {
  type: Exclude<ManeuverType, 'depart' | 'stop' | 'arrive'>;
}

/** One thing that the driver must do, which may span several junctions. */
export interface Step extends StepManeuver {
  first: Junction;
  last: Junction;
  exitNumber?: string | null;
  /** The destination on the sign above the branch to take. */
  signedDestination?: string | null;
  /** Counts from 1. Absent when the trip ends on the roundabout. */
  roundaboutExit?: number;
  exitAngleDeg?: number;
  /** The sides to keep to at the forks that were joined to this step. */
  laterSides?: Side[];
  target?: Target;
}

/** The named road that a step leads to. */
export interface Target {
  road: Road;
  /** False when other roads or turns lie before it. */
  isDirect: boolean;
}

const TURN_TYPES: ManeuverType[] = ['slight-turn', 'turn', 'sharp-turn'];
const BRANCH_TYPES: ManeuverType[] = ['fork', 'ramp', 'exit', 'service-road', 'main-road'];

export function isTurn({ type }: Maneuver): boolean {
  return TURN_TYPES.includes(type);
}

/** True for a choice between roads that lead on in nearly the same direction. */
export function isBranch({ type }: Maneuver): boolean {
  return BRANCH_TYPES.includes(type);
}
