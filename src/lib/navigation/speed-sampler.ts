import { MAX_SAMPLE_SPEED_KMH, MAX_SAMPLES_PER_BATCH, type SpeedSample } from '@darbak/core/api/traffic';
import { findFloorIndex, listProjections } from '@darbak/core/path';
import { getSpeedKmh } from '@darbak/core/speed';
import { MINUTE_MS, SECOND_MS, toIsoString } from '@darbak/core/time';
import { round } from 'es-toolkit';
import type { Guidance } from './guidance';
import type { NavigationState } from './navigation-state';

type Progress = Pick<NavigationState, 'match' | 'recentFixes' | 'speedMps' | 'travelledM' | 'deviatedAtMs'>;

interface Position {
  offsetM: number;
  timeMs: number;
}

/** The car's way along one segment, from `start` to the latest position on it. */
interface Measurement {
  segmentId: number;
  start: Position;
  end: Position;
  longestStopMs: number;
  hasEntry: boolean;
  hasExit: boolean;
}

/** No span that comes this close to either end of a trip is measured, so samples do not reveal those ends. */
const PRIVATE_DISTANCE_M = 500;
const UPLOAD_INTERVAL_MS = MINUTE_MS;
const MIN_DURATION_MS = SECOND_MS;
/** A car that has been on a segment for this long reports before it leaves, so that a new queue is seen early. */
const MIN_UNFINISHED_DURATION_MS = 20 * SECOND_MS;

const MAX_STOPPED_SPEED_MPS = 1;
const MAX_LOCATION_INTERVAL_MS = 5 * SECOND_MS;
/** A stop ends only this far on, so that neither drift nor creeping forward splits it. */
const STOP_LENGTH_M = 15;
/** A car that stays farther than this from the route is at a fuel station or on a parallel road. */
const MAX_LATERAL_DISTANCE_M = 15;
const MAX_LATERAL_DURATION_MS = 4 * SECOND_MS;
const PROJECTION_WINDOW_M = 50;
/** Over a longer step between two locations, the car may have taken another way. */
const MAX_STEP_M = 250;

function toSample(measurement: Measurement, clockOffsetMs: number): SpeedSample {
  const { segmentId, start, end, longestStopMs, hasEntry, hasExit } = measurement;
  const distanceM = Math.max(0, Math.round(end.offsetM - start.offsetM));
  const durationS = round((end.timeMs - start.timeMs) / SECOND_MS, 1);
  return {
    segmentId,
    speedKmh: Math.round(getSpeedKmh(distanceM, durationS)),
    observedAt: toIsoString(end.timeMs + clockOffsetMs),
    isTraversal: hasEntry && hasExit,
    travel: { distanceM, durationS, longestStopS: Math.floor(longestStopMs / SECOND_MS), isComplete: hasExit },
  };
}

function isOnCarriageway({ path }: Guidance, { match: { offsetM }, recentFixes }: Progress): boolean {
  const lastFix = recentFixes.at(-1);
  if (!lastFix) return false;
  const projections = listProjections(path, lastFix, offsetM - PROJECTION_WINDOW_M, offsetM + PROJECTION_WINDOW_M);
  return projections.some(({ distanceM }) => distanceM <= MAX_LATERAL_DISTANCE_M);
}

/** Returns null for a span that has no segment or is private. */
function getSharedSegmentId(guidance: Guidance, spanIndex: number, { match, travelledM }: Progress): number | null {
  const { segmentId, endM } = guidance.spans[spanIndex];
  const distanceBeforeM = travelledM - (match.offsetM - guidance.spanStartsM[spanIndex]);
  return Math.min(distanceBeforeM, guidance.path.lengthM - endM) >= PRIVATE_DISTANCE_M ? segmentId : null;
}

/** Measures one trip's travel time on each traffic segment, and groups the samples into one batch a minute. */
export class SpeedSampler {
  private path: Guidance['path'] | null = null;
  /** The farthest position so far, with the time of the latest location. */
  private position: Position | null = null;
  private stopStart: Position | null = null;
  private leftCarriagewayAtMs: number | null = null;
  private current: Measurement | null = null;
  private finished: Measurement[] = [];
  private batchedAtMs = -Infinity;

  /** Call this after each location. */
  recordProgress(guidance: Guidance, progress: Progress): void {
    const { offsetM, timeMs } = progress.match;
    const previous = guidance.path === this.path ? this.position : null;
    this.path = guidance.path;
    this.leftCarriagewayAtMs = isOnCarriageway(guidance, progress) ? null : (this.leftCarriagewayAtMs ?? timeMs);
    const isBesideRoad = timeMs - (this.leftCarriagewayAtMs ?? timeMs) >= MAX_LATERAL_DURATION_MS;

    if (progress.recentFixes.length === 0 || progress.deviatedAtMs !== null || isBesideRoad) {
      this.position = null;
      this.current = null;
    } else if (!previous || Math.abs(offsetM - previous.offsetM) > MAX_STEP_M) {
      this.position = { offsetM, timeMs };
      this.stopStart = null;
      const spanIndex = findFloorIndex(guidance.spanStartsM, offsetM);
      this.startMeasurement(getSharedSegmentId(guidance, spanIndex, progress), this.position, false);
    } else if (timeMs > previous.timeMs) {
      this.position = { offsetM: Math.max(offsetM, previous.offsetM), timeMs };
      this.crossSpanStarts(guidance, progress, previous, this.position);
      this.extendMeasurement(previous, this.position, progress.speedMps);
    }
  }

  /** Returns the samples to upload now, or none. `clockOffsetMs` converts the locations' times to the server's. */
  takeBatch(nowMs: number, clockOffsetMs = 0): SpeedSample[] {
    if (nowMs - this.batchedAtMs < UPLOAD_INTERVAL_MS) return [];
    const samples = [...this.finished, ...(this.current ? [this.current] : [])]
      .filter(({ start, end, hasExit }) => {
        const minDurationMs = hasExit ? MIN_DURATION_MS : MIN_UNFINISHED_DURATION_MS;
        return end.timeMs - start.timeMs >= minDurationMs && (hasExit || end.timeMs > this.batchedAtMs);
      })
      .map((measurement) => toSample(measurement, clockOffsetMs))
      .filter(({ speedKmh }) => speedKmh <= MAX_SAMPLE_SPEED_KMH);
    this.finished = [];
    if (samples.length > 0) this.batchedAtMs = nowMs;
    return samples.slice(-MAX_SAMPLES_PER_BATCH);
  }

  private startMeasurement(segmentId: number | null, start: Position, hasEntry: boolean): void {
    this.current =
      segmentId === null ? null : { segmentId, start, end: start, longestStopMs: 0, hasEntry, hasExit: false };
  }

  /** Ends and starts measurements at the interpolated time of each segment boundary between `from` and `to`. */
  private crossSpanStarts(guidance: Guidance, progress: Progress, from: Position, to: Position): void {
    const { spanStartsM } = guidance;
    for (let index = findFloorIndex(spanStartsM, from.offsetM) + 1; spanStartsM[index] <= to.offsetM; index++) {
      const segmentId = getSharedSegmentId(guidance, index, progress);
      if (segmentId === this.current?.segmentId) continue;
      const fraction = (spanStartsM[index] - from.offsetM) / (to.offsetM - from.offsetM);
      const boundary = { offsetM: spanStartsM[index], timeMs: from.timeMs + (to.timeMs - from.timeMs) * fraction };
      this.extendMeasurement(from, boundary, progress.speedMps);
      if (this.current) this.finished.push({ ...this.current, hasExit: true });
      this.startMeasurement(segmentId, boundary, true);
    }
  }

  private extendMeasurement(from: Position, to: Position, speedMps: number | null): void {
    // A stationary phone may send no locations, and then only the mean speed of the step shows the stop.
    const stepMs = to.timeMs - from.timeMs;
    const meanSpeedMps = ((to.offsetM - from.offsetM) * SECOND_MS) / stepMs;
    const stepSpeedMps = stepMs > MAX_LOCATION_INTERVAL_MS ? meanSpeedMps : (speedMps ?? meanSpeedMps);
    if (stepSpeedMps < MAX_STOPPED_SPEED_MPS) this.stopStart ??= from;
    else if (this.stopStart && to.offsetM - this.stopStart.offsetM > STOP_LENGTH_M) this.stopStart = null;

    if (!this.current) return;
    const stopMs = this.stopStart ? to.timeMs - Math.max(this.stopStart.timeMs, this.current.start.timeMs) : 0;
    this.current = { ...this.current, end: to, longestStopMs: Math.max(this.current.longestStopMs, stopMs) };
  }
}
