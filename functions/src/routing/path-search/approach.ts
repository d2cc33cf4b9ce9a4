import { getBaseCosts } from './base-costs';
import { toRootMarker, type SearchTree } from './search-tree';
import { APPROACH_S, TreeSearch, type SearchRules } from './tree-search';
import type { Arrival, Network } from './trip';

/** Starts a backward search from `arrivals`, and runs it for as long as it prunes nothing. */
export function startApproachSearch(
  network: Network,
  arrivals: Arrival[],
  tree: SearchTree,
  { openZones, unprunedEdgeCount }: Pick<SearchRules, 'openZones' | 'unprunedEdgeCount'>,
): TreeSearch {
  const { graph, edgeCosts } = network;
  const search = new TreeSearch(network, tree, {
    turns: getBaseCosts(graph).reverseTurns,
    openZones,
    unprunedEdgeCount,
    unprunedFlags: null,
    maxFreeFlowS: APPROACH_S,
    bound: null,
  });
  arrivals.forEach(({ edge, fraction }, index) => {
    // The search adds the whole edge, so the label subtracts the part beyond the arrival.
    tree.setLabel(edge, toRootMarker(index), (fraction - 1) * edgeCosts.getCostS(edge), 0);
    tree.freeFlowS[edge] = (fraction - 1) * graph.edgeFreeFlowS[edge];
  });
  search.extendTree(Infinity, unprunedEdgeCount);
  return search;
}

/** Completes `approach`, and flags the edges that can be on the last part of the trip. */
export function flagApproachEdges(approach: TreeSearch, flags: Uint8Array): void {
  approach.extendTree(Infinity);
  for (const edge of approach.tree.listLabelledEdges()) flags[edge] = 1;
}
