import { deleteReportEndpoint, submitReportEndpoint, submitReportVoteEndpoint } from '@darbak/core/api/reports';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { Context } from '../context';
import { identifyCaller } from '../http/caller';
import { createHttpFunction } from '../http/http-function';
import { withdrawReport } from './report-ownership';
import { submitReportVote } from './report-votes';
import { submitReport } from './submit-report';

export function createReportFunctions(context: Context): Record<string, HttpsFunction> {
  return {
    submitReport: createHttpFunction(context, submitReportEndpoint, { memory: '1GiB' }, async (draft, request) =>
      submitReport(context, await identifyCaller(context, request), draft),
    ),
    submitReportVote: createHttpFunction(context, submitReportVoteEndpoint, {}, async (vote, request) => ({
      report: await submitReportVote(context, await identifyCaller(context, request), vote),
    })),
    deleteReport: createHttpFunction(context, deleteReportEndpoint, {}, async (withdrawal, request) => {
      await withdrawReport(context, await identifyCaller(context, request), withdrawal);
      return {};
    }),
  };
}
