import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { omit } from 'es-toolkit';
import { createStop, type PlannedStop } from './planned-stop';
import type { TripPlaces } from './trip-draft';

/** The end of one leg. `isStop` is false only for an ordinary destination, which has no number. */
export interface Waypoint extends PlannedStop {
  isStop: boolean;
}

export type WaypointFields = Pick<TripPlaces, 'stops' | 'destination' | 'finalStop'>;

export function toWaypoint(stop: PlannedStop): Waypoint {
  return { ...stop, isStop: true };
}

/** Returns the stops, then the destination. */
export function listWaypoints({ stops = [], destination, finalStop }: WaypointFields): Waypoint[] {
  return [...stops.map(toWaypoint), { ...createStop(destination, finalStop), isStop: finalStop !== undefined }];
}

/** The inverse of `listWaypoints`. `waypoints` must not be empty. */
export function toWaypointFields(waypoints: Waypoint[]): WaypointFields & { stops: PlannedStop[] } {
  const { place, isStop, ...details } = waypoints[waypoints.length - 1];
  return {
    stops: waypoints.slice(0, -1).map((waypoint) => omit(waypoint, ['isStop'])),
    destination: place,
    finalStop: isStop ? details : undefined,
  };
}

export function countStops({ stops = [], finalStop }: WaypointFields): number {
  return stops.length + (finalStop ? 1 : 0);
}

export function countFreeStops(trip: WaypointFields): number {
  return Math.max(0, MAX_STOP_COUNT - countStops(trip));
}

/** By default, `stops` follow the trip's last stop, so an ordinary destination stays the destination. */
export function insertStops(trip: WaypointFields, stops: PlannedStop[], index = countStops(trip)): WaypointFields {
  const waypoints = listWaypoints(trip);
  waypoints.splice(index, 0, ...stops.map(toWaypoint));
  return toWaypointFields(waypoints);
}

/** Returns a trip from the current position that ends at its last stop. `stops` must not be empty. */
export function createRound(stops: PlannedStop[]): TripPlaces {
  return {
    origin: null,
    ...toWaypointFields(stops.slice(0, MAX_STOP_COUNT).map(toWaypoint)),
    extraStops: stops.slice(MAX_STOP_COUNT),
  };
}
