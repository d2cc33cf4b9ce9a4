import { CITIES, findCity, type CityId } from '@darbak/core/cities';
import { getDistanceM, toLatLng, type LatLng } from '@darbak/core/geo';
import { useState } from 'react';
import type { LocationFix } from '@/lib/location-fix';
import { useCity } from '@/store/use-city';
import { useDevice } from '@/store/use-device';
import { usePreferences } from '@/store/use-preferences';

const MIN_ORIGIN_MOVE_M = 150;

export function usePositionCity(): CityId | null {
  return useDevice(({ position }) => position && findCity(position));
}

/** The city that the user picked, or else the one that they are in, or else their default. */
export function useActiveCity(): CityId {
  const pickedCity = useCity((state) => state.pickedCity);
  const positionCity = usePositionCity();
  const defaultCity = usePreferences((state) => state.defaultCity);
  return pickedCity ?? positionCity ?? defaultCity;
}

/** The user's position, updated only after a real move, so that GPS jitter does not repeat requests. */
export function useSettledPosition(): LocationFix | null {
  const [settled, setSettled] = useState(() => useDevice.getState().position);
  const current = useDevice(({ position }) =>
    position && settled && getDistanceM(position, settled) < MIN_ORIGIN_MOVE_M ? settled : position,
  );
  if (current !== settled) setSettled(current);
  return current;
}

/** Distances count from the user, unless there is no location or the user is browsing another city. */
export function useSearchOrigin(): { origin: LatLng; isCityCentre: boolean } {
  const city = useActiveCity();
  const position = useSettledPosition();
  if (position && findCity(position) === city) return { origin: toLatLng(position), isCityCentre: false };
  return { origin: CITIES[city].centre, isCityCentre: true };
}
