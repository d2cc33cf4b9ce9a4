import { formatDuration } from '@darbak/core/duration-text';
import { floorToMinute, SECOND_MS } from '@darbak/core/time';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { formatClockTime } from '@/i18n/format';
import type { ArrivalOutlook, TripTimes } from '@/lib/route/trip-times';
import { Clock } from '../ui/icons';
import { NoticeLine } from './notice-line';

function describeOutlook({ status, arriveByMs, marginS, range }: ArrivalOutlook, arriveAtMs: number): string {
  if (status === 'late') {
    const delay = formatDuration((floorToMinute(arriveAtMs) - arriveByMs) / SECOND_MS, 'genitive');
    return t('route.timing.late', { delay });
  }
  if (status === 'tight') return t('route.timing.tight', { deadline: formatClockTime(arriveByMs) });
  if (range) {
    const [earliest, latest] = [range.earliestMs, range.latestMs].map(formatClockTime);
    return t('route.timing.personalRange', { earliest, latest });
  }
  return t('route.timing.margin', { time: formatClockTime(arriveAtMs), margin: formatDuration(marginS, 'genitive') });
}

/** Says whether the trip meets its arrival time, if it has one. */
export function ArrivalNotice({ trip: { outlook, arriveAtMs } }: { trip: TripTimes }): ReactNode {
  if (!outlook) return null;
  return (
    <NoticeLine icon={Clock} isWarning={outlook.status !== 'onTime'} message={describeOutlook(outlook, arriveAtMs)} />
  );
}
