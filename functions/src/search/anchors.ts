import type { LatLng } from '@darbak/core/geo';
import { clamp, uniqBy } from 'es-toolkit';
import { PROMINENCE } from '../dataset/place-files';
import { groupIntoMap } from '../group-into-map';
import { FULL_COVERAGE, type Match } from './match-phrases';
import { isAddressKind } from './name-words';
import { getWeight, type ParsedQuery, type WordMask } from './parse-query';
import { getKind, type PlaceIndex } from './place-index';
import { isChainHint } from './subjects';

/** Something that the query may name in order to say where. A `place` is an exit or a landmark. */
export interface Anchor {
  type: 'street' | 'place' | 'district' | 'town' | 'city';
  /** Undefined for a town or a city. */
  placeId: number | undefined;
  /** Unused for a street, which is measured at all of its points. */
  centre: LatLng;
  mask: WordMask;
  looseMask: WordMask;
  score: number;
  /** A place within this distance is at the anchor. */
  radiusM: number;
  /** A place up to this much farther is near the anchor. */
  marginM: number;
}

const MIN_CORE_COVERAGE = 0.45;
/** Of the anchors for the same words, one with less than this fraction of the best score is dropped. */
const MIN_SCORE_RATIO = 0.78;
/** These two bound the cost of a query. */
const MAX_SAME_WORDS_COUNT = 6;
const MAX_ANCHOR_COUNT = 10;

const POSTCODE_RADIUS_M = 2000;
/** A town's name counts for more as part of a place's name («أمانة جدة») than as its location. */
const TOWN_QUALITY = 0.9;
const TOWN_MARGIN_M = 9000;
const EXTENTS = {
  street: { minRadiusM: 150, maxRadiusM: 150, marginM: 900 },
  place: { minRadiusM: 600, maxRadiusM: 3000, marginM: 2000 },
  district: { minRadiusM: 1300, maxRadiusM: 3000, marginM: 3500 },
};

/** An anchor scores in full when the query has all of its name and it is as prominent as a district. */
function getAnchorScore({ score, coreCoverage, prominence }: Match): number {
  return score * (0.65 + 0.2 * coreCoverage + 0.15 * Math.min(1, prominence / PROMINENCE.district));
}

function canBeAnchor(index: PlaceIndex, query: ParsedQuery, match: Match): boolean {
  const { placeId, phrase, mask, coreCoverage, kindFit, prominence } = match;
  if (coreCoverage < MIN_CORE_COVERAGE || mask === query.mask || isChainHint(query, match)) return false;
  if (query.towns.some((town) => town.mask === mask)) return false;
  const isFirstPhrase = phrase === query.phrases[0];
  // In «مطعم العليا» the head describes what is sought. In «حي العليا» it describes the anchor.
  const isHeadOfAnchor =
    (mask | phrase.headMask) === phrase.mask && (!isFirstPhrase || isAddressKind(phrase.head?.kinds[0]));
  // «الجامعة» and «الشاطئ» are also the whole names of districts.
  const isDistrictName = phrase.headMask === phrase.mask && getKind(index, placeId) === 'district';
  if (isHeadOfAnchor && kindFit === 0 && !isDistrictName) return false;

  if (!isAddressKind(getKind(index, placeId))) {
    return prominence >= PROMINENCE.wellKnown || (!isFirstPhrase && mask === phrase.mask);
  }
  // Almost any word is the name of some side street, so one counts only where the query sets it apart.
  return prominence >= PROMINENCE.notable || query.phrases.length > 1 || query.isJunction;
}

function createAnchor(index: PlaceIndex, query: ParsedQuery, match: Match): Anchor {
  const { placeId, mask, looseMask } = match;
  const kind = getKind(index, placeId);
  const type = kind === 'street' || kind === 'district' ? kind : 'place';
  const { minRadiusM, maxRadiusM, marginM } = EXTENTS[type];
  const radiusM =
    mask === query.postcodeMask ? POSTCODE_RADIUS_M : clamp(index.table.placeRadiusM[placeId], minRadiusM, maxRadiusM);
  const centre = index.locations.getPoint(index.table.placeFirstPoint[placeId]);
  return { type, placeId, centre, mask, looseMask, score: getAnchorScore(match), radiusM, marginM };
}

function listTownAnchors({ towns, words }: ParsedQuery): Anchor[] {
  return towns.map(({ town: { type, centre, radiusM }, mask }) => {
    const score = TOWN_QUALITY * getWeight(words, mask);
    return { type, placeId: undefined, centre, mask, looseMask: 0, score, radiusM, marginM: TOWN_MARGIN_M };
  });
}

/** `group` holds the matches of one set of words, best first. */
function selectLikeliest(index: PlaceIndex, query: ParsedQuery, group: Match[]): Match[] {
  const isStreet = ({ placeId }: Match): boolean => getKind(index, placeId) === 'street';
  const hasWholeName = (minProminence: number): boolean =>
    group.some((match) => match.prominence >= minProminence && match.coverage >= FULL_COVERAGE && !isStreet(match));

  let likely = group.filter((match) => getAnchorScore(match) >= MIN_SCORE_RATIO * getAnchorScore(group[0]));
  if (hasWholeName(PROMINENCE.wellKnown)) likely = likely.filter(({ prominence }) => prominence >= PROMINENCE.district);
  if (hasWholeName(PROMINENCE.landmark)) {
    // «مواقف المطار» does not mean the road of that name, and «جنب الحرم» does not mean the district either.
    likely = likely.filter((match) =>
      query.hasPreposition ? match.prominence === PROMINENCE.landmark : !isStreet(match),
    );
  }
  return uniqBy(likely, ({ placeId }) => placeId).slice(0, MAX_SAME_WORDS_COUNT);
}

/** Returns the likeliest anchors among `matches`, and the towns that the query names. */
export function listAnchors(index: PlaceIndex, query: ParsedQuery, matches: Match[]): Anchor[] {
  const anchorMatches = matches
    .filter((match) => canBeAnchor(index, query, match))
    .sort((first, second) => getAnchorScore(second) - getAnchorScore(first));
  return [...groupIntoMap(anchorMatches, ({ mask }) => mask).values()]
    .flatMap((group) => selectLikeliest(index, query, group))
    .filter(({ mask }, position) => position < MAX_ANCHOR_COUNT || mask === query.postcodeMask)
    .map((match) => createAnchor(index, query, match))
    .concat(listTownAnchors(query));
}
