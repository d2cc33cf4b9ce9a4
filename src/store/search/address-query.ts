import { addressEndpoint, type Address } from '@darbak/core/api/address';
import { toLatLng, type LatLng } from '@darbak/core/geo';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from '@/services/api-client';

/** No screen shows this request's failure or a Retry button, so it retries by itself. */
const RETRY_COUNT = 3;

export function getAddressQuery(api: ApiClient, point: LatLng): UseQueryOptions<Address> {
  const request = toLatLng(point);
  return {
    queryKey: ['address', request],
    queryFn: () => api.call(addressEndpoint, request),
    staleTime: Infinity,
    retry: RETRY_COUNT,
  };
}
