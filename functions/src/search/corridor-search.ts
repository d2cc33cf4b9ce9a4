import type { Place, SearchRequest } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { findPlaces } from './find-places';
import { isAddressKind } from './name-words';
import { describePlace, getKind, type PlaceIndex } from './place-index';

/** Lists, in no order, the places that match `query` and `category` and whose position satisfies `isInCorridor`. */
export function listPlacesInCorridor(
  index: PlaceIndex,
  { query, category }: Pick<SearchRequest, 'query' | 'category'>,
  isInCorridor: (point: LatLng) => boolean,
): Place[] {
  // A route can be longer than the search radius. Without a radius, the origin selects nothing.
  const { places } = findPlaces(index, { query, category, ...index.locations.getPoint(0) }, Infinity);
  return places
    .filter(
      ({ placeId, pointId }) =>
        !isAddressKind(getKind(index, placeId)) && isInCorridor(index.locations.getPoint(pointId)),
    )
    .map((place) => describePlace(index, place));
}
