import { searchEndpoint } from '@darbak/core/api/search';
import { CITIES, findNearestCity, type RegionId } from '@darbak/core/cities';
import { memoize } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { Context } from '../context';
import { createHttpFunction } from '../http/http-function';
import { buildPlaceIndex } from './place-index';
import { searchPlaces } from './search-places';

function createSearchFunction(context: Context): HttpsFunction {
  const getIndex = memoize((region: RegionId) => buildPlaceIndex(context.getDataset().readPlaces(region)));
  // Regions are hundreds of kilometres apart, so only the nearest one can be within the search radius.
  return createHttpFunction(context, searchEndpoint, { memory: '512MiB' }, (request) =>
    searchPlaces(getIndex(CITIES[findNearestCity(request)].region), request),
  );
}

export function createSearchFunctions(context: Context): Record<string, HttpsFunction> {
  return { search: createSearchFunction(context) };
}
