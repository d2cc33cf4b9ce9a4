import type { Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { findNearestCity, type CityId } from '@darbak/core/cities';
import { interpolatePoint, type LatLng } from '@darbak/core/geo';
import { getLocalDay, MINUTE_MS } from '@darbak/core/time';
import { clamp, range, sum, sumBy } from 'es-toolkit';
import type { StopChoice } from '../along-route/choices';
import type { SearchRange } from '../along-route/search-requests';
import type { PreviewedTrip } from '../route/previewed-trip';
import { listAdhans, type Adhan } from './prayer-times';
import { listVisits } from './trip-visits';

export interface TripAdhan extends Adhan {
  /** Where to search for a mosque. Null when the trip already visits one at about that time. */
  mosqueRange: SearchRange | null;
}

/** The congregation starts some minutes after the adhan, so the search extends further after it than before. */
const SEARCH_BEFORE_MS = 5 * MINUTE_MS;
const SEARCH_AFTER_MS = 10 * MINUTE_MS;
/** Applies when the car hardly moves in that time, as during a stay. */
const MIN_SEARCH_LENGTH_M = 2000;
/** A visit to a mosque within this time of an adhan counts as a visit for that prayer. */
const MAX_VISIT_GAP_MS = 30 * MINUTE_MS;
/** From the adhan to the end of the congregation's prayer. Both are assumptions. */
const PRAYER_MINUTES = 25;
const FRIDAY_PRAYER_MINUTES = 45;
const MIN_PRAYER_STAY_MINUTES = 10;

function getDrivenDistanceM({ spans, lengthM }: Route, drivingS: number): number {
  let startM = 0;
  let remainingS = drivingS;
  for (const { endM, durationS } of spans) {
    if (remainingS < durationS) return startM + ((endM - startM) * remainingS) / durationS;
    startM = endM;
    remainingS -= durationS;
  }
  return lengthM;
}

/** Returns how much of each leg has been driven at `timeMs`, from 0 to 1. */
function listDrivenFractions(trip: PreviewedTrip, timeMs: number): number[] {
  return listVisits(trip).map(({ arriveAtMs }, index, visits) => {
    const startMs = index === 0 ? trip.departAtMs : visits[index - 1].leaveAtMs;
    return clamp((timeMs - startMs) / Math.max(1, arriveAtMs - startMs), 0, 1);
  });
}

function getCarOffsetM(trip: PreviewedTrip, timeMs: number): number {
  const fractions = listDrivenFractions(trip, timeMs);
  return getDrivenDistanceM(
    trip.route,
    sum(trip.route.legs.map(({ durationS }, index) => durationS * fractions[index])),
  );
}

/** Treats each leg as a straight line, which avoids decoding the polyline on every tick of the clock. */
function getCarCity(trip: PreviewedTrip, timeMs: number): CityId {
  const fractions = listDrivenFractions(trip, timeMs);
  const position = listVisits(trip).reduce<LatLng>(
    (legStart, { place }, index) => interpolatePoint(legStart, place, fractions[index]),
    trip.origin.place,
  );
  return findNearestCity(position);
}

/** Each adhan has the time of the city that the car is then in. */
function listTripAdhans(trip: PreviewedTrip): Adhan[] {
  const { departAtMs, arriveAtMs } = trip;
  const originCity = findNearestCity(trip.origin.place);
  return range(getLocalDay(departAtMs), getLocalDay(arriveAtMs) + 1)
    .flatMap((localDay) =>
      listAdhans(originCity, localDay).map((adhan, index) => {
        const city = getCarCity(trip, adhan.timeMs);
        return city === originCity ? adhan : listAdhans(city, localDay)[index];
      }),
    )
    .filter(({ timeMs }) => timeMs >= departAtMs && timeMs <= arriveAtMs);
}

/** The dataset does not record which mosques hold Friday prayer, but the name «جامع» denotes one. */
export function isFridayMosque({ name }: Place): boolean {
  return name.split(' ').some((word) => word === 'جامع' || word === 'الجامع');
}

function hasMosqueVisit(trip: PreviewedTrip, { timeMs }: Adhan): boolean {
  return listVisits(trip).some(
    ({ place, arriveAtMs, leaveAtMs }) =>
      place.category === 'mosque' && timeMs >= arriveAtMs - MAX_VISIT_GAP_MS && timeMs <= leaveAtMs + MAX_VISIT_GAP_MS,
  );
}

function getMosqueRange(trip: PreviewedTrip, { timeMs }: Adhan): SearchRange {
  const minOffsetM = getCarOffsetM(trip, timeMs - SEARCH_BEFORE_MS);
  const maxOffsetM = Math.max(getCarOffsetM(trip, timeMs + SEARCH_AFTER_MS), minOffsetM + MIN_SEARCH_LENGTH_M);
  return { originM: 0, minOffsetM, maxOffsetM };
}

/** Returns the first adhan during `trip` for which it visits no mosque, or else its first adhan. */
export function findTripAdhan(trip: PreviewedTrip): TripAdhan | null {
  const adhans = listTripAdhans(trip).map((adhan) => ({
    ...adhan,
    mosqueRange: hasMosqueVisit(trip, adhan) ? null : getMosqueRange(trip, adhan),
  }));
  return adhans.find(({ mosqueRange }) => mosqueRange !== null) ?? adhans.at(0) ?? null;
}

/** Returns the stay at the mosque of `choice` that lasts until the prayer of `adhan` has ended. */
export function getPrayerStayMinutes(trip: PreviewedTrip, adhan: Adhan, { legIndex, offsetM }: StopChoice): number {
  const { legs } = trip.route;
  const visits = listVisits(trip);
  const startMs = legIndex === 0 ? trip.departAtMs : visits[legIndex - 1].leaveAtMs;
  const legOffsetM = offsetM - sumBy(legs.slice(0, legIndex), ({ lengthM }) => lengthM);
  const arriveAtMs = startMs + ((visits[legIndex].arriveAtMs - startMs) * legOffsetM) / legs[legIndex].lengthM;
  const waitMinutes = Math.round((adhan.timeMs - arriveAtMs) / MINUTE_MS);
  const prayerMinutes = adhan.prayer === 'jumuah' ? FRIDAY_PRAYER_MINUTES : PRAYER_MINUTES;
  return Math.max(MIN_PRAYER_STAY_MINUTES, waitMinutes + prayerMinutes);
}
