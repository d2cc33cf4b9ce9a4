import type { RegionId } from '@darbak/core/cities';
import type { SegmentTable } from '../dataset/segment-table';
import {
  getLearnedWeight,
  getProfileId,
  getSlotPosition,
  type SpeedProfile,
  type SpeedProfiles,
} from './speed-profiles';
import { getSlowdown, getTypicalCongestion, LOCAL_STREET_LOAD, type Congestion } from './typical-congestion';

/** One region's typical traffic at one time: learned where there is evidence, and modelled elsewhere. */
export class TypicalSpeeds {
  readonly localSlowdown: number;
  private readonly congestion: Congestion;
  /** The profiles of the two slots whose midpoints enclose the time, with their shares of the interpolation. */
  private readonly profileShares: { profile: SpeedProfile; share: number }[];

  constructor(
    readonly segments: SegmentTable,
    region: RegionId,
    timeMs: number,
    profiles: SpeedProfiles,
  ) {
    this.congestion = getTypicalCongestion(region, timeMs);
    this.localSlowdown = getSlowdown(this.congestion, LOCAL_STREET_LOAD, LOCAL_STREET_LOAD);
    const position = getSlotPosition(timeMs) - 0.5;
    this.profileShares = [Math.floor(position), Math.floor(position) + 1].flatMap((slot) => {
      const profile = profiles.get(getProfileId(slot));
      return profile ? { profile, share: 1 - Math.abs(position - slot) } : [];
    });
  }

  /** `index` is the segment's index in `segments`. See `LiveSpeed` for the meaning of the result. */
  getSpeedKmh(index: number): number {
    const { freeFlowKmh, morningLoad, eveningLoad } = this.segments;
    const modelledKmh = freeFlowKmh[index] / getSlowdown(this.congestion, morningLoad[index], eveningLoad[index]);
    let speedKmh = modelledKmh;
    for (const { profile, share } of this.profileShares) {
      speedKmh += share * getLearnedWeight(profile.dayCount[index]) * (profile.speedKmh[index] - modelledKmh);
    }
    return speedKmh;
  }

  getExtraWaitS(index: number): number {
    let extraWaitS = 0;
    for (const { profile, share } of this.profileShares) {
      const learnedS = profile.waitS[index] - this.segments.turnDurationS[index];
      extraWaitS += share * getLearnedWeight(profile.dayCount[index]) * learnedS;
    }
    return extraWaitS;
  }
}
