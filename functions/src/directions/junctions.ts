import { getBearingDeg, getDistanceM, getTurnAngleDeg, type LatLng } from '@darbak/core/geo';
import { memoize, sum } from 'es-toolkit';
import { getCoveredLengthsM, type EdgePath } from '../dataset/edge-path';
import {
  getEdgeRoad,
  isHighway,
  listNextEdges,
  listPreviousEdges,
  type Road,
  type RoadGraph,
} from '../dataset/road-graph';
import { getCarriageway } from '../dataset/snapping-rules';
import { haveSameName } from './road-names';

/** A road that leaves a junction. A positive angle is to the right of the direction of arrival. */
export interface Branch {
  road: Road;
  angleDeg: number;
  /** True for a short one-way road that curves into a turn or a U-turn. Few of these are tagged as ramps. */
  isTurnLane: boolean;
}

/** A point where a path moves from one edge to the next, as the driver sees it. */
export interface Junction {
  /** The junction's index among those of its path. */
  index: number;
  offsetM: number;
  from: Road;
  isFromUnnamedServiceRoad: boolean;
  isToUnnamedServiceRoad: boolean;
  arrivalBearingDeg: number;
  taken: Branch;
  /** The other legal ways on, except turning back. */
  others: Branch[];
  /** True where the path joins the through traffic of another one-way road, without a ramp. */
  joinsOtherRoad: boolean;
  exitNumber: string | null;
  /** The angle of every road that leaves a roundabout here, whether or not a car may use it. */
  roundaboutExitAnglesDeg: number[];
}

export const STRAIGHT_MAX_ANGLE_DEG = 25;
/** Bearings are taken to the first point at least this far from the junction, to ignore kinks in the drawing. */
const BEARING_BASELINE_M = 12;
/** A junction this close to either end of the path needs no instruction. */
const END_MARGIN_M = 5;
export const MAX_TURN_LANE_M = 300;
const TURN_LANE_MIN_ANGLE_DEG = 70;

/** Two bearings per link, each NaN until it is first needed. */
const getBearingCache = memoize((graph: RoadGraph) => new Float32Array(2 * graph.linkRoad.length).fill(NaN));

function measureInwardBearingDeg(graph: RoadGraph, link: number, isFromLastPoint: boolean): number {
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

/** Returns the bearing from one end of `link` into the link. */
function getInwardBearingDeg(graph: RoadGraph, link: number, isFromLastPoint: boolean): number {
  const bearingsDeg = getBearingCache(graph);
  const index = 2 * link + Number(isFromLastPoint);
  if (Number.isNaN(bearingsDeg[index])) bearingsDeg[index] = measureInwardBearingDeg(graph, link, isFromLastPoint);
  return bearingsDeg[index];
}

function getEndBearingDeg(graph: RoadGraph, edge: number): number {
  return (getInwardBearingDeg(graph, graph.edgeLink[edge], !graph.edgeIsReversed[edge]) + 180) % 360;
}

function isUnnamedServiceRoad(graph: RoadGraph, edge: number): boolean {
  const road = getEdgeRoad(graph, edge);
  return road.name === null && !isHighway(road) && getCarriageway(graph, edge) === 'service';
}

function getStartBearingDeg(graph: RoadGraph, edge: number): number {
  return getInwardBearingDeg(graph, graph.edgeLink[edge], graph.edgeIsReversed[edge] === 1);
}

function joinsOtherRoad(graph: RoadGraph, edge: number, takenEdge: number): boolean {
  const [from, road] = [getEdgeRoad(graph, edge), getEdgeRoad(graph, takenEdge)];
  if (road === from || !road.isOneWay || road.isRamp || from.isRamp || haveSameName(from, road)) return false;
  return listPreviousEdges(graph, takenEdge).some(
    (other) =>
      graph.edgeLink[other] !== graph.edgeLink[edge] &&
      Math.abs(getTurnAngleDeg(getEndBearingDeg(graph, other), getStartBearingDeg(graph, takenEdge))) <=
        STRAIGHT_MAX_ANGLE_DEG,
  );
}

export function describeJunction(graph: RoadGraph, edge: number, takenEdge: number, index = 0, offsetM = 0): Junction {
  const { edgeLink } = graph;
  const arrivalBearingDeg = getEndBearingDeg(graph, edge);

  function createBranch(next: number): Branch {
    const road = getEdgeRoad(graph, next);
    const isTurnLane =
      road.isOneWay &&
      graph.edgeLengthM[next] <= MAX_TURN_LANE_M &&
      Math.abs(getTurnAngleDeg(arrivalBearingDeg, getEndBearingDeg(graph, next))) >= TURN_LANE_MIN_ANGLE_DEG;
    return { road, angleDeg: getTurnAngleDeg(arrivalBearingDeg, getStartBearingDeg(graph, next)), isTurnLane };
  }

  const others: Branch[] = [];
  for (const next of listNextEdges(graph, edge)) {
    if (next !== takenEdge && edgeLink[next] !== edgeLink[edge]) others.push(createBranch(next));
  }
  const junctionId = graph.edgeEndJunction[edge];
  const exitBearingsDeg = graph.roundaboutExitBearingsDeg[junctionId] ?? [];
  return {
    index,
    offsetM,
    from: getEdgeRoad(graph, edge),
    isFromUnnamedServiceRoad: isUnnamedServiceRoad(graph, edge),
    isToUnnamedServiceRoad: isUnnamedServiceRoad(graph, takenEdge),
    arrivalBearingDeg,
    taken: createBranch(takenEdge),
    others,
    joinsOtherRoad: joinsOtherRoad(graph, edge, takenEdge),
    exitNumber: graph.exitNumbers[junctionId] ?? null,
    roundaboutExitAnglesDeg: exitBearingsDeg.map((bearingDeg) => getTurnAngleDeg(arrivalBearingDeg, bearingDeg)),
  };
}

export function listJunctions(graph: RoadGraph, path: EdgePath): Junction[] {
  const lengthsM = getCoveredLengthsM(graph, path);
  const pathLengthM = sum(lengthsM);
  const junctions: Junction[] = [];
  let offsetM = 0;
  for (let index = 1; index < path.edges.length; index++) {
    offsetM += lengthsM[index - 1];
    if (offsetM <= END_MARGIN_M || offsetM >= pathLengthM - END_MARGIN_M) continue;
    junctions.push(describeJunction(graph, path.edges[index - 1], path.edges[index], junctions.length, offsetM));
  }
  return junctions;
}

/** Returns the change of heading from the arrival at `first` to the departure from `last`. */
export function getTotalAngleDeg(first: Junction, last: Junction): number {
  return getTurnAngleDeg(first.arrivalBearingDeg, (last.arrivalBearingDeg + last.taken.angleDeg + 360) % 360);
}

/** Returns the first junction from `start` whose taken road fails `isSkipped`, or else the last junction. */
export function skipRoads(junctions: Junction[], start: Junction, isSkipped: (road: Road) => boolean): Junction {
  let { index } = start;
  while (index < junctions.length - 1 && isSkipped(junctions[index].taken.road)) index++;
  return junctions[index];
}
