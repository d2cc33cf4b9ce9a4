import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { PLACE_KINDS, type PlaceKind } from '@darbak/core/place-kinds';
import { orderBy, uniq } from 'es-toolkit';
import { measureOutline, type Outline } from '@functions/dataset/place-outline';
import { createPointIndex } from '@functions/dataset/place-point-index';
import type { RegionElements, Tags } from '../osm/elements';
import { listNames } from '../osm/names';
import { getAddressKey } from './parsed-names';
import { getPlaceKind } from './place-tags';
import { refineKind } from './refine-kind';

/** A place as one OpenStreetMap element describes it. An unnamed place has no `names`. */
export interface Candidate extends LatLng {
  providerId: string;
  kind: PlaceKind;
  tags: Tags;
  names: string[];
  outline: Outline;
  sizeM: number;
}

const UNNAMED_DUPLICATE_DISTANCE_M = 40;
const NAMED_DUPLICATE_DISTANCE_M = 100;
/** These places are large even when the map has only a point for them. */
const DUPLICATE_DISTANCES_M: Partial<Record<PlaceKind, number>> = {
  district: 3000,
  airport: 3000,
  university: 1500,
  mall: 300,
  hospital: 300,
};

function createCandidate(providerId: string, tags: Tags, outline: Outline): Candidate[] {
  const kind = getPlaceKind(tags);
  if (kind === null) return [];
  const { centre, sizeM } = measureOutline(outline);
  const names = listNames(tags);
  return [{ providerId, kind: refineKind(kind, names), tags, names, outline, sizeM, ...centre }];
}

function getDuplicateDistanceM(kept: Candidate, other: Candidate): number {
  if (other.names.length === 0) return UNNAMED_DUPLICATE_DISTANCE_M;
  return Math.max(DUPLICATE_DISTANCES_M[kept.kind] ?? NAMED_DUPLICATE_DISTANCE_M, kept.sizeM / 2);
}

function isDuplicate(kept: Candidate, other: Candidate): boolean {
  if (getDistanceM(kept, other) > getDuplicateDistanceM(kept, other)) return false;
  if (other.names.length === 0) return kept.kind === other.kind;
  const isMedical = [kept, other].every(({ kind }) => PLACE_KINDS[kind].category === 'hospital');
  if (kept.kind !== other.kind && other.kind !== 'location' && !isMedical) return false;
  return kept.names.map(getAddressKey).includes(getAddressKey(other.names[0]));
}

/** Of each set of duplicates, the named, classified and largest one stays, and takes the names of the others. */
function mergeDuplicates(candidates: Candidate[]): Candidate[] {
  const findNearby = createPointIndex(candidates);
  const remaining = new Set(
    orderBy(
      candidates,
      [({ names }) => names.length > 0, ({ kind }) => kind !== 'location', ({ sizeM }) => sizeM],
      ['desc'],
    ),
  );
  const merged: Candidate[] = [];
  for (const kept of remaining) {
    remaining.delete(kept);
    const duplicates = findNearby(kept, getDuplicateDistanceM(kept, kept)).filter(
      (other) => remaining.has(other) && isDuplicate(kept, other),
    );
    duplicates.forEach((duplicate) => remaining.delete(duplicate));
    merged.push({ ...kept, names: uniq([kept, ...duplicates].flatMap(({ names }) => names)) });
  }
  return merged;
}

export function listCandidates({ nodes, ways, areas }: RegionElements): Candidate[] {
  return mergeDuplicates([
    ...nodes.flatMap((node) => createCandidate(`node/${node.id}`, node.tags, [[node]])),
    ...ways.flatMap((way) => createCandidate(`way/${way.id}`, way.tags, [way.nodes])),
    ...areas.flatMap((area) => createCandidate(`relation/${area.id}`, area.tags, area.outerWays)),
  ]);
}
