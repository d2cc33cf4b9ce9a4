import { MINUTE_MS } from '@darbak/core/time';

export type Freshness = 'fresh' | 'outdated' | 'unknown';

export const TRAFFIC_REFRESH_INTERVAL_MS = MINUTE_MS;
const MAX_FRESH_AGE_MS = 2 * MINUTE_MS;
const MAX_COLOURED_AGE_MS = 5 * MINUTE_MS;

/** `isFailing` is true while the phone is offline or the latest request has failed. */
export function getFreshness(ageMs: number, isFailing: boolean): Freshness {
  if (ageMs >= MAX_COLOURED_AGE_MS) return 'unknown';
  return isFailing || ageMs > MAX_FRESH_AGE_MS ? 'outdated' : 'fresh';
}
