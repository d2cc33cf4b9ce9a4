import { isoTimeSchema } from '@darbak/core/api/endpoint';
import { deleteReportEndpoint, submitReportEndpoint, type ReportDraft } from '@darbak/core/api/reports';
import { SECOND_MS, toIsoString } from '@darbak/core/time';
import { omit, pick } from 'es-toolkit';
import { create } from 'zustand';
import { ApiError, getErrorCode, isTransientError } from '@/services/api-client';
import { getElapsedMs, type ClockReading } from '@/services/clock';
import type { Services } from '@/services/services';
import { callWithIdentity } from '../account/credentials';
import {
  dequeueReport,
  dequeueWithdrawal,
  failureReasonSchema,
  findQueuedReport,
  recordFailure,
  setReportLimit,
  type QueuedReport,
  type Withdrawal,
} from './use-report-queue';
import { addReport } from './use-reports';

/** By report id, the values that are valid only within this process. */
const useRequestState = create<{
  clockReadings: Partial<Record<string, ClockReading>>;
  activeRequests: Partial<Record<string, Promise<void>>>;
}>(() => ({ clockReadings: {}, activeRequests: {} }));

/** Lets the report's age be measured by the monotonic clock too. */
export function setObservationReading(reportId: string, reading: ClockReading): void {
  useRequestState.setState(({ clockReadings }) => ({ clockReadings: { ...clockReadings, [reportId]: reading } }));
}

export function summarizeReport({ type, queuedAtMs, clockOffsetMs }: QueuedReport): Withdrawal['report'] {
  return { type, observedAtMs: queuedAtMs + clockOffsetMs };
}

/** Each of the two times is left out when the phone's clock has made it impossible. The server decides on expiry. */
function createDraft({ clock }: Services, report: QueuedReport): ReportDraft {
  const reading = useRequestState.getState().clockReadings[report.id];
  const ageMs = reading ? getElapsedMs(clock, reading) : clock.getNowMs() - report.queuedAtMs;
  return {
    ...pick(report, ['id', 'type', 'lat', 'lng', 'headingDeg', 'note']),
    observedAt: isoTimeSchema.safeParse(toIsoString(summarizeReport(report).observedAtMs)).data,
    ageS: ageMs >= 0 ? ageMs / SECOND_MS : undefined,
  };
}

function isRetryable(error: unknown): boolean {
  return isTransientError(error) || getErrorCode(error) === 'unauthenticated';
}

function handleRefusal({ clock }: Services, report: QueuedReport, { code, scope }: ApiError): void {
  if (code === 'rate_limited') {
    const reason = scope === 'address' ? 'address_limited' : 'rate_limited';
    return setReportLimit(report.id, { reason, refusedAtMs: clock.getNowMs() });
  }
  // Ids are random, so a conflict means that an earlier attempt arrived before its author signed out.
  if (code === 'id_conflict') return dequeueReport(report.id);
  const reason = failureReasonSchema.catch('refused').parse(code);
  recordFailure({ reportId: report.id, reason, report: summarizeReport(report) });
}

async function postReport(services: Services, report: QueuedReport): Promise<void> {
  try {
    const draft = createDraft(services, report);
    const storedReport = await callWithIdentity(services, submitReportEndpoint, draft, report.identity);
    // The user may have withdrawn the report meanwhile.
    if (findQueuedReport(report.id)) addReport(storedReport);
    dequeueReport(report.id);
  } catch (error) {
    if (!(error instanceof ApiError) || isRetryable(error)) throw error;
    if (findQueuedReport(report.id)) handleRefusal(services, report, error);
  }
}

/** Joins the report's active request, if it has one. Rejects when the request must be repeated. */
export function sendReport(services: Services, report: QueuedReport): Promise<void> {
  const activeRequest = useRequestState.getState().activeRequests[report.id];
  if (activeRequest) return activeRequest;
  const request = postReport(services, report).finally(() =>
    useRequestState.setState(({ activeRequests }) => ({ activeRequests: omit(activeRequests, [report.id]) })),
  );
  useRequestState.setState(({ activeRequests }) => ({ activeRequests: { ...activeRequests, [report.id]: request } }));
  return request;
}

/** Rejects when the request must be repeated. */
export async function sendWithdrawal(services: Services, withdrawal: Withdrawal): Promise<void> {
  const { id: reportId, identity, isPending, report } = withdrawal;
  try {
    await callWithIdentity(services, deleteReportEndpoint, { reportId, isPending }, identity);
  } catch (error) {
    if (isRetryable(error)) throw error;
    // Every other refusal means that the server has no such report.
    if (getErrorCode(error) === 'not_author') recordFailure({ reportId, reason: 'not_author', report });
  }
  dequeueWithdrawal(reportId);
}
