import type { SegmentTable } from '@functions/dataset/segment-table';
import type { Segment } from './segments';

export function buildSegmentTable(
  segments: Segment[],
  loads: Pick<SegmentTable, 'morningLoad' | 'eveningLoad'>,
  firstSegmentId: number,
): SegmentTable {
  return {
    firstSegmentId,
    freeFlowKmh: Uint8Array.from(segments, ({ road }) => road.freeFlowKmh),
    lat: Float32Array.from(segments, ({ midpoint }) => midpoint.lat),
    lng: Float32Array.from(segments, ({ midpoint }) => midpoint.lng),
    ...loads,
  };
}
