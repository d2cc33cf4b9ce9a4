import { hasArabicLetter } from '@darbak/core/text';
import type { TermTable } from '../dataset/place-search-table';
import { isNumber, tokenizeText, type Token } from './normalize';
import { isKnownToken } from './repair-tokens';
import { findTermsByPrefix, findTermsBySound } from './term-dictionary';
import { FILLER_WORDS } from './vocabulary/word-classes';

/** The same keys in the US layout and in the Arabic 101 layout, where the key of "b" types «لا». */
const LATIN_KEYS = [..."`qwertyuiop[]asdfghjkl;'zxcvnm,./", 'b'];
const ARABIC_KEYS = [...'ذضصثقفغعهخحجدشسيبلاتنمكطئءؤرىةوزظ', 'لا'];
const ARABIC_BY_LATIN = new Map(LATIN_KEYS.map((key, index) => [key, ARABIC_KEYS[index]]));
const LATIN_BY_ARABIC = new Map(ARABIC_KEYS.map((key, index) => [key, LATIN_KEYS[index]]));
/** A shorter text converts to a known word by chance, and a longer one is pasted. */
const MIN_TEXT_LENGTH = 4;
const MAX_TEXT_LENGTH = 60;

function convertKeys(text: string): string {
  const keys = hasArabicLetter(text) ? LATIN_BY_ARABIC : ARABIC_BY_LATIN;
  return [...text.toLowerCase()].map((key) => keys.get(key) ?? key).join('');
}

/** True when the index or the vocabulary has every word. The last word may be unfinished. */
function areWordsKnown(table: TermTable, tokens: Token[]): boolean {
  return tokens.every(
    (token) =>
      isNumber(token) ||
      FILLER_WORDS.has(token.word) ||
      isKnownToken(table, token) ||
      (token === tokens.at(-1) && findTermsByPrefix(table, token.stem).length > 0),
  );
}

/** Returns `text` as the other keyboard layout would have typed it, or null unless only that reading has known words. */
export function convertKeyboardLayout(table: TermTable, text: string): string | null {
  if (text.length < MIN_TEXT_LENGTH || text.length > MAX_TEXT_LENGTH) return null;
  const converted = convertKeys(text);
  if (!areWordsKnown(table, tokenizeText(converted))) return null;
  const tokens = tokenizeText(text);
  const isTransliteration = tokens.every(({ stem }) => findTermsBySound(table, stem).some(({ isClose }) => isClose));
  return isTransliteration || areWordsKnown(table, tokens) ? null : converted;
}
