import { getDistanceM, interpolatePoint, type LatLng } from '@darbak/core/geo';
import { minBy } from 'es-toolkit';
import { getCentroid, isRecurringCrawl } from './crawl';
import { NEW_ENTRY, type LearnedPlace, type SmartAlertHistory, type Visit } from './smart-alert-types';
import { STAY_RADIUS_M } from './stay';

export const VISITS_TO_LEARN = 3;
/** Wider than a stay, because the user parks in a different spot each day. */
export const PLACE_RADIUS_M = 200;
/** A car covers about this in the minute between two background locations. */
const APPROXIMATE_RADIUS_M = 700;
/** A place that was picked from the search, such as a campus, can be far from where the user parks. */
const PICKED_RADIUS_M = 1500;
const RECENT_VISIT_COUNT = 10;

type Position = LatLng & { isApproximate?: boolean };

function isWithin(first: Position, second: Position, radiusM: number): boolean {
  return getDistanceM(first, second) <= (first.isApproximate || second.isApproximate ? APPROXIMATE_RADIUS_M : radiusM);
}

/** True when a trip that starts or ends at `position` counts as one from or to `place`. */
export function isNearPlace(place: LearnedPlace, position: LatLng): boolean {
  return getDistanceM(place, position) <= (place.isPicked ? PICKED_RADIUS_M : APPROXIMATE_RADIUS_M);
}

/** Returns the places that the user sees and can edit. */
export function listLearnedPlaces(places: LearnedPlace[]): LearnedPlace[] {
  return places.filter(({ isDeleted, isPicked }) => !isDeleted && !isPicked);
}

export function findPlaceAt(places: LearnedPlace[], position: Position): LearnedPlace | undefined {
  const learnedPlaces = places.filter(({ isPicked }) => !isPicked);
  const nearest = minBy(learnedPlaces, (place) => getDistanceM(place, position));
  return nearest && isWithin(nearest, position, PLACE_RADIUS_M) ? nearest : undefined;
}

/** An approximate visit is grouped by the nearest exact one, so that it cannot join two distinct places. */
function listUnassignedVisitsAt(visits: Visit[], visit: Visit): Visit[] {
  const listAround = (centre: Visit): Visit[] =>
    visits.filter((other) => other.placeId === null && isWithin(other, centre, STAY_RADIUS_M));
  const exactVisits = listAround(visit).filter(({ isApproximate }) => !isApproximate);
  return listAround(minBy(exactVisits, (other) => getDistanceM(other, visit)) ?? visit);
}

function countVisit(place: LearnedPlace, visit: Visit): LearnedPlace {
  const visits = place.visits + 1;
  if (visit.isApproximate) return { ...place, visits };
  return {
    ...place,
    ...interpolatePoint(place, visit, place.isApproximate ? 1 : 1 / visits),
    visits,
    isApproximate: false,
  };
}

function createPlace(id: string, visits: Visit[]): LearnedPlace {
  const exactVisits = visits.filter(({ isApproximate }) => !isApproximate);
  const isApproximate = exactVisits.length === 0;
  const position = getCentroid(isApproximate ? visits : exactVisits);
  const fields = { label: 'other', visits: visits.length, isPicked: false, role: null, vacatedAtMs: 0 } as const;
  return { ...NEW_ENTRY, ...position, ...fields, id, isApproximate };
}

/** Appends a visit, and counts it towards its place or learns a new place from it. */
export function addVisit(history: SmartAlertHistory, visit: Visit, createId: () => string): SmartAlertHistory {
  const place = findPlaceAt(history.places, visit);
  if (place) {
    return {
      ...history,
      visits: [...history.visits, { ...visit, placeId: place.id }],
      places: history.places.map((other) => (other === place ? countVisit(place, visit) : other)),
    };
  }

  const visits = [...history.visits, visit];
  const visitsHere = listUnassignedVisitsAt(visits, visit);
  if (visitsHere.length < VISITS_TO_LEARN || isRecurringCrawl(visitsHere)) return { ...history, visits };
  const id = createId();
  return {
    ...history,
    visits: visits.map((other) => (visitsHere.includes(other) ? { ...other, placeId: id } : other)),
    places: [...history.places, createPlace(id, visitsHere)],
  };
}

/** Returns the visit count of the recently visited place that is closest to being learned. */
export function getLearningProgress(visits: Visit[]): number {
  const recentVisits = visits.filter(({ placeId }) => placeId === null).slice(-RECENT_VISIT_COUNT);
  const visitCounts = recentVisits
    .map((visit) => listUnassignedVisitsAt(visits, visit))
    .filter((visitsHere) => !isRecurringCrawl(visitsHere))
    .map((visitsHere) => visitsHere.length);
  return Math.min(VISITS_TO_LEARN - 1, Math.max(0, ...visitCounts));
}
