import { z } from 'zod';
import { latLngSchema } from '../geo';
import { placeCategorySchema } from '../place-kinds';
import { tripPolylineSchema } from '../polyline';
import { headingSchema, isoTimeSchema, type Endpoint } from './endpoint';
import { stopsSchema } from './route';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, placeSchema } from './search';

const stopOrderRequestSchema = z.object({
  origin: latLngSchema,
  stops: stopsSchema.min(1),
  /** Without it, the trip ends at any stop. `origin` makes it a round trip. */
  destination: latLngSchema.optional(),
  headingDeg: headingSchema.optional(),
  departAt: isoTimeSchema.optional(),
});
export type StopOrderRequest = z.infer<typeof stopOrderRequestSchema>;

const stopOrderResponseSchema = z.object({
  /** Indexes into `stops`. */
  order: z.array(z.int()),
  /** The driving time that `route` gives for `order`. */
  durationS: z.number(),
  /** The driving time of `stops` in the order of the request. It is never less than `durationS`. */
  givenOrderDurationS: z.number(),
});
export type StopOrderResponse = z.infer<typeof stopOrderResponseSchema>;

export const stopOrderEndpoint = {
  name: 'getStopOrder',
  method: 'POST',
  requiresIdentity: false,
  requestSchema: stopOrderRequestSchema,
  responseSchema: stopOrderResponseSchema,
} satisfies Endpoint;

const searchAlongRouteRequestSchema = z
  .object({
    /** The route from the car's position to its next stop or its destination. */
    polyline: tripPolylineSchema,
    query: z.string().max(MAX_QUERY_LENGTH).trim().min(MIN_QUERY_LENGTH).optional(),
    category: placeCategorySchema.optional(),
    /** Bounds on each result's `offsetM`. Unlike a shorter `polyline`, they let a detour rejoin the route anywhere. */
    minOffsetM: z.number().min(0).optional(),
    maxOffsetM: z.number().min(0).optional(),
    departAt: isoTimeSchema.optional(),
  })
  .refine(({ query, category }) => query !== undefined || category !== undefined, 'query or category is required');
export type SearchAlongRouteRequest = z.infer<typeof searchAlongRouteRequestSchema>;

const placeAlongRouteSchema = placeSchema.extend({
  /** Distance along `polyline` to the point nearest to the place. */
  offsetM: z.number(),
  /** The driving time that a stop at the place adds. */
  detourS: z.number(),
});
export type PlaceAlongRoute = z.infer<typeof placeAlongRouteSchema>;

export const searchAlongRouteEndpoint = {
  name: 'searchAlongRoute',
  method: 'POST',
  requiresIdentity: false,
  requestSchema: searchAlongRouteRequestSchema,
  /** Sorted by `detourS`, then by `offsetM`. */
  responseSchema: z.object({ results: z.array(placeAlongRouteSchema) }),
} satisfies Endpoint;
