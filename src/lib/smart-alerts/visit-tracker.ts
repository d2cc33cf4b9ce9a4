import { getDistanceM, latLngSchema, type LatLng } from '@darbak/core/geo';
import { DAY_MS, SECOND_MS } from '@darbak/core/time';
import { round, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { locationFixSchema, type LocationFix } from '../location-fix';
import { observedStopSchema, type ObservedStop, type Visit } from './smart-alert-types';
import {
  estimateDepartureMs,
  extendStay,
  getDrift,
  MIN_VISIT_DURATION_MS,
  qualifiesAsVisit,
  startStay,
  STAY_RADIUS_M,
  staySchema,
  type Stay,
} from './stay';

export const trackerStateSchema = z.object({
  lastFixAtMs: z.number(),
  stay: staySchema.nullable(),
  /** Locations outside the stay, which are either the start of a trip or errors. */
  outsideFixes: z.array(locationFixSchema),
  /** A coarse outline of the trip since the last visit. */
  trail: z.array(latLngSchema),
  /** The stays since the last visit that were too short to be visits. */
  stops: z.array(observedStopSchema),
});
export type TrackerState = z.infer<typeof trackerStateSchema>;

/** A visit is reported when it has lasted long enough, with `leftAtMs` null, and again when it ends. */
export interface VisitEvent extends Omit<Visit, 'placeId'> {
  /** The trip that led here. It comes with the first event of a visit only. */
  trail: LatLng[];
}

type TripProgress = Pick<TrackerState, 'trail' | 'stops'>;

const NO_PROGRESS: TripProgress = { trail: [], stops: [] };
export const INITIAL_TRACKER_STATE: TrackerState = { lastFixAtMs: 0, stay: null, outsideFixes: [], ...NO_PROGRESS };

const MAX_ACCURACY_M = 100;
/** One or two locations elsewhere can be a jump, whatever accuracy they claim. */
const FIXES_TO_CONFIRM_DEPARTURE = 3;
/** After a longer time without a location, tracking has more likely stopped than the phone stood still. */
const MAX_FIX_AGE_MS = 2 * DAY_MS;
const TRAIL_SPACING_M = 1000;
const MAX_TRAIL_LENGTH = 60;
const TRAIL_DECIMALS = 3;
const POSITION_DECIMALS = 5;
/** Longer than a wait at a signal. */
const MIN_STOP_DURATION_S = 300;
const MAX_STOP_COUNT = 5;

function roundPoint({ lat, lng }: LatLng, decimals: number): LatLng {
  return { lat: round(lat, decimals), lng: round(lng, decimals) };
}

export function extendTrail(trail: LatLng[], point: LatLng): LatLng[] {
  if (trail.length > 0 && getDistanceM(trail[trail.length - 1], point) < TRAIL_SPACING_M) return trail;
  return [...trail, roundPoint(point, TRAIL_DECIMALS)].slice(-MAX_TRAIL_LENGTH);
}

/** Once a stay is a visit, a location ends it only when its whole accuracy circle lies outside. */
function isInside(stay: Stay, fix: LocationFix): boolean {
  return getDistanceM(stay, fix) <= STAY_RADIUS_M + (stay.isVisit ? fix.accuracyM : 0);
}

function hasStopped({ fixes }: Stay): boolean {
  return fixes.some(({ speedMps }) => speedMps === 0) || fixes.length > 2;
}

/** Adds a stay that ended at `leftAtMs` without becoming a visit. */
function extendProgress({ trail, stops }: TripProgress, stay: Stay, leftAtMs: number): TripProgress {
  const { arrivedAtMs } = stay;
  const stayS = Math.round((leftAtMs - arrivedAtMs) / SECOND_MS);
  if (stayS < MIN_STOP_DURATION_S || !hasStopped(stay)) return { trail: extendTrail(trail, stay), stops };
  const stop: ObservedStop = { ...roundPoint(stay, POSITION_DECIMALS), arrivedAtMs, stayS, drift: getDrift(stay) };
  return { trail: extendTrail(trail, stay), stops: [...stops, stop].slice(-MAX_STOP_COUNT) };
}

function createEvent(stay: Stay, leftAtMs: number | null, { trail, stops }: TripProgress): VisitEvent {
  const { arrivedAtMs, isApproximate } = stay;
  const position = roundPoint(stay, POSITION_DECIMALS);
  return { ...position, arrivedAtMs, leftAtMs, isApproximate, drift: getDrift(stay), stops, trail };
}

function applyFix(state: TrackerState, fix: LocationFix, events: VisitEvent[]): TrackerState {
  const { stay } = state;
  if (!stay) return { ...state, stay: startStay(fix) };

  // Passing one spot on the way in and again on the way out does not make the silent hours between a visit to that spot.
  const lastOutsideAtMs = state.outsideFixes.at(-1)?.timeMs ?? Infinity;
  const hasStayedOutside = !stay.isVisit && fix.timeMs - lastOutsideAtMs >= MIN_VISIT_DURATION_MS && !hasStopped(stay);

  if (isInside(stay, fix) && !hasStayedOutside) {
    const extended = extendStay(stay, fix);
    const becameVisit = extended.isVisit && !stay.isVisit;
    if (becameVisit) events.push(createEvent(extended, null, state));
    return { ...state, stay: extended, outsideFixes: [], ...(becameVisit && NO_PROGRESS) };
  }

  const outsideFixes = [...state.outsideFixes, fix];
  if (outsideFixes.length < FIXES_TO_CONFIRM_DEPARTURE && !hasStayedOutside) return { ...state, outsideFixes };

  const leftAtMs = estimateDepartureMs(stay, outsideFixes[0]);
  const wasVisit = qualifiesAsVisit(stay, leftAtMs);
  if (wasVisit) events.push(createEvent(stay, leftAtMs, state));
  const progress = wasVisit ? NO_PROGRESS : extendProgress(state, stay, leftAtMs);
  let next: TrackerState = { ...state, stay: null, outsideFixes: [], ...progress };
  for (const outsideFix of outsideFixes) next = applyFix(next, outsideFix, events);
  return next;
}

/** Moves the times that lie after `nowMs`, which a wrong clock has left, so that they block no later location. */
function rewindState(state: TrackerState, nowMs: number): TrackerState {
  if (state.lastFixAtMs <= nowMs) return state;
  const { stay } = state;
  const rewoundStay = stay && {
    ...stay,
    arrivedAtMs: Math.min(stay.arrivedAtMs, nowMs),
    lastSeenAtMs: Math.min(stay.lastSeenAtMs, nowMs),
    fixes: stay.fixes.filter(({ timeMs }) => timeMs <= nowMs),
  };
  return { ...state, lastFixAtMs: 0, stay: rewoundStay, outsideFixes: [] };
}

/**
 * Detects visits in a batch of locations that arrived at `nowMs`. A location dated later takes that time. How the
 * locations are divided into batches makes no difference.
 */
export function trackLocations(
  state: TrackerState,
  fixes: LocationFix[],
  nowMs: number,
): { state: TrackerState; events: VisitEvent[] } {
  const events: VisitEvent[] = [];
  const pastFixes = fixes.map((fix) => ({ ...fix, timeMs: Math.min(fix.timeMs, nowMs) }));
  let next = rewindState(state, nowMs);
  for (const fix of sortBy(pastFixes, ['timeMs'])) {
    if (fix.accuracyM > MAX_ACCURACY_M || fix.timeMs <= next.lastFixAtMs) continue;
    next = { ...applyFix(next, fix, events), lastFixAtMs: fix.timeMs };
  }
  return { state: next, events };
}

/** Returns where the user is, as far as the phone knows. One location away from a visit may be an error, and is ignored. */
export function getKnownPosition({ stay, outsideFixes, lastFixAtMs }: TrackerState, nowMs: number): LatLng | null {
  if (Math.abs(nowMs - lastFixAtMs) > MAX_FIX_AGE_MS) return null;
  return (stay?.isVisit ? outsideFixes[1] : outsideFixes.at(-1)) ?? stay;
}
