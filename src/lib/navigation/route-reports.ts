import { getAffectedHeadingDeg, type Report } from '@darbak/core/api/reports';
import { getTurnAngleDeg } from '@darbak/core/geo';
import { listProjections, type Path } from '@darbak/core/path';

export type ReportStage = 'distant' | 'approaching' | 'passed';

/** The server puts each report on its road, so one farther than this is on another road or carriageway. */
const MAX_DISTANCE_FROM_ROUTE_M = 6;
const MAX_HEADING_DIFFERENCE_DEG = 60;
const WARNING_LEAD_S = 40;
const MIN_WARNING_DISTANCE_M = 500;
const PASSED_DISTANCE_M = 40;

/** Returns where along `path` the report lies, or null when it is on another road or in the other direction. */
export function findReportOffsetM(path: Path, report: Report): number | null {
  const headingDeg = getAffectedHeadingDeg(report);
  const affectsDirection = (bearingDeg: number): boolean =>
    headingDeg === null || Math.abs(getTurnAngleDeg(headingDeg, bearingDeg)) <= MAX_HEADING_DIFFERENCE_DEG;
  const projection = listProjections(path, report).find(
    ({ distanceM, bearingDeg }) => distanceM <= MAX_DISTANCE_FROM_ROUTE_M && affectsDirection(bearingDeg),
  );
  return projection?.offsetM ?? null;
}

export function getReportStage(distanceAheadM: number, speedMps: number): ReportStage {
  if (distanceAheadM < -PASSED_DISTANCE_M) return 'passed';
  return distanceAheadM <= Math.max(MIN_WARNING_DISTANCE_M, speedMps * WARNING_LEAD_S) ? 'approaching' : 'distant';
}
