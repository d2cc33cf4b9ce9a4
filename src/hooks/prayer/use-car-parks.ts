import { searchEndpoint, type SearchResult } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { useQuery } from '@tanstack/react-query';
import { CAR_PARK_RADIUS_M, selectCarParks } from '@/lib/prayer/holy-mosques';
import type { ApiClient } from '@/services/api-client';
import type { PendingSearch } from '../along-route/use-stop-choices';
import { useServices } from '../use-services';

/** Fetches the pages from `offset` until one reaches beyond `CAR_PARK_RADIUS_M`. */
async function fetchCarParks(api: ApiClient, centre: LatLng, offset = 0): Promise<SearchResult[]> {
  const { results, nextOffset } = await api.call(searchEndpoint, {
    ...centre,
    query: PLACE_KINDS.parking.label,
    offset,
  });
  if (nextOffset === null || results.some(({ distanceM }) => distanceM > CAR_PARK_RADIUS_M)) return results;
  return [...results, ...(await fetchCarParks(api, centre, nextOffset))];
}

export function useCarParks(centre: LatLng): PendingSearch | { status: 'found'; carParks: SearchResult[] } {
  const { api } = useServices();
  const { data, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['car-parks', centre],
    queryFn: async () => selectCarParks(await fetchCarParks(api, centre)),
    staleTime: Infinity,
  });
  if (data) return { status: 'found', carParks: data };
  if (isPaused) return { status: 'offline' };
  return isFetching ? { status: 'loading' } : { status: 'failed', retrySearch: () => void refetch() };
}
