import { memoize } from 'es-toolkit';
import { getPathLinks, getSharedFraction, type EdgePath } from '../dataset/edge-path';
import type { RoadGraph } from '../dataset/road-graph';
import type { CostedPath, ForwardSearch } from './fastest-path';
import { SearchTree, toRootMarker } from './search-tree';

export const MAX_ALTERNATIVE_COUNT = 2;
export const MAX_EXTRA_TIME_FRACTION = 0.3;
/** The search widens step by step, because most trips have two alternatives that are only a little slower. */
const EXTRA_TIME_FRACTIONS = [0.1, MAX_EXTRA_TIME_FRACTION];
const MAX_SHARED_FRACTION = 0.7;
/** The share of the trip's duration that an alternative's plateau must take. */
const MIN_PLATEAU_FRACTION = 0.08;

const getBackwardTree = memoize((graph: RoadGraph) => new SearchTree(graph.edgeLink.length));
const getPlateauCosts = memoize((graph: RoadGraph) => new Float32Array(graph.edgeLink.length));

/**
 * Yields paths of up to `maxCostS`, cheapest first, by the plateau method. A plateau is a stretch that lies both in the
 * tree of fastest paths from the origin and in the tree of fastest paths to the destination. A path through a long
 * plateau has no pointless detour. The backward search stays inside the forward tree, whose costs are its exact bound.
 */
function* generatePlateauPaths(forward: ForwardSearch, maxCostS: number, minPlateauS: number): Generator<EdgePath> {
  const { graph, edgeCostsS, destinations } = forward.trip;
  const { edgeFirstTurn, turnEdge, turnDurationS } = graph.reverseTurns;
  const plateauCostsS = getPlateauCosts(graph);
  const tree = getBackwardTree(graph);
  tree.clearLabels();

  function relaxEdge(edge: number, parent: number, costS: number): void {
    const totalCostS = forward.tree.costsS[edge] + costS;
    if (totalCostS <= maxCostS && tree.isImprovement(edge, costS)) tree.setLabel(edge, parent, costS, totalCostS);
  }

  destinations.forEach(({ edge, fraction }, index) =>
    relaxEdge(edge, toRootMarker(index), fraction * edgeCostsS[edge]),
  );
  for (let edge = tree.settleNextEdge(maxCostS); edge !== undefined; edge = tree.settleNextEdge(maxCostS)) {
    const next = tree.parents[edge];
    const isOnPlateau = next >= 0 && forward.tree.parents[next] === edge;
    plateauCostsS[edge] = isOnPlateau ? plateauCostsS[next] + tree.costsS[edge] - tree.costsS[next] : 0;
    if (plateauCostsS[edge] >= minPlateauS && plateauCostsS[next] < minPlateauS) {
      const head = forward.getPathTo(edge);
      const tail = tree.traceToRoot(next);
      yield { ...head, edges: head.edges.concat(tail.edges), endFraction: destinations[tail.rootIndex].fraction };
    }
    for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
      relaxEdge(turnEdge[turn], edge, tree.costsS[edge] + turnDurationS[turn] + edgeCostsS[turnEdge[turn]]);
    }
  }
}

function hasLoop(graph: RoadGraph, { edges }: EdgePath): boolean {
  const junctions = edges.slice(0, -1).map((edge) => graph.edgeEndJunction[edge]);
  return new Set(junctions).size < junctions.length;
}

/** `search` must have found `fastest`, which takes `durationS`. */
export function findAlternatives(search: ForwardSearch, fastest: CostedPath, durationS: number): EdgePath[] {
  const { graph } = search.trip;
  const alternatives: EdgePath[] = [];
  const acceptedLinkSets = [getPathLinks(graph, fastest)];

  for (const extraTimeFraction of EXTRA_TIME_FRACTIONS) {
    const maxCostS = fastest.costS + durationS * extraTimeFraction;
    search.extendTree(maxCostS);
    for (const path of generatePlateauPaths(search, maxCostS, durationS * MIN_PLATEAU_FRACTION)) {
      const isDistinct = acceptedLinkSets.every(
        (links) => getSharedFraction(graph, path, links) <= MAX_SHARED_FRACTION,
      );
      if (!isDistinct || hasLoop(graph, path)) continue;
      alternatives.push(path);
      if (alternatives.length === MAX_ALTERNATIVE_COUNT) return alternatives;
      acceptedLinkSets.push(getPathLinks(graph, path));
    }
  }
  return alternatives;
}
