import { MAX_SAMPLE_SPEED_KMH, type SpeedSample } from '@darbak/core/api/traffic';
import { KMH_PER_MPS } from '@darbak/core/speed';
import { SECOND_MS, toIsoString } from '@darbak/core/time';
import { getSpanAt, type Guidance } from './guidance';

/** A measurement in progress on one segment. */
export interface SpeedMeasurement {
  segmentId: number | null;
  startM: number;
  startMs: number;
  beganAtSegmentStart: boolean;
}

interface TripProgress {
  offsetM: number;
  travelledM: number;
  timeMs: number;
}

/** Nothing is measured this close to either end of a trip, so samples do not reveal where it starts or ends. */
const PRIVATE_DISTANCE_M = 500;
/** In a jam, a sample is taken after this long without waiting for the end of the segment. */
const MAX_DURATION_MS = 45 * SECOND_MS;
const MIN_DURATION_MS = 5 * SECOND_MS;

/** Call this with each position on the route. It returns a sample whenever a measurement ends. */
export function measureSpeed(
  guidance: Guidance,
  measurement: SpeedMeasurement | null,
  { offsetM, travelledM, timeMs }: TripProgress,
): { measurement: SpeedMeasurement | null; sample: SpeedSample | null } {
  if (Math.min(travelledM, guidance.path.lengthM - offsetM) < PRIVATE_DISTANCE_M) {
    return { measurement: null, sample: null };
  }

  const { segmentId } = getSpanAt(guidance, offsetM);
  const hasLeftSegment = measurement !== null && measurement.segmentId !== segmentId;
  const next: SpeedMeasurement = { segmentId, startM: offsetM, startMs: timeMs, beganAtSegmentStart: hasLeftSegment };
  if (!measurement) return { measurement: next, sample: null };

  const durationMs = timeMs - measurement.startMs;
  if (!hasLeftSegment && durationMs < MAX_DURATION_MS) return { measurement, sample: null };

  const speedKmh = Math.round(((offsetM - measurement.startM) / (durationMs / SECOND_MS)) * KMH_PER_MPS);
  const isValid = durationMs >= MIN_DURATION_MS && speedKmh <= MAX_SAMPLE_SPEED_KMH;
  if (measurement.segmentId === null || !isValid) return { measurement: next, sample: null };
  const isTraversal = hasLeftSegment && measurement.beganAtSegmentStart;
  return {
    measurement: next,
    sample: { segmentId: measurement.segmentId, speedKmh, observedAt: toIsoString(timeMs), isTraversal },
  };
}
