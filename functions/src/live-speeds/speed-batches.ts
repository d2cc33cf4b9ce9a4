import type { SpeedSample } from '@darbak/core/api/traffic';
import { CITIES } from '@darbak/core/cities';
import { getLocalDay, HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { findSegmentCity } from '../dataset/dataset';
import { hashCaller, type Caller } from '../http/caller';
import { consumeRateLimits } from '../http/rate-limit';
import { Refusal, requireDatasetVersion } from '../refusal';
import { createBatchReference } from './batch-queue';
import { filterPlausibleSamples } from './plausibility';

const MAX_BATCHES_PER_MINUTE = 3;
/** A carrier's address serves many drivers, so its limit is spread over documents that each take a part of them. */
const ADDRESS_SHARD_COUNT = 64;
const MAX_BATCHES_PER_ADDRESS_SHARD = 20;
const BATCH_LIFETIME_MS = 15 * MINUTE_MS;
const HASH_ROTATION_TIME_OF_DAY_MS = 4 * HOUR_MS;

/** Contributor hashes change every day at 04:00, so nothing stored is a stable identity. */
export function getHashPeriod(timeMs: number): number {
  return getLocalDay(timeMs - HASH_ROTATION_TIME_OF_DAY_MS);
}

/** Stores the plausible samples for the next aggregation, and returns how many those are. */
export async function submitSpeedSamples(
  context: Context,
  caller: Caller,
  { datasetVersion, samples }: { datasetVersion: string; samples: SpeedSample[] },
): Promise<number> {
  const dataset = context.getDataset();
  requireDatasetVersion(dataset, datasetVersion);
  const city = findSegmentCity(dataset.manifest, samples[0].segmentId);
  if (!city) throw new Refusal('invalid_request', `samples.0.segmentId: no segment has id ${samples[0].segmentId}`);

  const { region } = CITIES[city];
  const nowMs = context.getNowMs();
  const plausibleSamples = filterPlausibleSamples(dataset.getSegments(region), samples, nowMs);
  if (plausibleSamples.length === 0) return 0;

  const hashPeriod = getHashPeriod(nowMs);
  const contributor = hashCaller(context, caller, `speeds/${hashPeriod}`);
  const limitKeys = hashCaller(context, caller, `speedLimit/${hashPeriod}`);
  const shard = Number.parseInt(limitKeys.identityHash.slice(0, 4), 16) % ADDRESS_SHARD_COUNT;
  await context.firestore.runTransaction(async (transaction) => {
    await consumeRateLimits(context, transaction, [
      { key: limitKeys.identityHash, maxCount: MAX_BATCHES_PER_MINUTE, windowMs: MINUTE_MS },
      { key: `${limitKeys.addressHash}-${shard}`, maxCount: MAX_BATCHES_PER_ADDRESS_SHARD, windowMs: MINUTE_MS },
    ]);
    transaction.create(createBatchReference(context), {
      ...contributor,
      datasetVersion,
      region,
      hashPeriod,
      samplesJson: JSON.stringify(plausibleSamples),
      expiresAt: Timestamp.fromMillis(nowMs + BATCH_LIFETIME_MS),
    });
  });
  return plausibleSamples.length;
}
