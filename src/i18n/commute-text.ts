import { placeSchema, type Place } from '@darbak/core/api/search';
import { isRamadan } from '@darbak/core/calendar';
import { findNearestCity } from '@darbak/core/cities';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import type { LatLng } from '@darbak/core/geo';
import { applyAddress, createPinnedPlace, isPinnedPlace } from '@darbak/core/places';
import { foldText, toPlainLine } from '@darbak/core/text';
import { floorToMinute, getLocalDay, HOUR_MS, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { inRange } from 'es-toolkit';
import {
  COMMUTE_ROLES,
  findCommuteRole,
  findRoleAt,
  type CommutePlaces,
  type CommuteRole,
} from '@/lib/commute/commute-places';
import { getPrayerTimesMs } from '@/lib/prayer/prayer-times';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { t } from '.';
import { formatArrivalTime, formatClockTime, formatDay, joinFacts } from './format';

const IFTAR_LEAD_MS = 2 * HOUR_MS;

/** The role's own name comes first. */
function listRoleNames(role: CommuteRole): string[] {
  return [t(`commute.${role}.name`), ...t(`commute.${role}.aliases`, { returnObjects: true })];
}

export function findNamedRole(text: string): CommuteRole | undefined {
  const foldedText = foldText(toPlainLine(text));
  return COMMUTE_ROLES.find((role) => listRoleNames(role).some((name) => foldText(name) === foldedText));
}

/** Returns `place` as the end of a trip, under the name of `role`. */
export function nameByRole(place: Place, role: CommuteRole): Place {
  return { ...placeSchema.parse(place), name: t(`commute.${role}.name`) };
}

/** True for a pin that is named by its coordinates or its address, and not by the user. */
function hasGeneratedName(place: Place): boolean {
  const pin = createPinnedPlace(place);
  const address = { street: place.street ?? null, district: place.district };
  return isPinnedPlace(place) && [pin.name, applyAddress(pin, address).name].includes(place.name);
}

/**
 * Renames `place` after Home or Work when it is that place, or a pin there that the user has not named. Any other
 * place, such as the shop next door, is returned unchanged.
 */
export function applyRoleName<Target extends Place>(place: Target, places: CommutePlaces): Target {
  const role = findCommuteRole(places, place) ?? (hasGeneratedName(place) ? findRoleAt(places, place) : undefined);
  return role ? { ...place, name: t(`commute.${role}.name`) } : place;
}

/** Returns Home and Work once under each name by which Search finds them. */
export function listAliasedPlaces(places: CommutePlaces): Place[] {
  return COMMUTE_ROLES.flatMap((role) => {
    const place = places[role];
    return place ? listRoleNames(role).map((name) => ({ ...nameByRole(place, role), name })) : [];
  });
}

export function formatArrival(nowMs: number, durationS: number): string {
  return t('route.arrivalAt', { time: formatArrivalTime(nowMs, durationS) });
}

export function describeDepartureTime(departure: UpcomingDeparture, nowMs: number): string {
  const { departAtMs, arriveByMs, estimate, duration } = departure;
  if (departAtMs <= nowMs) {
    return joinFacts(
      t('smartAlerts.leaveNow'),
      estimate && estimate.status !== 'grey' && formatArrival(nowMs, duration.expectedS),
    );
  }
  return joinFacts(
    getLocalDay(departAtMs) !== getLocalDay(nowMs) && formatDay(departAtMs, nowMs),
    t(`commute.card.${arriveByMs === null ? 'leaveAt' : 'leaveBy'}`, { time: formatClockTime(departAtMs) }),
  );
}

/** Agrees with `formatArrivalTime`. */
function getArrivalMinuteMs(departAtMs: number, durationS: number): number {
  return floorToMinute(departAtMs) + toWholeMinutes(durationS) * MINUTE_MS;
}

/** Returns null for a trip that arrives by `arriveByMs`. */
export function describeLateness(departAtMs: number, durationS: number, arriveByMs: number | null): string | null {
  const delayMs = getArrivalMinuteMs(departAtMs, durationS) - (arriveByMs ?? Infinity);
  return delayMs > 0 ? t('route.timing.late', { delay: formatDuration(delayMs / SECOND_MS, 'genitive') }) : null;
}

/** Returns null unless the trip leaves within `IFTAR_LEAD_MS` before iftar at `destination`. */
export function describeIftar(departAtMs: number, durationS: number, destination: LatLng): string | null {
  const localDay = getLocalDay(departAtMs);
  if (!isRamadan(localDay)) return null;
  const { maghrib } = getPrayerTimesMs(findNearestCity(destination), localDay);
  if (!inRange(departAtMs, maghrib - IFTAR_LEAD_MS, maghrib)) return null;
  const isLate = getArrivalMinuteMs(departAtMs, durationS) > maghrib;
  return t(`commute.card.${isLate ? 'afterIftar' : 'iftar'}`, { time: formatClockTime(maghrib) });
}
