import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStopChange } from '@/hooks/navigation/use-stop-change';
import { useNamedStops } from '@/hooks/route/use-named-stops';
import { t } from '@/i18n';
import type { PlannedStop } from '@/lib/route/planned-stop';
import { addStops } from '@/store/navigation/navigation-session';
import { describeStopFailure } from '@/store/navigation/trip-text';
import { NoticeLine } from '../route/notice-line';
import { Button } from '../ui/button';
import { Plus } from '../ui/icons';

function returnToTrip(): void {
  Keyboard.dismiss();
  router.dismissTo('/navigation');
}

/** Offers `stops` as further stops of the running trip, which has room for `freeCount` more. */
export function NextStopsOffer({ stops, freeCount }: { stops: PlannedStop[]; freeCount: number }): ReactNode {
  const isOverLimit = stops.length > freeCount;
  const addedStops = useNamedStops(isOverLimit ? [] : stops);
  const { mutate, isPending, error } = useStopChange(addStops);
  if (isOverLimit) return <NoticeLine isWarning message={t('navigation.stops.overLimit', { max: MAX_STOP_COUNT })} />;
  return (
    <>
      <Button
        icon={Plus}
        label={t(stops.length === 1 ? 'navigation.stops.addLocation' : 'navigation.stops.addLocations')}
        isBusy={isPending}
        onPress={() => mutate(addedStops, { onSuccess: returnToTrip })}
      />
      {error && <NoticeLine isWarning message={describeStopFailure(error)} />}
    </>
  );
}
