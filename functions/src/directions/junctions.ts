import { getBearingDeg, getDistanceM, getTurnAngleDeg, type LatLng } from '@darbak/core/geo';
import { getCoveredLengthsM, type EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, listNextEdges, type Road, type RoadGraph } from '../dataset/road-graph';

/** A road that leaves a junction. A positive angle is to the right of the direction of arrival. */
export interface Branch {
  road: Road;
  angleDeg: number;
}

/** A point where a path moves from one edge to the next, as the driver sees it. */
export interface Junction {
  offsetM: number;
  from: Road;
  arrivalBearingDeg: number;
  taken: Branch;
  /** The other legal ways on, except turning back. */
  others: Branch[];
  exitNumber: string | null;
}

/** Bearings are taken to the first point at least this far from the junction, to ignore kinks in the drawing. */
const BEARING_BASELINE_M = 12;

/** Returns the bearing from one end of `link` into the link. */
function getInwardBearingDeg(graph: RoadGraph, link: number, isFromLastPoint: boolean): number {
  const getPoint = (index: number): LatLng => ({ lat: graph.pointLat[index], lng: graph.pointLng[index] });
  const firstIndex = graph.linkFirstPoint[link];
  const lastIndex = graph.linkFirstPoint[link + 1] - 1;
  const step = isFromLastPoint ? -1 : 1;
  const endIndex = isFromLastPoint ? lastIndex : firstIndex;
  const endPoint = getPoint(endIndex);
  let index = endIndex + step;
  while (index > firstIndex && index < lastIndex && getDistanceM(endPoint, getPoint(index)) < BEARING_BASELINE_M) {
    index += step;
  }
  return getBearingDeg(endPoint, getPoint(index));
}

export function listJunctions(graph: RoadGraph, path: EdgePath): Junction[] {
  const { edgeLink, edgeIsReversed } = graph;
  const lengthsM = getCoveredLengthsM(graph, path);
  let offsetM = 0;
  return path.edges.slice(1).map((takenEdge, index) => {
    const edge = path.edges[index];
    const arrivalBearingDeg = (getInwardBearingDeg(graph, edgeLink[edge], !edgeIsReversed[edge]) + 180) % 360;

    function createBranch(next: number): Branch {
      const bearingDeg = getInwardBearingDeg(graph, edgeLink[next], edgeIsReversed[next] === 1);
      return { road: getEdgeRoad(graph, next), angleDeg: getTurnAngleDeg(arrivalBearingDeg, bearingDeg) };
    }

    const others: Branch[] = [];
    for (const next of listNextEdges(graph, edge)) {
      if (next !== takenEdge && edgeLink[next] !== edgeLink[edge]) others.push(createBranch(next));
    }
    offsetM += lengthsM[index];
    const exitNumber = graph.exitNumbers[graph.edgeEndJunction[edge]] ?? null;
    const from = getEdgeRoad(graph, edge);
    return { offsetM, from, arrivalBearingDeg, taken: createBranch(takenEdge), others, exitNumber };
  });
}
