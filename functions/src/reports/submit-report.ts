import { getAuthorId, REPORT_LIFETIMES_MS, type Report, type ReportDraft } from '@darbak/core/api/reports';
import { CITIES } from '@darbak/core/cities';
import { toLatLng } from '@darbak/core/geo';
import { Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { getEdgeRoad } from '../dataset/road-graph';
import { snapToRoad } from '../dataset/snapping';
import { hashCaller, type Caller } from '../http/caller';
import { consumeRateLimits } from '../http/rate-limit';
import { Refusal, requireCity } from '../refusal';
import { getObservedAtMs } from './observation-time';
import {
  AUTHOR_HASH_SCOPE,
  getAuthorsCollection,
  getReportsCollection,
  toReport,
  type ReportDocument,
} from './report-documents';
import { getReportLimits } from './report-limits';
import { snapReport } from './report-road';

/** Allows for a car park or an unmapped street, and excludes the sea and the desert. */
const MAX_ACCEPTED_ROAD_DISTANCE_M = 250;

function createReportDocument(context: Context, caller: Caller, draft: ReportDraft): ReportDocument {
  const { id, type, note, headingDeg = null } = draft;
  const city = requireCity(draft, 'lat, lng');
  const createdAtMs = getObservedAtMs(draft, context.getNowMs());
  const graph = context.getDataset().getGraph(CITIES[city].region);
  if (snapToRoad(graph, draft, MAX_ACCEPTED_ROAD_DISTANCE_M).length === 0) {
    throw new Refusal('no_road_nearby', `No road is within ${MAX_ACCEPTED_ROAD_DISTANCE_M} m of lat, lng`);
  }

  const position = snapReport(graph, { ...draft, headingDeg });
  return {
    id,
    type,
    city,
    ...toLatLng(position?.point ?? draft),
    note: note || null,
    roadName: position ? getEdgeRoad(graph, position.edge).name : null,
    isOffRoad: !position,
    headingDeg: position && headingDeg !== null ? Math.round(position.bearingDeg) : null,
    authorId: getAuthorId(caller.identity, id),
    confirmCount: 0,
    dismissCount: 0,
    createdAt: Timestamp.fromMillis(createdAtMs),
    expiresAt: Timestamp.fromMillis(createdAtMs + REPORT_LIFETIMES_MS[type]),
  };
}

/** A repeated `draft.id` returns the stored report and does not count against the limits. */
export async function submitReport(context: Context, caller: Caller, draft: ReportDraft): Promise<Report> {
  const author = hashCaller(context, caller, AUTHOR_HASH_SCOPE);
  const { identityLimit, addressLimit } = getReportLimits(context, caller);
  const reportReference = getReportsCollection(context).doc(draft.id);
  const authorReference = getAuthorsCollection(context).doc(draft.id);

  return context.firestore.runTransaction(async (transaction) => {
    const storedAuthor = (await transaction.get(authorReference)).data();
    if (storedAuthor) {
      if (storedAuthor.identityHash !== author.identityHash) {
        throw new Refusal('id_conflict', `id ${draft.id} belongs to another author's report`);
      }
      const storedReport = (await transaction.get(reportReference)).data();
      if (!storedReport) throw new Refusal('report_expired', `Report ${draft.id} has already ended`);
      return toReport(storedReport);
    }

    const document = createReportDocument(context, caller, draft);
    await consumeRateLimits(context, transaction, [identityLimit, addressLimit]);
    transaction.create(reportReference, document);
    transaction.create(authorReference, { ...author, expiresAt: document.expiresAt });
    return toReport(document);
  });
}
