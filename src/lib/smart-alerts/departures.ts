import { getDistanceM, toLatLng } from '@darbak/core/geo';
import { SECOND_MS } from '@darbak/core/time';
import { maxBy, sumBy } from 'es-toolkit';
import type { ObservedStop, Visit } from './smart-alert-types';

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

/** A chain that returns to its origin, such as a school run from home, is a trip to its farthest visit. */
function removeReturnLeg(chain: Visit[]): Visit[] {
  const [origin] = chain;
  if (origin.placeId === null || origin.placeId !== chain[chain.length - 1].placeId) return chain;
  const farthest = maxBy(chain.slice(1, -1), (visit) => getDistanceM(origin, visit));
  return farthest ? chain.slice(0, chain.indexOf(farthest) + 1) : chain;
}

function toDeparture(chain: Visit[]): Departure {
  const [from, to] = [chain[0], chain[chain.length - 1]];
  const departAtMs = from.leftAtMs ?? to.arrivedAtMs;
  const stops = chain
    .slice(1, -1)
    .flatMap((visit) => [...visit.stops, { ...toLatLng(visit), stayS: getStayS(visit), drift: visit.drift }]);
  const durationS = Math.round((to.arrivedAtMs - departAtMs) / SECOND_MS);
  return { from, to, stops: [...stops, ...to.stops], departAtMs, durationS };
}

export function listDepartures(visits: Visit[]): Departure[] {
  return listVisitChains(visits)
    .map((chain) => toDeparture(removeReturnLeg(chain)))
    .filter(({ from, to }) => from.placeId === null || from.placeId !== to.placeId)
    .filter(({ durationS }) => durationS > 0 && durationS <= MAX_TRIP_DURATION_S);
}

/** True for a trip that was walked or is too short for traffic to matter. */
export function isLocalTrip({ from, to, stops, durationS }: Departure): boolean {
  const distanceM = getDistanceM(from, to);
  const movingS = durationS - sumBy(stops, ({ stayS }) => stayS);
  return distanceM < MIN_DRIVE_DISTANCE_M || distanceM / movingS <= MAX_WALKING_SPEED_MPS;
}
