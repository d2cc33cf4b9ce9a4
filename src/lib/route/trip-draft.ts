import { placeSchema } from '@darbak/core/api/search';
import { z } from 'zod';
import { plannedStopSchema, stopDetailsSchema } from './planned-stop';

export interface TripTiming {
  timeKind: 'depart' | 'arrive';
  timeMs: number;
}

export const tripPlacesSchema = z.object({
  /** Null for the user's current position. */
  origin: placeSchema.nullable(),
  /** The stops before `destination`, in driving order. */
  stops: z.array(plannedStopSchema).optional(),
  destination: placeSchema,
  /** Present when `destination` is itself a stop, as the last delivery of a round is. */
  finalStop: stopDetailsSchema.optional(),
});
export type TripPlaces = z.infer<typeof tripPlacesSchema>;

/** The trip that Route Preview shows. */
export interface TripDraft extends TripPlaces {
  /** Absent for a departure now. */
  timing?: TripTiming;
  /** A known path to show among the routes. */
  preferredPolyline?: string;
  /** Selects the recommended route at first, although there is a preferred path. */
  selectsRecommended?: boolean;
}
