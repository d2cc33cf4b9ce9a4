import { z } from 'zod';
import { decodeManeuver, maneuverCodeSchema, maneuverSchema } from '../maneuver';

/** An instruction as version 1 sent and stored it. */
export const instructionV1Schema = z.object({
  /** `type` and `modifier` in one string, for version 1 of the app. */
  maneuver: maneuverCodeSchema,
  text: z.string(),
  /** The text for speech synthesis, with numbers as words. */
  spokenText: z.string(),
  /** Distance from the start of the route to the maneuver. */
  offsetM: z.number(),
  /** Distance from the maneuver to the next one. */
  distanceM: z.number(),
});

const roadNameSchema = z.string().nullable();

export const instructionSchema = instructionV1Schema.extend({
  ...maneuverSchema.shape,
  /** At a roundabout, the change of heading from the entry road to the exit road. A right turn is positive. */
  exitAngleDeg: z.number().nullable(),
  /** On a roundabout, a U-turn or joined forks, the distance from `offsetM` to the driver's last choice. */
  lengthM: z.number().optional(),
  /** The road just after the maneuver, or null when it has no name. */
  roadName: roadNameSchema,
  /** Where that name changes before the next maneuver, as distances from the start of the route. */
  roadNameChanges: z.array(z.object({ offsetM: z.number(), roadName: roadNameSchema })),
});
export type Instruction = z.infer<typeof instructionSchema>;

export function migrateInstructionV1(instruction: z.infer<typeof instructionV1Schema>): Instruction {
  return {
    ...instruction,
    ...decodeManeuver(instruction.maneuver),
    exitAngleDeg: null,
    roadName: null,
    roadNameChanges: [],
  };
}

/** Returns the name of the road at `offsetM` from the start of the route, or null when it has none. */
export function getRoadNameAt(instructions: Instruction[], offsetM: number): string | null {
  const passedChanges = instructions
    .flatMap((instruction) => [instruction, ...instruction.roadNameChanges])
    .filter((change) => change.offsetM <= offsetM);
  return passedChanges[passedChanges.length - 1]?.roadName ?? null;
}
