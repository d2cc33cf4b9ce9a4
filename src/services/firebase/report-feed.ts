import { MAX_REPORTS_PER_QUERY, reportSchema } from '@darbak/core/api/reports';
import { compact } from 'es-toolkit';
import { collection, limit, onSnapshot, orderBy, query, Timestamp, where, type Firestore } from 'firebase/firestore';
import type { ReportFeed } from '../report-feed';
import { parseDocument } from './documents';

export function createReportFeed(firestore: Firestore): ReportFeed {
  return {
    watchReports: (cities, nowMs, onReports, onError) =>
      onSnapshot(
        query(
          collection(firestore, 'reports'),
          where('city', 'in', cities),
          where('expiresAt', '>', Timestamp.fromMillis(nowMs)),
          orderBy('expiresAt', 'desc'),
          limit(MAX_REPORTS_PER_QUERY),
        ),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          // Offline, Firestore answers from its empty memory cache, which must not erase the stored pins.
          if (!metadata.fromCache) onReports(compact(docs.map((document) => parseDocument(reportSchema, document))));
        },
        onError,
      ),
  };
}
