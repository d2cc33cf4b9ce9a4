import { getDistanceM } from '@darbak/core/geo';
import { SECOND_MS } from '@darbak/core/time';
import { maxBy, pick, sumBy } from 'es-toolkit';
import { findPlaceAt } from './places';
import type { LearnedPlace, ObservedStop, Visit } from './smart-alert-types';

/** One trip that the user made. */
export interface Departure {
  from: Visit;
  to: Visit;
  stops: ObservedStop[];
  departAtMs: number;
  /** Includes the stays at `stops`. */
  durationS: number;
}

const MAX_TRIP_DURATION_S = 3 * 3600;
/** A visit up to this long, as at a school or a fuel station, is part of the trip. */
const MAX_STOP_DURATION_S = 30 * 60;
const MIN_DRIVE_DISTANCE_M = 2000;
const MAX_WALKING_SPEED_MPS = 1.7;

function getStayS({ arrivedAtMs, leftAtMs }: Visit): number {
  return ((leftAtMs ?? Infinity) - arrivedAtMs) / SECOND_MS;
}

/** Splits `visits` at each long one. A chain holds a trip's origin, the short visits on the way and its destination. */
function listVisitChains(visits: Visit[]): Visit[][] {
  const endIndexes = [...visits.keys()].filter((index) => index === 0 || getStayS(visits[index]) > MAX_STOP_DURATION_S);
  return endIndexes.slice(1).map((endIndex, index) => visits.slice(endIndexes[index], endIndex + 1));
}

/** Returns the stops on the way to `visit` that lie at one of `places`, each as a visit to that place. */
function listStopVisits(visit: Visit, places: LearnedPlace[]): Visit[] {
  return visit.stops.flatMap(({ stayS, ...stop }, index) => {
    const place = findPlaceAt(places, stop);
    if (!place || place.id === visit.placeId) return [];
    const leftAtMs = stop.arrivedAtMs + stayS * SECOND_MS;
    return { ...stop, leftAtMs, placeId: place.id, isApproximate: false, stops: visit.stops.slice(0, index) };
  });
}

/**
 * A chain that returns to its origin, such as a school run from home, is a trip to its farthest visit, or without any,
 * to its farthest stop at a learned place.
 */
function removeReturnLeg(chain: Visit[], places: LearnedPlace[]): Visit[] {
  const [origin, end] = [chain[0], chain[chain.length - 1]];
  if (origin.placeId === null || origin.placeId !== end.placeId) return chain;
  const visits = chain.length > 2 ? chain.slice(1, -1) : listStopVisits(end, places);
  const farthest = maxBy(visits, (visit) => getDistanceM(origin, visit));
  return farthest ? [origin, ...visits.slice(0, visits.indexOf(farthest) + 1)] : chain;
}

function toObservedStop(visit: Visit): ObservedStop {
  return { ...pick(visit, ['lat', 'lng', 'arrivedAtMs', 'drift']), stayS: getStayS(visit) };
}

function toDeparture(chain: Visit[]): Departure {
  const [from, to] = [chain[0], chain[chain.length - 1]];
  const departAtMs = from.leftAtMs ?? to.arrivedAtMs;
  const stops = chain.slice(1, -1).flatMap((visit) => [...visit.stops, toObservedStop(visit)]);
  const durationS = Math.round((to.arrivedAtMs - departAtMs) / SECOND_MS);
  return { from, to, stops: [...stops, ...to.stops], departAtMs, durationS };
}

export function listDepartures(visits: Visit[], places: LearnedPlace[]): Departure[] {
  return listVisitChains(visits)
    .map((chain) => toDeparture(removeReturnLeg(chain, places)))
    .filter(({ from, to }) => from.placeId === null || from.placeId !== to.placeId)
    .filter(({ durationS }) => durationS > 0 && durationS <= MAX_TRIP_DURATION_S);
}

/** True for a trip that was walked or is too short for traffic to matter. */
export function isLocalTrip({ from, to, stops, durationS }: Departure): boolean {
  const distanceM = getDistanceM(from, to);
  const movingS = durationS - sumBy(stops, ({ stayS }) => stayS);
  return distanceM < MIN_DRIVE_DISTANCE_M || distanceM / movingS <= MAX_WALKING_SPEED_MPS;
}
