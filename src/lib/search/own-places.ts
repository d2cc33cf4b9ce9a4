import type { Place } from '@darbak/core/api/search';
import { foldText } from '@darbak/core/text';
import { uniqBy } from 'es-toolkit';

const WORD_SEPARATOR = /[\s,،.()«»"-]+/;
const ARTICLE = /^ال(?=.)/;

function listWords(text: string): string[] {
  return foldText(text).split(WORD_SEPARATOR).filter(Boolean);
}

function isPrefix(queryWord: string, nameWord: string): boolean {
  return nameWord.startsWith(queryWord) || nameWord.replace(ARTICLE, '').startsWith(queryWord.replace(ARTICLE, ''));
}

/** Returns the places with a name in which each word of `text` starts a word. Of two with one id, the first is kept. */
export function matchOwnPlaces(places: Place[], text: string): Place[] {
  const queryWords = listWords(text);
  if (queryWords.length === 0) return [];
  const matchingIds = places
    .filter(({ name }) => queryWords.every((word) => listWords(name).some((nameWord) => isPrefix(word, nameWord))))
    .map(({ providerId }) => providerId);
  return uniqBy(places, ({ providerId }) => providerId).filter(({ providerId }) => matchingIds.includes(providerId));
}
