import { z } from 'zod';
import { createPersistedStore } from '../storage/persistence';

/** Stored because Android starts a new JavaScript runtime for each task event while the app has no activity. */
export const useBackgroundSync = createPersistedStore('background-sync', {
  schemas: { startedAtMs: z.number() },
  initialState: { startedAtMs: 0 },
});

export function setBackgroundSyncStart(startedAtMs: number): void {
  useBackgroundSync.setState({ startedAtMs });
}
