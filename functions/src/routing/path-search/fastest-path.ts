import { flagApproachEdges, startApproachSearch } from './approach';
import { CLOSURE_PENALTY_S } from './edge-costs';
import { ForwardSearch, getOpenZones, type CostedPath } from './forward-search';
import { RemainingCostBound } from './landmarks';
import type { SearchBuffers } from './search-buffers';
import { UNPRUNED_EDGE_COUNT } from './tree-search';
import type { Trip } from './trip';

interface SearchResult {
  search: ForwardSearch;
  bound: RemainingCostBound;
  fastest: CostedPath;
}

/** Reach is an estimate, so a trip passes a closure only after a search of this many edges around each end. */
const WIDE_UNPRUNED_EDGE_COUNT = 30_000;

export function searchFastestPath(
  { network, departures, arrivals }: Trip,
  buffers: SearchBuffers,
  unprunedEdgeCount = UNPRUNED_EDGE_COUNT,
): SearchResult {
  const rules = { openZones: getOpenZones(network, departures, arrivals), unprunedEdgeCount };
  const approach = startApproachSearch(network, arrivals, buffers.approachTree, rules);
  const bound = new RemainingCostBound(network, approach.tree, departures[0].edges[0]);
  flagApproachEdges(approach, buffers.unprunedFlags.fill(0));

  const search = new ForwardSearch(network, departures, buffers, { ...rules, bound });
  search.extendTree(Infinity, unprunedEdgeCount);
  const unavoidableCostS = search.tree.getMinPriorityS();
  const fastest = search.findPath(arrivals);

  const repeatSearch = (edgeCount: number): SearchResult =>
    searchFastestPath({ network, departures, arrivals }, buffers, edgeCount);
  if (fastest) {
    const mayAvoidClosure = fastest.costS - unavoidableCostS >= CLOSURE_PENALTY_S;
    const shouldWiden = mayAvoidClosure && unprunedEdgeCount < WIDE_UNPRUNED_EDGE_COUNT;
    return shouldWiden ? repeatSearch(WIDE_UNPRUNED_EDGE_COUNT) : { search, bound, fastest };
  }
  if (unprunedEdgeCount < Infinity) return repeatSearch(Infinity);
  throw new Error('The graph has no path from departures to arrivals');
}
