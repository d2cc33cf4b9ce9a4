import { findCity, type CityId } from '@darbak/core/cities';
import { useDevice } from '@/store/device/use-device';
import { useCity } from '@/store/map/use-city';
import { usePreferences } from '@/store/settings/use-preferences';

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
