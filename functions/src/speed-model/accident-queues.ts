import type { RegionId } from '@darbak/core/cities';
import { getTurnAngleDeg } from '@darbak/core/geo';
import { memoize } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import { getEdgeRoad, listPreviousEdges, NO_SEGMENT, type RoadGraph } from '../dataset/road-graph';
import type { SegmentTable } from '../dataset/segment-table';
import type { Incident } from './observations';
import { getTypicalCongestion } from './typical-congestion';

/** Both are assumptions. The queue is proportional to the city's congestion, and has its full length from this value. */
const FULL_QUEUE_CONGESTION = 0.4;
const MAX_QUEUE_LENGTH_M = 2000;
const MAX_CONTINUATION_ANGLE_DEG = 45;

/** Returns, by segment id, the segment that leads straightest into it. A ramp continues only another ramp. */
function mapUpstreamSegments(graph: RoadGraph, { firstSegmentId, bearingDeg }: SegmentTable): Map<number, number> {
  const upstreamIds = new Map<number, number>();
  const anglesDeg = new Float32Array(bearingDeg.length).fill(MAX_CONTINUATION_ANGLE_DEG);
  graph.edgeSegment.forEach((segmentId, edge) => {
    if (segmentId === NO_SEGMENT) return;
    for (const previous of listPreviousEdges(graph, edge)) {
      const upstreamId = graph.edgeSegment[previous];
      if (upstreamId === NO_SEGMENT || upstreamId === segmentId) continue;
      const index = segmentId - firstSegmentId;
      const angleDeg = Math.abs(getTurnAngleDeg(bearingDeg[upstreamId - firstSegmentId], bearingDeg[index]));
      if (angleDeg < anglesDeg[index] && getEdgeRoad(graph, previous).isRamp === getEdgeRoad(graph, edge).isRamp) {
        anglesDeg[index] = angleDeg;
        upstreamIds.set(segmentId, upstreamId);
      }
    }
  });
  return upstreamIds;
}

const getUpstreamReader = memoize((dataset: Dataset) =>
  memoize((region: RegionId) => mapUpstreamSegments(dataset.getGraph(region), dataset.getSegments(region))),
);

/** Returns the segments before `segmentId` whose midpoints lie within `queueLengthM` of its start. */
function listQueueSegments(dataset: Dataset, region: RegionId, segmentId: number, queueLengthM: number): number[] {
  const { firstSegmentId, lengthM } = dataset.getSegments(region);
  const upstreamIds = getUpstreamReader(dataset)(region);
  const queueIds: number[] = [];
  let remainingM = queueLengthM;
  for (let id = upstreamIds.get(segmentId); id !== undefined; id = upstreamIds.get(id)) {
    if (remainingM <= lengthM[id - firstSegmentId] / 2) break;
    queueIds.push(id);
    remainingM -= lengthM[id - firstSegmentId];
  }
  return queueIds;
}

/** Extends each confirmed accident to the queue behind it. One driver's report slows only its own segment. */
export function addAccidentQueues(
  dataset: Dataset,
  region: RegionId,
  timeMs: number,
  incidentsBySegment: Map<number, Incident[]>,
): Map<number, Incident[]> {
  const { morning, evening } = getTypicalCongestion(region, timeMs);
  const queueLengthM = MAX_QUEUE_LENGTH_M * Math.min(1, (morning + evening) / FULL_QUEUE_CONGESTION);
  const extended = new Map(incidentsBySegment);
  for (const [segmentId, incidents] of incidentsBySegment) {
    const accidents = incidents.filter(({ type, isConfirmed }) => type === 'accident' && isConfirmed);
    if (accidents.length === 0) continue;
    for (const id of listQueueSegments(dataset, region, segmentId, queueLengthM)) {
      extended.set(id, [...(extended.get(id) ?? []), ...accidents]);
    }
  }
  return extended;
}
