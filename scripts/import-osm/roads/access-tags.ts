import type { Tags } from '../osm/elements';

/** Who may drive a private car somewhere. A higher value is stricter. */
export const ACCESS = { public: 0, destination: 1, private: 2, denied: 3 } as const;
export type Access = (typeof ACCESS)[keyof typeof ACCESS];

/** Relative to the order of a way's nodes. */
type Direction = 'forward' | 'backward';

/** From the most specific key to the most general. */
const ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const DIRECTED_ACCESS_KEYS: Record<Direction, string[]> = {
  forward: ACCESS_KEYS.flatMap((key) => [`${key}:forward`, key]),
  backward: ACCESS_KEYS.flatMap((key) => [`${key}:backward`, key]),
};

/** From the most permissive row to the strictest. */
const ACCESS_VALUES: [Access, string[]][] = [
  [ACCESS.public, ['yes', 'permissive', 'designated', 'public']],
  [ACCESS.destination, ['destination', 'customers', 'visitors', 'delivery', 'permit', 'residents', 'students']],
  [ACCESS.private, ['private', 'employees', 'staff']],
  [ACCESS.denied, ['no', 'military', 'emergency', 'agricultural', 'forestry', 'bus', 'psv', 'taxi']],
];

/**
 * Returns null when no access tag has a known value. In a list such as "customers;private", each value admits more
 * drivers, so the most permissive one decides.
 */
export function parseAccess(tags: Tags, direction?: Direction): Access | null {
  for (const key of direction ? DIRECTED_ACCESS_KEYS[direction] : ACCESS_KEYS) {
    const values = tags[key]?.split(/[;,]/).map((value) => value.trim().toLowerCase());
    const row = values && ACCESS_VALUES.find(([, rowValues]) => values.some((value) => rowValues.includes(value)));
    if (row) return row[0];
  }
  return null;
}

export function isRoundabout({ junction }: Tags): boolean {
  return junction === 'roundabout' || junction === 'circular';
}

export function listTrafficDirections(tags: Tags): Direction[] {
  const oneway = tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags['oneway:vehicle'] ?? tags.oneway ?? '';
  if (['-1', 'reverse'].includes(oneway)) return ['backward'];
  const isImpliedOneWay = (isRoundabout(tags) || tags.highway === 'motorway') && oneway !== 'no';
  return isImpliedOneWay || ['yes', 'true', '1'].includes(oneway) ? ['forward'] : ['forward', 'backward'];
}

/** A way whose two directions differ in access is one-way in the more permissive direction. */
export function parseWayAccess(tags: Tags): { access: Access; directions: Direction[] } {
  const directions = listTrafficDirections(tags);
  const accessLevels = directions.map((direction) => parseAccess(tags, direction) ?? ACCESS.public);
  const access = Math.min(...accessLevels) as Access;
  return { access, directions: directions.filter((_, index) => accessLevels[index] === access) };
}
