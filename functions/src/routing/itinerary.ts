import type { RouteRequest, Stop } from '@darbak/core/api/route';
import { findRegion, type RegionId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import type { RoadGraph } from '../dataset/road-graph';
import type { EdgePosition } from '../dataset/snapping';
import { snapCarInTraffic, snapStationaryCar, snapToStoppingPlace } from '../dataset/snapping-rules';
import { Refusal } from '../refusal';

type TripPoints = Pick<RouteRequest, 'origin' | 'stops' | 'endsAtStop'> & { destination?: LatLng };
type OriginFields = Pick<RouteRequest, 'origin' | 'headingDeg' | 'speedMps' | 'originRoad'>;

/** The end of one leg: a stop or the destination. */
export interface Waypoint {
  point: LatLng;
  arrivals: EdgePosition[];
  stayS: number;
}

/** The points of a request, placed on the roads. */
export interface Itinerary {
  origins: EdgePosition[];
  /** 0 when the direction of travel is unknown. */
  speedMps: number;
  waypoints: Waypoint[];
  /** False when the last waypoint is a destination. */
  endsAtStop: boolean;
}

const MAX_SNAP_DISTANCE_M = 8000;
const MIN_MOVING_SPEED_MPS = 2;

/** Maps the stops and then the destination. A refusal for a stop gets that stop's index. */
function mapWaypoints<Result>(
  { stops = [], destination }: TripPoints,
  mapPoint: (point: Stop, parameterName: string) => Result,
): Result[] {
  const results = stops.map((stop, stopIndex) => {
    try {
      return mapPoint(stop, `stops[${stopIndex}]`);
    } catch (error) {
      throw error instanceof Refusal ? new Refusal(error.code, error.message, undefined, stopIndex) : error;
    }
  });
  return destination ? [...results, mapPoint(destination, 'destination')] : results;
}

function requireRegion(point: LatLng, parameterName: string): RegionId {
  const region = findRegion(point);
  if (region === null) throw new Refusal('outside_cities', `Outside supported cities: ${parameterName}`);
  return region;
}

export function getTripRegion(request: TripPoints): RegionId {
  const originRegion = requireRegion(request.origin, 'origin');
  mapWaypoints(request, (point, parameterName) => {
    const region = requireRegion(point, parameterName);
    if (region === originRegion) return;
    const message = `No roads lead from origin in ${originRegion} to ${parameterName} in ${region}`;
    throw new Refusal('unconnected_cities', message);
  });
  return originRegion;
}

function requireRoad(positions: EdgePosition[], parameterName: string): EdgePosition[] {
  if (positions.length > 0) return positions;
  throw new Refusal('no_road_nearby', `No road lies within ${MAX_SNAP_DISTANCE_M} m of ${parameterName}`);
}

function snapOrigin(graph: RoadGraph, { origin, headingDeg, speedMps, originRoad }: OriginFields): EdgePosition[] {
  const isStationary = speedMps === undefined ? headingDeg === undefined : speedMps < MIN_MOVING_SPEED_MPS;
  if (isStationary && headingDeg === undefined) return snapStationaryCar(graph, origin, MAX_SNAP_DISTANCE_M);
  return snapCarInTraffic(graph, origin, MAX_SNAP_DISTANCE_M, { headingDeg, isStationary, carriageway: originRoad });
}

/** At a junction the car stops before it turns, so that the next leg may still take any road. */
function snapWaypoint(graph: RoadGraph, point: LatLng): EdgePosition[] {
  const positions = snapToStoppingPlace(graph, point, MAX_SNAP_DISTANCE_M);
  const beforeTurning = positions.filter(({ fraction }) => fraction > 0);
  return beforeTurning.length > 0 ? beforeTurning : positions;
}

export function createItinerary(graph: RoadGraph, request: TripPoints & OriginFields): Itinerary {
  return {
    origins: requireRoad(snapOrigin(graph, request), 'origin'),
    speedMps: request.headingDeg === undefined ? 0 : (request.speedMps ?? 0),
    waypoints: mapWaypoints(request, (point, parameterName) => ({
      point,
      arrivals: requireRoad(snapWaypoint(graph, point), parameterName),
      stayS: point.stayS ?? 0,
    })),
    endsAtStop: request.endsAtStop ?? request.destination === undefined,
  };
}

/** Returns the sum of the straight lines between the trip's points. */
export function getStraightDistanceM({ origins, waypoints }: Itinerary): number {
  return createPath([origins[0].point, ...waypoints.map(({ arrivals }) => arrivals[0].point)]).lengthM;
}
