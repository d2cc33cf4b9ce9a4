import {
  MAX_REPORTS_PER_QUERY,
  REPORT_TYPES,
  reportSchema,
  type Report,
  type ReportType,
} from '@darbak/core/api/reports';
import type { CityId } from '@darbak/core/cities';
import { compact } from 'es-toolkit';
import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { ReportFeed } from '../report-feed';
import { parseDocument } from './documents';

function createQuery(firestore: Firestore, cities: CityId[], type: ReportType, nowMs: number): Query {
  return query(
    collection(firestore, 'reports'),
    where('city', 'in', cities),
    where('type', '==', type),
    where('expiresAt', '>', Timestamp.fromMillis(nowMs)),
    orderBy('expiresAt', 'desc'),
    limit(MAX_REPORTS_PER_QUERY),
  );
}

/** Each type has its own query, because closures expire last and would otherwise fill the limit before newer reports. */
export function createReportFeed(firestore: Firestore): ReportFeed {
  return {
    watchReports(cities, nowMs, onReports, onError) {
      const reportsByType = new Map<ReportType, Report[]>();
      const unsubscribeAll = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
      const subscriptions = REPORT_TYPES.map((type) =>
        onSnapshot(
          createQuery(firestore, cities, type, nowMs),
          { includeMetadataChanges: true },
          ({ docs, metadata }) => {
            // Offline, Firestore answers from its empty memory cache, which must not erase the stored pins.
            if (metadata.fromCache) return;
            reportsByType.set(type, compact(docs.map((document) => parseDocument(reportSchema, document))));
            if (reportsByType.size === REPORT_TYPES.length) onReports([...reportsByType.values()].flat());
          },
          () => {
            unsubscribeAll();
            onError();
          },
        ),
      );
      return unsubscribeAll;
    },
  };
}
