import type { LocationFix } from '@/lib/location-fix';
import type { Route } from '@darbak/core/api/route';
import { movePoint } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { getTimeMs, HOUR_MS, SECOND_MS } from '@darbak/core/time';
import { Random } from '../random';
import { addStop, HOME, planRoundTrips, simulateTrips, type PlannedTrip } from './commute';

interface CommuterOptions {
  seed: string;
  /** The local days on which the commuter drives to work. */
  days: number[];
  /** `school` is a stop of 7 to 14 minutes. `jam` is a crawl, on a phone with a location every few minutes and no speed. */
  morning?: 'school' | 'jam';
}

const DEPARTURE_DEVIATION_S = 240;
const SCHOOL_RUN_MINUTES = { outbound: 7 * 60 + 15, return: 16 * 60 + 30 };
const JAM_START_M = 3000;

/** Simulates a commuter whose workplace, usual times and daily scatter depend on `seed`. */
export function simulateCommuter({ seed, days, morning }: CommuterOptions): {
  fixes: LocationFix[];
  departureTimesMs: number[];
} {
  const random = new Random(seed);
  const work = movePoint(HOME, random.getUniform(0, 360), random.getUniform(6000, 20_000));
  const trips = planRoundTrips(days, [HOME, work], 360 + random.getIndex(120), 900 + random.getIndex(120)).map(
    (trip) => ({
      ...trip,
      departAtMs: trip.departAtMs + Math.round(random.getGaussian(DEPARTURE_DEVIATION_S)) * SECOND_MS,
    }),
  );

  function planMorning(trip: PlannedTrip): PlannedTrip | PlannedTrip[] {
    if (morning === 'school') return addStop(trip, 7 + random.getIndex(8));
    if (morning !== 'jam') return trip;
    return { ...trip, jamStartM: JAM_START_M + random.getGaussian(20), intervalS: 120 + random.getIndex(120) };
  }

  const legs = trips.flatMap((trip, index) => (index % 2 === 0 ? planMorning(trip) : trip));
  const fixes = simulateTrips(legs, getTimeMs(days[0], 0), getTimeMs(days[days.length - 1] + 1, 0), HOUR_MS);
  return {
    fixes: morning === 'jam' ? fixes.map((fix) => ({ ...fix, speedMps: null })) : fixes,
    departureTimesMs: trips.map(({ departAtMs }) => departAtMs),
  };
}

/** Plans round trips along `route`, a little slower than its estimate, with a stay at its first stop each morning. */
export function planSchoolRuns({ polyline, legs, lengthM, durationS }: Route, days: number[]): PlannedTrip[] {
  const random = new Random('school runs');
  return planRoundTrips(days, decodePolyline(polyline), SCHOOL_RUN_MINUTES.outbound, SCHOOL_RUN_MINUTES.return)
    .map((trip) => ({ ...trip, speedMps: lengthM / durationS / random.getUniform(1, 1.2) }))
    .flatMap((trip, index) => (index % 2 === 0 ? addStop(trip, 12 + random.getIndex(3), legs[0].lengthM) : trip));
}
