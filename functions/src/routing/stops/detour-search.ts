import { minBy, sumBy } from 'es-toolkit';
import { getCoveredFraction, getPathEnd, type EdgePath } from '../../dataset/edge-path';
import { getTurnDurationS, listOppositeEdges } from '../../dataset/road-graph';
import { groupIntoMap } from '../../group-into-map';
import { listStopDepartures } from '../departures';
import { getBaseCosts } from '../path-search/base-costs';
import { searchFastestPath } from '../path-search/fastest-path';
import { getOpenZones } from '../path-search/forward-search';
import { getPathDurationS } from '../path-search/path-costs';
import type { SearchBuffers } from '../path-search/search-buffers';
import { TreeSearch } from '../path-search/tree-search';
import { toDeparture, type Arrival, type Departure, type Network } from '../path-search/trip';

/** One edge of the route. `startS` and `endS` are the times after the route's start at the two ends of the edge. */
interface RouteEdge {
  edge: number;
  startFraction: number;
  endFraction: number;
  startS: number;
  endS: number;
}

/** Bounds the search. It includes the penalty for entering a forecourt. */
const MAX_DETOUR_COST_S = 1800;
/** A route is indirect, as one with stops is, when the fastest path between its ends takes less than this share. */
const MIN_DIRECTNESS = 0.7;

function listRouteEdges({ graph, edgeCosts }: Network, paths: EdgePath[]): RouteEdge[] {
  let elapsedS = 0;
  return paths.flatMap((path) =>
    path.edges.map((edge, index) => {
      if (index > 0) elapsedS += getTurnDurationS(graph, path.edges[index - 1], edge);
      const durationS = edgeCosts.getDurationS(edge);
      const startFraction = index === 0 ? path.startFraction : 0;
      const endFraction = startFraction + getCoveredFraction(path, index);
      const startS = elapsedS - startFraction * durationS;
      elapsedS = startS + endFraction * durationS;
      return { edge, startFraction, endFraction, startS, endS: startS + durationS };
    }),
  );
}

/** Returns the edges that reach the end of the route from the other direction of a two-way road. */
function listOppositeEnds({ graph, edgeCosts }: Network, last: RouteEdge): RouteEdge[] {
  const arrivalS = last.startS + last.endFraction * (last.endS - last.startS);
  const endFraction = 1 - last.endFraction;
  return listOppositeEdges(graph, last.edge).map((edge) => {
    const startS = arrivalS - endFraction * edgeCosts.getDurationS(edge);
    return { edge, startFraction: 0, endFraction, startS, endS: startS + edgeCosts.getDurationS(edge) };
  });
}

/**
 * Finds the detours from one route to many places with two searches: one forwards from every edge of the route, and
 * one backwards. `buffers.unprunedFlags` is filled by `flagEdges` with the edges around the places.
 */
export class DetourSearch {
  private readonly routeEdges: RouteEdge[];
  /** The edges at which a detour may end: those of the route, then its end as reached from the opposite direction. */
  private readonly entryEdges: RouteEdge[];
  private readonly routeEdgesByEdge: Map<number, RouteEdge[]>;
  private readonly isDirect: boolean;

  constructor(
    private readonly network: Network,
    paths: EdgePath[],
    places: Arrival[],
    flagEdges: (flags: Uint8Array) => void,
    private readonly buffers: SearchBuffers,
  ) {
    this.routeEdges = listRouteEdges(network, paths);
    this.entryEdges = [...this.routeEdges, ...listOppositeEnds(network, this.routeEdges[this.routeEdges.length - 1])];
    this.routeEdgesByEdge = groupIntoMap(this.routeEdges, ({ edge }) => edge);

    const departures = [toDeparture({ edge: paths[0].edges[0], fraction: paths[0].startFraction })];
    const arrivals = [getPathEnd(paths[paths.length - 1])];
    const { fastest } = searchFastestPath({ network, departures, arrivals }, buffers);
    const durationS = sumBy(paths, (path) => getPathDurationS(network, path));
    const directness = Math.min(1, getPathDurationS(network, fastest) / durationS);
    this.isDirect = directness >= MIN_DIRECTNESS;

    flagEdges(buffers.unprunedFlags.fill(0));
    // Discounting the route to the duration of the fastest path keeps the detours from replacing the driver's choice.
    this.buildTrees(getOpenZones(network, departures, [...arrivals, ...places]), this.isDirect ? directness : 0);
  }

  /** Returns the time that a stop at any of `positions` adds, or null when it is beyond the search. */
  getDetourS(positions: Arrival[]): number | null {
    if (positions.some((position) => this.isOnRoute(position))) return 0;
    const { graph, edgeCosts } = this.network;
    const { forwardTree, backwardTree } = this.buffers;
    const visits = positions.flatMap((arrival) =>
      listStopDepartures(graph, arrival).map((departure) => {
        const [edge] = departure.edges;
        const arrivalCostS = forwardTree.costsS[arrival.edge] + arrival.fraction * edgeCosts.getCostS(arrival.edge);
        const onwardCostS = (1 - departure.startFraction) * edgeCosts.getCostS(edge) + backwardTree.costsS[edge];
        return { arrival, departure, costS: arrivalCostS + departure.turnDurationS + onwardCostS };
      }),
    );
    const possibleVisits = visits.filter(({ costS }) => Number.isFinite(costS));
    const best = minBy(possibleVisits, ({ costS }) => costS);
    return best ? this.measureDetourS(best.arrival, best.departure) : null;
  }

  private buildTrees(openZones: Set<number>, routeWeight: number): void {
    const { network, routeEdges } = this;
    const { forwardTree, backwardTree, unprunedFlags } = this.buffers;
    const { turns, reverseTurns } = getBaseCosts(network.graph);
    const rules = { turns, openZones, unprunedEdgeCount: 0, unprunedFlags, maxFreeFlowS: Infinity, bound: null };
    const forward = new TreeSearch(network, forwardTree, rules);
    const backward = new TreeSearch(network, backwardTree, { ...rules, turns: reverseTurns });
    for (const { edge } of routeEdges) {
      forwardTree.excludeEdge(edge);
      backwardTree.excludeEdge(edge);
    }

    const lastS = this.entryEdges.reduce((maxS, { endS }) => Math.max(maxS, endS), 0);
    routeEdges.forEach(({ edge, endS }, index) => forward.addRoot(edge, index, routeWeight * endS));
    this.entryEdges.forEach(({ edge, startS }, index) => backward.addRoot(edge, index, routeWeight * (lastS - startS)));
    for (const search of [forward, backward]) search.extendTree(routeWeight * lastS + MAX_DETOUR_COST_S);
  }

  private isOnRoute({ edge, fraction }: Arrival): boolean {
    const passes = this.routeEdgesByEdge.get(edge) ?? [];
    return passes.some(({ startFraction, endFraction }) => fraction >= startFraction && fraction <= endFraction);
  }

  private measureDetourS(arrival: Arrival, { edges, startFraction, turnDurationS }: Departure): number {
    const outbound = this.buffers.forwardTree.traceToRoot(arrival.edge);
    const inbound = this.buffers.backwardTree.traceToRoot(edges[0]);
    const exit = this.routeEdges[outbound.rootIndex];
    const entry = this.entryEdges[inbound.rootIndex];
    const legs = [
      { edges: [exit.edge, ...outbound.edges.reverse()], startFraction: 1, endFraction: arrival.fraction },
      { edges: [...inbound.edges, entry.edge], startFraction, endFraction: 0 },
    ];
    const offRouteS = turnDurationS + sumBy(legs, (leg) => getPathDurationS(this.network, leg));
    const skippedS = entry.startS - exit.endS;
    // An indirect route can pass the place twice, and the detour must not skip or repeat the stops in between.
    const joinsOtherPass = !this.isDirect && Math.abs(skippedS) > offRouteS;
    return joinsOtherPass ? offRouteS : Math.max(0, offRouteS - skippedS);
  }
}
