import { CITIES } from '@darbak/core/cities';
import { sampleDataset } from '@test/support/sample-dataset';
import { getAddress } from './get-address';
import { findPastedPlaces } from './pasted-location';

const { centre } = CITIES.riyadh;
const findPlaces = (query: string) => findPastedPlaces(sampleDataset, query, centre);

it('names a pasted point by its street and district', () => {
  const { street, district } = getAddress(sampleDataset, centre);
  expect(findPlaces('24.7136, 46.6753')).toMatchObject([{ ...centre, name: `${street}، ${district}` }]);
});

it('names a point outside the cities by its coordinates', () => {
  expect(findPlaces('23.5123, 45.0123')).toMatchObject([{ name: 'موقع 23.5123، 45.0123', district: null }]);
});

it('returns every location of a message', () => {
  expect(findPlaces('24.7136, 46.6753\ngeo:24.8,46.7')).toHaveLength(2);
});

it.each([
  ['https://maps.app.goo.gl/xKq', 'shortened_link'],
  ['https://www.google.com/maps/place/Kingdom+Centre', 'link_without_location'],
  ['RRRD2929', 'short_address'],
  ['٢٤٫٧١٣٦', 'ambiguous_location'],
])('refuses %s with %s', (query, code) => {
  expect(() => findPlaces(query)).toThrow(expect.objectContaining({ code }));
});

it('refuses a query with hundreds of coordinates', () => {
  expect(() => findPlaces('24.7136, 46.6753\n'.repeat(101))).toThrow(
    expect.objectContaining({ code: 'invalid_request' }),
  );
});

it.each(['مطعم', 'شارع 30', 'RRRD2929 شارع العليا'])('returns no place for the ordinary text %s', (query) => {
  expect(findPlaces(query)).toEqual([]);
});
