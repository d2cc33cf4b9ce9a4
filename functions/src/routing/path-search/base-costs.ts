import { memoize } from 'es-toolkit';
import { getEdgeRoad, type RoadGraph, type TurnTable } from '../../dataset/road-graph';
import { flagLinksNearBannedTurns } from './banned-turns';

/** A `TurnTable` whose durations may include penalties. */
export type CostedTurns = Omit<TurnTable, 'turnDurationS'> & { turnDurationS: Uint8Array | Uint16Array };

/** Free-flow times plus the penalties that no traffic changes. Drivers are never shown a penalty. */
export interface BaseCosts {
  edgeCostsS: Float32Array;
  turns: CostedTurns;
  reverseTurns: CostedTurns;
}

/** Makes a trip leave a car park or compound by the nearest way out. */
const DESTINATION_ONLY_FACTOR = 5;
/** Keeps through traffic out of forecourts, alleys and car parks, unless they are the only reasonable way. */
const ACCESS_ROAD_ENTRY_PENALTY_S = 60;
/** Exceeds the detour that a banned turn forces, so that no access road is used to avoid the ban. */
const ENTRY_NEAR_BANNED_TURN_PENALTY_S = 600;

export function addAccessPenalties(graph: RoadGraph, durationsS: Float32Array): Float32Array {
  const costsS = durationsS.slice();
  for (let edge = 0; edge < costsS.length; edge++) {
    if (getEdgeRoad(graph, edge).isDestinationOnly) costsS[edge] *= DESTINATION_ONLY_FACTOR;
  }
  return costsS;
}

/** Returns the penalty for entering each edge from an ordinary road. It is 0 for the ordinary roads themselves. */
function listEntryPenaltiesS(graph: RoadGraph): Uint16Array {
  const nearBanFlags = flagLinksNearBannedTurns(graph);
  const penaltiesS = new Uint16Array(graph.edgeLink.length);
  for (let edge = 0; edge < penaltiesS.length; edge++) {
    const { roadClass, isDestinationOnly } = getEdgeRoad(graph, edge);
    if (roadClass !== 'service' && !isDestinationOnly) continue;
    penaltiesS[edge] = nearBanFlags[graph.edgeLink[edge]]
      ? ENTRY_NEAR_BANNED_TURN_PENALTY_S
      : ACCESS_ROAD_ENTRY_PENALTY_S;
  }
  return penaltiesS;
}

function addTurnPenalties(turns: TurnTable, getPenaltyS: (edge: number, otherEdge: number) => number): CostedTurns {
  const { edgeFirstTurn, turnEdge } = turns;
  const turnDurationS = new Uint16Array(turns.turnDurationS);
  for (let edge = 0; edge < edgeFirstTurn.length - 1; edge++) {
    for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
      turnDurationS[turn] += getPenaltyS(edge, turnEdge[turn]);
    }
  }
  return { edgeFirstTurn, turnEdge, turnDurationS };
}

export function buildBaseCosts(graph: RoadGraph): BaseCosts {
  const entryPenaltiesS = listEntryPenaltiesS(graph);
  const getPenaltyS = (from: number, to: number): number => (entryPenaltiesS[from] === 0 ? entryPenaltiesS[to] : 0);
  return {
    edgeCostsS: addAccessPenalties(graph, graph.edgeFreeFlowS),
    turns: addTurnPenalties(graph.turns, getPenaltyS),
    reverseTurns: addTurnPenalties(graph.reverseTurns, (to, from) => getPenaltyS(from, to)),
  };
}

export const getBaseCosts = memoize(buildBaseCosts);
