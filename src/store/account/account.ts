import { deleteAccountEndpoint } from '@darbak/core/api/account';
import { MINUTE_MS } from '@darbak/core/time';
import { noop, TimeoutError, withTimeout } from 'es-toolkit';
import { AuthError, type AuthErrorCode, type AuthUser } from '@/services/auth';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { removeUploads, syncUploads } from '../favourites/route-sync';
import { assignRoutesToAccount } from '../favourites/use-favourites';
import { updatePreferences, usePreferences } from '../settings/use-preferences';
import { callWithIdentity } from './credentials';
import { markSigningOut, setDeletionSentAt, setSessionUserId, useSession } from './use-session';

const AUTH_TIMEOUT_MS = 15_000;
/** Longer than the server's timeout for `deleteAccount`. */
const MAX_DELETION_DURATION_MS = MINUTE_MS;

export function getAuthErrorCode(error: unknown): AuthErrorCode {
  if (error instanceof TimeoutError) return 'timeout';
  return error instanceof AuthError ? error.code : 'unknown';
}

/** Sets the user that the screens show and that requests name. The previous user's routes stay that account's. */
function setActiveUser(user: AuthUser | null): void {
  const previous = usePreferences.getState();
  const { uid: userId = null, email = null } = user ?? {};
  if (userId === previous.userId && email === previous.email) return;
  if (previous.userId !== null) assignRoutesToAccount(previous.userId);
  updatePreferences({ userId, email, pushToken: null });
}

/** Only the session decides who is signed in, so a sign-in that completes after its timeout still leaves one state. */
export function applySessionUser(user: AuthUser | null): void {
  setSessionUserId(user?.uid ?? null);
  setActiveUser(useSession.getState().isSigningOut ? null : user);
}

async function verifySession({ auth, clock }: Services): Promise<void> {
  applySessionUser(await withTimeout(() => auth.verifySession(), AUTH_TIMEOUT_MS));
  const { deletionSentAtMs } = useSession.getState();
  if (deletionSentAtMs !== null && Math.abs(clock.getNowMs() - deletionSentAtMs) > MAX_DELETION_DURATION_MS) {
    setDeletionSentAt(null);
  }
}

async function endSession({ auth }: Services): Promise<void> {
  await auth.signOut();
  applySessionUser(null);
}

/** Reconciles the session and the uploaded routes with the server, and finishes a sign-out. It is safe to repeat. */
export const syncAccount = serializeCalls(async (services: Services): Promise<void> => {
  await verifySession(services);
  const { userId, isSigningOut, version1RouteIds } = useSession.getState();
  if (userId === null) return;
  if (!isSigningOut) return syncUploads(services, userId, version1RouteIds);
  await removeUploads(services, userId);
  await endSession(services);
});

export function startSession(
  services: Services,
  method: 'signIn' | 'register',
  email: string,
  password: string,
): Promise<void> {
  return withTimeout(async () => {
    // Completes a sign-out that was made offline, while the previous user's session still exists.
    await syncAccount(services);
    await services.auth[method](email, password);
  }, AUTH_TIMEOUT_MS);
}

export function sendPasswordReset({ auth }: Services, email: string): Promise<void> {
  return withTimeout(() => auth.sendPasswordReset(email), AUTH_TIMEOUT_MS);
}

/** Takes effect at once, also offline. `syncAccount` then removes the user's routes and ends the session. */
export function signOut(): void {
  markSigningOut();
  setActiveUser(null);
}

export async function deleteAccount(services: Services, password: string): Promise<void> {
  try {
    await withTimeout(() => services.auth.reauthenticate(password), AUTH_TIMEOUT_MS);
    setDeletionSentAt(services.clock.getNowMs());
    await callWithIdentity(services, deleteAccountEndpoint, {});
    await endSession(services);
  } catch (error) {
    // The reply to this request or to an earlier one may have been lost.
    await verifySession(services).catch(noop);
    if (useSession.getState().notice !== 'accountDeleted') throw error;
  }
}
