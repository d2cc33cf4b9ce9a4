import { MAX_STAY_S, type Stop } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { getRoutingPoint, isPinnedPlace } from '@darbak/core/places';
import { isolateBidi, toPlainLine, toWesternDigits } from '@darbak/core/text';
import { z } from 'zod';

export const MAX_STAY_MINUTES = MAX_STAY_S / 60;
/** Seven or more digits, in groups that a space or a hyphen separates. */
const PHONE_NUMBER = /\+?\d(?:[ -]?\d){6,}/g;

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

/** Keeps the groups of a phone number left to right and on one line inside Arabic text. `toPlainLine` undoes it. */
export function isolatePhoneNumbers(text: string): string {
  return text.replace(PHONE_NUMBER, (number) => `\u2066${number.replace(/ /g, '\u00a0')}\u2069`);
}

/** Returns `note` for display. The result must not go through `isolateBidi` again, which removes its isolates. */
export function formatNote(note: string): string {
  return isolatePhoneNumbers(isolateBidi(toWesternDigits(note)));
}

/** A pasted location is known by its note, such as a customer's name, better than by its address. */
function isNamedByNote({ place, note }: PlannedStop): boolean {
  return isPinnedPlace(place) && note !== '';
}

/** Returns the title of `stop` on every screen. */
export function getStopName(stop: PlannedStop): string {
  return isNamedByNote(stop) ? formatNote(stop.note) : isolateBidi(stop.place.name);
}

/** Returns whichever of the note and the place's name `getStopName` leaves out, or ''. */
export function getStopSubtitle(stop: PlannedStop): string {
  return isNamedByNote(stop) ? isolateBidi(stop.place.name) : formatNote(stop.note);
}

export function joinStopNames(stops: PlannedStop[]): string {
  return stops.map(getStopName).join(' · ');
}
