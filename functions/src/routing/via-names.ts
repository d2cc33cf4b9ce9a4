import { hasArabicLetter } from '@darbak/core/text';
import { sortBy } from 'es-toolkit';
import { getCoveredLengthsM, type EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, type RoadGraph } from '../dataset/road-graph';
import { getRoadName } from '../directions/road-names';

/** A road that is named only in Latin letters counts with this share of its length. */
const LATIN_NAME_WEIGHT = 0.1;

function getWeightsByName(graph: RoadGraph, legs: EdgePath[]): Map<string, number> {
  const weights = new Map<string, number>();
  for (const leg of legs) {
    getCoveredLengthsM(graph, leg).forEach((lengthM, index) => {
      const name = getRoadName(getEdgeRoad(graph, leg.edges[index]))?.label;
      if (name) weights.set(name, (weights.get(name) ?? 0) + lengthM);
    });
  }
  for (const [name, lengthM] of weights) if (!hasArabicLetter(name)) weights.set(name, lengthM * LATIN_NAME_WEIGHT);
  return weights;
}

/**
 * Names each route after the road that it uses most. Where an earlier route has that name, it takes the road that it
 * uses most beyond the use that the earlier routes make of it.
 */
export function getViaNames(graph: RoadGraph, legsByRoute: EdgePath[][]): (string | null)[] {
  const weightsByRoute = legsByRoute.map((legs) => getWeightsByName(graph, legs));
  const viaNames: (string | null)[] = [];
  weightsByRoute.forEach((weights, routeIndex) => {
    const getEarlierWeight = (name: string): number =>
      Math.max(0, ...weightsByRoute.slice(0, routeIndex).map((earlier) => earlier.get(name) ?? 0));
    const longestRoad = sortBy([...weights], [([, weight]) => -weight]).slice(0, 1);
    const distinctiveRoads = sortBy([...weights], [([name, weight]) => getEarlierWeight(name) - weight]);
    viaNames.push([...longestRoad, ...distinctiveRoads].find(([name]) => !viaNames.includes(name))?.[0] ?? null);
  });
  return viaNames;
}
