import { z } from 'zod';
import { latLngSchema } from '../geo';
import { polylineSchema, tripPolylineSchema } from '../polyline';
import { encodedStaysSchema } from '../stays';
import { speedSourceSchema, trafficLevelSchema } from '../traffic-level';
import { headingSchema, isoTimeSchema, type Endpoint } from './endpoint';
import { instructionSchema } from './instructions';
import { REPORT_TYPES } from './reports';

export const MAX_FAVOURITE_ROUTES = 20;
/** Another route is offered in place of the driver's own only when it saves this much. */
export const MIN_DETOUR_SAVING_S = 300;
export const MAX_STOP_COUNT = 20;
export const MAX_STAY_S = 12 * 3600;

/** Where a main road and its service road run side by side in one direction, each is one carriageway. */
const carriagewaySchema = z.enum(['main', 'service']);
export type Carriageway = z.infer<typeof carriagewaySchema>;

const stopSchema = latLngSchema.extend({
  /** The time from arriving at the stop to leaving it. */
  stayS: z.number().min(0).max(MAX_STAY_S).optional(),
});
export type Stop = z.infer<typeof stopSchema>;
export const stopsSchema = z.array(stopSchema).max(MAX_STOP_COUNT);

/** The drive to one stop or to the destination. Only a leg that ends at a stop has the optional fields. */
const routeLegSchema = z.object({
  lengthM: z.number(),
  durationS: z.number(),
  stayS: z.number().optional(),
  /** Straight-line distance from the end of the leg to the stop. */
  stopGapM: z.number().optional(),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;

/** A stretch of one colour. It starts where the previous one ends. */
const levelSpanSchema = z.object({ endM: z.number(), level: trafficLevelSchema });
export type LevelSpan = z.infer<typeof levelSpanSchema>;

const routeSpanSchema = levelSpanSchema.extend({
  durationS: z.number(),
  /** Null on streets that have no traffic segment. */
  segmentId: z.int().nullable(),
  speedLimitKmh: z.number().nullable(),
  isTunnel: z.boolean(),
  /** The other carriageway, where one runs beside the span. */
  parallelRoad: carriagewaySchema.optional(),
});
export type RouteSpan = z.infer<typeof routeSpanSchema>;

const routeIncidentSchema = z.object({
  type: z.enum(REPORT_TYPES),
  /** True once an independent driver has reported or confirmed it too. */
  isConfirmed: z.boolean(),
  roadName: z.string().nullable(),
});
export type RouteIncident = z.infer<typeof routeIncidentSchema>;

export const routeConditionsSchema = z.object({
  status: trafficLevelSchema,
  source: speedSourceSchema,
  /** True when `source` is `live`, but the measurements will be old by the time of departure. */
  isForecast: z.boolean().optional(),
  lengthM: z.number(),
  /** Driving time, without the stays at stops. */
  durationS: z.number(),
  /** The time that traffic adds to empty roads. */
  delayS: z.number(),
  /** The path's typical duration for the same day and time of departure. */
  usualDurationS: z.number(),
  /** The most severe report that is still active when the car reaches it. */
  incident: routeIncidentSchema.optional(),
});
export type RouteConditions = z.infer<typeof routeConditionsSchema>;

const forecastEntrySchema = z.object({ departAt: isoTimeSchema, durationS: z.number(), status: trafficLevelSchema });
export type ForecastEntry = z.infer<typeof forecastEntrySchema>;

export const routeSchema = routeConditionsSchema.extend({
  /** A whole minute. With `arriveBy`, it is the latest that arrives in time, and may have passed. */
  departAt: isoTimeSchema,
  /** One per stop, then one to the destination. They add up to `lengthM` and `durationS`. */
  legs: z.array(routeLegSchema).min(1),
  polyline: tripPolylineSchema,
  /** The road that the route uses most, or another one when an earlier route of the response has that name. */
  via: z.string().nullable(),
  instructions: z.array(instructionSchema).min(2),
  spans: z.array(routeSpanSchema).min(1),
  /** The same path for departures every half hour over three hours, starting with the requested one. */
  forecast: z.array(forecastEntrySchema),
  /** Straight-line distance from the end of the road to the destination. */
  destinationGapM: z.number(),
  /** The number of the path's edges that have a closure report, confirmed or not. */
  closureCount: z.int(),
  /** The dataset that the `segmentId` of each span refers to. */
  datasetVersion: z.string(),
});
export type Route = z.infer<typeof routeSchema>;

/** Adds the fields that a route stored by version 1 lacks. */
export function upgradeRouteV1(route: Omit<Route, 'departAt' | 'legs' | 'closureCount'>): Route {
  const { lengthM, durationS, forecast } = route;
  return { ...route, departAt: forecast[0].departAt, legs: [{ lengthM, durationS }], closureCount: 0 };
}

const routeRequestSchema = z
  .object({
    origin: latLngSchema,
    destination: latLngSchema,
    stops: stopsSchema.optional(),
    /** Makes the last instruction call `destination` the stop after `stops`, as in a round. */
    endsAtStop: z.boolean().optional(),
    /** Marks the origin as a car in traffic, which keeps its own road and direction. */
    headingDeg: headingSchema.optional(),
    /** With `headingDeg`, keeps the first maneuver far enough ahead to be made. */
    speedMps: z.number().min(0).optional(),
    /** With `headingDeg`, the carriageway that the driver says the car is on. */
    originRoad: carriagewaySchema.optional(),
    departAt: isoTimeSchema.optional(),
    arriveBy: isoTimeSchema.optional(),
    /** A known path, to be returned among the routes even when it is slow. */
    preferredPolyline: tripPolylineSchema.optional(),
    /** Asks the server to read reports again instead of using this minute's copy. */
    hasNewReports: z.boolean().optional(),
  })
  .refine(({ departAt, arriveBy }) => !departAt || !arriveBy, 'departAt and arriveBy exclude each other');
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
    /** The stays along each of `polylines`. */
    stays: z.array(encodedStaysSchema).max(MAX_FAVOURITE_ROUTES).optional(),
    departAt: isoTimeSchema.optional(),
  }),
  responseSchema: z.object({ statuses: z.array(routeEvaluationSchema) }),
} satisfies Endpoint;
