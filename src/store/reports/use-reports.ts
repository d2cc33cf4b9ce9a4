import {
  deleteReportEndpoint,
  getAuthorId,
  reportSchema,
  submitReportVoteEndpoint,
  type Identity,
  type Report,
  type ReportVote,
} from '@darbak/core/api/reports';
import { listRegionCities, type RegionId } from '@darbak/core/cities';
import { z } from 'zod';
import { getErrorCode } from '@/services/api-client';
import type { Unsubscribe } from '@/services/device';
import type { Services } from '@/services/services';
import { callWithIdentity, listIdentities } from '../account/credentials';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const REMEMBERED_VOTE_COUNT = 100;

/** The last known reports, which may include expired ones. */
export const useReports = createPersistedStore('reports', {
  schemas: { reports: createListSchema(reportSchema), votedReportIds: z.array(z.string()) },
  initialState: { reports: [], votedReportIds: [] },
});

function removeReport(reportId: string): void {
  useReports.setState(({ reports }) => ({ reports: reports.filter(({ id }) => id !== reportId) }));
}

export function addReport(report: Report): void {
  useReports.setState(({ reports }) => ({ reports: [...reports.filter(({ id }) => id !== report.id), report] }));
}

/** Keeps the reports of `region` current. After an error, it subscribes again with exponential backoff. */
export function watchRegionReports({ api, reportFeed }: Services, region: RegionId): Unsubscribe {
  const cities = listRegionCities(region);
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe;

  function storeReports(regionReports: Report[]): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    useReports.setState(({ reports }) => ({
      reports: [...reports.filter(({ city }) => !cities.includes(city)), ...regionReports],
    }));
  }

  function subscribeToFeed(): void {
    unsubscribe = reportFeed.watchReports(cities, api.getServerNowMs(), storeReports, () => {
      retryTimer = setTimeout(subscribeToFeed, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    });
  }

  subscribeToFeed();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Returns the identity under which this phone wrote `report`, if it did. */
export function findAuthorIdentity({ id, authorId }: Report): Identity | undefined {
  return listIdentities().find((identity) => getAuthorId(identity, id) === authorId);
}

export async function withdrawReport(services: Services, report: Report): Promise<void> {
  await callWithIdentity(services, deleteReportEndpoint, { reportId: report.id }, findAuthorIdentity(report));
  removeReport(report.id);
}

export async function voteOnReport(services: Services, reportId: string, vote: ReportVote): Promise<void> {
  try {
    await callWithIdentity(services, submitReportVoteEndpoint, { reportId, vote });
  } catch (error) {
    if (getErrorCode(error) === 'not_found') removeReport(reportId);
    else if (getErrorCode(error) !== 'already_voted') throw error;
  }
  useReports.setState(({ votedReportIds }) => ({
    votedReportIds: [...votedReportIds, reportId].slice(-REMEMBERED_VOTE_COUNT),
  }));
}
