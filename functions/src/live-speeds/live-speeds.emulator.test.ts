import { HOUR_MS, toIsoString } from '@darbak/core/time';
import { NIGHT_MS } from '@dev/times';
import { advanceMinutes, context, createDraft, createGuest, listDocuments, readSegment } from '@test/support/emulator';
import { createTravel, sendSample } from '@test/support/speed-samples';
import { range } from 'es-toolkit';
import { submitReport } from '../reports/submit-report';
import { createTrafficReader } from '../traffic/traffic-functions';
import { aggregateTraffic } from './aggregate-traffic';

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
])('after %s, the segment has the expected appearance', async (_, speedsKmh, level, source) => {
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

it('accepts the samples of version 1', async () => {
  await Promise.all(range(2).map(() => sendSample({ travel: undefined, isTraversal: false })));
  await aggregateTraffic(context);
  expect(await readSegment()).toEqual({ level: 'red', source: 'live' });
});

describe('20 minutes after the last car in a jam', () => {
  beforeEach(async () => {
    await driveCars(10, 12);
    advanceMinutes(20);
    await aggregateTraffic(context);
  });

  it('still forecasts the jam', async () => {
    expect(await readSegment()).toMatchObject({ level: 'red' });
  });

  it("has deleted the cars' measurements", async () => {
    expect(await listDocuments('speedHistory')).toEqual([]);
  });
});

it.each([
  ['drove the whole segment', 0, {}],
  ['turned off before its point', 1, { travel: { ...createTravel(60), distanceM: createTravel(60).distanceM - 150 } }],
  ['entered the segment before the report', 1, { travel: { ...createTravel(60), durationS: 200 } }],
  ['sent no distance', 1, { travel: undefined }],
])('after two cars that %s, the closure count is %i', async (_, closureCount, fields) => {
  await submitReport(context, createGuest(), createDraft());
  advanceMinutes(3);
  await Promise.all(range(2).map(() => sendSample({ speedKmh: 60, ...fields })));
  await aggregateTraffic(context);
  expect(await listDocuments('reports')).toHaveLength(closureCount);
});

describe('under overload', () => {
  const MAX_BATCH_COUNT = 32;

  beforeEach(async () => {
    await Promise.all(range(3 * MAX_BATCH_COUNT).map(() => sendSample({ speedKmh: 90 })));
    advanceMinutes(1);
    await Promise.all(range(2).map(() => sendSample({ speedKmh: 10 })));
    await aggregateTraffic(context, MAX_BATCH_COUNT);
  });

  it('reads the newest batches first', async () => {
    expect(await readSegment()).toEqual({ level: 'red', source: 'live' });
  });

  it('does not let the backlog replace newer speeds', async () => {
    await aggregateTraffic(context);
    expect(await readSegment()).toEqual({ level: 'red', source: 'live' });
  });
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
  ['longer than its segment', { travel: { ...createTravel(10), distanceM: 5000 } }],
  ['stopped for longer than it lasted', { travel: { ...createTravel(60), longestStopS: 600 } }],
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
