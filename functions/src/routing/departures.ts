import { minBy } from 'es-toolkit';
import {
  getEdgeRoad,
  getTurnDurationS,
  isLocalStreet,
  isReversal,
  listNextEdges,
  type RoadGraph,
} from '../dataset/road-graph';
import { classifyJunction } from '../directions/classify-junction';
import { describeJunction } from '../directions/junctions';
import type { Itinerary } from './itinerary';
import { CLOSURE_PENALTY_S } from './path-search/edge-costs';
import { toDeparture, type Arrival, type Departure, type Network } from './path-search/trip';

/** The time to receive a route and hear its first instruction. */
const REACTION_S = 3;
const DECELERATION_MPS2 = 3;
const MAX_PLAUSIBLE_SPEED_MPS = 45;

function getManeuverDistanceM(speedMps: number): number {
  return speedMps * REACTION_S + speedMps ** 2 / (2 * DECELERATION_MPS2);
}

/** Returns the edge that a driver takes after `edge` without an instruction. A fork has none. */
function findOnwardEdge(graph: RoadGraph, edge: number): number | undefined {
  const options = [...listNextEdges(graph, edge)]
    .filter((next) => graph.edgeZone[next] === graph.edgeZone[edge])
    .map((next) => ({ next, junction: describeJunction(graph, edge, next) }))
    .filter(({ junction }) => classifyJunction(junction) === null);
  return minBy(options, ({ junction }) => Math.abs(junction.taken.angleDeg))?.next;
}

/** Returns the origin's edge, and the onward edges through each junction that is too near for a maneuver. */
function listCommittedEdges({ graph, edgeCosts }: Network, origin: Arrival, itinerary: Itinerary): number[] {
  const arrivalEdges = itinerary.waypoints[0].arrivals.map((arrival) => arrival.edge);
  const maneuverDistanceM = getManeuverDistanceM(Math.min(itinerary.speedMps, MAX_PLAUSIBLE_SPEED_MPS));

  const edges = [origin.edge];
  let edge = origin.edge;
  let distanceM = (1 - origin.fraction) * graph.edgeLengthM[edge];
  while (distanceM < maneuverDistanceM && !getEdgeRoad(graph, edge).isRoundabout) {
    const next = findOnwardEdge(graph, edge);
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
  const opposite = listNextEdges(graph, edge).find((next) => isReversal(graph, edge, next));
  if (opposite === undefined) return null;
  return { edges: [opposite], startFraction: 1 - fraction, turnDurationS: getTurnDurationS(graph, edge, opposite) };
}

export function listStopDepartures(graph: RoadGraph, arrival: Arrival): Departure[] {
  const onward = toDeparture(arrival);
  const turnaround = findTurnaround(graph, arrival);
  return turnaround ? [onward, turnaround] : [onward];
}
