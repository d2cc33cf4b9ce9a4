import { getDistanceM } from '@darbak/core/geo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import type { Visit } from './smart-alert-types';

/** One trip from a learned place to another. */
export interface Departure {
  fromPlaceId: string;
  toPlaceId: string;
  timeMs: number;
  /** True for a trip that was walked or is too short for traffic to matter. */
  isLocal: boolean;
}

const MAX_TRIP_DURATION_MS = 3 * HOUR_MS;
/** A shorter stop at a place that is not learned, as for fuel, is part of the trip. */
const MAX_STOPOVER_MS = 25 * MINUTE_MS;
const MIN_DRIVE_DISTANCE_M = 2000;
const MAX_WALKING_SPEED_MPS = 1.7;

function isStopover({ placeId, arrivedAtMs, leftAtMs }: Visit): boolean {
  return placeId === null && leftAtMs !== null && leftAtMs - arrivedAtMs <= MAX_STOPOVER_MS;
}

export function listDepartures(visits: Visit[]): Departure[] {
  const stops = visits.filter((visit) => !isStopover(visit));
  return stops.slice(1).flatMap((to, index) => {
    const from = stops[index];
    if (!from.placeId || !to.placeId || from.placeId === to.placeId || from.leftAtMs === null) return [];
    const durationMs = to.arrivedAtMs - from.leftAtMs;
    if (durationMs < 0 || durationMs > MAX_TRIP_DURATION_MS) return [];
    const distanceM = getDistanceM(from, to);
    const isLocal = distanceM < MIN_DRIVE_DISTANCE_M || distanceM / (durationMs / SECOND_MS) <= MAX_WALKING_SPEED_MPS;
    return { fromPlaceId: from.placeId, toPlaceId: to.placeId, timeMs: from.leftAtMs, isLocal };
  });
}
