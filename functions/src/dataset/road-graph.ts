import type { LatLng } from '@darbak/core/geo';
import { range } from 'es-toolkit';

const ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'residential', 'service'] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export const NO_SEGMENT = -1;
export const PUBLIC_ZONE = 0;
export const UNLIMITED_REACH_S = 0xffff;

/** Attributes that the links of one or more OpenStreetMap ways share. */
export interface Road {
  /** In Arabic when the data has it. */
  name: string | null;
  /** Route number. */
  ref: string | null;
  /** The signposted destination of a ramp. */
  destination: string | null;
  roadClass: RoadClass;
  freeFlowKmh: number;
  speedLimitKmh: number | null;
  isOneWay: boolean;
  isRamp: boolean;
  isRoundabout: boolean;
  isTunnel: boolean;
  isBridge: boolean;
  /** Open only to traffic that starts or ends on it. */
  isDestinationOnly: boolean;
  /** Private, or reached only through a private road or gate. Such a road is also `isDestinationOnly`. */
  isPrivate: boolean;
}

/**
 * One region's roads, in typed arrays.
 *
 * A link is the piece of a road between two junctions, and an edge is a link in one direction of travel. A turn is a
 * legal move from one edge to the next, so a search that follows turns cannot break a restriction. Every edge can reach
 * every other. An array named `xFirstY` has one extra entry: the Ys of `x` run from `[x]` up to `[x + 1]`.
 *
 * When a rule spans several junctions (a via-way restriction, a U-turn across a median), the edges in the middle are
 * copied, and the copies have their own turns. A link can therefore have more than two edges.
 */
export interface RoadGraph {
  roads: Road[];
  /** Exit numbers by junction. */
  exitNumbers: Record<number, string>;
  /** By junction on a roundabout, the bearing of every road that leaves it, including those that are not in the graph. */
  roundaboutExitBearingsDeg: Record<number, number[]>;

  pointLat: Float64Array;
  pointLng: Float64Array;

  linkRoad: Uint32Array;
  linkFirstPoint: Uint32Array;
  linkFirstEdge: Uint32Array;
  /** An index into `CARRIAGEWAYS`; see snapping-rules.ts. */
  linkCarriageway: Uint8Array;
  /** A serialized Flatbush index of the links' bounding boxes. */
  linkIndex: Uint8Array;

  edgeLink: Uint32Array;
  /** 1 when the edge runs against the order of its link's points. */
  edgeIsReversed: Uint8Array;
  edgeEndJunction: Uint32Array;
  edgeLengthM: Float32Array;
  edgeFreeFlowS: Float32Array;
  /** The id of the traffic segment that contains the edge, or `NO_SEGMENT`. */
  edgeSegment: Int32Array;
  /**
   * `PUBLIC_ZONE`, or the id of the compound of restricted roads that contains the edge. A trip may use a compound only
   * when it starts or ends there. The public edges all reach each other, and each compound connects to them directly.
   */
  edgeZone: Uint32Array;
  /** The farthest that the edge lies from the nearer end of any fastest path through it; unlimited on main roads. */
  edgeReachS: Uint16Array;

  /** Turns by the edge that they leave. */
  turns: TurnTable;
  /** The same turns by the edge that they enter. */
  reverseTurns: TurnTable;
}

export interface TurnTable {
  edgeFirstTurn: Uint32Array;
  turnEdge: Uint32Array;
  turnDurationS: Uint8Array;
}

export function getEdgeRoad(graph: RoadGraph, edge: number): Road {
  return graph.roads[graph.linkRoad[graph.edgeLink[edge]]];
}

export function getLinkPoints(graph: RoadGraph, link: number): LatLng[] {
  const points: LatLng[] = [];
  for (let index = graph.linkFirstPoint[link]; index < graph.linkFirstPoint[link + 1]; index++) {
    points.push({ lat: graph.pointLat[index], lng: graph.pointLng[index] });
  }
  return points;
}

export function getEdgePoints(graph: RoadGraph, edge: number): LatLng[] {
  const points = getLinkPoints(graph, graph.edgeLink[edge]);
  return graph.edgeIsReversed[edge] ? points.reverse() : points;
}

export function listLinkEdges({ linkFirstEdge }: RoadGraph, link: number): number[] {
  return range(linkFirstEdge[link], linkFirstEdge[link + 1]);
}

/** True when the two edges run along one link in opposite directions. */
export function isReversal({ edgeLink, edgeIsReversed }: RoadGraph, edge: number, other: number): boolean {
  return edgeLink[edge] === edgeLink[other] && edgeIsReversed[edge] !== edgeIsReversed[other];
}

/** Returns the original of `edge`, then its copies. */
export function listEquivalentEdges(graph: RoadGraph, edge: number): number[] {
  return listLinkEdges(graph, graph.edgeLink[edge]).filter((other) => !isReversal(graph, edge, other));
}

export function listOppositeEdges(graph: RoadGraph, edge: number): number[] {
  return listLinkEdges(graph, graph.edgeLink[edge]).filter((other) => isReversal(graph, edge, other));
}

export function listNextEdges({ turns }: RoadGraph, edge: number): Uint32Array {
  return turns.turnEdge.subarray(turns.edgeFirstTurn[edge], turns.edgeFirstTurn[edge + 1]);
}

export function listPreviousEdges({ reverseTurns }: RoadGraph, edge: number): Uint32Array {
  return reverseTurns.turnEdge.subarray(reverseTurns.edgeFirstTurn[edge], reverseTurns.edgeFirstTurn[edge + 1]);
}

export function getTurnDurationS({ turns }: RoadGraph, fromEdge: number, toEdge: number): number {
  for (let turn = turns.edgeFirstTurn[fromEdge]; turn < turns.edgeFirstTurn[fromEdge + 1]; turn++) {
    if (turns.turnEdge[turn] === toEdge) return turns.turnDurationS[turn];
  }
  throw new Error(`No turn leads from edge ${fromEdge} to edge ${toEdge}`);
}

/** Returns 0 for a motorway and a higher number for each lesser class. */
export function getRoadRank(road: Road): number {
  return ROAD_CLASSES.indexOf(road.roadClass);
}

export function isHighway(road: Road): boolean {
  return !road.isRamp && (road.roadClass === 'motorway' || road.roadClass === 'trunk');
}

export function isLocalStreet(road: Road): boolean {
  return road.roadClass === 'residential' || road.roadClass === 'service';
}

/** Main roads are the public motorway, trunk, primary and secondary roads and ramps. They carry traffic segments. */
export function isMainRoad(road: Road): boolean {
  return !isLocalStreet(road) && road.roadClass !== 'tertiary' && !road.isPrivate;
}
