import type { LatLng } from '@darbak/core/geo';
import { saveLearnedPlace } from '@/hooks/commute/commute-actions';
import { t } from '@/i18n';
import { COMMUTE_ROLES } from '@/lib/commute/commute-places';
import type { MenuItem } from '../ui/menu-sheet';
import { ROLE_ICONS } from './role-icons';

/** Returns the menu items that make the learned place at `point` the user's Home or Work. */
export function listCommuteMenuItems(point: LatLng): MenuItem[] {
  return COMMUTE_ROLES.map((role) => ({
    icon: ROLE_ICONS[role],
    title: t(`commute.${role}.assign`),
    subtitle: t('commute.assignHint'),
    onPress: () => saveLearnedPlace(role, point),
  }));
}
