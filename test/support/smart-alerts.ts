import { createPinnedPlace } from '@darbak/core/places';
import type { TripSchedule } from '@/lib/smart-alerts/smart-alert-types';
import { saveManualTrip, setManualTripEnd } from '@/store/smart-alerts/use-manual-trip';
import { HOME, WORK } from '@dev/simulators/commute';
import type { TestServices } from './test-services';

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
