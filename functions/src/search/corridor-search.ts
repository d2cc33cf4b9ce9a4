import type { Place, SearchRequest } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { findMatches, generateInterpretations } from './interpretations';
import type { PlaceIndex } from './place-index';
import { parseQueryWords } from './query-words';

/** Lists, in no order, the places that match `query` and `category` and whose position satisfies `isInCorridor`. */
export function listPlacesInCorridor(
  index: PlaceIndex,
  { query, category }: Pick<SearchRequest, 'query' | 'category'>,
  isInCorridor: (point: LatLng) => boolean,
): Place[] {
  const matchLists = query
    ? [...generateInterpretations(index, parseQueryWords(query))].map((clauses) => findMatches(index, clauses))
    : [[...index.places.keys()]];
  return (matchLists.find((placeIds) => placeIds.length > 0) ?? [])
    .map((placeId) => index.places[placeId])
    .filter(({ kind }) => kind !== 'street' && kind !== 'district')
    .filter((place) => (!category || PLACE_KINDS[place.kind].category === category) && isInCorridor(place))
    .map(({ providerId, names, kind, district, accessPoint, lat, lng }) => {
      return {
        providerId,
        name: names[0],
        category: PLACE_KINDS[kind].category,
        kind,
        district,
        accessPoint,
        lat,
        lng,
      };
    });
}
