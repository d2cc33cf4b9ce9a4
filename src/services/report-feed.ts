import type { Report } from '@darbak/core/api/reports';
import type { CityId } from '@darbak/core/cities';
import type { Unsubscribe } from './device';

export interface ReportFeed {
  /** Delivers the reports that expire after `nowMs`, whenever they change. It stops after calling `onError`. */
  watchReports(
    cities: CityId[],
    nowMs: number,
    onReports: (reports: Report[]) => void,
    onError: () => void,
  ): Unsubscribe;
}
