import type { Route } from '@darbak/core/api/route';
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

const MIN_SHOWN_DELAY_S = 30;

export function RouteSummary({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const arrival = t('route.arrivalAt', { time: formatClockTime(useNowMs() + route.durationS * SECOND_MS) });
  const delay =
    route.delayS < MIN_SHOWN_DELAY_S
      ? t('route.noDelay')
      : t('route.delay', { duration: formatDuration(route.delayS, 'genitive') });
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
        <Text variant="caption">{joinFacts(delay, t(`common.source.${route.source}`))}</Text>
      </Row>
    </View>
  );
}
