import { SEARCH_RADIUS_M } from '@darbak/core/api/search';
import { CITIES, findCity, findNearestCity, type CityId } from '@darbak/core/cities';
import { getDistanceM, toLatLng, type LatLng } from '@darbak/core/geo';
import { useCity } from '@/store/map/use-city';
import { useSettledPosition } from '../device/use-settled-position';
import { useActiveCity } from '../map/use-active-city';

export interface SearchOrigin {
  /** The point from which distances are shown. */
  origin: LatLng;
  city: CityId;
  isCityCentre: boolean;
}

/** Includes the outskirts, from where the city's centre is within the search radius. */
function findCityInRange(position: LatLng): CityId | null {
  const city = findNearestCity(position);
  return findCity(position) || getDistanceM(position, CITIES[city].centre) <= SEARCH_RADIUS_M ? city : null;
}

/** The user's position, unless there is none in range of a city, or another city is chosen here or on the Map. */
export function useSearchOrigin(chosenCity?: CityId): SearchOrigin {
  const mapCity = useCity((state) => state.pickedCity);
  const activeCity = useActiveCity();
  const position = useSettledPosition();
  const positionCity = position && findCityInRange(position);
  const city = chosenCity ?? mapCity ?? positionCity ?? activeCity;
  if (position && positionCity === city) return { origin: toLatLng(position), city, isCityCentre: false };
  return { origin: CITIES[city].centre, city, isCityCentre: true };
}
