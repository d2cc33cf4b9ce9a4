import { addressEndpoint } from '@darbak/core/api/address';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { Context } from '../context';
import { createHttpFunction } from '../http/http-function';
import { getAddress } from './get-address';

export function createAddressFunction(context: Context): HttpsFunction {
  return createHttpFunction(context, addressEndpoint, {}, (point) => getAddress(context.getDataset(), point));
}
