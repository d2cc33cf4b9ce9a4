import { isPlainObject, mapValues } from 'es-toolkit';
import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { z } from 'zod';
import { createFirebaseServices } from '@/services/firebase/firebase-services';
import { EMULATOR_BACKEND } from '@dev/addresses';
import { createFakePhone } from '@dev/phone.fake';
import { TEST_LOGIN } from '@dev/test-login';
import { checkFavourites } from '@functions/alerts/check-favourites';
import type { Caller } from '@functions/http/caller';
import { aggregateTraffic } from '@functions/live-speeds/aggregate-traffic';
import { unpackValue } from '@functions/live-speeds/packing';
import { readLiveSpeeds } from '@functions/live-speeds/snapshots';
import { withdrawReport } from '@functions/reports/report-ownership';
import { submitReportVote } from '@functions/reports/report-votes';
import { submitReport } from '@functions/reports/submit-report';
import version1Documents from './support/documents-v1.json';
import {
  advanceMinutes,
  COMMUTE,
  context,
  createDraft,
  listDocuments,
  readFeed,
  readSegment,
} from './support/emulator';
import version1Responses from './support/responses-v1.json';

// Version 1's handlers wrote the fixture for these callers, so it never changes.
const AUTHOR: Caller = { identity: 'user:driver', address: '192.0.2.1', token: null };
const VOTER: Caller = { identity: 'guest:00000000-0000-4000-8000-000000000002', address: '192.0.2.2', token: null };
const CLOSURE_ID = '7c1d2f0a-5b1e-4c58-9a43-0d6f3e8b2a11';
const MEASURED_SEGMENT_ID = 1458;
const ROUTE_ID = '32f45296-8d9c-45c1-a315-36a5a5341c38';

/** JSON has no timestamps or bytes, so the fixture holds them as `{$timestamp}` and `{$bytes}`. */
function decodeValue(value: any, decodeTime: (time: string) => unknown): any {
  if (Array.isArray(value)) return value.map((item) => decodeValue(item, decodeTime));
  if (!isPlainObject(value)) return value;
  if (value.$timestamp) return decodeTime(value.$timestamp);
  return value.$bytes ? Buffer.from(value.$bytes, 'base64') : mapValues(value, (item) => decodeValue(item, decodeTime));
}

function listFixtures(pathPrefix: string) {
  return Object.entries(version1Documents).flatMap(([path, fields]) =>
    path.startsWith(pathPrefix) ? decodeValue(fields, String) : [],
  );
}

beforeEach(() => {
  const batch = context.firestore.batch();
  for (const [path, fields] of Object.entries(version1Documents)) {
    batch.set(
      context.firestore.doc(path),
      decodeValue(fields, (time) => new Date(time)),
    );
  }
  return batch.commit();
});

describe('the app', () => {
  const { notifications } = createFakePhone(context, {});
  const { auth, push, reportFeed, routeUploads } = createFirebaseServices(
    EMULATOR_BACKEND,
    inMemoryPersistence,
    notifications,
  );

  beforeEach(async () => {
    await context.auth.createUser({ uid: 'driver', ...TEST_LOGIN });
    await auth.signIn(TEST_LOGIN.email, TEST_LOGIN.password);
  });
  afterAll(() => deleteApp(getApp()));

  it('reads every field of the reports', async () => {
    expect(await readFeed(reportFeed)).toEqual(expect.arrayContaining(listFixtures('reports/')));
  });

  it('reads the waiting alert', async () => {
    const [{ expiresAt, ...message }] = listFixtures('users/driver/alerts/');
    const listener = jest.fn();
    await push.receivePending(listener);
    expect(listener.mock.calls).toEqual([['driver', message]]);
  });

  it("lists the route's document", async () => {
    expect(await routeUploads.listDocuments('driver')).toEqual([{ documentId: ROUTE_ID, route: undefined }]);
  });
});

describe('the server', () => {
  // The fixture's coordinates are on version 1's sample roads, so the closure and the route move to today's.
  beforeEach(async () => {
    const { lat, lng, headingDeg } = createDraft();
    await context.firestore.doc(`reports/${CLOSURE_ID}`).update({ lat, lng, headingDeg });
    await context.firestore.doc(`users/driver/favouriteRoutes/${ROUTE_ID}`).update({ polyline: COMMUTE.polyline });
  });

  it('closes the road of the confirmed closure', async () => {
    expect(await readSegment()).toMatchObject({ level: 'grey' });
  });

  it("recognises the closure's author", async () => {
    await withdrawReport(context, AUTHOR, { reportId: CLOSURE_ID });
    expect(await listDocuments('reports')).toMatchObject([{ type: 'jam' }]);
  });

  it('recognises the earlier vote', async () => {
    const vote = submitReportVote(context, VOTER, { reportId: CLOSURE_ID, vote: 'confirm' });
    await expect(vote).rejects.toMatchObject({ code: 'already_voted' });
  });

  it("counts the closure against its author's hourly limit", async () => {
    for (let count = 0; count < 4; count++) await submitReport(context, AUTHOR, createDraft());
    await expect(submitReport(context, AUTHOR, createDraft())).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('does not repeat the alert that version 1 sent', async () => {
    advanceMinutes(45);
    await checkFavourites(context);
    expect(await listDocuments('alerts')).toHaveLength(1);
  });

  it('sends an alert that version 1 can read', async () => {
    await context.firestore.recursiveDelete(context.firestore.collection('users/driver/alerts'));
    await context.firestore.doc('alertStates/driver').delete();
    await checkFavourites(context);
    const [{ createdAt, ...fields }] = await listDocuments('alerts');
    const message = { ...fields, createdAt: createdAt.toDate().toISOString() };
    expect(z.fromJSONSchema(version1Responses.pushMessage).safeParse(message).error).toBeUndefined();
  });

  it('keeps monitoring the route', async () => {
    advanceMinutes(45);
    await context.firestore.doc(`reports/${CLOSURE_ID}`).delete();
    await checkFavourites(context);
    expect(await listDocuments('alertStates')).toMatchObject([{ routes: { [ROUTE_ID]: { lastStatus: 'green' } } }]);
  });
});

describe('live speeds', () => {
  function withDatasetVersion(datasetVersion: string) {
    const dataset = context.getDataset();
    return { ...context, getDataset: () => ({ ...dataset, manifest: { ...dataset.manifest, datasetVersion } }) };
  }
  const version1Context = withDatasetVersion(version1Documents['trafficSnapshots/riyadh'].datasetVersion);

  it('are read from the snapshot', async () => {
    expect([...(await readLiveSpeeds(version1Context, 'riyadh'))]).toEqual([
      [MEASURED_SEGMENT_ID, { speedKmh: 12, corroboratedAtMs: context.getNowMs() }],
    ]);
  });

  it('are aggregated from the history and the waiting sample', async () => {
    await aggregateTraffic(version1Context);
    const [{ entries }] = await listDocuments('speedHistory');
    const [[segmentId, measurements]] = unpackValue<[number, { speedKmh: number }[]][]>(entries);
    expect([segmentId, measurements.map(({ speedKmh }) => speedKmh).sort()]).toEqual([
      MEASURED_SEGMENT_ID,
      [10, 11, 12],
    ]);
  });

  it('are ignored after a new import, which renumbers the segments', async () => {
    expect((await readLiveSpeeds(withDatasetVersion('new'), 'riyadh')).size).toBe(0);
  });
});
