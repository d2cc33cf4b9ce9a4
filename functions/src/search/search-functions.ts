import { searchEndpoint } from '@darbak/core/api/search';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { Context } from '../context';
import { createHttpFunction } from '../http/http-function';
import { createSearchHandler } from './search-handler';

export function createSearchFunctions(context: Context): Record<string, HttpsFunction> {
  return {
    search: createHttpFunction(context, searchEndpoint, { memory: '512MiB' }, (request) =>
      createSearchHandler(context.getDataset())(request),
    ),
  };
}
