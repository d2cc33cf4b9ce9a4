import type { Route } from '@darbak/core/api/route';
import { findNearestCity } from '@darbak/core/cities';
import { createPath, getPointAt } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { getLocalDay, MINUTE_MS } from '@darbak/core/time';
import { clamp, range, sum } from 'es-toolkit';
import type { SearchRange } from '../along-route/search-requests';
import { listAdhans, type Adhan } from './prayer-times';
import { listVisits, type TimedTrip } from './trip-visits';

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

function getCarOffsetM(trip: TimedTrip, timeMs: number): number {
  const drivingTimesS = listVisits(trip).map(({ arriveAtMs }, index, visits) => {
    const startMs = index === 0 ? trip.departAtMs : visits[index - 1].leaveAtMs;
    const drivenFraction = clamp((timeMs - startMs) / Math.max(1, arriveAtMs - startMs), 0, 1);
    return drivenFraction * trip.route.legs[index].durationS;
  });
  return getDrivenDistanceM(trip.route, sum(drivingTimesS));
}

/** Each adhan has the time of the city that the car is then in. */
function listTripAdhans(trip: TimedTrip): Adhan[] {
  const { departAtMs, arriveAtMs } = trip;
  const path = createPath(decodePolyline(trip.route.polyline));
  const originCity = findNearestCity(path.points[0]);
  return range(getLocalDay(departAtMs), getLocalDay(arriveAtMs) + 1)
    .flatMap((localDay) =>
      listAdhans(originCity, localDay).map((adhan, index) => {
        const city = findNearestCity(getPointAt(path, getCarOffsetM(trip, adhan.timeMs)));
        return city === originCity ? adhan : listAdhans(city, localDay)[index];
      }),
    )
    .filter(({ timeMs }) => timeMs >= departAtMs && timeMs <= arriveAtMs);
}

function hasMosqueVisit(trip: TimedTrip, { timeMs }: Adhan): boolean {
  return listVisits(trip).some(
    ({ place, arriveAtMs, leaveAtMs }) =>
      place.category === 'mosque' && timeMs >= arriveAtMs - MAX_VISIT_GAP_MS && timeMs <= leaveAtMs + MAX_VISIT_GAP_MS,
  );
}

function getMosqueRange(trip: TimedTrip, { timeMs }: Adhan): SearchRange {
  const minOffsetM = getCarOffsetM(trip, timeMs - SEARCH_BEFORE_MS);
  const maxOffsetM = Math.max(getCarOffsetM(trip, timeMs + SEARCH_AFTER_MS), minOffsetM + MIN_SEARCH_LENGTH_M);
  return { originM: 0, minOffsetM, maxOffsetM };
}

/** Returns the first adhan during `trip` for which it visits no mosque, or else its first adhan. */
export function findTripAdhan(trip: TimedTrip): TripAdhan | null {
  const adhans = listTripAdhans(trip).map((adhan) => ({
    ...adhan,
    mosqueRange: hasMosqueVisit(trip, adhan) ? null : getMosqueRange(trip, adhan),
  }));
  return adhans.find(({ mosqueRange }) => mosqueRange !== null) ?? adhans.at(0) ?? null;
}
