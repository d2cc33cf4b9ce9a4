import { z } from 'zod';
import { cityIdSchema } from '../cities';
import { latLngSchema } from '../geo';
import { isoTimeSchema, type Endpoint } from './endpoint';

export const weatherSnapshotSchema = latLngSchema.extend({
  city: cityIdSchema,
  tempC: z.number(),
  minTempC: z.number(),
  maxTempC: z.number(),
  /** WMO weather code. */
  code: z.int(),
  isDay: z.boolean(),
  nextHours: z.array(z.object({ time: isoTimeSchema, tempC: z.number(), isDay: z.boolean() })),
  fetchedAt: isoTimeSchema,
});
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;

export const weatherEndpoint = {
  name: 'weather',
  method: 'POST',
  requiresIdentity: false,
  requestSchema: z.union([z.object({ city: cityIdSchema }), latLngSchema], 'must be {city} or {lat, lng}'),
  responseSchema: weatherSnapshotSchema,
} satisfies Endpoint;
