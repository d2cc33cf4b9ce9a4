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

/** Returns the distance that the path covers on each of its edges. */
export function getCoveredLengthsM(graph: RoadGraph, { edges, startFraction, endFraction }: EdgePath): number[] {
  return edges.map((edge, index) => {
    const coveredFraction = (index === edges.length - 1 ? endFraction : 1) - (index === 0 ? startFraction : 0);
    return graph.edgeLengthM[edge] * coveredFraction;
  });
}

export function getPathPoints(graph: RoadGraph, path: EdgePath): LatLng[] {
  const line = createPath(path.edges.flatMap((edge, index) => getEdgePoints(graph, edge).slice(index === 0 ? 0 : 1)));
  const startM = graph.edgeLengthM[path.edges[0]] * path.startFraction;
  return slicePath(line, startM, startM + sum(getCoveredLengthsM(graph, path)));
}

/** Returns the fraction of the length of `path` that lies on `links`. */
export function getSharedFraction(graph: RoadGraph, path: EdgePath, links: Set<number>): number {
  const lengthsM = getCoveredLengthsM(graph, path);
  return sum(lengthsM.filter((_, index) => links.has(graph.edgeLink[path.edges[index]]))) / sum(lengthsM);
}

export function getPathLinks(graph: RoadGraph, { edges }: EdgePath): Set<number> {
  return new Set(edges.map((edge) => graph.edgeLink[edge]));
}
