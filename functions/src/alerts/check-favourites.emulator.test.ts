import { randomUUID } from 'node:crypto';
import { advanceMinutes, COMMUTE, context, listDocuments } from '@test/support/emulator';
import { range } from 'es-toolkit';
import { Query, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { checkFavourites } from './check-favourites';

const ROUTE = { name: 'العمل', polyline: COMMUTE.polyline, schedule: null };
const MINUTES_TO_RUSH_HOUR = 210;

async function saveRoutes(userId: string, routes: object[]) {
  const batch = context.firestore.batch();
  routes.forEach((route, index) => batch.set(context.firestore.doc(`users/${userId}/favouriteRoutes/${index}`), route));
  await batch.commit();
}

it('sends nothing while the route is green', async () => {
  await saveRoutes('driver', [ROUTE]);
  await checkFavourites(context);
  expect(await listDocuments('alerts')).toEqual([]);
});

it('alerts for a route whose stay lasts into rush hour', async () => {
  const stayS = MINUTES_TO_RUSH_HOUR * 60;
  await saveRoutes('driver', [{ ...ROUTE, stays: `100:${stayS};` }]);
  await checkFavourites(context);
  expect(await listDocuments('alerts')).toMatchObject([{ changes: [{ stayS }] }]);
});

it("gives a user's alert state an expiry", async () => {
  await saveRoutes('driver', [ROUTE]);
  await checkFavourites(context);
  expect(await listDocuments('alertStates')).toMatchObject([{ expiresAt: expect.any(Timestamp) }]);
});

it('deletes the alert state of a user who has no route left', async () => {
  await saveRoutes('driver', [ROUTE]);
  await checkFavourites(context);
  await context.firestore.doc('users/driver/favouriteRoutes/0').delete();
  await checkFavourites(context);
  expect(await listDocuments('alertStates')).toEqual([]);
});

it("reads one page of a user's 490 documents", async () => {
  await saveRoutes('driver', Array(490).fill(ROUTE));
  const getDocuments = jest.spyOn(Query.prototype, 'get');
  await checkFavourites(context);
  const snapshots = await Promise.all(getDocuments.mock.results.map(({ value }) => value));
  getDocuments.mockRestore();
  const documents = snapshots.flatMap(({ docs }) => docs).filter(({ ref }) => ref.parent.id === 'favouriteRoutes');
  expect(documents.length).toBe(100);
});

it('writes nothing in a run that changes no status', async () => {
  await saveRoutes('driver', [ROUTE]);
  await checkFavourites(context);
  const commitBatch = jest.spyOn(WriteBatch.prototype, 'commit');
  const runTransaction = jest.spyOn(context.firestore, 'runTransaction');
  await checkFavourites(context);
  const writeCount = commitBatch.mock.calls.length + runTransaction.mock.calls.length;
  jest.restoreAllMocks();
  expect(writeCount).toBe(0);
});

it('keeps the numbered document and 19 others among 60 documents of version 1', async () => {
  const routes = context.firestore.collection('users/driver/favouriteRoutes');
  await Promise.all(range(60).map(() => routes.doc(randomUUID()).set(ROUTE)));
  await routes.doc('9').set({ ...ROUTE, routeId: 'a', phoneId: 'phone' });
  await checkFavourites(context);
  const ids = (await routes.listDocuments()).map(({ id }) => id);
  expect([ids.length, ids.includes('9')]).toEqual([20, true]);
});

describe('at rush hour', () => {
  beforeEach(() => advanceMinutes(MINUTES_TO_RUSH_HOUR));

  it('sends one alert from overlapping and repeated runs', async () => {
    await saveRoutes('driver', [ROUTE]);
    await Promise.all([checkFavourites(context), checkFavourites(context)]);
    await checkFavourites(context);
    expect(await listDocuments('alerts')).toMatchObject([{ title: 'العمل', changes: [{ isExpected: true }] }]);
  });

  it('sends each phone its own alert', async () => {
    await saveRoutes('driver', [
      { ...ROUTE, routeId: 'a', phoneId: 'first' },
      { ...ROUTE, routeId: 'b', phoneId: 'second' },
    ]);
    await checkFavourites(context);
    const alerts = await listDocuments('alerts');
    expect(alerts.map(({ changes }) => changes[0].routeId).sort()).toEqual(['a', 'b']);
  });

  it('continues after an invalid document', async () => {
    await saveRoutes('driver', [{ polyline: 7 }, ROUTE]);
    await checkFavourites(context);
    expect(await listDocuments('alerts')).toHaveLength(1);
  });

  it('evaluates 20 routes per user, also across a page boundary', async () => {
    await saveRoutes('first', Array(90).fill(ROUTE));
    await saveRoutes('second', Array(30).fill(ROUTE));
    await checkFavourites(context);
    expect((await listDocuments('alerts')).map(({ changes }) => changes.length)).toEqual([20, 20]);
  });
});
