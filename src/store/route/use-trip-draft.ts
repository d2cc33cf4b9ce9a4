import { create } from 'zustand';
import type { TripDraft } from '@/lib/route/trip-draft';

export const useTripDraft = create<{ draft: TripDraft | null }>(() => ({ draft: null }));

export function setTripDraft(draft: TripDraft): void {
  useTripDraft.setState({ draft });
}

/** A known path belongs to the old ends, so it is dropped. */
export function changeTripEnds(ends: Partial<Pick<TripDraft, 'origin' | 'destination'>>): void {
  useTripDraft.setState(({ draft }) => ({
    draft: draft && { ...draft, preferredPolyline: undefined, ...ends },
  }));
}
