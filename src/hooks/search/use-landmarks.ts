import { searchEndpoint, type Place } from '@darbak/core/api/search';
import { CITIES, type CityId } from '@darbak/core/cities';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../use-services';

/** Returns the well-known destinations of `city`: null while they load, and none when they cannot. */
export function useLandmarks(city: CityId): Place[] | null {
  const { api } = useServices();
  const { data, isLoading } = useQuery({
    queryKey: ['landmarks', city],
    queryFn: () => api.call(searchEndpoint, { ...CITIES[city].centre, landmarks: true }),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return isLoading ? null : (data?.results ?? []);
}
