import type { Route } from '@darbak/core/api/route';
import { getDistanceM, latLngSchema, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { takeWhile } from 'es-toolkit';
import { z } from 'zod';
import { plannedStopSchema } from '../route/planned-stop';
import { getRemainingDurationS, type Guidance } from './guidance';
import { legSchema, setStopInstruction, splitIntoLegs, type Leg } from './legs';

const numberedStopSchema = plannedStopSchema.extend({
  /** The number that Route Preview gave it, which never changes. Null for a stop that was added during the trip. */
  number: z.int().nullable(),
});
export type NumberedStop = z.infer<typeof numberedStopSchema>;

export const remainingStopSchema = numberedStopSchema.extend({ onwardLeg: legSchema });
export type RemainingStop = z.infer<typeof remainingStopSchema>;

export const pastStopSchema = z.object({
  stop: numberedStopSchema,
  /** The end of the leg that led to it. */
  roadPoint: latLngSchema,
  isSkipped: z.boolean(),
});
export type PastStop = z.infer<typeof pastStopSchema>;

/** A drive of this length cannot be told from a walk. */
const MAX_SAME_ADDRESS_LEG_M = 60;

/** Returns the first leg of `route`, and those of `stops` that it has an onward leg for. It may end at one of them. */
export function assignLegs(route: Route, stops: NumberedStop[]): { firstLeg: Leg; stops: RemainingStop[] } {
  const stopPoints = stops.map(({ place }) => getRoutingPoint(place));
  const [firstLeg, ...onwardLegs] = splitIntoLegs(route, stopPoints).map((leg, index) =>
    index < stops.length ? setStopInstruction(leg, stops[index].number) : leg,
  );
  return { firstLeg, stops: onwardLegs.map((onwardLeg, index) => ({ ...stops[index], onwardLeg })) };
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

/** Returns 0 between `roadPoint` and the stop's place, and never more than the distance to either. */
export function getStopDistanceM({ stop, roadPoint }: Omit<PastStop, 'isSkipped'>, position: LatLng): number {
  const detourM = getDistanceM(roadPoint, position) + getDistanceM(position, stop.place);
  return (detourM - getDistanceM(roadPoint, stop.place)) / 2;
}

/** Returns the time until each of `stops`, then until the destination, with the stays before each. */
export function listArrivalDelaysS(
  guidance: Guidance,
  { stops, offsetM }: { stops: RemainingStop[]; offsetM: number },
): number[] {
  const delaysS = [getRemainingDurationS(guidance, offsetM)];
  for (const [index, { stayMinutes, onwardLeg }] of stops.entries()) {
    delaysS.push(delaysS[index] + stayMinutes * 60 + onwardLeg.durationS);
  }
  return delaysS;
}

export function listSkippedStops(pastStops: PastStop[]): NumberedStop[] {
  return pastStops.filter(({ isSkipped }) => isSkipped).map(({ stop }) => stop);
}

/** Returns the number of a destination that is itself a stop. */
export function getFinalStopNumber({ stops, pastStops }: { stops: NumberedStop[]; pastStops: PastStop[] }): number {
  return [...stops, ...pastStops.map(({ stop }) => stop)].filter(({ number }) => number !== null).length + 1;
}
