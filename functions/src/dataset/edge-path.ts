import type { LatLng } from '@darbak/core/geo';
import { createPath, slicePath } from '@darbak/core/path';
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

function sliceEdge(graph: RoadGraph, edge: number, startFraction: number, endFraction: number): LatLng[] {
  const points = getEdgePoints(graph, edge);
  if (startFraction === 0 && endFraction === 1) return points;
  const line = createPath(points);
  return slicePath(line, line.lengthM * startFraction, line.lengthM * endFraction);
}

export function getPathPoints(graph: RoadGraph, { edges, startFraction, endFraction }: EdgePath): LatLng[] {
  const points: LatLng[] = [];
  edges.forEach((edge, index) => {
    const [start, end] = [index === 0 ? startFraction : 0, index === edges.length - 1 ? endFraction : 1];
    const edgePoints = sliceEdge(graph, edge, start, end);
    if (index === 0) points.push(edgePoints[0]);
    if (start < end) for (let point = 1; point < edgePoints.length; point++) points.push(edgePoints[point]);
  });
  // A path without length is still a line of two points.
  return points.length > 1 ? points : [points[0], points[0]];
}

/** Returns the fraction of the length of `path` whose links pass `isShared`, or 1 when it has no length. */
export function getSharedFraction(graph: RoadGraph, path: EdgePath, isShared: (link: number) => boolean): number {
  const { edges } = path;
  let lengthM = 0;
  let sharedLengthM = 0;
  for (let index = 0; index < edges.length; index++) {
    const coveredM = graph.edgeLengthM[edges[index]] * getCoveredFraction(path, index);
    lengthM += coveredM;
    if (isShared(graph.edgeLink[edges[index]])) sharedLengthM += coveredM;
  }
  return lengthM === 0 ? 1 : sharedLengthM / lengthM;
}

/** Returns the fraction of the length of `path` that lies on the links of `other`. */
export function getOverlapFraction(graph: RoadGraph, path: EdgePath, other: EdgePath): number {
  const links = new Set(other.edges.map((edge) => graph.edgeLink[edge]));
  return getSharedFraction(graph, path, (link) => links.has(link));
}
