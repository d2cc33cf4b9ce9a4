import { toWesternDigits } from '@darbak/core/text';
import type { Road, RoadClass } from '@functions/dataset/road-graph';
import type { Tags } from '../osm/elements';
import { getDisplayName } from '../osm/names';
import { ACCESS, isRoundabout, parseWayAccess } from './access-tags';
import { parseRoadName } from './road-name';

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
  ['road', { roadClass: 'residential', defaultKmh: 25, maxKmh: 32 }],
  ['living_street', { roadClass: 'residential', defaultKmh: 15, maxKmh: 20 }],
  ['service', { roadClass: 'service', defaultKmh: 15, maxKmh: 25 }],
]);

const FREE_FLOW_SHARE_OF_LIMIT = 0.9;
const ROUNDABOUT_MAX_KMH = 35;
const PLAUSIBLE_LIMIT_KMH = { min: 10, max: 140 };
const KMH_PER_MPH = 1.609344;

/** The share of a paved road's speed that each kind of unpaved surface allows, and its highest speed. */
const UNPAVED_PROFILES = [
  { surfaces: ['compacted', 'fine_gravel'], speedShare: 0.8, maxKmh: 50 },
  { surfaces: ['unpaved', 'gravel', 'pebblestone', 'dirt', 'earth', 'ground', 'clay'], speedShare: 0.6, maxKmh: 30 },
  { surfaces: ['sand', 'mud', 'grass', 'rock'], speedShare: 0.4, maxKmh: 15 },
];

const DESTINATION_SERVICES = ['parking_aisle', 'driveway', 'drive-through'];
/** These look like roads from a car, but no route uses them. */
const UNROUTED_ROADWAYS = ['track', 'busway'];
/** A way whose whole name is a bus service, such as "BRT 13" or "Riyadh Bus Route", runs beside the cars' road. */
const BUS_SERVICE_NAME = /^(brt(\b|\d)|(used? for )?(\w+ )?bus( route| lane)?$)/i;
const BUS_ONLY_NOTE = /\bbus(es)? only\b/i;

function isBusway({ name, 'name:en': englishName }: Tags): boolean {
  return BUS_SERVICE_NAME.test(name ?? englishName ?? '') || BUS_ONLY_NOTE.test(englishName ?? name ?? '');
}

function parseSpeedLimitKmh(maxspeed = ''): number | null {
  const value = Number.parseFloat(toWesternDigits(maxspeed));
  const limitKmh = Math.round(maxspeed.includes('mph') ? value * KMH_PER_MPH : value);
  // Signs show multiples of 5. Other values are measured speeds that were entered as limits.
  const isPlausible = value % 5 === 0 && limitKmh >= PLAUSIBLE_LIMIT_KMH.min && limitKmh <= PLAUSIBLE_LIMIT_KMH.max;
  return isPlausible ? limitKmh : null;
}

function getFreeFlowKmh(tags: Tags, profile: HighwayProfile, speedLimitKmh: number | null): number {
  const uncappedKmh = speedLimitKmh ? speedLimitKmh * FREE_FLOW_SHARE_OF_LIMIT : profile.defaultKmh;
  const pavedKmh = Math.min(uncappedKmh, isRoundabout(tags) ? ROUNDABOUT_MAX_KMH : profile.maxKmh);
  const unpaved = UNPAVED_PROFILES.find(({ surfaces }) => surfaces.includes(tags.surface ?? ''));
  return Math.round(unpaved ? Math.min(pavedKmh * unpaved.speedShare, unpaved.maxKmh) : pavedKmh);
}

/** True for a way that a driver sees as a road, whoever may use it. */
export function isRoadway({ highway = '', area }: Tags): boolean {
  return area !== 'yes' && (HIGHWAY_PROFILES.has(highway) || UNROUTED_ROADWAYS.includes(highway));
}

/** Returns null for a way that a private car cannot use. */
export function parseRoad(tags: Tags): Road | null {
  const { highway = '', service = '', bridge = 'no' } = tags;
  const profile = HIGHWAY_PROFILES.get(highway);
  if (!profile || !isRoadway(tags)) return null;
  const { access, directions } = parseWayAccess(tags);
  const isUnusable = tags.oneway === 'reversible' || service === 'emergency_access' || isBusway(tags);
  if (isUnusable || access === ACCESS.denied) return null;

  const speedLimitKmh = parseSpeedLimitKmh(tags.maxspeed);
  return {
    name: parseRoadName(tags),
    ref: getDisplayName(tags, 'ref'),
    destination: getDisplayName(tags, 'destination') ?? getDisplayName(tags, 'destination:street'),
    roadClass: profile.roadClass,
    freeFlowKmh: getFreeFlowKmh(tags, profile, speedLimitKmh),
    speedLimitKmh,
    isOneWay: directions.length === 1,
    isRamp: highway.endsWith('_link'),
    isRoundabout: isRoundabout(tags),
    isTunnel: tags.tunnel === 'yes',
    isBridge: bridge !== 'no',
    isDestinationOnly: access !== ACCESS.public || DESTINATION_SERVICES.includes(service),
    isPrivate: access === ACCESS.private,
  };
}
