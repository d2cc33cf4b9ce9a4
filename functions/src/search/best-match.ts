import type { PlaceKind } from '@darbak/core/place-kinds';
import type { Clause } from './interpretations';
import type { PlaceIndex } from './place-index';

/** A query with more matches than this is too general to name anything but a prominent place. */
const MAX_SPECIFIC_MATCH_COUNT = 200;
/** More places than this with one name are a chain, of which the nearest branch is the right answer. */
const MAX_NAMESAKE_COUNT = 3;
const MIN_NAME_LENGTH = 3;
const MIN_SCORE = 0.85;
const PROMINENCE_BONUS = 0.4;
/** Streets and districts are often named after the landmark that the user means. */
const KIND_BONUSES: Partial<Record<PlaceKind, number>> = { airport: 0.15, street: -0.1, district: -0.05 };

/** Returns a function that gives the fraction of one word of a name that the query accounts for. */
function createCoverageMeter(clauses: Clause[]): (stem: string) => number {
  const matchedTerms = new Set(clauses.flatMap(({ word, terms }) => [...terms, ...(word.category?.keys ?? [])]));
  const prefix = clauses.find(({ word }) => word.isPrefix)?.word.stem;
  return (stem) => {
    if (!matchedTerms.has(stem)) return 0;
    return prefix && stem.startsWith(prefix) ? prefix.length / stem.length : 1;
  };
}

/** Returns the place or the few namesakes among `matches` that the query names in full, if there are any. */
export function findNamedPlaces(index: PlaceIndex, clauses: Clause[], matches: number[]): number[] {
  if (!clauses.some(({ word }) => word.category === null && word.stem.length >= MIN_NAME_LENGTH)) return [];
  const getWordCoverage = createCoverageMeter(clauses);

  function getScore(placeId: number): number {
    const { kind, isProminent } = index.places[placeId];
    let bestCoverage = 0;
    for (const stems of index.nameStems[placeId]) {
      const coverage = stems.reduce((total, stem) => total + getWordCoverage(stem), 0) / stems.length;
      if (coverage > bestCoverage) bestCoverage = coverage;
    }
    return bestCoverage + (isProminent ? PROMINENCE_BONUS : 0) + (KIND_BONUSES[kind] ?? 0);
  }

  let bestScore = MIN_SCORE;
  let namedPlaces: number[] = [];
  for (const placeId of matches) {
    if (matches.length > MAX_SPECIFIC_MATCH_COUNT && !index.places[placeId].isProminent) continue;
    const score = getScore(placeId);
    if (score < bestScore) continue;
    if (score > bestScore) namedPlaces = [];
    bestScore = score;
    namedPlaces.push(placeId);
  }
  return namedPlaces.length <= MAX_NAMESAKE_COUNT ? namedPlaces : [];
}
