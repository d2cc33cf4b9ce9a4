import { z } from 'zod';
import { parseJsonFile, pointSchema } from './json-file';

const pointsSchema = z.array(pointSchema).min(2);
const fixSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number().nullable(), z.number().nullable()])
  .transform(([timeS, lat, lng, speedMps, headingDeg]) => ({
    timeS,
    lat,
    lng,
    speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
    headingDeg: headingDeg !== null && headingDeg >= 0 ? headingDeg : null,
  }));

/** Leaves out the true durations and speed ratios, so that a replay cannot read them. */
const fleetSchema = z.object({
  startsAt: z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time with an offset' }),
  probes: z.array(z.object({ points: pointsSchema, fixes: z.array(fixSchema) })),
  trips: z.array(z.object({ departS: z.number(), points: pointsSchema })),
  checkpoints: z.array(z.object({ timeS: z.number(), lat: z.number(), lng: z.number(), headingDeg: z.number() })),
});
export type Fleet = z.infer<typeof fleetSchema>;

export function parseFleet(text: string): Fleet {
  return parseJsonFile(fleetSchema, text);
}
