import { alertScheduleSchema, alertStateSchema } from '@darbak/core/alert-policy';
import { savedRouteConditionsSchema } from '@darbak/core/api/route';
import { placeSchema } from '@darbak/core/api/search';
import { polylineSchema } from '@darbak/core/polyline';
import { z } from 'zod';

export const favouritePlaceSchema = placeSchema.extend({ id: z.string(), createdAtMs: z.number() });
export type FavouritePlace = z.infer<typeof favouritePlaceSchema>;

export const favouriteRouteSchema = z.object({
  id: z.string(),
  name: z.string(),
  origin: placeSchema,
  destination: placeSchema,
  polyline: polylineSchema,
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
