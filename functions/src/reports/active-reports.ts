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

const MAX_REPORTS_PER_REGION = 2000;

/** Reports store positions and not edges, and are matched to roads on each read, so they outlive a dataset update. */
export async function readActiveReports(context: Context, region: RegionId): Promise<ActiveReport[]> {
  const snapshot = await getReportsCollection(context)
    .where('city', 'in', listRegionCities(region))
    .where('expiresAt', '>', Timestamp.fromMillis(context.getNowMs()))
    .orderBy('expiresAt', 'desc')
    .limit(MAX_REPORTS_PER_REGION)
    .get();

  return snapshot.docs.map((document) => {
    const report = document.data();
    const graph = context.getDataset().getGraph(region);
    const edges = listAffectedEdges(graph, report);
    const [localEdges, mainEdges] = partition(edges, (edge) => graph.edgeSegment[edge] === NO_SEGMENT);
    return { ...report, localEdges, segmentIds: uniq(mainEdges.map((edge) => graph.edgeSegment[edge])) };
  });
}
