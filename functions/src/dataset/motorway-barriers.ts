import type { Bounds, LatLng } from '@darbak/core/geo';
import { getLinkPoints, type RoadGraph } from './road-graph';
import { findLinksInBounds } from './snapping';

/** Returns the lines that nobody can cross on foot: motorways and their ramps at ground level. */
export function listBarriers(graph: RoadGraph, bounds: Bounds): LatLng[][] {
  return findLinksInBounds(graph, bounds)
    .filter((link) => {
      const { roadClass, isBridge, isTunnel } = graph.roads[graph.linkRoad[link]];
      return roadClass === 'motorway' && !isBridge && !isTunnel;
    })
    .map((link) => getLinkPoints(graph, link));
}

function isLeftOf(point: LatLng, start: LatLng, end: LatLng): boolean {
  return (end.lng - start.lng) * (point.lat - start.lat) > (end.lat - start.lat) * (point.lng - start.lng);
}

/** True when the straight line from `from` to `to` intersects one of `barriers`. */
export function crossesBarrier(barriers: LatLng[][], from: LatLng, to: LatLng): boolean {
  const crossesSegment = (start: LatLng, end: LatLng): boolean =>
    isLeftOf(start, from, to) !== isLeftOf(end, from, to) && isLeftOf(from, start, end) !== isLeftOf(to, start, end);
  return barriers.some((line) => line.some((end, index) => index > 0 && crossesSegment(line[index - 1], end)));
}
