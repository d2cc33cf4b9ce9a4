import {
  MAX_TEXT_QUERY_LENGTH,
  SEARCH_RADIUS_M,
  type Place,
  type SearchRequest,
  type SearchResponse,
} from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { sortBy } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import { findPastedPlaces } from '../locations/pasted-location';
import { Refusal } from '../refusal';
import { getPlaceIndex } from './place-index';
import { addDistance, searchPlaces } from './search-places';

/** A pasted location is an answer at any distance, but `results` holds only what is within the radius. */
function describePastedPlaces(places: Place[], origin: LatLng): SearchResponse {
  const rows = sortBy(
    places.map((place) => addDistance(place, origin)),
    ['distanceM'],
  );
  return {
    results: rows.filter(({ distanceM }) => distanceM <= SEARCH_RADIUS_M),
    bestMatch: rows.find(({ distanceM }) => distanceM > SEARCH_RADIUS_M) ?? null,
    isApproximate: false,
    suggestedCity: null,
    nextOffset: null,
  };
}

export function createSearchHandler(dataset: Dataset): (request: SearchRequest) => SearchResponse {
  return (request) => {
    const { query = '' } = request;
    const pastedPlaces = findPastedPlaces(dataset, query, request);
    if (pastedPlaces.length > 0) return describePastedPlaces(pastedPlaces, request);
    if (query.length > MAX_TEXT_QUERY_LENGTH) {
      throw new Refusal(
        'invalid_request',
        `query: text without a location exceeds ${MAX_TEXT_QUERY_LENGTH} characters`,
      );
    }
    return searchPlaces(getPlaceIndex(dataset, request), request);
  };
}
