import type { Report } from '@darbak/core/api/reports';
import type { ReportFeed } from '@/services/report-feed';
import { Listeners } from '@dev/listeners';

export function createReportFeed() {
  const subscribers = new Listeners<[Report[] | Error]>();
  const watchReports: ReportFeed['watchReports'] = (_cities, _nowMs, onReports, onError) => {
    const unsubscribe = subscribers.addListener((event) => {
      if (!(event instanceof Error)) return onReports(event);
      unsubscribe();
      onError();
    });
    return unsubscribe;
  };
  return { subscribers, watchReports };
}
