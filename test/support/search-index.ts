import type { SearchRequest } from '@darbak/core/api/search';
import { CITIES, type CityId } from '@darbak/core/cities';
import { interpolatePoint, movePoint } from '@darbak/core/geo';
import type { PlaceKind } from '@darbak/core/place-kinds';
import { range, sortBy } from 'es-toolkit';
import { PROMINENCE, type PlaceRecord } from '@functions/dataset/place-files';
import { createPlaceIndex } from '@functions/search/place-index';
import { searchPlaces } from '@functions/search/search-places';
import { identifyChain } from '@scripts/import-osm/places/chains';
import { createPlaceRecord } from '@scripts/import-osm/places/place-record';
import { buildSearchTable } from '@scripts/import-osm/places/search-table';

export const SEARCH_ORIGIN = CITIES.riyadh.centre;

/** Kilometres east and north of `SEARCH_ORIGIN`. */
type OffsetKm = [east: number, north: number];

export function getOffsetPoint([eastKm, northKm]: OffsetKm) {
  return movePoint(movePoint(SEARCH_ORIGIN, 90, eastKm * 1000), 0, northKm * 1000);
}

export function createPlace(name: string, kind: PlaceKind = 'shop', offset: OffsetKm = [1, 0], prominence = 0) {
  const providerId = `${kind}/${name}/${offset}`;
  return identifyChain(createPlaceRecord({ providerId, kind, names: [name], ...getOffsetPoint(offset), prominence }));
}

export function createDistrict(name: string, offset: OffsetKm) {
  return createPlace(name, 'district', offset, PROMINENCE.district);
}

export function createStreet(name: string, start: OffsetKm, end: OffsetKm): PlaceRecord {
  const points = range(201).map((step) => interpolatePoint(getOffsetPoint(start), getOffsetPoint(end), step / 200));
  const streetCoordinates = sortBy(points, ['lat']).flatMap(({ lat, lng }) => [lat, lng]);
  return { ...createPlace(name, 'street', start, PROMINENCE.notable), streetCoordinates };
}

export function createTestIndex(places: PlaceRecord[], remoteCities: [string, CityId][] = []) {
  return createPlaceIndex(buildSearchTable(places, remoteCities), () => null);
}

export function runSearch(places: PlaceRecord[], request: Partial<SearchRequest>) {
  return searchPlaces(createTestIndex(places), { ...SEARCH_ORIGIN, ...request });
}

export function findNames(places: PlaceRecord[], query: string) {
  return runSearch(places, { query }).results.map(({ name }) => name);
}

export function findFirstRow(places: PlaceRecord[], query: string) {
  const { bestMatch, results } = runSearch(places, { query });
  return bestMatch ?? results[0];
}
