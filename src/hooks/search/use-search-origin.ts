import { CITIES, findCity } from '@darbak/core/cities';
import { toLatLng, type LatLng } from '@darbak/core/geo';
import { useSettledPosition } from '../device/use-settled-position';
import { useActiveCity } from '../map/use-active-city';

/** Distances count from the user, unless there is no location or the user is browsing another city. */
export function useSearchOrigin(): { origin: LatLng; isCityCentre: boolean } {
  const city = useActiveCity();
  const position = useSettledPosition();
  if (position && findCity(position) === city) return { origin: toLatLng(position), isCityCentre: false };
  return { origin: CITIES[city].centre, isCityCentre: true };
}
