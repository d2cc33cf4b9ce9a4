import { isPinnedPlace } from '@darbak/core/places';
import { isEqual, sortBy } from 'es-toolkit';
import { t } from '@/i18n';
import { listSkippedStops, type NumberedStop } from '@/lib/navigation/trip-stops';
import { plannedStopSchema, type PlannedStop } from '@/lib/route/planned-stop';
import { listWaypoints, toWaypoint, toWaypointFields, type Waypoint } from '@/lib/route/waypoints';
import { createRoundId, saveRound, useSavedRounds } from '../route/use-saved-rounds';
import { showToast } from '../ui/use-toast';
import type { SavedTrip } from './use-navigation';

/** Omits each place that was added from "On the way", because it is of use only on that route. */
function listRequiredStops(stops: NumberedStop[]): PlannedStop[] {
  return stops
    .filter(({ number, place }) => number !== null || isPinnedPlace(place))
    .map((stop) => plannedStopSchema.parse(stop));
}

function saveWaypoints(waypoints: Waypoint[]): void {
  const equalRound = useSavedRounds.getState().rounds.find((round) => isEqual(listWaypoints(round), waypoints));
  saveRound({ origin: null, ...toWaypointFields(waypoints), roundId: equalRound?.roundId ?? createRoundId() });
}

function listSkippedWaypoints(pastStops: SavedTrip['pastStops']): Waypoint[] {
  return listRequiredStops(listSkippedStops(pastStops)).map(toWaypoint);
}

/** Saves the skipped stops of a trip that has arrived as a round. */
export function saveSkippedStops(pastStops: SavedTrip['pastStops']): void {
  const waypoints = listSkippedWaypoints(pastStops);
  if (waypoints.length > 0) saveWaypoints(waypoints);
}

/** Saves the remaining and skipped stops as a round. With no stop done, they equal the plan that `trip` started from. */
export function saveUnfinishedStops(trip: SavedTrip): void {
  const waypoints = [
    ...listWaypoints({ ...trip, stops: listRequiredStops(trip.stops) }),
    ...listSkippedWaypoints(trip.pastStops),
  ];
  if (trip.pastStops.every(({ isSkipped }) => isSkipped) || !waypoints.some(({ isStop }) => isStop)) return;
  saveWaypoints(sortBy(waypoints, [({ isStop }) => !isStop]));
  showToast(t('navigation.stops.unfinishedSaved'));
}
