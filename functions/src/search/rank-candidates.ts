import type { LatLng } from '@darbak/core/geo';
import { PROMINENCE } from '../dataset/place-files';
import { listAnchors } from './anchors';
import { AnchorApplier, type AnchoredMatch } from './apply-anchors';
import { listKindMatches } from './kind-matches';
import { FULL_COVERAGE, isExactMatch, matchPhrases, type Match } from './match-phrases';
import { isDescription, WEAK_WEIGHT } from './name-words';
import { getWeight, type ParsedQuery, type WordMask } from './parse-query';
import { getKind, type LocatedPlace, type PlaceIndex } from './place-index';
import { listSubjects } from './subjects';

export interface SearchScope {
  origin: LatLng;
  /** A place beyond this distance from `origin` is less relevant. */
  radiusM: number;
  isIncluded(placeId: number): boolean;
}

/** A second pass, which looks farther from each anchor. */
interface Relaxation {
  /** The words that may have a typo although the index knows them. */
  typoMask: WordMask;
}

/** A possible answer to a query. */
export interface Candidate extends LocatedPlace {
  match: AnchoredMatch;
  distanceM: number;
  /** The match's score as a fraction of the best score, plus the bonuses and penalties below. */
  relevance: number;
}

/** A match with less than this fraction of the best score is not a candidate. */
const MIN_SCORE_RATIO = 0.7;
/** A match that leaves words unexplained must account for this share of its phrase. */
const MIN_PHRASE_SHARE = 0.45;
const MIN_CORRECTED_COVERAGE = 0.4;
const COVERAGE_BONUS = 0.25;
const PROMINENCE_BONUS = 0.25;
/** Streets are named after people and places, so a street is the least likely meaning of a bare name. */
const STREET_PENALTY = 0.06;
const BEYOND_RADIUS_PENALTY = 0.2;
const LANDMARK_BEYOND_RADIUS_PENALTY = 0.1;
/** A longer query is not searched a second time, which bounds its cost. */
const MAX_RELAXED_WORD_COUNT = 4;

/** True when every word but the head needs a corrected spelling, and even then is a small part of an ordinary name. */
function isWeakCorrection({ mask, looseMask, coreCoverage, prominence, phrase }: Match): boolean {
  const isAllCorrected = looseMask !== 0 && (mask & ~phrase.headMask & ~looseMask) === 0;
  return isAllCorrected && coreCoverage < MIN_CORRECTED_COVERAGE && prominence < PROMINENCE.notable;
}

/** Nonsense always resembles some name in part, so a partial match must be spelled exactly or be prominent. */
function isPlausible(query: ParsedQuery, { subject, mask, looseMask }: AnchoredMatch): boolean {
  if (isWeakCorrection(subject)) return false;
  if (mask === query.mask) return true;
  if (subject.mask === subject.phrase.headMask) return mask !== subject.mask;
  const { words, mask: phraseMask, headMask } = subject.phrase;
  if ((mask & phraseMask) === phraseMask) return true;
  const matchedWords = words.filter((word) => word.mask & mask);
  const isWellKnownName = subject.prominence >= PROMINENCE.wellKnown && subject.coverage >= FULL_COVERAGE && !looseMask;
  // «جامعة الإمام» is a name, but «الميقات» alone is not the one in «ميقات الجحفة».
  if (isDescription(matchedWords)) return isWellKnownName && matchedWords.length > 1;
  if (isWellKnownName) return true;
  return (
    (isExactMatch(subject) || subject.prominence >= PROMINENCE.notable) &&
    getWeight(words, mask & ~looseMask & ~headMask) > WEAK_WEIGHT &&
    getWeight(words, mask) >= MIN_PHRASE_SHARE * getWeight(words, phraseMask)
  );
}

/** A place beyond the radius is an answer only when it is well known, located by the query, or named in full. */
function isInScope(index: PlaceIndex, query: ParsedQuery, scope: SearchScope, match: AnchoredMatch): boolean {
  const { subject, mask, pointId } = match;
  if (pointId === null || index.locations.getPointDistanceM(pointId, scope.origin) <= scope.radiusM) return true;
  if (subject.prominence >= PROMINENCE.wellKnown || mask !== subject.mask) return true;
  return mask === query.mask && !subject.looseMask && !isDescription(query.words);
}

function isWholeName(query: ParsedQuery, { mask, looseMask, coverage, kindFit }: Match): boolean {
  const hasLocation = query.phrases.length > 1 || query.towns.length > 0 || query.isJunction;
  return !hasLocation && mask === query.mask && looseMask === 0 && kindFit === 1 && coverage >= FULL_COVERAGE;
}

/** The name of a chain is spelled as intended: «ساكو» is no typo of «ساسكو». */
function getTypoMask(query: ParsedQuery, matches: AnchoredMatch[]): WordMask {
  const chain = matches.find(({ subject }) => subject.prominence === PROMINENCE.chain && isExactMatch(subject));
  return query.mask & ~(chain?.subject.mask ?? 0);
}

function listMatches(
  index: PlaceIndex,
  query: ParsedQuery,
  scope: SearchScope,
  relaxation: Relaxation | null,
): AnchoredMatch[] {
  const matches = matchPhrases(index, query, scope.origin, relaxation?.typoMask ?? 0);
  // «مسجد قباء» names one mosque, and does not ask for every mosque in the district of that name.
  const anchors = matches.some((match) => isWholeName(query, match)) ? [] : listAnchors(index, query, matches);
  const applier = new AnchorApplier(index, query, anchors, relaxation !== null);
  return listSubjects(index, query, matches)
    .concat(listKindMatches(index, query, anchors, scope.origin))
    .filter(({ placeId }) => scope.isIncluded(placeId))
    .map((subject) => applier.applyAnchors(subject))
    .filter((match) => isPlausible(query, match) && isInScope(index, query, scope, match));
}

function getNameBonus(index: PlaceIndex, { subject }: AnchoredMatch): number {
  const { placeId, coverage, coreCoverage, prominence, phrase } = subject;
  // «مستشفى أرامكو» is well known, but not as «أرامكو».
  const headShare = coreCoverage > 0 ? Math.min(1, coverage / coreCoverage) : 1;
  const isBareStreet = phrase.head === null && getKind(index, placeId) === 'street';
  return (
    COVERAGE_BONUS * coverage + PROMINENCE_BONUS * prominence * headShare ** 2 - (isBareStreet ? STREET_PENALTY : 0)
  );
}

function getBeyondRadiusPenalty({ prominence }: Match): number {
  return prominence === PROMINENCE.landmark ? LANDMARK_BEYOND_RADIUS_PENALTY : BEYOND_RADIUS_PENALTY;
}

/** Scores the places that `query` may mean. A place can appear more than once. */
export function rankCandidates(index: PlaceIndex, query: ParsedQuery, scope: SearchScope): Candidate[] {
  if (query.phrases.length === 0) return [];
  let matches = listMatches(index, query, scope, null);
  const isShort = query.words.length <= MAX_RELAXED_WORD_COUNT && query.phrases.length <= 2;
  if (isShort && !matches.some(({ mask }) => (mask | query.postcodeMask) === query.mask)) {
    matches = listMatches(index, query, scope, { typoMask: getTypoMask(query, matches) });
  }

  const isTownName = query.towns.some(({ mask }) => mask === query.mask);
  const bestScore = matches.reduce((best, { score }) => Math.max(best, score), 0);
  return matches
    .filter(({ score }) => score >= MIN_SCORE_RATIO * bestScore)
    .map((match) => {
      const { placeId } = match.subject;
      const pointId = match.pointId ?? index.locations.findNearestPoint(placeId, scope.origin).pointId;
      const distanceM = index.locations.getPointDistanceM(pointId, scope.origin);
      const distancePenalty = distanceM > scope.radiusM && !isTownName ? getBeyondRadiusPenalty(match.subject) : 0;
      const relevance = match.score / bestScore + getNameBonus(index, match) - distancePenalty;
      return { placeId, pointId, crossStreetId: match.crossStreetId, match, distanceM, relevance };
    });
}
