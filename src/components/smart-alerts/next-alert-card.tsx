import { formatDuration } from '@darbak/core/duration-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openSmartAlertTrip } from '@/hooks/route/trip-links';
import { formatClockTime, formatDay, joinFacts } from '@/i18n/format';
import { describeAlternative, getTripName } from '@/i18n/smart-alert-text';
import { findEstimate, isObserved } from '@/lib/smart-alerts/estimates';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { useScheduledAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { StatusBadge } from '../ui/badge';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function NextAlertCard({ departure, nowMs }: { departure: UpcomingDeparture; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const estimate = useScheduledAlerts(({ estimates }) => findEstimate(estimates, departure));
  const source = estimate && isObserved(estimate, departure) ? estimate.source : 'typical';
  const { departAtMs } = departure;
  return (
    <Touchable onPress={() => openSmartAlertTrip(departure, false)}>
      <Card flex={1} backgroundColor="$banner" padding={18} gap={2}>
        <Row justifyContent="space-between">
          <Text color="$onBanner">{t('smartAlerts.nextDeparture')}</Text>
          {estimate && <StatusBadge status={estimate.status} />}
        </Row>
        <Text variant="heading" color="$onBanner">
          {t('smartAlerts.departureTime', { day: formatDay(departAtMs, nowMs), time: formatClockTime(departAtMs) })}
        </Text>
        <Text variant="subtitle" color="$onBanner">
          {getTripName(departure)}
        </Text>
        <Text color="$onBanner">
          {estimate
            ? joinFacts(formatDuration(estimate.durationS), t(`common.source.${source}`))
            : t('smartAlerts.estimatePending')}
        </Text>
        {estimate?.alternative && <Text color="$onBanner">{describeAlternative(estimate.alternative)}</Text>}
      </Card>
    </Touchable>
  );
}
