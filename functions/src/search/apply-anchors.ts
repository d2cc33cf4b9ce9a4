import type { Anchor } from './anchors';
import type { Match } from './match-phrases';
import { WEAK_WEIGHT } from './name-words';
import { getMask, getWeight, type ParsedQuery, type WordMask } from './parse-query';
import { getKind, type PlaceIndex } from './place-index';
import type { NearestPoint } from './place-locations';

/** A subject together with the anchors that it lies near. The masks and `score` include theirs. */
export interface AnchoredMatch {
  subject: Match;
  mask: WordMask;
  looseMask: WordMask;
  /** The words that a town or a city accounts for. */
  townMask: WordMask;
  score: number;
  /** The point that the anchors select, or null when any point of a street will do. */
  pointId: number | null;
  crossStreetId: number | undefined;
}

type SubjectType = 'street' | 'district' | 'place';

/** What each type of subject can be located by. A precise anchor comes first, because it fixes a street's point. */
const ANCHOR_STAGES: Record<SubjectType, Anchor['type'][][]> = {
  street: [['street', 'place'], ['district'], ['town', 'city']],
  district: [['district', 'town', 'city']],
  place: [['street', 'place', 'district', 'town', 'city']],
};
/** The share of an anchor's score that a place gets at the anchor's edge, and at the end of its margin. */
const EDGE_FACTOR = 0.95;
const MARGIN_FACTOR = 0.45;
const DISTRICT_NAMESAKE_FACTOR = 0.9;
const RELAXED_MARGIN_SCALE = 3;
const MAX_CROSSING_GAP_M = 300;

function isTown({ type }: Anchor): boolean {
  return type === 'town' || type === 'city';
}

function getProximityFactor(anchor: Anchor, distanceM: number, marginM: number): number {
  const { radiusM } = anchor;
  const isUniform = isTown(anchor) || anchor.type === 'street';
  if (distanceM <= radiusM) return isUniform ? 1 : 1 - ((1 - EDGE_FACTOR) * distanceM) / radiusM;
  return distanceM > radiusM + marginM
    ? 0
    : EDGE_FACTOR - ((EDGE_FACTOR - MARGIN_FACTOR) * (distanceM - radiusM)) / marginM;
}

/** Credits subjects with the remaining words of a query, where those name something near them. */
export class AnchorApplier {
  private readonly stages: Record<SubjectType, Anchor[][]>;
  /** The words that only one name can account for. Two may share a title, as in «تقاطع الملك فهد والملك عبدالله». */
  private readonly exclusiveMask: WordMask;
  private readonly districtMasks: Set<WordMask>;
  private readonly marginScale: number;

  constructor(
    private readonly index: PlaceIndex,
    private readonly query: ParsedQuery,
    anchors: Anchor[],
    isRelaxed: boolean,
  ) {
    const listStages = (subjectType: SubjectType): Anchor[][] =>
      ANCHOR_STAGES[subjectType].map((types) => anchors.filter(({ type }) => types.includes(type)));
    this.stages = { street: listStages('street'), district: listStages('district'), place: listStages('place') };
    this.exclusiveMask = getMask(query.words.filter(({ weight, isHead }) => weight > WEAK_WEIGHT && !isHead));
    this.districtMasks = new Set(
      anchors.filter(({ type }) => type === 'district').map(({ mask }) => mask & this.exclusiveMask),
    );
    this.marginScale = isRelaxed ? RELAXED_MARGIN_SCALE : 1;
  }

  applyAnchors(subject: Match): AnchoredMatch {
    const { placeId, mask, looseMask, score } = subject;
    const kind = getKind(this.index, placeId);
    const pointId = kind === 'street' ? null : this.index.table.placeFirstPoint[placeId];
    const match: AnchoredMatch = { subject, mask, looseMask, townMask: 0, score, pointId, crossStreetId: undefined };
    for (const stage of this.stages[kind === 'street' || kind === 'district' ? kind : 'place']) {
      let isExtended = true;
      while (isExtended && match.mask !== this.query.mask) isExtended = this.addBestAnchor(match, stage);
    }
    return match;
  }

  private isApplicable({ mask, subject, pointId }: AnchoredMatch, anchor: Anchor): boolean {
    if ((anchor.mask & ~mask) === 0 || anchor.mask & mask & this.exclusiveMask) return false;
    // A landmark or a cross street follows what it locates. A district may also precede it.
    if (anchor.type === 'place') return anchor.mask > subject.mask;
    if (anchor.type !== 'street' || pointId !== null) return true;
    return anchor.mask > subject.mask && !this.isDistrictNamesake(anchor);
  }

  /** In «شارع سدير السويدي» and «دانكن الروضة», the second name is the district rather than the street of that name. */
  private isDistrictNamesake({ type, mask }: Anchor): boolean {
    return type === 'street' && !this.query.isJunction && this.districtMasks.has(mask & this.exclusiveMask);
  }

  private findNearestPoint({ subject, pointId }: AnchoredMatch, anchor: Anchor): NearestPoint | null {
    const { locations } = this.index;
    const maxDistanceM = anchor.radiusM + anchor.marginM * this.marginScale;
    if (anchor.type !== 'street' || anchor.placeId === undefined) {
      if (pointId === null) return locations.findNearestPoint(subject.placeId, anchor.centre, maxDistanceM);
      return { pointId, distanceM: locations.getPointDistanceM(pointId, anchor.centre) };
    }
    if (pointId === null) return locations.findClosestApproach(subject.placeId, anchor.placeId, MAX_CROSSING_GAP_M);
    return {
      pointId,
      distanceM: locations.findNearestPoint(anchor.placeId, locations.getPoint(pointId), maxDistanceM).distanceM,
    };
  }

  /** Adds the one of `anchors` that raises the score most, and returns false when there is none. */
  private addBestAnchor(match: AnchoredMatch, anchors: Anchor[]): boolean {
    const { words, isJunction } = this.query;
    let best: { anchor: Anchor; gain: number; pointId: number | null; distanceM: number } | null = null;
    for (const anchor of anchors) {
      if (anchor.score <= (best?.gain ?? 0) || !this.isApplicable(match, anchor)) continue;
      // An address often repeats its street or district in the other script.
      const isRepeated = anchor.placeId === match.subject.placeId;
      const nearest = isRepeated ? { pointId: match.pointId, distanceM: 0 } : this.findNearestPoint(match, anchor);
      const factor = nearest ? getProximityFactor(anchor, nearest.distanceM, anchor.marginM * this.marginScale) : 0;
      if (!nearest || factor === 0) continue;
      const sharedWeight = anchor.mask & match.mask ? getWeight(words, anchor.mask & match.mask) : 0;
      const gain =
        (anchor.score - sharedWeight) * factor * (this.isDistrictNamesake(anchor) ? DISTRICT_NAMESAKE_FACTOR : 1);
      if (gain > (best?.gain ?? 0)) best = { anchor, gain, pointId: nearest.pointId, distanceM: nearest.distanceM };
    }
    if (best === null) return false;

    const { anchor, gain, pointId, distanceM } = best;
    if (isJunction && anchor.type === 'street' && pointId !== match.pointId) match.crossStreetId = anchor.placeId;
    if (anchor.type !== 'city') match.pointId = pointId;
    if (isTown(anchor)) match.townMask |= anchor.mask;
    match.mask |= anchor.mask;
    match.looseMask |= distanceM > anchor.radiusM + anchor.marginM ? anchor.mask : anchor.looseMask;
    match.score += gain;
    return true;
  }
}
