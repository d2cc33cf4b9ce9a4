import { getDistanceM, toLatLng, type LatLng } from '@darbak/core/geo';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { minBy } from 'es-toolkit';
import type { PlaceRecord } from '@functions/dataset/place-files';
import { isInOutline, measureOutline } from '@functions/dataset/place-outline';
import { createPointIndex } from '@functions/dataset/place-point-index';
import type { RoadGraph } from '@functions/dataset/road-graph';
import type { RegionElements } from '../osm/elements';
import { findAccessPoint, isLargePlace } from './access-points';
import { listCandidates, type Candidate } from './candidates';
import { listStreets } from './streets';

const MAX_DISTRICT_DISTANCE_M = 3500;
/** A longer street runs through several districts, so it shows none. */
const MAX_SINGLE_DISTRICT_STREET_M = 3000;

/** A district's boundary decides where the data has one, and otherwise the nearest district's centre. */
function createDistrictFinder(candidates: Candidate[]): (point: LatLng) => string | null {
  const findNearby = createPointIndex(candidates.filter(({ kind }) => kind === 'district'));
  return (point) => {
    const districts = findNearby(point, MAX_DISTRICT_DISTANCE_M);
    const district =
      districts.find(({ outline }) => isInOutline(point, outline)) ??
      minBy(districts, (centre) => getDistanceM(point, centre));
    return district?.names[0] ?? null;
  };
}

export function buildPlaces(elements: RegionElements, graph: RoadGraph): PlaceRecord[] {
  const candidates = listCandidates(elements);
  const findDistrict = createDistrictFinder(candidates);

  const places = candidates.map((candidate): PlaceRecord => {
    const { providerId, kind, names, tags } = candidate;
    const isLarge = isLargePlace(candidate);
    return {
      providerId,
      kind,
      names: names.length > 0 ? names : [PLACE_KINDS[kind].label],
      ...toLatLng(candidate),
      district: kind === 'district' ? null : findDistrict(candidate),
      accessPoint: isLarge ? findAccessPoint(graph, candidate, candidates) : null,
      isProminent: isLarge || kind === 'district' || tags.wikidata !== undefined,
      streetCoordinates: [],
    };
  });

  const streets = listStreets(elements.ways).map(({ providerId, names, isMainRoad, points }): PlaceRecord => {
    const { centre, sizeM } = measureOutline([points]);
    return {
      providerId,
      kind: 'street',
      names,
      ...points[0],
      district: sizeM <= MAX_SINGLE_DISTRICT_STREET_M ? findDistrict(centre) : null,
      accessPoint: null,
      isProminent: isMainRoad,
      streetCoordinates: points.flatMap(({ lat, lng }) => [lat, lng]),
    };
  });

  return [...places, ...streets];
}
