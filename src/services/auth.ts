import type { Unsubscribe } from './device';

export interface AuthUser {
  uid: string;
  email: string;
}

export type AuthErrorCode =
  | 'wrongCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'userDisabled'
  | 'tooManyAttempts'
  | 'network'
  | 'timeout'
  | 'unknown';

export class AuthError extends Error {
  constructor(readonly code: AuthErrorCode) {
    super(`Authentication failed: ${code}`);
  }
}

/** Every method rejects with an `AuthError`. */
export interface AuthService {
  register(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  reauthenticate(password: string): Promise<void>;
  /** Refreshes the token when it has expired or `forceRefresh` is true. Returns null when nobody is signed in. */
  getIdToken(forceRefresh?: boolean): Promise<string | null>;
  /** Asks the server about the session. Ends it and returns null when it was revoked or its user was deleted. */
  verifySession(): Promise<AuthUser | null>;
  /** The listener also receives the restored session. */
  watchUser(listener: (user: AuthUser | null) => void): Unsubscribe;
}
