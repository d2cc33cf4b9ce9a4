import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@/services/api-client';
import { systemClock } from '@/services/clock';
import { FUNCTIONS_URL } from '../addresses';

const TIMEOUT_MS = 30_000;

/** Returns the app's own API call, as made by a new guest. */
export function createGuestClient(): ApiClient['call'] {
  const guestId = randomUUID();
  const api = createApiClient(FUNCTIONS_URL, systemClock);
  return (endpoint, request, options) =>
    api.call(endpoint, request, { credentials: { guestId }, timeoutMs: TIMEOUT_MS, ...options });
}
