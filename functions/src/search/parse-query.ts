import type { PlaceKind } from '@darbak/core/place-kinds';
import { sumBy } from 'es-toolkit';
import type { TermTable } from '../dataset/place-search-table';
import { isAddressKind, parseName, type KindFilter, type Word } from './name-words';
import { createToken, joinStems } from './normalize';
import { repairTokens } from './repair-tokens';
import { splitQuery } from './split-query';
import { findTown, type Town } from './vocabulary/towns';

/** A set of a query's words: bit `i` stands for `words[i]`. */
export type WordMask = number;

export interface QueryWord extends Word {
  mask: WordMask;
  /** True for the word that the user may still be typing. */
  isPrefix: boolean;
}

/** Words that belong together. The first phrase usually says what is sought, and the others where. */
export interface Phrase {
  words: QueryWord[];
  mask: WordMask;
  head: KindFilter | null;
  headMask: WordMask;
}

export interface ParsedQuery {
  words: QueryWord[];
  mask: WordMask;
  phrases: Phrase[];
  towns: { town: Town; mask: WordMask }[];
  postcodeMask: WordMask;
  isJunction: boolean;
  hasPreposition: boolean;
  /** True when a mistyped kind word was corrected. */
  isRespelled: boolean;
}

/** These bound the cost of a query. */
const MAX_WORD_COUNT = 12;
const MAX_PHRASE_WORD_COUNT = 8;
const MAX_PHRASE_COUNT = 5;
const POSTCODE_WEIGHT = 0.6;
const SEPARATE_TOWN_WEIGHT = 0.4;

export function getMask(words: QueryWord[]): WordMask {
  return words.reduce((mask, word) => mask | word.mask, 0);
}

export function getWeight(words: QueryWord[], mask: WordMask): number {
  return sumBy(words, (word) => (word.mask & mask ? word.weight : 0));
}

export function createPhrase(words: QueryWord[], head: KindFilter | null): Phrase {
  return { words, mask: getMask(words), head, headMask: getMask(words.filter(({ isHead }) => isHead)) };
}

/** Returns the kinds that the query asks for. There are none when it begins with a name or an address. */
export function getSoughtKinds({ phrases }: ParsedQuery): PlaceKind[] {
  return phrases[0]?.head?.kinds.filter((kind) => !isAddressKind(kind)) ?? [];
}

/** Districts are indexed by the first four digits of their postcodes. */
export function getPostcodeTerm(postcode: string): string {
  return `${postcode.slice(0, 4)}0`;
}

/** A town's name counts at the end of a phrase («فندق الخبر») or at its start ("Jeddah hotels"). */
function findTownWords({ words, head }: Phrase): QueryWord[] {
  // «طريق جدة» is a road that leads to that city.
  if (head?.kinds[0] === 'street' && words.length === 2) return [];
  // «مدينة» and the «المدينة» of «المدينة الصناعية» are only the word for a city.
  const leadingWords = words[0].stem === 'مدينه' ? [] : words.slice(0, 1);
  const spans = [words.slice(-2), words.slice(-1), leadingWords];
  return spans.find((span) => findTown(joinStems(span)) && span[0].word !== 'مدينه') ?? [];
}

export function parseQuery(table: TermTable, text: string): ParsedQuery {
  const { parts, postcode, isJunction, hasPreposition } = splitQuery(text);
  const query: ParsedQuery = {
    words: [],
    mask: 0,
    phrases: [],
    towns: [],
    postcodeMask: 0,
    isJunction,
    hasPreposition,
    isRespelled: false,
  };
  function addWord({ word, stem, weight, isHead }: Word): QueryWord {
    const queryWord = { word, stem, weight, isHead, mask: 1 << query.words.length, isPrefix: false };
    query.words.push(queryWord);
    query.mask |= queryWord.mask;
    return queryWord;
  }

  for (const part of parts.slice(0, MAX_PHRASE_COUNT)) {
    const remainingCount = MAX_WORD_COUNT - query.words.length;
    const { tokens, isRespelled } = repairTokens(table, part.slice(0, remainingCount));
    const { words, head } = parseName(tokens);
    if (words.length === 0) continue;
    query.isRespelled ||= isRespelled;
    const phrase = createPhrase(words.slice(0, Math.min(remainingCount, MAX_PHRASE_WORD_COUNT)).map(addWord), head);
    const townWords = findTownWords(phrase);
    const town = findTown(joinStems(townWords));
    if (town) query.towns.push({ town, mask: getMask(townWords) });

    const isSeparateTown = townWords.length === phrase.words.length && (parts.length > 1 || postcode !== null);
    if (isSeparateTown) townWords.forEach((word) => (word.weight = SEPARATE_TOWN_WEIGHT / townWords.length));
    else query.phrases.push(phrase);
  }

  if (postcode) {
    const word = addWord({ ...createToken(getPostcodeTerm(postcode)), weight: POSTCODE_WEIGHT, isHead: false });
    query.phrases.push(createPhrase([word], null));
    query.postcodeMask = word.mask;
  }
  const lastWord = query.words.at(-1);
  if (lastWord) lastWord.isPrefix = true;
  return query;
}
