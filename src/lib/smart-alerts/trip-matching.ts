import { getLocalDay, getWeekday, MINUTE_MS } from '@darbak/core/time';
import type { Departure } from './departures';
import type { SmartAlertTrip } from './patterns';
import { isNearPlace } from './places';
import type { Routine } from './routines';
import { getActualTimeMs, getMinuteDifference, getScheduledTimeMs, SCHEDULE_TOLERANCE_MINUTES } from './schedule';
import type { DeparturePattern } from './smart-alert-types';

/** A routine within this of a pattern's observed time is that pattern, with its time drifted. */
const MAX_DRIFT_MINUTES = 30;

/** Compares positions and not ids, because the user does not park on the point that they picked. */
export function hasSameEnds({ from, to }: Pick<SmartAlertTrip, 'from' | 'to'>, departure: Departure): boolean {
  return isNearPlace(from, departure.from) && isNearPlace(to, departure.to);
}

export function hasObservedTime({ samples, observedMinuteOfDay }: DeparturePattern, routine: Routine): boolean {
  return samples > 0 && Math.abs(getMinuteDifference(observedMinuteOfDay, routine.minuteOfDay)) <= MAX_DRIFT_MINUTES;
}

export function isScheduledDeparture(trip: SmartAlertTrip, departure: Departure): boolean {
  const { pattern } = trip;
  const timeMs = getActualTimeMs(pattern, departure);
  const isOnTime = (localDay: number): boolean =>
    pattern.weekdays.includes(getWeekday(localDay)) &&
    Math.abs(getScheduledTimeMs(pattern, localDay) - timeMs) <= SCHEDULE_TOLERANCE_MINUTES * MINUTE_MS;
  return hasSameEnds(trip, departure) && [-1, 0, 1].some((dayOffset) => isOnTime(getLocalDay(timeMs) + dayOffset));
}

/**
 * True when `trip`, which the user has scheduled, replaces `routine`. A hand-added trip must match half of the
 * departures, so that one for Thursday alone does not hide the rest of the week.
 */
export function replacesRoutine(trip: SmartAlertTrip, routine: Routine): boolean {
  const departures = routine.departures.filter((departure) => hasSameEnds(trip, departure));
  if (departures.length === 0) return false;
  const scheduledCount = departures.filter((departure) => isScheduledDeparture(trip, departure)).length;
  const minCount = trip.pattern.origin === 'manual' ? routine.departures.length / 2 : 1;
  return hasObservedTime(trip.pattern, routine) || scheduledCount >= minCount;
}
