import { getLocalDay, getMinuteOfDay, MINUTES_PER_DAY } from '@darbak/core/time';
import { getDayType } from './day-types';

/** What was learned about a region's segments for one half hour of one type of day, in the order of its segments. */
export type SpeedProfile = Record<'speedKmh' | 'waitS' | 'dayCount', Uint8Array>;

/** By `getProfileId`. */
export type SpeedProfiles = Map<string, SpeedProfile>;

const SLOT_MINUTES = 30;
export const SLOTS_PER_DAY = MINUTES_PER_DAY / SLOT_MINUTES;

/** A median needs three days to ignore one incident. With more days than are listed, the weight is 1. */
const WEIGHTS_BY_DAY_COUNT = [0, 0, 0, 0.5, 0.75];

/** A slot is a half hour, counted from local midnight of 1970-01-01. Returns a fractional number of slots. */
export function getSlotPosition(timeMs: number): number {
  return getLocalDay(timeMs) * SLOTS_PER_DAY + getMinuteOfDay(timeMs) / SLOT_MINUTES;
}

export function getSlotDay(slot: number): number {
  return Math.floor(slot / SLOTS_PER_DAY);
}

export function getProfileId(slot: number): string {
  return `${getDayType(getSlotDay(slot))}-${slot % SLOTS_PER_DAY}`;
}

/** Returns how far a value that was learned from `dayCount` days replaces the modelled one, from 0 to 1. */
export function getLearnedWeight(dayCount: number): number {
  return dayCount < WEIGHTS_BY_DAY_COUNT.length ? WEIGHTS_BY_DAY_COUNT[dayCount] : 1;
}
