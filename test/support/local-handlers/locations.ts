import { getAddress } from '@functions/locations/get-address';
import type { LocalHandlers } from '../local-api';
import { sampleDataset } from '../sample-dataset';

export function createLocationHandlers(): LocalHandlers {
  return { getAddress: (point) => getAddress(sampleDataset, point) };
}
