import { partition } from 'es-toolkit';
import { PROMINENCE } from '../dataset/place-files';
import { FULL_COVERAGE, getMatchPriority, type Match } from './match-phrases';
import { isAddressKind, isDescription } from './name-words';
import type { ParsedQuery, WordMask } from './parse-query';
import { getKind, type PlaceIndex } from './place-index';

/** The share of its score that a place keeps when it is not of the kind that the query asks for. */
const WRONG_KIND_FACTOR = 0.6;
const WRONG_ADDRESS_KIND_FACTOR = 0.35;
/** A branch wins only when it is at the address, and not merely near it. */
const CHAIN_HINT_FACTOR = 0.2;
const MIN_WRONG_KIND_COVERAGE = 0.5;
/** Admits «النسيم» for «النسيم الشرقي». */
const MIN_DISTRICT_COVERAGE = 0.45;
/** These two bound the number of matches that are measured against the anchors. */
const MAX_PARTIAL_COUNT = 200;
const MAX_PARTIAL_STREET_COUNT = 12;

/**
 * Returns the words of which a subject must match one. In «صيدلية في العليا» and «النهدي حراء» they are the leading kind
 * or chain, because the district or street itself is no answer.
 */
function getSoughtMask({ phrases, postcodeMask, mask: queryMask }: ParsedQuery, matches: Match[]): WordMask {
  const [{ head, headMask, mask, words }] = phrases;
  if (phrases.length > 2 || postcodeMask || isAddressKind(head?.kinds[0])) return queryMask;
  if (headMask === mask) return mask;
  const chain = matches.find(
    (match) => match.mask & words[0].mask && !match.looseMask && match.prominence === PROMINENCE.chain,
  );
  return chain?.mask ?? queryMask;
}

/**
 * «مطعم النخبة» may be mapped as a shop named «النخبة», but is neither «صيدلية النخبة» nor a side street. «مخرج 30» is
 * only an exit.
 */
function isKindContradicted(
  index: PlaceIndex,
  { placeId, kindFit, coverage, coreCoverage, prominence, phrase }: Match,
): boolean {
  if (kindFit === 0 && phrase.head?.kinds[0] === 'exit') return true;
  if (kindFit > 0 || isAddressKind(phrase.head?.kinds[0]) || prominence >= PROMINENCE.district) return false;
  return (
    isAddressKind(getKind(index, placeId)) ||
    coverage < FULL_COVERAGE * coreCoverage ||
    coreCoverage < MIN_WRONG_KIND_COVERAGE
  );
}

function penalizeWrongKind(index: PlaceIndex, match: Match): Match {
  if (match.kindFit > 0) return match;
  const isAddressForPlace = isAddressKind(getKind(index, match.placeId)) && !isAddressKind(match.phrase.head?.kinds[0]);
  return { ...match, score: match.score * (isAddressForPlace ? WRONG_ADDRESS_KIND_FACTOR : WRONG_KIND_FACTOR) };
}

/** Returns the sets of words that are at least `minCoverage` of a district's name. */
function listDistrictMasks(index: PlaceIndex, matches: Match[], minCoverage: number): Set<WordMask> {
  const isDistrictName = ({ placeId, coreCoverage, looseMask }: Match): boolean =>
    coreCoverage >= minCoverage && !looseMask && getKind(index, placeId) === 'district';
  return new Set(matches.filter(isDistrictName).map(({ mask }) => mask));
}

/** «مستشفى النسيم» asks for a hospital in that district, and not for a clinic that has the district in its name. */
function isRelatedKindInDistrict(
  { mask, kindFit, coreCoverage, phrase }: Match,
  districtMasks: Set<WordMask>,
): boolean {
  return kindFit > 0 && kindFit < 1 && coreCoverage < FULL_COVERAGE && districtMasks.has(mask & ~phrase.headMask);
}

/** In a longer query, the bare name of a district or town means that area, and not a shop or street named after it. */
function dropAreaNamesakes(index: PlaceIndex, { towns, isJunction }: ParsedQuery, matches: Match[]): Match[] {
  const districtMasks = listDistrictMasks(index, matches, FULL_COVERAGE);
  return matches.filter(({ placeId, mask, prominence }) => {
    const isStreet = getKind(index, placeId) === 'street';
    if (isStreet && isJunction) return true;
    if (towns.some((town) => town.mask === mask)) return false;
    return !districtMasks.has(mask) || (!isStreet && prominence >= PROMINENCE.notable);
  });
}

/** In «برج العليا» and «باب السلام», the first word is no name, although some side street or shop is called that. */
function isDescriptiveMatch({ phrase, mask, prominence, coverage }: Match): boolean {
  const matchedWords = phrase.words.filter((word) => word.mask & mask);
  const isNickname = prominence >= PROMINENCE.wellKnown && coverage >= FULL_COVERAGE;
  return phrase.head === null && !isNickname && isDescription(matchedWords);
}

/** True for a chain that an address mentions as a direction: «حي السلامة شارع صاري جنب النهدي». */
export function isChainHint({ phrases, hasPreposition }: ParsedQuery, { prominence }: Match): boolean {
  return hasPreposition && prominence === PROMINENCE.chain && isAddressKind(phrases[0].head?.kinds[0]);
}

/** Keeps, for each place and set of words, the match of its best name, and of those the best `count`. */
function selectBest(matches: Match[], count: number): Match[] {
  const getPriority = ({ score, coverage, prominence }: Match): number => getMatchPriority(score, coverage, prominence);
  const masksByPlace = new Map<number, WordMask>();
  const selected: Match[] = [];
  for (const match of matches.sort((first, second) => getPriority(second) - getPriority(first))) {
    const selectedMask = masksByPlace.get(match.placeId) ?? 0;
    if ((match.mask & ~selectedMask) === 0) continue;
    masksByPlace.set(match.placeId, selectedMask | match.mask);
    if (selected.push(match) === count) break;
  }
  return selected;
}

/** Returns the matches that may be what is sought, as opposed to where it is. */
export function listSubjects(index: PlaceIndex, query: ParsedQuery, matches: Match[]): Match[] {
  const soughtMask = getSoughtMask(query, matches);
  const districtMasks = listDistrictMasks(index, matches, MIN_DISTRICT_COVERAGE);
  const subjects = matches
    .filter((match) => match.mask & soughtMask && !isKindContradicted(index, match))
    .filter((match) => !isRelatedKindInDistrict(match, districtMasks))
    .map((match) => penalizeWrongKind(index, match))
    .map((match) => (isChainHint(query, match) ? { ...match, score: match.score * CHAIN_HINT_FACTOR } : match));
  const [complete, partial] = partition(subjects, ({ mask }) => mask === query.mask);
  const [streets, places] = partition(
    dropAreaNamesakes(index, query, partial).filter((match) => !isDescriptiveMatch(match)),
    ({ placeId }) => getKind(index, placeId) === 'street',
  );
  // The many namesakes of a later street must not displace the first, which is the subject of a junction.
  const [firstStreets, laterStreets] = partition(streets, ({ phrase }) => phrase === query.phrases[0]);
  return complete.concat(
    selectBest(firstStreets, MAX_PARTIAL_STREET_COUNT),
    selectBest(laterStreets, MAX_PARTIAL_STREET_COUNT),
    selectBest(places, MAX_PARTIAL_COUNT),
  );
}
