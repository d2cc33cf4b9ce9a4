import type { LatLng } from '@darbak/core/geo';
import { orderBy, uniq } from 'es-toolkit';
import { PROMINENCE } from '../dataset/place-files';
import type { Anchor } from './anchors';
import type { Match } from './match-phrases';
import { getSoughtKinds, getWeight, type ParsedQuery } from './parse-query';
import { listPlacesOfKinds, type LocatedPlace, type PlaceIndex } from './place-index';
import { selectSmallest } from './select-smallest';

/** The `coverage` of a place that matches by its kind alone. */
const KIND_COVERAGE = 0.5;
/** These two bound the cost of a query such as «مسجد في العليا», whose kind has thousands of places. */
const MAX_ANCHOR_COUNT = 3;
const MAX_PLACES_PER_ANCHOR = 100;
const MAX_STREET_DISTANCE_M = 400;

function selectNearAnchor(
  { locations }: PlaceIndex,
  places: LocatedPlace[],
  anchor: Anchor,
  origin: LatLng,
): LocatedPlace[] {
  const { type, placeId, centre, radiusM } = anchor;
  const selectNearest = (items: LocatedPlace[], target: LatLng): LocatedPlace[] =>
    selectSmallest(items, MAX_PLACES_PER_ANCHOR, ({ pointId }) => locations.getPointDistanceM(pointId, target));
  if (type === 'district' || type === 'place') return selectNearest(places, centre);
  const isNear =
    placeId === undefined
      ? (pointId: number): boolean => locations.getPointDistanceM(pointId, centre) <= radiusM
      : locations.createProximityTest(placeId, MAX_STREET_DISTANCE_M);
  return selectNearest(
    places.filter(({ pointId }) => isNear(pointId)),
    origin,
  );
}

/** Matches the head of the first phrase alone, with the places of its kind that are near the likeliest anchors. */
export function listKindMatches(index: PlaceIndex, query: ParsedQuery, anchors: Anchor[], origin: LatLng): Match[] {
  const [phrase] = query.phrases;
  const kinds = getSoughtKinds(query);
  if (kinds.length === 0 || anchors.length === 0) return [];
  const places = listPlacesOfKinds(index, kinds);
  const nearbyPlaces = orderBy(anchors, ['score'], ['desc'])
    .slice(0, MAX_ANCHOR_COUNT)
    .flatMap((anchor) => selectNearAnchor(index, places, anchor, origin));
  const score = getWeight(phrase.words, phrase.headMask);
  return uniq(nearbyPlaces).map(({ placeId }) => ({
    placeId,
    mask: phrase.headMask,
    looseMask: 0,
    score,
    coverage: KIND_COVERAGE,
    coreCoverage: 0,
    kindFit: 1,
    prominence: PROMINENCE.notable,
    phrase,
  }));
}
