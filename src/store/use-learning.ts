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
} from '@/lib/smart-alerts/learning-types';
import { INITIAL_TRACKER_STATE, trackerStateSchema, trackLocations } from '@/lib/smart-alerts/visit-tracker';
import { updateById } from '@/lib/update-by-id';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';
import { createListSchema, createPersistedStore } from './persistence';

export const useLearning = createPersistedStore(
  'history',
  {
    visits: createListSchema(visitSchema),
    places: createListSchema(learnedPlaceSchema),
    patterns: createListSchema(departurePatternSchema),
  },
  EMPTY_HISTORY,
);

/** Apart from the history, so that a batch of locations without a new visit writes only this small record. */
export const useVisitTracker = createPersistedStore('tracker', trackerStateSchema.shape, INITIAL_TRACKER_STATE);

const scheduledAlertSchema = z.object({ id: z.string(), fireAtMs: z.number(), text: z.string() });
export type ScheduledAlert = z.infer<typeof scheduledAlertSchema>;

export const useDepartureAlerts = createPersistedStore(
  'alerts',
  { estimates: createListSchema(estimateSchema), scheduledAlerts: createListSchema(scheduledAlertSchema) },
  { estimates: [], scheduledAlerts: [] },
);

const pendingStorages = new WeakMap<Services, Promise<KeyValueStorage>>();

async function attachEncryptedStorage({ clock, storage }: Services): Promise<KeyValueStorage> {
  const encrypted = await storage.openEncrypted();
  for (const store of [useLearning, useVisitTracker, useDepartureAlerts]) store.attachStorage(encrypted);
  useLearning.setState(({ visits }) => ({ visits: removeOldVisits(visits, clock.getNowMs()) }));
  return encrypted;
}

/** Loads the three stores above, once. Await it before using them. After a failure, the next call tries again. */
export function openLearning(services: Services): Promise<KeyValueStorage> {
  const pendingStorage = pendingStorages.get(services) ?? attachEncryptedStorage(services);
  pendingStorages.set(services, pendingStorage);
  pendingStorage.catch(() => pendingStorages.delete(services));
  return pendingStorage;
}

/** The history is written first: if the app dies between the two writes, the visit is reported again and merges. */
export function learnFromLocations({ device }: Services, fixes: LocationFix[]): void {
  const { state, events } = trackLocations(useVisitTracker.getState(), fixes);
  useLearning.setState((history) => recordVisits(history, events, device.createId));
  useVisitTracker.setState(state);
}

/** Ends the current visit where the user was last seen, so the time with learning off does not count as a stay. */
export function resetVisitTracker(): void {
  const { lastFixAtMs } = useVisitTracker.getState();
  useLearning.setState(({ visits }) => ({
    visits: visits.map((visit) => ({ ...visit, leftAtMs: visit.leftAtMs ?? lastFixAtMs })),
  }));
  useVisitTracker.setState(INITIAL_TRACKER_STATE);
}

export function updateLearnedPlace(id: string, changes: Partial<LearnedPlace>): void {
  useLearning.setState(({ places }) => ({ places: updateById(places, id, changes) }));
}

export function updatePattern(id: string, changes: Partial<DeparturePattern>): void {
  useLearning.setState(({ patterns }) => ({ patterns: updateById(patterns, id, changes) }));
}
