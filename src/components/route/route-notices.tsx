import { View } from '@tamagui/core';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStartBlocker } from '@/hooks/favourites/start-trip';
import { useIsTallWindow } from '@/hooks/route/use-is-tall-window';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { useReminderTiming } from '@/hooks/route/use-trip-reminder';
import { useServices } from '@/hooks/use-services';
import { formatCrowdWarning } from '@/i18n/crowd-text';
import { findTripAdhan, type TripAdhan } from '@/lib/prayer/trip-adhan';
import { requestLocation, useDevice } from '@/store/device/use-device';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { usePreferences } from '@/store/settings/use-preferences';
import { CarParkSheet, findCarParkOffer } from '../prayer/car-park-sheet';
import { formatAdhan, MosqueSheet } from '../prayer/mosque-sheet';
import { MapPinOff, Mosque, RouteOff, TriangleAlert, WifiOff } from '../ui/icons';
import { NoticeLine } from './notice-line';
import {
  getMissingStopsNotice,
  getNextRoundNotice,
  getOwnRouteNotice,
  getReorderingNotice,
  getTimingNotice,
  listDestinationNotices,
  listDetailNotices,
  type Notice,
} from './notices';

/** Says why Start is disabled. */
function useBlockerNotice(preview: FoundPreview): Notice {
  const { t } = useTranslation();
  const services = useServices();
  const blocker = useDevice((device) => getStartBlocker(device, preview.trip.destination));
  if (useReminderTiming(preview) || !blocker) return null;
  const action = { label: t('common.turnOn'), onPress: () => requestLocation(services) };
  return { icon: MapPinOff, message: t(`route.${blocker}`), action: blocker === 'needsLocation' ? action : undefined };
}

/** The collapsed panel shows every essential notice, and the first optional one where there is room for it. */
export function RouteNotices({ preview, isExpanded }: { preview: FoundPreview; isExpanded: boolean }): ReactNode {
  const { t } = useTranslation();
  const { plan, trip, crowdWarning, isChoiceLost } = preview;
  const isTall = useIsTallWindow();
  const reordering = useTripDraft((state) => state.reordering);
  const showsPrayerTimes = usePreferences((state) => state.showsPrayerTimes);
  // The sheet keeps its own adhan, so that it stays open when that time passes.
  const [openAdhan, setOpenAdhan] = useState<TripAdhan | null>(null);
  const [showsCarParks, setShowsCarParks] = useState(false);
  const adhan = showsPrayerTimes ? findTripAdhan(trip) : null;
  const carParkOffer = findCarParkOffer(preview);

  const timingNotice = getTimingNotice(preview);
  const essential = compact<Notice>([
    crowdWarning && {
      icon: TriangleAlert,
      message: formatCrowdWarning(crowdWarning),
      action: carParkOffer ? { label: t('prayer.showCarParks'), onPress: () => setShowsCarParks(true) } : undefined,
    },
    timingNotice,
    getMissingStopsNotice(preview),
    isChoiceLost && { icon: RouteOff, isWarning: true, message: t('route.choiceLost') },
    plan.isOutdated && { icon: WifiOff, message: t('common.outdated') },
    useBlockerNotice(preview),
    reordering && getReorderingNotice(reordering),
    getNextRoundNotice(preview),
  ]);
  const optional = compact<Notice>([
    getOwnRouteNotice(preview),
    adhan && {
      icon: Mosque,
      message: t('prayer.duringTrip', formatAdhan(adhan)),
      action: adhan.mosqueRange ? { label: t('prayer.findMosque'), onPress: () => setOpenAdhan(adhan) } : undefined,
    },
    ...listDestinationNotices(preview),
  ]);
  const hasRoom =
    isTall ||
    (!trip.destination.terminals && essential.every((notice) => notice === timingNotice && !notice.isWarning));
  const others = isExpanded
    ? [...optional, ...compact(listDetailNotices(preview))]
    : optional.slice(0, hasRoom ? 1 : 0);

  return (
    <View>
      {[...essential, ...others].map((notice) => (
        <NoticeLine key={notice.message} {...notice} />
      ))}
      <MosqueSheet preview={preview} adhan={openAdhan} onClose={() => setOpenAdhan(null)} />
      {carParkOffer && (
        <CarParkSheet {...carParkOffer} isOpen={showsCarParks} onClose={() => setShowsCarParks(false)} />
      )}
    </View>
  );
}
