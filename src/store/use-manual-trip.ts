import type { Place } from '@darbak/core/api/search';
import { create } from 'zustand';

/** The ends of the trip that the user is adding by hand, which the Search screen fills in. */
export const useManualTrip = create<{ from: Place | null; to: Place | null }>(() => ({ from: null, to: null }));
