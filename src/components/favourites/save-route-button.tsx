import type { Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { createPinnedPlace } from '@darbak/core/places';
import { isolateBidi } from '@darbak/core/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceRoute, saveFavourite } from '@/hooks/favourites/favourite-actions';
import { useServices } from '@/hooks/use-services';
import { formatVia } from '@/i18n/format';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { findDuplicateRoute, isSavedPath } from '@/lib/favourites/save-rules';
import type { TripOrigin } from '@/lib/route/previewed-trip';
import { createFavouriteRoute, useFavourites } from '@/store/favourites/use-favourites';
import { showToast } from '@/store/ui/use-toast';
import { Button } from '../ui/button';
import { Bookmark, BookmarkCheck } from '../ui/icons';
import { NameForm } from '../ui/name-form';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

export interface PreviewedRoute {
  route: Route;
  origin: TripOrigin;
  destination: Place;
}

export function SaveRouteButton({ route, origin, destination }: PreviewedRoute): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const duplicate = useFavourites(({ routes }) => findDuplicateRoute(routes, destination));
  const isSaved = duplicate !== undefined && isSavedPath(duplicate, origin.place, route.polyline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function saveRoute(name: string, replacedRoute?: FavouriteRoute): void {
    const start = origin.isCurrentPosition ? createPinnedPlace(origin.place) : origin.place;
    const favourite = createFavouriteRoute(services, { name, origin: start, destination }, route);
    closeSheet();
    if (replacedRoute) replaceRoute(replacedRoute, favourite);
    else saveFavourite(favourite);
  }

  return (
    <>
      <Button
        tone="accent"
        icon={isSaved ? BookmarkCheck : Bookmark}
        label={t(isSaved ? 'route.saved' : 'route.save')}
        onPress={() =>
          isSaved ? showToast(t('favourites.savedAs', { name: isolateBidi(duplicate.name) })) : setIsSheetOpen(true)
        }
      />
      <Sheet isOpen={isSheetOpen} title={t(duplicate ? 'favourites.duplicate' : 'route.save')} onClose={closeSheet}>
        {duplicate ? (
          <>
            <Text variant="muted">
              {t('favourites.duplicateRoute', { name: isolateBidi(duplicate.name), via: formatVia(duplicate.via) })}
            </Text>
            <Button label={t('favourites.replace')} onPress={() => saveRoute(duplicate.name, duplicate)} />
            <Button label={t('common.cancel')} tone="neutral" onPress={closeSheet} />
          </>
        ) : (
          <NameForm
            initialName={destination.name}
            suggestions={t('favourites.suggestedNames', { returnObjects: true })}
            onSave={saveRoute}
          />
        )}
      </Sheet>
    </>
  );
}
