import { getSpeedKmh, getTravelTimeS } from '@darbak/core/speed';
import { MINUTE_MS } from '@darbak/core/time';
import { meanBy, median, round } from 'es-toolkit';
import { interpolateValues } from '../interpolate';
import type { LiveSpeed } from '../speed-model/observations';
import type { TypicalSpeeds } from '../speed-model/typical-speeds';
import { getLostTime, type LostTime } from './lost-time';
import type { Measurement } from './segment-history';

const MAX_MEASUREMENT_GAP_MS = 5 * MINUTE_MS;
/** The red phase of a four-phase signal, unless two cars measured a longer one. */
const MIN_RED_PHASE_S = 90;
/** The mean wait at a signal without a standing queue, as a share of its red phase. */
const UNSATURATED_WAIT_SHARE = 0.2;
/** This many of a segment's cars may meet a whole red phase by chance. */
const FULL_PHASE_CAR_COUNT = 2;
/** The weight of the typical wait in the mean, as a number of cars. */
const TYPICAL_WAIT_WEIGHT = 0.5;

/**
 * Congestion changes within minutes, so its delay is the median of the three latest cars: that follows a change after
 * two cars and ignores any one outlier. The typical delay takes the place of a missing third.
 */
function estimateDelayS([newest, second, third]: LostTime[], typicalDelayS: number): number {
  const isThirdRecent = third !== undefined && second.timeMs - third.timeMs <= MAX_MEASUREMENT_GAP_MS;
  const cars = [newest, second, isThirdRecent ? third : { delayS: typicalDelayS, coverage: 1 }];
  const getMedianS = (undrivenDelayS: number): number =>
    median(cars.map(({ delayS, coverage }) => delayS + (1 - coverage) * undrivenDelayS));
  // The part that a car has not driven is assumed no slower than the delays that were really measured, so a few slow
  // metres are never scaled up to the whole segment.
  return getMedianS(getMedianS(0));
}

/** One car's wait depends on the phase that it meets, so waits are averaged over every car. */
function estimateWait(cars: LostTime[], typicalWaitS: number): { ordinaryS: number; queueS: number } {
  const waitsS = cars.flatMap(({ waitS }) => waitS ?? []).sort((a, b) => b - a);
  if (waitsS.length < 2) return { ordinaryS: typicalWaitS, queueS: 0 };

  const corroboratedMaxS = Math.max(waitsS[1], typicalWaitS);
  const meanS = meanBy(waitsS, (waitS) => Math.min(waitS, corroboratedMaxS));
  const redPhaseS = Math.max(MIN_RED_PHASE_S, corroboratedMaxS);
  const maxOrdinaryS = redPhaseS * interpolateValues(UNSATURATED_WAIT_SHARE, 1, FULL_PHASE_CAR_COUNT / waitsS.length);
  const queueS = Math.max(0, meanS - maxOrdinaryS);
  const measuredShare = waitsS.length / (waitsS.length + TYPICAL_WAIT_WEIGHT);
  return { ordinaryS: interpolateValues(typicalWaitS, meanS - queueS, measuredShare), queueS };
}

/** `measurements` are of independent contributors, newest first. Returns null unless two of them are usable. */
export function estimateLiveSpeed(
  segmentId: number,
  measurements: Measurement[],
  typicalSpeeds: TypicalSpeeds,
): LiveSpeed | null {
  const { segments } = typicalSpeeds;
  const index = segmentId - segments.firstSegmentId;
  const lengthM = segments.lengthM[index];
  const freeFlowS = getTravelTimeS(lengthM, segments.freeFlowKmh[index]);
  const cars = measurements.flatMap((measurement) => getLostTime(measurement, lengthM, freeFlowS) ?? []);
  if (cars.length < 2) return null;

  const delayS = estimateDelayS(cars, getTravelTimeS(lengthM, typicalSpeeds.getSpeedKmh(index)) - freeFlowS);
  const { ordinaryS, queueS } = estimateWait(cars, segments.turnDurationS[index] + typicalSpeeds.getExtraWaitS(index));
  const drivingS = Math.max(freeFlowS, freeFlowS + delayS + queueS);
  return {
    speedKmh: round(getSpeedKmh(lengthM, drivingS), 1),
    extraWaitS: Math.round(ordinaryS - segments.turnDurationS[index]),
    corroboratedAtMs: cars[1].timeMs,
  };
}
