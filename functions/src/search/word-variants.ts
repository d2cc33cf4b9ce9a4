import { hasArabicLetter } from '@darbak/core/text';
import { uniqBy } from 'es-toolkit';
import type { SearchTable } from '../dataset/place-search-table';
import { isNumber } from './normalize';
import type { QueryWord } from './parse-query';
import { findTerm, findTermsByPrefix, findTermsBySound, findTermsByTypo } from './term-dictionary';
import { listSynonyms } from './vocabulary/synonyms';

/** A term of the index that a word of the query may stand for. */
export interface WordVariant {
  termId: number;
  /** 1 for the word as typed, and less for a less certain reading. */
  quality: number;
  /** The fraction of the term that was typed. */
  typedFraction: number;
  /** True for the sound of an Arabic word, which must not match a place whose Arabic name spells another word. */
  skipsTranslations: boolean;
}

export const QUALITY = { exact: 1, synonym: 0.97, joined: 0.95, sound: 0.9, prefix: 0.9, looseSound: 0.75, typo: 0.72 };
const ARTICLE_WITH_ONE_LETTER = /^(?:ال(?=.$)|al(?=..?$))/;
/** An article with one wrong letter or with its letters swapped. */
const MISTYPED_ARTICLE = /^(?:ا.|.ل|لا|ا.ل|.ال)(?=...)/;

/** Endings that vary within one word: «اشبيليا» and «اشبيلية», and an English plural. */
const ENDING_VARIANTS: [RegExp, string][] = [
  [/(?<=...ي)ا$/, 'ه'],
  [/(?<=...ي)ه$/, 'ا'],
  [/(?<=[a-z]{4})s$/, ''],
];

/** These two bound the cost of words whose variants are common words. */
const MAX_WORD_POSTING_COUNT = 2500;
const MAX_QUERY_POSTING_COUNT = 5000;
/** A word that the index has is probably complete, so it covers less of the longer words that it begins. */
const KNOWN_PREFIX_FACTOR = 0.6;

/** Keeps the best variant of each term, the rarer terms first, until they exceed `maxPostingCount`. */
function selectVariants(
  { termFirstPosting }: SearchTable,
  variants: WordVariant[],
  maxPostingCount: number,
): WordVariant[] {
  const countPostings = ({ termId }: WordVariant): number => termFirstPosting[termId + 1] - termFirstPosting[termId];
  variants.sort((first, second) => second.quality - first.quality || countPostings(first) - countPostings(second));
  const selected: WordVariant[] = [];
  let postingCount = 0;
  for (const variant of uniqBy(variants, ({ termId }) => termId)) {
    if (postingCount > maxPostingCount && variant.quality < QUALITY.joined) break;
    selected.push(variant);
    postingCount += countPostings(variant);
  }
  return selected;
}

/**
 * Lists the variants of `words[index]`, best first. Typos are considered for a word that the index lacks, and for
 * every word when `isTypoAssumed` is true, but never for a word of the vocabulary, such as «دوار».
 */
export function listWordVariants(
  table: SearchTable,
  words: QueryWord[],
  index: number,
  isTypoAssumed: boolean,
): WordVariant[] {
  const { word, stem, isHead, isPrefix } = words[index];
  const variants: WordVariant[] = [];
  function addVariant(termId: number | undefined, quality: number, typedFraction = 1, skipsTranslations = false): void {
    if (termId !== undefined) variants.push({ termId, quality, typedFraction, skipsTranslations });
  }

  addVariant(findTerm(table, stem), QUALITY.exact);
  const prefixFactor = variants.length > 0 ? KNOWN_PREFIX_FACTOR : 1;
  for (const synonym of listSynonyms(stem)) addVariant(findTerm(table, synonym), QUALITY.synonym);
  if (isNumber({ stem })) return variants;
  if (index > 0) addVariant(findTerm(table, words[index - 1].stem + word), QUALITY.joined);
  if (index + 1 < words.length) addVariant(findTerm(table, stem + words[index + 1].word), QUALITY.joined);
  if (isHead) return variants;

  for (const [ending, replacement] of ENDING_VARIANTS) {
    if (ending.test(stem)) addVariant(findTerm(table, stem.replace(ending, replacement)), QUALITY.synonym);
  }
  for (const { termId, isClose } of [...new Set([stem, word])].flatMap((form) => findTermsBySound(table, form))) {
    addVariant(termId, isClose ? QUALITY.sound : QUALITY.looseSound, 1, hasArabicLetter(stem));
  }
  for (const prefix of isPrefix ? new Set([stem, stem.replace(ARTICLE_WITH_ONE_LETTER, '')]) : []) {
    for (const termId of findTermsByPrefix(table, prefix)) {
      addVariant(termId, QUALITY.prefix, (prefixFactor * prefix.length) / table.terms[termId].length);
    }
  }
  const isUnknown = variants.every(
    ({ quality, skipsTranslations }) => skipsTranslations || quality <= QUALITY.looseSound,
  );
  if ((isTypoAssumed || isUnknown) && listSynonyms(stem).length === 0) {
    for (const termId of findTermsByTypo(table, stem, word.length)) addVariant(termId, QUALITY.typo);
    addVariant(findTerm(table, word.replace(MISTYPED_ARTICLE, '')), QUALITY.typo);
  }
  return selectVariants(table, variants, Math.min(MAX_WORD_POSTING_COUNT, MAX_QUERY_POSTING_COUNT / words.length));
}
