import { alertScheduleSchema, alertStateSchema } from '@darbak/core/alert-policy';
import { savedRouteConditionsSchema } from '@darbak/core/api/route';
import { placeSchema } from '@darbak/core/api/search';
import { polylineSchema } from '@darbak/core/polyline';
import { encodedStaysSchema } from '@darbak/core/stays';
import { z } from 'zod';
import { plannedStopSchema, stopDetailsSchema } from '../route/planned-stop';

export const favouritePlaceSchema = placeSchema.extend({ id: z.string(), createdAtMs: z.number() });
export type FavouritePlace = z.infer<typeof favouritePlaceSchema>;

export const favouriteRouteSchema = z.object({
  id: z.string(),
  name: z.string(),
  origin: placeSchema,
  stops: z.array(plannedStopSchema).default([]),
  destination: placeSchema,
  finalStop: stopDetailsSchema.optional(),
  polyline: polylineSchema,
  /** The stays of `stops` along `polyline`. A status check sends these, and never a stop's name or note. */
  stays: encodedStaysSchema.default(''),
  via: z.string().nullable(),
  createdAtMs: z.number(),
  /** Null when the status is unknown, because the saved path no longer fits the roads. */
  conditions: savedRouteConditionsSchema.nullable().catch(null),
  /** By the server's clock. */
  lastCheckedAtMs: z.number(),
  notify: z.boolean(),
  /** The only account under which the route may be uploaded. Null until one has monitored it since notify was set. */
  accountId: z.string().nullable().default(null),
  schedule: alertScheduleSchema.nullable(),
  alertState: alertStateSchema,
});
export type FavouriteRoute = z.infer<typeof favouriteRouteSchema>;
