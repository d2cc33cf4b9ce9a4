import type { LocationFix } from '@/lib/location-fix';
import { scheduledAlertSchema } from '@/lib/smart-alerts/alert-updates';
import { estimateSchema } from '@/lib/smart-alerts/estimates';
import { recordVisits } from '@/lib/smart-alerts/history';
import {
  departurePatternSchema,
  EMPTY_HISTORY,
  learnedPlaceSchema,
  visitSchema,
  type DeparturePattern,
  type LearnedPlace,
  type TripSchedule,
} from '@/lib/smart-alerts/smart-alert-types';
import { INITIAL_TRACKER_STATE, trackerStateSchema, trackLocations } from '@/lib/smart-alerts/visit-tracker';
import { updateById } from '@/lib/update-by-id';
import type { Services } from '@/services/services';
import { useCommute } from '../commute/use-commute';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';
import { migrateAlertsV1, migrateHistoryV1, migrateTrackerV1 } from './migrations';

export const useSmartAlerts = createPersistedStore('history', {
  schemas: {
    visits: createListSchema(visitSchema),
    places: createListSchema(learnedPlaceSchema),
    patterns: createListSchema(departurePatternSchema),
  },
  initialState: EMPTY_HISTORY,
  migrations: [migrateHistoryV1],
});

/** Apart from the history, so that a batch of locations without a new visit writes only this small record. */
export const useVisitTracker = createPersistedStore('tracker', {
  schemas: trackerStateSchema.shape,
  initialState: INITIAL_TRACKER_STATE,
  migrations: [migrateTrackerV1],
});

export const useScheduledAlerts = createPersistedStore('alerts', {
  schemas: {
    estimates: createListSchema(estimateSchema),
    scheduledAlerts: createListSchema(scheduledAlertSchema),
  },
  initialState: { estimates: [], scheduledAlerts: [] },
  migrations: [migrateAlertsV1],
});

/** The history is written first: if the app dies between the two writes, the visit is reported again and merges. */
export function learnFromLocations({ clock, device }: Services, fixes: LocationFix[]): void {
  const { state, events } = trackLocations(useVisitTracker.getState(), fixes, clock.getNowMs());
  useSmartAlerts.setState((history) => recordVisits(history, events, useCommute.getState(), device.createId));
  useVisitTracker.setState(state);
}

/** Ends the current visit where the user was last seen, so the time with learning off does not count as a stay. */
export function resetVisitTracker(): void {
  const { lastFixAtMs } = useVisitTracker.getState();
  useSmartAlerts.setState(({ visits }) => ({
    visits: visits.map((visit) => ({ ...visit, leftAtMs: visit.leftAtMs ?? lastFixAtMs })),
  }));
  useVisitTracker.setState(INITIAL_TRACKER_STATE);
}

export function updateLearnedPlace(id: string, changes: Partial<LearnedPlace>): void {
  useSmartAlerts.setState(({ places }) => ({ places: updateById(places, id, changes) }));
}

export function updatePattern(id: string, changes: Partial<DeparturePattern>): void {
  useSmartAlerts.setState(({ patterns }) => ({ patterns: updateById(patterns, id, changes) }));
}

/** Ends each pause that the user can end. A time that is no longer observed becomes the user's own. */
export function resumePattern(services: Services, pattern: DeparturePattern): void {
  if (pattern.isSuspended) reschedulePattern(services, pattern, pattern);
  updatePattern(pattern.id, { isMuted: false, isLocal: false, unmuteDay: 0, resumedAtMs: services.clock.getNowMs() });
}

/** From now on the schedule is the user's, and learning never changes it. */
export function reschedulePattern({ clock }: Services, { id, origin }: DeparturePattern, schedule: TripSchedule): void {
  updatePattern(id, {
    ...schedule,
    origin: origin === 'manual' ? 'manual' : 'edited',
    confirmed: true,
    isSuspended: false,
    resumedAtMs: clock.getNowMs(),
  });
}
