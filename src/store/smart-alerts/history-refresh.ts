import type { Place } from '@darbak/core/api/search';
import { isUnnamedPin } from '@darbak/core/places';
import { isEqual } from 'es-toolkit';
import { findNamedRole } from '@/i18n/commute-text';
import { moveToAddresses } from '@/lib/smart-alerts/addresses';
import { endRamadanRoutines, pruneHistory } from '@/lib/smart-alerts/history';
import { suggestLabels } from '@/lib/smart-alerts/labels';
import { namePlaces } from '@/lib/smart-alerts/place-names';
import type { DeparturePattern } from '@/lib/smart-alerts/smart-alert-types';
import type { Services } from '@/services/services';
import { useCommute } from '../commute/use-commute';
import { useFavourites } from '../favourites/use-favourites';
import { deleteEstimates } from './estimate-requests';
import { useSmartAlerts } from './use-smart-alerts';

/** Leaves out the names of Home and Work, which only the current addresses have. */
function listSavedPlaces(): Place[] {
  const { places, routes } = useFavourites.getState();
  const routePlaces = routes.flatMap(({ stops, destination }) => [...stops.map(({ place }) => place), destination]);
  return [...places, ...routePlaces].filter((place) => !isUnnamedPin(place) && !findNamedRole(place.name));
}

function getEndIds({ fromPlaceId, toPlaceId }: DeparturePattern): string {
  return `${fromPlaceId}/${toPlaceId}`;
}

/** Updates the history from everything except locations: the date, Home and Work, and the favourites' names. */
export function refreshHistory({ api, clock, device }: Services): void {
  const nowMs = clock.getNowMs();
  const addresses = useCommute.getState();
  // An entry expires only when the server's clock agrees, because the phone's date can be wrong.
  const pruned = pruneHistory(useSmartAlerts.getState(), Math.min(nowMs, api.getLatestReplyMs() ?? 0));
  const moved = moveToAddresses(pruned, addresses, nowMs, device.createId);
  const labelled = { ...moved, places: suggestLabels(moved, addresses) };
  const history = namePlaces(endRamadanRoutines(labelled, nowMs, device.createId), listSavedPlaces());

  for (const [index, pattern] of moved.patterns.entries()) {
    if (getEndIds(pattern) !== getEndIds(pruned.patterns[index])) deleteEstimates(pattern.id);
  }
  if (!isEqual(history, useSmartAlerts.getState())) useSmartAlerts.setState(history);
}
