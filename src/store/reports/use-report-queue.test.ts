import { weatherEndpoint } from '@darbak/core/api/weather';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@darbak/core/time';
import { uniq } from 'es-toolkit';
import { ApiError } from '@/services/api-client';
import { HOME } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { installApp, restartApp, type TestServices } from '@test/support/test-services';
import { flushReportQueue, submitReport, useReportQueue } from './use-report-queue';
import { useReports, watchRegionReports } from './use-reports';

let services: TestServices;
beforeEach(() => void (services = installApp()));

async function queueOffline(offlineMs: number, ...types: ('jam' | 'closure')[]) {
  services.device.setOnline(false);
  for (const type of types) await submitReport(services, { ...HOME, type });
  jest.advanceTimersByTime(offlineMs);
  services = restartApp(services);
  services.device.setOnline(true);
}

it('sends a queued report once, although two triggers flush at the same time', async () => {
  await queueOffline(MINUTE_MS, 'jam');
  await Promise.all([flushReportQueue(services), flushReportQueue(services)]);
  expect(services.api.listRequests('submitReport')).toHaveLength(1);
});

it("gives the time of observation by the server's clock", async () => {
  services.api.serverClockOffsetMs = 3 * HOUR_MS;
  await queueOffline(20 * MINUTE_MS, 'jam');
  await services.api.call(weatherEndpoint, { city: 'riyadh' });
  await flushReportQueue(services);
  expect(services.api.listRequests('submitReport')).toMatchObject([
    { observedAt: toIsoString(NIGHT_MS + 3 * HOUR_MS) },
  ]);
});

it('retries with the same id after the server was down', async () => {
  services.api.isServerUp = false;
  await submitReport(services, { ...HOME, type: 'jam' });
  services.api.isServerUp = true;
  await flushReportQueue(services);
  const requestedIds = services.api.listRequests('submitReport').map(({ id }) => id);
  expect(uniq(requestedIds)).toEqual(useReports.getState().reports.map(({ id }) => id));
});

it('records a report that expired in the queue, and sends the next', async () => {
  await queueOffline(2 * HOUR_MS, 'jam', 'closure');
  await flushReportQueue(services);
  expect(useReportQueue.getState()).toMatchObject({ queuedReports: [], failures: [{ reason: 'report_expired' }] });
});

it('records a refused report, and sends the next', async () => {
  const { handlers } = services.api;
  handlers.submitReport = jest
    .fn(handlers.submitReport)
    .mockReturnValueOnce(Promise.reject(new ApiError('rate_limited')));
  await queueOffline(MINUTE_MS, 'jam', 'closure');
  await flushReportQueue(services);
  expect(useReportQueue.getState()).toMatchObject({ queuedReports: [], failures: [{ reason: 'rate_limited' }] });
});

it('subscribes to reports again with a delay that doubles after each error', async () => {
  watchRegionReports(services, 'riyadh');
  const delaysMs = [];
  for (let errorCount = 0; errorCount < 3; errorCount++) {
    const failedAtMs = Date.now();
    await services.reportFeed.subscribers.notifyListeners(new Error('unavailable'));
    jest.advanceTimersToNextTimer();
    delaysMs.push(Date.now() - failedAtMs);
  }
  expect(delaysMs).toEqual([1000, 2000, 4000]);
});
