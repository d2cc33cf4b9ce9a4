import { sumBy } from 'es-toolkit';
import { CITY_NAME_STEMS } from './city-mentions';
import { createToken } from './normalize';
import type { PlaceIndex } from './place-index';
import { isNumber, type QueryWord } from './query-words';
import { getConsonantKey } from './transliteration';

/** A place meets a clause when it has one of `terms` in a name, or belongs to the category of `word`. */
export interface Clause {
  word: QueryWord;
  terms: string[];
  /** When true, a place in a district with this word in its name also meets the clause. */
  matchesDistrict?: boolean;
}

const MIN_SPLIT_PART_LENGTH = 2;
/** A name with fewer consonants sounds like too many others. */
const MIN_CONSONANT_COUNT = 3;

function createExactClause(index: PlaceIndex, word: QueryWord): Clause {
  const forms = word.stem === word.word ? [word.word] : [word.word, word.stem];
  return { word, terms: word.isPrefix ? forms.flatMap((form) => index.dictionary.findByPrefix(form)) : forms };
}

function addTypos({ dictionary }: PlaceIndex, { word, terms }: Clause): Clause {
  if (isNumber(word)) return { word, terms };
  const forms = new Set([word.word, word.stem]);
  return { word, terms: terms.concat(...[...forms].map((form) => dictionary.findByTypo(form))) };
}

function addOtherScript({ dictionary }: PlaceIndex, { word, terms }: Clause): Clause {
  return { word, terms: terms.concat(dictionary.findInOtherScript(word.stem)) };
}

/** Yields the query with one space removed or one space added. */
function* generateRespacings(index: PlaceIndex, clauses: Clause[]): Generator<Clause[]> {
  function createClause(text: string, isPrefix: boolean): Clause {
    return createExactClause(index, { ...createToken(text), category: null, isPrefix });
  }

  for (const [position, { word }] of clauses.entries()) {
    if (isNumber(word)) continue;
    const next = clauses[position + 1]?.word;
    if (next) yield clauses.toSpliced(position, 2, createClause(word.word + next.word, next.isPrefix));
    for (let length = MIN_SPLIT_PART_LENGTH; length <= word.word.length - MIN_SPLIT_PART_LENGTH; length++) {
      const parts = [word.word.slice(0, length), word.word.slice(length)];
      if (!parts.every((part) => index.namePostings.has(part))) continue;
      yield clauses.toSpliced(position, 1, ...parts.map((part) => createClause(part, false)));
    }
  }
}

/**
 * Yields the readings of a query from the most literal to the loosest. The search takes the first one that finds
 * anything, so a near miss never buries an exact match.
 */
export function* generateInterpretations(index: PlaceIndex, words: QueryWord[]): Generator<Clause[]> {
  if (words.length === 0) return;
  if (words.every(({ category }) => category !== null && category === words[0].category)) {
    yield [{ word: words[0], terms: [] }];
  }

  const exact = words.map((word) => createExactClause(index, word));
  yield exact;
  yield* generateRespacings(index, exact);

  const withoutCity = exact.filter(({ word }) => !CITY_NAME_STEMS.has(word.stem));
  const isAddressWord = ({ word }: Clause): boolean => word.category?.kinds[0] === 'district';
  yield withoutCity.filter((clause) => !isAddressWord(clause)).map((clause) => ({ ...clause, matchesDistrict: true }));

  const isKnown = ({ terms }: Clause): boolean => terms.some((term) => index.namePostings.has(term));
  const withUnknownCorrected = exact.map((clause) => (isKnown(clause) ? clause : addTypos(index, clause)));
  yield withUnknownCorrected;
  const consonantCount = sumBy(words, ({ category, stem }) => (category ? 0 : getConsonantKey(stem).length));
  if (consonantCount >= MIN_CONSONANT_COUNT) yield exact.map((clause) => addOtherScript(index, clause));
  yield exact.map((clause, position) => (isKnown(clause) ? addTypos(index, clause) : withUnknownCorrected[position]));
  yield withoutCity.filter(({ word }) => word.category === null);
}

function listPostings(index: PlaceIndex, { word, terms, matchesDistrict }: Clause): number[][] {
  return [
    ...terms.map((term) => index.namePostings.get(term) ?? []),
    ...(word.category?.kinds ?? []).map((kind) => index.kindPostings.get(kind) ?? []),
    (matchesDistrict && index.districtPostings.get(word.stem)) || [],
  ];
}

/** Returns the ids of the places that meet every clause. */
export function findMatches(index: PlaceIndex, clauses: Clause[]): number[] {
  const metClauseCounts = new Uint8Array(index.places.length);
  let matches: number[] = [];
  for (const [position, clause] of clauses.entries()) {
    matches = [];
    for (const placeIds of listPostings(index, clause)) {
      for (const placeId of placeIds) {
        if (metClauseCounts[placeId] !== position) continue;
        metClauseCounts[placeId]++;
        matches.push(placeId);
      }
    }
    if (matches.length === 0) break;
  }
  return matches;
}
