import {
  REPORT_LIFETIMES_MS,
  reportDraftSchema,
  submitReportEndpoint,
  type ReportDraft,
} from '@darbak/core/api/reports';
import { findCity } from '@darbak/core/cities';
import { toIsoString } from '@darbak/core/time';
import { z } from 'zod';
import { getErrorCode, isTransientError } from '@/services/api-client';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { callWithIdentity, listIdentities } from '../account/credentials';
import { useDevice } from '../device/use-device';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';
import { addReport } from './use-reports';

const queuedReportSchema = reportDraftSchema.omit({ observedAt: true }).extend({
  /** By the device's clock. It is corrected when the report is sent, by which time the server's clock is known. */
  queuedAtMs: z.number(),
  /** A retry must come from the same author to be recognised. */
  identity: z.string(),
});
type QueuedReport = z.infer<typeof queuedReportSchema>;

const failureReasonSchema = z.enum(['report_expired', 'rate_limited', 'outside_cities', 'refused']);
export type FailureReason = z.infer<typeof failureReasonSchema>;
const failureSchema = z.object({ reportId: z.string(), reason: failureReasonSchema });

/** Every report passes through this queue, so none is lost when the connection or the app dies. */
export const useReportQueue = createPersistedStore('report-queue', {
  schemas: { queuedReports: createListSchema(queuedReportSchema), failures: createListSchema(failureSchema) },
  initialState: { queuedReports: [], failures: [] },
});

export function dequeueReport(reportId: string): void {
  useReportQueue.setState(({ queuedReports }) => ({
    queuedReports: queuedReports.filter(({ id }) => id !== reportId),
  }));
}

export function dismissFailure(reportId: string): void {
  useReportQueue.setState(({ failures }) => ({
    failures: failures.filter((failure) => failure.reportId !== reportId),
  }));
}

function failReport(reportId: string, reason: FailureReason): void {
  useReportQueue.setState(({ failures }) => ({ failures: [...failures, { reportId, reason }] }));
  dequeueReport(reportId);
}

async function sendQueuedReport(services: Services, { queuedAtMs, identity, ...draft }: QueuedReport): Promise<void> {
  const ageMs = Math.max(0, services.clock.getNowMs() - queuedAtMs);
  if (ageMs >= REPORT_LIFETIMES_MS[draft.type]) return failReport(draft.id, 'report_expired');
  if (!useDevice.getState().isOnline) return;
  try {
    const observedAt = toIsoString(services.api.getServerNowMs() - ageMs);
    addReport(await callWithIdentity(services, submitReportEndpoint, { ...draft, observedAt }, identity));
    dequeueReport(draft.id);
  } catch (error) {
    // A young report that the server calls expired had a wrong clock, which this very answer has corrected.
    if (isTransientError(error) || getErrorCode(error) === 'report_expired') return;
    failReport(draft.id, failureReasonSchema.catch('refused').parse(getErrorCode(error)));
  }
}

export const flushReportQueue = serializeCalls(async (services: Services): Promise<void> => {
  for (const report of useReportQueue.getState().queuedReports) {
    if (useReportQueue.getState().queuedReports.includes(report)) await sendQueuedReport(services, report);
  }
});

export async function submitReport(
  services: Services,
  draft: Omit<ReportDraft, 'id' | 'observedAt'>,
): Promise<'sent' | 'queued' | FailureReason> {
  if (findCity(draft) === null) return 'outside_cities';
  const id = services.device.createId();
  const report: QueuedReport = { ...draft, id, queuedAtMs: services.clock.getNowMs(), identity: listIdentities()[0] };
  useReportQueue.setState(({ queuedReports }) => ({ queuedReports: [...queuedReports, report] }));
  await flushReportQueue(services);

  const { queuedReports, failures } = useReportQueue.getState();
  dismissFailure(id);
  return (
    failures.find(({ reportId }) => reportId === id)?.reason ?? (queuedReports.includes(report) ? 'queued' : 'sent')
  );
}
