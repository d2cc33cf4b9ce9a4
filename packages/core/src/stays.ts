import { sumBy } from 'es-toolkit';
import { z } from 'zod';

/** A pause of `stayS` at `offsetM` along a saved line. */
export interface Stay {
  offsetM: number;
  stayS: number;
}

/** Up to 20 of `offsetM:stayS;`. It is a string because firestore.rules cannot check the items of a list. */
export const encodedStaysSchema = z.string().regex(/^(\d{1,7}:\d{1,5};){0,20}$/);

export function encodeStays(legs: { lengthM: number; stayS?: number }[]): string {
  const getEndM = (index: number): number => sumBy(legs.slice(0, index + 1), ({ lengthM }) => lengthM);
  return legs.map(({ stayS }, index) => (stayS ? `${getEndM(index)}:${stayS};` : '')).join('');
}

export function decodeStays(encodedStays = ''): Stay[] {
  const pairs = encodedStays.split(';').slice(0, -1);
  return pairs.map((pair) => pair.split(':').map(Number)).map(([offsetM, stayS]) => ({ offsetM, stayS }));
}

export function sumStaysS(encodedStays?: string): number {
  return sumBy(decodeStays(encodedStays), ({ stayS }) => stayS);
}
