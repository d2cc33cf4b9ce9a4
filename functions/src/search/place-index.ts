import type { Place } from '@darbak/core/api/search';
import { CITIES, findNearestCity, type CityId, type RegionId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import type { PlaceKind } from '@darbak/core/place-kinds';
import { memoize } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import type { SearchTable } from '../dataset/place-search-table';
import { getRegionFinders } from '../locations/get-address';
import { NameMatcher } from './name-matcher';
import { KIND_IDS } from './name-words';
import { PlaceLocations } from './place-locations';

/** A place at one of its points. */
export interface LocatedPlace {
  placeId: number;
  pointId: number;
  /** The street that crosses this one at `pointId`, when the query asks for their junction. */
  crossStreetId?: number;
}

/** One region's places, ready for searching. */
export interface PlaceIndex {
  table: SearchTable;
  locations: PlaceLocations;
  nameMatcher: NameMatcher;
  remoteCities: Map<string, CityId>;
  listKindPlaces(kind: PlaceKind): LocatedPlace[];
  findDistrict(point: LatLng): string | null;
}

const textDecoder = new TextDecoder();

export function createPlaceIndex(table: SearchTable, findDistrict: PlaceIndex['findDistrict']): PlaceIndex {
  function listKindPlaces(kind: PlaceKind): LocatedPlace[] {
    const kindId = KIND_IDS.indexOf(kind);
    const places: LocatedPlace[] = [];
    table.placeKind.forEach((placeKindId, placeId) => {
      if (placeKindId === kindId) places.push({ placeId, pointId: table.placeFirstPoint[placeId] });
    });
    return places;
  }

  return {
    table,
    locations: new PlaceLocations(table),
    nameMatcher: new NameMatcher(table),
    remoteCities: new Map(table.remoteCities),
    listKindPlaces: memoize(listKindPlaces),
    findDistrict,
  };
}

const getIndexLoader = memoize((dataset: Dataset) =>
  memoize((region: RegionId) =>
    createPlaceIndex(dataset.readFile(region, 'search'), (point) =>
      getRegionFinders(dataset)(region).findDistrict(point),
    ),
  ),
);

/** Regions are hundreds of kilometres apart, so only the one nearest to `point` can be within the search radius. */
export function getPlaceIndex(dataset: Dataset, point: LatLng): PlaceIndex {
  return getIndexLoader(dataset)(CITIES[findNearestCity(point)].region);
}

export function getKind({ table }: PlaceIndex, placeId: number): PlaceKind {
  return KIND_IDS[table.placeKind[placeId]];
}

export function listPlacesOfKinds(index: PlaceIndex, kinds: PlaceKind[]): LocatedPlace[] {
  return ([] as LocatedPlace[]).concat(...kinds.map(index.listKindPlaces));
}

function decodePlace({ placeJson, placeFirstByte }: SearchTable, placeId: number): Place {
  return JSON.parse(textDecoder.decode(placeJson.subarray(placeFirstByte[placeId], placeFirstByte[placeId + 1])));
}

/** A street is described at `pointId`, with the district that it runs through there. */
export function describePlace(index: PlaceIndex, { placeId, pointId, crossStreetId }: LocatedPlace): Place {
  const place = decodePlace(index.table, placeId);
  if (place.kind !== 'street') return place;
  const point = index.locations.getPoint(pointId);
  const street = Object.assign(place, point, { district: place.district ?? index.findDistrict(point) });
  if (crossStreetId === undefined) return street;

  const crossStreet = decodePlace(index.table, crossStreetId);
  return {
    ...street,
    providerId: `${street.providerId}+${crossStreet.providerId}`,
    name: `تقاطع ${street.name} مع ${crossStreet.name}`,
    kind: 'location',
    subkind: 'junction',
  };
}
