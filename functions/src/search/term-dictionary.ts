import { hasArabicLetter } from '@darbak/core/text';
import getEditDistance from 'damerau-levenshtein';
import { range } from 'es-toolkit';
import type { TermTable } from '../dataset/place-search-table';
import { listPronunciations } from './transliteration';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
/** A prefix of more terms than this is completed only to the names of prominent places. */
const MAX_COMPLETION_COUNT = 150;
/** A word with fewer consonants resembles too many others to allow a vowel to differ. */
const MIN_CONSONANTS_FOR_MISMATCH = 3;

/** Returns a 32-bit signature of the letters in `term`. One edit sets at most one bit and clears at most one. */
export function getLetterMask(term: string): number {
  let mask = 0;
  for (let index = 0; index < term.length; index++) mask |= 1 << (term.charCodeAt(index) % 32);
  return mask;
}

function hasMoreBitsThan(mask: number, maxBitCount: number): boolean {
  let remaining = mask;
  for (let count = 0; count < maxBitCount; count++) remaining &= remaining - 1;
  return remaining !== 0;
}

/** Returns the index of the first of `sortedValues` that is not below `value`. es-toolkit's is several times slower. */
function findLowerBound(sortedValues: string[], value: string): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findSortedIndex(sortedValues: string[], value: string): number | undefined {
  const index = findLowerBound(sortedValues, value);
  return sortedValues[index] === value ? index : undefined;
}

export function findTerm({ terms }: TermTable, stem: string): number | undefined {
  return findSortedIndex(terms, stem);
}

export function findTermsByPrefix({ terms, termIsProminent }: TermTable, prefix: string): number[] {
  const termIds = range(findLowerBound(terms, prefix), findLowerBound(terms, `${prefix}\uffff`));
  return termIds.length > MAX_COMPLETION_COUNT ? termIds.filter((termId) => termIsProminent[termId]) : termIds;
}

/**
 * A typo is one inserted, deleted or replaced letter, or two letters swapped. `typedLength` includes the article, which
 * `stem` lacks.
 */
export function findTermsByTypo({ terms, termLetterMask }: TermTable, stem: string, typedLength: number): number[] {
  if (typedLength < MIN_LENGTH_FOR_ONE_TYPO) return [];
  const maxEditCount = stem.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const letterMask = getLetterMask(stem);
  const firstArabicTermId = findLowerBound(terms, '\u0600');
  const [startId, endId] = hasArabicLetter(stem) ? [firstArabicTermId, terms.length] : [0, firstArabicTermId];
  const termIds: number[] = [];
  for (let termId = startId; termId < endId; termId++) {
    if (hasMoreBitsThan(letterMask & ~termLetterMask[termId], maxEditCount)) continue;
    if (hasMoreBitsThan(termLetterMask[termId] & ~letterMask, maxEditCount)) continue;
    if (isWithinEditCount(stem, terms[termId], maxEditCount)) termIds.push(termId);
  }
  return termIds;
}

/** Compares only what lies between the common prefix and the common suffix. */
function isWithinEditCount(first: string, second: string, maxEditCount: number): boolean {
  if (Math.abs(first.length - second.length) > maxEditCount) return false;
  let [start, firstEnd, secondEnd] = [0, first.length, second.length];
  while (start < firstEnd && first[start] === second[start]) start++;
  while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd--;
    secondEnd--;
  }
  const differingLength = Math.max(firstEnd, secondEnd) - start;
  if (differingLength <= maxEditCount) return true;
  if (maxEditCount === 1 && differingLength > 2) return false;
  return getEditDistance(first.slice(start, firstEnd), second.slice(start, secondEnd)).steps <= maxEditCount;
}

/** Finds the other transliterations of `stem`. `isClose` is false when one vowel differs. */
export function findTermsBySound(table: TermTable, stem: string): { termId: number; isClose: boolean }[] {
  const isArabic = hasArabicLetter(stem);
  // A Latin word without a vowel is an abbreviation.
  if (!isArabic && !/[aeiouy]/.test(stem)) return [];
  const matches = [];
  for (const { consonants, requiredSounds, possibleSounds } of listPronunciations(stem)) {
    const key = findSortedIndex(table.consonantKeys, consonants);
    if (key === undefined || consonants === '') continue;
    const maxMismatchCount = consonants.length >= MIN_CONSONANTS_FOR_MISMATCH ? 1 : 0;
    for (let entry = table.consonantKeyFirstEntry[key]; entry < table.consonantKeyFirstEntry[key + 1]; entry++) {
      const termId = table.entryTerm[entry];
      const mismatches =
        (requiredSounds & ~table.termPossibleSounds[termId]) | (table.termRequiredSounds[termId] & ~possibleSounds);
      if (hasMoreBitsThan(mismatches, maxMismatchCount) || (isArabic && hasArabicLetter(table.terms[termId]))) continue;
      matches.push({ termId, isClose: mismatches === 0 });
    }
  }
  return matches;
}
