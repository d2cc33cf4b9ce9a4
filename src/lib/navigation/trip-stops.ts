import type { Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { formatStopTitle } from '@darbak/core/arrival-text';
import { getDistanceM, latLngSchema, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint, isPinnedPlace } from '@darbak/core/places';
import { hasArabicLetter } from '@darbak/core/text';
import { takeWhile } from 'es-toolkit';
import { z } from 'zod';
import { plannedStopSchema } from '../route/planned-stop';
import { createEmptyLeg, legSchema, setStopInstruction, splitIntoLegs, type Leg } from './legs';

export const numberedStopSchema = plannedStopSchema.extend({
  /** It never changes. Null for a place from "On the way", which is of use only on this route. */
  number: z.int().nullable(),
  /** True for a stop that Route Preview did not have. */
  isAdded: z.boolean().optional(),
});
export type NumberedStop = z.infer<typeof numberedStopSchema>;

export const remainingStopSchema = numberedStopSchema.extend({ onwardLeg: legSchema });
export type RemainingStop = z.infer<typeof remainingStopSchema>;

export const pastStopSchema = z.object({
  stop: numberedStopSchema,
  /** The end of the leg that led to it. */
  roadPoint: latLngSchema,
  /** A `skipped` stop is still to be visited, and a `cancelled` one is not. */
  outcome: z.enum(['done', 'skipped', 'cancelled']),
});
export type PastStop = z.infer<typeof pastStopSchema>;
export type StopOutcome = PastStop['outcome'];

export interface AssignedLegs {
  firstLeg: Leg;
  stops: RemainingStop[];
}

/** A drive of this length cannot be told from a walk. */
const MAX_SAME_ADDRESS_LEG_M = 60;

export function getStopKey({ number, place }: NumberedStop): string {
  return `${number}/${place.providerId}`;
}

/** Returns what guidance calls `stop`. An Arabic voice cannot read a Latin name, and a note is not spoken. */
export function getGuidanceName({ number, place }: NumberedStop): string {
  const hasOwnName = number === null || !isPinnedPlace(place);
  return hasOwnName && hasArabicLetter(place.name) ? place.name : formatStopTitle(number);
}

function listLegs(route: Route, stops: NumberedStop[]): Leg[] {
  const stopPoints = stops.map(({ place }) => getRoutingPoint(place));
  return splitIntoLegs(route, stopPoints).map((leg, index) =>
    index < stops.length ? setStopInstruction(leg, getGuidanceName(stops[index])) : leg,
  );
}

/** `route` leads through all of `stops`. When it ends at the last, that stop gets an empty onward leg. */
export function assignLegs(route: Route, stops: NumberedStop[]): AssignedLegs {
  const legs = listLegs(route, stops);
  return {
    firstLeg: legs[0],
    stops: stops.map((stop, index) => ({ ...stop, onwardLeg: legs.at(index + 1) ?? createEmptyLeg(legs[index]) })),
  };
}

/** `route` may end at any of `stops`. That stop and the later ones keep their onward legs. */
export function updateLegs(route: Route, stops: RemainingStop[]): AssignedLegs {
  const legs = listLegs(route, stops);
  return {
    firstLeg: legs[0],
    stops: stops.map((stop, index) => ({ ...stop, onwardLeg: legs.at(index + 1) ?? stop.onwardLeg })),
  };
}

/** True when the stop or destination after `stop` is reached without moving the car. */
export function isNextAtSameAddress({ onwardLeg }: RemainingStop): boolean {
  return onwardLeg.lengthM <= MAX_SAME_ADDRESS_LEG_M;
}

/** Returns the stops that follow the first of `stops` at its address. */
export function listSameAddressStops(stops: RemainingStop[]): RemainingStop[] {
  return stops.slice(1, takeWhile(stops, isNextAtSameAddress).length + 1);
}

/** Returns the leg that leaves the address of the first of `stops`. */
export function getDepartureLeg(stops: RemainingStop[]): Leg {
  return stops[listSameAddressStops(stops).length].onwardLeg;
}

/** Returns 0 between `roadPoint` and `place`, and never more than the distance to either. */
export function getStopDistanceM(place: Place, roadPoint: LatLng, position: LatLng): number {
  const detourM = getDistanceM(roadPoint, position) + getDistanceM(position, place);
  return (detourM - getDistanceM(roadPoint, place)) / 2;
}

/** Returns `Infinity` without `pastStops`. */
export function getPastStopDistanceM(pastStops: PastStop[], position: LatLng): number {
  return Math.min(...pastStops.map(({ stop, roadPoint }) => getStopDistanceM(stop.place, roadPoint, position)));
}

export function listSkippedStops(pastStops: PastStop[]): NumberedStop[] {
  return pastStops.filter(({ outcome }) => outcome === 'skipped').map(({ stop }) => stop);
}
