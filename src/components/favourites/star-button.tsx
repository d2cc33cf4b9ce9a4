import type { Place } from '@darbak/core/api/search';
import { isPinnedPlace } from '@darbak/core/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteFavourite, saveFavourite } from '@/hooks/favourites/favourite-actions';
import { useServices } from '@/hooks/use-services';
import { findCommuteRole } from '@/lib/commute/commute-places';
import { useCommute } from '@/store/commute/use-commute';
import { createFavouritePlace, useFavourites } from '@/store/favourites/use-favourites';
import { IconButton } from '../ui/button';
import { Star } from '../ui/icons';
import { NameForm } from '../ui/name-form';
import { Sheet, type SheetControl } from '../ui/sheet';

export function SavePlaceSheet({ place, ...sheet }: SheetControl & { place: Place }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  function savePlace(name: string): void {
    sheet.onClose();
    saveFavourite(createFavouritePlace(services, { ...place, name }));
  }

  return (
    <Sheet title={t('favourites.savePlace')} {...sheet}>
      <NameForm
        initialName={place.name}
        suggestions={t('favourites.suggestedNames', { returnObjects: true })}
        onSave={savePlace}
      />
    </Sheet>
  );
}

/**
 * A place from the dataset is saved at once. A pin's name, which is its address, can be replaced first. Home and Work
 * have no star, because Favourites lists them already.
 */
export function StarButton({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const saved = useFavourites(({ places }) => places.find(({ providerId }) => providerId === place.providerId));
  const isAddress = useCommute((addresses) => findCommuteRole(addresses, place) !== undefined);
  const [isNaming, setIsNaming] = useState(false);
  if (isAddress && !saved) return null;

  function toggleStar(): void {
    if (saved) deleteFavourite(saved);
    else if (isPinnedPlace(place)) setIsNaming(true);
    else saveFavourite(createFavouritePlace(services, place));
  }

  return (
    <>
      <IconButton
        icon={Star}
        color={saved ? 'accent' : 'textMuted'}
        isFilled={saved !== undefined}
        label={t(saved ? 'favourites.unstar' : 'favourites.star', { name: place.name })}
        onPress={toggleStar}
      />
      <SavePlaceSheet place={place} isOpen={isNaming} onClose={() => setIsNaming(false)} />
    </>
  );
}
