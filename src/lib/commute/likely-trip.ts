import { getPublicHoliday } from '@darbak/core/calendar';
import { findCity, type CityId } from '@darbak/core/cities';
import { getDistanceM } from '@darbak/core/geo';
import { getLocalDay, getMinuteOfDay, getWeekday, HOUR_MS, MINUTE_MS, WORKDAYS } from '@darbak/core/time';
import { inRange, minBy } from 'es-toolkit';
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

/** A dismissal lasts for as long as `id` stays the same. */
export type LikelyTrip = RegularTrip | CommuteTrip;

type DayPeriod = 'workdayMorning' | 'workdayAfternoon' | 'timeOff';

export const MAX_LATENESS_MS = 45 * MINUTE_MS;
const DUE_LEAD_MS = 3 * HOUR_MS;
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

function findRegularTrip(context: TripContext): RegularTrip | null {
  const { city, nowMs } = context;
  const departures = context.departures
    .filter(({ from, to }) => findCity(from) === city && findCity(to) === city)
    .filter((departure) => departure.departAtMs - nowMs <= MAX_LEAD_MS && canDepart(departure, context));
  const departure = selectNextDeparture({ ...context, departures });
  if (!departure) return null;
  const isDue = departure.departAtMs - nowMs <= DUE_LEAD_MS;
  return { type: 'regular', id: `${departure.id}/${isDue ? 'due' : 'later'}`, departure, isDue };
}

function selectRole({ position, places }: TripContext, period: DayPeriod): CommuteRole {
  const isAtWork = position !== null && places.work !== null && isAtPlace(position, places.work);
  return period === 'workdayMorning' && places.work !== null && !isAtWork ? 'work' : 'home';
}

function findCommuteTrip(context: TripContext): CommuteTrip | null {
  const { nowMs, city, position, places } = context;
  const period = getDayPeriod(nowMs);
  const role = selectRole(context, period);
  const otherRole = role === 'home' ? 'work' : 'home';
  const [place, otherPlace] = [places[role], places[otherRole]];
  if (!place || findCity(place) !== city) return null;

  const id = `${role}/${getLocalDay(nowMs)}/${period}`;
  const trip = { type: 'commute', id, role, place, destination: getPlaceEnd(place) } as const;
  if (position) {
    if (isAtPlace(position, place)) return null;
    return { ...trip, origin: getPositionEnd(position, otherPlace), assumedOriginRole: null };
  }
  if (period === 'timeOff' || !otherPlace || findCity(otherPlace) !== city) return null;
  return { ...trip, origin: getPlaceEnd(otherPlace), assumedOriginRole: otherRole };
}

/** Returns a regular trip that is due, or else Home or Work, or else a later regular trip, or else null. */
export function selectLikelyTrip(context: TripContext): LikelyTrip | null {
  if (context.position && findCity(context.position) !== context.city) return null;
  const regularTrip = findRegularTrip(context);
  return regularTrip?.isDue ? regularTrip : (findCommuteTrip(context) ?? regularTrip);
}
