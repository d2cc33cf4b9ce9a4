import { decodePolyline } from '@darbak/core/polyline';
import { createLegGuidance, replaceStops, type GuidedTrip } from './guided-trip';
import { createEmptyLeg, joinLegs } from './legs';
import { DEPARTURE_ANNOUNCED, type NavigationState } from './navigation-state';
import { createMatch } from './route-matching';
import { isNextAtSameAddress, type StopOutcome } from './trip-stops';

export interface StopRemoval {
  /** Into `state.stops`. */
  index: number;
  outcome: StopOutcome;
  /** True when the car has already left the stop, so that it may be anywhere along the onward leg. */
  hasDrivenOn: boolean;
}

function startOnwardLeg(state: NavigationState, hasDrivenOn: boolean, nowMs: number): NavigationState {
  return {
    ...state,
    instructionIndex: 1,
    offsetM: 0,
    match: createMatch(0, hasDrivenOn ? state.match.timeMs : nowMs),
    approachDistanceM: hasDrivenOn ? null : Infinity,
    deviatedAtMs: null,
    drivenAtMs: null,
    announced: null,
  };
}

function removeFirstStop(trip: GuidedTrip, hasDrivenOn: boolean, nowMs: number): GuidedTrip {
  const [stop, ...stops] = trip.state.stops;
  const state = { ...trip.state, stops };
  if (stops.length === 0 && (trip.isRound || (state.visit && isNextAtSameAddress(stop)))) {
    return { ...trip, state: { ...state, status: 'arrived', visit: null } };
  }

  const route = state.visit ? stop.onwardLeg : joinLegs(trip.route, stop.onwardLeg);
  const onwardTrip = { ...trip, route, guidance: createLegGuidance(route, stops, trip.destination) };
  if (!state.visit) return { ...onwardTrip, state: { ...state, announced: DEPARTURE_ANNOUNCED } };
  const onwardState = startOnwardLeg(state, hasDrivenOn, nowMs);
  if (isNextAtSameAddress(stop)) return { ...onwardTrip, state: onwardState };
  return { ...onwardTrip, state: { ...onwardState, status: 'onRoute', visit: null } };
}

function removeLaterStop(trip: GuidedTrip, index: number): GuidedTrip {
  const { stops } = trip.state;
  const previous = stops[index - 1];
  const onwardLeg =
    trip.isRound && index === stops.length - 1
      ? createEmptyLeg(index === 1 ? trip.route : stops[index - 2].onwardLeg)
      : joinLegs(previous.onwardLeg, stops[index].onwardLeg);
  return replaceStops(trip, [...stops.slice(0, index - 1), { ...previous, onwardLeg }, ...stops.slice(index + 1)]);
}

/** Makes a remaining stop a past one. It needs no server: the route still leads through a stop that was not reached. */
export function removeStop(trip: GuidedTrip, { index, outcome, hasDrivenOn }: StopRemoval, nowMs: number): GuidedTrip {
  const { onwardLeg, ...stop } = trip.state.stops[index];
  const pastStop = {
    stop,
    roadPoint: decodePolyline(onwardLeg.polyline)[0],
    outcome: outcome === 'skipped' && stop.number === null ? ('cancelled' as const) : outcome,
  };
  const recorded = { ...trip, state: { ...trip.state, pastStops: [...trip.state.pastStops, pastStop] } };
  return index === 0 ? removeFirstStop(recorded, hasDrivenOn, nowMs) : removeLaterStop(recorded, index);
}
