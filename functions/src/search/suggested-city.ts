import { findCity, type CityId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { PROMINENCE } from '../dataset/place-files';
import { FULL_COVERAGE } from './match-phrases';
import { joinStems } from './normalize';
import type { ParsedQuery } from './parse-query';
import { getKind, type PlaceIndex } from './place-index';
import { isAnchored, type Answer } from './select-answer';

/** A city's name inside the name of a local place («طريق مكة», «بنك الرياض») does not refer to that city. */
function findNamedCity(query: ParsedQuery, answer: Answer | null): CityId | undefined {
  const match = answer?.mostRelevant.match;
  const nameMask = match && match.subject.kindFit > 0 ? match.mask & ~match.townMask & ~match.looseMask : 0;
  return query.towns.findLast(({ mask }) => mask === query.mask || !(mask & nameMask))?.town.city;
}

/** True when the query is the whole name of a prominent place in this region. */
function isNamedLocally(index: PlaceIndex, query: ParsedQuery, answer: Answer | null): boolean {
  if (!answer?.namedPlace || answer.isApproximate) return false;
  const { placeId, mask, coreCoverage, prominence } = answer.namedPlace.match.subject;
  const minProminence = getKind(index, placeId) === 'street' ? PROMINENCE.wellKnown : PROMINENCE.notable;
  return mask === query.mask && coreCoverage >= FULL_COVERAGE && prominence >= minProminence;
}

/** Returns the city other than that of `origin` that the query names, directly or by one of its places. */
export function findSuggestedCity(
  index: PlaceIndex,
  query: ParsedQuery,
  answer: Answer | null,
  origin: LatLng,
): CityId | null {
  const remoteCity = isNamedLocally(index, query, answer) ? undefined : index.remoteCities.get(joinStems(query.words));
  const place = answer && (answer.namedPlace ?? (isAnchored(answer.mostRelevant) ? answer.mostRelevant : null));
  const placeCity = place && findCity(index.locations.getPoint(place.pointId));
  const city = remoteCity ?? findNamedCity(query, answer) ?? placeCity;
  return city === findCity(origin) ? null : city;
}
