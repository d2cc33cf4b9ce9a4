import type { Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { toLatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { floorToMinute, getLocalDay, getMinuteOfDay, getTimeMs, getWeekday } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { createEstimate } from '@/lib/smart-alerts/estimates';
import { createManualPattern } from '@/lib/smart-alerts/manual-trip';
import { hasSameItinerary, listSmartAlertTrips, type SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import type {
  DeparturePattern,
  LearnedPlace,
  SmartAlertHistory,
  TimeKind,
  TripStop,
} from '@/lib/smart-alerts/smart-alert-types';
import { extendTrail } from '@/lib/smart-alerts/visit-tracker';
import type { Services } from '@/services/services';
import { requestNotifications } from '../device/use-device';
import { saveEstimate } from './estimate-requests';
import { createTripEnd } from './picked-places';
import { syncSmartAlerts } from './smart-alert-sync';
import { updatePattern, useSmartAlerts } from './use-smart-alerts';

interface ReminderKey {
  origin: Place;
  stops: (Place & { stayS?: number; note?: string })[];
  destination: Place;
  timeKind: TimeKind;
  timeMs: number;
}

interface PlannedTrip extends ReminderKey {
  /** The route that the user selected. */
  route: Route;
}

function toTripStops(stops: ReminderKey['stops']): TripStop[] {
  return stops.map((stop) => ({ ...getRoutingPoint(stop), name: stop.name, stayS: stop.stayS ?? 0, note: stop.note }));
}

/** Returns the reminder for this destination and time, whatever its origin and stops. */
function findReminder(
  history: SmartAlertHistory,
  { destination, timeKind, timeMs }: ReminderKey,
): SmartAlertTrip | undefined {
  return listSmartAlertTrips(history).find(
    ({ pattern, to }) =>
      pattern.reminderDay !== null &&
      pattern.timeKind === timeKind &&
      getTimeMs(pattern.reminderDay, pattern.minuteOfDay) === floorToMinute(timeMs) &&
      isEqual(toLatLng(to), getRoutingPoint(destination)),
  );
}

function findExactReminder(history: SmartAlertHistory, key: ReminderKey): DeparturePattern | undefined {
  const reminder = findReminder(history, key);
  if (!reminder) return undefined;
  const itinerary = { from: getRoutingPoint(key.origin), stops: toTripStops(key.stops), to: reminder.to };
  return hasSameItinerary(reminder, itinerary) ? reminder.pattern : undefined;
}

export function useReminder(key: ReminderKey): DeparturePattern | undefined {
  return useSmartAlerts((history) => findExactReminder(history, key));
}

function createReminder(
  id: string,
  ends: LearnedPlace[],
  { stops, timeKind, timeMs, route }: PlannedTrip,
): DeparturePattern {
  const reminderDay = getLocalDay(timeMs);
  const schedule = { ...createSchedule([getWeekday(reminderDay)], getMinuteOfDay(timeMs)), timeKind };
  return {
    ...createManualPattern(id, ends, schedule),
    reminderDay,
    stops: toTripStops(stops),
    selectedPolyline: route.polyline,
    trails: [decodePolyline(route.polyline).reduce(extendTrail, [])],
  };
}

function saveReminder(services: Services, trip: PlannedTrip): string {
  const { clock, device } = services;
  const { origin, destination, timeMs, route } = trip;
  const replaced = findReminder(useSmartAlerts.getState(), trip);
  if (replaced) cancelReminder(replaced.pattern.id);
  const ends = [origin, destination].map((place) => createTripEnd(services, place));
  const reminder = createReminder(device.createId(), ends, trip);
  const times = { scheduledAtMs: timeMs, departAtMs: Date.parse(route.departAt), fetchedAtMs: clock.getNowMs() };
  saveEstimate(createEstimate({ ...times, patternId: reminder.id }, [route], route));
  useSmartAlerts.setState(({ places, patterns }) => ({
    places: [...places, ...ends],
    patterns: [...patterns, reminder],
  }));
  return reminder.id;
}

/**
 * Sets a one-off alert for `trip`, unless it has one, and returns the reminder's id. It replaces a reminder that differs
 * only in its origin, stops or route.
 */
export async function addReminder(services: Services, trip: PlannedTrip): Promise<string> {
  const existing = findExactReminder(useSmartAlerts.getState(), trip);
  const id = existing?.selectedPolyline === trip.route.polyline ? existing.id : saveReminder(services, trip);
  await requestNotifications(services);
  await syncSmartAlerts(services);
  return id;
}

export function cancelReminder(id: string): void {
  updatePattern(id, { isDeleted: true });
}
