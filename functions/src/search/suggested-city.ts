import { SEARCH_RADIUS_M } from '@darbak/core/api/search';
import { findCity, type CityId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { PROMINENCE } from '../dataset/place-files';
import type { AnchoredMatch } from './apply-anchors';
import { FULL_COVERAGE } from './match-phrases';
import { WEAK_WEIGHT } from './name-words';
import { joinStems } from './normalize';
import { getWeight, type ParsedQuery, type WordMask } from './parse-query';
import { getKind, type PlaceIndex } from './place-index';
import { isAnchored, type Answer } from './select-answer';

/** Returns the words that belong to the names of local places, as «مكة» does in «طريق مكة». */
function getLocalNameMask({ subject, mask, townMask, looseMask }: AnchoredMatch): WordMask {
  const { kindFit, phrase } = subject;
  const isPhraseExplained = phrase.head ? kindFit > 0 : (mask & phrase.mask) === phrase.mask;
  return isPhraseExplained ? mask & ~townMask & ~looseMask : 0;
}

function findNamedCity(query: ParsedQuery, answer: Answer | null): CityId | undefined {
  const localNameMask = answer ? getLocalNameMask(answer.mostRelevant.match) : 0;
  return query.towns.findLast(({ mask }) => mask === query.mask || !(mask & localNameMask))?.town.city;
}

/** True when the query, but for a title, is the whole name of a prominent place in this region. */
function isNamedLocally(index: PlaceIndex, query: ParsedQuery, answer: Answer | null): boolean {
  if (!answer?.namedPlace || answer.isApproximate) return false;
  const { placeId, mask, coreCoverage, prominence } = answer.namedPlace.match.subject;
  const isUnlikely = getKind(index, placeId) === 'street' || answer.namedPlace.distanceM > SEARCH_RADIUS_M;
  const minProminence = isUnlikely ? PROMINENCE.wellKnown : PROMINENCE.notable;
  const isWholeQuery = getWeight(query.words, ~mask) <= WEAK_WEIGHT;
  return isWholeQuery && coreCoverage >= FULL_COVERAGE && prominence >= minProminence;
}

/** Finds a well-known place of another region in the whole query, or in a location that nothing here explains. */
function findRemoteCity(index: PlaceIndex, query: ParsedQuery, answer: Answer | null): CityId | undefined {
  if (isNamedLocally(index, query, answer)) return undefined;
  const hasUnknownLocation = query.hasPreposition && query.phrases.length === 2 && (answer?.isApproximate ?? true);
  const locationCity = hasUnknownLocation ? index.remoteCities.get(joinStems(query.phrases[1].words)) : undefined;
  return index.remoteCities.get(joinStems(query.words)) ?? locationCity;
}

/** Returns the city other than that of `origin` that the query names, directly or by one of its places. */
export function findSuggestedCity(
  index: PlaceIndex,
  query: ParsedQuery,
  answer: Answer | null,
  origin: LatLng,
): CityId | null {
  const place = answer && (answer.namedPlace ?? (isAnchored(answer.mostRelevant) ? answer.mostRelevant : null));
  const placeCity = place && findCity(index.locations.getPoint(place.pointId));
  const city = findRemoteCity(index, query, answer) ?? findNamedCity(query, answer) ?? placeCity;
  return city === findCity(origin) ? null : city;
}
