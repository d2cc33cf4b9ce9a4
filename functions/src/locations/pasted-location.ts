import { unescape } from 'node:querystring';
import { CITIES, findCity } from '@darbak/core/cities';
import { latLngSchema, type LatLng } from '@darbak/core/geo';
import { removeBidiControls, toWesternDigits } from '@darbak/core/text';
import { decode, expand } from 'pluscodes';
import { Refusal } from '../refusal';
import { findMentionedCity } from '../search/city-mentions';

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;

/** From the most exact to the least: in a map link, the pin comes before the centre of the view. */
const COORDINATE_PATTERNS = [
  `!3d${NUMBER}!4d${NUMBER}(?!.*!3d)`,
  String.raw`[?&](?:q|query|daddr|destination|coordinate|to)=(?:loc:|ll\.)?${NUMBER},[+\s]*${NUMBER}`,
  `[?&]ll=${NUMBER},${NUMBER}`,
  `mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`/(?:place|search|dir/[^/]*)/${NUMBER},[+\s]*${NUMBER}`,
  `geo:${NUMBER},${NUMBER}`,
  String.raw`#map=\d+/${NUMBER}/${NUMBER}`,
  String.raw`(?<![\d.])${DECIMAL}°?\s*N?[\s,;]+(?:(?:E|lng|lon|long|longitude)\s*[:=]?\s*)?${DECIMAL}`,
  String.raw`(?<![\d.,])(\d{2},\d{3,})[\s,;]+(\d{2},\d{3,})`,
].map((pattern) => new RegExp(pattern, 'i'));

const DMS_ANGLE =
  /(\d{1,3})\s*[°º]\s*(\d{1,2}(?:\.\d+)?)\s*['′’]\s*(?:(\d{1,2}(?:\.\d+)?)\s*(?:["″”]|''))?\s*([SW])?/gi;
const PLUS_CODE =
  /(?<![a-z0-9])([2-9CFGHJMPQRVWX]{4}|[2-9CFGHJMPQRVWX]{6}|[2-9CFGHJMPQRVWX]{8})\+[2-9CFGHJMPQRVWX]{2,3}(?![a-z0-9])/i;
const FULL_PLUS_CODE_PREFIX_LENGTH = 8;
const SHORTENED_LINK = /goo\.gl\/|g\.co\/|share\.google\/|bit\.ly\/|maps\.apple\/p\/|waze\.com\/ul\/h|osm\.org\/go\//i;
const LINK = /https?:\/\/|geo:/i;
/** The short form of a Saudi national address, such as RRRD2929. */
const SHORT_ADDRESS = /^[a-z]{4}\d{4}$|\b[A-Z]{4} ?\d{4}\b/;

function createPoint(first: number, second: number): LatLng | null {
  const swapped = { lat: second, lng: first };
  if (findCity(swapped)) return swapped;
  const isPlaceholder = first === 0 && second === 0;
  return isPlaceholder ? null : (latLngSchema.safeParse({ lat: first, lng: second }).data ?? null);
}

function parseDecimalCoordinates(text: string): LatLng | null {
  const match = COORDINATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? createPoint(Number(match[1].replace(',', '.')), Number(match[2].replace(',', '.'))) : null;
}

function parseDmsCoordinates(text: string): LatLng | null {
  const angles = [...text.matchAll(DMS_ANGLE)].map(
    ([, degrees, minutes, seconds = '0', negativeHemisphere]) =>
      (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600) * (negativeHemisphere ? -1 : 1),
  );
  return angles.length >= 2 ? createPoint(angles[0], angles[1]) : null;
}

/** A short code is relative to the city that the text names, or else to `origin`. */
function parsePlusCode(text: string, origin: LatLng): LatLng | null {
  const match = PLUS_CODE.exec(text);
  if (!match) return null;
  const code = match[0].toUpperCase();
  const city = findMentionedCity(text);
  const { lat, lng } = city ? CITIES[city].centre : origin;
  const isFull = match[1].length === FULL_PLUS_CODE_PREFIX_LENGTH;
  const fullCode = isFull ? code : expand(code, { latitude: lat, longitude: lng });
  const location = fullCode ? decode(fullCode) : null;
  return location && createPoint(location.latitude, location.longitude);
}

/**
 * Reads coordinates, a map link or a plus code from anywhere in `query`. Returns null for ordinary text, and refuses an
 * address that only an outside service could resolve.
 */
export function parsePastedLocation(query: string, origin: LatLng): LatLng | null {
  const text = toWesternDigits(removeBidiControls(unescape(query)))
    .replaceAll('٫', '.')
    .replaceAll('،', ',')
    .trim();
  if (/[\d+]/.test(text)) {
    const point = parseDecimalCoordinates(text) ?? parseDmsCoordinates(text) ?? parsePlusCode(text, origin);
    if (point) return point;
  }
  if (SHORTENED_LINK.test(text)) throw new Refusal('shortened_link', 'query is a shortened link without coordinates');
  if (LINK.test(text)) throw new Refusal('link_without_location', 'query is a link without coordinates');
  if (SHORT_ADDRESS.test(text)) throw new Refusal('short_address', 'query is a national short address');
  return null;
}
