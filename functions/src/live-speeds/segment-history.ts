import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@darbak/core/time';
import { median } from 'es-toolkit';
import { areIndependent, type Contributor } from '../http/caller';
import type { LiveSpeed } from '../speed-model/observations';
import { LIVE_MAX_AGE_MS } from '../speed-model/speed-model';
import type { StoredSample } from './plausibility';

/** One contributor's latest speed on one segment. Its hashes differ on every segment, so they trace no trip. */
export interface Measurement extends Contributor {
  speedKmh: number;
  timeMs: number;
  isTraversal: boolean;
}

/** By segment id, the newest measurements of independent contributors, newest first. */
export type SpeedHistory = Map<number, Measurement[]>;

/** The median of three follows a change after two cars and ignores any one outlier. */
const KEPT_MEASUREMENT_COUNT = 3;
const MAX_MEASUREMENT_GAP_MS = 5 * MINUTE_MS;
const MIN_TRAVERSAL_SPEED_KMH = 10;
const SEGMENT_HASH_LENGTH = 4;

function hashForSegment(contributorHash: string, segmentId: number): string {
  return createHash('sha256').update(`${contributorHash}/${segmentId}`).digest('base64').slice(0, SEGMENT_HASH_LENGTH);
}

export function addSample(history: SpeedHistory, contributor: Contributor, sample: StoredSample): void {
  const { segmentId, speedKmh, timeMs, isTraversal } = sample;
  const measurement: Measurement = {
    identityHash: hashForSegment(contributor.identityHash, segmentId),
    addressHash: hashForSegment(contributor.addressHash, segmentId),
    speedKmh: Math.round(speedKmh),
    timeMs,
    isTraversal,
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

/** Needs two contributors. Without a recent third, the typical speed takes its place in the median. */
export function estimateLiveSpeed(measurements: Measurement[], typicalKmh: number): LiveSpeed | null {
  const [newest, second, third] = measurements;
  if (!second) return null;
  const thirdKmh = third && second.timeMs - third.timeMs <= MAX_MEASUREMENT_GAP_MS ? third.speedKmh : typicalKmh;
  return { speedKmh: median([newest.speedKmh, second.speedKmh, thirdKmh]), corroboratedAtMs: second.timeMs };
}

/** True when two independent cars have driven through the segment since `sinceMs`. */
export function hasThroughTraffic(measurements: Measurement[], sinceMs: number): boolean {
  const traversals = measurements.filter(
    ({ isTraversal, speedKmh, timeMs }) => isTraversal && speedKmh >= MIN_TRAVERSAL_SPEED_KMH && timeMs > sinceMs,
  );
  return traversals.length >= 2;
}
