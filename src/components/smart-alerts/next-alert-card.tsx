import { View } from '@tamagui/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { openDeparture } from '@/hooks/route/trip-links';
import { formatClockTime, formatDay, joinFacts } from '@/i18n/format';
import {
  describeAlternative,
  describeComparison,
  describeMargin,
  formatTripDuration,
  getTripName,
} from '@/i18n/smart-alert-text';
import { formatSource } from '@/i18n/source-text';
import { isPersonal } from '@/lib/smart-alerts/correction';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { StatusBadge } from '../ui/badge';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function DurationDetails({ departure, isOverdue }: { departure: UpcomingDeparture; isOverdue: boolean }): ReactNode {
  const { t } = useTranslation();
  const { arriveByMs, estimate, correction } = departure;
  if (!estimate) return <Text color="$onBanner">{t('smartAlerts.estimatePending')}</Text>;
  const sources = joinFacts(
    estimate.source !== 'typical' && formatSource(estimate),
    isPersonal(correction) && t('smartAlerts.personalSource'),
  );
  return (
    <>
      <Text variant="label" color="$onBanner">
        {formatTripDuration(departure)}
      </Text>
      {arriveByMs !== null && !isOverdue && <Text color="$onBanner">{describeMargin(departure)}</Text>}
      {estimate.alternative && <Text color="$onBanner">{describeAlternative(estimate.alternative)}</Text>}
      {compact([describeComparison(estimate), sources]).map((caption) => (
        <Text key={caption} variant="caption" color="$onBanner">
          {caption}
        </Text>
      ))}
    </>
  );
}

export function NextAlertCard({ departure }: { departure: UpcomingDeparture }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { departAtMs, estimate } = departure;
  const isOverdue = departAtMs <= nowMs;
  return (
    <Touchable onPress={() => openDeparture(departure, nowMs)}>
      <Card flex={1} backgroundColor="$banner" padding={18} gap={2}>
        <Row justifyContent="space-between">
          <Text color="$onBanner">{t('smartAlerts.nextDeparture')}</Text>
          {estimate && <StatusBadge status={estimate.status} />}
        </Row>
        <Text variant="heading" color="$onBanner">
          {isOverdue
            ? t('smartAlerts.leaveNow')
            : t('smartAlerts.departureTime', { day: formatDay(departAtMs, nowMs), time: formatClockTime(departAtMs) })}
        </Text>
        <Text variant="subtitle" color="$onBanner">
          {getTripName(departure)}
        </Text>
        <View height={1} marginVertical={8} backgroundColor="$onBanner" opacity={0.2} />
        <DurationDetails departure={departure} isOverdue={isOverdue} />
      </Card>
    </Touchable>
  );
}
