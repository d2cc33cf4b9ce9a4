import { MAX_SAMPLE_SPEED_KMH, type SpeedSample, type Travel } from '@darbak/core/api/traffic';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { getSpeedKmh, getTravelTimeS } from '@darbak/core/speed';
import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { round, sortBy } from 'es-toolkit';
import type { SegmentTable } from '../dataset/segment-table';

export interface StoredSample extends Omit<SpeedSample, 'observedAt'> {
  timeMs: number;
}

const MAX_AGE_MS = 5 * MINUTE_MS;
const MAX_CLOCK_LEAD_MS = MINUTE_MS;
const MAX_SPEED_OVER_FREE_FLOW_KMH = 70;
const MAX_TRAVEL_DURATION_S = 3600;
const MAX_DISTANCE_OVER_LENGTH_M = 50;
/** The midpoints of adjacent segments can be this far apart. */
const SEGMENT_SPACING_M = 1000;

/** Rounding bounds the size of the documents that store the sample. */
function toStoredSample({ observedAt, speedKmh, travel, ...fields }: SpeedSample): StoredSample {
  return {
    ...fields,
    speedKmh: Math.round(speedKmh),
    timeMs: Date.parse(observedAt),
    travel: travel && {
      distanceM: Math.round(travel.distanceM),
      durationS: round(travel.durationS, 1),
      longestStopS: Math.floor(travel.longestStopS),
      isComplete: travel.isComplete,
    },
  };
}

function isPlausibleTravel({ distanceM, durationS, longestStopS }: Travel, lengthM: number, maxKmh: number): boolean {
  return (
    distanceM <= lengthM + MAX_DISTANCE_OVER_LENGTH_M &&
    longestStopS <= durationS &&
    durationS <= MAX_TRAVEL_DURATION_S &&
    getSpeedKmh(distanceM, durationS) <= maxKmh
  );
}

/** Drops samples that are old, impossible on their segment, or too far from the previous one for any car. */
export function filterPlausibleSamples(segments: SegmentTable, samples: SpeedSample[], nowMs: number): StoredSample[] {
  function getMidpoint({ segmentId }: StoredSample): LatLng {
    const index = segmentId - segments.firstSegmentId;
    return { lat: segments.lat[index], lng: segments.lng[index] };
  }

  function isPlausible(sample: StoredSample, previous: StoredSample | undefined): boolean {
    const index = sample.segmentId - segments.firstSegmentId;
    const lengthM: number | undefined = segments.lengthM[index];
    const maxKmh = segments.freeFlowKmh[index] + MAX_SPEED_OVER_FREE_FLOW_KMH;
    if (!lengthM || sample.speedKmh > maxKmh) return false;
    if (sample.travel && !isPlausibleTravel(sample.travel, lengthM, maxKmh)) return false;
    if (sample.timeMs < nowMs - MAX_AGE_MS || sample.timeMs > nowMs + MAX_CLOCK_LEAD_MS) return false;
    if (!previous) return true;
    const distanceM = getDistanceM(getMidpoint(previous), getMidpoint(sample)) - SEGMENT_SPACING_M;
    return getTravelTimeS(distanceM, MAX_SAMPLE_SPEED_KMH) * SECOND_MS <= sample.timeMs - previous.timeMs;
  }

  const accepted: StoredSample[] = [];
  for (const sample of sortBy(samples.map(toStoredSample), ['timeMs'])) {
    if (isPlausible(sample, accepted.at(-1))) accepted.push({ ...sample, timeMs: Math.min(sample.timeMs, nowMs) });
  }
  return accepted;
}
