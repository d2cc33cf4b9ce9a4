import type { ScheduleFunction } from 'firebase-functions/v2/scheduler';
import type { Context } from '../context';
import { createScheduledFunction } from '../scheduled-function';
import { checkFavourites } from './check-favourites';

export function createAlertFunctions(context: Context): Record<string, ScheduleFunction> {
  return {
    checkFavourites: createScheduledFunction({ schedule: '*/15 * * * *', timeoutSeconds: 540 }, () =>
      checkFavourites(context),
    ),
  };
}
