import { getBearingDeg, getDistanceM, toLatLng, type LatLng } from '@darbak/core/geo';
import { getBearingAt, getPointAt } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';
import { getAnnouncement, type AnnouncedStage, type Announcement } from './announcements';
import { getSpanAt, type Guidance } from './guidance';
import { matchLocation, type RouteMatch } from './route-matching';

export interface NavigationState {
  status: 'onRoute' | 'offRoute' | 'arrived';
  /** Progress along the route. It runs ahead of `match` while `isEstimated`. */
  offsetM: number;
  isEstimated: boolean;
  match: RouteMatch;
  position: LatLng;
  headingDeg: number;
  speedMps: number | null;
  /** The distance driven on this trip, over all its routes. */
  travelledM: number;
  lastFix: LocationFix | null;
  deviatedAtMs: number | null;
  announced: AnnouncedStage | null;
}

export type NavigationEvent =
  ({ type: 'announcement' } & Announcement) | { type: 'offRoute' } | { type: 'rejoined' } | { type: 'arrived' };

export interface NavigationUpdate {
  state: NavigationState;
  events: NavigationEvent[];
}

const MAX_ACCURACY_M = 50;
const OFF_ROUTE_DELAY_MS = 10 * SECOND_MS;
const ARRIVAL_RADIUS_M = 30;
/** With more than this left to drive, a driver near the destination is passing it, as across a median. */
const MAX_REMAINING_AT_ARRIVAL_M = 200;
const SIGNAL_LOSS_DELAY_MS = 3 * SECOND_MS;
/** Outside a mapped tunnel, progress is estimated only for as long as an underpass takes. */
const MAX_UNDERPASS_DURATION_S = 12;
const TUNNEL_PROBE_STEP_M = 50;
const MAX_INTERVAL_FOR_SPEED_S = 10;
const MIN_MOVE_FOR_HEADING_M = 5;

export function createNavigationState(
  guidance: Guidance,
  nowMs: number,
  { offsetM, travelledM } = { offsetM: 0, travelledM: 0 },
): NavigationState {
  return {
    status: 'onRoute',
    ...getRoutePose(guidance, offsetM),
    isEstimated: false,
    match: { offsetM, timeMs: nowMs },
    speedMps: null,
    travelledM,
    lastFix: null,
    deviatedAtMs: null,
    announced: null,
  };
}

/** Continues the trip on a new route, at whose start the driver was at `plannedAtMs`. */
export function switchRoute(state: NavigationState, plannedAtMs: number): NavigationState {
  const match = { offsetM: 0, timeMs: plannedAtMs };
  const announced = { instructionIndex: 0, stage: 0 };
  return { ...state, status: 'onRoute', offsetM: 0, isEstimated: false, match, deviatedAtMs: null, announced };
}

function getRoutePose(
  { path }: Guidance,
  offsetM: number,
): Pick<NavigationState, 'offsetM' | 'position' | 'headingDeg'> {
  return { offsetM, position: getPointAt(path, offsetM), headingDeg: getBearingAt(path, offsetM) };
}

function getSpeedMps(lastFix: LocationFix | null, fix: LocationFix): number | null {
  if (fix.speedMps !== null || !lastFix) return fix.speedMps;
  const elapsedS = (fix.timeMs - lastFix.timeMs) / SECOND_MS;
  return elapsedS <= MAX_INTERVAL_FOR_SPEED_S ? getDistanceM(lastFix, fix) / elapsedS : null;
}

function addAnnouncement(guidance: Guidance, { state, events }: NavigationUpdate): NavigationUpdate {
  const announcement = getAnnouncement(guidance, state.announced, state.offsetM, state.speedMps ?? 0);
  if (!announcement) return { state, events };
  return {
    state: { ...state, announced: announcement },
    events: [...events, { type: 'announcement', ...announcement }],
  };
}

function followRoute(guidance: Guidance, state: NavigationState, matchedM: number, timeMs: number): NavigationUpdate {
  const offsetM = Math.max(matchedM, state.match.offsetM);
  const advanceM = state.deviatedAtMs === null ? offsetM - state.match.offsetM : 0;
  return addAnnouncement(guidance, {
    state: {
      ...state,
      ...getRoutePose(guidance, offsetM),
      status: 'onRoute',
      match: { offsetM, timeMs },
      travelledM: state.travelledM + advanceM,
      deviatedAtMs: null,
    },
    events: state.status === 'offRoute' ? [{ type: 'rejoined' }] : [],
  });
}

function followDeviation(state: NavigationState, previousFix: LocationFix, fix: LocationFix): NavigationUpdate {
  const movedM = getDistanceM(previousFix, fix);
  const derivedHeadingDeg = movedM >= MIN_MOVE_FOR_HEADING_M ? getBearingDeg(previousFix, fix) : state.headingDeg;
  const deviatedAtMs = state.deviatedAtMs ?? fix.timeMs;
  const isOffRoute = fix.timeMs - deviatedAtMs >= OFF_ROUTE_DELAY_MS;
  return {
    state: {
      ...state,
      status: isOffRoute ? 'offRoute' : 'onRoute',
      position: toLatLng(fix),
      headingDeg: getTravelHeadingDeg(fix) ?? derivedHeadingDeg,
      travelledM: state.travelledM + (fix.speedMps === 0 ? 0 : movedM),
      deviatedAtMs,
    },
    events: isOffRoute && state.status === 'onRoute' ? [{ type: 'offRoute' }] : [],
  };
}

function hasArrived({ path, destination }: Guidance, fix: LocationFix, matchedM: number | null): boolean {
  if (matchedM !== null && path.lengthM - matchedM > MAX_REMAINING_AT_ARRIVAL_M) return false;
  return [destination, getPointAt(path, path.lengthM)].some((point) => getDistanceM(fix, point) <= ARRIVAL_RADIUS_M);
}

/** Ignores a location that is inaccurate, repeated or out of order. */
export function applyLocation(guidance: Guidance, previous: NavigationState, fix: LocationFix): NavigationUpdate {
  const isUsable = fix.accuracyM <= MAX_ACCURACY_M && fix.timeMs > (previous.lastFix?.timeMs ?? -Infinity);
  if (previous.status === 'arrived' || !isUsable) return { state: previous, events: [] };

  const state = { ...previous, lastFix: fix, speedMps: getSpeedMps(previous.lastFix, fix), isEstimated: false };
  const matchedM = matchLocation(guidance.path, state.match, fix, state.speedMps ?? 0);
  const update =
    matchedM === null
      ? followDeviation(state, previous.lastFix ?? fix, fix)
      : followRoute(guidance, state, matchedM, fix.timeMs);
  if (!hasArrived(guidance, fix, matchedM)) return update;
  return { state: { ...update.state, status: 'arrived' }, events: [{ type: 'arrived' }] };
}

/** Returns how far progress may be estimated: an underpass's length beyond the last match or the end of a tunnel. */
function getEstimateLimitM(guidance: Guidance, startM: number, speedMps: number): number {
  const allowanceM = speedMps * MAX_UNDERPASS_DURATION_S;
  let limitM = startM + allowanceM;
  for (let offsetM = startM; offsetM <= Math.min(limitM, guidance.path.lengthM); offsetM += TUNNEL_PROBE_STEP_M) {
    if (getSpanAt(guidance, offsetM).isTunnel) limitM = offsetM + allowanceM;
  }
  return Math.min(limitM, guidance.path.lengthM);
}

/** Call this every second. While locations are missing, it carries the car on at its last speed. */
export function applyTick(guidance: Guidance, state: NavigationState, nowMs: number): NavigationUpdate {
  const { match, speedMps } = state;
  const hasLostSignal = state.status === 'onRoute' && nowMs - match.timeMs >= SIGNAL_LOSS_DELAY_MS;
  if (!hasLostSignal || state.deviatedAtMs !== null || !speedMps) return { state, events: [] };

  const estimatedM = match.offsetM + (speedMps * (nowMs - match.timeMs)) / SECOND_MS;
  const offsetM = Math.min(estimatedM, getEstimateLimitM(guidance, match.offsetM, speedMps));
  return addAnnouncement(guidance, {
    state: { ...state, ...getRoutePose(guidance, offsetM), isEstimated: true },
    events: [],
  });
}
