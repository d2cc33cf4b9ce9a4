import { range } from 'es-toolkit';
import type { TermTable } from '../dataset/place-search-table';
import { KIND_STEMS } from './name-words';
import { createToken, isNumber, type Token } from './normalize';
import { findTerm, findTermsByPrefix, findTermsBySound, findTermsByTypo } from './term-dictionary';
import { listSynonyms } from './vocabulary/synonyms';

const MAX_WORD_LENGTH = 24;
const MIN_PART_LENGTH = 2;
const REPEATED_LETTER = /(\D)\1{2,}/g;

export function isKnownToken(table: TermTable, { stem }: Token): boolean {
  return KIND_STEMS.has(stem) || listSynonyms(stem).length > 0 || findTerm(table, stem) !== undefined;
}

function needsRepair(table: TermTable, token: Token): boolean {
  if (token.word.length > MAX_WORD_LENGTH || isNumber(token) || isKnownToken(table, token)) return false;
  return (
    findTermsByPrefix(table, token.stem).length === 0 &&
    !findTermsBySound(table, token.stem).some(({ isClose }) => isClose)
  );
}

function splitToken(table: TermTable, { word }: Token): Token[] | undefined {
  return range(MIN_PART_LENGTH, word.length - MIN_PART_LENGTH)
    .map((length) => [word.slice(0, length), word.slice(length)].map(createToken))
    .findLast((parts) => parts.every((part) => isKnownToken(table, part)));
}

/** Undoes a held key, as in «سعووود». A word that is only one repeated letter is dropped. */
function removeRepeatedLetters(table: TermTable, token: Token): Token[] {
  const word = token.word.replace(REPEATED_LETTER, '$1');
  if (word === token.word || isKnownToken(table, token)) return [token];
  return word.length > 1 ? [createToken(word)] : [];
}

/**
 * Repairs the mistakes that change how a phrase is parsed: a mistyped kind word, and two words without their space.
 * Typos in names are left to the matching.
 */
export function repairTokens(table: TermTable, typedTokens: Token[]): { tokens: Token[]; isRespelled: boolean } {
  let isRespelled = false;
  const tokens = typedTokens
    .flatMap((token) => removeRepeatedLetters(table, token))
    .flatMap((token) => {
      if (!needsRepair(table, token)) return [token];
      const similarStems = findTermsByTypo(table, token.stem, token.stem.length).map((termId) => table.terms[termId]);
      if (similarStems.length === 0) return splitToken(table, token) ?? [token];
      const hasKindWord = typedTokens.some(({ stem }) => KIND_STEMS.has(stem));
      const kindStem = similarStems.find((stem) => KIND_STEMS.has(stem));
      // A word with an article is more often a name than a kind.
      const isLikelyName = similarStems.length > 1 && (token.word !== token.stem || hasKindWord);
      if (!kindStem || isLikelyName) return [token];
      isRespelled = true;
      return [createToken(kindStem)];
    });
  return { tokens, isRespelled };
}
