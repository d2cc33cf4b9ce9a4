import type { SearchRequest, SearchResponse } from '@darbak/core/api/search';
import type { Dataset } from '../dataset/dataset';
import { getPlaceIndex } from './place-index';
import { searchPlaces } from './search-places';

export function createSearchHandler(dataset: Dataset): (request: SearchRequest) => SearchResponse {
  return (request) => searchPlaces(getPlaceIndex(dataset, request), request);
}
