import { REPORT_TYPES } from '@darbak/core/api/reports';
import { listRegionCities, type RegionId } from '@darbak/core/cities';
import { partition, uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { NO_SEGMENT } from '../dataset/road-graph';
import { getReportsCollection, type ReportDocument } from './report-documents';
import { listAffectedEdges } from './report-road';

export interface ActiveReport extends ReportDocument {
  segmentIds: number[];
  /** The affected edges that have no traffic segment. */
  localEdges: number[];
}

/** Each type has its own limit, because closures expire last and would otherwise displace newer reports. */
const MAX_REPORTS_PER_TYPE = 2000;

/** Reports store positions and not edges, and are matched to roads on each read, so they outlive a dataset update. */
export async function readActiveReports(context: Context, region: RegionId): Promise<ActiveReport[]> {
  const query = getReportsCollection(context)
    .where('city', 'in', listRegionCities(region))
    .where('expiresAt', '>', Timestamp.fromMillis(context.getNowMs()))
    .orderBy('expiresAt', 'desc')
    .limit(MAX_REPORTS_PER_TYPE);
  const snapshots = await Promise.all(REPORT_TYPES.map((type) => query.where('type', '==', type).get()));
  const reports = snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));

  return reports.map((report) => {
    const graph = context.getDataset().getGraph(region);
    const edges = listAffectedEdges(graph, report);
    const [localEdges, mainEdges] = partition(edges, (edge) => graph.edgeSegment[edge] === NO_SEGMENT);
    return { ...report, localEdges, segmentIds: uniq(mainEdges.map((edge) => graph.edgeSegment[edge])) };
  });
}
