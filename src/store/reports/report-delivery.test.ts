import type { ReportType } from '@darbak/core/api/reports';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@darbak/core/time';
import { delay, uniq } from 'es-toolkit';
import { ApiError, REQUEST_TIMEOUT_MS } from '@/services/api-client';
import { HOME } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { dropNextReply, refuseNextCall } from '@test/support/firebase.fake';
import { installApp, restartApp, shiftPhoneClock, type TestServices } from '@test/support/test-services';
import { flushReportQueue, submitReport, withdrawReport } from './report-delivery';
import { useReportQueue } from './use-report-queue';
import { useReports } from './use-reports';

let services: TestServices;
beforeEach(() => void (services = installApp()));

const sendReport = (type: ReportType = 'jam') => submitReport(services, { ...HOME, type });
const listPublicReports = () => services.reportFeed.documents;

async function queueOffline(offlineMs: number, ...types: ReportType[]) {
  services.device.setOnline(false);
  for (const type of types) await sendReport(type);
  jest.advanceTimersByTime(offlineMs);
  services.device.setOnline(true);
}

async function restartAndFlush() {
  services = restartApp(services);
  await flushReportQueue(services);
}

it('sends a queued report once when two triggers flush at the same time', async () => {
  await queueOffline(MINUTE_MS, 'jam');
  await Promise.all([flushReportQueue(services), flushReportQueue(services)]);
  expect(services.api.listRequests('submitReport')).toHaveLength(1);
});

it('retries with the same id after a lost reply', async () => {
  dropNextReply(services.api, 'submitReport');
  await sendReport();
  await restartAndFlush();
  const requestedIds = services.api.listRequests('submitReport').map(({ id }) => id);
  expect(uniq(requestedIds)).toEqual(useReports.getState().reports.map(({ id }) => id));
});

it('sends a queued report when storage is full', async () => {
  services.storage.isFull = true;
  await queueOffline(MINUTE_MS, 'jam');
  await flushReportQueue(services);
  expect(listPublicReports()).toHaveLength(1);
});

describe("a jam lasts one hour from its observation when the phone's clock", () => {
  const EXPECTED_REPORTS = [{ expiresAt: toIsoString(NIGHT_MS + HOUR_MS) }];

  it.each([
    ['is 50 minutes slow', -50 * MINUTE_MS],
    ['is 3 hours slow', -3 * HOUR_MS],
    ['is 3 hours fast', 3 * HOUR_MS],
    ['is in 1970', -NIGHT_MS],
  ])('%s', async (_, offsetMs) => {
    shiftPhoneClock(services, offsetMs);
    await queueOffline(5 * MINUTE_MS, 'jam');
    await restartAndFlush();
    expect(listPublicReports()).toMatchObject(EXPECTED_REPORTS);
  });

  it.each([
    ['is set forward while the report waits', 0, 3 * HOUR_MS],
    ['is set back while the report waits', 0, -3 * HOUR_MS],
    ['is fast until the network returns', 3 * HOUR_MS, -3 * HOUR_MS],
  ])('%s', async (_, initialOffsetMs, shiftMs) => {
    shiftPhoneClock(services, initialOffsetMs);
    await queueOffline(20 * MINUTE_MS, 'jam');
    shiftPhoneClock(services, shiftMs);
    await flushReportQueue(services);
    expect(listPublicReports()).toMatchObject(EXPECTED_REPORTS);
  });
});

describe('when a report expires in the queue', () => {
  beforeEach(async () => {
    await queueOffline(2 * HOUR_MS, 'jam', 'closure');
    await restartAndFlush();
  });

  it('the failure identifies the report', () => {
    expect(useReportQueue.getState().failures).toMatchObject([
      { reason: 'report_expired', report: { type: 'jam', observedAtMs: NIGHT_MS } },
    ]);
  });

  it('the next report is sent', () => {
    expect(listPublicReports()).toMatchObject([{ type: 'closure' }]);
  });
});

describe("a user's queued report", () => {
  beforeEach(async () => {
    await services.auth.signIn('driver', '');
    await queueOffline(MINUTE_MS, 'jam');
    refuseNextCall(services.api, 'submitReport', new ApiError('unauthenticated'));
  });

  it('is sent with a refreshed token after a 401', async () => {
    await flushReportQueue(services);
    expect(services.api.calls).toMatchObject(
      [0, 1].map((number) => ({ credentials: { idToken: `driver/${number}` } })),
    );
  });

  it('is sent by the guest after the session was revoked', async () => {
    services.auth.revokeSession();
    await flushReportQueue(services);
    await flushReportQueue(services);
    expect(listPublicReports()).toHaveLength(1);
  });
});

describe('at the hourly limit', () => {
  beforeEach(() => {
    const { handlers } = services.api;
    const handleRequest = handlers.submitReport;
    const acceptedAtMs: number[] = [];
    handlers.submitReport = (...args) => {
      if (acceptedAtMs.filter((timeMs) => timeMs > Date.now() - HOUR_MS).length >= 5) {
        throw new ApiError('rate_limited');
      }
      acceptedAtMs.push(Date.now());
      return handleRequest(...args);
    };
  });

  it('a queued report waits for the next hour', async () => {
    for (let count = 0; count < 6; count++) await queueOffline(30 * MINUTE_MS, 'closure');
    await flushReportQueue(services);
    jest.advanceTimersByTime(HOUR_MS);
    await restartAndFlush();
    expect(listPublicReports()).toHaveLength(6);
  });

  it('the report that waits is the one that expires last', async () => {
    await queueOffline(MINUTE_MS, ...Array(5).fill('closure'), 'jam');
    await flushReportQueue(services);
    expect(useReportQueue.getState().queuedReports).toMatchObject([{ type: 'closure' }]);
  });

  it('a waiting report is not retried on every flush', async () => {
    await queueOffline(MINUTE_MS, ...Array(6).fill('closure'));
    await flushReportQueue(services);
    await flushReportQueue(services);
    expect(services.api.listRequests('submitReport')).toHaveLength(6);
  });

  it('a report made online is refused', async () => {
    for (let count = 0; count < 5; count++) await sendReport();
    expect(await sendReport()).toMatchObject({ reason: 'rate_limited' });
  });
});

it("distinguishes the network address's limit from the user's", async () => {
  refuseNextCall(services.api, 'submitReport', new ApiError('rate_limited', '', 'address'));
  expect(await sendReport()).toMatchObject({ reason: 'address_limited' });
});

it('answers a second report within one request timeout while the server hangs', async () => {
  services.api.handlers.submitReport = () =>
    delay(REQUEST_TIMEOUT_MS).then(() => Promise.reject(new ApiError('unreachable')));
  const onResult = jest.fn();
  void sendReport();
  void sendReport().then(onResult);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(onResult).toHaveBeenCalledWith('queued');
});

describe('withdrawReport', () => {
  const withdrawQueuedReport = () => withdrawReport(services, useReportQueue.getState().queuedReports[0]);

  it('removes a pending report whose first send had arrived', async () => {
    dropNextReply(services.api, 'submitReport', () => services.device.setOnline(false));
    await sendReport();
    await withdrawQueuedReport();
    services.device.setOnline(true);
    await restartAndFlush();
    expect(listPublicReports()).toEqual([]);
  });

  it('records no failure for a send that it overtakes', async () => {
    const { handlers } = services.api;
    const handleRequest = handlers.submitReport;
    handlers.submitReport = (...args) => delay(1000).then(() => handleRequest(...args));
    void sendReport();
    await withdrawQueuedReport();
    await jest.advanceTimersByTimeAsync(1000);
    expect(useReportQueue.getState()).toEqual({ queuedReports: [], withdrawals: [], failures: [] });
  });

  it('records a refusal', async () => {
    await sendReport();
    refuseNextCall(services.api, 'deleteReport', new ApiError('not_author'));
    await withdrawReport(services, listPublicReports()[0]);
    expect(useReportQueue.getState().failures).toMatchObject([{ reason: 'not_author' }]);
  });
});
