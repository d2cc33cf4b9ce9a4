import { FUNCTIONS_REGION } from '@darbak/core/api/endpoint';
import { onSchedule, type ScheduleFunction, type ScheduleOptions } from 'firebase-functions/v2/scheduler';

export function createScheduledFunction(options: ScheduleOptions, handler: () => Promise<void>): ScheduleFunction {
  return onSchedule({ region: FUNCTIONS_REGION, memory: '1GiB', cpu: 1, maxInstances: 1, ...options }, handler);
}
