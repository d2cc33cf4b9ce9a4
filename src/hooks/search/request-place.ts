import { router, useLocalSearchParams } from 'expo-router';
import { setPlaceRequest, usePlaceRequest, type PlaceRequest } from '@/store/search/use-place-request';

/** Opens Search, which passes the picked place to `request.onSelect` and closes. */
export function requestPlace(request: PlaceRequest): void {
  setPlaceRequest(request);
  router.push({ pathname: '/search', params: { mode: 'pick' } });
}

/** Returns the request that this Search screen was opened for, or null when a result opens Route Preview. */
export function useOpeningRequest(): PlaceRequest | null {
  const { mode } = useLocalSearchParams<{ mode?: 'pick' }>();
  return usePlaceRequest(({ request }) => (mode === 'pick' ? request : null));
}
