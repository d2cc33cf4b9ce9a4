import type { CityId } from '@darbak/core/cities';
import { useDevice } from '@/store/device/use-device';
import { getPositionCity } from '@/store/map/location-problem';
import { useCity } from '@/store/map/use-city';
import { useMapPreferences } from '@/store/map/use-map-preferences';
import { usePreferences } from '@/store/settings/use-preferences';

/** Returns the city whose traffic, reports and weather the app shows. */
export function useActiveCity(): CityId {
  const pickedCity = useCity((state) => state.pickedCity);
  const positionCity = useDevice(getPositionCity);
  const recentCity = useMapPreferences((state) => state.recentCity);
  const defaultCity = usePreferences((state) => state.defaultCity);
  return pickedCity ?? positionCity ?? recentCity ?? defaultCity;
}
