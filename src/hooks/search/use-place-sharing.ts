import type { Place } from '@darbak/core/api/search';
import { createPointLink } from '@darbak/core/locations/links';
import { getRoutingPoint, isUnnamedPin } from '@darbak/core/places';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/ui/use-toast';
import { useServices } from '../use-services';

interface PlaceSharing {
  sharePlace: (place: Place) => void;
  openLink: (url: string) => void;
}

/** The link marks where routes end, because the centre of an airport or a campus is not reachable by car. */
function formatPlaceMessage(place: Place): string {
  const link = createPointLink(getRoutingPoint(place));
  return isUnnamedPin(place) ? link : `${place.name}: ${link}`;
}

/** Hands places and links to other apps, and reports a failure in a toast. */
export function usePlaceSharing(): PlaceSharing {
  const { t } = useTranslation();
  const { device, sharing } = useServices();
  return {
    sharePlace: (place) =>
      void device.shareText(formatPlaceMessage(place)).catch(() => showToast(t('search.shareFailed'))),
    openLink: (url) => void sharing.openLink(url).catch(() => showToast(t('search.openLinkFailed'))),
  };
}
