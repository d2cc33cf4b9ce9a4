import type { Place, SearchResult } from '@darbak/core/api/search';
import { isHajjDay, isMeccaPermitDay, isRamadan } from '@darbak/core/calendar';
import { findCity } from '@darbak/core/cities';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { decodePolyline } from '@darbak/core/polyline';
import { getLocalDay, HOUR_MS, SECOND_MS } from '@darbak/core/time';
import { sortBy, sumBy } from 'es-toolkit';
import type { FavouriteRoute } from '../favourites/favourite-types';
import type { PlannedStop } from '../route/planned-stop';
import type { PreviewedTrip } from '../route/previewed-trip';
import { getPrayerTimesMs, isFriday } from './prayer-times';
import { listVisits } from './trip-visits';

export interface HolyMosque {
  city: 'mecca' | 'medina';
  centre: LatLng;
}

type CrowdPeriod = 'hajj' | 'eid' | 'ramadan' | 'friday';

export interface CrowdWarning {
  /** Null for Mina, Muzdalifah and Arafat. */
  mosque: HolyMosque | null;
  period: CrowdPeriod;
  /** The leg that ends at `mosque`. Absent when the trip only starts there. */
  legIndex?: number;
}

/** A trip of which only the total driving time is known, such as a favourite or a regular trip. */
export interface EstimatedTrip {
  origin: Place | LatLng;
  stops?: (PlannedStop | (LatLng & { stayS?: number }))[];
  destination: Place | LatLng;
  polyline?: string | null;
}

interface Visit {
  place: Place | LatLng;
  arriveAtMs: number;
}

export const HOLY_MOSQUES: HolyMosque[] = [
  { city: 'mecca', centre: { lat: 21.4225, lng: 39.8262 } },
  { city: 'medina', centre: { lat: 24.4686, lng: 39.6112 } },
];
export const CAR_PARK_RADIUS_M = 3000;

/** Includes the gates and the hotels around the courtyards. */
const MOSQUE_RADIUS_M = 1000;
const HAJJ_SITES = [
  { name: 'Mina', centre: { lat: 21.4133, lng: 39.8933 }, radiusM: 2600 },
  { name: 'Muzdalifah', centre: { lat: 21.388, lng: 39.92 }, radiusM: 2500 },
  { name: 'Arafat', centre: { lat: 21.355, lng: 39.984 }, radiusM: 3000 },
];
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

function findMosqueWarning(place: Place | LatLng, timeMs: number): CrowdWarning | null {
  const radiusM = 'kind' in place && place.kind === 'parking' ? CAR_PARK_RADIUS_M : MOSQUE_RADIUS_M;
  const mosque = HOLY_MOSQUES.find(({ centre }) => getDistanceM(centre, place) <= radiusM);
  const period = mosque && findCrowdPeriod(mosque, timeMs);
  return period ? { mosque, period } : null;
}

function isInHajjSite(point: LatLng): boolean {
  return HAJJ_SITES.some(({ centre, radiusM }) => getDistanceM(centre, point) <= radiusM);
}

/** An arrival at a mosque takes precedence, because only that warning can offer car parks. */
function findVisitWarning(start: Visit, arrivals: Visit[], polyline?: string | null): CrowdWarning | null {
  for (const [legIndex, { place, arriveAtMs }] of arrivals.entries()) {
    const warning = findMosqueWarning(place, arriveAtMs);
    if (warning) return { ...warning, legIndex };
  }
  const visits = [start, ...arrivals];
  if (visits.some(({ arriveAtMs }) => isHajjDay(getLocalDay(arriveAtMs)))) {
    const places = visits.map(({ place }) => place);
    if ([...places, ...decodePolyline(polyline ?? '')].some(isInHajjSite)) return { mosque: null, period: 'hajj' };
    // The speed model treats Hajj as a quiet holiday in all of Mecca.
    if (places.some((place) => findCity(place) === 'mecca')) return { mosque: HOLY_MOSQUES[0], period: 'hajj' };
  }
  return findMosqueWarning(start.place, start.arriveAtMs);
}

/** Returns a warning when `trip` starts, stops or ends at a holy mosque in a crowd period, or crosses a Hajj site. */
export function findCrowdWarning(trip: PreviewedTrip): CrowdWarning | null {
  const start = { place: trip.origin.place, arriveAtMs: trip.departAtMs };
  return findVisitWarning(start, listVisits(trip), trip.route.polyline);
}

/** Like `findCrowdWarning`, with `drivingS` divided equally among the legs. */
export function estimateCrowdWarning(trip: EstimatedTrip, departAtMs: number, drivingS: number): CrowdWarning | null {
  const stops = (trip.stops ?? []).map((stop) =>
    'place' in stop ? { place: stop.place, stayS: stop.stayMinutes * 60 } : { place: stop, stayS: stop.stayS ?? 0 },
  );
  const arrivals = [...stops, { place: trip.destination }].map(({ place }, index, legs) => {
    const elapsedS = (drivingS * (index + 1)) / legs.length + sumBy(stops.slice(0, index), ({ stayS }) => stayS);
    return { place, arriveAtMs: departAtMs + elapsedS * SECOND_MS };
  });
  return findVisitWarning({ place: trip.origin, arriveAtMs: departAtMs }, arrivals, trip.polyline);
}

export function findFavouriteCrowdWarning(route: FavouriteRoute, nowMs: number): CrowdWarning | null {
  return route.conditions && estimateCrowdWarning(route, nowMs, route.conditions.durationS);
}

/** Ranks a public car park's name first, then no name, then any other name, which is usually a business's. */
function getNameRank({ name }: SearchResult): number {
  if (name === PLACE_KINDS.parking.label) return 1;
  return /موا?قف/.test(name) ? 0 : 2;
}

/** Selects car parks that lie apart from each other, by `getNameRank`, and returns them nearest first. */
export function selectCarParks(results: SearchResult[]): SearchResult[] {
  const candidates = results.filter(({ kind, distanceM }) => kind === 'parking' && distanceM <= CAR_PARK_RADIUS_M);
  const carParks: SearchResult[] = [];
  for (const candidate of sortBy(candidates, [getNameRank, 'distanceM'])) {
    if (carParks.every((carPark) => getDistanceM(carPark, candidate) >= MIN_CAR_PARK_SPACING_M)) {
      carParks.push(candidate);
    }
  }
  return sortBy(carParks.slice(0, MAX_CAR_PARK_COUNT), ['distanceM']);
}
