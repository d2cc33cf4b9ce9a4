import type { ForecastEntry, Route, RouteRequest, RouteResponse } from '@darbak/core/api/route';
import { CITIES, type RegionId } from '@darbak/core/cities';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS, toIsoString } from '@darbak/core/time';
import { getPathLinks, getPathPoints, getSharedFraction, type EdgePath } from '../dataset/edge-path';
import type { RoadGraph } from '../dataset/road-graph';
import { snapToRoad, type EdgePosition } from '../dataset/snapping';
import { buildInstructions } from '../directions/instructions';
import { Refusal, requireCity } from '../refusal';
import { createSpeedModel } from '../speed-model/speed-model';
import { findAlternatives, MAX_ALTERNATIVE_COUNT, MAX_EXTRA_TIME_FRACTION } from './alternatives';
import { searchFastestPath } from './fastest-path';
import { PathEvaluator } from './path-conditions';
import { findPreferredPath } from './preferred-path';
import type { RegionState } from './region-state';
import type { Trip } from './trip';
import { getViaNames } from './via-names';

const MAX_SNAP_DISTANCE_M = 8000;
const MIN_TRIP_DISTANCE_M = 10;
/** Ends that are farther apart than this, but nearest to one point of a road, have no road between them. */
const SAME_PLACE_DISTANCE_M = 150;
const SAME_PATH_FRACTION = 0.995;
const FORECAST_OFFSETS_MS = [0, 30, 60, 90, 120, 150, 180].map((minutes) => minutes * MINUTE_MS);

export function getTripRegion({ origin, destination }: RouteRequest): RegionId {
  const originCity = requireCity(origin, 'origin');
  const destinationCity = requireCity(destination, 'destination');
  if (CITIES[originCity].region !== CITIES[destinationCity].region) {
    throw new Refusal('unconnected_cities', `The dataset has no roads between ${originCity} and ${destinationCity}`);
  }
  return CITIES[originCity].region;
}

function requireRoad(positions: EdgePosition[], parameterName: string): EdgePosition[] {
  if (positions.length > 0) return positions;
  throw new Refusal('no_road_nearby', `No road lies within ${MAX_SNAP_DISTANCE_M} m of ${parameterName}`);
}

export function createTrip(state: RegionState, request: RouteRequest): Trip {
  const { dataset, region, graph } = state;
  const origins = requireRoad(snapToRoad(graph, request.origin, MAX_SNAP_DISTANCE_M, request.headingDeg), 'origin');
  const destinations = requireRoad(snapToRoad(graph, request.destination, MAX_SNAP_DISTANCE_M), 'destination');
  if (getDistanceM(origins[0].point, destinations[0].point) < MIN_TRIP_DISTANCE_M) {
    const code =
      getDistanceM(request.origin, request.destination) <= SAME_PLACE_DISTANCE_M ? 'already_there' : 'no_road_nearby';
    throw new Refusal(code, `origin and destination are less than ${MIN_TRIP_DISTANCE_M} m apart by road`);
  }
  return {
    graph,
    landmarks: dataset.getLandmarks(region),
    edgeCostsS: state.getEdgeCostsS(),
    edgeReachS: state.getEdgeReachS(),
    origins,
    destinations,
  };
}

/** Returns the fastest path, then its alternatives. */
export function findPaths({ graph, speedModel, usualSpeedModel }: RegionState, trip: Trip): EdgePath[] {
  const getDurationS = (path: EdgePath): number =>
    new PathEvaluator(graph, path, usualSpeedModel).getConditions(speedModel).durationS;

  const { search, fastest } = searchFastestPath(trip);
  const durationS = getDurationS(fastest);
  // The search limits costs, which include penalties, so the limit on durations is checked here.
  const alternatives = findAlternatives(search, fastest, durationS).filter(
    (path) => getDurationS(path) <= durationS * (1 + MAX_EXTRA_TIME_FRACTION),
  );
  return [fastest, ...alternatives];
}

function getForecast({ dataset, region, timeMs, speedModel }: RegionState, evaluator: PathEvaluator): ForecastEntry[] {
  return FORECAST_OFFSETS_MS.map((offsetMs) => {
    const laterSpeedModel = createSpeedModel(dataset, region, timeMs + offsetMs, speedModel.observations);
    const { durationS, status } = evaluator.getConditions(laterSpeedModel);
    return { departAt: toIsoString(timeMs + offsetMs), durationS, status };
  });
}

function describePath(state: RegionState, path: EdgePath, via: string | null, destination: LatLng): Route {
  const { dataset, graph, speedModel, usualSpeedModel } = state;
  const evaluator = new PathEvaluator(graph, path, usualSpeedModel);
  const points = getPathPoints(graph, path);
  const conditions = evaluator.getConditions(speedModel);
  return {
    ...conditions,
    closureCount: path.edges
      .map((edge) => speedModel.getEdgeSpeed(graph, edge))
      .filter((speed) => speed.closed || speed.hasUnconfirmedClosure).length,
    departAt: toIsoString(state.timeMs),
    legs: [{ lengthM: conditions.lengthM, durationS: conditions.durationS }],
    polyline: encodePolyline(points),
    via,
    instructions: buildInstructions(graph, path, points, destination),
    spans: evaluator.listSpans(speedModel),
    forecast: getForecast(state, evaluator),
    destinationGapM: Math.round(getDistanceM(points[points.length - 1], destination)),
    datasetVersion: dataset.manifest.datasetVersion,
  };
}

/** Returns the index at which `preferred` replaces its equal among `paths`, or else joins them as the last. */
function getPreferredIndex(graph: RoadGraph, paths: EdgePath[], preferred: EdgePath): number {
  const preferredLinks = getPathLinks(graph, preferred);
  const index = paths.findIndex((path) => getSharedFraction(graph, path, preferredLinks) >= SAME_PATH_FRACTION);
  return index === -1 ? Math.min(paths.length, MAX_ALTERNATIVE_COUNT) : index;
}

export function planRoutes(state: RegionState, request: RouteRequest): RouteResponse {
  const { graph } = state;
  const trip = createTrip(state, request);
  const paths = findPaths(state, trip);

  const preferred = request.preferredPolyline
    ? findPreferredPath(trip, decodePolyline(request.preferredPolyline))
    : null;
  let preferredIndex: number | null = null;
  if (preferred) {
    preferredIndex = getPreferredIndex(graph, paths, preferred);
    paths[preferredIndex] = preferred;
  }

  const viaNames = getViaNames(graph, paths);
  const routes = paths.map((path, index) => describePath(state, path, viaNames[index], request.destination));
  return { routes, preferredIndex };
}
