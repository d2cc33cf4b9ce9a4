import { findNearestCity } from '@darbak/core/cities';
import { formatDuration } from '@darbak/core/duration-text';
import { floorToMinute, getLocalDay, SECOND_MS } from '@darbak/core/time';
import { t } from '@/i18n';
import { formatClockTime, formatDay } from '@/i18n/format';
import { findIftarMs, isFriday } from '@/lib/prayer/prayer-times';
import type { PreviewedTrip } from '@/lib/route/previewed-trip';
import type { ArrivalOutlook } from '@/lib/route/trip-times';

export const MAX_DAY_OFFSET = 7;

/** The last day on offer has today's weekday, so it is marked as next week's. Only Friday's name is feminine. */
export function formatTripDay(timeMs: number, nowMs: number): string {
  const weekday = formatDay(timeMs, nowMs);
  const localDay = getLocalDay(timeMs);
  if (localDay - getLocalDay(nowMs) < MAX_DAY_OFFSET) return weekday;
  return t(isFriday(localDay) ? 'route.timing.nextFriday' : 'route.timing.nextWeek', { weekday });
}

/** Names the day unless it is today. */
export function formatTripTime(timeMs: number, nowMs: number): string {
  const time = formatClockTime(timeMs);
  return getLocalDay(timeMs) === getLocalDay(nowMs) ? time : `${formatTripDay(timeMs, nowMs)} ${time}`;
}

/** An arrival for iftar is compared with the adhan, and not with the earlier time that it aims for. */
export function describeOutlook(trip: PreviewedTrip, { status, arriveByMs }: ArrivalOutlook, nowMs: number): string {
  const iftarMs = findIftarMs(findNearestCity(trip.destination), arriveByMs);
  const deadlineMs = iftarMs ?? arriveByMs;
  const deadline = t(iftarMs ? 'prayer.iftarAt' : 'route.timing.deadline', { time: formatTripTime(deadlineMs, nowMs) });
  const delayS = (floorToMinute(trip.arriveAtMs) - deadlineMs) / SECOND_MS;
  if (delayS > 0) {
    return t(iftarMs ? 'prayer.afterIftar' : 'route.timing.late', {
      deadline,
      delay: formatDuration(delayS, 'genitive'),
    });
  }
  if (status !== 'onTime') return t('route.timing.tight', { deadline });
  return t('route.timing.onTime', { deadline, time: formatClockTime(trip.arriveAtMs) });
}
