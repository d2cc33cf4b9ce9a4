import { getBearingDeg, getDistanceM, getTurnAngleDeg, projectOntoSegment, type LatLng } from '@darbak/core/geo';
import { createPath, findFloorIndex, type Path } from '@darbak/core/path';
import FlatQueue from 'flatqueue';
import type { EdgePath } from '../dataset/edge-path';
import { getEdgePoints, getTurnDurationS, listNextEdges, type RoadGraph } from '../dataset/road-graph';
import { findEdgePositions, type EdgePosition } from '../dataset/snapping';
import { groupIntoMap } from '../group-into-map';
import { findTurnaround } from './departures';
import { WorkBudget } from './work-budget';

/** The graph, followed up to the end of `edge`, which lies `endOffsetM` along the line. */
interface MatchState {
  edge: number;
  endOffsetM: number;
  /** The sum of the mismatches so far. */
  errorM: number;
  previous: MatchState | null;
  /** Where the line starts on `edge` or turns around onto it. Null when it enters from a junction. */
  startFraction: number | null;
}

/** A position at which the line may end or turn around, `offsetM` along it. */
interface LineEnd extends EdgePosition {
  offsetM: number;
}

/** The matcher's work in one request. A unit is about one projection of a point, and a commute takes 2,000. */
export const MAX_MATCH_UNIT_COUNT = 200_000;
const SPATIAL_QUERY_UNIT_COUNT = 200;
/** How far a redrawn road may lie from the saved line and still be the same road. */
const TOLERANCE_M = 25;
/** At a corner, a parallel road is longer or shorter by up to twice its distance from the line. */
const ALONG_TOLERANCE_M = 2 * TOLERANCE_M;
/** Polyline rounding moves a point by less than this. */
const POINT_ROUNDING_M = 0.8;
/** The mismatch, across and along the line, that rounding can cause. */
const ROUNDING_ERROR_M = 3;
const TURNAROUND_MIN_ANGLE_DEG = 150;
/** Makes a U-turn at a junction one of the graph's turns, and not a turnaround at a stop. */
const TURNAROUND_ERROR_M = 1;
/** Of paths that fit the line equally well, selects the quickest. */
const ERROR_M_PER_SECOND = 0.0001;

function listTurnaroundIndexes(points: LatLng[]): number[] {
  const bearingsDeg = points.slice(1).map((point, index) => getBearingDeg(points[index], point));
  const isTurnaround = (index: number): boolean =>
    Math.abs(getTurnAngleDeg(bearingsDeg[index - 1], bearingsDeg[index])) >= TURNAROUND_MIN_ANGLE_DEG;
  return [...bearingsDeg.keys()].slice(1).filter(isTurnaround);
}

function listPaths(lastState: MatchState, lastFraction: number): EdgePath[] {
  const paths: EdgePath[] = [];
  let edges: number[] = [];
  let endFraction = lastFraction;
  for (let state: MatchState | null = lastState; state; state = state.previous) {
    edges.push(state.edge);
    if (state.startFraction === null) continue;
    paths.push({ edges: edges.reverse(), startFraction: state.startFraction, endFraction });
    edges = [];
    endFraction = 1 - state.startFraction;
  }
  return paths.reverse();
}

/** A best-first search on the accumulated mismatch between the graph and one line. */
class LineMatcher {
  private readonly queue = new FlatQueue<MatchState>();
  private readonly endsByEdge: Map<number, LineEnd[]>;
  private best: { state: MatchState; fraction: number; errorM: number } | null = null;

  constructor(
    private readonly graph: RoadGraph,
    private readonly line: Path,
    private readonly budget: WorkBudget,
  ) {
    const endIndexes = [line.points.length - 1, ...listTurnaroundIndexes(line.points)];
    const ends = endIndexes.flatMap((index) =>
      this.findPositions(index).map((position) => ({ ...position, offsetM: line.offsetsM[index] })),
    );
    this.endsByEdge = groupIntoMap(ends, ({ edge }) => edge);
  }

  findPaths(): EdgePath[] | null {
    const { graph, queue } = this;
    for (const { edge, fraction, distanceM } of this.findPositions(0)) {
      this.startPath(edge, fraction, 0, Math.max(0, distanceM - POINT_ROUNDING_M), null);
    }

    // A line that loops visits an edge once per lap, so the key includes the offset.
    const visitedKeys = new Set<number>();
    for (let state = queue.pop(); state && state.errorM < (this.best?.errorM ?? Infinity); state = queue.pop()) {
      if (!this.budget.spendUnits(1)) return null;
      if (state.startFraction !== null) this.checkEnds(state);
      const key = Math.round(state.endOffsetM / TOLERANCE_M) * graph.edgeLink.length + state.edge;
      if (visitedKeys.has(key)) continue;
      visitedKeys.add(key);
      const drivingS = graph.edgeFreeFlowS[state.edge] * (1 - (state.startFraction ?? 0));
      for (const edge of listNextEdges(graph, state.edge)) {
        const endOffsetM = state.endOffsetM + graph.edgeLengthM[edge];
        const errorM = state.errorM + (drivingS + getTurnDurationS(graph, state.edge, edge)) * ERROR_M_PER_SECOND;
        this.checkEnds({ edge, endOffsetM, errorM, previous: state, startFraction: null });
        this.followEdge(state, edge, errorM);
      }
    }
    return this.best && listPaths(this.best.state, this.best.fraction);
  }

  private findPositions(pointIndex: number): EdgePosition[] {
    if (!this.budget.spendUnits(SPATIAL_QUERY_UNIT_COUNT)) return [];
    return findEdgePositions(this.graph, this.line.points[pointIndex], TOLERANCE_M);
  }

  private startPath(
    edge: number,
    fraction: number,
    offsetM: number,
    errorM: number,
    previous: MatchState | null,
  ): void {
    const endOffsetM = offsetM + (1 - fraction) * this.graph.edgeLengthM[edge];
    this.queue.push({ edge, endOffsetM, errorM, previous, startFraction: fraction }, errorM);
  }

  /** Ends the path on `state.edge`, or turns it around there, wherever the line does so. */
  private checkEnds(state: MatchState): void {
    const { graph } = this;
    for (const end of this.endsByEdge.get(state.edge) ?? []) {
      this.budget.spendUnits(1);
      const lengthErrorM = Math.abs(state.endOffsetM - (1 - end.fraction) * graph.edgeLengthM[end.edge] - end.offsetM);
      if (lengthErrorM > TOLERANCE_M || end.fraction < (state.startFraction ?? 0)) continue;
      const errorM = state.errorM + Math.max(0, end.distanceM + lengthErrorM - ROUNDING_ERROR_M);
      if (end.offsetM < this.line.lengthM) {
        const hasMoved = state.startFraction === null || end.fraction > state.startFraction + Number.EPSILON;
        const back = hasMoved && findTurnaround(graph, end);
        if (back) this.startPath(back.edges[0], back.startFraction, end.offsetM, errorM + TURNAROUND_ERROR_M, state);
      } else if (errorM < (this.best?.errorM ?? Infinity)) {
        this.best = { state, fraction: end.fraction, errorM };
      }
    }
  }

  /** Queues the state after `edge`, if each of that edge's points lies on the line in turn. */
  private followEdge(previous: MatchState, edge: number, startErrorM: number): void {
    const edgePoints = getEdgePoints(this.graph, edge);
    let { endOffsetM } = previous;
    let errorM = startErrorM;
    for (let index = 1; index < edgePoints.length; index++) {
      const expectedOffsetM = endOffsetM + getDistanceM(edgePoints[index - 1], edgePoints[index]);
      const { offsetM, mismatchM } = this.locateOnLine(edgePoints[index], expectedOffsetM);
      if (mismatchM > ALONG_TOLERANCE_M) return;
      endOffsetM = offsetM;
      errorM += Math.max(0, mismatchM - ROUNDING_ERROR_M);
    }
    this.queue.push({ edge, endOffsetM, errorM, previous, startFraction: null }, errorM);
  }

  /** Finds `point` near `expectedOffsetM`. The mismatch adds up the distances across and along the line. */
  private locateOnLine(point: LatLng, expectedOffsetM: number): { offsetM: number; mismatchM: number } {
    const { points, offsetsM } = this.line;
    const best = { offsetM: expectedOffsetM, mismatchM: Infinity };
    let index = findFloorIndex(offsetsM, expectedOffsetM - ALONG_TOLERANCE_M);
    for (; index < points.length - 1 && offsetsM[index] <= expectedOffsetM + ALONG_TOLERANCE_M; index++) {
      this.budget.spendUnits(1);
      const { fraction, distanceM } = projectOntoSegment(point, points[index], points[index + 1]);
      const offsetM = offsetsM[index] + (offsetsM[index + 1] - offsetsM[index]) * fraction;
      const mismatchM = distanceM + Math.abs(offsetM - expectedOffsetM);
      if (distanceM > TOLERANCE_M || mismatchM >= best.mismatchM) continue;
      best.offsetM = offsetM;
      best.mismatchM = mismatchM;
    }
    return best;
  }
}

/**
 * Finds the legal drive that follows `points` most closely: one path, and one more for each stop at which it turns
 * around. Returns null when the roads no longer allow that trip, or when `budget` runs out.
 */
export function matchPolyline(
  graph: RoadGraph,
  points: LatLng[],
  budget = new WorkBudget(MAX_MATCH_UNIT_COUNT),
): EdgePath[] | null {
  if (!budget.spendUnits(points.length)) return null;
  const distinctPoints = points.filter(
    ({ lat, lng }, index) => index === 0 || lat !== points[index - 1].lat || lng !== points[index - 1].lng,
  );
  return distinctPoints.length < 2 ? null : new LineMatcher(graph, createPath(distinctPoints), budget).findPaths();
}
