import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import type { UnreadLine } from '@darbak/core/locations/message';
import { isolateBidi } from '@darbak/core/text';
import { t } from '@/i18n';
import type { PlannedStop, StopDetails } from '@/lib/route/planned-stop';
import { countFreeStops, createRound, insertStops, listWaypoints, toWaypointFields } from '@/lib/route/waypoints';
import { hideToast, showToast, useToast } from '../ui/use-toast';
import { amendTrip, replanTrip, requireDraft, setTripDraft, syncSavedRound, useTripDraft } from './use-trip-draft';

/** Returns false, and tells the user why, when the trip has `MAX_STOP_COUNT` stops. */
export function checkStopLimit(): boolean {
  const hasRoom = countFreeStops(requireDraft()) > 0;
  if (!hasRoom) showToast(t('route.stops.limit', { max: MAX_STOP_COUNT }));
  return hasRoom;
}

export function addStop(stop: PlannedStop): void {
  if (checkStopLimit()) replanTrip(insertStops(requireDraft(), [stop]));
}

/**
 * Adds a stop that lies along the selected route, before the waypoint at `waypointIndex`. It creates no saved round,
 * which would evict an older one.
 */
export function addStopOnRoute(stop: PlannedStop, waypointIndex: number): void {
  if (checkStopLimit()) amendTrip(insertStops(requireDraft(), [stop], waypointIndex), { createsRound: false });
}

export function addPastedStops(stops: PlannedStop[], unreadLines: UnreadLine[]): void {
  const draft = requireDraft();
  const freeCount = countFreeStops(draft);
  replanTrip({
    ...insertStops(draft, stops.slice(0, freeCount)),
    extraStops: [...(draft.extraStops ?? []), ...stops.slice(freeCount)],
    unreadLines: [...(draft.unreadLines ?? []), ...unreadLines],
  });
}

/** Moves the stops that exceeded the limit into a round of their own, and shows it. Both rounds stay saved. */
export function openNextRound(): void {
  const { extraStops } = requireDraft();
  if (!extraStops?.length) return;
  amendTrip({ extraStops: undefined });
  setTripDraft(syncSavedRound(createRound(extraStops)));
}

export function clearUnreadLines(): void {
  amendTrip({ unreadLines: undefined });
}

export function moveWaypoint(fromIndex: number, toIndex: number): void {
  if (fromIndex === toIndex) return;
  const waypoints = listWaypoints(requireDraft());
  waypoints.splice(toIndex, 0, ...waypoints.splice(fromIndex, 1));
  replanTrip(toWaypointFields(waypoints));
}

export function replaceWaypointPlace(index: number, place: Place): void {
  const waypoints = listWaypoints(requireDraft());
  const replacedWaypoints = toWaypointFields(waypoints);
  waypoints[index] = { ...waypoints[index], place };
  replanTrip(toWaypointFields(waypoints));
  useTripDraft.setState({ replacedWaypoints });
}

export function updateStop(index: number, details: StopDetails): void {
  const waypoints = listWaypoints(requireDraft());
  waypoints[index] = { ...waypoints[index], ...details };
  amendTrip(toWaypointFields(waypoints));
}

/** Undo restores the whole list, so its toast is hidden as soon as the draft changes again. */
export function removeWaypoint(index: number, name: string): void {
  const waypoints = listWaypoints(requireDraft());
  replanTrip(toWaypointFields(waypoints.filter((_, otherIndex) => otherIndex !== index)));

  const undoAction = { label: t('common.undo'), onPress: () => replanTrip(toWaypointFields(waypoints)) };
  showToast(t('common.deleted', { name: isolateBidi(name) }), undoAction);
  const unsubscribe = useTripDraft.subscribe(() => {
    unsubscribe();
    if (useToast.getState().toast?.action === undoAction) hideToast();
  });
}
