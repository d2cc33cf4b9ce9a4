import { MINUTE_MS } from '@darbak/core/time';
import { delay, noop } from 'es-toolkit';
import { ApiError } from '@/services/api-client';
import { dropNextReply, refuseNextCall } from '@test/support/firebase.fake';
import { installApp, restartApp, saveMonitoredRoute, type TestServices } from '@test/support/test-services';
import { removeFavourite, setRouteNotify, useFavourites } from '../favourites/use-favourites';
import { usePreferences } from '../settings/use-preferences';
import { deleteAccount, getAuthErrorCode, signOut, startSession } from './account';
import { useSession } from './use-session';

let services: TestServices;
let routeId: string;

beforeEach(() => {
  services = installApp();
  routeId = saveMonitoredRoute(services).id;
});

async function signInAndSync(email: string) {
  await startSession(services, 'signIn', email, '');
  await services.background.wakeApp();
}

async function restartAndSync() {
  services = restartApp(services);
  services.device.setOnline(true);
  await services.background.wakeApp();
}

it('uploads nothing for a guest', async () => {
  await services.background.wakeApp();
  expect(services.routeUploads.documents.size).toBe(0);
});

describe('a sign-in that takes 20 s', () => {
  let errorCode: Promise<unknown>;

  beforeEach(() => {
    services.auth.signIn.mockImplementationOnce((...login) => delay(20_000).then(() => services.auth.signIn(...login)));
    errorCode = startSession(services, 'signIn', 'late', '').catch(getAuthErrorCode);
  });

  it('times out after 15 s', async () => {
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await errorCode).toBe('timeout');
  });

  it('takes effect when it completes', async () => {
    await jest.advanceTimersByTimeAsync(20_000);
    expect(usePreferences.getState().userId).toBe('late');
  });
});

describe('with a route monitored under an account', () => {
  beforeEach(() => signInAndSync('first'));

  it('sign-out keeps local favourites', () => {
    signOut();
    expect(useFavourites.getState().routes).toMatchObject([{ id: routeId }]);
  });

  it.each([
    ['toggle-off', () => setRouteNotify(routeId, false)],
    ['deletion', () => removeFavourite(routeId)],
    ['sign-out', signOut],
  ])('an offline %s removes the upload after a restart', async (_, stopMonitoring) => {
    services.device.setOnline(false);
    stopMonitoring();
    await services.background.wakeApp();
    expect(services.routeUploads.documents.size).toBe(1);
    await restartAndSync();
    expect(services.routeUploads.documents.size).toBe(0);
  });

  it('sign-out ends the Firebase session', async () => {
    signOut();
    await restartAndSync();
    expect(services.auth.currentUser).toBeNull();
  });

  it('sign-out leaves no notice', async () => {
    signOut();
    await restartAndSync();
    expect(useSession.getState().notice).toBeNull();
  });

  it.each([
    ['sign-out', signOut],
    ['a revoked session', () => services.auth.revokeSession()],
  ])('another account uploads nothing after %s', async (_, endSession) => {
    endSession();
    await restartAndSync();
    await signInAndSync('second');
    expect(await services.routeUploads.listDocuments('second')).toEqual([]);
  });

  it('another account uploads the route when notify is turned on again', async () => {
    signOut();
    await signInAndSync('second');
    setRouteNotify(routeId, true);
    await services.background.wakeApp();
    expect(await services.routeUploads.listDocuments('second')).toMatchObject([{ route: { routeId } }]);
  });

  it('the same account uploads the route again', async () => {
    signOut();
    await signInAndSync('first');
    expect(services.routeUploads.documents.size).toBe(1);
  });

  describe('after a password reset and a restart', () => {
    beforeEach(() => {
      services.auth.revokeSession();
      return restartAndSync();
    });

    it('a notice says that the session ended', () => {
      expect(useSession.getState().notice).toBe('sessionEnded');
    });

    it('the next sign-in removes a route that was deleted meanwhile', async () => {
      removeFavourite(routeId);
      await signInAndSync('first');
      expect(services.routeUploads.documents.size).toBe(0);
    });
  });

  describe('deleteAccount', () => {
    it('makes the user a guest when the reply is lost', async () => {
      dropNextReply(services.api, 'deleteAccount');
      await deleteAccount(services, '');
      expect(usePreferences.getState().userId).toBeNull();
    });

    it('is confirmed by a later sync when the network is lost with the reply', async () => {
      dropNextReply(services.api, 'deleteAccount', () => services.device.setOnline(false));
      await deleteAccount(services, '').catch(noop);
      await restartAndSync();
      expect(useSession.getState()).toMatchObject({ userId: null, notice: 'accountDeleted' });
    });

    it('does not map a server error to a network error', async () => {
      refuseNextCall(services.api, 'deleteAccount', new ApiError('internal'));
      expect(await deleteAccount(services, '').catch(getAuthErrorCode)).toBe('unknown');
    });

    it('is not assumed when a session ends long after a failed request', async () => {
      refuseNextCall(services.api, 'deleteAccount', new ApiError('unreachable'));
      await deleteAccount(services, '').catch(noop);
      jest.advanceTimersByTime(2 * MINUTE_MS);
      await restartAndSync();
      services.auth.revokeSession();
      await restartAndSync();
      expect(useSession.getState().notice).toBe('sessionEnded');
    });
  });
});
