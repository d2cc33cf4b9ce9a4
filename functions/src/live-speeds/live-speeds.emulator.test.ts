import type { SpeedSample } from '@darbak/core/api/traffic';
import { HOUR_MS, toIsoString } from '@darbak/core/time';
import { NIGHT_MS } from '@dev/times';
import {
  advanceMinutes,
  COMMUTE,
  context,
  createDraft,
  createGuest,
  listDocuments,
  readSegment,
  SEGMENT_ID,
} from '@test/support/emulator';
import { range } from 'es-toolkit';
import { submitReport } from '../reports/submit-report';
import { createTrafficReader } from '../traffic/traffic-functions';
import { aggregateTraffic } from './aggregate-traffic';
import { submitSpeedSamples } from './speed-batches';

function sendSample(fields: Partial<SpeedSample>, driver = createGuest()) {
  const sample = {
    segmentId: SEGMENT_ID,
    speedKmh: 10,
    observedAt: toIsoString(context.getNowMs()),
    isTraversal: true,
  };
  return submitSpeedSamples(context, driver, {
    datasetVersion: COMMUTE.datasetVersion,
    samples: [{ ...sample, ...fields }],
  });
}

/** One independent car passes each minute, and aggregation runs after each. */
async function driveCars(...speedsKmh: number[]) {
  for (const speedKmh of speedsKmh) {
    advanceMinutes(1);
    await sendSample({ speedKmh });
    await aggregateTraffic(context);
  }
}

it.each([
  ['one slow car', [10], 'green', 'typical'],
  ['two slow cars', [10, 12], 'red', 'live'],
  ['one parked phone among moving cars', [90, 0, 90], 'green', 'live'],
  ['a jam and then two fast cars', [10, 12, 10, 90, 90], 'green', 'live'],
])('after %s, the segment has the expected level and source', async (_, speedsKmh, level, source) => {
  await driveCars(...speedsKmh);
  expect(await readSegment()).toEqual({ level, source });
});

it('counts many identities on one network address as one contributor', async () => {
  await Promise.all(range(3).map(() => sendSample({}, createGuest('one address'))));
  await aggregateTraffic(context);
  expect(await readSegment()).toMatchObject({ source: 'typical' });
});

it('serves typical speeds when aggregation has stopped', async () => {
  await driveCars(10, 12);
  advanceMinutes(4);
  expect(await readSegment()).toEqual({ level: 'green', source: 'typical' });
});

it('ends a closure that cars drive through', async () => {
  await submitReport(context, createGuest(), createDraft());
  await driveCars(60, 60, 60);
  expect(await listDocuments('reports')).toEqual([]);
});

it('deletes the samples that it has consumed', async () => {
  await driveCars(10);
  expect(await listDocuments('speedSamples')).toEqual([]);
});

it('stores another identityHash for the same driver on the next day', async () => {
  const driver = createGuest();
  await sendSample({}, driver);
  advanceMinutes(24 * 60);
  await sendSample({}, driver);
  const [first, second] = await listDocuments('speedSamples');
  expect(first.identityHash).not.toBe(second.identityHash);
});

it.each([
  ['old', { observedAt: toIsoString(NIGHT_MS - HOUR_MS) }],
  ['from the future', { observedAt: toIsoString(NIGHT_MS + HOUR_MS) }],
  ['too fast for its road', { speedKmh: 199 }],
])('drops a sample that is %s', async (_, fields) => {
  expect(await sendSample(fields)).toBe(0);
});

it('refuses a fourth batch within a minute', async () => {
  const driver = createGuest();
  for (let count = 0; count < 3; count++) await sendSample({}, driver);
  await expect(sendSample({}, driver)).rejects.toMatchObject({ code: 'rate_limited' });
});

it('reads the snapshot once a minute for any number of viewers', async () => {
  const getAll = jest.spyOn(context.firestore, 'getAll');
  const getReply = createTrafficReader(context);
  await Promise.all(range(1000).map(() => getReply('riyadh')));
  advanceMinutes(1);
  await Promise.all(range(1000).map(() => getReply('riyadh')));
  expect(getAll).toHaveBeenCalledTimes(2);
});
