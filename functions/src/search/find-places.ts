import type { SearchRequest } from '@darbak/core/api/search';
import { findCity, findNearestCity, type CityId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { PLACE_KINDS, type PlaceCategory, type PlaceKind } from '@darbak/core/place-kinds';
import { orderBy } from 'es-toolkit';
import { PROMINENCE } from '../dataset/place-files';
import { convertKeyboardLayout } from './keyboard-layout';
import { FULL_COVERAGE, isExactMatch, matchPhrases } from './match-phrases';
import { isDescription, KIND_IDS, type KindFilter } from './name-words';
import { getSoughtKinds, parseQuery, type ParsedQuery } from './parse-query';
import { getKind, listPlacesOfKinds, type LocatedPlace, type PlaceIndex } from './place-index';
import { rankCandidates } from './rank-candidates';
import { selectAnswer } from './select-answer';
import { findSuggestedCity } from './suggested-city';
import { FOOD_STEMS } from './vocabulary/synonyms';

export interface FoundPlaces {
  /** In no order, and at any distance. */
  places: LocatedPlace[];
  namedPlace: LocatedPlace | null;
  isApproximate: boolean;
  suggestedCity: CityId | null;
}

const NO_PLACES: FoundPlaces = { places: [], namedPlace: null, isApproximate: false, suggestedCity: null };

/** A city has one place that these kinds mean, also without the article: «مطار», "corniche". */
const UNIQUE_KINDS: PlaceKind[] = ['airport', 'beach'];

/** The hospital chip is for emergencies, so it leaves out the clinics of its category. Streets have no chip. */
function listChipKinds(category: PlaceCategory): PlaceKind[] {
  if (category === 'hospital') return ['hospital'];
  return KIND_IDS.filter((kind) => PLACE_KINDS[kind].category === category && kind !== 'street');
}

function listLandmarks({ table, locations }: PlaceIndex, origin: LatLng): LocatedPlace[] {
  const landmarks: LocatedPlace[] = [];
  table.placeProminence.forEach((prominence, placeId) => {
    if (prominence === PROMINENCE.landmark) landmarks.push({ placeId, pointId: table.placeFirstPoint[placeId] });
  });
  return landmarks.filter(({ pointId }) => findCity(locations.getPoint(pointId)) === findNearestCity(origin));
}

/** A kind phrase can also be the whole name of a prominent place: «المطار», «الكورنيش», or the district «الشاطئ». */
function findKindNamesake(index: PlaceIndex, query: ParsedQuery, origin: LatLng): LocatedPlace | null {
  const hasArticle = query.words[0].word !== query.words[0].stem;
  if (!hasArticle && !query.phrases[0].head?.kinds.some((kind) => UNIQUE_KINDS.includes(kind))) return null;
  const minProminence = hasArticle ? PROMINENCE.district : PROMINENCE.wellKnown;
  const namesakes = matchPhrases(index, query, origin)
    .filter(
      ({ placeId, coverage, prominence }) =>
        coverage >= FULL_COVERAGE && prominence >= minProminence && getKind(index, placeId) !== 'street',
    )
    .map(({ placeId, prominence }) => ({ placeId, prominence, ...index.locations.findNearestPoint(placeId, origin) }));
  return orderBy(namesakes, ['prominence', 'distanceM'], ['desc', 'asc'])[0] ?? null;
}

/** Answers a query that is only a kind phrase. For «شارع» it lists only the well-known roads. */
function findByKind(
  index: PlaceIndex,
  query: ParsedQuery,
  { kinds, relatedKinds }: KindFilter,
  origin: LatLng,
): FoundPlaces {
  const places = listPlacesOfKinds(index, kinds);
  const substitutes = places.length === 0 ? listPlacesOfKinds(index, relatedKinds) : [];
  if (substitutes.length > 0) return { ...NO_PLACES, places: substitutes, isApproximate: true };
  if (!kinds.includes('street')) return { ...NO_PLACES, places, namedPlace: findKindNamesake(index, query, origin) };
  const roads = places
    .filter(({ placeId }) => index.table.placeProminence[placeId] >= PROMINENCE.wellKnown)
    .map(({ placeId }) => ({ placeId, pointId: index.locations.findNearestPoint(placeId, origin).pointId }));
  return { ...NO_PLACES, places: roads };
}

/** Returns the kinds that still give an approximate answer when no name matches. */
function listFallbackKinds(query: ParsedQuery): PlaceKind[] {
  const kinds = getSoughtKinds(query);
  return kinds.length === 0 && query.words.some(({ stem }) => FOOD_STEMS.has(stem)) ? ['restaurant'] : kinds;
}

function findByText(index: PlaceIndex, request: SearchRequest, text: string, radiusM: number): FoundPlaces {
  const { category } = request;
  const query = parseQuery(index.table, text);
  const head = query.phrases[0]?.head;
  if (head && !category && query.phrases[0].headMask === query.mask) {
    return findByKind(index, query, head, request);
  }

  const isInCategory = (placeId: number): boolean =>
    !category || PLACE_KINDS[getKind(index, placeId)].category === category;
  const answer = selectAnswer(
    index,
    query,
    rankCandidates(index, query, { origin: request, radiusM, isIncluded: isInCategory }),
  );
  const suggestedCity = findSuggestedCity(index, query, answer, request);
  // «عيادة أطفال» asks for a clinic, although only a hospital has the second word in its name.
  const isOtherKind = isDescription(query.words) && answer !== null && answer.mostRelevant.match.subject.kindFit < 1;
  if (!answer || (isOtherKind && getSoughtKinds(query).length > 0)) {
    const places = listPlacesOfKinds(index, suggestedCity ? [] : listFallbackKinds(query)).filter(({ placeId }) =>
      isInCategory(placeId),
    );
    return { ...NO_PLACES, places, isApproximate: places.length > 0, suggestedCity };
  }
  const { places, namedPlace, mostRelevant, isApproximate } = answer;
  if (suggestedCity && findCity(index.locations.getPoint(mostRelevant.pointId)) !== suggestedCity) {
    // The query means something in another city. Only places here that have all of its words are worth listing.
    const { subject } = mostRelevant.match;
    return { ...NO_PLACES, places: subject.mask === query.mask && isExactMatch(subject) ? places : [], suggestedCity };
  }
  return { places, namedPlace, isApproximate, suggestedCity };
}

/** Decides which places answer `request`. */
export function findPlaces(index: PlaceIndex, request: SearchRequest, radiusM: number): FoundPlaces {
  const { query, category } = request;
  if (query === undefined) {
    const places = category ? listPlacesOfKinds(index, listChipKinds(category)) : listLandmarks(index, request);
    return { ...NO_PLACES, places };
  }
  const found = findByText(index, request, query, radiusM);
  const isExact = !found.isApproximate && (found.places.length > 0 || found.suggestedCity !== null);
  const converted = isExact ? null : convertKeyboardLayout(index.table, query);
  return converted === null ? found : { ...findByText(index, request, converted, radiusM), isApproximate: true };
}
