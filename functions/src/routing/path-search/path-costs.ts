import { getCoveredFraction, type EdgePath } from '../../dataset/edge-path';
import { getBaseCosts, type CostedTurns } from './base-costs';
import type { Network } from './trip';

function sumAlongPath(path: EdgePath, turns: CostedTurns, getEdgeValueS: (edge: number) => number): number {
  const { edgeFirstTurn, turnEdge, turnDurationS } = turns;
  let totalS = 0;
  path.edges.forEach((edge, index) => {
    if (index > 0) totalS += turnDurationS[turnEdge.indexOf(edge, edgeFirstTurn[path.edges[index - 1]])];
    totalS += getEdgeValueS(edge) * getCoveredFraction(path, index);
  });
  return totalS;
}

export function getPathCostS({ graph, edgeCosts }: Network, path: EdgePath): number {
  return sumAlongPath(path, getBaseCosts(graph).turns, (edge) => edgeCosts.getCostS(edge));
}

/** Returns the cost without its penalties: the duration if every road kept the speed that it has in `network`. */
export function getPathDurationS({ graph, edgeCosts }: Network, path: EdgePath): number {
  return sumAlongPath(path, graph.turns, (edge) => edgeCosts.getDurationS(edge));
}
