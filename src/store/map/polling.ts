import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { Clock } from '@/services/clock';
import { queryClient } from '../query-client';
import { getUptimeMs } from './uptime';

export interface Polled {
  receivedAtUptimeMs: number;
}

const RETRY_INTERVAL_MS = MINUTE_MS;
/** A first request can time out on a server instance that is still starting. */
const EARLY_RETRY_INTERVAL_MS = 4 * SECOND_MS;
const EARLY_RETRY_COUNT = 2;

/** Returns the options of a query that refreshes at launch and every `intervalMs`, whatever the phone's date. */
export function getPollingOptions<Data extends Polled>(
  clock: Clock,
  intervalMs: number,
): Pick<UseQueryOptions<Data>, 'staleTime' | 'refetchInterval'> {
  return {
    // React Query compares a finite `staleTime` with the phone's date.
    staleTime: ({ state: { data, dataUpdateCount } }) => {
      const isCurrent = data && dataUpdateCount > 0 && getUptimeMs(clock) - data.receivedAtUptimeMs < intervalMs;
      return isCurrent ? Infinity : -Infinity;
    },
    refetchInterval: ({ state: { status, dataUpdateCount, errorUpdateCount } }) => {
      if (status === 'success') return intervalMs;
      return dataUpdateCount === 0 && errorUpdateCount <= EARLY_RETRY_COUNT
        ? EARLY_RETRY_INTERVAL_MS
        : RETRY_INTERVAL_MS;
    },
  };
}

/** Repeats every request on the screen that has failed, since they usually fail together. */
export function retryFailedQueries(): void {
  void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
}
