import { SECOND_MS } from '@darbak/core/time';
import type { Context } from '../context';
import type { SegmentTable } from '../dataset/segment-table';
import type { ActiveReport } from '../reports/active-reports';
import { getReportsCollection } from '../reports/report-documents';
import type { Measurement, SpeedHistory } from './segment-history';

/** The phone measures along a rounded polyline, whose length differs from the segment's by less than this. */
const LENGTH_TOLERANCE_M = 5;

/**
 * Only a car that drove the segment's whole length is certain to have passed a given point on it. A sample of version 1
 * has no distance, and its `isTraversal` is also true for a car that turned off before the closure.
 */
function isWholeTraversal({ travel, timeMs }: Measurement, lengthM: number, sinceMs: number): boolean {
  if (!travel?.isComplete) return false;
  return travel.distanceM >= lengthM - LENGTH_TOLERANCE_M && timeMs - travel.durationS * SECOND_MS > sinceMs;
}

/** Deletes each closure that two independent cars have driven past since it was reported. */
export async function endReopenedClosures(
  context: Context,
  { firstSegmentId, lengthM }: SegmentTable,
  reports: ActiveReport[],
  history: SpeedHistory,
): Promise<void> {
  for (const { id, type, segmentIds, createdAt } of reports) {
    const isOpen = segmentIds.some((segmentId) => {
      const traversals = (history.get(segmentId) ?? []).filter((measurement) =>
        isWholeTraversal(measurement, lengthM[segmentId - firstSegmentId], createdAt.toMillis()),
      );
      return traversals.length >= 2;
    });
    if (type === 'closure' && isOpen) await getReportsCollection(context).doc(id).delete();
  }
}
