import { z } from 'zod';

const maneuverSchema = z.enum([
  'depart',
  'turn-left',
  'turn-right',
  'slight-left',
  'slight-right',
  'sharp-left',
  'sharp-right',
  'fork-left',
  'fork-right',
  'ramp-left',
  'ramp-right',
  'exit-left',
  'exit-right',
  'service-road',
  'merge',
  'roundabout',
  'u-turn',
  'arrive',
  'arrive-left',
  'arrive-right',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

export const instructionSchema = z.object({
  maneuver: maneuverSchema,
  text: z.string(),
  /** The text for speech synthesis, with numbers as words. */
  spokenText: z.string(),
  /** Distance from the start of the route to the maneuver. */
  offsetM: z.number(),
  /** Distance from the maneuver to the next one. */
  distanceM: z.number(),
});
export type Instruction = z.infer<typeof instructionSchema>;
