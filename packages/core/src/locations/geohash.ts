import type { LatLng } from '../geo';

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_CHARACTER = 5;
/** Eight characters give a cell of 38 m by 19 m. */
const PRECISE_GEOHASH = new RegExp(`^[${ALPHABET}]{8,12}$`);

/** Returns the centre of the cell that `bits` selects in the range from -`limitDeg` to `limitDeg`. */
function decodeAxis(bits: string[], limitDeg: number): number {
  return ((parseInt(bits.join(''), 2) + 0.5) / 2 ** bits.length) * 2 * limitDeg - limitDeg;
}

/** Returns null unless `text` is a geohash of 8 to 12 characters. */
export function decodeGeohash(text: string): LatLng | null {
  if (!PRECISE_GEOHASH.test(text)) return null;
  const bits = [...text].flatMap((character) => [
    ...ALPHABET.indexOf(character).toString(2).padStart(BITS_PER_CHARACTER, '0'),
  ]);
  const [lngBits, latBits] = [0, 1].map((parity) => bits.filter((_, index) => index % 2 === parity));
  return { lat: decodeAxis(latBits, 90), lng: decodeAxis(lngBits, 180) };
}
