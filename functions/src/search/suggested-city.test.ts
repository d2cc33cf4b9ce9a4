import { createPlace, createTestIndex, SEARCH_ORIGIN } from '@test/support/search-index';
import { PROMINENCE, type PlaceRecord } from '../dataset/place-files';
import { getNameKey } from './normalize';
import { searchPlaces } from './search-places';

const REMOTE_NAME = 'مستشفى الملك فهد العام';

function getSuggestedCity(place: PlaceRecord) {
  const index = createTestIndex([place], [[getNameKey(REMOTE_NAME), 'jeddah']]);
  return searchPlaces(index, { ...SEARCH_ORIGIN, query: REMOTE_NAME }).suggestedCity;
}

it('suggests the city of a well-known place in another region', () => {
  expect(getSuggestedCity(createPlace('مستشفى النور', 'hospital'))).toBe('jeddah');
});

it('suggests no city when a well-known local name lacks only a title', () => {
  expect(getSuggestedCity(createPlace('مستشفى الملك فهد', 'hospital', [1, 0], PROMINENCE.wellKnown))).toBeNull();
});
