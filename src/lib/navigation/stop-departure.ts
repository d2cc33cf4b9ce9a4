import type { LatLng } from '@darbak/core/geo';
import { createGuidance, getEndPoint, type Guidance } from './guidance';
import { joinLegs, type Leg } from './legs';
import { DEPARTURE_ANNOUNCED, type NavigationState } from './navigation-state';
import { createMatch } from './route-matching';
import { isNextAtSameAddress } from './trip-stops';

interface GuidedLeg {
  route: Leg;
  guidance: Guidance;
  state: NavigationState;
}

export interface StopDeparture {
  isSkipped: boolean;
  /** True when the car has already left, so that it may be anywhere along the onward leg. */
  hasDrivenOn: boolean;
}

/** Guidance covers one leg, so no location can match a later leg on the same street or arrive at a later stop. */
export function createLegGuidance(leg: Leg, { stops }: Pick<NavigationState, 'stops'>, destination: LatLng): Guidance {
  return createGuidance(leg, stops.at(0)?.place ?? destination);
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

/** Removes the first of the remaining stops. If it has not been reached, the leg continues through it. */
export function leaveStop(
  trip: GuidedLeg & { destination: LatLng },
  { isSkipped, hasDrivenOn }: StopDeparture,
  nowMs: number,
): GuidedLeg {
  const [leftStop, ...stops] = trip.state.stops;
  const { onwardLeg, ...stop } = leftStop;
  const pastStops = [...trip.state.pastStops, { stop, roadPoint: getEndPoint(trip.guidance), isSkipped }];
  const state = { ...trip.state, stops, pastStops };
  const route = state.visit ? onwardLeg : joinLegs(trip.route, onwardLeg);
  const guidance = createLegGuidance(route, state, trip.destination);

  if (!state.visit) return { route, guidance, state: { ...state, announced: DEPARTURE_ANNOUNCED } };
  const onwardState = startOnwardLeg(state, hasDrivenOn, nowMs);
  if (isNextAtSameAddress(leftStop) && stops.length > 0) return { route, guidance, state: onwardState };
  const status = isNextAtSameAddress(leftStop) ? 'arrived' : 'onRoute';
  return { route, guidance, state: { ...onwardState, status, visit: null } };
}
