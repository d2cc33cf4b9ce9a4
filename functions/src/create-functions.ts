import { deleteAccountEndpoint } from '@darbak/core/api/account';
import { FUNCTIONS_REGION } from '@darbak/core/api/endpoint';
import { deleteReportEndpoint, submitReportEndpoint, submitReportVoteEndpoint } from '@darbak/core/api/reports';
import { submitSpeedSamplesEndpoint } from '@darbak/core/api/traffic';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';
import { deleteAccount } from './accounts/delete-account';
import { checkFavourites } from './alerts/check-favourites';
import { createContext, type Environment } from './context';
import { identifyCaller } from './http/caller';
import { createHttpFunction } from './http/http-function';
import { aggregateTraffic } from './live-speeds/aggregate-traffic';
import { submitSpeedSamples } from './live-speeds/speed-batches';
import { withdrawReport } from './reports/report-ownership';
import { submitReportVote } from './reports/report-votes';
import { submitReport } from './reports/submit-report';
import { createRouteFunction, createRouteStatusesFunction } from './routing/routing-functions';
import { createSearchFunction } from './search/search-function';
import { createTrafficFunction, createTrafficGeometryFunction } from './traffic/traffic-functions';
import { createWeatherFunction } from './weather/weather-function';

const SCHEDULE_OPTIONS = { region: FUNCTIONS_REGION, memory: '1GiB', cpu: 1, maxInstances: 1 } as const;

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(environment: Environment): Record<string, HttpsFunction | ScheduleFunction> {
  const context = createContext(environment);
  return {
    traffic: createTrafficFunction(context),
    getTrafficGeometry: createTrafficGeometryFunction(context),
    weather: createWeatherFunction(context),
    search: createSearchFunction(context),
    route: createRouteFunction(context),
    getRouteStatuses: createRouteStatusesFunction(context),

    submitReport: createHttpFunction(context, submitReportEndpoint, { memory: '1GiB' }, async (draft, request) =>
      submitReport(context, await identifyCaller(context, request), draft),
    ),
    submitReportVote: createHttpFunction(context, submitReportVoteEndpoint, {}, async (vote, request) => {
      await submitReportVote(context, await identifyCaller(context, request), vote);
      return {};
    }),
    deleteReport: createHttpFunction(context, deleteReportEndpoint, {}, async ({ reportId }, request) => {
      await withdrawReport(context, await identifyCaller(context, request), reportId);
      return {};
    }),
    submitSpeedSamples: createHttpFunction(context, submitSpeedSamplesEndpoint, {}, async (batch, request) => ({
      acceptedCount: await submitSpeedSamples(context, await identifyCaller(context, request), batch),
    })),
    deleteAccount: createHttpFunction(context, deleteAccountEndpoint, {}, async (_, request) => {
      await deleteAccount(context, await identifyCaller(context, request));
      return {};
    }),

    aggregateTraffic: onSchedule({ ...SCHEDULE_OPTIONS, schedule: '* * * * *', timeoutSeconds: 55 }, () =>
      aggregateTraffic(context),
    ),
    checkFavourites: onSchedule({ ...SCHEDULE_OPTIONS, schedule: '*/15 * * * *', timeoutSeconds: 540 }, () =>
      checkFavourites(context),
    ),
  };
}
