import { MINUTES_PER_DAY } from '@darbak/core/time';
import { advanceMinutes, context, createDraft, createGuest, listDocuments, SEGMENT_ID } from '@test/support/emulator';
import { sendSample } from '@test/support/speed-samples';
import { mapValues, range } from 'es-toolkit';
import type { Context } from '../../context';
import type { SegmentTable } from '../../dataset/segment-table';
import { submitReport } from '../../reports/submit-report';
import { readObservations } from '../../traffic/observation-cache';
import { aggregateTraffic } from '../aggregate-traffic';

/** Profiles are cached per context, so each test has its own. */
let instance: Context;
beforeEach(() => {
  instance = { ...context };
});

/** Two cars pass at 04:00 on each of consecutive days from Sunday. */
async function driveDays(...speedsKmh: number[]) {
  for (const speedKmh of speedsKmh) {
    await Promise.all(range(2).map(() => sendSample({ speedKmh })));
    await aggregateTraffic(instance);
    advanceMinutes(30);
    await aggregateTraffic(instance);
    advanceMinutes(MINUTES_PER_DAY - 30);
  }
}

async function readLearnedSpeed(reader = instance, index = SEGMENT_ID) {
  const profile = (await readObservations(reader, 'riyadh')).profiles.get('workday-8');
  return profile && { speedKmh: profile.speedKmh[index], dayCount: profile.dayCount[index] };
}

it("learns the median of a segment's days", async () => {
  await driveDays(30, 8, 32);
  expect(await readLearnedSpeed()).toEqual({ speedKmh: 30, dayCount: 3 });
});

it('learns nothing from one contributor', async () => {
  await sendSample({});
  await aggregateTraffic(instance);
  expect(await listDocuments('speedTotals')).toEqual([]);
});

it('learns nothing during a reported accident', async () => {
  await submitReport(context, createGuest(), createDraft({ type: 'accident' }));
  await driveDays(8);
  expect(await readLearnedSpeed()).toBeUndefined();
});

it("keeps a segment's profile through an import that changes its id", async () => {
  await driveDays(30);
  const dataset = context.getDataset();
  const reversedSegments = mapValues(dataset.getSegments('riyadh'), (column) =>
    typeof column === 'number' ? column : column.toReversed(),
  ) as SegmentTable;
  const manifest = { ...dataset.manifest, datasetVersion: 'next' };
  const nextInstance = {
    ...context,
    getDataset: () => ({ ...dataset, manifest, getSegments: () => reversedSegments }),
  };
  const nextIndex = reversedSegments.lat.length - 1 - SEGMENT_ID;
  expect(await readLearnedSpeed(nextInstance, nextIndex)).toEqual({ speedKmh: 30, dayCount: 1 });
});

it('does not read an unchanged profile again', async () => {
  await driveDays(30);
  const { profiles } = await readObservations(instance, 'riyadh');
  expect((await readObservations(instance, 'riyadh')).profiles).toBe(profiles);
});
