import type { SegmentTable } from '@functions/dataset/segment-table';
import { createUniformSegments } from '@scripts/replay/speeds-server';

/** Returns one segment of 450 m at 81 km/h, which takes 20 s at free flow. */
export function createSingleSegment(turnDurationS = 0): SegmentTable {
  return { ...createUniformSegments(Uint8Array.of(81)), turnDurationS: Float32Array.of(turnDurationS) };
}
