import { instructionV1Schema, migrateInstructionV1 } from '@darbak/core/api/instructions';
import type { Report } from '@darbak/core/api/reports';
import { routeSchema, upgradeRouteV1, type Route } from '@darbak/core/api/route';
import { placeSchema } from '@darbak/core/api/search';
import { HOUR_MS } from '@darbak/core/time';
import { z } from 'zod';
import { create } from 'zustand';
import { hasTunnelBetween } from '@/lib/navigation/guidance';
import type { GuidedTrip } from '@/lib/navigation/guided-trip';
import { legSchema } from '@/lib/navigation/legs';
import { stopVisitSchema, type NavigationState } from '@/lib/navigation/navigation-state';
import { pastStopSchema, remainingStopSchema } from '@/lib/navigation/trip-stops';
import { createPersistedStore } from '../storage/persistence';

export interface ActiveTrip extends GuidedTrip {
  /** The factor by which this driver's own times differ from the driving times of a route. */
  durationRatio: number;
  /** The server time by which the driver planned to arrive. */
  arriveByMs: number | null;
  /** True while the driver is off the route and no new one could be fetched. */
  hasRerouteFailed: boolean;
  /** `plannedAtMs` is on the monotonic clock. */
  detour: { route: Route; savingS: number; plannedAtMs: number; isDeclined: boolean } | null;
  reportNotice: { report: Report; offsetM: number; isPassed: boolean } | null;
  /** The report ids and stop keys whose question the driver has closed. */
  dismissedQuestionIds: string[];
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
        isRound: z.boolean().default(false),
        durationRatio: z.number().default(1),
        arriveByMs: z.number().nullable().default(null),
        // A trip without stops keeps its whole route, as version 1 did.
        route: legSchema.loose(),
        stops: z.array(remainingStopSchema).default([]),
        pastStops: z.array(pastStopSchema).default([]),
        visit: stopVisitSchema.nullable().default(null),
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

const MAX_RESUME_AGE_MS = 2 * HOUR_MS;
const MAX_ROUND_RESUME_AGE_MS = 18 * HOUR_MS;

/** True for a trip that has stops, or had any. */
export function hasStops({ stops, pastStops }: Pick<NavigationState, 'stops' | 'pastStops'>): boolean {
  return stops.length + pastStops.length > 0;
}

export function canResumeTrip(savedTrip: SavedTrip, serverNowMs: number): boolean {
  return serverNowMs - savedTrip.savedAtMs <= (hasStops(savedTrip) ? MAX_ROUND_RESUME_AGE_MS : MAX_RESUME_AGE_MS);
}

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

export function dismissQuestion({ dismissedQuestionIds }: ActiveTrip, id: string): void {
  updateTrip({ dismissedQuestionIds: [...dismissedQuestionIds, id] });
}
