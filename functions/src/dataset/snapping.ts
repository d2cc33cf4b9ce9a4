import { getBoundsAround, getTurnAngleDeg, projectOntoSegment, type Bounds, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath } from '@darbak/core/path';
import { memoize } from 'es-toolkit';
import Flatbush from 'flatbush';
import { getLinkPoints, type RoadGraph } from './road-graph';

/** A point on an edge, as the result of projecting another point onto it. */
export interface EdgePosition {
  edge: number;
  /** From 0 at the start of the edge to 1 at its end. */
  fraction: number;
  point: LatLng;
  /** Distance from the projected point. */
  distanceM: number;
  bearingDeg: number;
}

const FIRST_RADIUS_M = 60;
/** Keeps a search from the desert from taking in a whole district at once. */
const MAX_RADIUS_STEP_M = 500;
/** A road that runs against the heading loses to one that runs with it and is up to this much farther away. */
const OPPOSITE_HEADING_PENALTY_M = 80;
/** Positions that score within this of the best are equivalent, as at a junction. */
export const TIE_TOLERANCE_M = 0.5;

const getLinkIndex = memoize((graph: RoadGraph): Flatbush => Flatbush.from(new Uint8Array(graph.linkIndex).buffer));

export function findLinksInBounds(graph: RoadGraph, { west, south, east, north }: Bounds): number[] {
  return getLinkIndex(graph).search(west, south, east, north);
}

export function isLineWithin(line: LatLng[], point: LatLng, radiusM: number): boolean {
  return line.some((end, index) => index > 0 && projectOntoSegment(point, line[index - 1], end).distanceM <= radiusM);
}

export function findEdgePositions(graph: RoadGraph, point: LatLng, radiusM: number): EdgePosition[] {
  const positions: EdgePosition[] = [];
  for (const link of findLinksInBounds(graph, getBoundsAround(point, radiusM))) {
    const linkPoints = getLinkPoints(graph, link);
    if (!isLineWithin(linkPoints, point, radiusM)) continue;
    const path = createPath(linkPoints);
    const { offsetM, distanceM, bearingDeg } = projectOntoPath(path, point);
    const linkFraction = path.lengthM === 0 ? 0 : offsetM / path.lengthM;
    for (let edge = graph.linkFirstEdge[link]; edge < graph.linkFirstEdge[link + 1]; edge++) {
      const isReversed = graph.edgeIsReversed[edge] === 1;
      positions.push({
        edge,
        fraction: isReversed ? 1 - linkFraction : linkFraction,
        point: getPointAt(path, offsetM),
        distanceM,
        bearingDeg: isReversed ? (bearingDeg + 180) % 360 : bearingDeg,
      });
    }
  }
  return positions;
}

/** Returns the positions within `maxDistanceM` whose distance plus penalty is lowest. */
export function findBestPositions(
  graph: RoadGraph,
  point: LatLng,
  maxDistanceM: number,
  getPenaltyM: (position: EdgePosition) => number,
): EdgePosition[] {
  let radiusM = Math.min(FIRST_RADIUS_M, maxDistanceM);
  for (;;) {
    const positions = findEdgePositions(graph, point, radiusM);
    const scoresM = positions.map((position) => position.distanceM + getPenaltyM(position));
    const bestScoreM = scoresM.reduce((best, scoreM) => Math.min(best, scoreM), Infinity);
    const neededRadiusM = Math.min(bestScoreM, maxDistanceM);
    if (radiusM >= neededRadiusM) return positions.filter((_, index) => scoresM[index] <= bestScoreM + TIE_TOLERANCE_M);
    radiusM = Math.min(radiusM * 2, radiusM + MAX_RADIUS_STEP_M, neededRadiusM);
  }
}

export function getHeadingPenaltyM({ bearingDeg }: EdgePosition, headingDeg: number | undefined): number {
  if (headingDeg === undefined) return 0;
  return (Math.abs(getTurnAngleDeg(headingDeg, bearingDeg)) / 180) * OPPOSITE_HEADING_PENALTY_M;
}

/**
 * Returns the positions on the road nearest to `point`: both directions of a two-way street, or the direction and
 * carriageway that `headingDeg` selects. Returns none when no road is within `maxDistanceM`.
 */
export function snapToRoad(graph: RoadGraph, point: LatLng, maxDistanceM: number, headingDeg?: number): EdgePosition[] {
  return findBestPositions(graph, point, maxDistanceM, (position) => getHeadingPenaltyM(position, headingDeg));
}
