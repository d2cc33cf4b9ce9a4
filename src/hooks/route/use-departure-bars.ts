import { routeEndpoint, type ForecastEntry, type RouteRequest } from '@darbak/core/api/route';
import { MINUTE_MS, toIsoString } from '@darbak/core/time';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getChartPage, ROUND_BAR_COUNT } from '@/lib/route/departure-chart';
import { getTotalDurationS } from '@/lib/route/trip-times';
import { useServices } from '../use-services';
import type { FoundPreview } from './use-route-preview';

/** Unlike a `ForecastEntry`, its `durationS` is the total that the headline would show. */
export interface DepartureBar extends ForecastEntry {
  isNow: boolean;
}

const STALE_AFTER_MS = 5 * MINUTE_MS;

function usePathForecast(
  request: RouteRequest,
  options: { enabled?: boolean; initialData?: ForecastEntry[] } = {},
): UseQueryResult<ForecastEntry[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['forecast', request],
    async queryFn({ signal }) {
      const { routes, preferredIndex } = await api.call(routeEndpoint, request, { signal });
      return routes[preferredIndex ?? 0].forecast;
    },
    ...options,
    placeholderData: keepPreviousData,
    staleTime: STALE_AFTER_MS,
    refetchInterval: STALE_AFTER_MS,
  });
}

/** A route's own forecast counts half hours from its departure, so the round times take a request of their own. */
export function useDepartureBars(preview: FoundPreview): DepartureBar[] | 'loading' | 'failed' {
  const { plan, trip, nowMs, correction } = preview;
  const { startMs, includesNow } = getChartPage(trip.departAtMs, nowMs);
  const { departAt, arriveBy, ...places } = plan.request;
  const request = { ...places, preferredPolyline: trip.route.polyline };
  const isPlannedForNow = !departAt && !arriveBy;
  const roundQuery = usePathForecast({ ...request, departAt: toIsoString(startMs) });
  const nowQuery = usePathForecast(request, {
    enabled: includesNow && !isPlannedForNow,
    initialData: isPlannedForNow ? trip.route.forecast : undefined,
  });

  if (roundQuery.isPlaceholderData && roundQuery.isPaused) return 'failed';
  if (!roundQuery.data) return roundQuery.isFetching ? 'loading' : 'failed';
  const toBar = (entry: ForecastEntry, isNow: boolean): DepartureBar => ({
    ...entry,
    durationS: getTotalDurationS({ legs: trip.route.legs, durationS: entry.durationS }, correction),
    isNow,
  });
  const roundBars = roundQuery.data.slice(0, ROUND_BAR_COUNT).map((entry) => toBar(entry, false));
  const nowEntry = isPlannedForNow ? trip.route.forecast[0] : nowQuery.data?.[0];
  return includesNow && nowEntry ? [toBar(nowEntry, true), ...roundBars] : roundBars;
}
