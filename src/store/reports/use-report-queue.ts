import { reportDraftSchema } from '@darbak/core/api/reports';
import { identity } from 'es-toolkit';
import { z } from 'zod';
import { updateById } from '@/lib/update-by-id';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

const limitReasonSchema = z.enum(['rate_limited', 'address_limited']);
export const failureReasonSchema = z.enum([
  ...limitReasonSchema.options,
  'report_expired',
  'outside_cities',
  'no_road_nearby',
  'not_author',
  'refused',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const queuedReportSchema = reportDraftSchema.omit({ observedAt: true, ageS: true }).extend({
  /** By the phone's clock. */
  queuedAtMs: z.number(),
  /** The server's time minus the phone's, as far as it was known at `queuedAtMs`. */
  clockOffsetMs: z.number().default(0),
  /** A retry must come from the same author to be recognised. */
  identity: z.string(),
  /** The latest refusal by an hourly limit, after which the report waits. */
  limit: z.object({ reason: limitReasonSchema, refusedAtMs: z.number() }).nullable().default(null),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

/** What the user recognises a report by. */
const reportSummarySchema = z.object({ type: reportDraftSchema.shape.type, observedAtMs: z.number() });

const withdrawalSchema = z.object({
  id: z.string(),
  identity: z.string().optional(),
  isPending: z.boolean(),
  report: reportSummarySchema,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

const failureSchema = z.object({
  reportId: z.string(),
  reason: failureReasonSchema,
  /** Null for a failure that version 1 stored. */
  report: reportSummarySchema.nullable().default(null),
});
export type ReportFailure = z.infer<typeof failureSchema>;

/** Every report and withdrawal passes through this queue, so none is lost with the connection or the process. */
export const useReportQueue = createPersistedStore('report-queue', {
  schemas: {
    queuedReports: createListSchema(queuedReportSchema),
    withdrawals: createListSchema(withdrawalSchema),
    failures: createListSchema(failureSchema),
  },
  initialState: { queuedReports: [], withdrawals: [], failures: [] },
  // The fields that version 2 adds have schema defaults.
  migrations: [identity],
});

export function findQueuedReport(reportId: string): QueuedReport | undefined {
  return useReportQueue.getState().queuedReports.find(({ id }) => id === reportId);
}

export function findFailure(reportId: string): ReportFailure | undefined {
  return useReportQueue.getState().failures.find((failure) => failure.reportId === reportId);
}

export function enqueueReport(report: QueuedReport): void {
  useReportQueue.setState(({ queuedReports }) => ({ queuedReports: [...queuedReports, report] }));
}

export function dequeueReport(reportId: string): void {
  useReportQueue.setState(({ queuedReports }) => ({
    queuedReports: queuedReports.filter(({ id }) => id !== reportId),
  }));
}

export function setReportLimit(reportId: string, limit: QueuedReport['limit']): void {
  useReportQueue.setState(({ queuedReports }) => ({ queuedReports: updateById(queuedReports, reportId, { limit }) }));
}

export function enqueueWithdrawal(withdrawal: Withdrawal): void {
  useReportQueue.setState(({ withdrawals }) => ({ withdrawals: [...withdrawals, withdrawal] }));
  dequeueReport(withdrawal.id);
}

export function dequeueWithdrawal(reportId: string): void {
  useReportQueue.setState(({ withdrawals }) => ({ withdrawals: withdrawals.filter(({ id }) => id !== reportId) }));
}

export function recordFailure(failure: ReportFailure): void {
  dismissFailure(failure.reportId);
  useReportQueue.setState(({ failures }) => ({ failures: [...failures, failure] }));
  dequeueReport(failure.reportId);
}

export function dismissFailure(reportId: string): void {
  useReportQueue.setState(({ failures }) => ({
    failures: failures.filter((failure) => failure.reportId !== reportId),
  }));
}
