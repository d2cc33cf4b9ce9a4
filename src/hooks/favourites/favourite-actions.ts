import { isolateBidi } from '@darbak/core/text';
import { t } from '@/i18n';
import { addFavourite, isFavouriteRoute, removeFavourite, type Favourite } from '@/store/favourites/use-favourites';
import { showToast } from '@/store/ui/use-toast';

export function saveFavourite(favourite: Favourite): void {
  const result = addFavourite(favourite);
  const fullKey = isFavouriteRoute(favourite) ? 'routesFull' : 'placesFull';
  showToast(t(`favourites.${result === 'full' ? fullKey : result}`));
}

export function showDeletionToast(name: string, undoDeletion: () => void): void {
  showToast(t('common.deleted', { name: isolateBidi(name) }), { label: t('common.undo'), onPress: undoDeletion });
}

export function deleteFavourite(favourite: Favourite): void {
  removeFavourite(favourite.id);
  showDeletionToast(favourite.name, () => saveFavourite(favourite));
}
