import { getDistanceM } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStartBlocker, openNavigation } from '@/hooks/favourites/start-trip';
import { useServices } from '@/hooks/use-services';
import { requestLocation, useDevice } from '@/store/device/use-device';
import { setTripDraft } from '@/store/route/use-trip-draft';
import { SaveRouteButton, type PreviewedRoute } from '../favourites/save-route-button';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { LocateFixed, MapPinOff, Navigation } from '../ui/icons';
import { Row } from '../ui/layout';

/** From farther than this from the route's origin, the trip is planned again from where the user is. */
const MAX_START_DISTANCE_M = 250;

export function RouteActions(props: PreviewedRoute): ReactNode {
  const { route, origin, destination } = props;
  const { t } = useTranslation();
  const services = useServices();
  const blocker = useDevice((device) => getStartBlocker(device, destination));
  const isElsewhere = useDevice(
    ({ position }) => position !== null && getDistanceM(position, getRoutingPoint(origin.place)) > MAX_START_DISTANCE_M,
  );

  function planFromPosition(): void {
    setTripDraft({ origin: null, destination, preferredPolyline: route.polyline });
  }

  return (
    <>
      {blocker && (
        <Banner
          icon={MapPinOff}
          message={t(`route.${blocker}`)}
          action={
            blocker === 'needsLocation'
              ? { label: t('common.turnOn'), onPress: () => requestLocation(services) }
              : undefined
          }
        />
      )}
      <Row>
        {isElsewhere && !blocker ? (
          <Button flex={1} icon={LocateFixed} label={t('route.startFromHere')} onPress={planFromPosition} />
        ) : (
          <Button
            flex={1}
            icon={Navigation}
            label={t('route.start')}
            disabled={blocker !== null}
            onPress={() => openNavigation(services, route, destination)}
          />
        )}
        {/* The key closes its sheet when a notification replaces the previewed trip. */}
        <SaveRouteButton key={destination.providerId} {...props} />
      </Row>
    </>
  );
}
