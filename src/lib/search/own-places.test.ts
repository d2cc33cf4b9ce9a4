import { createPinnedPlace } from '@darbak/core/places';
import { matchOwnPlaces } from './own-places';

const PLACE = createPinnedPlace({ lat: 24.7, lng: 46.7 }, 'الاستراحة 2، أبو فهد');

it.each(['ال', 'استراحه', 'ابو ف', 'فهد الاست', '٢'])('matches %s', (text) => {
  expect(matchOwnPlaces([PLACE], text)).toEqual([PLACE]);
});

it.each([' ', 'راحة', 'استراحة خالد'])('does not match "%s"', (text) => {
  expect(matchOwnPlaces([PLACE], text)).toEqual([]);
});

it('returns the first copy of a place when the name of a later copy matches', () => {
  expect(matchOwnPlaces([PLACE, { ...PLACE, name: 'شارع العليا' }], 'العليا')).toEqual([PLACE]);
});
