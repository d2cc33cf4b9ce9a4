import { randomUUID } from 'node:crypto';
import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { EMULATOR_BACKEND } from '@dev/addresses';
import { createUser } from '@dev/backend/emulator-data';
import { createFakePhone } from '@dev/phone.fake';
import { TEST_LOGIN } from '@dev/test-login';
import { sendPush } from '@functions/alerts/send-push';
import { submitReport } from '@functions/reports/submit-report';
import { advanceMinutes, COMMUTE, context, createDraft, createGuest, listDocuments } from '@test/support/emulator';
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

it('uploads a route that the rules accept', async () => {
  const route = { name: 'ع'.repeat(80), polyline: COMMUTE.polyline, schedule: null };
  await routeUploads.uploadRoute(uid, randomUUID(), route);
  expect(await listDocuments('favouriteRoutes')).toEqual([route]);
});

it("delivers the server's alert once", async () => {
  const changes = [{ routeId: 'a', name: 'العمل', status: 'red' as const, delayS: 600, isExpected: false }];
  await context.firestore.runTransaction(async (transaction) => sendPush(context, transaction, uid, changes));
  const listener = jest.fn();
  await push.receivePending(listener);
  await push.receivePending(listener);
  expect(listener.mock.calls).toMatchObject([[uid, { changes }]]);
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
  const reports = await new Promise((resolve, reject) =>
    reportFeed.watchReports(['riyadh'], context.getNowMs(), resolve, reject),
  );
  expect(reports).toEqual([closure]);
});
