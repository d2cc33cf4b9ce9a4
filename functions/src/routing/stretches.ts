import type { Carriageway } from '@darbak/core/api/route';
import { getCoveredFraction, getPathEnd, type EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, getTurnDurationS, NO_SEGMENT, type RoadGraph } from '../dataset/road-graph';
import { getCarriageway } from '../dataset/snapping-rules';
import { findTurnaround } from './departures';

/** Consecutive edges of one leg that share one speed in any traffic. */
export interface Stretch {
  legIndex: number;
  /** The first edge. */
  edge: number;
  edgeCount: number;
  lengthM: number;
  /** The duration of the turns that leave the edges, and of turning around at the stop before them. */
  turnDurationS: number;
  carriageway: Carriageway | undefined;
}

function getTurnaroundDurationS(graph: RoadGraph, previous: EdgePath, leg: EdgePath): number {
  const stop = getPathEnd(previous);
  return leg.edges[0] === stop.edge ? 0 : (findTurnaround(graph, stop)?.turnDurationS ?? 0);
}

function listLegStretches(graph: RoadGraph, leg: EdgePath, legIndex: number): Stretch[] {
  const { edgeSegment } = graph;
  const stretches: Stretch[] = [];
  let last: Stretch | undefined;
  leg.edges.forEach((edge, index) => {
    const continuesLast =
      last &&
      edgeSegment[edge] !== NO_SEGMENT &&
      edgeSegment[edge] === edgeSegment[last.edge] &&
      getEdgeRoad(graph, edge) === getEdgeRoad(graph, last.edge);
    if (!last || !continuesLast) {
      last = { legIndex, edge, edgeCount: 0, lengthM: 0, turnDurationS: 0, carriageway: undefined };
      stretches.push(last);
    }
    last.edgeCount++;
    last.lengthM += graph.edgeLengthM[edge] * getCoveredFraction(leg, index);
    last.carriageway ??= getCarriageway(graph, edge);
    if (index < leg.edges.length - 1) last.turnDurationS += getTurnDurationS(graph, edge, leg.edges[index + 1]);
  });
  return stretches;
}

export function listStretches(graph: RoadGraph, legs: EdgePath[]): Stretch[] {
  const stretches: Stretch[] = [];
  legs.forEach((leg, legIndex) => {
    const legStretches = listLegStretches(graph, leg, legIndex);
    if (legIndex > 0) legStretches[0].turnDurationS += getTurnaroundDurationS(graph, legs[legIndex - 1], leg);
    stretches.push(...legStretches);
  });
  return stretches;
}
