import type { Route } from '@darbak/core/api/route';
import { describeConditions } from '@darbak/core/conditions-text';
import { formatDuration } from '@darbak/core/duration-text';
import { SECOND_MS } from '@darbak/core/time';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { formatClockTime, formatDistance, joinFacts } from '@/i18n/format';
import { StatusBadge } from '../ui/badge';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

export function RouteSummary({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const arrival = t('route.arrivalAt', { time: formatClockTime(useNowMs() + route.durationS * SECOND_MS) });
  return (
    <View>
      <Row justifyContent="space-between" flexWrap="wrap" rowGap={0}>
        <Text role="heading" variant="heading">
          {formatDuration(route.durationS)}
        </Text>
        <StatusBadge status={route.status} />
      </Row>
      <Row justifyContent="space-between" flexWrap="wrap" rowGap={0}>
        <Text variant="label">{joinFacts(formatDistance(route.lengthM), arrival)}</Text>
        <Text variant="caption">{t(`map.sources.${route.isForecast ? 'forecast' : route.source}`)}</Text>
      </Row>
      <Text variant="caption">{describeConditions(route)}</Text>
    </View>
  );
}
