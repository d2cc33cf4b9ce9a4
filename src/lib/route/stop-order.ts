import type { Place } from '@darbak/core/api/search';
import { areConnected } from '@darbak/core/cities';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { maxBy, partition, sortBy } from 'es-toolkit';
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

/**
 * Returns up to `maxCount` of `stops`, and the rest. The rest are those around the stop farthest from `origin`, so that
 * the two rounds cover different areas, and any in a city that no road leads to.
 */
export function splitRound(stops: Waypoint[], origin: LatLng, maxCount: number): [Waypoint[], Waypoint[]] {
  const [connected, unconnected] = partition(stops, ({ place }) => areConnected(origin, place));
  const farthest = maxBy(connected, ({ place }) => getDistanceM(origin, place))?.place ?? origin;
  const sorted = sortBy(connected, [({ place }) => -getDistanceM(farthest, place)]);
  return [sorted.slice(0, maxCount), [...sorted.slice(maxCount), ...unconnected]];
}
