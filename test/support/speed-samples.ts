import type { SpeedSample, Travel } from '@darbak/core/api/traffic';
import { getTravelTimeS } from '@darbak/core/speed';
import { toIsoString } from '@darbak/core/time';
import { submitSpeedSamples } from '@functions/live-speeds/speed-batches';
import { COMMUTE, context, createGuest, SEGMENT_ID } from './emulator';

/** Returns a drive along the whole of `SEGMENT_ID` without a stop. */
export function createTravel(speedKmh: number): Travel {
  const { lengthM, firstSegmentId } = context.getDataset().getSegments('riyadh');
  const distanceM = lengthM[SEGMENT_ID - firstSegmentId];
  return { distanceM, durationS: getTravelTimeS(distanceM, speedKmh), longestStopS: 0, isComplete: true };
}

export function sendSample({ speedKmh = 10, ...fields }: Partial<SpeedSample>, driver = createGuest()) {
  const observedAt = toIsoString(context.getNowMs());
  const sample = { segmentId: SEGMENT_ID, speedKmh, observedAt, isTraversal: true, travel: createTravel(speedKmh) };
  return submitSpeedSamples(context, driver, {
    datasetVersion: COMMUTE.datasetVersion,
    samples: [{ ...sample, ...fields }],
  });
}
