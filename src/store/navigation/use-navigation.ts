import { instructionV1Schema, migrateInstructionV1 } from '@darbak/core/api/instructions';
import type { Report } from '@darbak/core/api/reports';
import { routeSchema, upgradeRouteV1, type Route } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { z } from 'zod';
import { create } from 'zustand';
import { hasTunnelBetween, type Guidance } from '@/lib/navigation/guidance';
import type { NavigationState } from '@/lib/navigation/state-machine';
import { createPersistedStore } from '../storage/persistence';

export interface ActiveTrip {
  destination: Place;
  route: Route;
  guidance: Guidance;
  state: NavigationState;
  /** True while the driver is off the route and no new one could be fetched. */
  hasRerouteFailed: boolean;
  /** `plannedAtMs` is on the monotonic clock. */
  detour: { route: Route; savingS: number; plannedAtMs: number; isDeclined: boolean } | null;
  reportNotice: { report: Report; offsetM: number; isPassed: boolean } | null;
  /** The reports whose "Still there?" the driver has closed. */
  dismissedReportIds: string[];
  /** Set on arrival, unless the app missed too much of the trip to measure it. */
  summary: { durationS: number; distanceM: number } | null;
}

export const useNavigation = create<{ trip: ActiveTrip | null }>(() => ({ trip: null }));

const routeV1Schema = routeSchema
  .omit({ departAt: true, legs: true, closureCount: true })
  .extend({ instructions: z.array(instructionV1Schema.transform(migrateInstructionV1)) })
  .transform(upgradeRouteV1);
const recordV1Schema = z.object({ savedTrip: z.looseObject({ route: routeV1Schema }).nullable() });

/** What resuming needs after the app has been killed. */
export const useSavedTrip = createPersistedStore('saved-trip', {
  schemas: {
    savedTrip: z
      .object({
        destination: placeSchema,
        route: routeSchema,
        /** `savedAtMs` minus the trip's duration so far, or null when that is unknown. */
        startedAtMs: z.number().nullable(),
        offsetM: z.number(),
        travelledM: z.number(),
        /** Server time. */
        savedAtMs: z.number(),
      })
      .nullable(),
  },
  initialState: { savedTrip: null },
  migrations: [(record) => recordV1Schema.parse(record)],
});
export type SavedTrip = NonNullable<ReturnType<typeof useSavedTrip.getState>['savedTrip']>;

export function getActiveTrip(): ActiveTrip | null {
  return useNavigation.getState().trip;
}

const TUNNEL_LOOKAHEAD_M = 500;

export function isTripNearTunnel(): boolean {
  const trip = getActiveTrip();
  return trip !== null && hasTunnelBetween(trip.guidance, trip.state.offsetM, trip.state.offsetM + TUNNEL_LOOKAHEAD_M);
}

export function updateTrip(changes: Partial<ActiveTrip>): void {
  useNavigation.setState(({ trip }) => ({ trip: trip && { ...trip, ...changes } }));
}

export function declineDetour({ detour }: ActiveTrip): void {
  updateTrip({ detour: detour && { ...detour, isDeclined: true } });
}

export function dismissReportQuestion({ dismissedReportIds }: ActiveTrip, reportId: string): void {
  updateTrip({ dismissedReportIds: [...dismissedReportIds, reportId] });
}
