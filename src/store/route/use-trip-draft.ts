import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import type { UnreadLine } from '@darbak/core/locations/message';
import { create } from 'zustand';
import { createStop, type PlannedStop } from '@/lib/route/planned-stop';
import type { TripOrigin } from '@/lib/route/previewed-trip';
import type { TripDraft, TripTiming } from '@/lib/route/trip-draft';
import { startFromPosition, swapEnds } from '@/lib/route/trip-ends';
import { countStops, createRound, listWaypoints, toWaypointFields, type WaypointFields } from '@/lib/route/waypoints';
import { useDevice } from '../device/use-device';
import { createRoundId, deleteRound, findEqualRoundId, saveRound } from './use-saved-rounds';

export interface Reordering {
  /** With `savedWithReturn` and `regrouped`, the trip's total changes by another amount than `savingS`. */
  outcome: 'saved' | 'savedWithReturn' | 'regrouped' | 'unchanged';
  savingS: number;
  previous: WaypointFields & Pick<TripDraft, 'extraStops'>;
}

interface TripDraftState {
  draft: TripDraft | null;
  /** The route that the user picked. It is a path and not an index, because a refresh can reorder the routes. */
  chosenPolyline: string | null;
  /** The outcome of the best order, until the next edit. */
  reordering: Reordering | null;
  /** The waypoints before `replaceWaypointPlace`, until the next edit. Their reminder moves to the new ones. */
  replacedWaypoints: WaypointFields | null;
  /** The latest time of this draft that had a reminder, which can be moved to another time of that day. */
  remindedTiming: TripTiming | null;
}

const INITIAL_STATE: TripDraftState = {
  draft: null,
  chosenPolyline: null,
  reordering: null,
  replacedWaypoints: null,
  remindedTiming: null,
};

export const useTripDraft = create<TripDraftState>(() => INITIAL_STATE);

export function setTripDraft(draft: TripDraft): void {
  useTripDraft.setState({ ...INITIAL_STATE, draft });
}

export function requireDraft(): TripDraft {
  const { draft } = useTripDraft.getState();
  if (!draft) throw new Error('The trip draft was edited before setTripDraft');
  return draft;
}

/** Saves a draft that has stops, and returns it with its `roundId`. A round whose stops are gone is deleted. */
function syncSavedRound(draft: TripDraft): TripDraft {
  if (countStops(draft) === 0 && !draft.extraStops?.length) {
    if (draft.roundId !== undefined) deleteRound(draft.roundId);
    return draft;
  }
  const round = { ...draft, roundId: draft.roundId ?? createRoundId() };
  saveRound(round);
  return round;
}

/** Returns a saved draft of a round from the current position. It replaces a saved round with the same stops. */
export function createRoundDraft(stops: PlannedStop[], unreadLines?: UnreadLine[]): TripDraft {
  const round = { ...createRound(stops), unreadLines };
  return syncSavedRound({ ...round, roundId: findEqualRoundId(round) });
}

/** For an edit after which the known path and the chosen route still apply. */
export function amendTrip(changes: Partial<TripDraft>, { createsRound = true } = {}): void {
  const draft = { ...requireDraft(), ...changes };
  const isSaved = createsRound || draft.roundId !== undefined;
  useTripDraft.setState({ draft: isSaved ? syncSavedRound(draft) : draft, reordering: null, replacedWaypoints: null });
}

/** For an edit that makes it another trip, to which neither the known path nor the chosen route belongs. */
export function replanTrip(changes: Partial<TripDraft>): void {
  amendTrip({ preferredPolyline: undefined, ...changes });
  useTripDraft.setState({ chosenPolyline: null });
}

export function chooseRoute(chosenPolyline: string): void {
  useTripDraft.setState({ chosenPolyline });
}

export function setTripTiming(timing: TripTiming | undefined): void {
  useTripDraft.setState({ draft: { ...requireDraft(), timing } });
}

export function setRemindedTiming(remindedTiming: TripTiming): void {
  useTripDraft.setState({ remindedTiming });
}

export function changeTripEnds(ends: Partial<Pick<TripDraft, 'origin' | 'destination'>>): void {
  replanTrip(ends);
}

/** A round keeps its last stop, and continues from there to `destination`. */
export function endTripAt(destination: Place): void {
  const stops = listWaypoints(requireDraft()).filter(({ isStop }) => isStop);
  replanTrip(toWaypointFields([...stops.slice(0, MAX_STOP_COUNT), { ...createStop(destination), isStop: false }]));
}

export function swapTripEnds(origin: TripOrigin): void {
  replanTrip(swapEnds(requireDraft(), origin));
}

/** A saved path is kept, because the user can join it. */
export function planFromPosition(): void {
  replanTrip(startFromPosition(requireDraft(), useDevice.getState().position));
}
