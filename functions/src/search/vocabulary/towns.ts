import { CITIES, type CityId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { getNameKey } from '../normalize';

/** A whole city, one of its sides, or one of the towns and resorts that share the bounds of Dammam. */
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

function createTown(city: CityId, lat: number, lng: number, radiusM: number, names: string): Town {
  return { type: 'town', names: names.split(', '), city, centre: { lat, lng }, radiusM };
}

export const TOWNS: Town[] = [
  createCity('riyadh', 35_000, 'Riyadh, Riyad, RYD'),
  createCity('jeddah', 32_000, 'Jeddah, Jiddah, Jedda'),
  createCity('mecca', 17_000, 'مكة, Mecca, Makkah, Makka, Makkah al Mukarramah'),
  createCity('medina', 17_000, 'المدينة, Medina, Madinah, Madina, Al Madinah al Munawwarah'),
  createTown('dammam', 26.4207, 50.0888, 11_000, 'الدمام, Dammam'),
  createTown('dammam', 26.285, 50.205, 6000, 'الخبر, Khobar, Khubar'),
  createTown('dammam', 26.32, 50.14, 4000, 'الظهران, Dhahran'),
  createTown('dammam', 26.56, 50.01, 6000, 'القطيف, Qatif'),
  createTown('dammam', 26.479, 50.044, 2500, 'سيهات, Saihat'),
  createTown('dammam', 26.644, 49.962, 2500, 'صفوى, Safwa'),
  createTown(
    'dammam',
    26.2,
    50.028,
    6000,
    'شاطئ نصف القمر, نصف القمر, هاف مون, هالف مون, هافمون, Half Moon, Half Moon Bay',
  ),
];

const CITY_SIDES: Town[] = [
  createTown('riyadh', 24.82, 46.65, 5500, 'شمال الرياض, North Riyadh'),
  createTown('riyadh', 24.75, 46.8, 5500, 'شرق الرياض, East Riyadh'),
  createTown('riyadh', 24.56, 46.74, 5500, 'جنوب الرياض, South Riyadh'),
  createTown('riyadh', 24.61, 46.59, 5500, 'غرب الرياض, West Riyadh'),
  createTown('jeddah', 21.69, 39.13, 9000, 'شمال جدة, North Jeddah'),
  createTown('jeddah', 21.56, 39.27, 5000, 'شرق جدة, East Jeddah'),
  createTown('jeddah', 21.42, 39.24, 5500, 'جنوب جدة, South Jeddah'),
];

const TOWNS_BY_KEY = new Map(
  [...TOWNS, ...CITY_SIDES].flatMap((town) => town.names.map((name): [string, Town] => [getNameKey(name), town])),
);

export function findTown(nameKey: string): Town | undefined {
  return TOWNS_BY_KEY.get(nameKey);
}
