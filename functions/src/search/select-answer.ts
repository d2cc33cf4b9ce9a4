import { maxBy, minBy } from 'es-toolkit';
import { PROMINENCE } from '../dataset/place-files';
import { FULL_COVERAGE } from './match-phrases';
import { isAddressKind, WEAK_WEIGHT } from './name-words';
import { getWeight, type ParsedQuery } from './parse-query';
import { getKind, type PlaceIndex } from './place-index';
import type { Candidate } from './rank-candidates';
import { PRODUCT_STEMS } from './vocabulary/synonyms';

export interface Answer {
  /** The candidates that are relevant enough to list, one for each place. */
  places: Candidate[];
  mostRelevant: Candidate;
  /** The one place that the query names, if it names one. */
  namedPlace: Candidate | null;
  isApproximate: boolean;
}

/** The lowest score that is listed, as a fraction of the best. It admits prefixes and transliterations, but no typos. */
const MIN_SCORE_RATIO = 0.88;
/** The same where the best candidate has an anchor. It admits the places that are about as near to that anchor. */
const MIN_ANCHORED_SCORE_RATIO = 0.93;
/** A place is listed when its relevance is within this of the best, or above `ALWAYS_LISTED_RELEVANCE`. */
const RELEVANCE_MARGIN = 0.25;
const ALWAYS_LISTED_RELEVANCE = 1.05;
const TIE_MARGIN = 0.02;
const MIN_NAMED_COVERAGE = 0.7;
const MIN_PROMINENT_NAMED_COVERAGE = 0.45;

export function isAnchored({ match }: Candidate): boolean {
  return match.mask !== match.subject.mask;
}

/** True when the subject's words describe a need («مطعم بيتزا») and contain no name. */
function isGeneric({ words }: ParsedQuery, { match }: Candidate): boolean {
  const subjectWords = words.filter(({ mask }) => mask & match.subject.mask);
  return subjectWords.every(({ isHead, stem, weight }) => isHead || weight <= WEAK_WEIGHT || PRODUCT_STEMS.has(stem));
}

function isNamed(query: ParsedQuery, candidate: Candidate): boolean {
  const { coverage, coreCoverage, prominence } = candidate.match.subject;
  if (isGeneric(query, candidate)) return prominence >= PROMINENCE.wellKnown && coverage >= FULL_COVERAGE;
  if (isAnchored(candidate) || query.phrases.length > 1) return true;
  const mayBeShortened = prominence >= PROMINENCE.notable && candidate.match.looseMask === 0;
  return coreCoverage >= (mayBeShortened ? MIN_PROMINENT_NAMED_COVERAGE : MIN_NAMED_COVERAGE);
}

/** Of places that the query names equally, such as the branches of a chain, it means the nearest. */
function findNearestEquivalent(index: PlaceIndex, candidates: Candidate[], best: Candidate): Candidate {
  const { subject, mask, townMask, score } = best.match;
  const isLocated = (mask & ~townMask) !== subject.mask;
  const kind = getKind(index, best.placeId);
  const mayBeBranch = subject.prominence < PROMINENCE.wellKnown && !isAddressKind(kind);
  const isEquivalent = ({ placeId, relevance, match }: Candidate): boolean => {
    if (isLocated && match.score < score) return false;
    const isBranch =
      mayBeBranch &&
      getKind(index, placeId) === kind &&
      match.subject.coreCoverage >= subject.coreCoverage - TIE_MARGIN;
    return isBranch || relevance >= best.relevance - TIE_MARGIN;
  };
  return minBy(candidates.filter(isEquivalent), ({ distanceM }) => distanceM) ?? best;
}

function listRelevant(index: PlaceIndex, query: ParsedQuery, candidates: Candidate[], best: Candidate): Candidate[] {
  const { subject: bestSubject, score: bestScore } = best.match;
  const minScore = bestScore * (isAnchored(best) ? MIN_ANCHORED_SCORE_RATIO : MIN_SCORE_RATIO);
  const minRelevance = Math.min(best.relevance - RELEVANCE_MARGIN, ALWAYS_LISTED_RELEVANCE);
  const isNeed =
    isGeneric(query, best) &&
    query.words.some(({ stem }) => PRODUCT_STEMS.has(stem)) &&
    !isAddressKind(getKind(index, best.placeId));

  function isListed({ placeId, relevance, match, crossStreetId }: Candidate): boolean {
    if (match.score < minScore || relevance < minRelevance) return false;
    if (best.crossStreetId !== undefined) return crossStreetId !== undefined;
    if (isNeed) return !isAddressKind(getKind(index, placeId));
    // «مسجد قباء» names one mosque, and does not ask for every mosque in the district of that name.
    const usesNameAsAnchor = (match.mask & ~match.subject.mask & bestSubject.mask) !== 0;
    return !usesNameAsAnchor || bestSubject.coreCoverage < MIN_NAMED_COVERAGE;
  }

  const candidatesByPlace = new Map<number, Candidate>();
  for (const candidate of candidates.filter(isListed)) {
    const { placeId, relevance } = candidate;
    if (relevance > (candidatesByPlace.get(placeId)?.relevance ?? 0)) candidatesByPlace.set(placeId, candidate);
  }
  return [...candidatesByPlace.values()];
}

function isApproximate(query: ParsedQuery, { match }: Candidate): boolean {
  const unmatchedWeight = getWeight(query.words, ~(match.mask | query.postcodeMask));
  return (
    query.isRespelled ||
    match.looseMask !== 0 ||
    unmatchedWeight > WEAK_WEIGHT ||
    match.subject.mask === query.postcodeMask
  );
}

/** Returns null when there are no `candidates`. */
export function selectAnswer(index: PlaceIndex, query: ParsedQuery, candidates: Candidate[]): Answer | null {
  const mostRelevant = maxBy(candidates, ({ relevance }) => relevance);
  if (!mostRelevant) return null;
  const places = listRelevant(index, query, candidates, mostRelevant);
  return {
    places,
    mostRelevant,
    namedPlace: isNamed(query, mostRelevant) ? findNearestEquivalent(index, places, mostRelevant) : null,
    isApproximate: isApproximate(query, mostRelevant),
  };
}
