import { getBearingDeg, getDistanceM, toLatLng } from '@darbak/core/geo';
import { getBearingAt, getPointAt } from '@darbak/core/path';
import { HOUR_MS, SECOND_MS } from '@darbak/core/time';
import { pick, range } from 'es-toolkit';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';
import { getAnnouncement } from './announcements';
import { estimateOffsetM, findUnconfirmedIndex } from './dead-reckoning';
import { getEndPoint, getNextInstructionIndex, getSpanAt, type Guidance } from './guidance';
import { updateInstructionIndex } from './maneuver-progress';
import { getMotion, isDriving, MOTION_FIX_COUNT } from './motion';
import {
  DEPARTURE_ANNOUNCED,
  isGuiding,
  type NavigationEvent,
  type NavigationState,
  type NavigationUpdate,
} from './navigation-state';
import { createMatch, matchLocation, SIGNAL_LOSS_DELAY_MS, type RouteMatch } from './route-matching';
import { followVisit, hasParkedNearStop, isParked } from './stop-visit';
import type { RemainingStop } from './trip-stops';

type Progress = Pick<NavigationState, 'offsetM' | 'travelledM' | 'stops' | 'pastStops' | 'visit'>;

export const TICK_INTERVAL_MS = SECOND_MS;
const MAX_ACCURACY_M = 50;
const OFF_ROUTE_DELAY_MS = 10 * SECOND_MS;
/** A car that is approaching the route deviates when it is this much farther away than it has been. */
const MAX_APPROACH_DETOUR_M = 100;
/** A deviation that lasted no longer than this before the signal was lost counts as a location error. */
const MAX_OUTLIER_DURATION_MS = 2 * SECOND_MS;
const ARRIVAL_RADIUS_M = 30;
/** With more than this left to drive, a driver near the destination is passing it, as across a median. */
const MAX_REMAINING_AT_ARRIVAL_M = 200;
/** Lower, because driving on to a U-turn after an early arrival would count as leaving the stop. */
const MAX_REMAINING_AT_STOP_M = 50;
const MIN_MOVE_FOR_HEADING_M = 5;
/** A match of this age lets the next location match anywhere on the rest of a route. */
const RESUMED_MATCH_AGE_MS = 2 * HOUR_MS;

function getRoutePose(
  { path }: Guidance,
  offsetM: number,
): Pick<NavigationState, 'offsetM' | 'position' | 'headingDeg'> {
  return { offsetM, position: getPointAt(path, offsetM), headingDeg: getBearingAt(path, offsetM) };
}

export function createNavigationState(guidance: Guidance, nowMs: number, stops: RemainingStop[] = []): NavigationState {
  return {
    status: 'onRoute',
    instructionIndex: getNextInstructionIndex(guidance, 0),
    ...getRoutePose(guidance, 0),
    isEstimated: false,
    match: createMatch(0, nowMs),
    speedMps: null,
    travelledM: 0,
    recentFixes: [],
    locatedAtMs: nowMs,
    approachDistanceM: Infinity,
    deviatedAtMs: null,
    announced: null,
    drivenAtMs: null,
    stops,
    pastStops: [],
    visit: null,
  };
}

/** `progress` is that of an earlier process. */
export function restoreNavigationState(guidance: Guidance, nowMs: number, progress: Progress): NavigationState {
  const { offsetM, travelledM, stops, pastStops, visit } = progress;
  return {
    ...createNavigationState(guidance, nowMs, stops),
    status: visit ? 'atStop' : 'onRoute',
    instructionIndex: getNextInstructionIndex(guidance, offsetM),
    ...getRoutePose(guidance, offsetM),
    match: createMatch(offsetM, nowMs - RESUMED_MATCH_AGE_MS),
    travelledM,
    approachDistanceM: offsetM === 0 && pastStops.length === 0 ? Infinity : null,
    pastStops,
    visit,
  };
}

/** Continues the trip on a new route, which was requested from the car's position at `plannedAtMs`. */
export function switchRoute(state: NavigationState, plannedAtMs: number): NavigationState {
  // Without locations, dead reckoning has no other source of the speed.
  const motion = state.isEstimated ? pick(state.match, ['speedMps', 'isMoving']) : {};
  return {
    ...state,
    status: 'onRoute',
    instructionIndex: 1,
    offsetM: 0,
    match: { ...createMatch(0, plannedAtMs), ...motion },
    approachDistanceM: state.status === 'onRoute' ? null : Infinity,
    deviatedAtMs: null,
    announced: DEPARTURE_ANNOUNCED,
  };
}

/** Adds the events of a car that has moved along the route from `previous` to `state`. */
function addGuidanceEvents(guidance: Guidance, previous: NavigationState, state: NavigationState): NavigationUpdate {
  const events = range(previous.instructionIndex, state.instructionIndex).map((instructionIndex): NavigationEvent => ({
    type: 'maneuverPassed',
    instructionIndex,
  }));
  if (previous.status === 'offRoute') events.push({ type: 'rejoined' });
  const announcement = getAnnouncement(guidance, state);
  if (!announcement) return { state, events };
  return {
    state: { ...state, announced: { ...announcement, isEstimated: state.isEstimated } },
    events: [...events, { type: 'announcement', ...announcement }],
  };
}

function followRoute(
  guidance: Guidance,
  state: NavigationState,
  match: RouteMatch,
  fix: LocationFix,
): NavigationUpdate {
  const advanceM = state.deviatedAtMs === null ? match.offsetM - state.match.offsetM : 0;
  // What an estimate passed or announced may have come too early, so the first location after it decides again.
  const matchedIndex = state.isEstimated
    ? Math.min(state.instructionIndex, getNextInstructionIndex(guidance, match.offsetM))
    : state.instructionIndex;
  return addGuidanceEvents(guidance, state, {
    ...state,
    ...getRoutePose(guidance, match.offsetM),
    status: 'onRoute',
    instructionIndex: updateInstructionIndex(guidance, matchedIndex, match, fix),
    isEstimated: false,
    match,
    travelledM: state.travelledM + advanceM,
    approachDistanceM: null,
    deviatedAtMs: null,
    announced: state.announced?.isEstimated ? DEPARTURE_ANNOUNCED : state.announced,
  });
}

function getDeviation(
  { path }: Guidance,
  state: NavigationState,
  fix: LocationFix,
): Pick<NavigationState, 'status' | 'approachDistanceM' | 'deviatedAtMs'> {
  // A driver on foot may walk in any direction.
  const approachDistanceM = isParked(state) ? Infinity : state.approachDistanceM;
  const distanceM = getDistanceM(fix, path.points[0]);
  if (approachDistanceM !== null && distanceM <= approachDistanceM + MAX_APPROACH_DETOUR_M) {
    return {
      status: 'approaching',
      approachDistanceM: Math.min(approachDistanceM, distanceM),
      deviatedAtMs: fix.timeMs,
    };
  }
  const deviatedAtMs = state.deviatedAtMs ?? fix.timeMs;
  const isOffRoute = fix.timeMs - deviatedAtMs >= OFF_ROUTE_DELAY_MS;
  return { status: isOffRoute ? 'offRoute' : state.status, approachDistanceM, deviatedAtMs };
}

function followDeviation(guidance: Guidance, state: NavigationState, fix: LocationFix): NavigationUpdate {
  const previousFix = state.recentFixes.at(-2) ?? fix;
  const movedM = fix.speedMps === 0 ? 0 : getDistanceM(previousFix, fix);
  // A parked car's heading is unknown, so it starts out facing the road.
  const lastHeadingDeg = previousFix === fix ? getBearingDeg(fix, state.position) : state.headingDeg;
  const derivedHeadingDeg = movedM >= MIN_MOVE_FOR_HEADING_M ? getBearingDeg(previousFix, fix) : lastHeadingDeg;
  const deviation = getDeviation(guidance, state, fix);
  const { status } = deviation;
  return {
    state: {
      ...state,
      ...deviation,
      isEstimated: false,
      // A walk that touched the route was not progress along it.
      match: isParked(state) ? createMatch(0, fix.timeMs) : state.match,
      position: toLatLng(fix),
      headingDeg: getTravelHeadingDeg(fix) ?? derivedHeadingDeg,
      travelledM: state.travelledM + movedM,
    },
    events: status !== state.status && (status === 'approaching' || status === 'offRoute') ? [{ type: status }] : [],
  };
}

function hasArrived(guidance: Guidance, fix: LocationFix, match: RouteMatch | null): boolean {
  if (match && guidance.path.lengthM - match.offsetM > MAX_REMAINING_AT_ARRIVAL_M) return false;
  return [guidance.destination, getEndPoint(guidance)].some((point) => getDistanceM(fix, point) <= ARRIVAL_RADIUS_M);
}

/** Ends the leg at its stop, or the trip at its destination. */
function finishLeg({ state, events }: NavigationUpdate, hasReached: boolean): NavigationUpdate {
  const passEvents = events.filter(({ type }) => type === 'maneuverPassed');
  if (state.stops.length === 0) {
    return { state: { ...state, status: 'arrived' }, events: [...passEvents, { type: 'arrived' }] };
  }
  const visit = { hasReached, hasHalted: !isDriving(state.recentFixes) };
  return { state: { ...state, status: 'atStop', visit }, events: [...passEvents, { type: 'stopReached' }] };
}

/** Ignores a location that is inaccurate or out of order. */
export function applyLocation(guidance: Guidance, previous: NavigationState, fix: LocationFix): NavigationUpdate {
  const isUsable = fix.accuracyM <= MAX_ACCURACY_M && fix.timeMs >= previous.locatedAtMs;
  if (previous.status === 'arrived' || !isUsable) return { state: previous, events: [] };

  const recentFixes = [...previous.recentFixes, fix].slice(-MOTION_FIX_COUNT);
  const motion = getMotion(recentFixes);
  const drivenAtMs = isDriving(recentFixes) ? fix.timeMs : previous.drivenAtMs;
  const state = { ...previous, recentFixes, locatedAtMs: fix.timeMs, speedMps: motion.speedMps, drivenAtMs };
  if (state.visit) return followVisit(guidance, state, state.visit, fix);

  const match = matchLocation(guidance.path, state.match, recentFixes, motion);
  const update = match ? followRoute(guidance, state, match, fix) : followDeviation(guidance, state, fix);
  const isBesideEnd = hasArrived(guidance, fix, match);
  const isPassingStop =
    state.stops.length > 0 && match !== null && guidance.path.lengthM - match.offsetM > MAX_REMAINING_AT_STOP_M;
  if (isBesideEnd && !isPassingStop) return finishLeg(update, true);
  return hasParkedNearStop(guidance, update.state, fix, isBesideEnd) ? finishLeg(update, false) : update;
}

/** Runs at `TICK_INTERVAL_MS`. Without locations, it moves a car that was on the route at its last speed. */
export function applyTick(guidance: Guidance, previous: NavigationState, nowMs: number): NavigationUpdate {
  const { status, match, locatedAtMs, deviatedAtMs } = previous;
  if (!isGuiding(previous) || nowMs - locatedAtMs < SIGNAL_LOSS_DELAY_MS) return { state: previous, events: [] };

  const state = previous.isEstimated ? previous : { ...previous, isEstimated: true };
  const wasOnRoute = status === 'onRoute' && locatedAtMs - (deviatedAtMs ?? locatedAtMs) <= MAX_OUTLIER_DURATION_MS;
  if (!wasOnRoute || !match.isMoving) return { state, events: [] };

  const offsetM = estimateOffsetM(guidance, match, nowMs);
  const estimatedIndex = Math.min(getNextInstructionIndex(guidance, offsetM), findUnconfirmedIndex(guidance, match));
  return addGuidanceEvents(guidance, state, {
    ...state,
    ...getRoutePose(guidance, offsetM),
    instructionIndex: Math.max(state.instructionIndex, estimatedIndex),
    // An outlier at each end of a tunnel must not add up to one long deviation.
    deviatedAtMs: getSpanAt(guidance, offsetM).isTunnel ? null : deviatedAtMs,
  });
}
