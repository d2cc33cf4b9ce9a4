import type { Contributor } from '../http/caller';
import { FORECAST_MAX_AGE_MS } from '../speed-model/forecast';
import type { LiveSpeed } from '../speed-model/observations';
import type { TypicalSpeeds } from '../speed-model/typical-speeds';
import { estimateLiveSpeed } from './estimate-live-speed';
import type { StoredSample } from './plausibility';
import { addSample, removeOldMeasurements, type SpeedHistory } from './segment-history';

/** What the aggregation of one region keeps between runs. A live speed outlasts its measurements, as a forecast. */
export interface LiveTraffic {
  history: SpeedHistory;
  liveSpeeds: Map<number, LiveSpeed>;
}

export interface Upload {
  contributor: Contributor;
  samples: StoredSample[];
}

/** Updates `traffic` in place, and returns the live speeds that `uploads` renewed. */
export function applyUploads(
  { history, liveSpeeds }: LiveTraffic,
  uploads: Upload[],
  typicalSpeeds: TypicalSpeeds,
  nowMs: number,
): Map<number, LiveSpeed> {
  const sampledSegmentIds = new Set<number>();
  for (const { contributor, samples } of uploads) {
    for (const sample of samples) {
      addSample(history, contributor, sample);
      sampledSegmentIds.add(sample.segmentId);
    }
  }
  removeOldMeasurements(history, nowMs);
  for (const [segmentId, { corroboratedAtMs }] of liveSpeeds) {
    if (Math.abs(nowMs - corroboratedAtMs) >= FORECAST_MAX_AGE_MS) liveSpeeds.delete(segmentId);
  }

  const renewedSpeeds = new Map<number, LiveSpeed>();
  for (const segmentId of sampledSegmentIds) {
    const liveSpeed = estimateLiveSpeed(segmentId, history.get(segmentId) ?? [], typicalSpeeds);
    if (!liveSpeed) continue;
    liveSpeeds.set(segmentId, liveSpeed);
    renewedSpeeds.set(segmentId, liveSpeed);
  }
  return renewedSpeeds;
}
