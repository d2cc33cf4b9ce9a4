import type { Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { areConnected } from '@darbak/core/cities';
import { getDistanceM } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveFavourite } from '@/hooks/favourites/favourite-actions';
import type { TripOrigin } from '@/hooks/route/use-route-plan';
import { useServices } from '@/hooks/use-services';
import { canLocate, requestLocation, useDevice } from '@/store/device/use-device';
import { createFavouriteRoute, useFavourites } from '@/store/favourites/use-favourites';
import { startNavigation } from '@/store/navigation/navigation-session';
import { setTripDraft } from '@/store/route/use-trip-draft';
import { showToast } from '@/store/ui/use-toast';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Bookmark, BookmarkCheck, LocateFixed, MapPinOff, Navigation } from '../ui/icons';
import { Row } from '../ui/layout';
import { NameForm } from '../ui/name-form';
import { Sheet } from '../ui/sheet';

interface RouteActionsProps {
  route: Route;
  origin: TripOrigin;
  destination: Place;
}

/** From farther than this from the route's origin, the trip is planned again from where the user is. */
const MAX_START_DISTANCE_M = 250;

function SaveRouteButton({ route, origin, destination }: RouteActionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isSaved = useFavourites(({ routes }) =>
    routes.some((saved) => saved.destination.providerId === destination.providerId),
  );
  const [isNaming, setIsNaming] = useState(false);

  function saveRoute(name: string): void {
    const start = origin.isCurrentPosition ? { ...origin.place, name: t('route.startPoint') } : origin.place;
    setIsNaming(false);
    saveFavourite(createFavouriteRoute(services, { name, origin: start, destination }, route));
  }

  return (
    <>
      <Button
        tone="accent"
        icon={isSaved ? BookmarkCheck : Bookmark}
        label={t(isSaved ? 'route.saved' : 'route.save')}
        onPress={() => (isSaved ? showToast(t('favourites.duplicate')) : setIsNaming(true))}
      />
      <Sheet isOpen={isNaming} title={t('route.save')} onClose={() => setIsNaming(false)}>
        <NameForm
          initialName={destination.name}
          suggestions={t('favourites.suggestedNames', { returnObjects: true })}
          onSave={saveRoute}
        />
      </Sheet>
    </>
  );
}

export function RouteActions(props: RouteActionsProps): ReactNode {
  const { route, origin, destination } = props;
  const { t } = useTranslation();
  const services = useServices();
  const readiness = useDevice((device) => {
    if (!canLocate(device) || !device.locationAccess?.isPrecise) return 'needsLocation';
    if (!device.position) return 'locating';
    if (!areConnected(device.position, destination)) return 'inAnotherCity';
    return getDistanceM(device.position, getRoutingPoint(origin.place)) > MAX_START_DISTANCE_M ? 'elsewhere' : 'ready';
  });

  function startTrip(): void {
    startNavigation(services, route, destination);
    router.dismissTo('/');
    router.push('/navigation');
  }

  function planFromPosition(): void {
    setTripDraft({ origin: null, destination, preferredPolyline: route.polyline });
  }

  return (
    <>
      {readiness !== 'ready' && readiness !== 'elsewhere' && (
        <Banner
          icon={MapPinOff}
          message={t(`route.${readiness}`)}
          action={
            readiness === 'needsLocation'
              ? { label: t('common.turnOn'), onPress: () => requestLocation(services) }
              : undefined
          }
        />
      )}
      <Row>
        {readiness === 'elsewhere' ? (
          <Button flex={1} icon={LocateFixed} label={t('route.startFromHere')} onPress={planFromPosition} />
        ) : (
          <Button
            flex={1}
            icon={Navigation}
            label={t('route.start')}
            disabled={readiness !== 'ready'}
            onPress={startTrip}
          />
        )}
        <SaveRouteButton {...props} />
      </Row>
    </>
  );
}
