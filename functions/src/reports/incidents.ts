import type { RegionId } from '@darbak/core/cities';
import { compact, intersection } from 'es-toolkit';
import type { Context } from '../context';
import { areIndependent } from '../http/caller';
import type { Incident, Observations } from '../speed-model/observations';
import { readActiveReports, type ActiveReport } from './active-reports';
import { getAuthorsCollection } from './report-documents';

type Incidents = Pick<Observations, 'incidentsBySegment' | 'incidentsByEdge'>;

function areOnSameRoad(first: ActiveReport, second: ActiveReport): boolean {
  return (
    intersection(first.segmentIds, second.segmentIds).length > 0 ||
    intersection(first.localEdges, second.localEdges).length > 0
  );
}

/** Returns the closures that an independent driver has reported on the same road too. */
async function findCorroboratedClosures(context: Context, reports: ActiveReport[]): Promise<ActiveReport[]> {
  const closures = reports.filter(({ type }) => type === 'closure');
  const repeatedClosures = closures.filter((closure) =>
    closures.some((other) => other !== closure && areOnSameRoad(closure, other)),
  );
  const entries = await Promise.all(
    repeatedClosures.map(async (closure) => {
      const author = (await getAuthorsCollection(context).doc(closure.id).get()).data();
      return author && { closure, author };
    }),
  ).then(compact);
  return entries
    .filter(({ closure, author }) =>
      entries.some((other) => areOnSameRoad(closure, other.closure) && areIndependent(author, other.author)),
    )
    .map(({ closure }) => closure);
}

function addIncident(incidentsByKey: Map<number, Incident[]>, keys: number[], incident: Incident): void {
  for (const key of keys) incidentsByKey.set(key, [...(incidentsByKey.get(key) ?? []), incident]);
}

export async function readIncidents(context: Context, region: RegionId): Promise<Incidents> {
  const reports = await readActiveReports(context, region);
  const corroboratedClosures = await findCorroboratedClosures(context, reports);
  const incidents: Incidents = { incidentsBySegment: new Map(), incidentsByEdge: new Map() };
  for (const report of reports) {
    const incident: Incident = {
      type: report.type,
      createdAtMs: report.createdAt.toMillis(),
      expiresAtMs: report.expiresAt.toMillis(),
      isConfirmed: report.confirmCount > 0 || corroboratedClosures.includes(report),
    };
    addIncident(incidents.incidentsBySegment, report.segmentIds, incident);
    addIncident(incidents.incidentsByEdge, report.localEdges, incident);
  }
  return incidents;
}
