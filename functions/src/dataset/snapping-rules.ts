import type { Carriageway } from '@darbak/core/api/route';
import { getBounds, getBoundsAround, type Bounds, type LatLng } from '@darbak/core/geo';
import { crossesBarrier, listBarriers } from './motorway-barriers';
import { getEdgeRoad, listNextEdges, listPreviousEdges, type Road, type RoadGraph } from './road-graph';
import {
  findBestPositions,
  findEdgePositions,
  getHeadingPenaltyM,
  isLineWithin,
  snapToRoad,
  TIE_TOLERANCE_M,
  type EdgePosition,
} from './snapping';

interface CarState {
  headingDeg: number | undefined;
  isStationary: boolean;
  /** The carriageway that the driver says the car is on. */
  carriageway: Carriageway | undefined;
}

/** The meanings of the values in `RoadGraph.linkCarriageway`. */
export const CARRIAGEWAYS = [undefined, 'main', 'service'] as const;

/** A road loses to an ordinary street that is up to its penalty farther away. */
const TUNNEL_PENALTY_M = 2000;
const MOTORWAY_PENALTY_M = 500;
const RAMP_OR_BRIDGE_PENALTY_M = 150;
/** For the end of a street at a tunnel's portal or on a motorway. */
const STREET_END_PENALTY_M = 150;
/** For a street across a motorway. From 100 m beyond that, it loses to the motorway's near carriageway. */
const BARRIER_PENALTY_M = 400;
const PRIVATE_ROAD_PENALTY_M = 10;
const OTHER_CARRIAGEWAY_PENALTY_M = 60;
/** Half of the width of three lanes. */
const CARRIAGEWAY_HALF_WIDTH_M = 6;

export function getCarriageway(graph: RoadGraph, edge: number): Carriageway | undefined {
  return CARRIAGEWAYS[graph.linkCarriageway[graph.edgeLink[edge]]];
}

function getNoStoppingPenaltyM(road: Road): number {
  if (road.isTunnel) return TUNNEL_PENALTY_M;
  if (road.roadClass === 'motorway') return MOTORWAY_PENALTY_M;
  return road.isRamp || road.isBridge ? RAMP_OR_BRIDGE_PENALTY_M : 0;
}

/** Returns the roads that enter or leave the junction at `position`, or none when it is not at an end of its edge. */
function listJunctionRoads(graph: RoadGraph, { edge, fraction }: EdgePosition): Road[] {
  if (fraction > 0 && fraction < 1) return [];
  const [listAcross, listBack] =
    fraction === 0 ? [listPreviousEdges, listNextEdges] : [listNextEdges, listPreviousEdges];
  return [...listAcross(graph, edge)]
    .flatMap((other) => [other, ...listBack(graph, other)])
    .map((other) => getEdgeRoad(graph, other));
}

function getStoppingPenaltyM(graph: RoadGraph, position: EdgePosition): number {
  const road = getEdgeRoad(graph, position.edge);
  const isAtNoStoppingRoad =
    position.distanceM > TIE_TOLERANCE_M &&
    listJunctionRoads(graph, position).some((other) => getNoStoppingPenaltyM(other) > RAMP_OR_BRIDGE_PENALTY_M);
  return Math.max(
    getNoStoppingPenaltyM(road),
    isAtNoStoppingRoad ? STREET_END_PENALTY_M : 0,
    road.isPrivate ? PRIVATE_ROAD_PENALTY_M : 0,
  );
}

/** Testing every road for barriers is slow, so it is done only when the best road is nearby and behind one. */
function findStoppingPositions(graph: RoadGraph, point: LatLng, maxDistanceM: number): EdgePosition[] {
  const listOtherBarriers = (bounds: Bounds): LatLng[][] =>
    listBarriers(graph, bounds).filter((line) => !isLineWithin(line, point, CARRIAGEWAY_HALF_WIDTH_M));
  const positions = findBestPositions(graph, point, maxDistanceM, (position) => getStoppingPenaltyM(graph, position));
  const [best] = positions;
  if (!best || best.distanceM > MOTORWAY_PENALTY_M) return positions;
  if (!crossesBarrier(listOtherBarriers(getBounds([point, best.point])), point, best.point)) return positions;

  const barriers = listOtherBarriers(getBoundsAround(point, best.distanceM + BARRIER_PENALTY_M));
  return findBestPositions(graph, point, maxDistanceM, (position) =>
    Math.max(
      getStoppingPenaltyM(graph, position),
      crossesBarrier(barriers, point, position.point) ? BARRIER_PENALTY_M : 0,
    ),
  );
}

/** Returns the positions nearest to `point` at which a car can stop, or failing those, the least unsuitable. */
export function snapToStoppingPlace(graph: RoadGraph, point: LatLng, maxDistanceM: number): EdgePosition[] {
  const positions = findStoppingPositions(graph, point, maxDistanceM);
  // A point that is itself a junction can be left or reached by any of its roads.
  const isJunction = positions.some(
    (position) => position.distanceM <= TIE_TOLERANCE_M && listJunctionRoads(graph, position).length > 0,
  );
  return isJunction ? findEdgePositions(graph, point, TIE_TOLERANCE_M) : positions;
}

/**
 * Snaps a car that has neither a heading nor a speed. On a carriageway at ground level it is in a queue, and keeps that
 * road. Anywhere else it is parked, which may be above a tunnel or under a bridge.
 */
export function snapStationaryCar(graph: RoadGraph, point: LatLng, maxDistanceM: number): EdgePosition[] {
  const parkedPositions = snapToStoppingPlace(graph, point, maxDistanceM);
  if (parkedPositions.some(({ distanceM }) => distanceM <= CARRIAGEWAY_HALF_WIDTH_M)) return parkedPositions;
  const queuePositions = snapToRoad(graph, point, CARRIAGEWAY_HALF_WIDTH_M).filter(({ edge }) => {
    const { isTunnel, isBridge } = getEdgeRoad(graph, edge);
    return !isTunnel && !isBridge;
  });
  return queuePositions.length > 0 ? queuePositions : parkedPositions;
}

/** Keeps a car on its own road, of any kind. A stationary car that has a position is above a tunnel, not inside it. */
export function snapCarInTraffic(graph: RoadGraph, point: LatLng, maxDistanceM: number, car: CarState): EdgePosition[] {
  return findBestPositions(graph, point, maxDistanceM, (position) => {
    let penaltyM = getHeadingPenaltyM(position, car.headingDeg);
    if (car.isStationary && getEdgeRoad(graph, position.edge).isTunnel) penaltyM += TUNNEL_PENALTY_M;
    if (car.carriageway && getCarriageway(graph, position.edge) !== car.carriageway) {
      penaltyM += OTHER_CARRIAGEWAY_PENALTY_M;
    }
    return penaltyM;
  });
}
