import { CITIES, findNearestCity, type RegionId } from '@darbak/core/cities';
import { memoize } from 'es-toolkit';
import { buildPlaceIndex } from '@functions/search/place-index';
import { searchPlaces } from '@functions/search/search-places';
import type { LocalHandlers } from '../local-api';
import { sampleDataset } from '../sample-dataset';

const getPlaceIndex = memoize((region: RegionId) => buildPlaceIndex(sampleDataset.readPlaces(region)));

export function createSearchHandlers(): LocalHandlers {
  return { search: (request) => searchPlaces(getPlaceIndex(CITIES[findNearestCity(request)].region), request) };
}
