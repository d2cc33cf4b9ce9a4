import type { Place } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { t } from '@/i18n';
import type { CommuteRole } from '@/lib/commute/commute-places';
import { setCommutePlace, useCommute } from '@/store/commute/use-commute';
import { showToast } from '@/store/ui/use-toast';

export function saveCommutePlace(role: CommuteRole, place: Place & { isLearned?: boolean }): void {
  const replacedPlace = useCommute.getState()[role];
  setCommutePlace(role, { isLearned: false, ...place });
  const undoAction = { label: t('common.undo'), onPress: () => setCommutePlace(role, replacedPlace) };
  showToast(t(`commute.${role}.saved`), replacedPlace ? undoAction : undefined);
}

/** The pin gets a name, because an unnamed pin would be sent to the server for its address. */
export function saveLearnedPlace(role: CommuteRole, point: LatLng): void {
  saveCommutePlace(role, { ...createPinnedPlace(point, t(`commute.${role}.name`)), isLearned: true });
}
