import { CITIES } from '../cities';
import { parseMessage } from './message';

const PIN = { lat: expect.closeTo(21.5812, 3), lng: expect.closeTo(39.1654, 3) };
const parseText = (text: string) => parseMessage(text, CITIES.jeddah.centre);

it.each([
  '21.5812 39.1654',
  '21.5812 - 39.1654',
  '21.5812/39.1654',
  '39.1654,21.5812',
  '۲۱.۵۸۱۲؛ ۳۹.۱۶۵۴',
  '21,5812,39,1654',
  '7,21.5812,39.1654,612.5',
  'أحمد-21.5812, 39.1654',
  '21.5812N, 39.1654',
  'E39.1654 N21.5812',
  'N 21.5812 E 39.1654 شرق المسجد',
  '21.5812, 39.1654 غرب المسجد',
  '21.5812° شمالًا و 39.1654° شرقًا',
  '{"lng": 39.1654, "lat": 21.5812}',
  'lat=21.5812&lon=39.1654',
  'Latitude: 21.5812\nLongitude: 39.1654',
  'Lat: 21.581\nLng: 39.165',
  '21-34-52.3N 39-09-55.4E',
  'Lat: 21.5812 N Long: 39.1654 E',
  `21° 34’ 52,3” N, 39° 9’ 55,4” E`,
  `21°34'52.3'' 39°09'55.4''`,
  `21 deg 34' 52.30" N, 39 deg 9' 55.40" E`,
  '21:34:52.3N 39:09:55.4E',
  'N21 34.872 E039 09.924',
  'الساعة 21.30 39.1654, 21.5812',
  'الساعة 10:30 21.5812 39.1654',
  '21.5812, 39.1654 21.30',
])('reads %s', (text) => {
  expect(parseText(text)).toMatchObject({ locations: [{ point: PIN, caveat: undefined }], unreadLines: [] });
});

it.each(['-21.5812, -39.1654', '21.5812 S 39.1654 W', `21°34'52.3"S 39°09'55.4"W`])('keeps the signs of %s', (text) => {
  const point = { lat: expect.closeTo(-21.5812, 3), lng: expect.closeTo(-39.1654, 3) };
  expect(parseText(text).locations).toMatchObject([{ point }]);
});

it.each(['21.58, 39.17', `21°35'N 39°10'E`])('marks %s as imprecise', (text) => {
  expect(parseText(text).locations).toMatchObject([{ caveat: 'lowPrecision' }]);
});

it.each(['21.5812', '39.2000 21.5812 39.1654', `21°74'52"N 39°09'55"E`, '21.5812 S, 39.1654'])(
  'reports %s as ambiguous',
  (text) => {
    expect(parseText(text)).toMatchObject({ locations: [], unreadLines: [{ reason: 'ambiguous_location' }] });
  },
);

it.each(['مخرج 5 و 6', 'من 8.30 - 10.45', '21,500 39,250 ريال', '055 12 34 56 78 90', '10:30:15 11:45:20'])(
  'treats %s as ordinary text',
  (text) => {
    expect(parseText(text).unreadLines).toEqual([{ text, reason: 'no_location' }]);
  },
);

it.each(['السعر 21.50 و 39.75 ريال', 'من 24.75 - 46.70'])('ignores the short decimals in %s', (text) => {
  expect(parseText(text).unreadLines).toEqual([{ text, reason: 'no_location' }]);
});

it('reads short decimals that a comma pairs in a sentence', () => {
  expect(parseText('موقعي 24.71, 46.67').locations).toMatchObject([{ point: { lat: 24.71, lng: 46.67 } }]);
});
