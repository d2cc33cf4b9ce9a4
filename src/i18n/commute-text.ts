import type { RouteConditions } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { describeUsualDifference } from '@darbak/core/conditions-text';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import { applyAddress, createPinnedPlace, isPinnedPlace } from '@darbak/core/places';
import { foldText, toPlainLine } from '@darbak/core/text';
import { getLocalDay } from '@darbak/core/time';
import {
  COMMUTE_ROLES,
  findCommuteRole,
  findRoleAt,
  type CommutePlaces,
  type CommuteRole,
} from '@/lib/commute/commute-places';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { t } from '.';
import { formatArrivalTime, formatClockTime, formatDay, joinFacts } from './format';
import { formatSource } from './source-text';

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

/** Has the minutes of `formatTripDuration`, whose words would take three of the card's lines from an hour up. */
export function formatShortDuration({ duration, correction }: UpcomingDeparture): string {
  if (!correction) return formatDuration(duration.expectedS);
  return t('commute.card.range', { min: toWholeMinutes(duration.minS), count: toWholeMinutes(duration.maxS) });
}

/** Omits the source `typical`, which the Map's traffic status names just above the card. */
export function describeTraffic(conditions: Omit<RouteConditions, 'lengthM'>): string {
  return joinFacts(describeUsualDifference(conditions), conditions.source !== 'typical' && formatSource(conditions));
}

export function formatArrival(nowMs: number, durationS: number): string {
  return t('commute.card.arrival', { time: formatArrivalTime(nowMs, durationS) });
}

export function describeDepartureTime(departure: UpcomingDeparture, nowMs: number): string {
  const { departAtMs, arriveByMs, estimate, duration } = departure;
  if (departAtMs <= nowMs) {
    return joinFacts(t('smartAlerts.leaveNow'), estimate && formatArrival(nowMs, duration.expectedS));
  }
  return joinFacts(
    getLocalDay(departAtMs) !== getLocalDay(nowMs) && formatDay(departAtMs, nowMs),
    t(`commute.card.${arriveByMs === null ? 'leaveAt' : 'leaveBy'}`, { time: formatClockTime(departAtMs) }),
  );
}
