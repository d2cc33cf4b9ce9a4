import { routeEndpoint, type RouteRequest, type RouteResponse } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { areConnected, CITIES, findNearestCity } from '@darbak/core/cities';
import { createPinnedPlace, getRoutingPoint } from '@darbak/core/places';
import { MINUTE_MS } from '@darbak/core/time';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getTravelHeadingDeg } from '@/lib/location-fix';
import { toRequestStop } from '@/lib/route/planned-stop';
import type { TripDraft } from '@/lib/route/trip-draft';
import { getErrorCode } from '@/services/api-client';
import { useDevice } from '@/store/device/use-device';
import { useSettledPosition } from '../device/use-settled-position';
import { useServices } from '../use-services';

const TRIP_ERRORS = ['outside_cities', 'unconnected_cities', 'no_road_nearby', 'already_there'] as const;

export interface TripOrigin {
  place: Place;
  isCurrentPosition: boolean;
  headingDeg?: number;
}

export type RoutePlan =
  | { status: 'loading' | 'offline' }
  | { status: 'failed'; reason: (typeof TRIP_ERRORS)[number] | 'unreachable'; retryRequest: () => void }
  | ({ status: 'found'; isOutdated: boolean } & RouteResponse);

/** Without a position from which the destination can be reached, the trip starts at the centre of its city. */
export function useTripOrigin({ origin, destination }: TripDraft): TripOrigin {
  const { t } = useTranslation();
  const position = useSettledPosition();
  if (origin) return { place: origin, isCurrentPosition: false };

  const city = CITIES[findNearestCity(destination)];
  if (position && areConnected(position, city.centre)) {
    const place = createPinnedPlace(position, t('common.currentLocation'));
    return { place, isCurrentPosition: true, headingDeg: getTravelHeadingDeg(position) };
  }
  return {
    place: createPinnedPlace(city.centre, t('common.cityCentre', { city: city.name })),
    isCurrentPosition: false,
  };
}

export function useRoutePlan(draft: TripDraft, { place, headingDeg }: TripOrigin): RoutePlan {
  const { api } = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const request: RouteRequest = {
    origin: getRoutingPoint(place),
    destination: getRoutingPoint(draft.destination),
    stops: draft.stops?.map(toRequestStop),
    headingDeg,
    preferredPolyline: draft.preferredPolyline,
  };
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['route', draft, request],
    queryFn: ({ signal }) => api.call(routeEndpoint, request, { signal }),
    // The routes stay on screen while the car moves, but never once the trip has changed.
    placeholderData: (previous, previousQuery) => (previousQuery?.queryKey[1] === draft ? previous : undefined),
    enabled: useIsFocused(),
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });

  if (data) return { status: 'found', ...data, isOutdated: !isOnline || error !== null };
  if (!isOnline) return { status: 'offline' };
  if (!error || isFetching) return { status: 'loading' };
  const reason = TRIP_ERRORS.find((code) => code === getErrorCode(error)) ?? 'unreachable';
  return { status: 'failed', reason, retryRequest: () => void refetch() };
}
