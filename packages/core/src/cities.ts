import { z } from 'zod';
import { expandBounds, getDistanceM, isInBounds, type Bounds, type LatLng } from './geo';

export const CITY_IDS = ['riyadh', 'jeddah', 'dammam', 'mecca', 'medina'] as const;
export const cityIdSchema = z.enum(CITY_IDS);
export type CityId = z.infer<typeof cityIdSchema>;

/** A region is one connected road graph. Jeddah and Mecca share one, so routes run between them. */
export const REGION_IDS = ['riyadh', 'jeddah-mecca', 'dammam', 'medina'] as const;
export type RegionId = (typeof REGION_IDS)[number];

interface City {
  name: string;
  region: RegionId;
  centre: LatLng;
  bounds: Bounds;
}

export const CITIES: Record<CityId, City> = {
  riyadh: {
    name: 'الرياض',
    region: 'riyadh',
    centre: { lat: 24.7136, lng: 46.6753 },
    bounds: { west: 46.3, south: 24.4, east: 47.1, north: 25.1 },
  },
  jeddah: {
    name: 'جدة',
    region: 'jeddah-mecca',
    centre: { lat: 21.5433, lng: 39.1728 },
    bounds: { west: 39.0, south: 21.2, east: 39.5, north: 21.95 },
  },
  dammam: {
    name: 'الدمام',
    region: 'dammam',
    centre: { lat: 26.4207, lng: 50.0888 },
    bounds: { west: 49.75, south: 26.1, east: 50.26, north: 26.66 },
  },
  mecca: {
    name: 'مكة المكرمة',
    region: 'jeddah-mecca',
    centre: { lat: 21.4225, lng: 39.8262 },
    bounds: { west: 39.5, south: 21.2, east: 40.1, north: 21.75 },
  },
  medina: {
    name: 'المدينة المنورة',
    region: 'medina',
    centre: { lat: 24.4672, lng: 39.6111 },
    bounds: { west: 39.42, south: 24.3, east: 39.8, north: 24.65 },
  },
};

/** About 5 km. */
const OUTSKIRTS_MARGIN_DEG = 0.05;

export function findCity(point: LatLng): CityId | null {
  return CITY_IDS.find((city) => isInBounds(point, CITIES[city].bounds)) ?? null;
}

export function listRegionCities(region: RegionId): CityId[] {
  return CITY_IDS.filter((city) => CITIES[city].region === region);
}

export function findNearestCity(point: LatLng): CityId {
  const getCentreDistanceM = (city: CityId): number => getDistanceM(point, CITIES[city].centre);
  return (
    findCity(point) ??
    CITY_IDS.reduce((nearest, city) => (getCentreDistanceM(city) < getCentreDistanceM(nearest) ? city : nearest))
  );
}

/** Returns the region whose roads serve `point`, which may lie up to `OUTSKIRTS_MARGIN_DEG` outside its city. */
export function findRegion(point: LatLng): RegionId | null {
  const city = CITY_IDS.find((id) => isInBounds(point, expandBounds(CITIES[id].bounds, OUTSKIRTS_MARGIN_DEG)));
  return city ? CITIES[city].region : null;
}

/** True when the dataset has roads between the two points. */
export function areConnected(first: LatLng, second: LatLng): boolean {
  const region = findRegion(first);
  return region !== null && region === findRegion(second);
}
