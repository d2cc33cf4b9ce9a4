import type { Endpoint } from '@darbak/core/api/endpoint';
import type { Identity } from '@darbak/core/api/reports';
import { withTimeout } from 'es-toolkit';
import type { z } from 'zod';
import { getErrorCode, REQUEST_TIMEOUT_MS } from '@/services/api-client';
import type { Services } from '@/services/services';
import { usePreferences } from '../settings/use-preferences';

/** Returns the signed-in user, if any, and then this phone's guest. */
export function listIdentities({ userId, guestId } = usePreferences.getState()): Identity[] {
  return userId ? [`user:${userId}`, `guest:${guestId}`] : [`guest:${guestId}`];
}

/** `identity` lets a user act on what they wrote as a guest. A user who has signed out since acts as the guest. */
export async function callWithIdentity<Request extends z.ZodType, Response extends z.ZodType>(
  { api, auth }: Services,
  endpoint: Endpoint<Request, Response>,
  request: z.input<Request>,
  identity: string = listIdentities()[0],
): Promise<z.output<Response>> {
  const { userId, guestId } = usePreferences.getState();
  const isUser = identity === `user:${userId}`;

  async function sendRequest(forceRefresh: boolean): Promise<z.output<Response>> {
    const idToken = isUser ? await withTimeout(() => auth.getIdToken(forceRefresh), REQUEST_TIMEOUT_MS) : null;
    return api.call(endpoint, request, { credentials: idToken ? { idToken } : { guestId } });
  }

  return sendRequest(false).catch((error: unknown) => {
    // The SDK judges a token's expiry by the phone's clock, so it can return one that the server refuses.
    if (isUser && getErrorCode(error) === 'unauthenticated') return sendRequest(true);
    throw error;
  });
}
