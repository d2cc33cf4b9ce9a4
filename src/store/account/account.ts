import { deleteAccountEndpoint } from '@darbak/core/api/account';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { AuthError, type AuthErrorCode, type AuthUser } from '@/services/auth';
import type { Services } from '@/services/services';
import { syncUploads, useUploads } from '../favourites/use-uploads';
import { updatePreferences } from '../settings/use-preferences';
import { callWithIdentity } from './credentials';

const AUTH_TIMEOUT_MS = 15_000;

export function getAuthErrorCode(error: unknown): AuthErrorCode {
  if (error instanceof TimeoutError) return 'timeout';
  return error instanceof AuthError ? error.code : 'network';
}

/** Only the session decides who is signed in, so a sign-in that completes after its timeout still leaves one state. */
export function applySessionUser(user: AuthUser | null): void {
  const userId = user?.uid ?? null;
  if (userId !== useUploads.getState().userId) useUploads.setState({ ...useUploads.getInitialState(), userId });
  if (!useUploads.getState().isSigningOut) updatePreferences({ userId, email: user?.email ?? null });
}

export function startSession(
  services: Services,
  method: 'signIn' | 'register',
  email: string,
  password: string,
): Promise<void> {
  return withTimeout(async () => {
    // Completes a sign-out that was made offline, while the previous user's session still exists.
    await syncUploads(services);
    await services.auth[method](email, password);
  }, AUTH_TIMEOUT_MS);
}

export function sendPasswordReset({ auth }: Services, email: string): Promise<void> {
  return withTimeout(() => auth.sendPasswordReset(email), AUTH_TIMEOUT_MS);
}

/** Takes effect at once, also offline. `syncUploads` then removes the user's routes and ends the session. */
export function signOut(): void {
  useUploads.setState({ isSigningOut: true });
  updatePreferences({ userId: null, email: null, pushToken: null });
}

export async function deleteAccount(services: Services, password: string): Promise<void> {
  await withTimeout(() => services.auth.reauthenticate(password), AUTH_TIMEOUT_MS);
  await callWithIdentity(services, deleteAccountEndpoint, {});
  await services.auth.signOut();
  updatePreferences({ pushToken: null });
}
