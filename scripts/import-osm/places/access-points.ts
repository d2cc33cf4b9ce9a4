import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { maxBy, minBy } from 'es-toolkit';
import { getEdgeRoad, isHighway, type RoadGraph } from '@functions/dataset/road-graph';
import { findEdgePositions } from '@functions/dataset/snapping';
import type { Candidate } from './candidates';

const LARGE_PLACE_MIN_SIZE_M = 200;
const LARGE_KINDS = ['airport', 'university', 'mall'];
const MAX_TERMINAL_DISTANCE_M = 6000;
const ROAD_SEARCH_MARGIN_M = 400;
/** Terminals that are not for ordinary passengers. */
const SPECIAL_TERMINAL = /hajj|royal|cargo|private|vip|حج|ملكي|شحن|خاص/i;

export function isLargePlace({ kind, sizeM }: Candidate): boolean {
  return kind !== 'district' && (sizeM >= LARGE_PLACE_MIN_SIZE_M || LARGE_KINDS.includes(kind));
}

/** The centre of an airport is a runway, so drivers go to its largest passenger terminal. */
function findMainTerminal(airport: Candidate, candidates: Candidate[]): Candidate | undefined {
  const terminals = candidates.filter(
    (candidate) =>
      candidate.tags.aeroway === 'terminal' &&
      getDistanceM(airport, candidate) <= MAX_TERMINAL_DISTANCE_M &&
      !candidate.names.some((name) => SPECIAL_TERMINAL.test(name)),
  );
  return maxBy(terminals, ({ sizeM }) => sizeM);
}

/** Returns the nearest point where a car can stop, which is never on a highway, on its ramps or in a tunnel. */
export function findAccessPoint(graph: RoadGraph, place: Candidate, candidates: Candidate[]): LatLng | null {
  const target = (place.tags.aeroway === 'aerodrome' && findMainTerminal(place, candidates)) || place;
  const positions = findEdgePositions(graph, target, target.sizeM / 2 + ROAD_SEARCH_MARGIN_M).filter(({ edge }) => {
    const road = getEdgeRoad(graph, edge);
    return !isHighway(road) && road.roadClass !== 'motorway' && !road.isTunnel;
  });
  return minBy(positions, ({ distanceM }) => distanceM)?.point ?? null;
}
