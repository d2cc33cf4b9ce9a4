import type { Place } from '@darbak/core/api/search';
import { getRoutingPoint } from '@darbak/core/places';
import { create } from 'zustand';
import { addManualPattern, createManualPattern } from '@/lib/smart-alerts/manual-trip';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import type { LearnedPlace, TripSchedule, TripStop } from '@/lib/smart-alerts/smart-alert-types';
import type { Services } from '@/services/services';
import { createTripEnd } from './picked-places';
import { useSmartAlerts } from './use-smart-alerts';

interface ManualTrip {
  from: Place | null;
  stop: Place | null;
  to: Place | null;
}

/** The length of a drop-off at a school. */
const STOP_STAY_S = 300;

/** The places of the trip that the user is adding by hand, which the Search screen fills in. */
export const useManualTrip = create<ManualTrip>(() => ({ from: null, stop: null, to: null }));

export function setManualTripEnd(end: 'from' | 'to', place: Place): void {
  useManualTrip.setState({ [end]: place });
}

export function setManualTripStop(stop: Place | null): void {
  useManualTrip.setState({ stop });
}

function addTrip({ device }: Services, ends: LearnedPlace[], schedule: TripSchedule, stops: TripStop[] = []): void {
  const pattern = { ...createManualPattern(device.createId(), ends, schedule), stops };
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
  const [from, to] = [ends.from, ends.to].map((place) => createTripEnd(services, place));
  useSmartAlerts.setState(({ places }) => ({ places: [...places, from, to] }));
  const stops = ends.stop ? [{ ...getRoutingPoint(ends.stop), name: ends.stop.name, stayS: STOP_STAY_S }] : [];
  addTrip(services, [from, to], schedule, stops);
  if (returnSchedule) addReturnTrip(services, { from, to }, returnSchedule);
  useManualTrip.setState(useManualTrip.getInitialState());
}
