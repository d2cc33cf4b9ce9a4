import { createPinnedPlace } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { setCommutePlace } from '@/store/commute/use-commute';
import { updatePreferences } from '@/store/settings/use-preferences';
import { addStop, HOME, WORK } from '@dev/simulators/commute';
import { planCommute } from './fixtures';
import { learnTrips, planWeek } from './smart-alerts';
import { grantPermissions, type TestServices } from './test-services';

/** A Sunday. */
export const MORNING_MS = Date.parse('2027-01-10T07:05+03:00');

export function setHomeAndWork() {
  setCommutePlace('home', { ...createPinnedPlace(HOME, 'شارع النخيل'), isLearned: false });
  setCommutePlace('work', { ...createPinnedPlace(WORK, 'برج الشركة'), isLearned: false });
}

/** Learns a week of round trips that leave `HOME` for `WORK` at 7:30. */
export function learnCommute(services: TestServices, schoolStopMinutes?: number) {
  grantPermissions(services);
  updatePreferences({ smartAlerts: true });
  const points = decodePolyline(planCommute().polyline);
  const trips = planWeek(-1, 7.5, points).flatMap((trip) =>
    schoolStopMinutes && trip.points === points ? addStop(trip, schoolStopMinutes) : trip,
  );
  learnTrips(services, trips);
}
