import type { Stop } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { getRoutingPoint } from '@darbak/core/places';
import { z } from 'zod';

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
