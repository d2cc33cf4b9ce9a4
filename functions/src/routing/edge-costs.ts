import { memoize, range } from 'es-toolkit';
import { getEdgeRoad, NO_SEGMENT, type RoadGraph } from '../dataset/road-graph';
import { groupIntoMap } from '../group-into-map';
import type { SpeedModel } from '../speed-model/speed-model';

const UNCONFIRMED_CLOSURE_PENALTY_S = 600;
/** More than any detour, but finite, so that a trip which starts or ends on a closed road still has a route. */
export const CLOSURE_PENALTY_S = 20_000;
/** Keeps through traffic out of car parks and compounds. */
const DESTINATION_ONLY_FACTOR = 5;

export function addAccessPenalties(graph: RoadGraph, durationsS: Float32Array): Float32Array {
  return durationsS.map((durationS, edge) =>
    getEdgeRoad(graph, edge).isDestinationOnly ? durationS * DESTINATION_ONLY_FACTOR : durationS,
  );
}

const getBaseCostsS = memoize((graph: RoadGraph) => addAccessPenalties(graph, graph.edgeFreeFlowS));

const getEdgesBySegment = memoize((graph: RoadGraph) =>
  groupIntoMap(
    range(graph.edgeSegment.length).filter((edge) => graph.edgeSegment[edge] !== NO_SEGMENT),
    (edge) => graph.edgeSegment[edge],
  ),
);

/** Returns what the search minimizes on each edge: its travel time, plus penalties that drivers are never shown. */
export function buildEdgeCosts(graph: RoadGraph, speedModel: SpeedModel): Float32Array {
  const baseCostsS = getBaseCostsS(graph);
  const costsS = new Float32Array(baseCostsS.length);
  for (let edge = 0; edge < costsS.length; edge++) costsS[edge] = baseCostsS[edge] * speedModel.localSlowdown;

  /** `edges` share one speed. */
  function setCosts(edges: number[]): void {
    const { currentSpeed, freeFlowSpeed, closed, hasUnconfirmedClosure } = speedModel.getEdgeSpeed(graph, edges[0]);
    let penaltyS = closed ? CLOSURE_PENALTY_S : 0;
    if (hasUnconfirmedClosure) {
      const linkCount = new Set(edges.map((edge) => graph.edgeLink[edge])).size;
      penaltyS = UNCONFIRMED_CLOSURE_PENALTY_S / linkCount;
    }
    for (const edge of edges) costsS[edge] = baseCostsS[edge] * (freeFlowSpeed / currentSpeed) + penaltyS;
  }

  for (const edges of getEdgesBySegment(graph).values()) setCosts(edges);
  for (const edge of speedModel.observations.incidentsByEdge.keys()) setCosts([edge]);
  return costsS;
}
