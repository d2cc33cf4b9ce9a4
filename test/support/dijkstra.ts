import FlatQueue from 'flatqueue';
import type { EdgePath } from '@functions/dataset/edge-path';
import { getTurnDurationS } from '@functions/dataset/road-graph';
import type { Trip } from '@functions/routing/trip';

/** The oracle for the route search: plain Dijkstra, with no bound and no pruning. */
export function getDijkstraCostS({ graph, edgeCostsS, origins, destinations }: Trip): number {
  const { edgeFirstTurn, turnEdge, turnDurationS } = graph.turns;
  const queue = new FlatQueue<number>();
  const isSettled = new Uint8Array(edgeCostsS.length);
  let bestCostS = Infinity;

  function visitEdge(edge: number, startFraction: number, costS: number): void {
    for (const destination of destinations) {
      if (destination.edge !== edge || destination.fraction < startFraction) continue;
      bestCostS = Math.min(bestCostS, costS + (destination.fraction - startFraction) * edgeCostsS[edge]);
    }
    for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
      queue.push(turnEdge[turn], costS + (1 - startFraction) * edgeCostsS[edge] + turnDurationS[turn]);
    }
  }

  for (const { edge, fraction } of origins) visitEdge(edge, fraction, 0);
  for (let costS = queue.peekValue(); costS !== undefined && costS < bestCostS; costS = queue.peekValue()) {
    const edge = queue.pop() as number;
    if (isSettled[edge]) continue;
    isSettled[edge] = 1;
    visitEdge(edge, 0, costS);
  }
  return bestCostS;
}

/** Throws when the path makes a turn that the graph does not allow. */
export function getPathCostS({ graph, edgeCostsS }: Trip, { edges, startFraction, endFraction }: EdgePath): number {
  let costS = -startFraction * edgeCostsS[edges[0]] - (1 - endFraction) * edgeCostsS[edges[edges.length - 1]];
  edges.forEach((edge, index) => {
    costS += edgeCostsS[edge] + (index === 0 ? 0 : getTurnDurationS(graph, edges[index - 1], edge));
  });
  return costS;
}
