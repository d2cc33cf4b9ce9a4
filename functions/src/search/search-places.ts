import {
  MAX_SEARCH_OFFSET,
  SEARCH_PAGE_SIZE,
  SEARCH_RADIUS_M,
  type Place,
  type SearchRequest,
  type SearchResponse,
  type SearchResult,
} from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { findPlaces } from './find-places';
import { describePlace, type PlaceIndex } from './place-index';

/** Extends `place` itself, which is faster than a copy. */
export function addDistance(place: Place, origin: LatLng): SearchResult {
  return Object.assign(place, { distanceM: Math.round(getDistanceM(origin, place)) });
}

/** Returns one page of the places that answer `request`, nearest first. */
export function searchPlaces(index: PlaceIndex, request: SearchRequest): SearchResponse {
  const { offset = 0 } = request;
  const endOffset = offset + SEARCH_PAGE_SIZE;
  const { places, namedPlace, isApproximate, suggestedCity } = findPlaces(index, request, SEARCH_RADIUS_M);
  const nearest = index.locations
    .selectNearest(places, request, endOffset + 1)
    .filter(({ pointId }) => getDistanceM(request, index.locations.getPoint(pointId)) <= SEARCH_RADIUS_M);
  const hasBestMatch = offset === 0 && namedPlace !== null && namedPlace.placeId !== nearest[0]?.placeId;
  return {
    results: nearest.slice(offset, endOffset).map((place) => addDistance(describePlace(index, place), request)),
    bestMatch: hasBestMatch ? addDistance(describePlace(index, namedPlace), request) : null,
    isApproximate,
    suggestedCity,
    nextOffset: nearest.length > endOffset && endOffset <= MAX_SEARCH_OFFSET ? endOffset : null,
  };
}
