import type { LatLng } from '@darbak/core/geo';
import { createPath, slicePath } from '@darbak/core/path';
import { sum } from 'es-toolkit';
import { getEdgePoints, type RoadGraph } from './road-graph';

/** Consecutive edges, entered at `startFraction` of the first and left at `endFraction` of the last. */
export interface EdgePath {
  edges: number[];
  startFraction: number;
  endFraction: number;
}

/** Returns the share of the edge at `index` that the path covers. */
export function getCoveredFraction({ edges, startFraction, endFraction }: EdgePath, index: number): number {
  return (index === edges.length - 1 ? endFraction : 1) - (index === 0 ? startFraction : 0);
}

/** Returns the distance that the path covers on each of its edges. */
export function getCoveredLengthsM(graph: RoadGraph, path: EdgePath): number[] {
  return path.edges.map((edge, index) => graph.edgeLengthM[edge] * getCoveredFraction(path, index));
}

export function getPathEnd({ edges, endFraction }: EdgePath): { edge: number; fraction: number } {
  return { edge: edges[edges.length - 1], fraction: endFraction };
}

export function getPathPoints(graph: RoadGraph, path: EdgePath): LatLng[] {
  const line = createPath(path.edges.flatMap((edge, index) => getEdgePoints(graph, edge).slice(index === 0 ? 0 : 1)));
  const startM = graph.edgeLengthM[path.edges[0]] * path.startFraction;
  return slicePath(line, startM, startM + sum(getCoveredLengthsM(graph, path)));
}

/** Returns the fraction of the length of `path` that lies on `links`, or 1 when it has no length. */
export function getSharedFraction(graph: RoadGraph, path: EdgePath, links: Set<number>): number {
  let lengthM = 0;
  let sharedLengthM = 0;
  path.edges.forEach((edge, index) => {
    const coveredM = graph.edgeLengthM[edge] * getCoveredFraction(path, index);
    lengthM += coveredM;
    if (links.has(graph.edgeLink[edge])) sharedLengthM += coveredM;
  });
  return lengthM === 0 ? 1 : sharedLengthM / lengthM;
}

export function getPathLinks(graph: RoadGraph, { edges }: EdgePath): Set<number> {
  return new Set(edges.map((edge) => graph.edgeLink[edge]));
}
