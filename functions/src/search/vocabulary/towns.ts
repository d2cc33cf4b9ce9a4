import { CITIES, type CityId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { getNameKey } from '../normalize';

/** A whole city, or one of the towns that share the bounds of Dammam. */
export interface Town {
  type: 'city' | 'town';
  names: string[];
  city: CityId;
  centre: LatLng;
  radiusM: number;
}

function createCity(city: CityId, radiusM: number, names: string): Town {
  return { type: 'city', names: [CITIES[city].name, ...names.split(', ')], city, centre: CITIES[city].centre, radiusM };
}

function createEasternTown(lat: number, lng: number, radiusM: number, names: string): Town {
  return { type: 'town', names: names.split(', '), city: 'dammam', centre: { lat, lng }, radiusM };
}

export const TOWNS: Town[] = [
  createCity('riyadh', 35_000, 'Riyadh, Riyad, RYD'),
  createCity('jeddah', 32_000, 'Jeddah, Jiddah, Jedda'),
  createCity('mecca', 17_000, 'مكة, Mecca, Makkah, Makka, Makkah al Mukarramah'),
  createCity('medina', 17_000, 'المدينة, Medina, Madinah, Madina, Al Madinah al Munawwarah'),
  createEasternTown(26.4207, 50.0888, 11_000, 'الدمام, Dammam'),
  createEasternTown(26.285, 50.205, 6000, 'الخبر, Khobar, Khubar'),
  createEasternTown(26.32, 50.14, 4000, 'الظهران, Dhahran'),
  createEasternTown(26.56, 50.01, 6000, 'القطيف, Qatif'),
];

const TOWNS_BY_KEY = new Map(
  TOWNS.flatMap((town) => town.names.map((name): [string, Town] => [getNameKey(name), town])),
);

export function findTown(nameKey: string): Town | undefined {
  return TOWNS_BY_KEY.get(nameKey);
}
