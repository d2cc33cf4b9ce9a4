import { toWesternDigits } from '@darbak/core/text';
import type { Road, RoadClass } from '@functions/dataset/road-graph';
import type { Tags } from '../osm/elements';
import { getDisplayName } from '../osm/names';

interface HighwayProfile {
  roadClass: RoadClass;
  /** The free-flow speed without a `maxspeed` tag. */
  defaultKmh: number;
  /** The free-flow speed that junctions and parked cars allow, whatever the sign says. */
  maxKmh: number;
}

const HIGHWAY_PROFILES = new Map<string, HighwayProfile>([
  ['motorway', { roadClass: 'motorway', defaultKmh: 95, maxKmh: 125 }],
  ['trunk', { roadClass: 'trunk', defaultKmh: 80, maxKmh: 110 }],
  ['primary', { roadClass: 'primary', defaultKmh: 65, maxKmh: 85 }],
  ['secondary', { roadClass: 'secondary', defaultKmh: 55, maxKmh: 70 }],
  ['tertiary', { roadClass: 'tertiary', defaultKmh: 42, maxKmh: 55 }],
  ['motorway_link', { roadClass: 'motorway', defaultKmh: 60, maxKmh: 75 }],
  ['trunk_link', { roadClass: 'trunk', defaultKmh: 50, maxKmh: 65 }],
  ['primary_link', { roadClass: 'primary', defaultKmh: 45, maxKmh: 55 }],
  ['secondary_link', { roadClass: 'secondary', defaultKmh: 40, maxKmh: 50 }],
  ['tertiary_link', { roadClass: 'tertiary', defaultKmh: 32, maxKmh: 40 }],
  ['unclassified', { roadClass: 'residential', defaultKmh: 32, maxKmh: 55 }],
  ['residential', { roadClass: 'residential', defaultKmh: 25, maxKmh: 32 }],
  ['living_street', { roadClass: 'residential', defaultKmh: 15, maxKmh: 20 }],
  ['service', { roadClass: 'service', defaultKmh: 15, maxKmh: 25 }],
]);

const FREE_FLOW_SHARE_OF_LIMIT = 0.9;
const ROUNDABOUT_MAX_KMH = 35;
const PLAUSIBLE_LIMIT_KMH = { min: 10, max: 140 };
const KMH_PER_MPH = 1.609344;

/** From the most specific key to the most general. */
const ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const DENIED_ACCESS = ['no', 'private', 'military', 'emergency', 'agricultural', 'forestry', 'bus', 'psv'];
const DESTINATION_ACCESS = ['destination', 'customers', 'delivery', 'permit', 'residents', 'students'];
const DESTINATION_SERVICES = ['parking_aisle', 'driveway', 'drive-through'];
const FIXED_BARRIERS = ['block', 'bollard', 'jersey_barrier', 'wall', 'fence', 'chain', 'ditch'];

function getAccess(tags: Tags): string | undefined {
  return ACCESS_KEYS.map((key) => tags[key]).find((value) => value !== undefined);
}

function parseSpeedLimitKmh(maxspeed = ''): number | null {
  const value = Number.parseFloat(toWesternDigits(maxspeed));
  const limitKmh = Math.round(maxspeed.includes('mph') ? value * KMH_PER_MPH : value);
  // Signs show multiples of 5. Other values are measured speeds that were entered as limits.
  const isPlausible = value % 5 === 0 && limitKmh >= PLAUSIBLE_LIMIT_KMH.min && limitKmh <= PLAUSIBLE_LIMIT_KMH.max;
  return isPlausible ? limitKmh : null;
}

/** True when traffic runs against the order of the way's nodes. */
export function isReversedWay(tags: Tags): boolean {
  return tags.oneway === '-1' || tags.oneway === 'reverse';
}

export function isBlockingNode(tags: Tags): boolean {
  if (!tags.barrier) return false;
  const access = getAccess(tags);
  return access ? DENIED_ACCESS.includes(access) : FIXED_BARRIERS.includes(tags.barrier);
}

/** Returns null for a way that a private car cannot use. */
export function parseRoad(tags: Tags): Road | null {
  const { highway = '', oneway = '', junction = '', service = '' } = tags;
  const profile = HIGHWAY_PROFILES.get(highway);
  const access = getAccess(tags) ?? 'yes';
  const isUnusable = tags.area === 'yes' || oneway === 'reversible' || service === 'emergency_access';
  if (!profile || isUnusable || DENIED_ACCESS.includes(access)) return null;

  const isRoundabout = junction === 'roundabout' || junction === 'circular';
  const isImpliedOneWay = (isRoundabout || highway === 'motorway') && oneway !== 'no';
  const speedLimitKmh = parseSpeedLimitKmh(tags.maxspeed);
  const uncappedKmh = speedLimitKmh ? Math.round(speedLimitKmh * FREE_FLOW_SHARE_OF_LIMIT) : profile.defaultKmh;
  return {
    name: getDisplayName(tags),
    ref: getDisplayName(tags, 'ref'),
    destination: getDisplayName(tags, 'destination'),
    roadClass: profile.roadClass,
    freeFlowKmh: Math.min(uncappedKmh, isRoundabout ? ROUNDABOUT_MAX_KMH : profile.maxKmh),
    speedLimitKmh,
    isOneWay: isImpliedOneWay || isReversedWay(tags) || ['yes', 'true', '1'].includes(oneway),
    isRamp: highway.endsWith('_link'),
    isRoundabout,
    isTunnel: tags.tunnel === 'yes',
    isDestinationOnly: DESTINATION_ACCESS.includes(access) || DESTINATION_SERVICES.includes(service),
  };
}
