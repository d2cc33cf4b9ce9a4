import { getBearingDeg, getTurnAngleDeg } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import type { Link } from './links';
import { NO_CONTROL, type NodeControl } from './node-controls';

/** A link in one direction of travel. The compiler works on these objects, then packs them into a `RoadGraph`. */
export interface Edge {
  /** Set by `numberEdges`. */
  index: number;
  link: Link;
  isReversed: boolean;
  endControl: NodeControl;
  startBearingDeg: number;
  endBearingDeg: number;
  /** The edges that a car may turn into. Edges that end at one node share this array, so it is replaced, never changed. */
  nextEdges: readonly Edge[];
  /** The time that crossing the other roads at the edge's end takes. */
  crossingS: number;
  /** The next edges that complete a U-turn across a median. */
  medianUTurnEdges: readonly Edge[];
}

const NO_EDGES: readonly Edge[] = [];
/** Bearings are measured over this distance, so that a kink at the junction does not decide the turn angle. */
const BEARING_BASELINE_M = 15;

function createEdge(link: Link, isReversed: boolean, startBearingDeg: number, endBearingDeg: number): Edge {
  return {
    index: -1,
    link,
    isReversed,
    endControl: NO_CONTROL,
    startBearingDeg,
    endBearingDeg,
    nextEdges: NO_EDGES,
    crossingS: 0,
    medianUTurnEdges: NO_EDGES,
  };
}

export function createEdges(link: Link): Edge[] {
  const path = createPath(link.points);
  const firstPoint = link.points[0];
  const lastPoint = link.points[link.points.length - 1];
  const startBearingDeg = getBearingDeg(firstPoint, getPointAt(path, BEARING_BASELINE_M));
  const endBearingDeg = getBearingDeg(getPointAt(path, path.lengthM - BEARING_BASELINE_M), lastPoint);
  const forwardEdge = createEdge(link, false, startBearingDeg, endBearingDeg);
  if (link.road.isOneWay) return [forwardEdge];
  return [forwardEdge, createEdge(link, true, (endBearingDeg + 180) % 360, (startBearingDeg + 180) % 360)];
}

/** Sets the `index` of each edge to its index in `edges`. */
export function numberEdges(edges: Edge[]): void {
  edges.forEach((edge, index) => (edge.index = index));
}

export function getStartNodeId({ link, isReversed }: Edge): number {
  return isReversed ? link.endNodeId : link.startNodeId;
}

export function getEndNodeId({ link, isReversed }: Edge): number {
  return isReversed ? link.startNodeId : link.endNodeId;
}

export function getAngleDeg(from: Edge, to: Edge): number {
  return getTurnAngleDeg(from.endBearingDeg, to.startBearingDeg);
}

/** True when `to` leads back along the link of `from`. */
export function isReversal(from: Edge, to: Edge): boolean {
  return from.link === to.link && from.isReversed !== to.isReversed;
}

/** True for an edge and any copy of it. */
export function isSameEdge(first: Edge, second: Edge): boolean {
  return first.link === second.link && first.isReversed === second.isReversed;
}
