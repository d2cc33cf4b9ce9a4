import type { Place } from '@darbak/core/api/search';
import { getRoutingPoint } from '@darbak/core/places';
import { createStop } from './planned-stop';
import { isAtPlace } from './trip-ends';
import { toWaypoint, type Waypoint } from './waypoints';

export const ROUND_ENDS = ['free', 'fixed', 'return'] as const;
type RoundEnd = (typeof ROUND_ENDS)[number];

export interface OrderProblem {
  /** The waypoints that may be visited in any order. */
  stops: Waypoint[];
  /** Absent when the trip may end at any of `stops`. */
  end?: Waypoint;
}

/** A destination at `origin` is the return of an earlier order, so it never becomes a stop. */
export function createOrderProblem(waypoints: Waypoint[], origin: Place, roundEnd: RoundEnd): OrderProblem {
  const earlier = waypoints.slice(0, -1);
  const last = waypoints[waypoints.length - 1];
  if (roundEnd === 'fixed') return { stops: earlier, end: last };

  const isReturn = !last.isStop && isAtPlace(getRoutingPoint(origin), last.place);
  const stops = isReturn ? earlier : waypoints.map(toWaypoint);
  if (roundEnd === 'free') return { stops };
  return { stops, end: isReturn ? last : { ...createStop(origin), isStop: false } };
}
