import { getBounds, getDistanceM, interpolatePoint, type LatLng } from '@darbak/core/geo';
import type { OsmNode, OsmWay } from '@scripts/import-osm/osm/elements';
import { sortBy, uniqWith } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { RoadLine } from './main-roads';

interface LineSegment {
  start: LatLng;
  end: LatLng;
  isGradeSeparated: boolean;
  crossings: { fraction: number; point: LatLng }[];
}

/** A fraction of a segment that is this close to 0 or 1 is one of its ends. */
const END_TOLERANCE = 1e-6;
const SAME_CROSSING_DISTANCE_M = 100;

function listSegments({ tags, points }: RoadLine): LineSegment[] {
  const isGradeSeparated = tags.highway === 'motorway' || tags.highway === 'motorway_link';
  return points.slice(1).map((end, index) => ({ start: points[index], end, isGradeSeparated, crossings: [] }));
}

/** Returns the fraction of each segment at which the two meet, or null. */
function findIntersection(first: LineSegment, second: LineSegment): number[] | null {
  const getCrossProduct = (a: LatLng, b: LatLng, c: LatLng, d: LatLng): number =>
    (b.lng - a.lng) * (d.lat - c.lat) - (b.lat - a.lat) * (d.lng - c.lng);
  const denominator = getCrossProduct(first.start, first.end, second.start, second.end);
  const fractions = [second, first].map(
    ({ start, end }) => getCrossProduct(first.start, second.start, start, end) / denominator,
  );
  return fractions.every((fraction) => fraction >= -END_TOLERANCE && fraction <= 1 + END_TOLERANCE) ? fractions : null;
}

function addCrossing(first: LineSegment, second: LineSegment): void {
  const fractions = findIntersection(first, second);
  if (!fractions) return;
  const sides = [first, second].map((segment, index) => ({ segment, fraction: fractions[index] }));
  const endingSide = sides.find(({ fraction }) => Math.min(fraction, 1 - fraction) < END_TOLERANCE);
  if (!endingSide && (first.isGradeSeparated || second.isGradeSeparated)) return;
  const {
    segment: { start, end },
    fraction,
  } = endingSide ?? sides[0];
  const point = interpolatePoint(start, end, endingSide ? Math.round(fraction) : fraction);
  for (const side of sides) side.segment.crossings.push({ fraction: side.fraction, point });
}

/** Returns the points at which two lines meet, at any level. */
export function listCrossings(firstLine: RoadLine, secondLine: RoadLine): LatLng[] {
  const points = listSegments(firstLine).flatMap((first) =>
    listSegments(secondLine).flatMap((second) => {
      const fractions = findIntersection(first, second);
      return fractions ? interpolatePoint(first.start, first.end, fractions[0]) : [];
    }),
  );
  return uniqWith(points, (first, second) => getDistanceM(first, second) < SAME_CROSSING_DISTANCE_M);
}

/** Turns lines into ways that share a node wherever they touch, and wherever they cross at ground level. */
export function connectLines(lines: RoadLine[]): OsmWay[] {
  const segmentsByLine = lines.map(listSegments);
  const segments = segmentsByLine.flat();
  const boxes = segments.map(({ start, end }) => getBounds([start, end]));
  const index = new Flatbush(segments.length);
  for (const { west, south, east, north } of boxes) index.add(west, south, east, north);
  index.finish();
  boxes.forEach(({ west, south, east, north }, first) => {
    for (const second of index.search(west, south, east, north)) {
      if (second > first) addCrossing(segments[first], segments[second]);
    }
  });

  const nodesByPosition = new Map<string, OsmNode>();
  function getNode({ lat, lng }: LatLng): OsmNode {
    const key = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    const node = nodesByPosition.get(key) ?? { id: nodesByPosition.size + 1, lat, lng };
    nodesByPosition.set(key, node);
    return node;
  }

  return lines.map(({ tags, points }, lineIndex) => {
    const laterPoints = segmentsByLine[lineIndex].flatMap(({ crossings, end }) => [
      ...sortBy(crossings, ['fraction']).map(({ point }) => point),
      end,
    ]);
    const nodes = [points[0], ...laterPoints].map(getNode).filter((node, index, all) => node !== all[index - 1]);
    return { id: lineIndex + 1, tags, nodes };
  });
}
