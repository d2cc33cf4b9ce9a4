import { MINUTE_MS } from '@darbak/core/time';
import type { FavouriteRoute } from './favourite-types';

/** The interval of the background checks. */
const MAX_STATUS_AGE_MS = 15 * MINUTE_MS;

/** The absolute value also rejects a `lastCheckedAtMs` in the future, which means that one of the clocks was wrong. */
export function hasRecentStatus({ lastCheckedAtMs }: FavouriteRoute, serverNowMs: number): boolean {
  return Math.abs(serverNowMs - lastCheckedAtMs) <= MAX_STATUS_AGE_MS;
}
