import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useNamedStops } from '@/hooks/route/use-named-stops';
import { t } from '@/i18n';
import { getStopName, type PlannedStop } from '@/lib/route/planned-stop';
import { ApiError } from '@/services/api-client';
import { insertNextStops } from '@/store/navigation/navigation-session';
import { STOP_PROBLEMS } from '@/store/route/plan-trip';
import { NoticeLine } from '../route/notice-line';
import { Button } from '../ui/button';
import { Plus } from '../ui/icons';

function describeFailure(error: Error, stops: PlannedStop[]): string {
  const message = t('alongRoute.addFailed');
  if (!(error instanceof ApiError) || error.stopIndex === undefined) return message;
  const problem = STOP_PROBLEMS.find((code) => code === error.code);
  const stop = stops.at(error.stopIndex);
  return problem && stop ? `${message}. ${getStopName(stop)}: ${t(`route.stops.problems.${problem}`)}.` : message;
}

function returnToTrip(): void {
  Keyboard.dismiss();
  router.dismissTo('/navigation');
}

/** Offers `stops` as the next stops of the running trip, which has room for `freeCount` more. */
export function NextStopsOffer({ stops, freeCount }: { stops: PlannedStop[]; freeCount: number }): ReactNode {
  const isOverLimit = stops.length > freeCount;
  const addedStops = useNamedStops(isOverLimit ? [] : stops).map((stop) => ({ ...stop, number: null }));
  const { mutate, isPending, error } = useMutation({ mutationFn: insertNextStops });
  if (isOverLimit) return <NoticeLine isWarning message={t('navigation.stops.overLimit', { max: MAX_STOP_COUNT })} />;
  return (
    <>
      <Button
        icon={Plus}
        label={t(stops.length === 1 ? 'navigation.stops.addLocation' : 'navigation.stops.addLocations')}
        isBusy={isPending}
        onPress={() => mutate(addedStops, { onSuccess: returnToTrip })}
      />
      {error && <NoticeLine isWarning message={describeFailure(error, addedStops)} />}
    </>
  );
}
