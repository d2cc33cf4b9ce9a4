import type { LatLng } from '../geo';
import { toWesternDigits } from '../text';

/** Why a point may differ from the one that the sender meant. */
export type LocationCaveat = 'viewCentre' | 'lowPrecision' | 'assumedCity';

/** Why text that looks like a location has no point. Each value is also an error code of the API. */
export type LocationProblem = 'shortened_link' | 'link_without_location' | 'short_address' | 'ambiguous_location';

export interface PointReading {
  point: LatLng;
  caveat?: LocationCaveat;
}

export type Reading = (PointReading | { problem: LocationProblem }) & {
  /** The place name or search text that a link carries. */
  label?: string;
};

/** A range of character indexes, with `end` exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** The reading of one span of a line. */
export type Finding = Reading & Span;

const SYMBOL_VARIANTS: [RegExp, string][] = [
  [/[٫．]/g, '.'],
  [/[،，٬]/g, ','],
  [/؛/g, ';'],
  [/[º˚]/g, '°'],
  [/[′’‘´]/g, "'"],
  [/[″”“]/g, '"'],
  [/[−–—]/g, '-'],
];

/** Converts digits and punctuation to their ASCII forms. Every character keeps its index. */
export function normalizeSymbols(text: string): string {
  return SYMBOL_VARIANTS.reduce(
    (result, [variants, symbol]) => result.replace(variants, symbol),
    toWesternDigits(text),
  );
}

/** Overwrites `spans` with a character that no pattern accepts. Every other character keeps its index. */
export function maskSpans(text: string, spans: Span[]): string {
  const characters = text.split('');
  for (const { start, end } of spans) characters.fill('\0', start, end);
  return characters.join('');
}

export function getMatchSpan({ 0: text, index }: RegExpExecArray): Span {
  return { start: index, end: index + text.length };
}
