import type { LatLng } from '@darbak/core/geo';
import type { PlaceKind } from '@darbak/core/place-kinds';
import { memoize, partition } from 'es-toolkit';
import { PROMINENCE } from '../dataset/place-files';
import type { NameMatch } from './name-matcher';
import { isAddressKind, WEAK_WEIGHT, type KindFilter } from './name-words';
import {
  createPhrase,
  getMask,
  getWeight,
  type ParsedQuery,
  type Phrase,
  type QueryWord,
  type WordMask,
} from './parse-query';
import { getKind, type PlaceIndex } from './place-index';
import { listWordVariants, QUALITY } from './word-variants';

/** A place, and the words of the query that it accounts for. */
export interface Match {
  placeId: number;
  mask: WordMask;
  /** The words that it accounts for only loosely, such as by a corrected spelling. */
  looseMask: WordMask;
  /** The sum of weight × quality over the words of `mask`. */
  score: number;
  /** The fraction of the place's name that the query contains. */
  coverage: number;
  /** The same fraction of the name without its head: 1 for «النهدي» in «صيدلية النهدي». 0 for a match by kind alone. */
  coreCoverage: number;
  /** How well the place's kind fits the head of its phrase: 1 if it does or there is no head, 0 if it does not. */
  kindFit: number;
  /** The prominence of the place under the words that match. */
  prominence: number;
  phrase: Phrase;
}

/** Allows for the rounding of a name's percentages. */
export const FULL_COVERAGE = 0.95;
const RELATED_KIND_FIT = 0.7;
/** A name that matches only part of a phrase must have this fraction of its core matched. */
const MIN_PARTIAL_COVERAGE = 0.6;
/** People shorten the long names of main roads more than other names. */
const MIN_PARTIAL_ROAD_COVERAGE = 0.45;
const OUT_OF_ORDER_FACTOR = 0.8;
const MAX_SPANNING_WORD_COUNT = 10;

/** These bound the cost of a query. A short first phrase may name a chain, and needs room for all of its branches. */
const MAX_NAME_COUNT = 80;
const MAX_SUBJECT_NAME_COUNT = 450;
const MAX_CHAIN_WORD_COUNT = 4;
const PRIORITY_PER_METRE = 1e-6;

/** A cheap estimate of relevance, which decides what is dropped when there are too many matches. */
export function getMatchPriority(score: number, coverage: number, prominence: number): number {
  return score * (1 + (coverage + prominence) / 4);
}

/** True when the words match as typed or as synonyms, and not by prefix, sound or typo. */
export function isExactMatch({ score, phrase, mask }: Match): boolean {
  return score > QUALITY.joined * getWeight(phrase.words, mask);
}

function getKindFit(head: KindFilter | null, kind: PlaceKind): number {
  if (head === null || head.kinds.includes(kind)) return 1;
  return head.relatedKinds.includes(kind) ? RELATED_KIND_FIT : 0;
}

/** Returns the words of which a name must match at least one: the distinctive ones, or failing that any but the head. */
function getKeyMask({ words, mask, headMask }: Phrase): WordMask {
  return getMask(words.filter(({ weight }) => weight > WEAK_WEIGHT)) & ~headMask || mask & ~headMask || mask;
}

function getCoreCoverage({ table }: PlaceIndex, nameId: number, percent: number): number {
  return percent / (100 - table.nameHeadPercent[nameId]);
}

function createMatch(index: PlaceIndex, phrase: Phrase, nameMatch: NameMatch): Match {
  const { namePlace, nameHeadPercent, placeProminence } = index.table;
  const { nameId, mask, looseMask, score, percent, isHeadMatched, isInOrder } = nameMatch;
  const { words, head, headMask } = phrase;
  const placeId = namePlace[nameId];
  const kind = getKind(index, placeId);
  // «مسجد» in the name of a street does not make it a mosque.
  const isHeadInName = (mask & headMask) === headMask && (isHeadMatched || !isAddressKind(kind));
  const kindFit = Math.max(getKindFit(head, kind), isHeadInName ? RELATED_KIND_FIT : 0);
  const hasKindScore = kindFit > 0 && headMask !== 0;
  const headPercent = isHeadMatched || (hasKindScore && kindFit === 1) ? nameHeadPercent[nameId] : 0;
  const coreCoverage = getCoreCoverage(index, nameId, percent);
  // A branch is known by the name of its chain, and not by the other words of its own name.
  const isBranchName = placeProminence[placeId] === PROMINENCE.chain && coreCoverage < FULL_COVERAGE;
  return {
    placeId,
    mask: hasKindScore ? mask | headMask : mask,
    looseMask,
    score: hasKindScore ? score - getWeight(words, mask & headMask) + kindFit * getWeight(words, headMask) : score,
    coverage: ((isInOrder ? 1 : OUT_OF_ORDER_FACTOR) * (percent + headPercent)) / 100,
    coreCoverage,
    kindFit,
    prominence: isBranchName ? PROMINENCE.ordinary : placeProminence[placeId],
    phrase,
  };
}

/** Returns the whole query as one phrase, for a name that contains a separator, such as «مستوصف حي قرطبة». */
function createSpanningPhrase({ words, phrases }: ParsedQuery): Phrase {
  const demoteHead = (word: QueryWord): QueryWord =>
    word.isHead && !(word.mask & phrases[0].mask) ? { ...word, isHead: false, weight: WEAK_WEIGHT } : word;
  return createPhrase(words.map(demoteHead), phrases[0].head);
}

/**
 * Returns the matches of every phrase. A place has one match for each of its names that matches. The words of
 * `typoMask` are also read as typos of other words.
 */
export function matchPhrases(index: PlaceIndex, query: ParsedQuery, origin: LatLng, typoMask: WordMask = 0): Match[] {
  const { words, phrases } = query;
  const { namePlace, placeProminence, placeFirstPoint } = index.table;
  const listVariants = memoize((mask: WordMask) =>
    listWordVariants(index.table, words, Math.log2(mask), (mask & typoMask) !== 0),
  );

  function isNameCovered(nameId: number, percent: number): boolean {
    const coverage = getCoreCoverage(index, nameId, percent);
    if (coverage >= MIN_PARTIAL_COVERAGE || coverage < MIN_PARTIAL_ROAD_COVERAGE) {
      return coverage >= MIN_PARTIAL_COVERAGE;
    }
    return placeProminence[namePlace[nameId]] >= PROMINENCE.notable && getKind(index, namePlace[nameId]) === 'street';
  }

  function getPriority(nameId: number, score: number, percent: number): number {
    const placeId = namePlace[nameId];
    const tieBreak = index.locations.getPointDistanceM(placeFirstPoint[placeId], origin) * PRIORITY_PER_METRE;
    return getMatchPriority(score, getCoreCoverage(index, nameId, percent), placeProminence[placeId]) - tieBreak;
  }

  function matchPhrase(phrase: Phrase, isPartialAccepted: boolean): Match[] {
    const keyMask = getKeyMask(phrase);
    const [keyWords, otherWords] = partition(phrase.words, ({ mask }) => (mask & keyMask) !== 0);
    const nameMatches = index.nameMatcher.findMatches({
      keyWords,
      otherWords,
      getVariants: ({ mask }) => listVariants(mask),
      isAccepted: (nameId, mask, percent) =>
        (mask & keyMask) === keyMask || (isPartialAccepted && isNameCovered(nameId, percent)),
      getPriority,
      maxCount:
        phrase === phrases[0] && keyWords.length <= MAX_CHAIN_WORD_COUNT ? MAX_SUBJECT_NAME_COUNT : MAX_NAME_COUNT,
    });
    return nameMatches.map((nameMatch) => createMatch(index, phrase, nameMatch));
  }

  // A first phrase that is only a kind, as in «صيدلية في العليا», is matched by kind and not by name.
  const namePhrases = phrases.length > 1 && phrases[0].headMask === phrases[0].mask ? phrases.slice(1) : phrases;
  const matchLists = namePhrases.map((phrase) => matchPhrase(phrase, true));
  const mayBeOneName = !query.hasPreposition && !query.postcodeMask && words.length <= MAX_SPANNING_WORD_COUNT;
  if (mayBeOneName && phrases[0].mask !== query.mask) matchLists.push(matchPhrase(createSpanningPhrase(query), false));
  return ([] as Match[]).concat(...matchLists);
}
