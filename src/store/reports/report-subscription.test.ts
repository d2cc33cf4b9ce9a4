import { weatherEndpoint } from '@darbak/core/api/weather';
import { HOUR_MS } from '@darbak/core/time';
import { HOME } from '@dev/simulators/commute';
import { dropNextReply } from '@test/support/firebase.fake';
import { createReport } from '@test/support/fixtures';
import { installApp, shiftPhoneClock, type TestServices } from '@test/support/test-services';
import { submitReport, withdrawReport } from './report-delivery';
import { watchRegionReports } from './report-subscription';
import { useReportQueue } from './use-report-queue';
import { useReports } from './use-reports';

let services: TestServices;
beforeEach(() => void (services = installApp()));

async function receiveFirstSnapshot() {
  watchRegionReports(services, 'riyadh');
  await jest.advanceTimersByTimeAsync(0);
}

it("receives reports after the first reply when the phone's clock is 3 hours fast", async () => {
  services.reportFeed.documents = [createReport()];
  shiftPhoneClock(services, 3 * HOUR_MS);
  await receiveFirstSnapshot();
  await services.api.call(weatherEndpoint, { city: 'riyadh' });
  expect(useReports.getState().reports).toHaveLength(1);
});

it('subscribes again with a delay that doubles after each error', () => {
  watchRegionReports(services, 'riyadh');
  const delaysMs = [];
  for (let errorCount = 0; errorCount < 3; errorCount++) {
    const failedAtMs = Date.now();
    void services.reportFeed.subscribers.notifyListeners(new Error('unavailable'));
    jest.advanceTimersToNextTimer();
    delaysMs.push(Date.now() - failedAtMs);
  }
  expect(delaysMs).toEqual([1000, 2000, 4000]);
});

describe('after a lost reply', () => {
  beforeEach(() => {
    dropNextReply(services.api, 'submitReport');
    return submitReport(services, { ...HOME, type: 'jam' });
  });

  it('a snapshot that has the report removes it from the queue', async () => {
    await receiveFirstSnapshot();
    expect(useReportQueue.getState().queuedReports).toEqual([]);
  });

  it('a snapshot does not restore the report while its withdrawal waits', async () => {
    services.api.isServerUp = false;
    await withdrawReport(services, useReportQueue.getState().queuedReports[0]);
    await receiveFirstSnapshot();
    expect(useReports.getState().reports).toEqual([]);
  });
});
