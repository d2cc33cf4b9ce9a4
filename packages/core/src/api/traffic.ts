import { z } from 'zod';
import { cityIdSchema } from '../cities';
import type { SpeedSource } from '../traffic-level';
import { isoTimeSchema, type Endpoint } from './endpoint';

/** The character that stands for each source in `Traffic.sources`. */
export const SOURCE_CODES = { typical: 't', reported: 'r', live: 'l' } as const satisfies Record<SpeedSource, string>;
/** The code of a speed that is forecast from measurements that are no longer live. Version 1 reads it as typical. */
export const FORECAST_CODE = 'f';
export const CLOSED_SPEED = 0;

/** On a city's segments, `z.array(z.number())` takes as long as the rest of a refresh. */
const numberArraySchema = z.custom<number[]>((value) => Array.isArray(value) && value.every(Number.isFinite));
const datasetVersionSchema = z.string().min(1).max(64);

/** `speeds` and `sources` are in the order of the segments in the geometry of the same `datasetVersion`. */
export const trafficSchema = z.object({
  city: cityIdSchema,
  datasetVersion: datasetVersionSchema,
  isSample: z.boolean(),
  updatedAt: isoTimeSchema,
  /** Whole km/h. A closed segment has `CLOSED_SPEED`. */
  speeds: numberArraySchema,
  sources: z.string(),
  /** One polyline for each closed direction of a street that has no segment. Absent when there is none. */
  closedStreets: z.array(z.string()).optional(),
});
export type Traffic = z.infer<typeof trafficSchema>;

export const trafficEndpoint = {
  name: 'traffic',
  method: 'GET',
  requiresIdentity: false,
  requestSchema: z.object({ city: cityIdSchema }),
  responseSchema: trafficSchema,
} satisfies Endpoint;

/** One array per attribute, each with one entry per segment, which compresses better than one object per segment. */
export const trafficGeometrySchema = z.object({
  city: cityIdSchema,
  datasetVersion: datasetVersionSchema,
  polylines: z.array(z.string()),
  /** An unnamed road has an empty name. */
  names: z.array(z.string()),
  freeFlowSpeeds: numberArraySchema,
  /** 0 for motorways and trunks, 1 for primary roads, 2 for secondary roads, 3 for ramps. */
  ranks: numberArraySchema,
});
export type TrafficGeometry = z.infer<typeof trafficGeometrySchema>;

export const trafficGeometryEndpoint = {
  name: 'getTrafficGeometry',
  method: 'GET',
  requiresIdentity: false,
  requestSchema: z.object({ city: cityIdSchema, datasetVersion: datasetVersionSchema }),
  responseSchema: trafficGeometrySchema,
} satisfies Endpoint;

export const MAX_SAMPLES_PER_BATCH = 20;
export const MAX_SAMPLE_SPEED_KMH = 200;

/** One car's time on one segment so far, with every wait. */
const travelSchema = z.object({
  distanceM: z.number().min(0),
  durationS: z.number().positive(),
  longestStopS: z.number().min(0),
  /** False while the car is still on the segment. Its next sample then replaces this one. */
  isComplete: z.boolean(),
});
export type Travel = z.infer<typeof travelSchema>;

const speedSampleSchema = z.object({
  segmentId: z.int().min(0),
  speedKmh: z.number().min(0).max(MAX_SAMPLE_SPEED_KMH),
  observedAt: isoTimeSchema,
  /** True when the sample spans all of the segment that lies on the car's route. */
  isTraversal: z.boolean().default(false),
  /** Version 1 sends none, and its `speedKmh` is the mean of at most 45 s. */
  travel: travelSchema.optional(),
});
export type SpeedSample = z.infer<typeof speedSampleSchema>;

export const submitSpeedSamplesEndpoint = {
  name: 'submitSpeedSamples',
  method: 'POST',
  requiresIdentity: true,
  requestSchema: z.object({
    datasetVersion: datasetVersionSchema,
    samples: z.array(speedSampleSchema).min(1).max(MAX_SAMPLES_PER_BATCH),
  }),
  responseSchema: z.object({ acceptedCount: z.int() }),
} satisfies Endpoint;
