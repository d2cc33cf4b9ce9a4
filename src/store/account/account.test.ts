import { delay } from 'es-toolkit';
import { installApp, restartApp, saveMonitoredRoute, type TestServices } from '@test/support/test-services';
import { removeFavourite, updateFavouriteRoute, useFavourites } from '../favourites/use-favourites';
import { usePreferences } from '../settings/use-preferences';
import { applySessionUser, getAuthErrorCode, signOut, startSession } from './account';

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

it('uploads nothing for a guest', async () => {
  await services.background.wakeApp();
  expect(services.routeUploads.documents.size).toBe(0);
});

it('keeps local favourites through sign-in and sign-out', async () => {
  await signInAndSync('first');
  signOut();
  expect(useFavourites.getState().routes).toMatchObject([{ id: routeId }]);
});

it.each([
  ['toggle-off', () => updateFavouriteRoute(routeId, { notify: false })],
  ['deletion', () => removeFavourite(routeId)],
  ['sign-out', signOut],
])('removes the upload after an offline %s and a restart', async (_, stopMonitoring) => {
  await signInAndSync('first');
  services.device.setOnline(false);
  stopMonitoring();
  await services.background.wakeApp();
  expect(services.routeUploads.documents.size).toBe(1);

  services = restartApp(services);
  services.device.setOnline(true);
  await services.background.wakeApp();
  expect(services.routeUploads.documents.size).toBe(0);
});

it("moves the upload from the first user's documents to the second's", async () => {
  await signInAndSync('first');
  signOut();
  await signInAndSync('second');
  expect([...services.routeUploads.documents.keys()]).toEqual([`second/${routeId}`]);
});

it('reports a timeout after 15 s, and follows the session if the sign-in completes later', async () => {
  services.auth.signIn.mockImplementation((email) =>
    delay(20_000).then(() => applySessionUser({ uid: 'late', email })),
  );
  const errorCode = startSession(services, 'signIn', '', '').catch(getAuthErrorCode);
  await jest.advanceTimersByTimeAsync(15_000);
  expect([await errorCode, usePreferences.getState().userId]).toEqual(['timeout', null]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(usePreferences.getState().userId).toBe('late');
});
