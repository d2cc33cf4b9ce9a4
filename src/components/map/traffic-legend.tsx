import { TRAFFIC_LEVELS } from '@darbak/core/traffic-level';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrafficView } from '@/hooks/map/use-traffic';
import { formatClockTime, joinFacts } from '@/i18n/format';
import { listTrafficSources } from '@/lib/map/traffic-features';
import { Badge } from '../ui/badge';
import { TextButton } from '../ui/button';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';

function TrafficSummary({ data, freshness, isFailing, retryRequest }: TrafficView): ReactNode {
  const { t } = useTranslation();
  if (!data) {
    return (
      <>
        <Text variant="caption">{t(isFailing ? 'map.trafficUnavailable' : 'map.loadingTraffic')}</Text>
        {isFailing && <TextButton label={t('common.retry')} onPress={retryRequest} />}
      </>
    );
  }

  const sources = listTrafficSources(data.traffic);
  let description: string = t(sources.includes('reported') ? 'map.includesReports' : 'common.source.typical');
  if (sources.includes('live')) description = t('map.includesLive');
  if (freshness === 'unknown') description = t('map.trafficUnknown');
  const time = formatClockTime(Date.parse(data.traffic.updatedAt));
  return (
    <>
      <Text variant="caption">{joinFacts(t('map.updatedAt', { time }), description)}</Text>
      {freshness !== 'fresh' && <Badge label={t('common.outdated')} tone="danger" />}
    </>
  );
}

export function TrafficLegend({ traffic }: { traffic: TrafficView }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isFloating paddingVertical={8} gap={2}>
      <Row justifyContent="space-between" flexWrap="wrap" rowGap={0} columnGap={6}>
        {TRAFFIC_LEVELS.map((level) => (
          <Row key={level} gap={4}>
            <View width={12} height={6} borderRadius="$pill" backgroundColor={`$${level}`} />
            <Text variant="badge">{t(`common.status.${level}`)}</Text>
          </Row>
        ))}
      </Row>
      <Row justifyContent="space-between" flexWrap="wrap" rowGap={2}>
        <TrafficSummary {...traffic} />
      </Row>
    </Card>
  );
}
