import type { Report } from '@darbak/core/api/reports';
import { getLineDistanceM } from './nearest-line';
import type { SegmentDetails } from './traffic-features';

/** The server gives a report the name of the nearest road within this distance. */
const MAX_SAME_NAME_DISTANCE_M = 100;
const MAX_OTHER_NAME_DISTANCE_M = 25;

/** Returns the reports on `segment` or beside it on the same road. */
export function listSegmentReports(reports: Report[], { name, polyline }: SegmentDetails): Report[] {
  return reports.filter(
    (report) =>
      getLineDistanceM(polyline, report) <=
      (report.roadName === name ? MAX_SAME_NAME_DISTANCE_M : MAX_OTHER_NAME_DISTANCE_M),
  );
}
