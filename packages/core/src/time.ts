export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** Weekdays count from Sunday = 0. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const WORKDAYS = [0, 1, 2, 3, 4];

/** Saudi Arabia is at UTC+3 all year. "Local" means this zone everywhere, whatever the device's setting. */
const LOCAL_UTC_OFFSET_MS = 3 * HOUR_MS;
const EPOCH_WEEKDAY = 4;

/** Returns the number of local days since 1970-01-01. */
export function getLocalDay(timeMs: number): number {
  return Math.floor((timeMs + LOCAL_UTC_OFFSET_MS) / DAY_MS);
}

export function getWeekday(localDay: number): number {
  return (localDay + EPOCH_WEEKDAY) % 7;
}

export function getMinuteOfDay(timeMs: number): number {
  return Math.floor(((timeMs + LOCAL_UTC_OFFSET_MS) % DAY_MS) / MINUTE_MS);
}

export function getTimeMs(localDay: number, minuteOfDay: number): number {
  return localDay * DAY_MS + minuteOfDay * MINUTE_MS - LOCAL_UTC_OFFSET_MS;
}

export function wrapMinuteOfDay(minute: number): number {
  return ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function floorToMinute(timeMs: number): number {
  return timeMs - (timeMs % MINUTE_MS);
}

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
