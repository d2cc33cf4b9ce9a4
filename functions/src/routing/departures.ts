import { getBearingDeg, getTurnAngleDeg } from '@darbak/core/geo';
import { minBy } from 'es-toolkit';
import {
  getEdgePoints,
  getEdgeRoad,
  getTurnDurationS,
  isLocalStreet,
  listNextEdges,
  type RoadGraph,
} from '../dataset/road-graph';
import type { Itinerary } from './itinerary';
import { CLOSURE_PENALTY_S } from './path-search/edge-costs';
import { toDeparture, type Arrival, type Departure, type Network } from './path-search/trip';

/** The time to receive a route and hear its first instruction. */
const REACTION_S = 3;
const DECELERATION_MPS2 = 3;
const MAX_PLAUSIBLE_SPEED_MPS = 45;
const STRAIGHT_MAX_ANGLE_DEG = 35;

function getManeuverDistanceM(speedMps: number): number {
  return speedMps * REACTION_S + speedMps ** 2 / (2 * DECELERATION_MPS2);
}

/** Returns the edge that a driver who makes no maneuver takes after `edge`. */
function findStraightEdge(graph: RoadGraph, edge: number): number | undefined {
  const [beforeEnd, end] = getEdgePoints(graph, edge).slice(-2);
  const getAngleDeg = (next: number): number =>
    Math.abs(getTurnAngleDeg(getBearingDeg(beforeEnd, end), getBearingDeg(end, getEdgePoints(graph, next)[1])));
  const { roadClass, isRamp } = getEdgeRoad(graph, edge);
  const straightEdges = [...listNextEdges(graph, edge)].filter(
    (next) => getAngleDeg(next) <= STRAIGHT_MAX_ANGLE_DEG && graph.edgeZone[next] === graph.edgeZone[edge],
  );
  const sameRoadEdges = straightEdges.filter((next) => {
    const road = getEdgeRoad(graph, next);
    return road.roadClass === roadClass && road.isRamp === isRamp;
  });
  return minBy(sameRoadEdges.length > 0 ? sameRoadEdges : straightEdges, getAngleDeg);
}

/** Returns the origin's edge, and the edges straight on through each junction that is too near for a maneuver. */
function listCommittedEdges({ graph, edgeCosts }: Network, origin: Arrival, itinerary: Itinerary): number[] {
  const arrivalEdges = itinerary.waypoints[0].arrivals.map((arrival) => arrival.edge);
  const maneuverDistanceM = getManeuverDistanceM(Math.min(itinerary.speedMps, MAX_PLAUSIBLE_SPEED_MPS));

  const edges = [origin.edge];
  let edge = origin.edge;
  let distanceM = (1 - origin.fraction) * graph.edgeLengthM[edge];
  while (distanceM < maneuverDistanceM && !getEdgeRoad(graph, edge).isRoundabout) {
    const next = findStraightEdge(graph, edge);
    if (next === undefined || edges.includes(next)) break;
    if (arrivalEdges.includes(next) || edgeCosts.getCostS(next) >= CLOSURE_PENALTY_S) break;
    edges.push(next);
    edge = next;
    distanceM += graph.edgeLengthM[next];
  }
  return edges;
}

export function listOriginDepartures(network: Network, itinerary: Itinerary): Departure[] {
  return itinerary.origins.map((origin) => ({
    edges: listCommittedEdges(network, origin, itinerary),
    startFraction: origin.fraction,
    turnDurationS: 0,
  }));
}

/** A car can turn around at a stop only on a two-way local street whose turns allow it. */
export function findTurnaround(graph: RoadGraph, { edge, fraction }: Arrival): Departure | null {
  if (!isLocalStreet(getEdgeRoad(graph, edge))) return null;
  const { edgeLink, edgeIsReversed } = graph;
  const opposite = listNextEdges(graph, edge).find(
    (next) => edgeLink[next] === edgeLink[edge] && edgeIsReversed[next] !== edgeIsReversed[edge],
  );
  if (opposite === undefined) return null;
  return { edges: [opposite], startFraction: 1 - fraction, turnDurationS: getTurnDurationS(graph, edge, opposite) };
}

export function listStopDepartures(graph: RoadGraph, arrival: Arrival): Departure[] {
  const onward = toDeparture(arrival);
  const turnaround = findTurnaround(graph, arrival);
  return turnaround ? [onward, turnaround] : [onward];
}
