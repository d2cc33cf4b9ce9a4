import { maxBy } from 'es-toolkit';
import { getCoveredLengthsM, type EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, type RoadGraph } from '../dataset/road-graph';

function getLengthsByName(graph: RoadGraph, legs: EdgePath[]): Map<string, number> {
  const lengthsM = new Map<string, number>();
  for (const leg of legs) {
    getCoveredLengthsM(graph, leg).forEach((lengthM, index) => {
      const { name } = getEdgeRoad(graph, leg.edges[index]);
      if (name) lengthsM.set(name, (lengthsM.get(name) ?? 0) + lengthM);
    });
  }
  return lengthsM;
}

/** Names each route after the road that it uses most, beyond the use that the routes before it make of it. */
export function getViaNames(graph: RoadGraph, legsByRoute: EdgePath[][]): (string | null)[] {
  const lengthsByRoute = legsByRoute.map((legs) => getLengthsByName(graph, legs));
  const viaNames: (string | null)[] = [];
  lengthsByRoute.forEach((lengthsM, routeIndex) => {
    const getEarlierLengthM = (name: string): number =>
      Math.max(0, ...lengthsByRoute.slice(0, routeIndex).map((earlier) => earlier.get(name) ?? 0));
    const unusedRoads = [...lengthsM].filter(([name]) => !viaNames.includes(name));
    viaNames.push(maxBy(unusedRoads, ([name, lengthM]) => lengthM - getEarlierLengthM(name))?.[0] ?? null);
  });
  return viaNames;
}
