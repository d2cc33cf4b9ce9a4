import type { Place } from '@darbak/core/api/search';
import { create } from 'zustand';

/** The trip that Route Preview shows. */
export interface TripDraft {
  /** Null for the user's current position. */
  origin: Place | null;
  destination: Place;
  /** A known path to show among the routes. */
  preferredPolyline?: string;
  /** Selects the recommended route at first, although there is a preferred path. */
  selectsRecommended?: boolean;
}

export const useTripDraft = create<{ draft: TripDraft | null }>(() => ({ draft: null }));

export function setTripDraft(draft: TripDraft): void {
  useTripDraft.setState({ draft });
}

/** A known path belongs to the old ends, so it is dropped. */
export function changeTripEnds(ends: Partial<Pick<TripDraft, 'origin' | 'destination'>>): void {
  useTripDraft.setState(({ draft }) => ({
    draft: draft && { origin: draft.origin, destination: draft.destination, ...ends },
  }));
}
