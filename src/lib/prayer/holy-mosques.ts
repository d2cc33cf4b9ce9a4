import type { Route } from '@darbak/core/api/route';
import type { Place, SearchResult } from '@darbak/core/api/search';
import { isHajjDay, isMeccaPermitDay, isRamadan } from '@darbak/core/calendar';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { getLocalDay, HOUR_MS, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { sortBy, sumBy } from 'es-toolkit';
import type { FavouriteRoute } from '../favourites/favourite-types';
import type { PreviewedTrip } from '../route/previewed-trip';
import { getPrayerTimesMs, isFriday } from './prayer-times';
import { listVisits } from './trip-visits';

export interface HolyMosque {
  city: 'mecca' | 'medina';
  centre: LatLng;
}

type CrowdPeriod = 'hajj' | 'eid' | 'ramadan' | 'friday';

export interface CrowdWarning {
  mosque: HolyMosque;
  period: CrowdPeriod;
  /** The leg that ends at the mosque. */
  legIndex: number;
}

export const HOLY_MOSQUES: HolyMosque[] = [
  { city: 'mecca', centre: { lat: 21.4225, lng: 39.8262 } },
  { city: 'medina', centre: { lat: 24.4686, lng: 39.6112 } },
];
export const CAR_PARK_RADIUS_M = 3000;

/** Includes the gates and the hotels around the courtyards. */
const MOSQUE_RADIUS_M = 1000;
const MAX_CAR_PARK_COUNT = 6;
/** The map has one entry for each section of a large car park. */
const MIN_CAR_PARK_SPACING_M = 400;

/** The hours around each prayer are assumptions, not measurements. */
export function findCrowdPeriod({ city }: HolyMosque, timeMs: number): CrowdPeriod | null {
  const localDay = getLocalDay(timeMs);
  if (isHajjDay(localDay) || (city === 'mecca' && isMeccaPermitDay(localDay))) return 'hajj';

  const { fajr, dhuhr, maghrib } = getPrayerTimesMs(city, localDay);
  const isEidAlFitr = isRamadan(localDay - 1) && !isRamadan(localDay);
  if (isEidAlFitr && timeMs <= fajr + 4 * HOUR_MS) return 'eid';

  // The first night of Ramadan precedes its first day.
  const isRamadanEvening = (isRamadan(localDay) || isRamadan(localDay + 1)) && timeMs >= maghrib - 2 * HOUR_MS;
  if (isRamadanEvening || (isRamadan(localDay) && timeMs <= fajr + HOUR_MS)) return 'ramadan';

  return isFriday(localDay) && timeMs >= dhuhr - 3 * HOUR_MS && timeMs <= dhuhr + 2 * HOUR_MS ? 'friday' : null;
}

function findHolyMosque(place: Place): HolyMosque | undefined {
  const radiusM = place.kind === 'parking' ? CAR_PARK_RADIUS_M : MOSQUE_RADIUS_M;
  return HOLY_MOSQUES.find(({ centre }) => getDistanceM(centre, place) <= radiusM);
}

function findVisitWarning(visits: { place: Place; arriveAtMs: number }[]): CrowdWarning | null {
  for (const [legIndex, { place, arriveAtMs }] of visits.entries()) {
    const mosque = findHolyMosque(place);
    const period = mosque && findCrowdPeriod(mosque, arriveAtMs);
    if (period) return { mosque, period, legIndex };
  }
  return null;
}

/** Returns a warning for the first place that `trip` reaches at a holy mosque during a crowd period. */
export function findCrowdWarning(trip: PreviewedTrip): CrowdWarning | null {
  return findVisitWarning(listVisits(trip));
}

/** Like `findCrowdWarning`, for a departure at `nowMs`. A favourite has no leg durations, so its legs count as equal. */
export function findFavouriteCrowdWarning(
  { stops, destination, conditions }: FavouriteRoute,
  nowMs: number,
): CrowdWarning | null {
  if (!conditions) return null;
  const places = [...stops.map(({ place }) => place), destination];
  const visits = places.map((place, index) => {
    const drivingMs = (conditions.durationS * SECOND_MS * (index + 1)) / places.length;
    const stayMs = sumBy(stops.slice(0, index), ({ stayMinutes }) => stayMinutes * MINUTE_MS);
    return { place, arriveAtMs: nowMs + drivingMs + stayMs };
  });
  return findVisitWarning(visits);
}

/** The traffic model has no figures for the crowds, so a route with a `warning` is never shown as clear. */
export function getDisplayedStatus(status: Route['status'], warning: CrowdWarning | null): Route['status'] | 'unknown' {
  return status === 'green' && warning ? 'unknown' : status;
}

/** Selects car parks that lie apart from each other, preferring named ones, and returns them nearest first. */
export function selectCarParks(results: SearchResult[]): SearchResult[] {
  const candidates = results.filter(({ kind, distanceM }) => kind === 'parking' && distanceM <= CAR_PARK_RADIUS_M);
  const isUnnamed = ({ name }: SearchResult): boolean => name === PLACE_KINDS.parking.label;
  const carParks: SearchResult[] = [];
  for (const candidate of sortBy(candidates, [isUnnamed, 'distanceM'])) {
    if (carParks.every((carPark) => getDistanceM(carPark, candidate) >= MIN_CAR_PARK_SPACING_M)) {
      carParks.push(candidate);
    }
  }
  return sortBy(carParks.slice(0, MAX_CAR_PARK_COUNT), ['distanceM']);
}
