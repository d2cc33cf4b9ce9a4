import { getPublicHoliday } from '@darbak/core/calendar';
import { CITIES, findRegion, type CityId } from '@darbak/core/cities';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { getLocalDay, getMinuteOfDay, getWeekday, HOUR_MS, MINUTE_MS, WORKDAYS } from '@darbak/core/time';
import { inRange, minBy } from 'es-toolkit';
import { roundToGrid } from '../smart-alerts/estimates';
import { isReminder } from '../smart-alerts/patterns';
import { isNearPlace } from '../smart-alerts/places';
import type { UpcomingDeparture } from '../smart-alerts/upcoming-departures';
import {
  isAtPlace,
  type CommutePlace,
  type CommutePlaces,
  type CommuteRole,
  type UserPosition,
} from './commute-places';
import { getPlaceEnd, getPositionEnd, type RequestEnd } from './request-ends';

export interface TripContext {
  nowMs: number;
  /** The city that the Map shows. */
  city: CityId;
  /** Null while location is off. */
  position: UserPosition | null;
  places: CommutePlaces;
  /** Those scheduled after `nowMs - MAX_LATENESS_MS`. */
  departures: UpcomingDeparture[];
}

type DepartureContext = Pick<TripContext, 'nowMs' | 'position' | 'departures'>;

export interface RegularTrip {
  type: 'regular';
  id: string;
  departure: UpcomingDeparture;
  /** False while the departure is more than `DUE_LEAD_MS` away. */
  isDue: boolean;
}

/** A trip to Home or Work that leaves now. */
export interface CommuteTrip {
  type: 'commute';
  id: string;
  role: CommuteRole;
  place: CommutePlace;
  origin: RequestEnd;
  destination: RequestEnd;
  /** The place that replaces the user's position while location is off. */
  assumedOriginRole: CommuteRole | null;
}

/** A trip that leaves now for the destination of a reminder, which was set for another origin. */
export interface ReminderTrip {
  type: 'reminder';
  id: string;
  departure: UpcomingDeparture;
  origin: RequestEnd;
  destination: RequestEnd;
}

/** A dismissal lasts for as long as `id` stays the same. */
export type LikelyTrip = RegularTrip | CommuteTrip | ReminderTrip;

type DayPeriod = 'workdayMorning' | 'workdayAfternoon' | 'timeOff';

export const MAX_LATENESS_MS = 45 * MINUTE_MS;
const DUE_LEAD_MS = 3 * HOUR_MS;
/** The drive from elsewhere can be longer than the one that the reminder planned. */
const REMINDER_LEAD_MS = HOUR_MS;
/** Reaches from the end of one workday to the next morning's departure. */
const MAX_LEAD_MS = 16 * HOUR_MS;
const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const AFTERNOON_END_HOUR = 19;

function getDayPeriod(nowMs: number): DayPeriod {
  const localDay = getLocalDay(nowMs);
  const hour = getMinuteOfDay(nowMs) / 60;
  const isWorkday = WORKDAYS.includes(getWeekday(localDay)) && getPublicHoliday(localDay) === null;
  if (!isWorkday || !inRange(hour, MORNING_START_HOUR, AFTERNOON_END_HOUR)) return 'timeOff';
  return hour < AFTERNOON_START_HOUR ? 'workdayMorning' : 'workdayAfternoon';
}

function isAtOrigin(position: UserPosition, { from, to }: UpcomingDeparture): boolean {
  const originDistanceM = getDistanceM(position, from);
  const isNearOrigin = isNearPlace(from, position) || originDistanceM <= position.accuracyM;
  return isNearOrigin && getDistanceM(position, to) > Math.max(originDistanceM, position.accuracyM);
}

/** True after a short trip, such as a school run, from which the user is back within `MAX_LATENESS_MS`. */
function isCompleted({ pattern, departAtMs }: UpcomingDeparture, nowMs: number): boolean {
  return pattern.lastTripAtMs !== null && pattern.lastTripAtMs > departAtMs && pattern.lastTripAtMs <= nowMs;
}

function canDepart(departure: UpcomingDeparture, { position, nowMs }: DepartureContext): boolean {
  return !isCompleted(departure, nowMs) && (position === null || isAtOrigin(position, departure));
}

/** Returns the departure nearest to `nowMs`. An overdue one counts only while the user can still make it. */
export function selectNextDeparture(context: DepartureContext): UpcomingDeparture | undefined {
  const { departures, nowMs } = context;
  const candidates = departures.filter((departure) => departure.departAtMs > nowMs || canDepart(departure, context));
  return minBy(candidates, ({ departAtMs }) => Math.abs(departAtMs - nowMs));
}

/** Jeddah and Mecca are one region, so a trip can run between them. */
function isInRegion({ city }: TripContext, ...points: LatLng[]): boolean {
  return points.every((point) => findRegion(point) === CITIES[city].region);
}

function findRegularTrip(context: TripContext): RegularTrip | null {
  const { nowMs } = context;
  const departures = context.departures
    .filter(({ from, to }) => isInRegion(context, from, to))
    .filter((departure) => departure.departAtMs - nowMs <= MAX_LEAD_MS && canDepart(departure, context));
  const departure = selectNextDeparture({ ...context, departures });
  if (!departure) return null;
  const isDue = departure.departAtMs - nowMs <= DUE_LEAD_MS;
  return { type: 'regular', id: `${departure.id}/${isDue ? 'due' : 'later'}`, departure, isDue };
}

function isDueReminder({ pattern, departAtMs, arriveByMs }: UpcomingDeparture, nowMs: number): boolean {
  const endMs = arriveByMs ?? departAtMs + MAX_LATENESS_MS;
  return isReminder(pattern) && nowMs >= departAtMs - REMINDER_LEAD_MS && nowMs <= endMs;
}

/** Omits a reminder with stops, because the user may have made some of them. */
function findReminderTrip(context: TripContext): ReminderTrip | null {
  const { nowMs, position, places, departures } = context;
  if (!position) return null;
  const departure = departures
    .filter((candidate) => isDueReminder(candidate, nowMs) && !isCompleted(candidate, nowMs))
    .filter(({ to, stops }) => stops.length === 0 && isInRegion(context, to) && !isNearPlace(to, position))
    .find((candidate) => !isAtOrigin(position, candidate));
  if (!departure) return null;
  const destination = { point: roundToGrid(departure.to), isRounded: true };
  return {
    type: 'reminder',
    id: `${departure.id}/due`,
    departure,
    origin: getPositionEnd(position, places),
    destination,
  };
}

function findCommuteTrip(context: TripContext): CommuteTrip | null {
  const { nowMs, position, places } = context;
  const period = getDayPeriod(nowMs);
  const role = period === 'workdayMorning' && places.work ? 'work' : 'home';
  const place = places[role];
  if (!place || !isInRegion(context, place)) return null;

  const id = `${role}/${getLocalDay(nowMs)}/${period}`;
  const trip = { type: 'commute', id, role, place, destination: getPlaceEnd(place) } as const;
  if (position) {
    if (isAtPlace(position, place)) return null;
    return { ...trip, origin: getPositionEnd(position, places), assumedOriginRole: null };
  }
  const originRole = role === 'home' ? 'work' : 'home';
  const originPlace = places[originRole];
  if (period === 'timeOff' || !originPlace || !isInRegion(context, originPlace)) return null;
  return { ...trip, origin: getPlaceEnd(originPlace), assumedOriginRole: originRole };
}

/** Returns a due reminder or regular trip, or else Home or Work, or else a later regular trip, or else null. */
export function selectLikelyTrip(context: TripContext): LikelyTrip | null {
  if (context.position && !isInRegion(context, context.position)) return null;
  const regularTrip = findRegularTrip(context);
  return findReminderTrip(context) ?? (regularTrip?.isDue ? regularTrip : (findCommuteTrip(context) ?? regularTrip));
}
