import { latLngSchema } from '@darbak/core/geo';
import { z } from 'zod';

export const locationFixSchema = latLngSchema.extend({
  timeMs: z.number(),
  accuracyM: z.number(),
  /** Null when the phone does not know it. */
  speedMps: z.number().nullable(),
  /** The direction of travel; null when the phone does not know it. */
  headingDeg: z.number().nullable(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

const MIN_SPEED_FOR_HEADING_MPS = 2;

/** Returns undefined below `MIN_SPEED_FOR_HEADING_MPS`, where the reported heading is arbitrary. */
export function getTravelHeadingDeg({ speedMps, headingDeg }: LocationFix): number | undefined {
  return (speedMps ?? 0) >= MIN_SPEED_FOR_HEADING_MPS ? (headingDeg ?? undefined) : undefined;
}
