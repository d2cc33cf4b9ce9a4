import { minuteOfDaySchema, weekdaysSchema } from '@darbak/core/alert-policy';
import { latLngSchema } from '@darbak/core/geo';
import { z } from 'zod';
import { COMMUTE_ROLES } from '../commute/commute-places';

export const PLACE_LABELS = ['home', 'work', 'university', 'other'] as const;
export type PlaceLabel = (typeof PLACE_LABELS)[number];

/** The velocity at which the locations of a short stay moved. A parked car's is noise around zero. */
const driftSchema = z.object({ northMps: z.number(), eastMps: z.number() });
export type Drift = z.infer<typeof driftSchema>;

/** A short stay during one trip. */
export const observedStopSchema = latLngSchema.extend({
  arrivedAtMs: z.number(),
  stayS: z.number(),
  drift: driftSchema.optional(),
});
export type ObservedStop = z.infer<typeof observedStopSchema>;

export const visitSchema = latLngSchema.extend({
  arrivedAtMs: z.number(),
  /** Null while the user is still there. */
  leftAtMs: z.number().nullable(),
  /** Null until the place has been learned. */
  placeId: z.string().nullable(),
  /** True when the position is the last one seen on the road before location updates stopped. */
  isApproximate: z.boolean(),
  drift: driftSchema.optional(),
  /** The stays on the way here that were too short to be visits. */
  stops: z.array(observedStopSchema).default([]),
});
export type Visit = z.infer<typeof visitSchema>;

const entrySchema = z.object({
  id: z.string(),
  /** The user's own name for the entry. */
  name: z.string().nullable(),
  confirmed: z.boolean(),
  /** A deleted entry stays stored, so that it is not learned again. */
  isDeleted: z.boolean(),
});

export const learnedPlaceSchema = entrySchema.extend({
  ...latLngSchema.shape,
  label: z.enum(PLACE_LABELS),
  visits: z.int(),
  /** True while every visit has been approximate. */
  isApproximate: z.boolean(),
  /** True for an end of a trip that the user picked. Learning never moves it or assigns a visit to it. */
  isPicked: z.boolean(),
  /** Set while the place is the user's Home or Work. Its trips move when that address changes. */
  role: z.enum(COMMUTE_ROLES).nullable().default(null),
  /** When the user moved Home or Work away from here. Earlier trips from and to the place form no pattern. */
  vacatedAtMs: z.number().default(0),
  /** The name of a favourite at the place. */
  savedName: z.string().optional(),
  /** Distinguishes the places that have no name and no label. */
  number: z.int().optional(),
});
export type LearnedPlace = z.infer<typeof learnedPlaceSchema>;

const tripStopSchema = latLngSchema.extend({
  stayS: z.number(),
  /** Null for a learned stop. */
  name: z.string().nullable(),
  /** The name of a favourite at the stop. */
  savedName: z.string().optional(),
  note: z.string().optional(),
});
export type TripStop = z.infer<typeof tripStopSchema>;

export const TIME_KINDS = ['depart', 'arrive'] as const;
export type TimeKind = (typeof TIME_KINDS)[number];

/** The part of the year in which a routine has been kept. */
const seasonSchema = z.enum(['ordinary', 'ramadan', 'both']);
export type Season = z.infer<typeof seasonSchema>;

export const departurePatternSchema = entrySchema.extend({
  fromPlaceId: z.string(),
  toPlaceId: z.string(),
  weekdays: weekdaysSchema,
  minuteOfDay: minuteOfDaySchema,
  /** The times that replace `minuteOfDay`, by weekday. */
  minutesByWeekday: z.record(z.string(), minuteOfDaySchema).default({}),
  /** Whether the scheduled times are those of the departure or of the arrival. */
  timeKind: z.enum(TIME_KINDS).default('depart'),
  skipsHolidays: z.boolean().default(true),
  /** The only local day of a one-off reminder. Null for a trip that repeats. */
  reminderDay: z.int().nullable().default(null),
  stops: z.array(tripStopSchema).default([]),
  samples: z.int(),
  /** The time at which the user really leaves. It differs from `minuteOfDay` once the user has set that. */
  observedMinuteOfDay: minuteOfDaySchema,
  /** `edited` and `manual` schedules are the user's, and learning never changes them. */
  origin: z.enum(['learned', 'edited', 'manual']),
  /** False once the routine has ended. */
  isActive: z.boolean(),
  /** True for a confirmed pattern whose routine has ended. It stays listed, and resumes with the routine. */
  isSuspended: z.boolean().default(false),
  season: seasonSchema.default('ordinary'),
  isMuted: z.boolean(),
  /** The first local day after a temporary mute. */
  unmuteDay: z.int().default(0),
  /** True for a trip that was muted at first because it is walked or short. */
  isLocal: z.boolean().default(false),
  /** Coarse outlines of the latest trips, by which the usual path is chosen. */
  trails: z.array(z.array(latLngSchema)),
  /** The usual path between the rounded ends. */
  usualPolyline: z.string().nullable(),
  /** The path that was selected for a reminder. Its ends are exact, so no background request contains it. */
  selectedPolyline: z.string().nullable().default(null),
  /** The typical duration between the exact ends minus that between the rounded ones. */
  roundingOffsetS: z.number().default(0),
  /** The latest real trips. `durationS` includes the stays at stops. */
  recentTrips: z.array(z.object({ departAtMs: z.number(), durationS: z.number() })).default([]),
  /** The end of the latest trip between the two places, in either direction. */
  lastTripAtMs: z.number().nullable().default(null),
  /** When the user last resumed or rescheduled the trip. Days missed before that do not pause it. */
  resumedAtMs: z.number().default(0),
});
export type DeparturePattern = z.infer<typeof departurePatternSchema>;

export type TripSchedule = Pick<DeparturePattern, 'weekdays' | 'minuteOfDay' | 'minutesByWeekday' | 'timeKind'>;

export interface SmartAlertHistory {
  /** Oldest first. */
  visits: Visit[];
  places: LearnedPlace[];
  patterns: DeparturePattern[];
}

export const EMPTY_HISTORY: SmartAlertHistory = { visits: [], places: [], patterns: [] };
export const NEW_ENTRY = { name: null, confirmed: false, isDeleted: false };
