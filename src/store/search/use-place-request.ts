import type { Place } from '@darbak/core/api/search';
import { create } from 'zustand';
import type { CommuteRole } from '@/lib/commute/commute-places';

/** Another screen's request for Search to return a place. */
export interface PlaceRequest {
  role: 'origin' | 'stop' | 'destination';
  /** Set when the place becomes Home or Work. */
  commuteRole?: CommuteRole;
  onSelect: (place: Place) => void;
  /** Called when the user picks their current position. Without it, `onSelect` receives that point. */
  onSelectPosition?: () => void;
}

export const usePlaceRequest = create<{ request: PlaceRequest | null }>(() => ({ request: null }));

export function setPlaceRequest(request: PlaceRequest): void {
  usePlaceRequest.setState({ request });
}
