import { MAX_STAY_S, type Stop } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { getRoutingPoint, isPinnedPlace } from '@darbak/core/places';
import { isolateBidi, toPlainLine, toWesternDigits } from '@darbak/core/text';
import { z } from 'zod';

export const MAX_STAY_MINUTES = MAX_STAY_S / 60;

export const stopDetailsSchema = z.object({
  /** The user's own text, or ''. */
  note: z.string(),
  /** The time from arriving at the stop to leaving it. */
  stayMinutes: z.int().min(0),
});
export type StopDetails = z.infer<typeof stopDetailsSchema>;

export const plannedStopSchema = stopDetailsSchema.extend({ place: placeSchema });
export type PlannedStop = z.infer<typeof plannedStopSchema>;

export function createStop(place: Place, details?: Partial<StopDetails>): PlannedStop {
  return { place, note: '', stayMinutes: 0, ...details };
}

export function toRequestStop({ place, stayMinutes }: PlannedStop): Stop {
  return { ...getRoutingPoint(place), stayS: stayMinutes * 60 };
}

/** Reads whole minutes in any digit system. Empty text is no stay, and anything else is null. */
export function parseStayMinutes(text: string): number | null {
  const digits = toWesternDigits(toPlainLine(text));
  return /^\d*$/.test(digits) && Number(digits) <= MAX_STAY_MINUTES ? Number(digits) : null;
}

/** A pasted location is known by its note, such as a customer's name, better than by its address. */
export function getStopName({ place, note }: PlannedStop): string {
  return isolateBidi(isPinnedPlace(place) && note ? note : place.name);
}

export function joinStopNames(stops: PlannedStop[]): string {
  return stops.map(getStopName).join(' · ');
}
