import { findPlaceAt } from '@/lib/smart-alerts/places';
import { refreshPermissions } from '@/store/device/use-device';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { queryClient } from '@/store/query-client';
import { updatePreferences } from '@/store/settings/use-preferences';
import { updateLearnedPlace, useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { routeEndpoint, type Route } from '@darbak/core/api/route';
import { getLocalDay, getTimeMs, toIsoString } from '@darbak/core/time';
import { mountedMaps } from '../map/map-view';
import { HOME, listWorkdays, SCHOOL, simulateTrips, WORK } from '../simulators/commute';
import { planSchoolRuns } from '../simulators/commute-weeks';
import { PreviewCar } from './preview-car';
import type { PreviewServices } from './preview-services';

/** What the panel beside the phone frame and the browser tests can do to the simulated phone. */
export class PreviewControls {
  readonly maps = mountedMaps;
  readonly getActiveTrip = getActiveTrip;
  readonly car: PreviewCar;

  constructor(readonly services: PreviewServices) {
    this.car = new PreviewCar(services.location);
  }

  /** Moves the clock while the app is in the background, as when the user comes back later. */
  async jumpToTime(nowMs: number): Promise<void> {
    this.services.device.setForeground(false);
    await this.services.clock.setNowMs(nowMs);
    this.services.device.setForeground(true);
    await queryClient.invalidateQueries();
  }

  moveAlongRoute(offsetM: number, sidewaysM = 0): void {
    this.car.moveAlongRoute(offsetM, sidewaysM);
  }

  /** Turns learning on and feeds it the past week of a commuter who stops at a school on the way to work. */
  async loadGeneratedWeek(): Promise<Route> {
    const { api, background, clock, location, notifications } = this.services;
    location.access = { ...location.access, foreground: 'granted', background: 'granted' };
    notifications.permission = 'granted';
    updatePreferences({ smartAlerts: true });
    await refreshPermissions(this.services);

    const firstDay = getLocalDay(clock.getNowMs()) - 7;
    const departAt = toIsoString(getTimeMs(firstDay + 8, 7 * 60 + 15));
    const { routes } = await api.call(routeEndpoint, { origin: HOME, stops: [SCHOOL], destination: WORK, departAt });
    const [usualRoute] = routes;
    const trips = planSchoolRuns(usualRoute, listWorkdays(firstDay, 7));
    await background.deliverLocations('smartAlerts', simulateTrips(trips, getTimeMs(firstDay, 0), clock.getNowMs()));
    const school = findPlaceAt(useSmartAlerts.getState().places, trips[1].points[0]);
    if (school) updateLearnedPlace(school.id, { name: 'المدرسة', confirmed: true });
    location.setPosition(HOME);
    return usualRoute;
  }
}

declare global {
  interface Window {
    preview?: PreviewControls;
  }
}
