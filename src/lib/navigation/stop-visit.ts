import { getDistanceM, toLatLng, type LatLng } from '@darbak/core/geo';
import { SECOND_MS } from '@darbak/core/time';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';
import { getEndPoint, type Guidance } from './guidance';
import { DRIVING_FIX_COUNT, isDriving } from './motion';
import type { NavigationState, NavigationUpdate, StopVisit } from './navigation-state';
import { getStopDistanceM } from './trip-stops';

/** A car that has not been driven for `PARKING_DELAY_MS` within this distance of its stop has parked for it. */
const PARKING_RADIUS_M = 150;
const PARKING_DELAY_MS = 30 * SECOND_MS;
const REACHED_RADIUS_M = 30;
/** Driving this far outside the radius that the phone has been in ends the visit. */
const DEPARTURE_MARGIN_M = 20;
/** Beyond this distance the visit ends at any speed, as when the car leaves in a queue. */
const MAX_WALKING_DISTANCE_M = 400;

/** A car that waits before a turn is more likely to be at a signal, and still needs that turn's instruction. */
export function hasParkedNearStop(guidance: Guidance, state: NavigationState, fix: LocationFix): boolean {
  const { stops, drivenAtMs, deviatedAtMs, instructionIndex } = state;
  if (stops.length === 0 || drivenAtMs === null || fix.timeMs - drivenAtMs < PARKING_DELAY_MS) return false;
  const hasTurnAhead = deviatedAtMs === null && instructionIndex < guidance.instructions.length - 1;
  const isNear = [stops[0].place, getEndPoint(guidance)].some((point) => getDistanceM(fix, point) <= PARKING_RADIUS_M);
  return isNear && !hasTurnAhead;
}

/** True from the arrival at a stop until the car is driven again, when the phone may be carried on foot. */
export function isParked({ visit, drivenAtMs, pastStops, position }: NavigationState): boolean {
  if (visit) return true;
  const lastStop = pastStops.at(-1);
  return (
    drivenAtMs === null && lastStop !== undefined && getStopDistanceM(lastStop, position) <= MAX_WALKING_DISTANCE_M
  );
}

/** Follows the phone around the first of `state.stops`, without guidance, and reports when the car has left. */
export function followVisit(
  guidance: Guidance,
  state: NavigationState,
  previous: StopVisit,
  fix: LocationFix,
): NavigationUpdate {
  const { stops, recentFixes } = state;
  const getVisitDistanceM = (position: LatLng): number =>
    getStopDistanceM({ stop: stops[0], roadPoint: getEndPoint(guidance) }, position);
  const isInCar = isDriving(recentFixes);
  const visit = {
    hasReached: previous.hasReached || getVisitDistanceM(fix) <= REACHED_RADIUS_M,
    // A long gap between locations is a halt too, as in an underground car park.
    hasHalted: previous.hasHalted || !isInCar || fix.timeMs - recentFixes[0].timeMs >= PARKING_DELAY_MS,
  };

  const departureRadiusM = (visit.hasReached ? REACHED_RADIUS_M : PARKING_RADIUS_M) + DEPARTURE_MARGIN_M;
  const hasLeft = isInCar
    ? getVisitDistanceM(fix) > departureRadiusM
    : recentFixes.filter((recent) => getVisitDistanceM(recent) > MAX_WALKING_DISTANCE_M).length >= DRIVING_FIX_COUNT;
  const headingDeg = (isInCar ? getTravelHeadingDeg(fix) : undefined) ?? state.headingDeg;
  return {
    state: { ...state, visit, position: toLatLng(fix), headingDeg },
    events: hasLeft ? [{ type: 'stopLeft', isSkipped: !visit.hasHalted }] : [],
  };
}
