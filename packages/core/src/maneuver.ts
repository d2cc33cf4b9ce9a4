import { z } from 'zod';

const sideSchema = z.enum(['left', 'right']);
export type Side = z.infer<typeof sideSchema>;

export const maneuverSchema = z.object({
  type: z.enum([
    'depart',
    'slight-turn',
    'turn',
    'sharp-turn',
    'u-turn',
    'fork',
    'ramp',
    'exit',
    'service-road',
    'main-road',
    'merge',
    'roundabout',
    'stop',
    'arrive',
  ]),
  /** The side that the driver goes to, or that a stop or the destination is on. */
  modifier: sideSchema.nullable(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;
export type ManeuverType = Maneuver['type'];

/** Version 1 of the app rejects a route with any other code, so this table never grows. */
const MANEUVERS_BY_CODE = {
  depart: { type: 'depart', modifier: null },
  'turn-left': { type: 'turn', modifier: 'left' },
  'turn-right': { type: 'turn', modifier: 'right' },
  'slight-left': { type: 'slight-turn', modifier: 'left' },
  'slight-right': { type: 'slight-turn', modifier: 'right' },
  'sharp-left': { type: 'sharp-turn', modifier: 'left' },
  'sharp-right': { type: 'sharp-turn', modifier: 'right' },
  'fork-left': { type: 'fork', modifier: 'left' },
  'fork-right': { type: 'fork', modifier: 'right' },
  'ramp-left': { type: 'ramp', modifier: 'left' },
  'ramp-right': { type: 'ramp', modifier: 'right' },
  'exit-left': { type: 'exit', modifier: 'left' },
  'exit-right': { type: 'exit', modifier: 'right' },
  'service-road': { type: 'service-road', modifier: 'right' },
  merge: { type: 'merge', modifier: null },
  roundabout: { type: 'roundabout', modifier: null },
  'u-turn': { type: 'u-turn', modifier: null },
  arrive: { type: 'arrive', modifier: null },
  'arrive-left': { type: 'arrive', modifier: 'left' },
  'arrive-right': { type: 'arrive', modifier: 'right' },
} satisfies Record<string, Maneuver>;

type ManeuverCode = keyof typeof MANEUVERS_BY_CODE;
const MANEUVER_CODES = Object.keys(MANEUVERS_BY_CODE) as ManeuverCode[];
export const maneuverCodeSchema = z.enum(MANEUVER_CODES);

/** The nearest type with a code, for each type without one. */
const SUBSTITUTE_TYPES: Partial<Record<ManeuverType, ManeuverType>> = { 'main-road': 'ramp', stop: 'arrive' };

export function encodeManeuver({ type, modifier }: Maneuver): ManeuverCode {
  const codedType = SUBSTITUTE_TYPES[type] ?? type;
  const code = MANEUVER_CODES.find(
    (candidate) =>
      MANEUVERS_BY_CODE[candidate].type === codedType && MANEUVERS_BY_CODE[candidate].modifier === modifier,
  );
  if (!code) throw new Error(`No maneuver code has type ${type} and modifier ${modifier}`);
  return code;
}

export function decodeManeuver(code: ManeuverCode): Maneuver {
  return MANEUVERS_BY_CODE[code];
}
