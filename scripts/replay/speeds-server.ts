import type { RegionId } from '@darbak/core/cities';
import { getTravelTimeS } from '@darbak/core/speed';
import type { SegmentTable } from '@functions/dataset/segment-table';
import { estimateLiveSpeed } from '@functions/live-speeds/estimate-live-speed';
import {
  addLiveSpeeds,
  buildProfile,
  createSlotTotals,
  listProfileSlots,
  type SlotTotals,
} from '@functions/live-speeds/profiles/learning';
import type { Measurement } from '@functions/live-speeds/segment-history';
import { NO_OBSERVATIONS, type LiveSpeed } from '@functions/speed-model/observations';
import { SpeedModel } from '@functions/speed-model/speed-model';
import { getProfileId, getSlotPosition, type SpeedProfiles } from '@functions/speed-model/speed-profiles';
import { TypicalSpeeds } from '@functions/speed-model/typical-speeds';
import type { SpeedRow } from './speeds-file';

/** A series has no map, so each road becomes a segment of average length and load in this region. */
const REGION: RegionId = 'riyadh';
const SEGMENT_LENGTH_M = 450;

export function createUniformSegments(freeFlowKmh: Uint8Array): SegmentTable {
  const createColumn = (value: number): Float32Array => new Float32Array(freeFlowKmh.length).fill(value);
  return {
    firstSegmentId: 0,
    freeFlowKmh,
    lengthM: createColumn(SEGMENT_LENGTH_M),
    turnDurationS: createColumn(0),
    morningLoad: createColumn(1),
    eveningLoad: createColumn(1),
    lat: createColumn(0),
    lng: createColumn(0),
    bearingDeg: createColumn(0),
  };
}

/** A value stands for two cars, the fewest that the server accepts. */
function createMeasurements(speedKmh: number, timeMs: number): Measurement[] {
  const durationS = getTravelTimeS(SEGMENT_LENGTH_M, speedKmh);
  const travel = { distanceM: SEGMENT_LENGTH_M, durationS, longestStopS: 0, isComplete: true };
  return ['a', 'b'].map((id) => ({ identityHash: id, addressHash: id, timeMs, speedKmh, isTraversal: true, travel }));
}

/** The server's estimation and learning for the roads of a series, with maps in place of Firestore's documents. */
export class SpeedsServer {
  private readonly segments: SegmentTable;
  private readonly liveSpeeds = new Map<number, LiveSpeed>();
  private readonly totalsBySlot = new Map<number, SlotTotals>();
  private readonly profiles: SpeedProfiles = new Map();
  private openSlot: number | null = null;

  constructor(freeFlowKmh: Uint8Array) {
    this.segments = createUniformSegments(freeFlowKmh);
  }

  /** The model holds the rows that were added so far, and must be read before the next one is added. */
  createModel(timeMs: number): SpeedModel {
    const observations = { ...NO_OBSERVATIONS, liveSpeedsBySegment: this.liveSpeeds, profiles: this.profiles };
    return new SpeedModel(this.segments, observations, REGION, timeMs);
  }

  addRow({ timeMs, speedsKmh }: SpeedRow): void {
    const slot = Math.floor(getSlotPosition(timeMs));
    if (this.openSlot !== null && this.openSlot !== slot) this.updateProfile(this.openSlot);
    this.openSlot = slot;

    const typicalSpeeds = new TypicalSpeeds(this.segments, REGION, timeMs, this.profiles);
    const renewedSpeeds = new Map<number, LiveSpeed>();
    speedsKmh.forEach((speedKmh, road) => {
      const liveSpeed = speedKmh && estimateLiveSpeed(road, createMeasurements(speedKmh, timeMs), typicalSpeeds);
      if (!liveSpeed) return;
      renewedSpeeds.set(road, liveSpeed);
      this.liveSpeeds.set(road, liveSpeed);
    });

    const totals = this.totalsBySlot.get(slot) ?? createSlotTotals(speedsKmh.length);
    addLiveSpeeds(totals, this.segments, renewedSpeeds);
    this.totalsBySlot.set(slot, totals);
  }

  private updateProfile(slot: number): void {
    const days = listProfileSlots(slot, -1).flatMap((daySlot) => this.totalsBySlot.get(daySlot) ?? []);
    if (days.length > 0) this.profiles.set(getProfileId(slot), buildProfile(days, this.segments.lat.length));
  }
}
