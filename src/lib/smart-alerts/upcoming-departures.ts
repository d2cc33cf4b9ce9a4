import type { WordedConditions } from '@darbak/core/conditions-text';
import type { LatLng } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import { getTravelTimeS } from '@darbak/core/speed';
import { DAY_MS, floorToMinute, getLocalDay, HOUR_MS, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { orderBy, partition, range, sortBy, sumBy, uniqWith } from 'es-toolkit';
import { estimateCrowdWarning, type CrowdWarning } from '../prayer/holy-mosques';
import {
  adjustConditions,
  findCorrection,
  predictDuration,
  type Correction,
  type PredictedDuration,
} from './correction';
import { findEstimate, getModelDurationS, type Estimate } from './estimates';
import { hasSameItinerary, isReminder, isUserScheduled, listSmartAlertTrips, type SmartAlertTrip } from './patterns';
import { getPauseReason, getSkipReason } from './pauses';
import { isNearPlace } from './places';
import { getScheduledTimeMs, isScheduledOn } from './schedule';
import type { DeparturePattern, SmartAlertHistory } from './smart-alert-types';
import { getKnownPosition, type TrackerState } from './visit-tracker';

export interface SmartAlertState extends SmartAlertHistory {
  tracker: TrackerState;
  estimates: Estimate[];
}

interface CorrectedTrip extends SmartAlertTrip {
  /** Null until the phone has timed enough of the driver's trips. */
  correction: Correction | null;
}

export interface UpcomingDeparture extends CorrectedTrip {
  /** The same for one pattern on one day, even when the pattern's time shifts. It is the notification's id. */
  id: string;
  /** The pattern's time on this day, of departure or of arrival. */
  scheduledAtMs: number;
  arriveByMs: number | null;
  /** With `arriveByMs`, it follows from `duration.maxS` and may have passed. */
  departAtMs: number;
  alertAtMs: number;
  estimate: Estimate | undefined;
  /** Without `estimate`, it is derived from the straight-line distance. */
  duration: PredictedDuration;
}

export const ALERT_LEAD_MS = 15 * MINUTE_MS;
/** A phone that never wakes cannot notice a change of routine, so a learned trip is scheduled for one week only. */
const LEARNED_HORIZON_DAYS = 7;
const USER_HORIZON_DAYS = 84;
/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_PENDING_ALERTS = 60;
/** A user who is elsewhere this close to a departure has left already. Coming back schedules the alert again. */
const PRESENCE_LEAD_MS = 4 * HOUR_MS;
const DUPLICATE_WINDOW_MS = 30 * MINUTE_MS;
/** Speeds along the straight line. A trip's length beyond `MAX_STREET_LENGTH_M` is taken to be on a highway. */
const GUESSED_SPEEDS_KMH = { street: 25, highway: 60 };
const MAX_STREET_LENGTH_M = 15_000;

function listScheduledDays(pattern: DeparturePattern, tracker: TrackerState, nowMs: number): number[] {
  const endMs = nowMs + (isUserScheduled(pattern) ? USER_HORIZON_DAYS : LEARNED_HORIZON_DAYS) * DAY_MS;
  return range(getLocalDay(nowMs), getLocalDay(endMs) + 1).filter((localDay) => {
    const timeMs = getScheduledTimeMs(pattern, localDay);
    const isScheduled = timeMs > nowMs && timeMs <= endMs && isScheduledOn(pattern, localDay);
    return isScheduled && getSkipReason(pattern, localDay, tracker) === null;
  });
}

function guessDurationS({ from, stops, to }: SmartAlertTrip): number {
  const { lengthM } = createPath([from, ...stops, to]);
  const streetLengthM = Math.min(lengthM, MAX_STREET_LENGTH_M);
  const { street, highway } = GUESSED_SPEEDS_KMH;
  return getTravelTimeS(streetLengthM, street) + getTravelTimeS(lengthM - streetLengthM, highway);
}

function planDeparture(trip: CorrectedTrip, localDay: number, estimates: Estimate[]): UpcomingDeparture {
  const { pattern } = trip;
  const scheduledAtMs = getScheduledTimeMs(pattern, localDay);
  const estimate = findEstimate(estimates, pattern.id, scheduledAtMs);
  const duration = predictDuration(estimate ? getModelDurationS(estimate, pattern) : guessDurationS(trip), trip);
  const arriveByMs = pattern.timeKind === 'arrive' ? scheduledAtMs : null;
  const departAtMs = arriveByMs === null ? scheduledAtMs : floorToMinute(arriveByMs - duration.maxS * SECOND_MS);
  const times = { scheduledAtMs, arriveByMs, departAtMs, alertAtMs: departAtMs - ALERT_LEAD_MS };
  return { ...trip, ...times, id: `${pattern.id}/${localDay}`, estimate, duration };
}

/** Returns the time that `trip`, one of `trips`, needs before an arrival time on the day of `nowMs`. */
export function predictTripDurationS(
  trip: SmartAlertTrip,
  trips: SmartAlertTrip[],
  estimates: Estimate[],
  nowMs: number,
): number {
  const correction = findCorrection(trips, estimates, trip);
  return planDeparture({ ...trip, correction }, getLocalDay(nowMs), estimates).duration.maxS;
}

function hasLeft({ pattern, from, departAtMs }: UpcomingDeparture, position: LatLng | null, nowMs: number): boolean {
  if (position === null || isReminder(pattern)) return false;
  return departAtMs - nowMs <= PRESENCE_LEAD_MS && !isNearPlace(from, position);
}

function isRepeatedEntry(first: UpcomingDeparture, second: UpcomingDeparture): boolean {
  const hasSameTime = first.scheduledAtMs === second.scheduledAtMs && first.arriveByMs === second.arriveByMs;
  return hasSameTime && hasSameItinerary(first, second);
}

/**
 * Removes each departure that the user entered twice, and each learned one that coincides with one that the user
 * scheduled or with a more frequent one.
 */
function removeDuplicates(departures: UpcomingDeparture[]): UpcomingDeparture[] {
  const [userScheduled, learned] = partition(departures, ({ pattern }) => isUserScheduled(pattern));
  const kept = uniqWith(userScheduled, isRepeatedEntry);
  for (const departure of orderBy(learned, [({ pattern }) => pattern.samples], ['desc'])) {
    const isSameDeparture = ({ from, departAtMs }: UpcomingDeparture): boolean =>
      Math.abs(departAtMs - departure.departAtMs) <= DUPLICATE_WINDOW_MS && isNearPlace(from, departure.from);
    if (!kept.some(isSameDeparture)) kept.push(departure);
  }
  return kept;
}

/** Returns the next `MAX_PENDING_ALERTS` departures that are due an alert, earliest first. */
export function listUpcomingDepartures(state: SmartAlertState, nowMs: number): UpcomingDeparture[] {
  const { estimates, tracker } = state;
  const position = getKnownPosition(tracker, nowMs);
  const trips = listSmartAlertTrips(state);
  const departures = trips
    .filter((trip) => getPauseReason(trip, state, nowMs) === null)
    .map((trip) => ({ ...trip, correction: findCorrection(trips, estimates, trip) }))
    .flatMap((trip) =>
      listScheduledDays(trip.pattern, tracker, nowMs).map((day) => planDeparture(trip, day, estimates)),
    )
    .filter((departure) => !hasLeft(departure, position, nowMs));
  return sortBy(removeDuplicates(departures), ['departAtMs']).slice(0, MAX_PENDING_ALERTS);
}

/** Returns the conditions of `departure` for display. Null without an estimate, or with one that version 1 stored. */
export function getDepartureConditions({ estimate, correction }: UpcomingDeparture): WordedConditions | null {
  return estimate?.comparison ? adjustConditions({ ...estimate, ...estimate.comparison }, correction) : null;
}

export function findDepartureCrowdWarning(departure: UpcomingDeparture): CrowdWarning | null {
  const { from, stops, to, pattern, departAtMs, duration } = departure;
  const drivingS = duration.expectedS - sumBy(stops, ({ stayS }) => stayS);
  const trip = { origin: from, stops, destination: to, polyline: pattern.usualPolyline };
  return estimateCrowdWarning(trip, departAtMs, drivingS);
}
