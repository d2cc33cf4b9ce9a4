import type { Route } from '@darbak/core/api/route';
import { isEqual } from 'es-toolkit';
import { countReachedStops, createLegGuidance, listUnreachedStops, replaceStops } from '@/lib/navigation/guided-trip';
import { switchRoute } from '@/lib/navigation/state-machine';
import { getStopKey, updateLegs, type AssignedLegs } from '@/lib/navigation/trip-stops';
import { updateTrip, type ActiveTrip } from './use-navigation';

/** True when a route that was requested for `earlier` still leads through the stops of `trip`. */
export function hasSameStops(earlier: ActiveTrip, trip: ActiveTrip): boolean {
  const describeStops = ({ destination, state }: ActiveTrip): unknown[] => [
    destination,
    state.stops.map(getStopKey),
    countReachedStops(state),
    state.status === 'arrived',
  ];
  return isEqual(describeStops(earlier), describeStops(trip));
}

/** `legs` lead from the car through the stops that it has not reached. It was at their start at `plannedAtMs`. */
export function adoptLegs(trip: ActiveTrip, { firstLeg, stops }: AssignedLegs, plannedAtMs: number): void {
  const reachedStops = trip.state.stops.slice(0, countReachedStops(trip.state));
  const lastReached = reachedStops.pop();
  if (lastReached) {
    return updateTrip(replaceStops(trip, [...reachedStops, { ...lastReached, onwardLeg: firstLeg }, ...stops]));
  }
  const guidance = createLegGuidance(firstLeg, stops, trip.destination);
  const switchedTrip = { ...trip, route: firstLeg, guidance, state: switchRoute(trip.state, plannedAtMs) };
  updateTrip({ ...replaceStops(switchedTrip, stops), detour: null, hasRerouteFailed: false });
}

/** `route` leads through the same stops as `trip` does, and may end at any of them. */
export function adoptRoute(trip: ActiveTrip, route: Route, plannedAtMs: number): void {
  adoptLegs(trip, updateLegs(route, listUnreachedStops(trip.state)), plannedAtMs);
}
