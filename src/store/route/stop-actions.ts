import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import type { UnreadLine } from '@darbak/core/locations/message';
import { toPlainLine } from '@darbak/core/text';
import { t } from '@/i18n';
import { createStop, type PlannedStop, type StopDetails } from '@/lib/route/planned-stop';
import { countFreeStops, insertStops, listWaypoints, toWaypointFields } from '@/lib/route/waypoints';
import { hideToast, showToast, useToast } from '../ui/use-toast';
import { amendTrip, createRoundDraft, replanTrip, requireDraft, setTripDraft, useTripDraft } from './use-trip-draft';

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
  setTripDraft(createRoundDraft(extraStops));
}

/** Makes the unread line at `index` a stop at `place`, with the line's text as its note. */
export function locateUnreadLine(index: number, place: Place): void {
  const { unreadLines = [] } = requireDraft();
  const { text, url = '' } = unreadLines[index];
  amendTrip({ unreadLines: unreadLines.filter((_, otherIndex) => otherIndex !== index) });
  addPastedStops([createStop(place, { note: toPlainLine(text.replace(url, '')) })], []);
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

/** Applies to the stops of the next round too. */
export function updateAllStays(stayMinutes: number): void {
  const draft = requireDraft();
  const waypoints = listWaypoints(draft).map((waypoint) => (waypoint.isStop ? { ...waypoint, stayMinutes } : waypoint));
  amendTrip({
    ...toWaypointFields(waypoints),
    extraStops: draft.extraStops?.map((stop) => ({ ...stop, stayMinutes })),
  });
}

/** Undo restores the whole list, so its toast is hidden as soon as the draft changes again. */
export function removeWaypoint(index: number, name: string): void {
  const waypoints = listWaypoints(requireDraft());
  replanTrip(toWaypointFields(waypoints.filter((_, otherIndex) => otherIndex !== index)));

  const undoAction = { label: t('common.undo'), onPress: () => replanTrip(toWaypointFields(waypoints)) };
  showToast(t('common.deleted', { name }), undoAction);
  const unsubscribe = useTripDraft.subscribe(() => {
    unsubscribe();
    if (useToast.getState().toast?.action === undoAction) hideToast();
  });
}
