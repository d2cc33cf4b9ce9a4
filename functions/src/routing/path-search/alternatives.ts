import { getSharedFraction, type EdgePath } from '../../dataset/edge-path';
import type { RoadGraph } from '../../dataset/road-graph';
import { searchFastestPath } from './fastest-path';
import { removeHighwayDetours } from './highway-detours';
import { getPathDurationS } from './path-costs';
import { PlateauSearch } from './plateau-search';
import type { SearchBuffers } from './search-buffers';
import type { Trip } from './trip';

export const MAX_ALTERNATIVE_COUNT = 2;
export const MAX_EXTRA_TIME_FRACTION = 0.3;
const MAX_SHARED_FRACTION = 0.7;
/** The share of the trip's duration that an alternative's plateau must take. */
const MIN_PLATEAU_FRACTION = 0.08;

/** The paths that have been accepted. Bit `i` of a link's mask is set when path `i` uses the link. */
class DistinctPaths {
  readonly paths: EdgePath[] = [];

  constructor(
    private readonly graph: RoadGraph,
    private readonly linkPathMasks: Uint8Array,
  ) {
    linkPathMasks.fill(0);
  }

  addPath(path: EdgePath): void {
    for (const edge of path.edges) this.linkPathMasks[this.graph.edgeLink[edge]] |= 1 << this.paths.length;
    this.paths.push(path);
  }

  isDistinct(path: EdgePath): boolean {
    const { graph, linkPathMasks } = this;
    return this.paths.every(
      (_, index) =>
        getSharedFraction(graph, path, (link) => (linkPathMasks[link] & (1 << index)) !== 0) <= MAX_SHARED_FRACTION,
    );
  }
}

function hasLoop(graph: RoadGraph, { edges }: EdgePath): boolean {
  const junctions = edges.slice(0, -1).map((edge) => graph.edgeEndJunction[edge]);
  return new Set(junctions).size < junctions.length;
}

/** Returns the cheapest path, then its alternatives. */
export function findPaths(trip: Trip, buffers: SearchBuffers): EdgePath[] {
  const { network } = trip;
  const { graph } = network;
  const { search, bound, fastest } = searchFastestPath(trip, buffers);
  const durationS = getPathDurationS(network, fastest);
  const distinctPaths = new DistinctPaths(graph, buffers.linkPathMasks);
  distinctPaths.addPath(removeHighwayDetours(network, fastest));

  // At rush hour the lower bound is half of the true cost. Alternatives need not be the best, so an estimate serves.
  bound.setScale(fastest.costS / Math.max(1, bound.getBoundS(fastest.edges[0])));
  const maxCostS = fastest.costS + durationS * MAX_EXTRA_TIME_FRACTION;
  search.extendTree(maxCostS);

  const plateaus = new PlateauSearch(trip, search, buffers, maxCostS);
  while (distinctPaths.paths.length <= MAX_ALTERNATIVE_COUNT) {
    const found = plateaus.findNextPath(durationS * MIN_PLATEAU_FRACTION);
    if (!found) break;
    const path = distinctPaths.isDistinct(found) && removeHighwayDetours(network, found);
    if (!path || !distinctPaths.isDistinct(path) || hasLoop(graph, path)) continue;
    distinctPaths.addPath(path);
  }
  return distinctPaths.paths;
}
