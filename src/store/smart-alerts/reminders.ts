import type { Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { toLatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { floorToMinute, getLocalDay, getMinuteOfDay, getTimeMs, getWeekday } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { createEstimate } from '@/lib/smart-alerts/estimates';
import { createManualPattern, createPickedPlace } from '@/lib/smart-alerts/manual-trip';
import { listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import type { DeparturePattern, LearnedPlace, SmartAlertHistory, TimeKind } from '@/lib/smart-alerts/smart-alert-types';
import { extendTrail } from '@/lib/smart-alerts/visit-tracker';
import type { Services } from '@/services/services';
import { requestNotifications } from '../device/use-device';
import { saveEstimate } from './estimate-requests';
import { syncSmartAlerts } from './smart-alert-sync';
import { updatePattern, useSmartAlerts } from './use-smart-alerts';

interface ReminderKey {
  destination: Place;
  timeKind: TimeKind;
  timeMs: number;
}

interface PlannedTrip extends ReminderKey {
  origin: Place;
  stops: (Place & { stayS?: number })[];
  /** The route that the user selected. */
  route: Route;
}

function findReminderId(
  history: SmartAlertHistory,
  { destination, timeKind, timeMs }: ReminderKey,
): string | undefined {
  return listSmartAlertTrips(history).find(
    ({ pattern, to }) =>
      pattern.reminderDay !== null &&
      pattern.timeKind === timeKind &&
      getTimeMs(pattern.reminderDay, pattern.minuteOfDay) === floorToMinute(timeMs) &&
      isEqual(toLatLng(to), getRoutingPoint(destination)),
  )?.pattern.id;
}

export function useReminderId(key: ReminderKey): string | undefined {
  return useSmartAlerts((history) => findReminderId(history, key));
}

/** The selected path has exact ends, so it is stored as a trail, which no background request contains. */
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
    stops: stops.map((stop) => ({ ...getRoutingPoint(stop), name: stop.name, stayS: stop.stayS ?? 0 })),
    trails: [decodePolyline(route.polyline).reduce(extendTrail, [])],
  };
}

function saveReminder({ clock, device }: Services, trip: PlannedTrip): string {
  const { origin, destination, timeMs, route } = trip;
  const ends = [origin, destination].map((place) => createPickedPlace(device.createId(), place));
  const reminder = createReminder(device.createId(), ends, trip);
  const times = { scheduledAtMs: timeMs, departAtMs: Date.parse(route.departAt), fetchedAtMs: clock.getNowMs() };
  saveEstimate(createEstimate({ ...times, patternId: reminder.id }, [route], route));
  useSmartAlerts.setState(({ places, patterns }) => ({
    places: [...places, ...ends],
    patterns: [...patterns, reminder],
  }));
  return reminder.id;
}

/** Sets a one-off alert for `trip`, unless it has one, and returns the reminder's id. */
export async function addReminder(services: Services, trip: PlannedTrip): Promise<string> {
  const id = findReminderId(useSmartAlerts.getState(), trip) ?? saveReminder(services, trip);
  await requestNotifications(services);
  await syncSmartAlerts(services);
  return id;
}

export function cancelReminder(id: string): void {
  updatePattern(id, { isDeleted: true });
}
