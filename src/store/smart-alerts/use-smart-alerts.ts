import { z } from 'zod';
import type { LocationFix } from '@/lib/location-fix';
import { estimateSchema } from '@/lib/smart-alerts/estimates';
import { recordVisits, removeOldVisits } from '@/lib/smart-alerts/history';
import {
  departurePatternSchema,
  EMPTY_HISTORY,
  learnedPlaceSchema,
  visitSchema,
  type DeparturePattern,
  type LearnedPlace,
} from '@/lib/smart-alerts/smart-alert-types';
import { INITIAL_TRACKER_STATE, trackerStateSchema, trackLocations } from '@/lib/smart-alerts/visit-tracker';
import { updateById } from '@/lib/update-by-id';
import type { Services } from '@/services/services';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

export const useSmartAlerts = createPersistedStore('history', {
  schemas: {
    visits: createListSchema(visitSchema),
    places: createListSchema(learnedPlaceSchema),
    patterns: createListSchema(departurePatternSchema),
  },
  initialState: EMPTY_HISTORY,
});

/** Apart from the history, so that a batch of locations without a new visit writes only this small record. */
export const useVisitTracker = createPersistedStore('tracker', {
  schemas: trackerStateSchema.shape,
  initialState: INITIAL_TRACKER_STATE,
});

const scheduledAlertSchema = z.object({
  id: z.string(),
  fireAtMs: z.number(),
  text: z.string(),
  /** True once the clock has been past `fireAtMs`, after which the system no longer holds the notification. */
  hasFired: z.boolean().default(false),
});
export type ScheduledAlert = z.infer<typeof scheduledAlertSchema>;

export const useScheduledAlerts = createPersistedStore('alerts', {
  schemas: { estimates: createListSchema(estimateSchema), scheduledAlerts: createListSchema(scheduledAlertSchema) },
  initialState: { estimates: [], scheduledAlerts: [] },
});

/** The history is written first: if the app dies between the two writes, the visit is reported again and merges. */
export function learnFromLocations({ clock, device }: Services, fixes: LocationFix[]): void {
  const { state, events } = trackLocations(useVisitTracker.getState(), fixes, clock.getNowMs());
  useSmartAlerts.setState((history) => recordVisits(history, events, device.createId));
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

/** A visit expires only when the server's clock agrees, because the phone's date can be wrong. */
export function removeExpiredVisits({ api, clock }: Services): void {
  const { visits } = useSmartAlerts.getState();
  const keptVisits = removeOldVisits(visits, Math.min(clock.getNowMs(), api.getLatestReplyMs() ?? 0));
  if (keptVisits.length < visits.length) useSmartAlerts.setState({ visits: keptVisits });
}

export function updateLearnedPlace(id: string, changes: Partial<LearnedPlace>): void {
  useSmartAlerts.setState(({ places }) => ({ places: updateById(places, id, changes) }));
}

export function updatePattern(id: string, changes: Partial<DeparturePattern>): void {
  useSmartAlerts.setState(({ patterns }) => ({ patterns: updateById(patterns, id, changes) }));
}
