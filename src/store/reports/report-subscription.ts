import type { Report } from '@darbak/core/api/reports';
import { listRegionCities, type CityId, type RegionId } from '@darbak/core/cities';
import { noop } from 'es-toolkit';
import type { Unsubscribe } from '@/services/device';
import type { Services } from '@/services/services';
import { dequeueReport, useReportQueue } from './use-report-queue';
import { replaceCityReports } from './use-reports';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** A queued report that the server has needs no retry, and a report whose withdrawal is waiting stays hidden. */
function applySnapshot(cities: CityId[], reports: Report[]): void {
  const { queuedReports, withdrawals } = useReportQueue.getState();
  replaceCityReports(
    cities,
    reports.filter((report) => !withdrawals.some(({ id }) => id === report.id)),
  );
  for (const { id } of queuedReports) if (reports.some((report) => report.id === id)) dequeueReport(id);
}

/** Keeps the reports of `region` current. After an error, it subscribes again with exponential backoff. */
export function watchRegionReports({ api, reportFeed }: Services, region: RegionId): Unsubscribe {
  const cities = listRegionCities(region);
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe = noop;

  function handleReports(reports: Report[]): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    applySnapshot(cities, reports);
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(restartFeed, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function stopFeed(): void {
    clearTimeout(retryTimer);
    unsubscribe();
  }

  function restartFeed(): void {
    stopFeed();
    unsubscribe = reportFeed.watchReports(cities, api.getServerNowMs(), handleReports, scheduleRetry);
  }

  restartFeed();
  // The query contains the time at which it was made, which is the phone's until the server's first reply.
  const stopWatchingClock = api.watchServerClock(restartFeed);
  return () => {
    stopWatchingClock();
    stopFeed();
  };
}
