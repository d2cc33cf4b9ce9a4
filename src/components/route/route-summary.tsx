import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime, formatDistance, joinFacts } from '@/i18n/format';
import { formatSource } from '@/i18n/source-text';
import { findCrowdWarning, getDisplayedStatus } from '@/lib/prayer/holy-mosques';
import type { PreviewedTrip } from '@/lib/route/previewed-trip';
import { getTotalDurationS } from '@/lib/route/trip-times';
import { StatusBadge } from '../ui/badge';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

/** A duration with hours and minutes needs smaller type to stay on one line. */
const MAX_LARGE_DURATION_S = 3600;

export function RouteSummary({ trip, isStale }: { trip: PreviewedTrip; isStale: boolean }): ReactNode {
  const { t } = useTranslation();
  const { route, outlook, departAtMs, arriveAtMs } = trip;
  const durationS = getTotalDurationS(route);
  const status = getDisplayedStatus(route.status, findCrowdWarning(trip));
  const time =
    outlook?.status === 'onTime'
      ? t('route.timing.leaveBy', { time: formatClockTime(departAtMs) })
      : t('route.arrivalAt', { time: formatClockTime(arriveAtMs) });
  return (
    <View opacity={isStale ? 0.4 : 1}>
      <Row justifyContent="space-between" minHeight={42}>
        <Text
          role="heading"
          variant={durationS > MAX_LARGE_DURATION_S ? 'title' : 'heading'}
          maxFontSizeMultiplier={1.3}
        >
          {formatDuration(durationS)}
        </Text>
        <StatusBadge status={status} />
      </Row>
      <Row justifyContent="space-between" flexWrap="wrap" rowGap={0}>
        <Text variant="label">{joinFacts(formatDistance(route.lengthM), time)}</Text>
        <Text variant="caption">{formatSource(route)}</Text>
      </Row>
    </View>
  );
}
