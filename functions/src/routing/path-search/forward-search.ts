import { minBy } from 'es-toolkit';
import type { EdgePath } from '../../dataset/edge-path';
import { getBaseCosts } from './base-costs';
import { getPathCostS } from './path-costs';
import type { SearchBuffers } from './search-buffers';
import { TreeSearch, type SearchRules } from './tree-search';
import type { Arrival, Departure, Network } from './trip';

export interface CostedPath extends EdgePath {
  costS: number;
  departureIndex: number;
}

/** The tree grows by this much between checks for an arrival, which keeps that check out of the inner loop. */
const EXTENSION_STEP_S = 20;

/** A trip may use the compounds in which it starts or ends. */
export function getOpenZones({ graph }: Network, departures: Departure[], arrivals: Arrival[]): Set<number> {
  const edges = [...departures.map((departure) => departure.edges[0]), ...arrivals.map(({ edge }) => edge)];
  return new Set(edges.map((edge) => graph.edgeZone[edge]));
}

/** A search from `departures`, to any arrivals whose approach is flagged in `buffers.unprunedFlags`. */
export class ForwardSearch extends TreeSearch {
  constructor(
    network: Network,
    private readonly departures: Departure[],
    { forwardTree, unprunedFlags }: SearchBuffers,
    { openZones, unprunedEdgeCount, bound }: Pick<SearchRules, 'openZones' | 'unprunedEdgeCount' | 'bound'>,
  ) {
    const { turns } = getBaseCosts(network.graph);
    super(network, forwardTree, { turns, openZones, unprunedEdgeCount, unprunedFlags, maxFreeFlowS: Infinity, bound });
    // A departure's edges get no label, so an arrival behind the car is reached by going around the block.
    departures.forEach(({ edges, startFraction, turnDurationS, priorCostS = 0 }, index) => {
      const costS = priorCostS + turnDurationS + getPathCostS(network, { edges, startFraction, endFraction: 1 });
      this.addRoot(edges[edges.length - 1], index, costS);
    });
  }

  /** Returns the cheapest path to any of `arrivals`, or null when pruning has left none below `maxCostS`. */
  findPath(arrivals: Arrival[], maxCostS = Infinity): CostedPath | null {
    const { tree, network } = this;
    const getCostS = ({ edge, fraction }: Arrival): number =>
      tree.costsS[edge] + fraction * network.edgeCosts.getCostS(edge);
    const paths = this.listSingleEdgePaths(arrivals);
    const singleEdgeCostS = Math.min(...paths.map(({ costS }) => costS));
    while (tree.getMinPriorityS() < Math.min(maxCostS, singleEdgeCostS, ...arrivals.map(getCostS))) {
      this.extendTree(tree.getMinPriorityS() + EXTENSION_STEP_S);
    }

    const arrival = minBy(arrivals, getCostS);
    if (arrival && getCostS(arrival) < Infinity) {
      paths.push({ ...this.getPathTo(arrival.edge), endFraction: arrival.fraction, costS: getCostS(arrival) });
    }
    const cheapest = minBy(paths, ({ costS }) => costS);
    return cheapest && cheapest.costS < maxCostS ? cheapest : null;
  }

  getPathTo(edge: number): Omit<CostedPath, 'endFraction' | 'costS'> {
    const { edges, rootIndex } = this.tree.traceToRoot(edge);
    const departure = this.departures[rootIndex];
    return {
      edges: departure.edges.concat(edges.reverse()),
      startFraction: departure.startFraction,
      departureIndex: rootIndex,
    };
  }

  private listSingleEdgePaths(arrivals: Arrival[]): CostedPath[] {
    return this.departures.flatMap(({ edges, startFraction, turnDurationS, priorCostS = 0 }, departureIndex) =>
      arrivals
        .filter(({ edge, fraction }) => edge === edges[0] && fraction >= startFraction)
        .map(({ edge, fraction }) => ({ edges: [edge], startFraction, endFraction: fraction, departureIndex }))
        .map((path) => ({ ...path, costS: priorCostS + turnDurationS + getPathCostS(this.network, path) })),
    );
  }
}
