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
import { addPastedStops } from '@/store/route/stop-actions';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { Button } from '../ui/button';
import { MapPinOff } from '../ui/icons';
import { Card } from '../ui/layout';
import { NoticeLine } from './notice-line';

/** Offers a message's locations as a new round, or as further stops when Search was opened to add one. */
export function StopsOffer({ message: { locations, unreadLines } }: { message: ParsedMessage }): ReactNode {
  const { t } = useTranslation();
  const request = useOpeningRequest();
  const isAppending = request?.role === 'stop';
  const freeCount = useTripDraft(({ draft }) => (isAppending && draft ? countFreeStops(draft) : MAX_STOP_COUNT));
  if (!isAppending && (request || locations.length < 2)) return null;
  const extraCount = locations.length - freeCount;

  function acceptStops(): void {
    Keyboard.dismiss();
    const stops = locations.map(({ point, note }) => createStop(createPinnedPlace(point), { note }));
    if (!isAppending) return openNewRound(stops, unreadLines);
    addPastedStops(stops, unreadLines);
    router.back();
  }

  return (
    <Card gap={6} padding={10} marginBottom={4}>
      <Button
        icon={ListOrdered}
        label={t(isAppending ? 'route.rounds.append' : 'route.rounds.create')}
        onPress={acceptStops}
      />
      {extraCount > 0 && (
        <NoticeLine isWarning message={t('route.rounds.overLimit', { max: MAX_STOP_COUNT, extraCount })} />
      )}
      {locations.length > 1 && unreadLines.length > 0 && (
        <NoticeLine icon={MapPinOff} message={t('route.rounds.unread', { count: unreadLines.length })} />
      )}
    </Card>
  );
}
