import { CITIES } from '@darbak/core/cities';
import { sampleDataset } from '@test/support/sample-dataset';
import { range } from 'es-toolkit';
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

it.each([
  ['coordinates', '24.7136, 46.6753\n'.repeat(60)],
  ['plus codes', 'PM6F+HQ '.repeat(100)],
  ['links without a scheme', 'a.com/ '.repeat(150)],
  ['link parameters', `https://maps.google.com/?${'a=b&'.repeat(1000)}`],
  ['invalid escapes', `https://google.com/maps/${'%E0a'.repeat(1000)}`],
  ['ligatures', `PM6F+HQ ${'ﷺ'.repeat(500)}`],
  ['words', `24.7136, 46.6753${' كلام'.repeat(1000)}`],
])('refuses a query with too many %s', (_, query) => {
  expect(() => findPlaces(query)).toThrow(expect.objectContaining({ code: 'invalid_request' }));
});

it('reads a round of 21 links with notes', () => {
  const lines = range(21).map((index) => `طلب أبو خالد https://maps.google.com/?q=24.7${10 + index}00,46.675300&z=17`);
  expect(findPlaces(lines.join('\n'))).toHaveLength(21);
});

it.each(['مطعم', 'شارع 30', 'RRRD2929 شارع العليا'])('returns no place for the ordinary text %s', (query) => {
  expect(findPlaces(query)).toEqual([]);
});
