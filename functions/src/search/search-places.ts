import {
  MAX_SEARCH_OFFSET,
  SEARCH_PAGE_SIZE,
  SEARCH_RADIUS_M,
  type SearchRequest,
  type SearchResponse,
  type SearchResult,
} from '@darbak/core/api/search';
import { findCity } from '@darbak/core/cities';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { PLACE_KINDS, type PlaceCategory } from '@darbak/core/place-kinds';
import { createPinnedPlace } from '@darbak/core/places';
import { parsePastedLocation } from '../locations/pasted-location';
import { findNamedPlaces } from './best-match';
import { findMentionedCity } from './city-mentions';
import { findMatches, generateInterpretations } from './interpretations';
import type { PlaceIndex } from './place-index';
import { parseQueryWords } from './query-words';

const EMPTY_RESPONSE: SearchResponse = {
  results: [],
  bestMatch: null,
  isApproximate: false,
  suggestedCity: null,
  nextOffset: null,
};

function createResult(index: PlaceIndex, placeId: number, origin: LatLng): SearchResult {
  const { providerId, names, kind, district, accessPoint } = index.places[placeId];
  const { lat, lng } = index.locations.getPosition(placeId, origin);
  const { category } = PLACE_KINDS[kind];
  const distanceM = Math.round(getDistanceM(origin, { lat, lng }));
  return { providerId, name: names[0], category, kind, district, accessPoint, lat, lng, distanceM };
}

function listNearestResults(index: PlaceIndex, placeIds: number[], origin: LatLng, count: number): SearchResult[] {
  return index.locations
    .selectNearest(placeIds, origin, count)
    .map((placeId) => createResult(index, placeId, origin))
    .filter(({ distanceM }) => distanceM <= SEARCH_RADIUS_M);
}

/** Returns null when none of `placeIds` is within the search radius. */
function getPage(index: PlaceIndex, placeIds: number[], request: SearchRequest): SearchResponse | null {
  const { offset = 0 } = request;
  const endOffset = offset + SEARCH_PAGE_SIZE;
  const nearest = listNearestResults(index, placeIds, request, endOffset + 1);
  if (nearest.length === 0) return null;
  const hasNextPage = nearest.length > endOffset && endOffset <= MAX_SEARCH_OFFSET;
  return { ...EMPTY_RESPONSE, results: nearest.slice(offset, endOffset), nextOffset: hasNextPage ? endOffset : null };
}

function listCategoryPlaces({ kindPostings }: PlaceIndex, category: PlaceCategory | undefined): number[] {
  const postings = [...kindPostings].filter(([kind]) => PLACE_KINDS[kind].category === category);
  return ([] as number[]).concat(...postings.map(([, placeIds]) => placeIds));
}

function searchByText(index: PlaceIndex, request: SearchRequest, query: string): SearchResponse {
  const isInCategory = (placeId: number): boolean =>
    PLACE_KINDS[index.places[placeId].kind].category === request.category;

  for (const clauses of generateInterpretations(index, parseQueryWords(query))) {
    const allMatches = findMatches(index, clauses);
    const matches = request.category ? allMatches.filter(isInCategory) : allMatches;
    const page = getPage(index, matches, request);
    if (!page) continue;
    if (request.offset) return page;
    const [named] = listNearestResults(index, findNamedPlaces(index, clauses, matches), request, 1);
    const isBuried = named !== undefined && named.providerId !== page.results[0].providerId;
    return { ...page, bestMatch: isBuried ? named : null };
  }
  return EMPTY_RESPONSE;
}

/** A pasted location is an answer at any distance, but `results` holds only what is within the radius. */
function describePastedLocation(point: LatLng, origin: LatLng): SearchResponse {
  const result = { ...createPinnedPlace(point), distanceM: Math.round(getDistanceM(origin, point)) };
  const isInRadius = result.distanceM <= SEARCH_RADIUS_M;
  return isInRadius ? { ...EMPTY_RESPONSE, results: [result] } : { ...EMPTY_RESPONSE, bestMatch: result };
}

export function searchPlaces(index: PlaceIndex, request: SearchRequest): SearchResponse {
  const { query, category } = request;
  if (query === undefined) return getPage(index, listCategoryPlaces(index, category), request) ?? EMPTY_RESPONSE;

  const pastedPoint = parsePastedLocation(query, request);
  if (pastedPoint) return describePastedLocation(pastedPoint, request);

  const mentionedCity = findMentionedCity(query);
  const suggestedCity = mentionedCity === findCity(request) ? null : mentionedCity;
  return { ...searchByText(index, request, query), suggestedCity };
}
