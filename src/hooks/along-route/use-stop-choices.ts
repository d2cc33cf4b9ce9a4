import { searchAlongRouteEndpoint } from '@darbak/core/api/route-stops';
import { MINUTE_MS } from '@darbak/core/time';
import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { rankChoices, toStopChoice, type StopChoice } from '@/lib/along-route/choices';
import {
  listLegRequests,
  type LegRequest,
  type SearchCriteria,
  type SearchScope,
} from '@/lib/along-route/search-requests';
import { countFreeStops, listWaypoints, type WaypointFields } from '@/lib/route/waypoints';
import type { ApiClient } from '@/services/api-client';
import { useDevice } from '@/store/device/use-device';
import { useServices } from '../use-services';

export type PendingSearch = { status: 'loading' | 'offline' | 'full' } | { status: 'failed'; retrySearch: () => void };

async function fetchChoices(api: ApiClient, legRequests: LegRequest[], signal: AbortSignal): Promise<StopChoice[]> {
  const choiceLists = await Promise.all(
    legRequests.map(async (leg) => {
      const { results } = await api.call(searchAlongRouteEndpoint, leg.request, { signal });
      return results.map((result) => toStopChoice(result, leg));
    }),
  );
  return rankChoices(choiceLists.flat());
}

/** Finds the places in `scope` that `trip` does not visit yet. Adding one needs the server, so none shows offline. */
export function useStopChoices(
  trip: WaypointFields,
  scope: SearchScope,
  criteria: SearchCriteria,
): PendingSearch | { status: 'found'; choices: StopChoice[] } {
  const { api } = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const isFull = countFreeStops(trip) === 0;
  const legRequests = listLegRequests(scope, criteria);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['along-route', criteria, legRequests],
    queryFn: ({ signal }) => fetchChoices(api, legRequests, signal),
    // The choices stay on screen while the car moves, but not once `criteria` has changed.
    placeholderData: (previous, query) => (isEqual(query?.queryKey[1], criteria) ? previous : undefined),
    enabled: !isFull,
    staleTime: MINUTE_MS,
    gcTime: MINUTE_MS,
  });

  if (isFull) return { status: 'full' };
  if (!isOnline) return { status: 'offline' };
  if (isError && !isFetching) return { status: 'failed', retrySearch: () => void refetch() };
  if (!data) return { status: 'loading' };
  const visitedIds = listWaypoints(trip).map(({ place }) => place.providerId);
  return { status: 'found', choices: data.filter(({ place }) => !visitedIds.includes(place.providerId)) };
}
