import { getBounds, interpolatePoint, type LatLng } from '@darbak/core/geo';
import type { OsmNode, OsmWay } from '@scripts/import-osm/osm/elements';
import { sortBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { RoadLine } from './main-roads';

interface LineSegment {
  start: LatLng;
  end: LatLng;
  crossings: { fraction: number; point: LatLng }[];
}

function addCrossing(first: LineSegment, second: LineSegment): void {
  const getCrossProduct = (a: LatLng, b: LatLng, c: LatLng, d: LatLng): number =>
    (b.lng - a.lng) * (d.lat - c.lat) - (b.lat - a.lat) * (d.lng - c.lng);
  const denominator = getCrossProduct(first.start, first.end, second.start, second.end);
  const firstFraction = getCrossProduct(first.start, second.start, second.start, second.end) / denominator;
  const secondFraction = getCrossProduct(first.start, second.start, first.start, first.end) / denominator;
  if (![firstFraction, secondFraction].every((fraction) => fraction > 1e-6 && fraction < 1 - 1e-6)) return;
  const point = interpolatePoint(first.start, first.end, firstFraction);
  first.crossings.push({ fraction: firstFraction, point });
  second.crossings.push({ fraction: secondFraction, point });
}

/** Turns lines into ways that share a node wherever they touch or cross. */
export function connectLines(lines: RoadLine[]): OsmWay[] {
  const segmentsByLine = lines.map(({ points }) =>
    points.slice(1).map((end, index): LineSegment => ({ start: points[index], end, crossings: [] })),
  );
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
    return { id: lineIndex + 1, tags, nodes: [points[0], ...laterPoints].map(getNode) };
  });
}
