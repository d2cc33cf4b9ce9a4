import type { Report } from '@darbak/core/api/reports';
import { routeSchema, type Route } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { z } from 'zod';
import { create } from 'zustand';
import type { Guidance } from '@/lib/navigation/guidance';
import type { NavigationState } from '@/lib/navigation/state-machine';
import { createPersistedStore } from '../storage/persistence';

export interface ActiveTrip {
  destination: Place;
  startedAtMs: number;
  arrivedAtMs: number | null;
  route: Route;
  guidance: Guidance;
  state: NavigationState;
  /** True while the driver is off the route and no new one could be fetched. */
  hasRerouteFailed: boolean;
  detour: { route: Route; savingS: number; plannedAtMs: number; isDeclined: boolean } | null;
  reportNotice: { report: Report; offsetM: number; isPassed: boolean } | null;
}

export const useNavigation = create<{ trip: ActiveTrip | null }>(() => ({ trip: null }));

/** What resuming needs after the app has been killed. */
export const useSavedTrip = createPersistedStore('saved-trip', {
  schemas: {
    savedTrip: z
      .object({
        destination: placeSchema,
        route: routeSchema,
        startedAtMs: z.number(),
        offsetM: z.number(),
        travelledM: z.number(),
        savedAtMs: z.number(),
      })
      .nullable(),
  },
  initialState: { savedTrip: null },
});
export type SavedTrip = NonNullable<ReturnType<typeof useSavedTrip.getState>['savedTrip']>;

export function getActiveTrip(): ActiveTrip | null {
  return useNavigation.getState().trip;
}

export function updateTrip(changes: Partial<ActiveTrip>): void {
  useNavigation.setState(({ trip }) => ({ trip: trip && { ...trip, ...changes } }));
}
