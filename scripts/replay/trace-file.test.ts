import { parseTrace } from './trace-file';

const CLEAN = 'timestamp,lat,lng,accuracyM,speedMps\n2027-01-03T07:30:00+03:00,24.7,46.6,12,-1\n';

it('reads a negative speed as unknown', () => {
  expect(parseTrace(CLEAN)).toMatchObject([{ lat: 24.7, lng: 46.6, accuracyM: 12, speedMps: null }]);
});

it.each([
  ['Windows line endings', CLEAN.replaceAll('\n', '\r\n')],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['an upper-case header', CLEAN.toUpperCase()],
  ['blank lines', CLEAN.replaceAll('\n', '\n\n')],
])('reads a file with %s as the clean one', (_, text) => {
  expect(parseTrace(text)).toEqual(parseTrace(CLEAN));
});

it('names the line and column of an invalid value', () => {
  expect(() => parseTrace(CLEAN.replace('24.7', 'north'))).toThrow('Line 2: lat "north"');
});
