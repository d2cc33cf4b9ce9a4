import { z } from 'zod';
import { latLngSchema } from '../geo';
import { polylineSchema } from '../polyline';
import { speedSourceSchema, trafficLevelSchema } from '../traffic-level';
import { headingSchema, isoTimeSchema, type Endpoint } from './endpoint';
import { instructionSchema } from './instructions';

export const MAX_FAVOURITE_ROUTES = 20;
/** Another route is offered in place of the driver's own only when it saves this much. */
export const MIN_DETOUR_SAVING_S = 300;

/** A stretch of one colour. It starts where the previous one ends. */
const levelSpanSchema = z.object({ endM: z.number(), level: trafficLevelSchema });
export type LevelSpan = z.infer<typeof levelSpanSchema>;

const routeSpanSchema = levelSpanSchema.extend({
  durationS: z.number(),
  /** Null on streets that have no traffic segment. */
  segmentId: z.int().nullable(),
  speedLimitKmh: z.number().nullable(),
  isTunnel: z.boolean(),
});
export type RouteSpan = z.infer<typeof routeSpanSchema>;

export const routeConditionsSchema = z.object({
  status: trafficLevelSchema,
  source: speedSourceSchema,
  lengthM: z.number(),
  durationS: z.number(),
  /** Measured against free flow. */
  delayS: z.number(),
  /** The mean typical duration from 06:00 to 22:00. */
  usualDurationS: z.number(),
});
export type RouteConditions = z.infer<typeof routeConditionsSchema>;

const forecastEntrySchema = z.object({ departAt: isoTimeSchema, durationS: z.number(), status: trafficLevelSchema });
export type ForecastEntry = z.infer<typeof forecastEntrySchema>;

export const routeSchema = routeConditionsSchema.extend({
  polyline: polylineSchema,
  /** The road that best tells this route from the others. */
  via: z.string().nullable(),
  instructions: z.array(instructionSchema).min(2),
  spans: z.array(routeSpanSchema).min(1),
  /** The same path for departures every half hour over three hours, starting with the requested one. */
  forecast: z.array(forecastEntrySchema),
  /** Straight-line distance from the end of the road to the destination. */
  destinationGapM: z.number(),
  /** The dataset that the `segmentId` of each span refers to. */
  datasetVersion: z.string(),
});
export type Route = z.infer<typeof routeSchema>;

const routeRequestSchema = z.object({
  origin: latLngSchema,
  destination: latLngSchema,
  headingDeg: headingSchema.optional(),
  departAt: isoTimeSchema.optional(),
  /** A known path, to be returned among the routes even when it is slow. */
  preferredPolyline: polylineSchema.optional(),
  /** Asks the server to read reports again instead of using this minute's copy. */
  hasNewReports: z.boolean().optional(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

const routeResponseSchema = z.object({
  /** The recommended route comes first. */
  routes: z.array(routeSchema).min(1),
  /** Index of the route that follows `preferredPolyline`; null without one, or when it no longer fits the roads. */
  preferredIndex: z.int().nullable(),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;

export const routeEndpoint = {
  name: 'route',
  method: 'POST',
  requiresIdentity: false,
  requestSchema: routeRequestSchema,
  responseSchema: routeResponseSchema,
} satisfies Endpoint;

export const savedRouteConditionsSchema = routeConditionsSchema.extend({
  spans: z.array(levelSpanSchema),
  /** True when typical speeds alone give the same status. */
  isExpected: z.boolean(),
});

const routeEvaluationSchema = z.union([savedRouteConditionsSchema, z.object({ status: z.literal('unknown') })]);
export type RouteEvaluation = z.infer<typeof routeEvaluationSchema>;

export const routeStatusesEndpoint = {
  name: 'getRouteStatuses',
  method: 'POST',
  requiresIdentity: false,
  requestSchema: z.object({
    polylines: z.array(polylineSchema).min(1).max(MAX_FAVOURITE_ROUTES),
    departAt: isoTimeSchema.optional(),
  }),
  responseSchema: z.object({ statuses: z.array(routeEvaluationSchema) }),
} satisfies Endpoint;
