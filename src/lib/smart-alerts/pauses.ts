import { getDistanceM } from '@darbak/core/geo';
import { getLocalDay } from '@darbak/core/time';
import { range } from 'es-toolkit';
import { isReminder, type SmartAlertTrip } from './patterns';
import { isNearPlace } from './places';
import { isOutOfSeason } from './ramadan';
import { wasObserved } from './routine-days';
import { getScheduledTimeMs, isScheduledOn } from './schedule';
import type { DeparturePattern, Visit } from './smart-alert-types';
import { getKnownPosition, type TrackerState } from './visit-tracker';

export type PauseReason = 'muted' | 'routineEnded' | 'outOfTown' | 'missedDays';
export type SkipReason = 'mutedForNow' | 'ramadan';

const OUT_OF_TOWN_DISTANCE_M = 120_000;
const MISSED_DAYS_TO_PAUSE = 2;
/** Covers two missed days of a weekly trip, with a holiday between them. */
const CHECKED_DAY_COUNT = 28;

function countMissedDays({ pattern, from, to }: SmartAlertTrip, visits: Visit[], untilMs: number): number {
  if (pattern.lastTripAtMs === null) return 0;
  const lastActiveDay = getLocalDay(Math.max(pattern.lastTripAtMs, pattern.resumedAtMs));
  const days = range(getLocalDay(untilMs) - CHECKED_DAY_COUNT, getLocalDay(untilMs) + 1).filter(
    (localDay) => localDay > lastActiveDay && localDay >= pattern.unmuteDay && isScheduledOn(pattern, localDay),
  );
  if (days.length === 0) return 0;
  const endVisits = visits.filter((visit) => isNearPlace(from, visit) || isNearPlace(to, visit));
  return days.filter((localDay) => wasObserved(endVisits, getScheduledTimeMs(pattern, localDay), untilMs)).length;
}

/** Returns why `trip` sends no alerts at `nowMs`, or null. Missed days never pause a hand-added trip. */
export function getPauseReason(
  trip: SmartAlertTrip,
  { visits, tracker }: { visits: Visit[]; tracker: TrackerState },
  nowMs: number,
): PauseReason | null {
  const { pattern, from } = trip;
  if (isReminder(pattern)) return null;
  if (pattern.isMuted) return 'muted';
  if (pattern.isSuspended) return 'routineEnded';
  const position = getKnownPosition(tracker, nowMs);
  if (position && getDistanceM(position, from) > OUT_OF_TOWN_DISTANCE_M) return 'outOfTown';
  if (pattern.origin === 'manual') return null;
  // `lastFixAtMs` is 0 while learning is off, when no departure could end a pause.
  const observedUntilMs = position ? nowMs : Math.min(nowMs, tracker.lastFixAtMs);
  return countMissedDays(trip, visits, observedUntilMs) >= MISSED_DAYS_TO_PAUSE ? 'missedDays' : null;
}

/** Returns why `pattern` sends no alert on `localDay` in particular, or null. */
export function getSkipReason(pattern: DeparturePattern, localDay: number, tracker: TrackerState): SkipReason | null {
  if (localDay < pattern.unmuteDay) return 'mutedForNow';
  // While learning is off, no departure could show the time of the new season.
  return tracker.lastFixAtMs > 0 && isOutOfSeason(pattern, localDay) ? 'ramadan' : null;
}
