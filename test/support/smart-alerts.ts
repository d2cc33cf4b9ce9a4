import type { Route } from '@darbak/core/api/route';
import { createPinnedPlace } from '@darbak/core/places';
import { getLocalDay, getTimeMs, HOUR_MS } from '@darbak/core/time';
import { createEstimateRequest } from '@/lib/smart-alerts/estimates';
import { listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import type { TripSchedule } from '@/lib/smart-alerts/smart-alert-types';
import { updatePreferences } from '@/store/settings/use-preferences';
import { saveManualTrip, setManualTripEnd } from '@/store/smart-alerts/use-manual-trip';
import { learnFromLocations, useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { HOME, listWorkdays, planRoundTrips, simulateTrips, WORK, type PlannedTrip } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import { createJam } from './fixtures';
import { sampleDataset } from './sample-dataset';
import { grantPermissions, installApp, type TestServices } from './test-services';

/** The local day on which `installApp` starts by default. */
export const SUNDAY = getLocalDay(NIGHT_MS);

export function installWithLearning(nowMs = NIGHT_MS) {
  const services = installApp(nowMs);
  grantPermissions(services);
  updatePreferences({ smartAlerts: true });
  return services;
}

/** Adds a trip from `HOME` by hand. */
export function addTrip(
  services: TestServices,
  schedule: TripSchedule,
  destination = createPinnedPlace(WORK, 'المكتب'),
) {
  setManualTripEnd('from', createPinnedPlace(HOME, 'الشقة'));
  setManualTripEnd('to', destination);
  saveManualTrip(services, schedule);
}

/** Plans the round trips of the working week that starts `weekOffset` weeks after `SUNDAY`. */
export function planWeek(weekOffset: number, leaveHour = 7, points = [HOME, WORK]) {
  return planRoundTrips(listWorkdays(SUNDAY + 7 * weekOffset, 7), points, leaveHour * 60, 16 * 60);
}

/** Learns from `trips`, from the midnight before the first until now. */
export function learnTrips(services: TestServices, trips: PlannedTrip[]) {
  const startMs = getTimeMs(getLocalDay(trips[0].departAtMs), 0);
  learnFromLocations(services, simulateTrips(trips, startMs, Date.now(), HOUR_MS));
}

export function listMorningTrips() {
  return listSmartAlertTrips(useSmartAlerts.getState()).filter(({ pattern }) => pattern.minuteOfDay < 12 * 60);
}

/** Returns the first morning trip's route in the typical traffic of `departAtMs`. */
export function planUsualRoute(departAtMs: number) {
  const request = createEstimateRequest(listMorningTrips()[0], departAtMs);
  const { routes, preferredIndex } = planRoutes(createRegionState(sampleDataset, 'riyadh', departAtMs), request);
  return routes[preferredIndex ?? 0];
}

/** Gives the server a jam on `route` that was measured now, and so fades from its forecasts. */
export function measureJam({ api }: TestServices, route: Route) {
  api.observations = createJam(route);
  for (const liveSpeed of api.observations.liveSpeedsBySegment.values()) liveSpeed.corroboratedAtMs = Date.now();
}

export async function wakeAppAt(services: TestServices, timeMs: number) {
  jest.setSystemTime(timeMs);
  await services.background.wakeApp();
}
