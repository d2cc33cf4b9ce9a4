import { AuthError, type AuthService, type AuthUser } from '@/services/auth';
import { Listeners } from '@dev/listeners';
import type { FakePhone } from '@dev/phone.fake';

/**
 * Any password is right, and the e-mail address is the uid. As in the Firebase SDK, the session survives a restart, and
 * a revoked session ends only when the phone next contacts Authentication.
 */
export class FakeAuth implements AuthService {
  currentUser: AuthUser | null = null;
  readonly deletedUserIds = new Set<string>();
  private isSessionRevoked = false;
  private tokenNumber = 0;
  private readonly listeners = new Listeners<[AuthUser | null]>();

  constructor(private readonly phone: FakePhone) {}

  signIn = jest.fn((email: string, _password: string) => this.startSession(email));
  register = jest.fn((email: string, _password: string) => this.startSession(email));
  signOut = () => this.setUser(null);
  sendPasswordReset = jest.fn(async () => this.requireNetwork());
  reauthenticate = jest.fn(async () => {
    if (!this.currentUser) throw new AuthError('unknown');
    this.checkCredentials(this.currentUser.uid);
  });

  async getIdToken(forceRefresh = false) {
    if (this.currentUser && forceRefresh) {
      if (!(await this.verifySession())) throw new AuthError('unknown');
      this.tokenNumber++;
    }
    return this.currentUser && `${this.currentUser.uid}/${this.tokenNumber}`;
  }

  async verifySession() {
    if (this.currentUser) this.requireNetwork();
    if (this.isSessionRevoked) await this.setUser(null);
    return this.currentUser;
  }

  watchUser(listener: (user: AuthUser | null) => void) {
    const isEnded = this.isSessionRevoked && this.phone.device.isOnline;
    void this.setUser(isEnded ? null : this.currentUser);
    return this.listeners.addListener(listener);
  }

  /** What a password reset does on the server. */
  revokeSession() {
    this.isSessionRevoked = true;
  }

  deleteUser(uid: string) {
    this.deletedUserIds.add(uid);
    this.revokeSession();
  }

  private requireNetwork() {
    if (!this.phone.device.isOnline) throw new AuthError('network');
  }

  private checkCredentials(uid: string) {
    this.requireNetwork();
    if (this.deletedUserIds.has(uid)) throw new AuthError('wrongCredentials');
    this.isSessionRevoked = false;
  }

  private async startSession(email: string) {
    this.checkCredentials(email);
    await this.setUser({ uid: email, email });
  }

  /** The SDK calls its listeners asynchronously. */
  private async setUser(user: AuthUser | null) {
    this.currentUser = user;
    await Promise.resolve();
    await this.listeners.notifyListeners(this.currentUser);
  }
}
