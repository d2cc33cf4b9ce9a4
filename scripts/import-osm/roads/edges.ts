import { getBearingDeg } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import type { Link } from './links';

/** A link in one direction of travel. The compiler works on these objects, then packs them into a `RoadGraph`. */
export interface Edge {
  link: Link;
  isReversed: boolean;
  startNodeId: number;
  endNodeId: number;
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

export function createEdges(link: Link): Edge[] {
  const path = createPath(link.points);
  const firstPoint = link.points[0];
  const lastPoint = link.points[link.points.length - 1];
  const startBearingDeg = getBearingDeg(firstPoint, getPointAt(path, BEARING_BASELINE_M));
  const endBearingDeg = getBearingDeg(getPointAt(path, path.lengthM - BEARING_BASELINE_M), lastPoint);
  const forwardEdge: Edge = {
    link,
    isReversed: false,
    startNodeId: link.startNodeId,
    endNodeId: link.endNodeId,
    startBearingDeg,
    endBearingDeg,
    turns: [],
  };
  if (link.road.isOneWay) return [forwardEdge];
  const reverseEdge: Edge = {
    link,
    isReversed: true,
    startNodeId: link.endNodeId,
    endNodeId: link.startNodeId,
    startBearingDeg: (endBearingDeg + 180) % 360,
    endBearingDeg: (startBearingDeg + 180) % 360,
    turns: [],
  };
  return [forwardEdge, reverseEdge];
}

/** True for an edge and any copy of it. */
export function isSameEdge(first: Edge, second: Edge): boolean {
  return first.link === second.link && first.isReversed === second.isReversed;
}
