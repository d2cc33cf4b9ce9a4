import {
  MAX_TEXT_QUERY_LENGTH,
  SEARCH_RADIUS_M,
  type SearchRequest,
  type SearchResponse,
} from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { sortBy } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import { findPastedPlaces, getTextQuery, type PastedPlace } from '../locations/pasted-location';
import { Refusal } from '../refusal';
import { getPlaceIndex } from './place-index';
import { addDistance, searchPlaces } from './search-places';

/** A pasted location is an answer at any distance. A single one beyond the radius is `bestMatch`, as in version 1. */
function describePastedPlaces(places: PastedPlace[], origin: LatLng): SearchResponse {
  const rows = sortBy(
    places.map(({ isApproximate, ...place }) => addDistance(place, origin)),
    ['distanceM'],
  );
  const isSingleDistantRow = rows.length === 1 && rows[0].distanceM > SEARCH_RADIUS_M;
  return {
    results: isSingleDistantRow ? [] : rows,
    bestMatch: isSingleDistantRow ? rows[0] : null,
    isApproximate: places.some(({ isApproximate }) => isApproximate),
    suggestedCity: null,
    nextOffset: null,
  };
}

export function createSearchHandler(dataset: Dataset): (request: SearchRequest) => SearchResponse {
  return (request) => {
    if (request.query === undefined) return searchPlaces(getPlaceIndex(dataset, request), request);
    const pastedPlaces = findPastedPlaces(dataset, request.query, request);
    if (pastedPlaces.length > 0) return describePastedPlaces(pastedPlaces, request);
    const query = getTextQuery(request.query);
    if (query.length > MAX_TEXT_QUERY_LENGTH) {
      throw new Refusal(
        'invalid_request',
        `query: text without a location exceeds ${MAX_TEXT_QUERY_LENGTH} characters`,
      );
    }
    return searchPlaces(getPlaceIndex(dataset, request), { ...request, query });
  };
}
