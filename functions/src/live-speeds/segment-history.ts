import { createHash } from 'node:crypto';
import { areIndependent, type Contributor } from '../http/caller';
import { LIVE_MAX_AGE_MS } from '../speed-model/forecast';
import type { StoredSample } from './plausibility';

/** One contributor's latest sample of one segment. Its hashes differ on every segment, so they link no trip. */
export type Measurement = Contributor & Omit<StoredSample, 'segmentId'>;

/** By segment id, the newest measurements of independent contributors, newest first. */
export type SpeedHistory = Map<number, Measurement[]>;

/** Enough cars to average over the phases of a signal. */
export const KEPT_MEASUREMENT_COUNT = 12;
const SEGMENT_HASH_LENGTH = 4;

function hashForSegment(contributorHash: string, segmentId: number): string {
  return createHash('sha256').update(`${contributorHash}/${segmentId}`).digest('base64').slice(0, SEGMENT_HASH_LENGTH);
}

export function addSample(history: SpeedHistory, contributor: Contributor, sample: StoredSample): void {
  const { segmentId, ...fields } = sample;
  const measurement: Measurement = {
    identityHash: hashForSegment(contributor.identityHash, segmentId),
    addressHash: hashForSegment(contributor.addressHash, segmentId),
    ...fields,
  };
  const newestFirst = [measurement, ...(history.get(segmentId) ?? [])].sort((a, b) => b.timeMs - a.timeMs);
  const kept: Measurement[] = [];
  for (const candidate of newestFirst) {
    if (kept.every((other) => areIndependent(candidate, other))) kept.push(candidate);
  }
  history.set(segmentId, kept.slice(0, KEPT_MEASUREMENT_COUNT));
}

export function removeOldMeasurements(history: SpeedHistory, nowMs: number): void {
  for (const [segmentId, measurements] of history) {
    const recent = measurements.filter(({ timeMs }) => Math.abs(nowMs - timeMs) < LIVE_MAX_AGE_MS);
    if (recent.length > 0) history.set(segmentId, recent);
    else history.delete(segmentId);
  }
}
