import { isolateBidi } from '@darbak/core/text';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { listUnreachedStops, type GuidedTrip } from '@/lib/navigation/guided-trip';
import { removePhoneNumbers } from '@/lib/navigation/phone-number';
import { createStop, getStopName } from '@/lib/route/planned-stop';
import { useDevice } from '../device/use-device';
import { STOP_PROBLEMS } from '../route/plan-trip';
import { StopRequestError } from './stop-planner';
import type { SavedTrip } from './use-navigation';

/** Returns a one-line name of the first stop that the car has not reached, or of the destination. */
export function getNextTargetName({ state, destination, isRound }: GuidedTrip): string {
  const stop = listUnreachedStops(state).at(0) ?? (isRound ? state.stops.at(-1) : undefined) ?? createStop(destination);
  return getStopName({ ...stop, note: removePhoneNumbers(stop.note) });
}

/** Names the whole trip, because its next stop may be only a place on the way. */
export function describeUnfinishedTrip({ destination, isRound, stops }: SavedTrip): string {
  const count = stops.filter(({ number }) => number !== null).length;
  return joinFacts(
    isRound ? t('navigation.unfinishedRound') : t('navigation.unfinishedTrip', { name: isolateBidi(destination.name) }),
    count > 0 && t('navigation.stops.remaining', { stops: t('route.stops.count', { count }) }),
  );
}

export function describeStopFailure(error: Error): string {
  if (!useDevice.getState().isOnline) return t('navigation.stops.changeOffline');
  const message = t('navigation.stops.changeFailed');
  if (!(error instanceof StopRequestError) || !error.stop) return message;
  const problem = STOP_PROBLEMS.find((code) => code === error.code);
  return problem ? `${message}. ${getStopName(error.stop)}: ${t(`route.stops.problems.${problem}`)}.` : message;
}
