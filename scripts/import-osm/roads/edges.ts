import { getBearingDeg } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import { ACCESS, type Access } from './access-tags';
import type { Link } from './links';

/** A link in one direction of travel. The compiler works on these objects, then packs them into a `RoadGraph`. */
export interface Edge {
  /** Set by `numberEdges`. */
  index: number;
  link: Link;
  isReversed: boolean;
  /** Who may pass the node at the edge's end. */
  endAccess: Access;
  startBearingDeg: number;
  endBearingDeg: number;
  turns: Turn[];
}

export interface Turn {
  edge: Edge;
  durationS: number;
}

/** Bearings are measured over this distance, so that a kink at the junction does not decide the turn angle. */
const BEARING_BASELINE_M = 15;

function createEdge(link: Link, isReversed: boolean, startBearingDeg: number, endBearingDeg: number): Edge {
  return { index: -1, link, isReversed, endAccess: ACCESS.public, startBearingDeg, endBearingDeg, turns: [] };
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

/** True when `to` leads back along the link of `from`. */
export function isReversal(from: Edge, to: Edge): boolean {
  return from.link === to.link && from.isReversed !== to.isReversed;
}

/** True for an edge and any copy of it. */
export function isSameEdge(first: Edge, second: Edge): boolean {
  return first.link === second.link && first.isReversed === second.isReversed;
}
