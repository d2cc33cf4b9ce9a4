import { inRange } from 'es-toolkit';
import { MAX_MEDIAN_CROSSING_M, MEDIAN_U_TURN_MIN_ANGLE_DEG } from '@functions/dataset/median-u-turn';
import { getRoadRank, isHighway, isMainRoad } from '@functions/dataset/road-graph';
import { groupIntoMap } from '@functions/group-into-map';
import { ACCESS } from './access-tags';
import { getAngleDeg, getEndNodeId, getStartNodeId, isReversal, isSameEdge, type Edge } from './edges';
import { NO_CONTROL, type NodeControls } from './node-controls';

const ROAD_CHANGE_S = 3;
const RIGHT_TURN_S = 9;
const LEFT_TURN_S = 12;
const SHARP_TURN_S = 30;
/** Turning around on a two-way street. */
const REVERSAL_S = 60;
/** Added to the two left turns of a U-turn across a median, for the wait for a gap in oncoming traffic. */
const MEDIAN_U_TURN_S = 15;
/** Few signals are mapped, so crossing an equal or larger road costs time without one too. */
const MAIN_ROAD_CROSSING_S = 12;
const STREET_CROSSING_S = 4;

const STRAIGHT_MAX_ANGLE_DEG = 35;
const CROSSING_MIN_ANGLE_DEG = 55;
const SHARP_MIN_ANGLE_DEG = 135;

function getManeuverDurationS(from: Edge, to: Edge): number {
  const { crossingS } = from;
  const fromRoad = from.link.road;
  const toRoad = to.link.road;
  if (isReversal(from, to)) return REVERSAL_S;
  if (fromRoad.isRoundabout) return 0;
  if (toRoad.isRoundabout) return RIGHT_TURN_S;

  const angleDeg = getAngleDeg(from, to);
  if (Math.abs(angleDeg) >= SHARP_MIN_ANGLE_DEG) return SHARP_TURN_S;
  if (Math.abs(angleDeg) > STRAIGHT_MAX_ANGLE_DEG) return angleDeg > 0 ? RIGHT_TURN_S : LEFT_TURN_S + crossingS;
  const isSameKindOfRoad = fromRoad.roadClass === toRoad.roadClass && fromRoad.isRamp === toRoad.isRamp;
  return crossingS + (isSameKindOfRoad ? 0 : ROAD_CHANGE_S);
}

function getCrossingDurationS(from: Edge, nextEdges: Edge[]): number {
  if (from.link.road.isRoundabout || from.link.road.roadClass === 'motorway') return 0;
  const crossRoads = nextEdges
    .filter((next) => inRange(Math.abs(getAngleDeg(from, next)), CROSSING_MIN_ANGLE_DEG, SHARP_MIN_ANGLE_DEG))
    .map(({ link }) => link.road)
    .filter((road) => !road.isRamp && getRoadRank(road) <= getRoadRank(from.link.road));
  if (crossRoads.length === 0) return 0;
  return crossRoads.some(isMainRoad) ? MAIN_ROAD_CROSSING_S : STREET_CROSSING_S;
}

/** Doubling back where a ramp meets a highway is impossible, although mappers seldom add a restriction for it. */
function isImpossibleTurn(from: Edge, to: Edge): boolean {
  const roads = [from.link.road, to.link.road];
  const joinsRampAndHighway = roads.some(isHighway) && roads.some((road) => road.isRamp);
  return joinsRampAndHighway && Math.abs(getAngleDeg(from, to)) >= SHARP_MIN_ANGLE_DEG;
}

export function getTurnDurationS(from: Edge, to: Edge): number {
  const isMedianUTurn = from.medianUTurnEdges.some((edge) => isSameEdge(edge, to));
  return getManeuverDurationS(from, to) + from.endControl.waitS + (isMedianUTurn ? MEDIAN_U_TURN_S : 0);
}

/** Fills in the `endControl`, `nextEdges` and `crossingS` of every edge. */
export function connectEdges(edges: Edge[], controls: NodeControls): void {
  const edgesByStartNode = groupIntoMap(edges, getStartNodeId);
  for (const edge of edges) {
    const control = controls.get(getEndNodeId(edge)) ?? NO_CONTROL;
    const leavingEdges = edgesByStartNode.get(getEndNodeId(edge)) ?? [];
    const isPossible = (next: Edge): boolean =>
      control.access === ACCESS.denied ? isReversal(edge, next) : !isImpossibleTurn(edge, next);
    edge.endControl = control;
    edge.nextEdges = leavingEdges.every(isPossible) ? leavingEdges : leavingEdges.filter(isPossible);
    edge.crossingS = control.isSignal ? 0 : getCrossingDurationS(edge, leavingEdges);
  }
}

/** Returns each sequence of carriageway, median opening and opposite carriageway that starts with `from`. */
export function listMedianUTurns(from: Edge): Edge[][] {
  if (!from.link.road.isOneWay || from.link.road.isRoundabout) return [];
  return from.nextEdges.flatMap((via) => {
    if (via.link.lengthM > MAX_MEDIAN_CROSSING_M || getAngleDeg(from, via) >= 0) return [];
    return via.nextEdges
      .filter((to) => to.link.road.isOneWay && Math.abs(getAngleDeg(from, to)) >= MEDIAN_U_TURN_MIN_ANGLE_DEG)
      .map((to) => [from, via, to]);
  });
}
