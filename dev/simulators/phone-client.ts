import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@/services/api-client';
import { CLIENT_ADDRESS_HEADER, FUNCTIONS_URL } from '../addresses';

const TIMEOUT_MS = 30_000;

/** Returns the app's own API call, as made by a new guest on a network address of its own. */
export function createGuestClient(): ApiClient['call'] {
  const guestId = randomUUID();
  const api = createApiClient(FUNCTIONS_URL, { getNowMs: Date.now }, { [CLIENT_ADDRESS_HEADER]: guestId });
  return (endpoint, request, options) =>
    api.call(endpoint, request, { credentials: { guestId }, timeoutMs: TIMEOUT_MS, ...options });
}
