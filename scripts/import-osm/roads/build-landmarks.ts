import { maxBy, range } from 'es-toolkit';
import { LANDMARK_UNIT_S, type LandmarkTable } from '@functions/dataset/landmark-table';
import { getEdgeRoad, isMainRoad, type RoadGraph } from '@functions/dataset/road-graph';
import { buildBaseCosts } from '@functions/routing/path-search/base-costs';
import { buildShortestPathTree, createTreeBuffers } from './shortest-path-tree';

const LANDMARK_COUNT = 12;
const MAX_VALUE = 0xffff;

/** Landmarks give the best bounds from behind the origin or the destination, so they ring the city. */
function selectLandmarks(graph: RoadGraph): number[] {
  const mainEdges = range(graph.edgeLink.length).filter((edge) => isMainRoad(getEdgeRoad(graph, edge)));
  return range(LANDMARK_COUNT).map((index) => {
    const angleRad = (2 * Math.PI * index) / LANDMARK_COUNT;
    const farthestEdge = maxBy(mainEdges, (edge) => {
      const point = graph.linkFirstPoint[graph.edgeLink[edge]];
      return graph.pointLat[point] * Math.cos(angleRad) + graph.pointLng[point] * Math.sin(angleRad);
    });
    return farthestEdge ?? 0;
  });
}

function toTableValue(timeS: number): number {
  return Math.min(MAX_VALUE, Math.round(timeS / LANDMARK_UNIT_S));
}

/** Times are measured between the starts of edges, as in the route search. */
export function buildLandmarks(graph: RoadGraph): LandmarkTable {
  const { edgeCostsS: costsS, turns, reverseTurns } = buildBaseCosts(graph);
  const columnCount = 2 * LANDMARK_COUNT;
  const values = new Uint16Array(costsS.length * columnCount);
  const forwardBuffers = createTreeBuffers(costsS.length);
  const reverseBuffers = createTreeBuffers(costsS.length);
  selectLandmarks(graph).forEach((landmark, landmarkIndex) => {
    const timesToS = buildShortestPathTree(reverseTurns, costsS, landmark, reverseBuffers).timesS;
    const timesFromS = buildShortestPathTree(turns, costsS, landmark, forwardBuffers).timesS;
    for (let edge = 0; edge < costsS.length; edge++) {
      const index = edge * columnCount + 2 * landmarkIndex;
      values[index] = toTableValue(timesToS[edge]);
      values[index + 1] = MAX_VALUE - toTableValue(costsS[landmark] + timesFromS[edge] - costsS[edge]);
    }
  });
  return { columnCount, values };
}
