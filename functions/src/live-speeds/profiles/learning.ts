import { clamp, median } from 'es-toolkit';
import type { SegmentTable } from '../../dataset/segment-table';
import { getDayType, isRepresentativeDay } from '../../speed-model/day-types';
import type { LiveSpeed } from '../../speed-model/observations';
import { getSlotDay, SLOTS_PER_DAY, type SpeedProfile } from '../../speed-model/speed-profiles';

/** Sums over the live speeds of one slot, by segment index. Paces add up as travel times do; speeds would not. */
export type SlotTotals = Record<'count' | 'hoursPerKm' | 'waitS', Float32Array>;

const PROFILE_DAY_COUNT = 20;
/** Reaches the previous year's Ramadan and summer. */
const MAX_PROFILE_SPAN_DAYS = 400;
const MAX_BYTE = 0xff;

export function createSlotTotals(segmentCount: number): SlotTotals {
  return {
    count: new Float32Array(segmentCount),
    hoursPerKm: new Float32Array(segmentCount),
    waitS: new Float32Array(segmentCount),
  };
}

export function addLiveSpeeds(totals: SlotTotals, segments: SegmentTable, liveSpeeds: Map<number, LiveSpeed>): void {
  for (const [segmentId, { speedKmh, extraWaitS = 0 }] of liveSpeeds) {
    const index = segmentId - segments.firstSegmentId;
    totals.count[index] += 1;
    totals.hoursPerKm[index] += 1 / Math.max(1, speedKmh);
    totals.waitS[index] += segments.turnDurationS[index] + extraWaitS;
  }
}

/**
 * Returns the slots that share a profile with `slot`, starting with `slot` itself: earlier ones for a `direction` of
 * -1, and later ones for 1. Returns none for a slot of a holiday.
 */
export function listProfileSlots(slot: number, direction: -1 | 1): number[] {
  const firstDay = getSlotDay(slot);
  if (!isRepresentativeDay(firstDay)) return [];
  const slots: number[] = [];
  for (let dayCount = 0; dayCount <= MAX_PROFILE_SPAN_DAYS && slots.length < PROFILE_DAY_COUNT; dayCount++) {
    const day = firstDay + direction * dayCount;
    if (isRepresentativeDay(day) && getDayType(day) === getDayType(firstDay)) {
      slots.push(slot + direction * dayCount * SLOTS_PER_DAY);
    }
  }
  return slots;
}

/** Takes each segment's median over the days that measured it, so an unreported incident does not move it. */
export function buildProfile(days: SlotTotals[], segmentCount: number): SpeedProfile {
  const profile: SpeedProfile = {
    speedKmh: new Uint8Array(segmentCount),
    waitS: new Uint8Array(segmentCount),
    dayCount: new Uint8Array(segmentCount),
  };
  for (let index = 0; index < segmentCount; index++) {
    const measuredDays = days.filter(({ count }) => count[index] > 0);
    if (measuredDays.length === 0) continue;
    const getMedian = (getValue: (day: SlotTotals) => number): number =>
      clamp(Math.round(median(measuredDays.map(getValue))), 0, MAX_BYTE);
    profile.speedKmh[index] = getMedian(({ count, hoursPerKm }) => count[index] / hoursPerKm[index]);
    profile.waitS[index] = getMedian(({ count, waitS }) => waitS[index] / count[index]);
    profile.dayCount[index] = measuredDays.length;
  }
  return profile;
}
