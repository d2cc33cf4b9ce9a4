import type { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
  type User,
} from 'firebase/auth';
import { AuthError, type AuthErrorCode, type AuthService, type AuthUser } from '../auth';

const ERROR_CODES: Partial<Record<string, AuthErrorCode>> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'userDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'network',
};

function throwAuthError(error: FirebaseError): never {
  throw new AuthError(ERROR_CODES[error.code] ?? 'unknown');
}

function toAuthUser(user: User | null): AuthUser | null {
  return user && { uid: user.uid, email: user.email ?? '' };
}

export function createAuthService(auth: Auth): AuthService {
  auth.languageCode = 'ar';
  return {
    async register(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwAuthError);
    },
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwAuthError);
    },
    signOut: () => auth.signOut(),
    // An unknown address succeeds too, so that the screen does not reveal who has an account.
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: FirebaseError) => {
        if (error.code !== 'auth/user-not-found') throwAuthError(error);
      }),
    async reauthenticate(password) {
      const user = auth.currentUser;
      if (!user?.email) throw new AuthError('unknown');
      await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)).catch(
        throwAuthError,
      );
    },
    async getIdToken(forceRefresh) {
      await auth.authStateReady();
      return (await auth.currentUser?.getIdToken(forceRefresh).catch(throwAuthError)) ?? null;
    },
    async verifySession() {
      await auth.authStateReady();
      // The SDK signs out before it rejects for a revoked session.
      await auth.currentUser?.reload().catch((error: FirebaseError) => {
        if (auth.currentUser) throwAuthError(error);
      });
      return toAuthUser(auth.currentUser);
    },
    watchUser: (listener) => onAuthStateChanged(auth, (user) => listener(toAuthUser(user))),
  };
}
