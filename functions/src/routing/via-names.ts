import { maxBy } from 'es-toolkit';
import { getCoveredLengthsM, type EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, type RoadGraph } from '../dataset/road-graph';

function getLengthsByName(graph: RoadGraph, path: EdgePath): Map<string, number> {
  const lengthsM = new Map<string, number>();
  getCoveredLengthsM(graph, path).forEach((lengthM, index) => {
    const { name } = getEdgeRoad(graph, path.edges[index]);
    if (name) lengthsM.set(name, (lengthsM.get(name) ?? 0) + lengthM);
  });
  return lengthsM;
}

/** Names each path after the road that it uses most, beyond the use that the paths before it make of that road. */
export function getViaNames(graph: RoadGraph, paths: EdgePath[]): (string | null)[] {
  const lengthsByPath = paths.map((path) => getLengthsByName(graph, path));
  const viaNames: (string | null)[] = [];
  lengthsByPath.forEach((lengthsM, pathIndex) => {
    const getEarlierLengthM = (name: string): number =>
      Math.max(0, ...lengthsByPath.slice(0, pathIndex).map((earlier) => earlier.get(name) ?? 0));
    const unusedRoads = [...lengthsM].filter(([name]) => !viaNames.includes(name));
    viaNames.push(maxBy(unusedRoads, ([name, lengthM]) => lengthM - getEarlierLengthM(name))?.[0] ?? null);
  });
  return viaNames;
}
