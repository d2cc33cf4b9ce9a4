import { submitSpeedSamplesEndpoint } from '@darbak/core/api/traffic';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { ScheduleFunction } from 'firebase-functions/v2/scheduler';
import type { Context } from '../context';
import { identifyCaller } from '../http/caller';
import { createHttpFunction } from '../http/http-function';
import { createScheduledFunction } from '../scheduled-function';
import { aggregateTraffic } from './aggregate-traffic';
import { submitSpeedSamples } from './speed-batches';

export function createLiveSpeedFunctions(context: Context): Record<string, HttpsFunction | ScheduleFunction> {
  return {
    submitSpeedSamples: createHttpFunction(context, submitSpeedSamplesEndpoint, {}, async (batch, request) => ({
      acceptedCount: await submitSpeedSamples(context, await identifyCaller(context, request), batch),
    })),
    aggregateTraffic: createScheduledFunction({ schedule: '* * * * *', timeoutSeconds: 55 }, () =>
      aggregateTraffic(context),
    ),
  };
}
