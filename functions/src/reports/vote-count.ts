import type { Report, ReportVote } from '@darbak/core/api/reports';

const NET_DISMISSALS_TO_END = 2;

/** Returns `report` with `vote` added to its counts, or null when that vote ends it. */
export function countVote<Counts extends Pick<Report, 'confirmCount' | 'dismissCount'>>(
  report: Counts,
  vote: ReportVote,
): Counts | null {
  const confirmCount = report.confirmCount + (vote === 'confirm' ? 1 : 0);
  const dismissCount = report.dismissCount + (vote === 'dismiss' ? 1 : 0);
  return dismissCount - confirmCount >= NET_DISMISSALS_TO_END ? null : { ...report, confirmCount, dismissCount };
}
