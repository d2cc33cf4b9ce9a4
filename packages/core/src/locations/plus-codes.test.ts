import { CITIES } from '../cities';
import { parseMessage } from './message';

const JEDDAH_PIN = { lat: expect.closeTo(21.5812, 3), lng: expect.closeTo(39.1654, 3) };

it.each([
  '7GHXH5J8+F5',
  'h5j8+f5 jeddah',
  'H5J8+F5C جدة',
  'جدة H5J8+F5',
  'H5J8+F5\nجدة',
  'H5J8+F5 طريق المدينة المنورة، الروضة، جدة 23435',
  'H5J8+F5 جدة، طريق مكة المكرمة',
  'H5J8+F5, Jeddah, Makkah Province',
  'H5J8+F5 Jeddah, Al Madinah Al Munawwarah Rd',
])('reads %s from another city', (text) => {
  expect(parseMessage(text, CITIES.riyadh.centre).locations).toMatchObject([{ point: JEDDAH_PIN, caveat: undefined }]);
});

it.each(['H5J8+F5', 'H5J8+F5 طريق المدينة المنورة'])("assumes the origin's city for %s", (text) => {
  const { locations } = parseMessage(text, CITIES.jeddah.centre);
  expect(locations).toMatchObject([{ point: JEDDAH_PIN, caveat: 'assumedCity' }]);
});

it.each(['H5J8+F5 الطائف', 'H5J8+F5\nAbha', '35J8+F5'])('reports %s as ambiguous', (text) => {
  expect(parseMessage(text, CITIES.jeddah.centre).unreadLines).toMatchObject([{ reason: 'ambiguous_location' }]);
});

it.each(['C++ academy', '2345+67'])('treats %s as ordinary text', (text) => {
  expect(parseMessage(text, CITIES.jeddah.centre).unreadLines).toEqual([{ text, reason: 'no_location' }]);
});
