import { isRamadan } from '@darbak/core/calendar';
import { getDistanceM } from '@darbak/core/geo';
import { DAY_MS, getLocalDay, MINUTE_MS } from '@darbak/core/time';
import type { CommutePlaces } from '../commute/commute-places';
import { suggestLabels } from './labels';
import { updatePatterns } from './pattern-learning';
import { addVisit } from './places';
import type { SmartAlertHistory, Visit } from './smart-alert-types';
import type { VisitEvent } from './visit-tracker';

const VISIT_RETENTION_MS = 90 * DAY_MS;
/** A date removes old visits only once this many visits have reached it, so that a wrong clock erases nothing. */
const CORROBORATING_VISIT_COUNT = 10;
/** Bounds the stored size for a courier, who makes dozens of stops a day. */
const MAX_VISIT_COUNT = 2000;
/** A visit that resumes this soon and this near was interrupted by wrong locations, not by a trip. */
const MAX_INTERRUPTION_MS = 10 * MINUTE_MS;
const MAX_INTERRUPTION_DISTANCE_M = 200;

function removeOldVisits(visits: Visit[], nowMs: number): Visit[] {
  return visits.filter(({ arrivedAtMs }) => arrivedAtMs > nowMs - VISIT_RETENTION_MS).slice(-MAX_VISIT_COUNT);
}

/** Removes old visits, and past reminders with their places. Returns `history` itself when nothing has expired. */
export function pruneHistory(history: SmartAlertHistory, nowMs: number): SmartAlertHistory {
  const visits = removeOldVisits(history.visits, nowMs);
  const patterns = history.patterns.filter(
    ({ reminderDay }) => reminderDay === null || reminderDay >= getLocalDay(nowMs),
  );
  if (visits.length === history.visits.length && patterns.length === history.patterns.length) return history;
  const usedIds = patterns.flatMap(({ fromPlaceId, toPlaceId }) => [fromPlaceId, toPlaceId]);
  return { visits, patterns, places: history.places.filter(({ id, isPicked }) => !isPicked || usedIds.includes(id)) };
}

/** Patterns are otherwise updated by a visit, and the user may stay at home from Ramadan until the first workday. */
export function endRamadanRoutines(
  history: SmartAlertHistory,
  nowMs: number,
  createId: () => string,
): SmartAlertHistory {
  const lastVisit = history.visits.at(-1);
  if (!lastVisit || !isRamadan(getLocalDay(lastVisit.arrivedAtMs)) || isRamadan(getLocalDay(nowMs))) return history;
  if (!history.patterns.some(({ isActive, season }) => isActive && season === 'ramadan')) return history;
  return { ...history, patterns: updatePatterns(history, [], createId, nowMs) };
}

function continuesVisit(visit: Visit, event: VisitEvent): boolean {
  if (getDistanceM(visit, event) > MAX_INTERRUPTION_DISTANCE_M) return visit.arrivedAtMs === event.arrivedAtMs;
  return visit.leftAtMs === null || event.arrivedAtMs - visit.leftAtMs <= MAX_INTERRUPTION_MS;
}

function recordVisit(history: SmartAlertHistory, event: VisitEvent, createId: () => string): SmartAlertHistory {
  const { trail, ...visit } = event;
  const { arrivedAtMs, leftAtMs, drift } = visit;
  const lastVisit = history.visits.at(-1);
  if (lastVisit && continuesVisit(lastVisit, event)) {
    return { ...history, visits: [...history.visits.slice(0, -1), { ...lastVisit, leftAtMs, drift }] };
  }

  const recentTimesMs = history.visits.slice(-CORROBORATING_VISIT_COUNT).map((visit) => visit.arrivedAtMs);
  const visits = removeOldVisits(history.visits, Math.min(arrivedAtMs, ...recentTimesMs));
  const updated = addVisit({ ...history, visits }, { ...visit, placeId: null }, createId);
  return { ...updated, patterns: updatePatterns(updated, trail, createId) };
}

export function recordVisits(
  history: SmartAlertHistory,
  events: VisitEvent[],
  addresses: CommutePlaces,
  createId: () => string,
): SmartAlertHistory {
  if (events.length === 0) return history;
  const updated = events.reduce((current, event) => recordVisit(current, event, createId), history);
  return { ...updated, places: suggestLabels(updated, addresses) };
}
