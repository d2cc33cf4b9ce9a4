import type { Place } from '@darbak/core/api/search';
import { create } from 'zustand';
import { addManualPattern, createManualPattern, createPickedPlace } from '@/lib/smart-alerts/manual-trip';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import type { LearnedPlace, TripSchedule } from '@/lib/smart-alerts/smart-alert-types';
import type { Services } from '@/services/services';
import { useSmartAlerts } from './use-smart-alerts';

/** The ends of the trip that the user is adding by hand, which the Search screen fills in. */
export const useManualTrip = create<{ from: Place | null; to: Place | null }>(() => ({ from: null, to: null }));

export function setManualTripEnd(end: 'from' | 'to', place: Place): void {
  useManualTrip.setState({ [end]: place });
}

function addTrip({ device }: Services, ends: LearnedPlace[], schedule: TripSchedule): void {
  const pattern = createManualPattern(device.createId(), ends, schedule);
  useSmartAlerts.setState((history) => ({ patterns: addManualPattern(history, pattern, device.createId) }));
}

export function addReturnTrip(
  services: Services,
  trip: Pick<SmartAlertTrip, 'from' | 'to'>,
  schedule: TripSchedule,
): void {
  addTrip(services, [trip.to, trip.from], schedule);
}

export function saveManualTrip(services: Services, schedule: TripSchedule, returnSchedule?: TripSchedule): void {
  const ends = useManualTrip.getState();
  if (!ends.from || !ends.to) return;
  const [from, to] = [ends.from, ends.to].map((place) => createPickedPlace(services.device.createId(), place));
  useSmartAlerts.setState(({ places }) => ({ places: [...places, from, to] }));
  addTrip(services, [from, to], schedule);
  if (returnSchedule) addReturnTrip(services, { from, to }, returnSchedule);
  useManualTrip.setState({ from: null, to: null });
}
