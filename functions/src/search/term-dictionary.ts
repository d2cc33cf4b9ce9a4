import { hasArabicLetter } from '@darbak/core/text';
import getEditDistance from 'damerau-levenshtein';
import { sortedIndex } from 'es-toolkit/compat';
import { groupIntoMap } from '../group-into-map';
import { getConsonantKey } from './transliteration';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

/** Returns a 32-bit signature of the letters in `term`. One edit changes at most two of its bits. */
function getLetterMask(term: string): number {
  let mask = 0;
  for (let index = 0; index < term.length; index++) mask |= 1 << (term.charCodeAt(index) % 32);
  return mask;
}

function hasMoreBitsThan(mask: number, maxBitCount: number): boolean {
  let remaining = mask;
  for (let count = 0; count < maxBitCount; count++) remaining &= remaining - 1;
  return remaining !== 0;
}

/** The distinct words of an index, searchable by prefix, by spelling and by sound. */
export class TermDictionary {
  private readonly terms: string[];
  private readonly letterMasks: Int32Array;
  private readonly termsByConsonants: Map<string, string[]>;

  constructor(terms: Iterable<string>) {
    this.terms = [...terms].sort();
    this.letterMasks = Int32Array.from(this.terms, getLetterMask);
    this.termsByConsonants = groupIntoMap(this.terms, getConsonantKey);
  }

  findByPrefix(prefix: string): string[] {
    return this.terms.slice(sortedIndex(this.terms, prefix), sortedIndex(this.terms, `${prefix}\uffff`));
  }

  /** A typo is one inserted, deleted or replaced letter, or two letters swapped. */
  findByTypo(word: string): string[] {
    if (word.length < MIN_LENGTH_FOR_ONE_TYPO) return [];
    const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
    const letterMask = getLetterMask(word);
    const similarTerms: string[] = [];
    for (let index = 0; index < this.terms.length; index++) {
      if (hasMoreBitsThan(letterMask ^ this.letterMasks[index], 2 * maxEditCount)) continue;
      const term = this.terms[index];
      if (Math.abs(term.length - word.length) > maxEditCount) continue;
      if (getEditDistance(word, term).steps <= maxEditCount) similarTerms.push(term);
    }
    return similarTerms;
  }

  findInOtherScript(word: string): string[] {
    const key = getConsonantKey(word);
    if (key === '') return [];
    return (this.termsByConsonants.get(key) ?? []).filter((term) => hasArabicLetter(term) !== hasArabicLetter(word));
  }
}
