import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { formatArrivalTime } from '@/i18n/format';
import { predictDuration } from '@/lib/smart-alerts/correction';
import { NoticeLine } from '../route/notice-line';
import { Clock } from '../ui/icons';

/** Gives Route Preview the range of the trip's alert. With an arrival time, `ArrivalNotice` has it. */
export function PersonalRangeNotice({ preview: { departure, trip } }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  if (!departure?.correction || trip.outlook) return null;
  const { minS, maxS } = predictDuration(trip.route.durationS, departure);
  const [earliest, latest] = [minS, maxS].map((durationS) => formatArrivalTime(trip.departAtMs, durationS));
  return <NoticeLine icon={Clock} message={t('route.timing.personalRange', { earliest, latest })} />;
}
