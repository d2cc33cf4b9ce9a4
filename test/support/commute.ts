import { createPinnedPlace } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { getLocalDay, getTimeMs } from '@darbak/core/time';
import { setCommutePlace } from '@/store/commute/use-commute';
import { updatePreferences } from '@/store/settings/use-preferences';
import { learnFromLocations } from '@/store/smart-alerts/use-smart-alerts';
import { addStop, HOME, listWorkdays, planRoundTrips, simulateTrips, WORK } from '@dev/simulators/commute';
import { planCommute } from './fixtures';
import { grantPermissions, type TestServices } from './test-services';

/** A Sunday. */
export const MORNING_MS = Date.parse('2027-01-10T07:05+03:00');

export function setHomeAndWork() {
  setCommutePlace('home', { ...createPinnedPlace(HOME, 'شارع النخيل'), isLearned: false });
  setCommutePlace('work', { ...createPinnedPlace(WORK, 'برج الشركة'), isLearned: false });
}

/** Learns a week of trips from `HOME` to `WORK` at 7:30 and back at 16:30. */
export function learnCommute(services: TestServices, schoolStopMinutes?: number) {
  grantPermissions(services);
  updatePreferences({ smartAlerts: true });
  const firstDay = getLocalDay(Date.now()) - 7;
  const points = decodePolyline(planCommute().polyline);
  const trips = planRoundTrips(listWorkdays(firstDay, 7), points, 7.5 * 60, 16.5 * 60).flatMap((trip) =>
    schoolStopMinutes && trip.points === points ? addStop(trip, schoolStopMinutes) : trip,
  );
  learnFromLocations(services, simulateTrips(trips, getTimeMs(firstDay, 0), Date.now()));
}
