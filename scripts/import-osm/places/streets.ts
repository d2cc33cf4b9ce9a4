import { findCity } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import { range, uniq } from 'es-toolkit';
import { createPointIndex } from '@functions/dataset/place-point-index';
import { isMainRoad } from '@functions/dataset/road-graph';
import { groupIntoMap } from '@functions/group-into-map';
import { getNameKey } from '@functions/search/normalize';
import type { OsmWay } from '../osm/elements';
import { listNames } from '../osm/names';
import { parseRoad } from '../roads/road-tags';

export interface Street {
  providerId: string;
  names: string[];
  isMainRoad: boolean;
  points: LatLng[];
  ways: OsmWay[];
}

const POINT_SPACING_M = 80;
/** Ways of one name that are farther apart than this are different streets. */
const MAX_LOCAL_GAP_M = 1500;
const MAX_MAIN_ROAD_GAP_M = 15_000;

function parseStreet(way: OsmWay): Street[] {
  const road = parseRoad(way.tags);
  if (!road?.name) return [];
  const path = createPath(way.nodes);
  const intervalCount = Math.max(1, Math.ceil(path.lengthM / POINT_SPACING_M));
  const points = range(intervalCount + 1).map((index) => getPointAt(path, (path.lengthM * index) / intervalCount));
  return [
    { providerId: `street/${way.id}`, names: listNames(way.tags), isMainRoad: isMainRoad(road), points, ways: [way] },
  ];
}

function joinNearbyParts(parts: Street[]): Street[] {
  const listEnds = ({ points }: Street): LatLng[] => [points[0], points[points.length - 1]];
  const findNearbyEnds = createPointIndex(parts.flatMap((part) => listEnds(part).map((end) => ({ ...end, part }))));
  const remaining = new Set([...parts.filter((part) => part.isMainRoad), ...parts]);
  const streets: Street[] = [];
  for (const first of remaining) {
    remaining.delete(first);
    const joined = [first];
    for (const part of joined) {
      const maxGapM = part.isMainRoad ? MAX_MAIN_ROAD_GAP_M : MAX_LOCAL_GAP_M;
      for (const end of listEnds(part).flatMap((point) => findNearbyEnds(point, maxGapM))) {
        if (remaining.delete(end.part)) joined.push(end.part);
      }
    }
    const names = uniq(joined.flatMap((part) => part.names));
    streets.push({
      ...first,
      names,
      points: joined.flatMap((part) => part.points),
      ways: joined.flatMap((part) => part.ways),
    });
  }
  return streets;
}

export function listStreets(ways: OsmWay[]): Street[] {
  const getKey = ({ names, points }: Street): string => `${findCity(points[0])}/${getNameKey(names[0])}`;
  const parts = ways.flatMap(parseStreet).filter(({ points }) => findCity(points[0]) !== null);
  return [...groupIntoMap(parts, getKey).values()].flatMap(joinNearbyParts);
}
