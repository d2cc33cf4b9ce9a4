import { MAX_SAMPLE_SPEED_KMH, type SpeedSample } from '@darbak/core/api/traffic';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { getTravelTimeS } from '@darbak/core/speed';
import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { sortBy } from 'es-toolkit';
import type { SegmentTable } from '../dataset/segment-table';

export interface StoredSample extends Omit<SpeedSample, 'observedAt'> {
  timeMs: number;
}

const MAX_AGE_MS = 5 * MINUTE_MS;
const MAX_CLOCK_LEAD_MS = MINUTE_MS;
const MAX_SPEED_OVER_FREE_FLOW_KMH = 70;
/** The midpoints of adjacent segments can be this far apart. */
const SEGMENT_SPACING_M = 1000;

/** Drops samples that are old, too fast for their road, or too far from the previous one for any car to have driven. */
export function filterPlausibleSamples(segments: SegmentTable, samples: SpeedSample[], nowMs: number): StoredSample[] {
  function getMidpoint({ segmentId }: StoredSample): LatLng {
    const index = segmentId - segments.firstSegmentId;
    return { lat: segments.lat[index], lng: segments.lng[index] };
  }

  function isPlausible(sample: StoredSample, previous: StoredSample | undefined): boolean {
    const freeFlowKmh: number | undefined = segments.freeFlowKmh[sample.segmentId - segments.firstSegmentId];
    if (freeFlowKmh === undefined || sample.speedKmh > freeFlowKmh + MAX_SPEED_OVER_FREE_FLOW_KMH) return false;
    if (sample.timeMs < nowMs - MAX_AGE_MS || sample.timeMs > nowMs + MAX_CLOCK_LEAD_MS) return false;
    if (!previous) return true;
    const distanceM = getDistanceM(getMidpoint(previous), getMidpoint(sample)) - SEGMENT_SPACING_M;
    return getTravelTimeS(distanceM, MAX_SAMPLE_SPEED_KMH) * SECOND_MS <= sample.timeMs - previous.timeMs;
  }

  const timedSamples = samples.map(({ observedAt, ...sample }) => ({ ...sample, timeMs: Date.parse(observedAt) }));
  const accepted: StoredSample[] = [];
  for (const sample of sortBy(timedSamples, ['timeMs'])) {
    if (isPlausible(sample, accepted.at(-1))) accepted.push({ ...sample, timeMs: Math.min(sample.timeMs, nowMs) });
  }
  return accepted;
}
