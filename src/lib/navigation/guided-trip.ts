import type { Place } from '@darbak/core/api/search';
import { createGuidance, getRemainingDurationS, type Guidance } from './guidance';
import type { Leg } from './legs';
import type { NavigationState } from './navigation-state';
import { listSameAddressStops, type NumberedStop, type RemainingStop } from './trip-stops';

export interface GuidedTrip {
  /** In a round, the place of its last stop. */
  destination: Place;
  /** A round ends at its last stop, whose onward leg is empty. */
  isRound: boolean;
  /** The leg being driven. Each later leg is in `state.stops`. */
  route: Leg;
  guidance: Guidance;
  state: NavigationState;
}

/** Guidance covers one leg, so no location can match a later leg on the same street or arrive at a later stop. */
export function createLegGuidance(leg: Leg, stops: NumberedStop[], destination: Place): Guidance {
  return createGuidance(leg, stops.at(0)?.place ?? destination);
}

/** Returns `trip` with `stops` as its remaining stops. */
export function replaceStops<Trip extends GuidedTrip>(trip: Trip, stops: RemainingStop[]): Trip {
  const lastStop = trip.isRound ? stops.at(-1) : undefined;
  return { ...trip, destination: lastStop?.place ?? trip.destination, state: { ...trip.state, stops } };
}

/** Returns the number of remaining stops at the address where the car stands. */
export function countReachedStops({ visit, stops }: NavigationState): number {
  return visit ? 1 + listSameAddressStops(stops).length : 0;
}

export function listUnreachedStops(state: NavigationState): RemainingStop[] {
  return state.stops.slice(countReachedStops(state));
}

/** True while a leg ahead still leads through a stop that was removed before it was reached. */
export function needsDirectRoute({ route, state }: GuidedTrip): boolean {
  const legs = [route, ...state.stops.map(({ onwardLeg }) => onwardLeg)];
  return legs.slice(countReachedStops(state)).some(({ isIndirect }) => isIndirect);
}

/** Returns the time until each remaining stop and then until a separate destination, with the stays before each. */
export function listArrivalDelaysS({ guidance, state, isRound }: GuidedTrip, durationRatio: number): number[] {
  const delaysS = [getRemainingDurationS(guidance, state.offsetM) * durationRatio];
  for (const [index, { stayMinutes, onwardLeg }] of (isRound ? state.stops.slice(0, -1) : state.stops).entries()) {
    delaysS.push(delaysS[index] + stayMinutes * 60 + onwardLeg.durationS * durationRatio);
  }
  return delaysS;
}
