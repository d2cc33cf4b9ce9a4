import type { LatLng } from '@darbak/core/geo';
import { minBy } from 'es-toolkit';
import { getEdgeRoad, isHighway, type RoadGraph } from '@functions/dataset/road-graph';
import { findEdgePositions } from '@functions/dataset/snapping';
import type { Candidate } from './candidates';

const LARGE_PLACE_MIN_SIZE_M = 200;
const LARGE_KINDS = ['airport', 'terminal', 'university', 'mall'];
const ROAD_SEARCH_MARGIN_M = 400;

export function isLargePlace({ kind, sizeM }: Candidate): boolean {
  return kind !== 'district' && (sizeM >= LARGE_PLACE_MIN_SIZE_M || LARGE_KINDS.includes(kind));
}

/** Returns the nearest point where a car can stop, which is never on a highway, on its ramps or in a tunnel. */
export function findAccessPoint(graph: RoadGraph, place: Candidate): LatLng | null {
  const positions = findEdgePositions(graph, place, place.sizeM / 2 + ROAD_SEARCH_MARGIN_M).filter(({ edge }) => {
    const road = getEdgeRoad(graph, edge);
    return !isHighway(road) && road.roadClass !== 'motorway' && !road.isTunnel && !road.isPrivate;
  });
  return minBy(positions, ({ distanceM }) => distanceM)?.point ?? null;
}
