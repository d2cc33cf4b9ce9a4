import { getDistanceM, projectOntoSegment, type LatLng } from '@darbak/core/geo';
import { createPath, findFloorIndex, type Path } from '@darbak/core/path';
import FlatQueue from 'flatqueue';
import type { EdgePath } from '../dataset/edge-path';
import { getEdgePoints, listNextEdges, type RoadGraph } from '../dataset/road-graph';
import { findEdgePositions } from '../dataset/snapping';

/** The graph, followed up to the end of `edge`, which lies `endOffsetM` along the line. */
interface MatchState {
  edge: number;
  endOffsetM: number;
  /** The sum of the mismatches so far. */
  errorM: number;
  previous: MatchState | null;
  startFraction: number;
}

/** How far a redrawn road may lie from the saved line and still be the same road. */
const TOLERANCE_M = 25;
/** Polyline rounding moves a point by less than this, so it is no mismatch. */
const ROUNDING_ERROR_M = 3;
/** Bounds the work on a line that was not made from these roads. */
const MAX_STATE_COUNT = 20_000;

/** Finds `point` on the line near `expectedOffsetM`. The mismatch adds up the distances across and along the line. */
function locateOnLine(line: Path, point: LatLng, expectedOffsetM: number): { offsetM: number; mismatchM: number } {
  const { points, offsetsM } = line;
  const best = { offsetM: expectedOffsetM, mismatchM: Infinity };
  let index = findFloorIndex(offsetsM, expectedOffsetM - TOLERANCE_M);
  for (; index < points.length - 1 && offsetsM[index] <= expectedOffsetM + TOLERANCE_M; index++) {
    const { fraction, distanceM } = projectOntoSegment(point, points[index], points[index + 1]);
    const offsetM = offsetsM[index] + (offsetsM[index + 1] - offsetsM[index]) * fraction;
    const mismatchM = distanceM + Math.abs(offsetM - expectedOffsetM);
    if (mismatchM >= best.mismatchM) continue;
    best.offsetM = offsetM;
    best.mismatchM = mismatchM;
  }
  return best;
}

/** Returns the state after `edge`, if each of that edge's points lies on the line in turn. */
function followEdge(graph: RoadGraph, line: Path, previous: MatchState, edge: number): MatchState | null {
  const edgePoints = getEdgePoints(graph, edge);
  let { endOffsetM, errorM } = previous;
  for (let index = 1; index < edgePoints.length; index++) {
    const expectedOffsetM = endOffsetM + getDistanceM(edgePoints[index - 1], edgePoints[index]);
    const { offsetM, mismatchM } = locateOnLine(line, edgePoints[index], expectedOffsetM);
    if (mismatchM > TOLERANCE_M) return null;
    endOffsetM = offsetM;
    errorM += Math.max(0, mismatchM - ROUNDING_ERROR_M);
  }
  return { edge, endOffsetM, errorM, previous, startFraction: previous.startFraction };
}

function listEdges(state: MatchState): number[] {
  const edges: number[] = [];
  for (let current: MatchState | null = state; current; current = current.previous) edges.push(current.edge);
  return edges.reverse();
}

/**
 * Finds the legal path that follows `points` most closely, by a best-first search on the accumulated mismatch. Returns
 * null when the roads no longer allow that trip.
 */
export function matchPolyline(graph: RoadGraph, points: LatLng[]): EdgePath | null {
  if (points.length < 2) return null;
  const line = createPath(points);
  const ends = findEdgePositions(graph, points[points.length - 1], TOLERANCE_M);
  const queue = new FlatQueue<MatchState>();
  let bestPath: EdgePath | null = null;
  let bestErrorM = Infinity;

  /** Records the path that ends on `state.edge`, if the line ends there too. */
  function checkEnd(state: MatchState): void {
    for (const { edge, fraction, distanceM } of ends) {
      if (edge !== state.edge || (!state.previous && fraction < state.startFraction)) continue;
      const lengthErrorM = Math.abs(state.endOffsetM - (1 - fraction) * graph.edgeLengthM[edge] - line.lengthM);
      const errorM = state.errorM + Math.max(0, distanceM + lengthErrorM - ROUNDING_ERROR_M);
      if (lengthErrorM > TOLERANCE_M || errorM >= bestErrorM) continue;
      bestErrorM = errorM;
      bestPath = { edges: listEdges(state), startFraction: state.startFraction, endFraction: fraction };
    }
  }

  for (const { edge, fraction, distanceM } of findEdgePositions(graph, points[0], TOLERANCE_M)) {
    const endOffsetM = (1 - fraction) * graph.edgeLengthM[edge];
    const start = { edge, endOffsetM, errorM: distanceM, previous: null, startFraction: fraction };
    checkEnd(start);
    queue.push(start, start.errorM);
  }

  const visitedOffsetsM = new Map<number, number>();
  for (let stateCount = 0; stateCount < MAX_STATE_COUNT; stateCount++) {
    const state = queue.pop();
    if (!state || state.errorM >= bestErrorM) break;
    if (Math.abs((visitedOffsetsM.get(state.edge) ?? Infinity) - state.endOffsetM) <= TOLERANCE_M) continue;
    visitedOffsetsM.set(state.edge, state.endOffsetM);
    for (const edge of listNextEdges(graph, state.edge)) {
      const endOffsetM = state.endOffsetM + graph.edgeLengthM[edge];
      if (endOffsetM >= line.lengthM - TOLERANCE_M) checkEnd({ ...state, edge, endOffsetM, previous: state });
      const next = followEdge(graph, line, state, edge);
      if (next) queue.push(next, next.errorM);
    }
  }
  return bestPath;
}
