import { getBearingDeg } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import { sumBy } from 'es-toolkit';
import { getTurnDurationS, listNextEdges, type RoadGraph } from '@functions/dataset/road-graph';
import type { SegmentTable } from '@functions/dataset/segment-table';
import type { Segment } from './segments';

function getMidpointBearingDeg({ points }: Segment): number {
  const path = createPath(points);
  return getBearingDeg(getPointAt(path, path.lengthM * 0.45), getPointAt(path, path.lengthM * 0.55));
}

function sumTurnDurationsS(graph: RoadGraph, { edges }: Segment): number {
  return sumBy(edges, (edge, index) => {
    const durationsS = Array.from(listNextEdges(graph, edge))
      .filter((next) => index === edges.length - 1 || graph.edgeLink[next] === graph.edgeLink[edges[index + 1]])
      .map((next) => getTurnDurationS(graph, edge, next));
    return Math.min(...durationsS);
  });
}

export function buildSegmentTable(
  graph: RoadGraph,
  segments: Segment[],
  loads: Pick<SegmentTable, 'morningLoad' | 'eveningLoad'>,
  firstSegmentId: number,
): SegmentTable {
  return {
    firstSegmentId,
    freeFlowKmh: Uint8Array.from(segments, ({ road }) => road.freeFlowKmh),
    lengthM: Float32Array.from(segments, ({ edges }) => sumBy(edges, (edge) => graph.edgeLengthM[edge])),
    turnDurationS: Float32Array.from(segments, (segment) => sumTurnDurationsS(graph, segment)),
    lat: Float32Array.from(segments, ({ midpoint }) => midpoint.lat),
    lng: Float32Array.from(segments, ({ midpoint }) => midpoint.lng),
    bearingDeg: Float32Array.from(segments, getMidpointBearingDeg),
    ...loads,
  };
}
