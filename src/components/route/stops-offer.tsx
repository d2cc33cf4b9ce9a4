import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import type { ParsedMessage } from '@darbak/core/locations/message';
import { createPinnedPlace } from '@darbak/core/places';
import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { openNewRound } from '@/hooks/route/trip-links';
import { useOpeningRequest } from '@/hooks/search/request-place';
import { createStop } from '@/lib/route/planned-stop';
import { countFreeStops } from '@/lib/route/waypoints';
import { useNavigation } from '@/store/navigation/use-navigation';
import { addPastedStops } from '@/store/route/stop-actions';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { NextStopsOffer } from '../navigation/next-stops-offer';
import { Button } from '../ui/button';
import { MapPinOff } from '../ui/icons';
import { Card } from '../ui/layout';
import { NoticeLine } from './notice-line';

/** Returns how many more stops the running trip can take, or null when none is running. */
function useRunningTripFreeCount(): number | null {
  return useNavigation(({ trip }) =>
    trip && trip.state.status !== 'arrived' ? countFreeStops({ ...trip, stops: trip.state.stops }) : null,
  );
}

/** Offers a message's locations as a new round, or as further stops of the previewed trip or the running one. */
export function StopsOffer({ message: { locations, unreadLines } }: { message: ParsedMessage }): ReactNode {
  const { t } = useTranslation();
  const request = useOpeningRequest();
  const isAppending = request?.role === 'stop';
  const freeCount = useTripDraft(({ draft }) => (isAppending && draft ? countFreeStops(draft) : MAX_STOP_COUNT));
  const runningFreeCount = useRunningTripFreeCount();
  const offersNextStops = !request && runningFreeCount !== null && locations.length > 0;
  const offersRound = isAppending || (!request && locations.length > 1);
  if (!offersNextStops && !offersRound) return null;
  const stops = locations.map(({ point, note }) => createStop(createPinnedPlace(point), { note }));
  const extraCount = locations.length - freeCount;

  function acceptStops(): void {
    Keyboard.dismiss();
    if (!isAppending) return openNewRound(stops, unreadLines);
    addPastedStops(stops, unreadLines);
    router.back();
  }

  return (
    <Card gap={6} padding={10} marginBottom={4}>
      {offersNextStops && <NextStopsOffer stops={stops} freeCount={runningFreeCount} />}
      {offersRound && (
        <Button
          tone={offersNextStops ? 'accent' : 'primary'}
          icon={ListOrdered}
          label={t(isAppending ? 'route.rounds.append' : 'route.rounds.create')}
          onPress={acceptStops}
        />
      )}
      {extraCount > 0 && (
        <NoticeLine isWarning message={t('route.rounds.overLimit', { max: MAX_STOP_COUNT, extraCount })} />
      )}
      {locations.length > 1 && unreadLines.length > 0 && (
        <NoticeLine icon={MapPinOff} message={t('route.rounds.unread', { count: unreadLines.length })} />
      )}
    </Card>
  );
}
