import { getAffectedHeadingDeg, type Report } from '@darbak/core/api/reports';
import { range } from 'es-toolkit';
import type { RoadGraph } from '../dataset/road-graph';
import { snapToRoad, type EdgePosition } from '../dataset/snapping';

type ReportLocation = Pick<Report, 'type' | 'lat' | 'lng' | 'headingDeg'>;

/** A report farther than this from every road keeps its pin and slows nothing. */
const MAX_ROAD_DISTANCE_M = 100;

export function snapReport(graph: RoadGraph, report: ReportLocation): EdgePosition | undefined {
  return snapToRoad(graph, report, MAX_ROAD_DISTANCE_M, report.headingDeg ?? undefined)[0];
}

export function listAffectedEdges(graph: RoadGraph, report: ReportLocation): number[] {
  const position = snapReport(graph, report);
  if (!position) return [];
  const link = graph.edgeLink[position.edge];
  const affectsBothDirections = getAffectedHeadingDeg(report) === null;
  return range(graph.linkFirstEdge[link], graph.linkFirstEdge[link + 1]).filter(
    (edge) => affectsBothDirections || graph.edgeIsReversed[edge] === graph.edgeIsReversed[position.edge],
  );
}
