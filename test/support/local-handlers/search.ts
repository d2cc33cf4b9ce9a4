import { createSearchHandler } from '@functions/search/search-handler';
import type { LocalHandlers } from '../local-api';
import { sampleDataset } from '../sample-dataset';

export function createSearchHandlers(): LocalHandlers {
  return { search: createSearchHandler(sampleDataset) };
}
