import { randomUUID } from 'node:crypto';
import { getPhoneId } from '@darbak/core/route-alerts';
import { delay, range } from 'es-toolkit';
import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { planUploads } from '@/lib/favourites/upload-plan';
import { EMULATOR_BACKEND } from '@dev/addresses';
import { createUser } from '@dev/backend/emulator-data';
import { createFakePhone } from '@dev/phone.fake';
import { TEST_LOGIN } from '@dev/test-login';
import { checkFavourites } from '@functions/alerts/check-favourites';
import { submitReport } from '@functions/reports/submit-report';
import {
  advanceMinutes,
  COMMUTE,
  context,
  createDraft,
  createGuest,
  listDocuments,
  readFeed,
  storeClosures,
} from '@test/support/emulator';
import { createFirebaseServices } from './firebase-services';

const { email, password } = TEST_LOGIN;
const { notifications } = createFakePhone(context, {});
notifications.permission = 'granted';
const { auth, push, reportFeed, routeUploads } = createFirebaseServices(
  EMULATOR_BACKEND,
  inMemoryPersistence,
  notifications,
);
let uid: string;

beforeEach(async () => {
  uid = (await createUser(TEST_LOGIN)).uid;
  await auth.signIn(email, password);
});
afterAll(() => deleteApp(getApp()));

it.each([
  ['wrongCredentials', () => auth.signIn(email, 'wrong')],
  ['wrongCredentials', () => auth.reauthenticate('wrong')],
  ['emailInUse', () => auth.register(email, password)],
  ['weakPassword', () => auth.register('new@darbak.test', '1')],
  ['invalidEmail', () => auth.register('new', password)],
])('maps a refusal of Firebase Authentication to %s', async (code, callAuth) => {
  await expect(callAuth()).rejects.toMatchObject({ code });
});

it('does not reveal an unknown address on password reset', async () => {
  await expect(auth.sendPasswordReset('nobody@darbak.test')).resolves.toBeUndefined();
});

describe('verifySession', () => {
  it('returns the signed-in user', async () => {
    expect(await auth.verifySession()).toEqual({ uid, email });
  });

  it.each([
    ['the deletion of the account', () => context.auth.deleteUser(uid)],
    // Revocation applies to the tokens of earlier seconds.
    ['a password reset', () => delay(1100).then(() => context.auth.updateUser(uid, { password: 'new password' }))],
  ])('returns null after %s', async (_, revokeSession) => {
    await revokeSession();
    expect(await auth.verifySession()).toBeNull();
  });
});

describe('with 20 uploaded routes and an alert', () => {
  const routes = range(20).map(() => ({
    routeId: randomUUID(),
    phoneId: getPhoneId('guest', 'user'),
    name: 'ع'.repeat(80),
    polyline: COMMUTE.polyline,
    schedule: { weekdays: [0], startMinute: 0, endMinute: 0 },
    expiresAt: '2027-02-01T00:00:00.000Z',
  }));
  const planSync = async (ownRoutes: typeof routes) =>
    planUploads(await routeUploads.listDocuments(uid), () => true, ownRoutes);

  beforeEach(async () => {
    await routeUploads.commitPlan(uid, await planSync(routes));
    for (const author of [createGuest(), createGuest()]) await submitReport(context, author, createDraft());
    await checkFavourites(context);
  });

  it('a second sync plans no write', async () => {
    expect(await planSync(routes)).toEqual({ uploads: [], removedDocumentIds: [], removesAlerts: false });
  });

  it('removing every route leaves no document of the user', async () => {
    await routeUploads.commitPlan(uid, await planSync([]));
    expect(await Promise.all(['favouriteRoutes', 'alerts', 'alertStates'].map(listDocuments))).toEqual([[], [], []]);
  });

  it.each([
    ['handled', true, 1],
    ['not handled', false, 2],
  ])('an alert that is %s (%s) is delivered %d times in two wakes', async (_, isHandled, expectedCount) => {
    const listener = jest.fn().mockResolvedValue(isHandled);
    await push.receivePending(listener);
    await push.receivePending(listener);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

it('shows a notification for the signed-in user only', async () => {
  await push.send('previous user', 'first', '');
  await push.send(uid, 'second', '');
  expect(notifications.listDelivered()).toMatchObject([{ title: 'second' }]);
});

it('gives a guest the reports that have not expired', async () => {
  await auth.signOut();
  await submitReport(context, createGuest(), createDraft({ type: 'jam' }));
  const closure = await submitReport(context, createGuest(), createDraft());
  advanceMinutes(61);
  expect(await readFeed(reportFeed)).toEqual([closure]);
});

it('delivers a new accident in a city with 500 closures', async () => {
  await storeClosures(500);
  const accident = await submitReport(context, createGuest(), createDraft({ type: 'accident' }));
  expect(await readFeed(reportFeed)).toContainEqual(accident);
});
