import { getBearingDeg, getTurnAngleDeg } from '@darbak/core/geo';
import { createPath, getBearingAt, getPointAt } from '@darbak/core/path';
import {
  getEdgePoints,
  getEdgeRoad,
  getRoadRank,
  isMainRoad,
  type Road,
  type RoadGraph,
} from '@functions/dataset/road-graph';
import { findEdgePositions } from '@functions/dataset/snapping';
import { CARRIAGEWAYS } from '@functions/dataset/snapping-rules';

const MIN_SEPARATION_M = 4;
const MAX_SEPARATION_M = 45;
const MAX_ANGLE_ERROR_DEG = 15;

function canBeCarriageway(road: Road): boolean {
  return road.isOneWay && !road.isRamp && !road.isRoundabout && !road.isDestinationOnly;
}

/** Traffic drives on the right, so a service road lies to the right of its main road. */
function isCarriagewayPair(left: Road, right: Road): boolean {
  return isMainRoad(left) && getRoadRank(left) <= getRoadRank(right);
}

function findCarriageway(graph: RoadGraph, edge: number): (typeof CARRIAGEWAYS)[number] {
  const road = getEdgeRoad(graph, edge);
  if (!canBeCarriageway(road)) return undefined;
  const path = createPath(getEdgePoints(graph, edge));
  const midpoint = getPointAt(path, path.lengthM / 2);
  const bearingDeg = getBearingAt(path, path.lengthM / 2);
  const hasAngle = (otherBearingDeg: number, angleDeg: number): boolean =>
    Math.abs(getTurnAngleDeg(bearingDeg, otherBearingDeg) - angleDeg) <= MAX_ANGLE_ERROR_DEG;

  for (const other of findEdgePositions(graph, midpoint, MAX_SEPARATION_M)) {
    const otherRoad = getEdgeRoad(graph, other.edge);
    if (!canBeCarriageway(otherRoad) || other.distanceM < MIN_SEPARATION_M || !hasAngle(other.bearingDeg, 0)) continue;
    const sideBearingDeg = getBearingDeg(midpoint, other.point);
    if (hasAngle(sideBearingDeg, 90) && isCarriagewayPair(road, otherRoad)) return 'main';
    if (hasAngle(sideBearingDeg, -90) && isCarriagewayPair(otherRoad, road)) return 'service';
  }
  return undefined;
}

/** Returns `RoadGraph.linkCarriageway`. Few service roads are tagged or named as such, so it uses their geometry. */
export function markCarriageways(graph: RoadGraph): Uint8Array {
  return Uint8Array.from(graph.linkRoad, (_, link) =>
    CARRIAGEWAYS.indexOf(findCarriageway(graph, graph.linkFirstEdge[link])),
  );
}
