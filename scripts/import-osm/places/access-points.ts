import type { LatLng } from '@darbak/core/geo';
import { minBy } from 'es-toolkit';
import { getEdgeRoad, isHighway, type Road, type RoadGraph } from '@functions/dataset/road-graph';
import { findEdgePositions } from '@functions/dataset/snapping';
import type { Candidate } from './candidates';

const LARGE_PLACE_MIN_SIZE_M = 200;
const LARGE_KINDS = ['airport', 'terminal', 'university', 'mall'];
const ROAD_SEARCH_MARGIN_M = 400;

export function isLargePlace({ kind, sizeM }: Candidate): boolean {
  return kind !== 'district' && (sizeM >= LARGE_PLACE_MIN_SIZE_M || LARGE_KINDS.includes(kind));
}

function isPublicApproach(road: Road): boolean {
  return !isHighway(road) && road.roadClass !== 'motorway' && !road.isTunnel && !road.isPrivate;
}

/** Passengers are dropped on the road in front of a terminal. The service roads nearer to the building are for staff. */
function isTerminalKerb(road: Road): boolean {
  return isPublicApproach(road) && road.roadClass !== 'service';
}

/** Returns the nearest point of a public road that is not a highway, one of its ramps or a tunnel. */
export function findAccessPoint(
  graph: RoadGraph,
  place: Pick<Candidate, 'lat' | 'lng' | 'kind' | 'sizeM'>,
): LatLng | null {
  const positions = findEdgePositions(graph, place, place.sizeM / 2 + ROAD_SEARCH_MARGIN_M);
  const findNearest = (isAccepted: (road: Road) => boolean): LatLng | null =>
    minBy(
      positions.filter(({ edge }) => isAccepted(getEdgeRoad(graph, edge))),
      ({ distanceM }) => distanceM,
    )?.point ?? null;
  return (place.kind === 'terminal' && findNearest(isTerminalKerb)) || findNearest(isPublicApproach);
}
