import type { Place } from '@darbak/core/api/search';
import { areConnected, CITIES, findCity, findNearestCity, type CityId } from '@darbak/core/cities';
import { createPinnedPlace, getRoutingPoint } from '@darbak/core/places';
import { MINUTE_MS } from '@darbak/core/time';
import { useQuery } from '@tanstack/react-query';
import { compact, isEqual } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { t } from '@/i18n';
import { getTravelHeadingDeg } from '@/lib/location-fix';
import { toRequestStop } from '@/lib/route/planned-stop';
import type { TripOrigin } from '@/lib/route/previewed-trip';
import type { TripDraft } from '@/lib/route/trip-draft';
import { listWaypoints } from '@/lib/route/waypoints';
import { getErrorCode } from '@/services/api-client';
import { useDevice } from '@/store/device/use-device';
import { planTrip, STOP_PROBLEMS, type TripPlan } from '@/store/route/plan-trip';
import { useSettledPosition } from '../device/use-settled-position';
import { useServices } from '../use-services';

const TRIP_ERRORS = [...STOP_PROBLEMS, 'already_there', 'trip_too_long'] as const;

export type PendingPlan =
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'unconnected'; originCity: CityId | null; destinationCity: CityId }
  | { status: 'failed'; reason: (typeof TRIP_ERRORS)[number] | 'unreachable'; retryRequest: () => void };

export interface FoundPlan extends TripPlan {
  status: 'found';
  isOutdated: boolean;
  /** True while the routes on screen are still those of the previous time of departure or arrival. */
  isRetiming: boolean;
}

export type RoutePlan = PendingPlan | FoundPlan;

export function createCityCentre(cityId: CityId): Place {
  const { centre, name } = CITIES[cityId];
  return createPinnedPlace(centre, t('common.cityCentre', { city: name }));
}

/** While the user's position is unknown, the trip starts at the centre of its city. */
export function useTripOrigin({ origin, destination }: TripDraft): TripOrigin {
  const position = useSettledPosition();
  if (origin || !position) {
    return { place: origin ?? createCityCentre(findNearestCity(destination)), isCurrentPosition: false };
  }
  return {
    place: createPinnedPlace(position, t('common.currentLocation')),
    isCurrentPosition: true,
    headingDeg: getTravelHeadingDeg(position),
    speedMps: position.speedMps ?? undefined,
  };
}

/** Returns the trip's city when no roads lead there from `origin`. A round needs only one stop that they lead to. */
function findUnconnectedCity(draft: TripDraft, origin: Place): CityId | undefined {
  const places = draft.finalStop ? listWaypoints(draft).map(({ place }) => place) : [draft.destination];
  return places.some((place) => areConnected(origin, place)) ? undefined : compact(places.map(findCity)).at(0);
}

export function useRoutePlan(draft: TripDraft, origin: TripOrigin): RoutePlan {
  const { place, isCurrentPosition, headingDeg, speedMps } = origin;
  const { api } = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const isFocused = useIsFocused();
  const destinationCity = findUnconnectedCity(draft, place);
  const { timing, preferredPolyline } = draft;
  const points = { waypoints: listWaypoints(draft).map(toRequestStop), endsAtStop: draft.finalStop !== undefined };
  const query = { ...points, origin: getRoutingPoint(place), headingDeg, speedMps, timing, preferredPolyline };
  const tripKey = [isCurrentPosition || query.origin, points, preferredPolyline];
  const {
    data: fetched,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['route', tripKey, query],
    queryFn: async ({ signal }) => ({ plan: await planTrip(api, query, signal), timing, tripKey }),
    enabled: isFocused && !destinationCity,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
  // The routes stay on screen while the car moves or the time changes, but never once the places have changed.
  // `placeholderData` cannot hold them, because a failed request discards it.
  const [latest, setLatest] = useState(fetched);
  if (fetched && fetched !== latest) setLatest(fetched);
  const refusal = TRIP_ERRORS.find((code) => error !== null && code === getErrorCode(error));
  const data = fetched ?? (!refusal && isEqual(latest?.tripKey, tripKey) ? latest : undefined);

  if (destinationCity) return { status: 'unconnected', originCity: findCity(place), destinationCity };
  const isRetiming = !isEqual(data?.timing, timing);
  const isOutdated = !isOnline || error !== null;
  if (data && !(isOutdated && isRetiming)) return { status: 'found', ...data.plan, isOutdated, isRetiming };
  if (!isOnline) return { status: 'offline' };
  if (!error || isFetching) return { status: 'loading' };
  return { status: 'failed', reason: refusal ?? 'unreachable', retryRequest: () => void refetch() };
}
