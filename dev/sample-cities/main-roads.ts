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
const SERVICE_ROAD_TAGS = { highway: 'tertiary', oneway: 'yes' };
const CARRIAGEWAY_OFFSET_M = 12;
const SERVICE_ROAD_OFFSET_M = 32;
/** A road that ends this close to another is meant to meet it. */
const MAX_JOIN_DISTANCE_M = 500;
/** Takes the end of a road across every carriageway of the one that it meets. */
const OVERSHOOT_M = 45;
const MOTORWAY_OVERSHOOT_M = 80;

function joinEnd(end: LatLng, previous: LatLng, otherRoads: RoadLine[]): LatLng {
  const projections = otherRoads.map((road) => {
    const path = createPath(road.points);
    return { road, path, ...projectOntoPath(path, end) };
  });
  const nearest = minBy(projections, ({ distanceM }) => distanceM);
  if (!nearest || nearest.distanceM > MAX_JOIN_DISTANCE_M) return end;
  const junction = getPointAt(nearest.path, nearest.offsetM);
  return movePoint(
    junction,
    getBearingDeg(previous, junction),
    isMotorway(nearest.road) ? MOTORWAY_OVERSHOOT_M : OVERSHOOT_M,
  );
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

function offsetToRight(points: LatLng[], offsetM: number): LatLng[] {
  return points.map((point, index) => {
    const bearingDeg = getBearingDeg(points[index - 1] ?? point, points[index + 1] ?? point);
    return movePoint(point, bearingDeg + 90, offsetM);
  });
}

export function isMotorway({ tags }: RoadLine): boolean {
  return tags.highway === 'motorway';
}

/** Returns the lines of each direction of travel, from the centre outwards. A motorway has a service road too. */
export function listCarriageways(centreLine: RoadLine): RoadLine[][] {
  const { tags, points } = centreLine;
  return [points, points.toReversed()].map((directedPoints) => {
    const main = { tags: { ...tags, oneway: 'yes' }, points: offsetToRight(directedPoints, CARRIAGEWAY_OFFSET_M) };
    const service = { tags: SERVICE_ROAD_TAGS, points: offsetToRight(directedPoints, SERVICE_ROAD_OFFSET_M) };
    return isMotorway(centreLine) ? [main, service] : [main];
  });
}

/** Returns the carriageways of a road, and a U-turn lane at each end. */
export function createDividedRoad(centreLine: RoadLine): RoadLine[] {
  const [outbound, inbound] = listCarriageways(centreLine);
  const createUTurnLane = (from: RoadLine[], to: RoadLine[]): RoadLine => ({
    tags: { highway: 'tertiary_link', oneway: 'yes' },
    points: [...from.map(({ points }) => points[points.length - 1]).reverse(), ...to.map(({ points }) => points[0])],
  });
  return [...outbound, ...inbound, createUTurnLane(outbound, inbound), createUTurnLane(inbound, outbound)];
}
