import {
  getAuthorId,
  MAX_REPORTS_PER_HOUR,
  REPORT_LIFETIMES_MS,
  type Report,
  type ReportDraft,
} from '@darbak/core/api/reports';
import { CITIES } from '@darbak/core/cities';
import { toLatLng } from '@darbak/core/geo';
import { HOUR_MS } from '@darbak/core/time';
import { Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { getEdgeRoad } from '../dataset/road-graph';
import { hashCaller, type Caller } from '../http/caller';
import { consumeRateLimits } from '../http/rate-limit';
import { Refusal, requireCity } from '../refusal';
import {
  AUTHOR_HASH_SCOPE,
  getAuthorsCollection,
  getReportsCollection,
  toReport,
  type ReportDocument,
} from './report-documents';
import { snapReport } from './report-road';

/** Generous, because a mobile carrier puts many drivers behind one address. */
const MAX_REPORTS_PER_ADDRESS_PER_HOUR = 300;

function createReportDocument(context: Context, caller: Caller, draft: ReportDraft): ReportDocument {
  const { id, type, note, observedAt, headingDeg = null } = draft;
  const city = requireCity(draft, 'lat, lng');
  const nowMs = context.getNowMs();
  const createdAtMs = observedAt ? Math.min(nowMs, Date.parse(observedAt)) : nowMs;
  const expiresAtMs = createdAtMs + REPORT_LIFETIMES_MS[type];
  if (expiresAtMs <= nowMs) throw new Refusal('report_expired', `A ${type} with observedAt ${observedAt} has expired`);

  const graph = context.getDataset().getGraph(CITIES[city].region);
  const position = snapReport(graph, { ...draft, headingDeg });
  return {
    id,
    type,
    city,
    ...toLatLng(position?.point ?? draft),
    note: note || null,
    roadName: position ? getEdgeRoad(graph, position.edge).name : null,
    headingDeg: position && headingDeg !== null ? Math.round(position.bearingDeg) : null,
    authorId: getAuthorId(caller.identity, id),
    confirmCount: 0,
    dismissCount: 0,
    createdAt: Timestamp.fromMillis(createdAtMs),
    expiresAt: Timestamp.fromMillis(expiresAtMs),
  };
}

/** A repeated `draft.id` returns the stored report and does not count against the limits. */
export async function submitReport(context: Context, caller: Caller, draft: ReportDraft): Promise<Report> {
  const document = createReportDocument(context, caller, draft);
  const author = hashCaller(context, caller, AUTHOR_HASH_SCOPE);
  const limitKeys = hashCaller(context, caller, 'reportLimit');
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

    await consumeRateLimits(context, transaction, [
      { key: limitKeys.identityHash, maxCount: MAX_REPORTS_PER_HOUR, windowMs: HOUR_MS },
      { key: limitKeys.addressHash, maxCount: MAX_REPORTS_PER_ADDRESS_PER_HOUR, windowMs: HOUR_MS },
    ]);
    transaction.create(reportReference, document);
    transaction.create(authorReference, { ...author, expiresAt: document.expiresAt });
    return toReport(document);
  });
}
