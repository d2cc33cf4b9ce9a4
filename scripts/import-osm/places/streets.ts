import { findCity } from '@darbak/core/cities';
import { getDistanceM, interpolatePoint, METRES_PER_DEGREE, type LatLng } from '@darbak/core/geo';
import { maxBy, partition, sumBy, uniq, uniqBy } from 'es-toolkit';
import { isMainRoad } from '@functions/dataset/road-graph';
import { groupIntoMap } from '@functions/group-into-map';
import type { OsmWay } from '../osm/elements';
import { listNames } from '../osm/names';
import { parseRoad } from '../roads/road-tags';
import { getAddressKey } from './parsed-names';

export interface Street {
  providerId: string;
  names: string[];
  isMainRoad: boolean;
  points: LatLng[];
  ways: OsmWay[];
}

interface StreetPart {
  way: OsmWay;
  name: string;
  isMainRoad: boolean;
}

const POINT_SPACING_M = 80;
/** Side streets of one name that are farther apart than this are different streets. */
const MAX_GAP_M = 1500;
const FULL_ROAD_NAME = /^(?:ال)?(?:طريق|شارع) (?!.*الفرع)/;

function parseStreetPart(way: OsmWay): StreetPart[] {
  const { tags } = way;
  const road = (tags.name ?? tags['name:ar'] ?? tags['name:en']) ? parseRoad(tags) : null;
  return road?.name && findCity(way.nodes[0]) ? [{ way, name: road.name, isMainRoad: isMainRoad(road) }] : [];
}

function areNearby({ way: first }: StreetPart, { way: second }: StreetPart): boolean {
  const listEnds = ({ nodes }: OsmWay): LatLng[] => [nodes[0], nodes[nodes.length - 1]];
  return listEnds(first).some((end) => listEnds(second).some((other) => getDistanceM(end, other) <= MAX_GAP_M));
}

/** A city has one main road of a name. Each side street joins a group that it is near, or starts its own. */
function groupNearbyParts(parts: StreetPart[]): StreetPart[][] {
  let [group, remaining] = partition(parts, (part) => part.isMainRoad);
  const groups: StreetPart[][] = [];
  while (group.length + remaining.length > 0) {
    if (group.length === 0) group = remaining.splice(0, 1);
    for (const part of group) {
      const [nearby, others] = partition(remaining, (other) => areNearby(part, other));
      group.push(...nearby);
      remaining = others;
    }
    groups.push(group);
    group = [];
  }
  return groups;
}

/** Returns one point in each grid cell that the ways pass through, so that parallel carriageways share their points. */
function samplePoints(ways: OsmWay[]): LatLng[] {
  const cellsPerDegree = METRES_PER_DEGREE / POINT_SPACING_M;
  const pointsByCell = new Map<number, LatLng>();
  for (const { nodes } of ways) {
    for (let end = 1; end < nodes.length; end++) {
      const stepCount = Math.ceil(getDistanceM(nodes[end - 1], nodes[end]) / POINT_SPACING_M) || 1;
      for (let step = 0.5; step < stepCount; step++) {
        const point = interpolatePoint(nodes[end - 1], nodes[end], step / stepCount);
        const cell = (Math.floor(point.lat * cellsPerDegree) << 14) ^ Math.floor(point.lng * cellsPerDegree);
        if (!pointsByCell.has(cell)) pointsByCell.set(cell, point);
      }
    }
  }
  return [...pointsByCell.values()];
}

function createStreet(parts: StreetPart[]): Street {
  const ways = parts.map(({ way }) => way);
  const rateName = ([name, namedParts]: [string, StreetPart[]]): number =>
    sumBy(namedParts, ({ way }) => way.nodes.length) * (FULL_ROAD_NAME.test(name) ? 1000 : 1);
  const [displayName] = maxBy([...groupIntoMap(parts, ({ name }) => name)], rateName) ?? [parts[0].name];
  const namedWays = uniqBy(ways, ({ tags }) => `${tags.name}/${tags['name:en']}/${tags.alt_name}`);
  return {
    providerId: `street/${ways[0].id}`,
    names: uniq([displayName, ...namedWays.flatMap(({ tags }) => listNames(tags))]),
    isMainRoad: parts[0].isMainRoad,
    points: samplePoints(ways),
    ways,
  };
}

export function listStreets(ways: OsmWay[]): Street[] {
  const getKey = ({ way, name }: StreetPart): string => `${findCity(way.nodes[0])}/${getAddressKey(name)}`;
  return [...groupIntoMap(ways.flatMap(parseStreetPart), getKey).values()].flatMap(groupNearbyParts).map(createStreet);
}
