import { deleteAccountEndpoint } from '@darbak/core/api/account';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { Context } from '../context';
import { identifyCaller } from '../http/caller';
import { createHttpFunction } from '../http/http-function';
import { deleteAccount } from './delete-account';

export function createAccountFunctions(context: Context): Record<string, HttpsFunction> {
  return {
    deleteAccount: createHttpFunction(context, deleteAccountEndpoint, {}, async (_, request) => {
      await deleteAccount(context, await identifyCaller(context, request));
      return {};
    }),
  };
}
