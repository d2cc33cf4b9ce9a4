import FlatQueue from 'flatqueue';
import { PUBLIC_ZONE } from '@functions/dataset/road-graph';
import { getBaseCosts } from '@functions/routing/path-search/base-costs';
import { getOpenZones } from '@functions/routing/path-search/forward-search';
import type { Trip } from '@functions/routing/path-search/trip';

/** The oracle for the route search: plain Dijkstra on a binary heap, with no bound and no pruning. */
export function getDijkstraCostS({ network, departures, arrivals }: Trip): number {
  const { graph, edgeCosts } = network;
  const { edgeFirstTurn, turnEdge, turnDurationS } = getBaseCosts(graph).turns;
  const openZones = getOpenZones(network, departures, arrivals).add(PUBLIC_ZONE);
  const queue = new FlatQueue<number>();
  const settledFlags = new Uint8Array(graph.edgeLink.length);
  let bestCostS = Infinity;

  function visitEdge(edge: number, startFraction: number, costS: number): void {
    const edgeCostS = edgeCosts.getCostS(edge);
    for (const arrival of arrivals) {
      if (arrival.edge !== edge || arrival.fraction < startFraction) continue;
      bestCostS = Math.min(bestCostS, costS + (arrival.fraction - startFraction) * edgeCostS);
    }
    for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
      const next = turnEdge[turn];
      if (!settledFlags[next]) queue.push(next, costS + (1 - startFraction) * edgeCostS + turnDurationS[turn]);
    }
  }

  for (const { edges, startFraction } of departures) visitEdge(edges[0], startFraction, 0);
  for (let costS = queue.peekValue(); costS !== undefined && costS < bestCostS; costS = queue.peekValue()) {
    const edge = queue.pop() as number;
    if (settledFlags[edge] || !openZones.has(graph.edgeZone[edge])) continue;
    settledFlags[edge] = 1;
    visitEdge(edge, 0, costS);
  }
  return bestCostS;
}
