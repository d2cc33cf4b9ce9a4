import type { Place } from '@darbak/core/api/search';
import { create } from 'zustand';
import { addManualTrip } from '@/lib/smart-alerts/manual-trip';
import type { DeparturePattern } from '@/lib/smart-alerts/smart-alert-types';
import type { Services } from '@/services/services';
import { useSmartAlerts } from './use-smart-alerts';

/** The ends of the trip that the user is adding by hand, which the Search screen fills in. */
export const useManualTrip = create<{ from: Place | null; to: Place | null }>(() => ({ from: null, to: null }));

export function setManualTripEnd(end: 'from' | 'to', place: Place): void {
  useManualTrip.setState({ [end]: place });
}

export function saveManualTrip(services: Services, schedule: Pick<DeparturePattern, 'weekdays' | 'minuteOfDay'>): void {
  const { from, to } = useManualTrip.getState();
  if (!from || !to) return;
  useSmartAlerts.setState((history) => addManualTrip(history, { ...schedule, from, to }, services.device.createId));
  useManualTrip.setState({ from: null, to: null });
}
