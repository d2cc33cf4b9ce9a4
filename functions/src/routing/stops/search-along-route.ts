import type { PlaceAlongRoute, SearchAlongRouteRequest } from '@darbak/core/api/route-stops';
import { SEARCH_PAGE_SIZE, type Place } from '@darbak/core/api/search';
import { findRegion } from '@darbak/core/cities';
import { createPath, type PathProjection } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { sortBy } from 'es-toolkit';
import { snapToStoppingPlace } from '../../dataset/snapping-rules';
import { Refusal } from '../../refusal';
import { listPlacesInCorridor } from '../../search/corridor-search';
import { getPlaceIndex, type PlaceIndex } from '../../search/place-index';
import { matchPolyline } from '../match-polyline';
import { borrowSearchBuffers } from '../path-search/search-buffers';
import type { RegionStateReader } from '../region-state';
import { Corridor } from './corridor';
import { DetourSearch } from './detour-search';

/** Bounds the work. Where more places match, the ones nearest to the line are measured. */
const MAX_CANDIDATE_COUNT = 200;
const MAX_ROAD_DISTANCE_M = 500;
/** A place whose nearest point is the start of the line, and that is farther from it than this, has been passed. */
const MAX_BEHIND_DISTANCE_M = 50;

function listCandidates(
  index: PlaceIndex,
  request: SearchAlongRouteRequest,
  corridor: Corridor,
): (PathProjection & { place: Place })[] {
  const { minOffsetM = 0, maxOffsetM = Infinity } = request;
  const places = listPlacesInCorridor(index, request, (point) => corridor.projectPoint(point) !== null);
  const candidates = places.flatMap((place) => {
    const projection = corridor.projectPoint(place);
    if (!projection || projection.offsetM < minOffsetM || projection.offsetM > maxOffsetM) return [];
    const isAhead = projection.offsetM > 0 || projection.distanceM <= MAX_BEHIND_DISTANCE_M;
    return isAhead ? [{ ...projection, place }] : [];
  });
  return sortBy(candidates, ['distanceM']).slice(0, MAX_CANDIDATE_COUNT);
}

export async function searchAlongRoute(
  request: SearchAlongRouteRequest,
  getRegionState: RegionStateReader,
): Promise<{ results: PlaceAlongRoute[] }> {
  const points = decodePolyline(request.polyline);
  const region = findRegion(points[0]);
  if (!region) throw new Refusal('outside_cities', 'Outside supported cities: polyline');
  const { dataset, graph, timeMs, getNetwork } = await getRegionState(region);
  const paths = matchPolyline(graph, points);
  if (!paths) throw new Refusal('unmatched_polyline', 'polyline does not follow the roads of the current dataset');

  const corridor = new Corridor(createPath(points));
  const candidates = listCandidates(getPlaceIndex(dataset, points[0]), request, corridor);
  const positionLists = candidates.map(({ place }) =>
    snapToStoppingPlace(graph, getRoutingPoint(place), MAX_ROAD_DISTANCE_M),
  );

  return borrowSearchBuffers(graph, (buffers) => {
    const flagEdges = (flags: Uint8Array): void => corridor.flagEdges(graph, flags);
    const search = new DetourSearch(getNetwork(timeMs), paths, positionLists.flat(), flagEdges, buffers);
    const results = candidates.flatMap(({ place, offsetM }, index) => {
      const detourS = search.getDetourS(positionLists[index]);
      return detourS === null ? [] : [{ ...place, offsetM: Math.round(offsetM), detourS: Math.round(detourS) }];
    });
    return { results: sortBy(results, ['detourS', 'offsetM']).slice(0, SEARCH_PAGE_SIZE) };
  });
}
