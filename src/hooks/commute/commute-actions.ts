import type { Place } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { t } from '@/i18n';
import { findCommuteRole, type CommutePlace, type CommuteRole } from '@/lib/commute/commute-places';
import type { PlaceSuggestion } from '@/lib/commute/place-suggestion';
import { setCommutePlace, setDismissedTrip, useCommute } from '@/store/commute/use-commute';
import { removeFavourite } from '@/store/favourites/use-favourites';
import { showToast } from '@/store/ui/use-toast';
import { showDeletionToast } from '../favourites/favourite-actions';
import { requestPlace } from '../search/request-place';

function saveCommutePlace(role: CommuteRole, place: CommutePlace): void {
  const replacedPlace = useCommute.getState()[role];
  setCommutePlace(role, place);
  const undoAction = { label: t('common.undo'), onPress: () => setCommutePlace(role, replacedPlace) };
  showToast(t(`commute.${role}.saved`), replacedPlace ? undoAction : undefined);
}

/** When `place` is Home or Work already, its stored copy is used, which has its address and `isLearned`. */
export function savePickedPlace(role: CommuteRole, place: Place): void {
  const places = useCommute.getState();
  const currentRole = findCommuteRole(places, place);
  saveCommutePlace(role, (currentRole && places[currentRole]) ?? { ...place, isLearned: false });
}

/** The pin gets a name, because an unnamed pin would be sent to the server for its address. */
export function saveLearnedPlace(role: CommuteRole, point: LatLng): void {
  saveCommutePlace(role, { ...createPinnedPlace(point, t(`commute.${role}.name`)), isLearned: true });
}

/** A favourite moves, so that it is not listed twice. */
export function acceptSuggestion({ role, source, place }: PlaceSuggestion): void {
  if (source === 'learned') return saveLearnedPlace(role, place);
  savePickedPlace(role, place);
  removeFavourite(place.id);
}

export function requestCommutePlace(role: CommuteRole): void {
  requestPlace({ role: 'destination', commuteRole: role, onSelect: (place) => savePickedPlace(role, place) });
}

export function deleteCommutePlace(role: CommuteRole): void {
  const place = useCommute.getState()[role];
  setCommutePlace(role, null);
  showDeletionToast(t(`commute.${role}.name`), () => setCommutePlace(role, place));
}

export function dismissTrip(tripId: string): void {
  setDismissedTrip(tripId);
  showToast(t('commute.card.dismissed'), { label: t('common.undo'), onPress: () => setDismissedTrip(null) });
}
