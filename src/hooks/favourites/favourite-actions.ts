import { isolateBidi } from '@darbak/core/text';
import { t } from '@/i18n';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import {
  addFavourite,
  isFavouriteRoute,
  removeFavourite,
  replaceFavouriteRoute,
  type Favourite,
} from '@/store/favourites/use-favourites';
import { showToast } from '@/store/ui/use-toast';

export function saveFavourite(favourite: Favourite): void {
  const result = addFavourite(favourite);
  const fullKey = isFavouriteRoute(favourite) ? 'routesFull' : 'placesFull';
  showToast(t(`favourites.${result === 'full' ? fullKey : result}`));
}

export function replaceRoute(replacedRoute: FavouriteRoute, route: FavouriteRoute): void {
  if (replaceFavouriteRoute(replacedRoute, route) !== 'saved') return showToast(t('favourites.duplicate'));

  function undoReplacement(): void {
    removeFavourite(route.id);
    addFavourite(replacedRoute);
  }
  const message = t('favourites.replaced', { name: isolateBidi(route.name) });
  showToast(message, { label: t('common.undo'), onPress: undoReplacement });
}

export function showDeletionToast(name: string, undoDeletion: () => void): void {
  showToast(t('common.deleted', { name: isolateBidi(name) }), { label: t('common.undo'), onPress: undoDeletion });
}

export function deleteFavourite(favourite: Favourite): void {
  removeFavourite(favourite.id);
  showDeletionToast(favourite.name, () => saveFavourite(favourite));
}
