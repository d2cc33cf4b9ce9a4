import type { Route } from '@darbak/core/api/route';
import type { SearchAlongRouteRequest } from '@darbak/core/api/route-stops';
import { createPath, slicePath } from '@darbak/core/path';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { floorToMinute, SECOND_MS, toIsoString } from '@darbak/core/time';
import { sumBy } from 'es-toolkit';

export const ALONG_ROUTE_KINDS = ['fuel', 'mosque', 'restaurant', 'pharmacy'] as const;
export type AlongRouteKind = (typeof ALONG_ROUTE_KINDS)[number];

export type SearchCriteria = Pick<SearchAlongRouteRequest, 'query' | 'category'>;

/** Each value is a distance from the start of the route. */
export interface SearchRange {
  /** No detour leaves the route before this. */
  originM: number;
  minOffsetM: number;
  maxOffsetM: number;
}

export interface SearchScope {
  route: Pick<Route, 'polyline' | 'lengthM' | 'legs'>;
  range: SearchRange;
  /** Without it, detours are timed in the current traffic. */
  departAtMs?: number;
}

export interface LegRequest {
  legIndex: number;
  /** The distance from the start of the route to the start of `request.polyline`. */
  startM: number;
  request: SearchAlongRouteRequest;
}

export const WHOLE_ROUTE: SearchRange = { originM: 0, minOffsetM: 0, maxOffsetM: Infinity };

/** Bounds the requests of one search. */
const MAX_LEG_COUNT = 4;
/** A shorter line has no reliable direction after polyline rounding. */
const MIN_LINE_LENGTH_M = 30;
const DRIVING_STEP_M = 250;
const DRIVING_LOOKAHEAD_M = 30_000;

/** A kind without a category of its own is searched by its label. */
export function getKindCriteria(kind: AlongRouteKind): SearchCriteria {
  const { category, label } = PLACE_KINDS[kind];
  return category === 'other' ? { query: label } : { category };
}

/** Returns one route through `legs`, each of which has its own line. */
export function joinLegs(legs: Pick<Route, 'polyline' | 'lengthM' | 'durationS'>[]): SearchScope['route'] {
  const polyline = encodePolyline(legs.flatMap((leg) => decodePolyline(leg.polyline)));
  return { polyline, lengthM: sumBy(legs, ({ lengthM }) => lengthM), legs };
}

function getLegStartM({ legs }: SearchScope['route'], legIndex: number): number {
  return sumBy(legs.slice(0, legIndex), ({ lengthM }) => lengthM);
}

/**
 * Starts at the next multiple of `DRIVING_STEP_M`. The range changes when the car reaches its start, so no result
 * depends on an exit that the car has passed.
 */
export function getDrivingRange(carOffsetM: number): SearchRange {
  const originM = Math.ceil(carOffsetM / DRIVING_STEP_M) * DRIVING_STEP_M;
  return { originM, minOffsetM: originM, maxOffsetM: originM + DRIVING_LOOKAHEAD_M };
}

/** Returns one request for each leg in `range`. On a line through a stop, a detour could skip that stop. */
export function listLegRequests({ route, range, departAtMs }: SearchScope, criteria: SearchCriteria): LegRequest[] {
  const path = createPath(decodePolyline(route.polyline));
  // The polyline is rounded, so its length differs a little from the route's.
  const scale = path.lengthM / Math.max(1, route.lengthM);
  const lines = route.legs
    .map((_, legIndex) => ({
      legIndex,
      startM: Math.max(getLegStartM(route, legIndex), range.originM),
      endM: getLegStartM(route, legIndex + 1),
    }))
    .filter(({ startM, endM }) => endM - startM >= MIN_LINE_LENGTH_M)
    .filter(({ startM, endM }) => startM < range.maxOffsetM && endM > range.minOffsetM);

  return lines.slice(0, MAX_LEG_COUNT).map(({ legIndex, startM, endM }) => {
    const elapsedS = sumBy(route.legs.slice(0, legIndex), ({ durationS, stayS = 0 }) => durationS + stayS);
    const request = {
      ...criteria,
      polyline: encodePolyline(slicePath(path, startM * scale, endM * scale)),
      minOffsetM: range.minOffsetM > startM ? range.minOffsetM - startM : undefined,
      maxOffsetM: range.maxOffsetM < endM ? range.maxOffsetM - startM : undefined,
      departAt: departAtMs === undefined ? undefined : toIsoString(floorToMinute(departAtMs + elapsedS * SECOND_MS)),
    };
    return { legIndex, startM, request };
  });
}
