import { formatDuration } from '@darbak/core/duration-text';
import { isolateBidi } from '@darbak/core/text';
import { isObserved, type Estimate } from '@/lib/smart-alerts/estimates';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import type { LearnedPlace } from '@/lib/smart-alerts/smart-alert-types';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { t } from '.';
import { formatClockTime } from './format';

export function getPlaceName({ name, label }: LearnedPlace): string {
  return name ?? t(`smartAlerts.labels.${label}`);
}

export function getTripName({ pattern, from, to }: SmartAlertTrip): string {
  return (
    pattern.name ?? t('common.fromTo', { from: isolateBidi(getPlaceName(from)), to: isolateBidi(getPlaceName(to)) })
  );
}

export function describeAlternative({ via, savingS }: NonNullable<Estimate['alternative']>): string {
  const road = via ? isolateBidi(via) : t('smartAlerts.anotherRoad');
  if (savingS === 0) return t('smartAlerts.alert.avoidsClosure', { road });
  return t('smartAlerts.alert.alternative', { road, saving: formatDuration(savingS, 'genitive') });
}

/** It names clock times, because the system may show it later than it was written. */
export function composeSmartAlert(
  departure: UpcomingDeparture,
  estimate: Estimate | undefined,
): { title: string; body: string } {
  const title = t('smartAlerts.alert.title', {
    trip: isolateBidi(getTripName(departure)),
    time: formatClockTime(departure.departAtMs),
  });
  if (!estimate) return { title, body: t('smartAlerts.alert.noEstimate') };

  const conditions = t(isObserved(estimate, departure) ? 'smartAlerts.alert.observed' : 'smartAlerts.alert.expected', {
    status: t(`common.status.${estimate.status}`),
    checkedAt: formatClockTime(estimate.fetchedAtMs),
    duration: formatDuration(estimate.durationS),
    arrival: formatClockTime(departure.departAtMs + estimate.durationS * 1000),
  });
  return {
    title,
    body: estimate.alternative ? `${conditions} ${describeAlternative(estimate.alternative)}` : conditions,
  };
}
