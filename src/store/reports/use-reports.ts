import {
  getAuthorId,
  reportSchema,
  submitReportVoteEndpoint,
  type Identity,
  type Report,
  type ReportVote,
} from '@darbak/core/api/reports';
import type { CityId } from '@darbak/core/cities';
import { z } from 'zod';
import { ApiError } from '@/services/api-client';
import type { Services } from '@/services/services';
import { callWithIdentity, listIdentities } from '../account/credentials';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

/** `sharedAddress`: the author or an earlier voter used the same network address, so the vote did not count. */
export type VoteResult = 'counted' | 'reportEnded' | 'sharedAddress';

const MAX_STORED_VOTE_COUNT = 100;

/** The last known reports, which may include expired ones. */
export const useReports = createPersistedStore('reports', {
  schemas: { reports: createListSchema(reportSchema), votedReportIds: z.array(z.string()) },
  initialState: { reports: [], votedReportIds: [] },
  // The field that version 2 adds is optional.
  migrations: [(state) => state],
});

export function findReport(reportId: string): Report | undefined {
  return useReports.getState().reports.find(({ id }) => id === reportId);
}

export function removeReport(reportId: string): void {
  useReports.setState(({ reports }) => ({ reports: reports.filter(({ id }) => id !== reportId) }));
}

export function addReport(report: Report): void {
  useReports.setState(({ reports }) => ({ reports: [...reports.filter(({ id }) => id !== report.id), report] }));
}

export function replaceCityReports(cities: CityId[], cityReports: Report[]): void {
  useReports.setState(({ reports }) => ({
    reports: [...reports.filter(({ city }) => !cities.includes(city)), ...cityReports],
  }));
}

/** Returns the identity under which this phone wrote `report`, if it did. */
export function findAuthorIdentity({ id, authorId }: Report): Identity | undefined {
  return listIdentities().find((identity) => getAuthorId(identity, id) === authorId);
}

export function recordVote(reportId: string): void {
  useReports.setState(({ votedReportIds }) => ({
    votedReportIds: [...votedReportIds, reportId].slice(-MAX_STORED_VOTE_COUNT),
  }));
}

function getRefusedVoteResult(error: unknown): VoteResult {
  if (!(error instanceof ApiError)) throw error;
  if (error.code === 'not_found') return 'reportEnded';
  // Without a scope, the earlier vote is this identity's own, and its reply was lost.
  if (error.code === 'already_voted') return error.scope === 'address' ? 'sharedAddress' : 'counted';
  throw error;
}

export async function voteOnReport(services: Services, reportId: string, vote: ReportVote): Promise<VoteResult> {
  const result = await callWithIdentity(services, submitReportVoteEndpoint, { reportId, vote }).then(
    ({ report }): VoteResult => {
      if (report) addReport(report);
      return report ? 'counted' : 'reportEnded';
    },
    getRefusedVoteResult,
  );
  if (result === 'reportEnded') removeReport(reportId);
  if (result !== 'sharedAddress') recordVote(reportId);
  return result;
}
