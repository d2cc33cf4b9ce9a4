import { REPORT_LIFETIMES_MS, type Report, type ReportDraft } from '@darbak/core/api/reports';
import { findCity } from '@darbak/core/cities';
import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { attemptAsync, noop, sortBy, withTimeout } from 'es-toolkit';
import { readClock } from '@/services/clock';
import type { Services } from '@/services/services';
import { listIdentities } from '../account/credentials';
import { useDevice } from '../device/use-device';
import { sendReport, sendWithdrawal, setObservationReading, summarizeReport } from './report-requests';
import {
  enqueueReport,
  enqueueWithdrawal,
  findFailure,
  findQueuedReport,
  recordFailure,
  useReportQueue,
  type FailureReason,
  type QueuedReport,
  type ReportFailure,
  type Withdrawal,
} from './use-report-queue';
import { findAuthorIdentity, findReport, recordVote, removeReport } from './use-reports';

type NewReport = Omit<ReportDraft, 'id' | 'observedAt' | 'ageS'>;

/** How long the user waits for a reply. The request continues after that. */
const INTERACTIVE_TIMEOUT_MS = 5 * SECOND_MS;
const LIMIT_RETRY_INTERVAL_MS = 2 * MINUTE_MS;

function isDue({ clock }: Services, { limit }: QueuedReport): boolean {
  return limit === null || Math.abs(clock.getNowMs() - limit.refusedAtMs) >= LIMIT_RETRY_INTERVAL_MS;
}

/** Reports go in order of expiry, so that an hourly limit delays those that can wait longest. */
export async function flushReportQueue(services: Services): Promise<void> {
  if (!useDevice.getState().isOnline) return;
  const { queuedReports, withdrawals } = useReportQueue.getState();
  for (const withdrawal of withdrawals) await sendWithdrawal(services, withdrawal).catch(noop);
  for (const { id } of sortBy(queuedReports, [({ queuedAtMs, type }) => queuedAtMs + REPORT_LIFETIMES_MS[type]])) {
    const report = findQueuedReport(id);
    if (report && isDue(services, report)) await sendReport(services, report).catch(noop);
  }
}

/** Returns true when `sendRequest` succeeds within `INTERACTIVE_TIMEOUT_MS`. It does not wait behind the queue. */
async function sendImmediately(sendRequest: () => Promise<void>): Promise<boolean> {
  if (!useDevice.getState().isOnline) return false;
  const [error] = await attemptAsync(() => withTimeout(sendRequest, INTERACTIVE_TIMEOUT_MS));
  return !error;
}

function createQueuedReport({ api, clock, device }: Services, newReport: NewReport): QueuedReport {
  const id = device.createId();
  const reading = readClock(clock);
  setObservationReading(id, reading);
  const clockOffsetMs = api.getServerNowMs() - reading.nowMs;
  return { ...newReport, id, queuedAtMs: reading.nowMs, clockOffsetMs, identity: listIdentities()[0], limit: null };
}

function refuseReport(report: QueuedReport, reason: FailureReason): ReportFailure {
  const failure = { reportId: report.id, reason, report: summarizeReport(report) };
  recordFailure(failure);
  return failure;
}

/** A returned failure stays recorded until it is dismissed, so it is not lost when its form has closed. */
export async function submitReport(
  services: Services,
  newReport: NewReport,
): Promise<'sent' | 'sentOffRoad' | 'queued' | ReportFailure> {
  const report = createQueuedReport(services, newReport);
  if (findCity(report) === null) return refuseReport(report, 'outside_cities');
  enqueueReport(report);
  // After a sign-out on another network, the server cannot tell this phone from an independent voter.
  recordVote(report.id);
  await sendImmediately(() => sendReport(services, report));

  const queuedReport = findQueuedReport(report.id);
  if (queuedReport?.limit) return refuseReport(report, queuedReport.limit.reason);
  if (findReport(report.id)?.isOffRoad) return 'sentOffRoad';
  return findFailure(report.id) ?? (queuedReport ? 'queued' : 'sent');
}

function createWithdrawal(report: Report | QueuedReport): Withdrawal {
  const { id, type } = report;
  if ('queuedAtMs' in report) {
    return { id, identity: report.identity, isPending: true, report: summarizeReport(report) };
  }
  const observedAtMs = Date.parse(report.createdAt);
  return { id, identity: findAuthorIdentity(report), isPending: false, report: { type, observedAtMs } };
}

/** A queued report is withdrawn on the server too, because an attempt whose reply was lost may have arrived. */
export async function withdrawReport(
  services: Services,
  report: Report | QueuedReport,
): Promise<'sent' | 'queued' | ReportFailure> {
  const withdrawal = createWithdrawal(report);
  enqueueWithdrawal(withdrawal);
  removeReport(report.id);
  const isSent = await sendImmediately(() => sendWithdrawal(services, withdrawal));
  return findFailure(report.id) ?? (isSent ? 'sent' : 'queued');
}
