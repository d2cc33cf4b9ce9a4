import { minuteOfDaySchema, weekdaysSchema } from '@darbak/core/alert-policy';
import { latLngSchema } from '@darbak/core/geo';
import { z } from 'zod';

export const PLACE_LABELS = ['home', 'work', 'university', 'other'] as const;
export type PlaceLabel = (typeof PLACE_LABELS)[number];

export const visitSchema = latLngSchema.extend({
  arrivedAtMs: z.number(),
  /** Null while the user is still there. */
  leftAtMs: z.number().nullable(),
  /** Null until the place has been learned. */
  placeId: z.string().nullable(),
  /** True when the position is the last one seen on the road before the phone fell silent. */
  isApproximate: z.boolean(),
});
export type Visit = z.infer<typeof visitSchema>;

const entrySchema = z.object({
  id: z.string(),
  /** The user's own name for the entry. */
  name: z.string().nullable(),
  confirmed: z.boolean(),
  /** A deleted entry is kept out of sight, so that it is not learned again. */
  isDeleted: z.boolean(),
});

export const learnedPlaceSchema = entrySchema.extend({
  ...latLngSchema.shape,
  label: z.enum(PLACE_LABELS),
  visits: z.int(),
  /** True while every visit has been approximate. */
  isApproximate: z.boolean(),
});
export type LearnedPlace = z.infer<typeof learnedPlaceSchema>;

export const departurePatternSchema = entrySchema.extend({
  fromPlaceId: z.string(),
  toPlaceId: z.string(),
  weekdays: weekdaysSchema,
  minuteOfDay: minuteOfDaySchema,
  samples: z.int(),
  /** The time at which the user really leaves. It differs from `minuteOfDay` once the user has set that. */
  observedMinuteOfDay: minuteOfDaySchema,
  /** `edited` and `manual` schedules are the user's, and learning leaves them alone. */
  origin: z.enum(['learned', 'edited', 'manual']),
  /** False once the user's routine has moved on. */
  isActive: z.boolean(),
  isMuted: z.boolean(),
  /** Coarse outlines of the latest trips, by which the usual path is chosen. */
  trails: z.array(z.array(latLngSchema)),
  usualPolyline: z.string().nullable(),
});
export type DeparturePattern = z.infer<typeof departurePatternSchema>;

export interface SmartAlertHistory {
  /** Oldest first. */
  visits: Visit[];
  places: LearnedPlace[];
  patterns: DeparturePattern[];
}

export const EMPTY_HISTORY: SmartAlertHistory = { visits: [], places: [], patterns: [] };
export const NEW_ENTRY = { name: null, confirmed: false, isDeleted: false };
