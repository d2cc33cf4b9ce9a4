import type { PlaceKind } from '@darbak/core/place-kinds';
import { CATEGORY_WORDS, FILLER_WORDS } from './category-words';
import { getNameKey, joinStems, tokenizeText, type Token } from './normalize';

interface Category {
  kinds: PlaceKind[];
  /** The name keys of the category's phrases. */
  keys: Set<string>;
}

export interface QueryWord extends Token {
  /** Set when the word is, or is part of, a phrase that asks for a category. */
  category: Category | null;
  /** True for the word that the user may still be typing. */
  isPrefix: boolean;
}

const MAX_WORD_COUNT = 16;
const FILLER_STEMS = new Set(FILLER_WORDS.split(' ').map(getNameKey));

const CATEGORIES_BY_KEY = new Map(
  CATEGORY_WORDS.flatMap(([kinds, phrases]) => {
    const category: Category = { kinds, keys: new Set(phrases.split(',').map(getNameKey)) };
    return [...category.keys].map((key): [string, Category] => [key, category]);
  }),
);

export function isFiller({ stem }: Token): boolean {
  return FILLER_STEMS.has(stem);
}

export function isNumber({ word }: Token): boolean {
  return /\d/.test(word);
}

export function parseQueryWords(query: string): QueryWord[] {
  const allTokens = tokenizeText(query).slice(0, MAX_WORD_COUNT);
  const tokens = allTokens.every(isFiller) ? allTokens : allTokens.filter((token) => !isFiller(token));
  const findCategory = (start: number, end: number): Category | undefined =>
    CATEGORIES_BY_KEY.get(joinStems(tokens.slice(Math.max(0, start), end)));

  return tokens.map((token, index) => {
    const twoWordCategory =
      (index > 0 && findCategory(index - 1, index + 1)) ||
      (index < tokens.length - 1 && findCategory(index, index + 2));
    const category = twoWordCategory || findCategory(index, index + 1) || null;
    return { ...token, category, isPrefix: token === allTokens.at(-1) && !isNumber(token) };
  });
}
