import type { AuthUser } from '@/services/auth';
import { Listeners } from '@dev/listeners';

/** Any password is right, and the e-mail address is the uid. */
export function createAuth() {
  const listeners = new Listeners<[AuthUser | null]>();
  const signIn = (email: string, _password: string) => listeners.notifyListeners({ uid: email, email });
  return {
    listeners,
    signIn: jest.fn(signIn),
    register: jest.fn(signIn),
    signOut: () => listeners.notifyListeners(null),
    sendPasswordReset: jest.fn(async () => {}),
    reauthenticate: jest.fn(async () => {}),
    getIdToken: async () => 'id-token',
    watchUser: (listener: (user: AuthUser | null) => void) => listeners.addListener(listener),
  };
}
