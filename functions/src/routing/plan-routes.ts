import type { RouteRequest, RouteResponse } from '@darbak/core/api/route';
import { getDistanceM } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { getTravelTimeS } from '@darbak/core/speed';
import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { sortBy, sumBy } from 'es-toolkit';
import { getOverlapFraction, type EdgePath } from '../dataset/edge-path';
import type { RoadGraph } from '../dataset/road-graph';
import { Refusal } from '../refusal';
import { describeRoute } from './describe-route';
import { createItinerary, getStraightDistanceM, type Itinerary } from './itinerary';
import { findPaths, MAX_ALTERNATIVE_COUNT, MAX_EXTRA_TIME_FRACTION } from './path-search/alternatives';
import { getPathCostS, getPathDurationS } from './path-search/path-costs';
import { borrowSearchBuffers, type SearchBuffers } from './path-search/search-buffers';
import { createFirstTrip, planLegs } from './plan-legs';
import { findPreferredLegs } from './preferred-path';
import type { RegionState } from './region-state';
import { createTimedPath, type TimedPath } from './timed-path';
import { getViaNames } from './via-names';

interface RouteQuery {
  state: RegionState;
  itinerary: Itinerary;
  arriveByMs: number | undefined;
  buffers: SearchBuffers;
}

const MIN_TRIP_DISTANCE_M = 10;
/** Bounds the work of a trip with stops, as the sum of the straight lines between its points. */
const MAX_TRIP_DISTANCE_M = 750_000;
/** Ends that are farther apart than this, but nearest to one point of a road, have no road between them. */
const SAME_PLACE_DISTANCE_M = 150;
const SAME_PATH_FRACTION = 0.995;
/** Gives a first guess of the departure for `arriveBy`. */
const STRAIGHT_LINE_SPEED_KMH = 35;
const MAX_GUESS_ERROR_MS = 5 * MINUTE_MS;

function requireTripDistance(itinerary: Itinerary, { origin, destination }: RouteRequest): void {
  const distanceM = Math.round(getStraightDistanceM(itinerary));
  if (distanceM > MAX_TRIP_DISTANCE_M) {
    const message = `The straight lines through stops add up to ${distanceM} m; the limit is ${MAX_TRIP_DISTANCE_M}`;
    throw new Refusal('trip_too_long', message);
  }
  if (distanceM < MIN_TRIP_DISTANCE_M) {
    const code = getDistanceM(origin, destination) <= SAME_PLACE_DISTANCE_M ? 'already_there' : 'no_road_nearby';
    throw new Refusal(code, `origin and destination are less than ${MIN_TRIP_DISTANCE_M} m apart by road`);
  }
}

/** Searches in the traffic of `timeMs`, then ranks the paths by the traffic that the car will meet on each. */
function findRankedPaths({ state, itinerary, arriveByMs, buffers }: RouteQuery, timeMs: number): TimedPath[] {
  const network = state.getNetwork(timeMs);
  const candidates = findPaths(createFirstTrip(network, itinerary), buffers).map((leg) => {
    const path = createTimedPath(state, itinerary, [leg], arriveByMs);
    const penaltyS = getPathCostS(network, leg) - getPathDurationS(network, leg);
    return { path, costS: path.durationS + penaltyS };
  });
  const paths = sortBy(candidates, ['costS']).map(({ path }) => path);
  // The search limits costs, which include penalties, so the limit on durations is checked here.
  return paths.filter(({ durationS }) => durationS <= paths[0].durationS * (1 + MAX_EXTRA_TIME_FRACTION));
}

function guessDepartureMs(itinerary: Itinerary, arriveByMs: number): number {
  const drivingS = getTravelTimeS(getStraightDistanceM(itinerary), STRAIGHT_LINE_SPEED_KMH);
  return arriveByMs - (drivingS + sumBy(itinerary.waypoints, ({ stayS }) => stayS)) * SECOND_MS;
}

/** Returns the recommended path, then its alternatives. A trip with stops has no alternatives. */
function findRecommendedPaths(query: RouteQuery): TimedPath[] {
  const { state, itinerary, arriveByMs, buffers } = query;
  const timeMs = arriveByMs === undefined ? state.timeMs : guessDepartureMs(itinerary, arriveByMs);
  if (itinerary.waypoints.length > 1) {
    return [createTimedPath(state, itinerary, planLegs(itinerary, timeMs, state.getNetwork, buffers), arriveByMs)];
  }
  const paths = findRankedPaths(query, timeMs);
  const departAtMs = paths[0].speedModel.timeMs;
  return Math.abs(departAtMs - timeMs) <= MAX_GUESS_ERROR_MS ? paths : findRankedPaths(query, departAtMs);
}

/** Returns the index at which `preferredLegs` replace their equal among `paths`, or else join them as the last. */
function getPreferredIndex(graph: RoadGraph, paths: TimedPath[], preferredLegs: EdgePath[]): number {
  const index = paths.findIndex(({ legs }) =>
    legs.every((leg, legIndex) => getOverlapFraction(graph, leg, preferredLegs[legIndex]) >= SAME_PATH_FRACTION),
  );
  return index === -1 ? Math.min(paths.length, MAX_ALTERNATIVE_COUNT) : index;
}

export function planRoutes(state: RegionState, request: RouteRequest): RouteResponse {
  const { graph } = state;
  const { arriveBy, preferredPolyline } = request;
  const itinerary = createItinerary(graph, request);
  requireTripDistance(itinerary, request);
  const arriveByMs = arriveBy ? Date.parse(arriveBy) : undefined;

  return borrowSearchBuffers(graph, (buffers) => {
    const paths = findRecommendedPaths({ state, itinerary, arriveByMs, buffers });
    const preferredLegs =
      preferredPolyline && findPreferredLegs(state, itinerary, decodePolyline(preferredPolyline), buffers);
    let preferredIndex: number | null = null;
    if (preferredLegs) {
      preferredIndex = getPreferredIndex(graph, paths, preferredLegs);
      paths[preferredIndex] = createTimedPath(state, itinerary, preferredLegs, arriveByMs);
    }

    const legsByRoute = paths.map(({ legs }) => legs);
    const viaNames = getViaNames(graph, legsByRoute);
    return {
      routes: paths.map((path, index) => describeRoute(state, itinerary, path, viaNames[index])),
      preferredIndex,
    };
  });
}
