import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { openDeparture } from '@/hooks/route/trip-links';
import { formatClockTime, formatDay, joinFacts } from '@/i18n/format';
import {
  describeAlternative,
  describeArrival,
  describeDepartureConditions,
  describePersonalRange,
  getTripName,
} from '@/i18n/smart-alert-text';
import { formatSource } from '@/i18n/source-text';
import { findDepartureCrowdWarning, type UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { RouteStatusBadge } from '../route/route-status-badge';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function DurationDetails({ departure, nowMs }: { departure: UpcomingDeparture; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { estimate, correction, duration } = departure;
  if (!estimate) return <Text color="$onBanner">{t('smartAlerts.estimatePending')}</Text>;
  const isOpen = estimate.status !== 'grey';
  const captions = compact([
    describeDepartureConditions(departure),
    isOpen && describePersonalRange(departure),
    estimate.source !== 'typical' && formatSource(estimate),
  ]);
  return (
    <>
      {isOpen && (
        <Text variant="label" color="$onBanner">
          {joinFacts(formatDuration(duration.expectedS), describeArrival(departure, nowMs))}
        </Text>
      )}
      {estimate.alternative && <Text color="$onBanner">{describeAlternative(estimate.alternative, correction)}</Text>}
      {captions.map((caption) => (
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
          {estimate && <RouteStatusBadge status={estimate.status} warning={findDepartureCrowdWarning(departure)} />}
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
        <DurationDetails departure={departure} nowMs={nowMs} />
      </Card>
    </Touchable>
  );
}
