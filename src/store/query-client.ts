import { QueryClient } from '@tanstack/react-query';

/** Polling and the Retry buttons repeat requests, so a failure shows at once instead of being retried out of sight. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always', gcTime: 0 } },
});
