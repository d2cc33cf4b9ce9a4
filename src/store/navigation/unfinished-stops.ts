import { isEqual } from 'es-toolkit';
import { t } from '@/i18n';
import { listSkippedStops, type NumberedStop } from '@/lib/navigation/trip-stops';
import { plannedStopSchema } from '@/lib/route/planned-stop';
import { listWaypoints, toWaypoint, toWaypointFields, type Waypoint } from '@/lib/route/waypoints';
import { createRoundId, saveRound, useSavedRounds } from '../route/use-saved-rounds';
import { showToast } from '../ui/use-toast';
import type { SavedTrip } from './use-navigation';

/** Omits each place from "On the way". */
function listRequiredWaypoints(stops: NumberedStop[]): Waypoint[] {
  return stops.filter(({ number }) => number !== null).map((stop) => toWaypoint(plannedStopSchema.parse(stop)));
}

function saveWaypoints(waypoints: Waypoint[]): void {
  const equalRound = useSavedRounds.getState().rounds.find((round) => isEqual(listWaypoints(round), waypoints));
  saveRound({ origin: null, ...toWaypointFields(waypoints), roundId: equalRound?.roundId ?? createRoundId() });
}

/** Saves the skipped stops of a trip that has arrived as a round. */
export function saveSkippedStops(pastStops: SavedTrip['pastStops']): void {
  const waypoints = listRequiredWaypoints(listSkippedStops(pastStops));
  if (waypoints.length > 0) saveWaypoints(waypoints);
}

/** Saves the remaining and skipped stops as a round, unless they are still those that Route Preview had. */
export function saveUnfinishedStops({ stops, pastStops, destination, isRound }: SavedTrip): void {
  const unfinishedStops = [...stops, ...listSkippedStops(pastStops)];
  const hasFinishedStop = pastStops.some(({ stop, outcome }) => outcome !== 'skipped' && stop.number !== null);
  const waypoints = listRequiredWaypoints(unfinishedStops);
  if (waypoints.length === 0 || !(hasFinishedStop || unfinishedStops.some(({ isAdded }) => isAdded))) return;
  saveWaypoints(isRound ? waypoints : [...waypoints, ...listWaypoints({ destination })]);
  showToast(t('navigation.stops.unfinishedSaved'));
}
