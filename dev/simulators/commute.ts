import type { LocationFix } from '@/lib/location-fix';
import { movePoint, type LatLng } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import { getTimeMs, getWeekday, MINUTE_MS, WORKDAYS } from '@darbak/core/time';
import { range } from 'es-toolkit';
import { Random } from '../random';
import { simulateDrive } from './drive';

export interface PlannedTrip {
  departAtMs: number;
  points: LatLng[];
  speedMps?: number;
}

/** The ends of a commute across Riyadh. */
export const HOME = { lat: 24.79, lng: 46.75 };
export const WORK = { lat: 24.6903, lng: 46.6853 };

const STAY_INTERVAL_MS = 5 * MINUTE_MS;
const STAY_ACCURACY_M = 30;
const DRIVING_SPEED_MPS = 12;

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

/** Returns the background locations of a phone that makes `trips`, one a minute on the move, and stays put between. */
export function simulateTrips(trips: PlannedTrip[], startMs: number, endMs: number): LocationFix[] {
  const stays = simulateStay(trips[0].points[0], startMs, trips[0].departAtMs);
  return stays.concat(
    trips.flatMap(({ departAtMs, points, speedMps = DRIVING_SPEED_MPS }, index) => {
      const drive = simulateDrive(createPath(points), {
        startMs: departAtMs,
        getSpeedMps: () => speedMps,
        intervalS: 60,
      });
      const arrivalMs = drive[drive.length - 1].timeMs + MINUTE_MS;
      return [...drive, ...simulateStay(points[points.length - 1], arrivalMs, trips[index + 1]?.departAtMs ?? endMs)];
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
