import fc from 'fast-check';
import { encode } from 'pluscodes';
import { CITIES, CITY_IDS } from '../cities';
import { getDistanceM, latLngSchema, type LatLng } from '../geo';
import { toPlainLine } from '../text';
import { createPointLink } from './links';
import { parseMessage } from './message';

const OPTIONS = { seed: 1, numRuns: 500 };
const MAX_ERROR_M = 12;
const { centre } = CITIES.riyadh;

/** The offset avoids the edges of plus code cells, where `encode` rounds into the neighbouring cell. */
const createDegrees = (min: number, max: number) =>
  fc
    .integer({ min: Math.round(min * 1e6) + 500, max: Math.round(max * 1e6) - 500 })
    .map((value) => (value + 0.25) / 1e6);
const cityPoint = fc.constantFrom(...CITY_IDS).chain((city) => {
  const { name, bounds } = CITIES[city];
  const [lat, lng] = [createDegrees(bounds.south, bounds.north), createDegrees(bounds.west, bounds.east)];
  return fc.record({ lat, lng, cityName: fc.constant(name) });
});

const formatPair = ({ lat, lng }: LatLng) => `${lat.toFixed(6)},${lng.toFixed(6)}`;
const toArabicDigits = (text: string) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]);

function formatSexagesimal(degrees: number) {
  const tenths = Math.round(degrees * 36_000);
  return `${Math.floor(tenths / 36_000)}°${Math.floor(tenths / 600) % 60}'${((tenths % 600) / 10).toFixed(1)}"`;
}

/** Each format denotes `point`. `other` fills the roles that must not be read, such as the origin and the view. */
const format = fc.constantFrom<(point: LatLng & { cityName: string }, other: LatLng) => string>(
  createPointLink,
  formatPair,
  ({ lat, lng }) => `${lng.toFixed(5)} ${lat.toFixed(5)}`,
  (point) => toArabicDigits(formatPair(point)).replaceAll('.', '٫').replace(',', '، '),
  ({ lat, lng }) => `${formatSexagesimal(lat)}N ${formatSexagesimal(lng)}E`,
  ({ lat, lng, cityName }) => `${encode({ latitude: lat, longitude: lng }, 11)!.slice(4)} ${cityName}`,
  (point, other) => `geo:${formatPair(other)}?q=${formatPair(point)}`,
  (point, other) => `https://google.com/maps/dir/${formatPair(other)}/${formatPair(point)}/@${formatPair(other)},16z`,
  ({ lat, lng }, other) => `https://google.com/maps/place/A/@${formatPair(other)},17z/data=!8m2!3d${lat}!4d${lng}`,
  (point, other) => `https://maps.apple.com/?saddr=${formatPair(other)}&daddr=${encodeURIComponent(formatPair(point))}`,
);

const prose = fc.constantFrom(
  '',
  'الموقع:',
  'الساعة 8.30',
  'الساعة 21.45',
  'شقة 12',
  '0551234567',
  'غرب المسجد',
  '39.50 ريال',
);
const line = fc.tuple(format, cityPoint, cityPoint, prose, prose).map(([formatPoint, point, other, before, after]) => ({
  point,
  text: `${before} ${formatPoint(point, other)} ${after}`,
}));

it('reads the point of every line, whatever its format and surrounding text', () => {
  const distinctLines = fc.uniqueArray(line, { comparator: (a, b) => getDistanceM(a.point, b.point) < 50 });
  const property = fc.property(distinctLines, (lines) => {
    const { locations } = parseMessage(lines.map(({ text }) => text).join('\n'), centre);
    const isNear = locations.map(({ point }, index) => getDistanceM(point, lines[index].point) < MAX_ERROR_M);
    expect(isNear).toEqual(lines.map(() => true));
  });
  fc.assert(property, OPTIONS);
});

it('reads a link that touches Arabic text', () => {
  const text = fc.stringMatching(/^[ء-ي .:!؟\n]{0,80}$/);
  const property = fc.property(text, text, (before, after) => {
    expect(parseMessage(before + createPointLink(centre) + after, centre).locations).toMatchObject([{ point: centre }]);
  });
  fc.assert(property, OPTIONS);
});

it('returns no exact point but the destination from a truncated directions link', () => {
  const property = fc.property(cityPoint, cityPoint, fc.nat(100), (origin, destination, length) => {
    const link = `https://google.com/maps/dir/${formatPair(origin)}/${formatPair(destination)}/@${formatPair(origin)},16z`;
    const exactLocations = parseMessage(link.slice(0, length), centre).locations.filter(({ caveat }) => !caveat);
    expect(exactLocations.filter(({ point }) => getDistanceM(point, destination) > 110)).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});

describe('a line of random syntax', () => {
  const fragments =
    "https:// google.com/maps /dir /@ data= !4m9 !3d ?q= geo: % %D9 24. 7136 999 - , ° ' + PM7G ( N".split(' ');
  const noise = fc
    .array(fc.oneof(fc.constantFrom(...fragments, ' '), fc.string({ unit: 'binary', maxLength: 2 })), {
      size: 'medium',
    })
    .map((parts) => toPlainLine(parts.join('')))
    .filter((text) => text !== '');

  it('gives only valid coordinates', () => {
    const property = fc.property(noise, (text) =>
      parseMessage(text, centre).locations.every(({ point }) => latLngSchema.safeParse(point).success),
    );
    fc.assert(property, OPTIONS);
  });

  it('is never dropped', () => {
    const property = fc.property(noise, (text) => Object.values(parseMessage(text, centre)).flat().length > 0);
    fc.assert(property, OPTIONS);
  });
});
