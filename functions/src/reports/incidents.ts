import type { RegionId } from '@darbak/core/cities';
import type { Context } from '../context';
import { groupIntoMap } from '../group-into-map';
import type { Incident, Observations } from '../speed-model/observations';
import { readActiveReports, type ActiveReport } from './active-reports';
import { findCorroboratedClosures } from './corroboration';

type Incidents = Pick<Observations, 'incidentsBySegment' | 'incidentsByEdge'>;

/** A road is a segment id or an edge, depending on `field`. */
async function readRoadIncidents(
  context: Context,
  reports: ActiveReport[],
  field: 'segmentIds' | 'localEdges',
): Promise<Map<number, Incident[]>> {
  const roadReports = reports.flatMap((report) => report[field].map((road) => ({ ...report, road })));
  const reportsByRoad = groupIntoMap(roadReports, ({ road }) => road);
  const corroboratedIds = await findCorroboratedClosures(context, [...reportsByRoad.values()]);
  const toIncident = (report: ActiveReport): Incident => ({
    type: report.type,
    createdAtMs: report.createdAt.toMillis(),
    expiresAtMs: report.expiresAt.toMillis(),
    isConfirmed: report.confirmCount > 0 || corroboratedIds.has(report.id),
  });
  return new Map([...reportsByRoad].map(([road, group]) => [road, group.map(toIncident)]));
}

export async function readIncidents(context: Context, region: RegionId): Promise<Incidents> {
  const reports = await readActiveReports(context, region);
  return {
    incidentsBySegment: await readRoadIncidents(context, reports, 'segmentIds'),
    incidentsByEdge: await readRoadIncidents(context, reports, 'localEdges'),
  };
}
