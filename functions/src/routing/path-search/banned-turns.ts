import { getBoundsAround } from '@darbak/core/geo';
import { getEdgePoints, type RoadGraph } from '../../dataset/road-graph';
import { findLinksInBounds } from '../../dataset/snapping';

const NEAR_RADIUS_M = 300;

/** Returns how many roads leave each junction. The copies of an edge count once. */
function countExits(graph: RoadGraph): Uint8Array {
  const { linkFirstEdge, edgeIsReversed, edgeEndJunction, reverseTurns } = graph;
  const exitCounts = new Uint8Array(edgeEndJunction.length);
  for (let edge = 0; edge < edgeEndJunction.length; edge++) {
    const isOriginal = edgeIsReversed.indexOf(edgeIsReversed[edge], linkFirstEdge[graph.edgeLink[edge]]) === edge;
    if (isOriginal) exitCounts[edgeEndJunction[reverseTurns.turnEdge[reverseTurns.edgeFirstTurn[edge]]]]++;
  }
  return exitCounts;
}

/** Returns 1 for each link near a junction at which some edge may not take every exit. */
export function flagLinksNearBannedTurns(graph: RoadGraph): Uint8Array {
  const { edgeEndJunction, turns } = graph;
  const exitCounts = countExits(graph);
  const flags = new Uint8Array(graph.linkRoad.length);
  for (let edge = 0; edge < edgeEndJunction.length; edge++) {
    if (turns.edgeFirstTurn[edge + 1] - turns.edgeFirstTurn[edge] >= exitCounts[edgeEndJunction[edge]]) continue;
    const [junction] = getEdgePoints(graph, edge).slice(-1);
    for (const link of findLinksInBounds(graph, getBoundsAround(junction, NEAR_RADIUS_M))) flags[link] = 1;
  }
  return flags;
}
