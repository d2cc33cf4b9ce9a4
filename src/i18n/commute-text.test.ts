import type { Place } from '@darbak/core/api/search';
import { movePoint } from '@darbak/core/geo';
import { applyAddress, createPinnedPlace } from '@darbak/core/places';
import type { CommutePlaces } from '@/lib/commute/commute-places';
import { applyRoleName } from './commute-text';

const HOME = createPinnedPlace({ lat: 24.8, lng: 46.77 }, 'شارع النخيل');
const CAMPUS: Place = {
  ...createPinnedPlace({ lat: 24.72, lng: 46.62 }, 'الجامعة'),
  providerId: 'way/1',
  accessPoint: { lat: 24.71, lng: 46.63 },
};
const PLACES: CommutePlaces = { home: { ...HOME, isLearned: false }, work: { ...CAMPUS, isLearned: false } };
const NEAR_HOME = movePoint(HOME, 90, 100);

describe('applyRoleName', () => {
  it.each([
    ['the stored place', CAMPUS, 'العمل'],
    ['an unnamed pin near the place', createPinnedPlace(NEAR_HOME), 'البيت'],
    ['an unnamed pin at the entrance', createPinnedPlace({ lat: 24.71, lng: 46.63 }), 'العمل'],
    [
      'a pin that is named by its address',
      applyAddress(createPinnedPlace(NEAR_HOME), { street: 'النخيل', district: 'اليرموك' }),
      'البيت',
    ],
  ])('renames %s', (_, place, expectedName) => {
    expect(applyRoleName(place, PLACES)).toEqual({ ...place, name: expectedName });
  });

  it.each([
    ['a pin 200 m away', createPinnedPlace(movePoint(HOME, 90, 200))],
    ['a pin that the user named', createPinnedPlace(NEAR_HOME, 'بيت الوالد')],
    ['a search result next door', { ...createPinnedPlace(NEAR_HOME, 'بقالة'), providerId: 'node/2' }],
  ])('keeps the name of %s', (_, place) => {
    expect(applyRoleName(place, PLACES)).toBe(place);
  });
});
