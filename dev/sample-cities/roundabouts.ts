import { getDistanceM, interpolatePoint, movePoint, type LatLng } from '@darbak/core/geo';
import type { OsmNode, OsmWay } from '@scripts/import-osm/osm/elements';
import { range } from 'es-toolkit';
import type { RoadLine } from './main-roads';

const RING_RADIUS_M = 55;
const RING_SIDE_COUNT = 16;
/** Every side of the ring lies outside this radius. */
const ISLAND_RADIUS_M = 50;

export function createRing(centre: LatLng): RoadLine {
  return {
    tags: { highway: 'primary', junction: 'roundabout' },
    points: range(RING_SIDE_COUNT + 1).map((index) =>
      movePoint(centre, (-360 * index) / RING_SIDE_COUNT, RING_RADIUS_M),
    ),
  };
}

/** Returns the parts of `way` outside the roundabouts' islands. The way must already have a node on each ring. */
export function cutAtIslands(way: OsmWay, centres: LatLng[]): OsmWay[] {
  const parts: OsmNode[][] = [[way.nodes[0]]];
  way.nodes.slice(1).forEach((node, index) => {
    const midpoint = interpolatePoint(way.nodes[index], node, 0.5);
    if (centres.some((centre) => getDistanceM(centre, midpoint) < ISLAND_RADIUS_M)) parts.push([]);
    parts[parts.length - 1].push(node);
  });
  return parts.filter((nodes) => nodes.length > 1).map((nodes) => ({ ...way, nodes }));
}
