import type { Address } from '@darbak/core/api/address';
import { CITIES, findCity, type RegionId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { memoize } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import { createAddressFinder } from '../dataset/place-address';

export const getRegionFinders = memoize((dataset: Dataset) =>
  memoize((region: RegionId) => createAddressFinder(dataset.readFile(region, 'addresses'))),
);

/** Both fields are null for a point outside the cities. */
export function getAddress(dataset: Dataset, point: LatLng): Address {
  const city = findCity(point);
  if (city === null) return { street: null, district: null };
  const { findStreet, findDistrict } = getRegionFinders(dataset)(CITIES[city].region);
  return { street: findStreet(point), district: findDistrict(point) };
}
