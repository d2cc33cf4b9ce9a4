import { createPinnedPlace } from '@darbak/core/places';
import { polylineSchema } from '@darbak/core/polyline';
import { isolateBidi } from '@darbak/core/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceRoute, saveFavourite } from '@/hooks/favourites/favourite-actions';
import { useServices } from '@/hooks/use-services';
import { formatVia } from '@/i18n/format';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import {
  findDuplicateRoute,
  findRouteBetween,
  hasSameStopDetails,
  isSavedPath,
  type RoutePlaces,
} from '@/lib/favourites/save-rules';
import type { PreviewedTrip } from '@/lib/route/previewed-trip';
import { createFavouriteRoute, useFavourites } from '@/store/favourites/use-favourites';
import { showToast } from '@/store/ui/use-toast';
import { Button } from '../ui/button';
import { Bookmark, BookmarkCheck } from '../ui/icons';
import { NameForm } from '../ui/name-form';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

export function SaveRouteButton({ route, origin, stops, destination, finalStop }: PreviewedTrip): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const places: RoutePlaces = { stops, destination, finalStop };
  const duplicate = useFavourites(({ routes }) => findDuplicateRoute(routes, places));
  const editedRoute = useFavourites(({ routes }) => findRouteBetween(routes, origin.place, destination));
  const isSaved =
    duplicate !== undefined &&
    isSavedPath(duplicate, origin.place, route.polyline) &&
    hasSameStopDetails(duplicate, places);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function openSheet(): void {
    if (isSaved) showToast(t('favourites.savedAs', { name: isolateBidi(duplicate.name) }));
    else if (polylineSchema.safeParse(route.polyline).success) setIsSheetOpen(true);
    else showToast(t('favourites.tooLong'));
  }

  function saveRoute(name: string, replacedRoute?: FavouriteRoute): void {
    const start = origin.isCurrentPosition ? createPinnedPlace(origin.place) : origin.place;
    const favourite = createFavouriteRoute(services, { name, origin: start, ...places }, route);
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
        onPress={openSheet}
      />
      <Sheet isOpen={isSheetOpen} title={t(duplicate ? 'favourites.duplicate' : 'route.save')} onClose={closeSheet}>
        {duplicate ? (
          <>
            <Text variant="muted">
              {t(stops.length > 0 ? 'favourites.duplicateStops' : 'favourites.duplicateRoute', {
                name: isolateBidi(duplicate.name),
                via: formatVia(duplicate.via),
              })}
            </Text>
            <Button label={t('favourites.replace')} onPress={() => saveRoute(duplicate.name, duplicate)} />
            <Button label={t('common.cancel')} tone="neutral" onPress={closeSheet} />
          </>
        ) : (
          <>
            {editedRoute && (
              <>
                <Button
                  tone="accent"
                  label={t('favourites.update', { name: isolateBidi(editedRoute.name) })}
                  onPress={() => saveRoute(editedRoute.name, editedRoute)}
                />
                <Text variant="muted">{t('favourites.orSaveNew')}</Text>
              </>
            )}
            <NameForm
              initialName={destination.name}
              suggestions={t('favourites.suggestedNames', { returnObjects: true })}
              onSave={saveRoute}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
