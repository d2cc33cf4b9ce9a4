import { getBearingDeg, movePoint, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath } from '@darbak/core/path';
import type { Tags } from '@scripts/import-osm/osm/elements';
import { minBy } from 'es-toolkit';
import { parseCoordinates, type CityTable, type MainRoadClass } from './city-table';

export interface RoadLine {
  tags: Tags;
  points: LatLng[];
}

const SPEED_LIMITS: Record<MainRoadClass, string> = { motorway: '110', trunk: '90', primary: '70', secondary: '60' };
const CARRIAGEWAY_OFFSET_M = 12;
/** A road that ends this close to another is meant to meet it. */
const MAX_JOIN_DISTANCE_M = 500;
/** Takes the end of a road across both carriageways of the one that it meets. */
const OVERSHOOT_M = 45;

function joinEnd(end: LatLng, previous: LatLng, otherRoads: RoadLine[]): LatLng {
  const projections = otherRoads.map(({ points }) => {
    const path = createPath(points);
    return { path, ...projectOntoPath(path, end) };
  });
  const nearest = minBy(projections, ({ distanceM }) => distanceM);
  if (!nearest || nearest.distanceM > MAX_JOIN_DISTANCE_M) return end;
  const junction = getPointAt(nearest.path, nearest.offsetM);
  return movePoint(junction, getBearingDeg(previous, junction), OVERSHOOT_M);
}

export function createCentreLines(tables: CityTable[]): RoadLine[] {
  const lines = tables
    .flatMap(({ roads }) => roads)
    .map(([name, highway, line]) => ({
      tags: { name, highway, maxspeed: SPEED_LIMITS[highway] },
      points: parseCoordinates(line),
    }));
  return lines.map((line) => {
    const { tags, points } = line;
    const otherRoads = lines.filter((other) => other !== line);
    const start = joinEnd(points[0], points[1], otherRoads);
    const end = joinEnd(points[points.length - 1], points[points.length - 2], otherRoads);
    return { tags, points: [start, ...points.slice(1, -1), end] };
  });
}

function offsetToRight(points: LatLng[]): LatLng[] {
  return points.map((point, index) => {
    const bearingDeg = getBearingDeg(points[index - 1] ?? point, points[index + 1] ?? point);
    return movePoint(point, bearingDeg + 90, CARRIAGEWAY_OFFSET_M);
  });
}

/** Returns the two carriageways of a road, and a U-turn lane at each end. */
export function createCarriageways({ tags, points }: RoadLine): RoadLine[] {
  const outbound = offsetToRight(points);
  const inbound = offsetToRight(points.toReversed());
  const laneTags = { highway: 'tertiary_link', oneway: 'yes' };
  return [
    { tags: { ...tags, oneway: 'yes' }, points: outbound },
    { tags: { ...tags, oneway: 'yes' }, points: inbound },
    { tags: laneTags, points: [outbound[outbound.length - 1], inbound[0]] },
    { tags: laneTags, points: [inbound[inbound.length - 1], outbound[0]] },
  ];
}
