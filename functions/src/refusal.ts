import type { ErrorCode } from '@darbak/core/api/endpoint';
import { findCity, type CityId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import type { Dataset } from './dataset/dataset';

/** A request that the server declines. The HTTP layer answers it with `{error, code}`. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly scope?: 'address',
    readonly stopIndex?: number,
  ) {
    super(message);
  }
}

export function requireCity(point: LatLng, parameterName: string): CityId {
  const city = findCity(point);
  if (city === null) throw new Refusal('outside_cities', `Outside supported cities: ${parameterName}`);
  return city;
}

export function requireDatasetVersion({ manifest }: Dataset, datasetVersion: string): void {
  if (datasetVersion === manifest.datasetVersion) return;
  throw new Refusal('dataset_changed', `datasetVersion must be the current one, ${manifest.datasetVersion}`);
}
