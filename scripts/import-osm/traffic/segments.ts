import { findCity, type CityId } from '@darbak/core/cities';
import { getBearingDeg, getTurnAngleDeg, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import { minBy, range, sumBy } from 'es-toolkit';
import {
  getEdgePoints,
  getEdgeRoad,
  isMainRoad,
  listEquivalentEdges,
  listNextEdges,
  type Road,
  type RoadGraph,
} from '@functions/dataset/road-graph';

export interface Segment {
  city: CityId;
  road: Road;
  /** In the order of travel, without copies. */
  edges: number[];
  points: LatLng[];
  midpoint: LatLng;
}

const TARGET_LENGTH_M = 450;
const MAX_CONTINUATION_ANGLE_DEG = 60;

function getAngleBetweenDeg(graph: RoadGraph, fromEdge: number, toEdge: number): number {
  const [beforeJunction, junction] = getEdgePoints(graph, fromEdge).slice(-2);
  const afterJunction = getEdgePoints(graph, toEdge)[1];
  return Math.abs(getTurnAngleDeg(getBearingDeg(beforeJunction, junction), getBearingDeg(junction, afterJunction)));
}

function isSameRoad(first: Road, second: Road): boolean {
  return (
    first.name === second.name &&
    first.roadClass === second.roadClass &&
    first.isRamp === second.isRamp &&
    first.freeFlowKmh === second.freeFlowKmh
  );
}

/** Joins the main-road edges into the longest runs along one road in one direction. */
function buildChains(graph: RoadGraph): number[][] {
  const getOriginalEdge = (edge: number): number => listEquivalentEdges(graph, edge)[0];
  const edges = range(graph.edgeLink.length).filter(
    (edge) => isMainRoad(getEdgeRoad(graph, edge)) && getOriginalEdge(edge) === edge,
  );

  const nextEdges = new Map<number, number>();
  const continuations = new Set<number>();
  for (const edge of edges) {
    const candidates = Array.from(listNextEdges(graph, edge), getOriginalEdge).filter(
      (next) => !continuations.has(next) && isSameRoad(getEdgeRoad(graph, edge), getEdgeRoad(graph, next)),
    );
    const next = minBy(candidates, (candidate) => getAngleBetweenDeg(graph, edge, candidate));
    if (next === undefined || getAngleBetweenDeg(graph, edge, next) > MAX_CONTINUATION_ANGLE_DEG) continue;
    nextEdges.set(edge, next);
    continuations.add(next);
  }

  // The second list starts the closed loops, in which every edge is a continuation.
  const unchainedEdges = new Set(edges);
  return [...edges.filter((edge) => !continuations.has(edge)), ...continuations].map((start) => {
    const chain: number[] = [];
    for (let edge = start; unchainedEdges.delete(edge); edge = nextEdges.get(edge) ?? edge) chain.push(edge);
    return chain;
  });
}

function splitChain(graph: RoadGraph, chain: number[]): number[][] {
  const lengthM = sumBy(chain, (edge) => graph.edgeLengthM[edge]);
  if (lengthM === 0) return [];
  const parts: number[][] = range(Math.max(1, Math.round(lengthM / TARGET_LENGTH_M))).map(() => []);
  let offsetM = 0;
  for (const edge of chain) {
    const middleFraction = (offsetM + graph.edgeLengthM[edge] / 2) / lengthM;
    parts[Math.min(parts.length - 1, Math.floor(middleFraction * parts.length))].push(edge);
    offsetM += graph.edgeLengthM[edge];
  }
  return parts.filter((part) => part.length > 0);
}

/** Returns the segments of `cities`, ordered by city. Consecutive segments of a road are adjacent, to compress well. */
export function buildSegments(graph: RoadGraph, cities: CityId[]): Segment[] {
  const segments = buildChains(graph)
    .flatMap((chain) => splitChain(graph, chain))
    .flatMap((edges) => {
      const points = edges.flatMap((edge, index) => getEdgePoints(graph, edge).slice(index === 0 ? 0 : 1));
      const path = createPath(points);
      const midpoint = getPointAt(path, path.lengthM / 2);
      const city = findCity(midpoint);
      return city ? { city, road: getEdgeRoad(graph, edges[0]), edges, points, midpoint } : [];
    });
  return cities.flatMap((city) => segments.filter((segment) => segment.city === city));
}
