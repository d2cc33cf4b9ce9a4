import { placeSchema } from '@darbak/core/api/search';
import type { UnreadLine } from '@darbak/core/locations/message';
import { z } from 'zod';
import { plannedStopSchema, stopDetailsSchema } from './planned-stop';

export interface TripTiming {
  timeKind: 'depart' | 'arrive';
  timeMs: number;
}

const unreadLineSchema: z.ZodType<UnreadLine> = z.object({
  text: z.string(),
  reason: z.enum(['shortened_link', 'link_without_location', 'short_address', 'ambiguous_location', 'no_location']),
  url: z.string().optional(),
});

export const tripPlacesSchema = z.object({
  /** Null for the user's current position. */
  origin: placeSchema.nullable(),
  /** The stops before `destination`, in driving order. */
  stops: z.array(plannedStopSchema).optional(),
  destination: placeSchema,
  /** Present when `destination` is itself a stop, as the last delivery of a round is. */
  finalStop: stopDetailsSchema.optional(),
  /** The pasted locations beyond `MAX_STOP_COUNT`. They are not routed. */
  extraStops: z.array(plannedStopSchema).optional(),
  /** The pasted lines that gave no location. */
  unreadLines: z.array(unreadLineSchema).optional(),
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
  /** The `providerId` of the pin that the current position became when the ends were swapped. */
  swappedPositionId?: string;
  /** The saved round that receives each edit. */
  roundId?: number;
}
