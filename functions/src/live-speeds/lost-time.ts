import type { Travel } from '@darbak/core/api/traffic';
import { getTravelTimeS, KMH_PER_MPS } from '@darbak/core/speed';
import { clamp } from 'es-toolkit';
import type { Measurement } from './segment-history';

/** The time that one car lost on a segment against free flow, by cause. */
export interface LostTime {
  timeMs: number;
  /** The share of the segment's length that the car drove. */
  coverage: number;
  /** Lost to one red phase. Null when the car is still on the segment, or stopped for longer than a signal holds it. */
  waitS: number | null;
  /** Lost to slow driving and further stops. Negative above the free-flow speed. */
  delayS: number;
}

/** A stop up to this long is stop-and-go traffic, unless it explains most of the lost time. */
const MAX_STOP_AND_GO_STOP_S = 60;
const MAX_SIGNAL_WAIT_S = 150;
/** What braking and accelerating add to a stop. */
const STOP_OVERHEAD_S = 5;

const VERSION_1_MAX_DURATION_S = 45;
const VERSION_1_MIN_MOVING_KMH = 4;

/** A sample of version 1 stands for the distance that its 45 s cover, and not for its whole segment. */
function inferTravel({ speedKmh, isTraversal }: Measurement, lengthM: number): Travel {
  const isStopped = speedKmh < VERSION_1_MIN_MOVING_KMH;
  const traversalS = getTravelTimeS(lengthM, speedKmh);
  const durationS = isTraversal && !isStopped ? traversalS : Math.min(traversalS, VERSION_1_MAX_DURATION_S);
  return {
    distanceM: (speedKmh / KMH_PER_MPS) * durationS,
    durationS,
    longestStopS: isStopped ? durationS : 0,
    isComplete: durationS === traversalS,
  };
}

/** Returns null for a car that drove too little of the segment, or that is still on it and may yet meet a queue. */
export function getLostTime(measurement: Measurement, lengthM: number, freeFlowS: number): LostTime | null {
  const { distanceM, durationS, longestStopS, isComplete } = measurement.travel ?? inferTravel(measurement, lengthM);
  if (durationS < (isComplete ? freeFlowS / 2 : freeFlowS)) return null;
  const coverage = Math.min(1, distanceM / lengthM);
  const lostS = durationS - coverage * freeFlowS;
  const isSignalStop = longestStopS > Math.min(lostS / 2, MAX_STOP_AND_GO_STOP_S);
  const stopS = isSignalStop ? clamp(lostS, 0, longestStopS + STOP_OVERHEAD_S) : 0;
  return {
    timeMs: measurement.timeMs,
    coverage,
    waitS: isComplete && stopS <= MAX_SIGNAL_WAIT_S ? stopS : null,
    // A longer stop may be a blocked road while it lasts. Once the car has left, it says nothing about the next car.
    delayS: lostS - (isComplete ? stopS : Math.min(stopS, MAX_SIGNAL_WAIT_S)),
  };
}
