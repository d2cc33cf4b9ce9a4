import { getDistanceM, toLatLng, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { SECOND_MS } from '@darbak/core/time';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';
import { createGuidance, getEndPoint, type Guidance } from './guidance';
import { DRIVING_FIX_COUNT, getMotion, isDriving } from './motion';
import type { NavigationState, NavigationUpdate, StopVisit } from './navigation-state';
import { getPastStopDistanceM, getStopDistanceM, type RemainingStop } from './trip-stops';

/** A car that has not been driven for `PARKING_DELAY_MS` within this distance of its stop has parked for it. */
const PARKING_RADIUS_M = 150;
const PARKING_DELAY_MS = 30 * SECOND_MS;
/** Smaller, because a car that waits near a later stop is more often in a queue. */
const LATER_STOP_RADIUS_M = 100;
const REACHED_RADIUS_M = 30;
/** Driving farther than these from a stop ends the visit: after a halt there, before any, and after parking short. */
const DEPARTURE_RADIUS_M = 50;
const OVERSHOOT_RADIUS_M = 100;
const UNREACHED_RADIUS_M = PARKING_RADIUS_M + 20;
const MAX_BRAKING_DURATION_MS = 10 * SECOND_MS;
/** Beyond this distance the visit ends at any speed, as when the car leaves in a queue. */
const MAX_WALKING_DISTANCE_M = 400;

function hasTurnAhead({ instructions }: Guidance, { deviatedAtMs, instructionIndex }: NavigationState): boolean {
  return deviatedAtMs === null && instructionIndex < instructions.length - 1;
}

/** Unless it `isBesideStop`, a car that waits before a turn is more likely to be at a signal. */
export function hasParkedNearStop(
  guidance: Guidance,
  state: NavigationState,
  fix: LocationFix,
  isBesideStop: boolean,
): boolean {
  const { stops, drivenAtMs } = state;
  if (stops.length === 0 || drivenAtMs === null || fix.timeMs - drivenAtMs < PARKING_DELAY_MS) return false;
  const isNear = [stops[0].place, getEndPoint(guidance)].some((point) => getDistanceM(fix, point) <= PARKING_RADIUS_M);
  return isBesideStop || (isNear && !hasTurnAhead(guidance, state));
}

/** True from the arrival at a stop until the car is driven again, when the phone may be carried on foot. */
export function isParked({ visit, drivenAtMs, pastStops, position }: NavigationState): boolean {
  return visit !== null || (drivenAtMs === null && getPastStopDistanceM(pastStops, position) <= MAX_WALKING_DISTANCE_M);
}

/** Returns a stop after the next one that the car has parked at. The driver decides whether that was a visit. */
export function findParkedLaterStop(state: NavigationState): RemainingStop | undefined {
  const { stops, position, drivenAtMs, locatedAtMs, recentFixes } = state;
  const hasHalted = recentFixes.length > 0 && !getMotion(recentFixes).isMoving;
  const isStanding = drivenAtMs === null ? hasHalted : locatedAtMs - drivenAtMs >= PARKING_DELAY_MS;
  if (!isStanding) return undefined;
  // `stops[index]` precedes each of them, so its onward leg has the gap between that stop and the road.
  return stops.slice(1).find(({ place }, index) => {
    const radiusM = LATER_STOP_RADIUS_M + stops[index].onwardLeg.destinationGapM;
    const distanceM = getDistanceM(position, getRoutingPoint(place));
    return distanceM <= radiusM && distanceM < getDistanceM(position, getRoutingPoint(stops[0].place));
  });
}

function getDepartureRadiusM({ hasReached, hasHalted }: StopVisit): number {
  if (!hasReached) return UNREACHED_RADIUS_M;
  return hasHalted ? DEPARTURE_RADIUS_M : OVERSHOOT_RADIUS_M;
}

/** On a short leg, the car slows down again before it is outside the departure radius. */
function hasDrivenToNextStop({ stops, drivenAtMs }: NavigationState, fix: LocationFix): boolean {
  if (drivenAtMs === null || fix.timeMs - drivenAtMs > MAX_BRAKING_DURATION_MS) return false;
  return getDistanceM(fix, getEndPoint(createGuidance(stops[0].onwardLeg))) <= REACHED_RADIUS_M;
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
    getStopDistanceM(stops[0].place, getEndPoint(guidance), position);
  const isInCar = isDriving(recentFixes);
  const visit = {
    hasReached: previous.hasReached || (getVisitDistanceM(fix) <= REACHED_RADIUS_M && !hasTurnAhead(guidance, state)),
    // A long gap between locations is a halt too, as in an underground car park.
    hasHalted: previous.hasHalted || !isInCar || fix.timeMs - recentFixes[0].timeMs >= PARKING_DELAY_MS,
  };

  const distanceM = getVisitDistanceM(fix);
  const hasLeft =
    (isInCar && distanceM > getDepartureRadiusM(visit)) ||
    (visit.hasReached && distanceM > DEPARTURE_RADIUS_M && hasDrivenToNextStop(state, fix)) ||
    recentFixes.filter((recent) => getVisitDistanceM(recent) > MAX_WALKING_DISTANCE_M).length >= DRIVING_FIX_COUNT;
  const headingDeg = (isInCar ? getTravelHeadingDeg(fix) : undefined) ?? state.headingDeg;
  return {
    state: { ...state, visit, position: toLatLng(fix), headingDeg },
    events: hasLeft ? [{ type: 'stopLeft', outcome: visit.hasHalted ? 'done' : 'skipped' }] : [],
  };
}
