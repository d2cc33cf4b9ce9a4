import { getAuthorId, REPORT_LIFETIMES_MS, type Identity } from '@darbak/core/api/reports';
import { toIsoString } from '@darbak/core/time';
import { pick } from 'es-toolkit';
import type { CallOptions } from '@/services/api-client';
import { Refusal, requireCity } from '@functions/refusal';
import { getObservedAtMs } from '@functions/reports/observation-time';
import { countVote } from '@functions/reports/vote-count';
import { createReport } from '../fixtures';
import type { LocalApi, LocalHandlers } from '../local-api';
import type { FakeReportFeed } from '../report-feed.fake';

function getIdentity(credentials: CallOptions['credentials']): Identity {
  if (!credentials) throw new Refusal('unauthenticated', 'No credentials');
  return 'idToken' in credentials ? `user:${credentials.idToken.split('/')[0]}` : `guest:${credentials.guestId}`;
}

/** Writes to `feed` what the server would write to Firestore. There are no rate limits. */
export function createReportHandlers(api: LocalApi, feed: FakeReportFeed): LocalHandlers {
  const withdrawnIds = new Set<string>();
  const findReport = (reportId: string) => feed.documents.find(({ id }) => id === reportId);

  return {
    async submitReport(draft, credentials) {
      if (withdrawnIds.has(draft.id)) throw new Refusal('report_expired', `Report ${draft.id} has already ended`);
      const createdAtMs = getObservedAtMs(draft, api.getBackendNowMs());
      const report = createReport({
        ...pick(draft, ['id', 'type', 'lat', 'lng']),
        city: requireCity(draft, 'lat, lng'),
        note: draft.note ?? null,
        headingDeg: draft.headingDeg ?? null,
        authorId: getAuthorId(getIdentity(credentials), draft.id),
        createdAt: toIsoString(createdAtMs),
      });
      report.expiresAt = toIsoString(createdAtMs + REPORT_LIFETIMES_MS[report.type]);
      if (!findReport(draft.id)) await feed.setDocument(draft.id, report);
      return findReport(draft.id);
    },

    async submitReportVote({ reportId, vote }) {
      const storedReport = findReport(reportId);
      if (!storedReport) throw new Refusal('not_found', `No active report has reportId ${reportId}`);
      const report = countVote(storedReport, vote);
      await feed.setDocument(reportId, report);
      return { report };
    },

    async deleteReport({ reportId, isPending }) {
      if (!findReport(reportId) && !isPending) throw new Refusal('not_found', `No report has reportId ${reportId}`);
      withdrawnIds.add(reportId);
      await feed.setDocument(reportId, null);
      return {};
    },
  };
}
