import type { LatLng } from '@darbak/core/geo';
import { z } from 'zod';
import type { LocationFix } from '../location-fix';
import type { AnnouncedStage, Announcement } from './announcements';
import type { RouteMatch } from './route-matching';
import type { PastStop, RemainingStop, StopOutcome } from './trip-stops';

export const stopVisitSchema = z.object({
  /** False for a car that parked short of the stop and may still drive up to it. */
  hasReached: z.boolean(),
  /** False while the car has kept a driving speed. */
  hasHalted: z.boolean(),
});
export type StopVisit = z.infer<typeof stopVisitSchema>;

/** Every time is on one monotonic clock, including the `timeMs` of each location that is applied. */
export interface NavigationState {
  /** `approaching`: the car has not reached the route yet, as in a car park. */
  status: 'approaching' | 'onRoute' | 'offRoute' | 'atStop' | 'arrived';
  /** The next maneuver. It stays until the car has clearly passed it, so it can lie just behind `offsetM`. */
  instructionIndex: number;
  /** Progress along the route. It runs ahead of `match` while `isEstimated`. */
  offsetM: number;
  /** True while no usable location arrives. */
  isEstimated: boolean;
  match: RouteMatch;
  position: LatLng;
  headingDeg: number;
  speedMps: number | null;
  /** The distance driven on this trip, over all its routes. */
  travelledM: number;
  recentFixes: LocationFix[];
  /** The time of the last usable location, or of the start before the first. */
  locatedAtMs: number;
  /** The least distance to the route's start so far. Null once the car has been on the route. */
  approachDistanceM: number | null;
  /** When the delay before a recalculation began. Null while the last location is on the route. */
  deviatedAtMs: number | null;
  announced: (AnnouncedStage & { isEstimated: boolean }) | null;
  /** The time of the last location at a driving speed. Null until there is one after the start or a stop. */
  drivenAtMs: number | null;
  /** The remaining stops. The route leads to the first, or to the destination when there is none. */
  stops: RemainingStop[];
  pastStops: PastStop[];
  /** Set exactly while `status` is `atStop`. */
  visit: StopVisit | null;
}

export type NavigationEvent =
  | ({ type: 'announcement' } & Announcement)
  | { type: 'maneuverPassed'; instructionIndex: number }
  | { type: 'stopLeft'; outcome: StopOutcome }
  | { type: 'approaching' | 'offRoute' | 'rejoined' | 'stopReached' | 'arrived' };

export interface NavigationUpdate {
  state: NavigationState;
  events: NavigationEvent[];
}

/** As `announced`, it makes the next location announce the next maneuver without the departure. */
export const DEPARTURE_ANNOUNCED = { instructionIndex: 0, stage: 0, distanceM: 0, isEstimated: false };

export function isGuiding({ status }: NavigationState): boolean {
  return status !== 'atStop' && status !== 'arrived';
}
