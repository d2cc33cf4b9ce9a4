import type { LocationFix } from '@/lib/location-fix';
import { movePoint, type LatLng } from '@darbak/core/geo';
import { createPath, slicePath } from '@darbak/core/path';
import { getTimeMs, getWeekday, MINUTE_MS, SECOND_MS, WORKDAYS } from '@darbak/core/time';
import { inRange, range } from 'es-toolkit';
import { Random } from '../random';
import { simulateDrive } from './drive';

export interface PlannedTrip {
  departAtMs: number;
  points: LatLng[];
  speedMps?: number;
  /** The offset at which the car crawls for `JAM_LENGTH_M`. */
  jamStartM?: number;
  /** The time between two locations on the move. */
  intervalS?: number;
}

/** The ends of a commute across Riyadh. */
export const HOME = { lat: 24.79, lng: 46.75 };
export const WORK = { lat: 24.6903, lng: 46.6853 };
export const SCHOOL = { lat: 24.777, lng: 46.74 };

const STAY_INTERVAL_MS = 5 * MINUTE_MS;
const STAY_ACCURACY_M = 30;
const DRIVING_SPEED_MPS = 12;
const DEFAULT_STOP_M = 3300;
const JAM_SPEED_MPS = 0.2;
const JAM_LENGTH_M = 180;
const JAM_NOISE_M = 20;

export function simulateStay(
  point: LatLng,
  startMs: number,
  endMs: number,
  intervalMs = STAY_INTERVAL_MS,
): LocationFix[] {
  const random = new Random(String(startMs));
  return range(startMs, endMs, intervalMs).map((timeMs) => ({
    ...movePoint(point, random.getUniform(0, 360), random.getUniform(0, STAY_ACCURACY_M)),
    timeMs,
    accuracyM: STAY_ACCURACY_M,
    speedMps: null,
    headingDeg: null,
  }));
}

function simulateTrip(trip: PlannedTrip): LocationFix[] {
  const { departAtMs: startMs, speedMps = DRIVING_SPEED_MPS, jamStartM, intervalS = 60 } = trip;
  const path = createPath(trip.points);
  if (jamStartM === undefined) return simulateDrive(path, { startMs, getSpeedMps: () => speedMps, intervalS });
  // A step of `intervalS` at driving speed would skip the jam.
  const getSpeedMps = (offsetM: number): number =>
    inRange(offsetM - jamStartM, JAM_LENGTH_M) ? JAM_SPEED_MPS : speedMps;
  return simulateDrive(path, { startMs, getSpeedMps, noiseM: JAM_NOISE_M }).filter(
    (_, index) => index % intervalS === 0,
  );
}

/** Returns the background locations of a phone that makes `trips`, and is stationary in between. */
export function simulateTrips(
  trips: PlannedTrip[],
  startMs: number,
  endMs: number,
  stayIntervalMs = STAY_INTERVAL_MS,
): LocationFix[] {
  const stays = simulateStay(trips[0].points[0], startMs, trips[0].departAtMs, stayIntervalMs);
  return stays.concat(
    trips.flatMap((trip, index) => {
      const { points } = trip;
      const drive = simulateTrip(trip);
      const arrivalMs = drive[drive.length - 1].timeMs + MINUTE_MS;
      const stay = simulateStay(
        points[points.length - 1],
        arrivalMs,
        trips[index + 1]?.departAtMs ?? endMs,
        stayIntervalMs,
      );
      return [...drive, ...stay.map((fix) => (fix.timeMs === arrivalMs ? { ...fix, speedMps: 0 } : fix))];
    }),
  );
}

export function listWorkdays(firstDay: number, dayCount: number): number[] {
  return range(firstDay, firstDay + dayCount).filter((day) => WORKDAYS.includes(getWeekday(day)));
}

/** Plans a trip along `points` and one back on each of `days`. */
export function planRoundTrips(
  days: number[],
  points: LatLng[],
  outboundMinute: number,
  returnMinute: number,
): PlannedTrip[] {
  return days.flatMap((day) => [
    { departAtMs: getTimeMs(day, outboundMinute), points },
    { departAtMs: getTimeMs(day, returnMinute), points: [...points].reverse() },
  ]);
}

/** Splits `trip` with a stop of `stayMinutes` at `stopM`. */
export function addStop(trip: PlannedTrip, stayMinutes: number, stopM = DEFAULT_STOP_M): PlannedTrip[] {
  const { departAtMs, points, speedMps = DRIVING_SPEED_MPS } = trip;
  const path = createPath(points);
  const leaveStopMs = departAtMs + Math.round(stopM / speedMps) * SECOND_MS + stayMinutes * MINUTE_MS;
  return [
    { departAtMs, speedMps, points: slicePath(path, 0, stopM) },
    { departAtMs: leaveStopMs, speedMps, points: slicePath(path, stopM, path.lengthM) },
  ];
}
