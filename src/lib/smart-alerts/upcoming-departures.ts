import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { DAY_MS, getLocalDay, getTimeMs, getWeekday, HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { range, sortBy } from 'es-toolkit';
import type { SmartAlertTrip } from './patterns';

export interface UpcomingDeparture extends SmartAlertTrip {
  /** The same for one pattern on one day, even when the pattern's time shifts. */
  id: string;
  departAtMs: number;
  alertAtMs: number;
}

const ALERT_LEAD_MS = 15 * MINUTE_MS;
const HORIZON_DAYS = 7;
/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_PENDING_ALERTS = 60;
const OUT_OF_TOWN_DISTANCE_M = 120_000;
const AT_LEARNED_PLACE_DISTANCE_M = 300;
/** A place that was picked from the search, such as a campus, can be far from where the user parks. */
const AT_PICKED_PLACE_DISTANCE_M = 1500;
/** A user who is elsewhere this close to a departure has left already. Coming back schedules the alert again. */
const PRESENCE_LEAD_MS = 4 * HOUR_MS;

/** `position` is null when the phone does not know where the user is. */
export function isOutOfTown({ from }: SmartAlertTrip, position: LatLng | null): boolean {
  return position !== null && getDistanceM(position, from) > OUT_OF_TOWN_DISTANCE_M;
}

function hasLeft({ from, departAtMs }: UpcomingDeparture, position: LatLng | null, nowMs: number): boolean {
  if (position === null || departAtMs - nowMs > PRESENCE_LEAD_MS) return false;
  return getDistanceM(position, from) > (from.visits > 0 ? AT_LEARNED_PLACE_DISTANCE_M : AT_PICKED_PLACE_DISTANCE_M);
}

/** Returns the departures of the next seven days that are due an alert, earliest first. */
export function listUpcomingDepartures(
  trips: SmartAlertTrip[],
  position: LatLng | null,
  nowMs: number,
): UpcomingDeparture[] {
  const days = range(getLocalDay(nowMs), getLocalDay(nowMs) + HORIZON_DAYS + 1);
  const departures = trips
    .filter((trip) => !trip.pattern.isMuted && !isOutOfTown(trip, position))
    .flatMap((trip) =>
      days
        .filter((day) => trip.pattern.weekdays.includes(getWeekday(day)))
        .map((day): UpcomingDeparture => {
          const departAtMs = getTimeMs(day, trip.pattern.minuteOfDay);
          return { ...trip, id: `${trip.pattern.id}/${day}`, departAtMs, alertAtMs: departAtMs - ALERT_LEAD_MS };
        }),
    )
    .filter(({ departAtMs }) => departAtMs > nowMs && departAtMs <= nowMs + HORIZON_DAYS * DAY_MS)
    .filter((departure) => !hasLeft(departure, position, nowMs));
  return sortBy(departures, ['departAtMs']).slice(0, MAX_PENDING_ALERTS);
}
