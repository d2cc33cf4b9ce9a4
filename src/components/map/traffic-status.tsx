import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityCrowdWarning } from '@/hooks/map/use-city-crowd-warning';
import type { TrafficView } from '@/hooks/map/use-traffic';
import { joinFacts } from '@/i18n/format';
import { listTrafficSources } from '@/lib/map/traffic-features';
import { retryFailedQueries } from '@/store/map/polling';
import { Row } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { CardText } from './card-text';
import { formatUpdateTime } from './format-update-time';
import { LegendSheet } from './legend-sheet';

function LegendIcon(): ReactNode {
  return (
    <View gap={2} aria-hidden>
      {(['green', 'orange', 'red'] as const).map((level) => (
        <View key={level} width={14} height={3} borderRadius="$pill" backgroundColor={`$${level}`} />
      ))}
    </View>
  );
}

function useSummary({ data, freshness, isFailing }: TrafficView): string {
  const { t } = useTranslation();
  const warning = useCityCrowdWarning();
  if (!data) return t(isFailing ? 'map.trafficUnavailable' : 'map.loadingTraffic');
  if (isFailing) return joinFacts(t('common.outdated'), freshness === 'unknown' && t('map.trafficUnknown'));
  if (freshness !== 'fresh') return t('map.refreshing');
  if (warning) return t('map.omitsCrowd');
  return t(`map.sourceSummaries.${listTrafficSources(data.traffic.sources)[0]}`);
}

/** Names the traffic's source and age. A tap opens the legend, or repeats the request when there is nothing to explain. */
export function TrafficStatus({ traffic }: { traffic: TrafficView }): ReactNode {
  const { t } = useTranslation();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const summary = useSummary(traffic);
  const { data, ageMs, isFailing } = traffic;
  const isRetryButton = !data && isFailing;
  return (
    <>
      <Touchable
        accessibilityHint={isRetryButton ? undefined : t('map.legend.title')}
        paddingHorizontal={14}
        paddingVertical={4}
        onPress={() => (isRetryButton ? retryFailedQueries() : setIsLegendOpen(true))}
      >
        <LegendIcon />
        <Row flex={1} flexWrap="wrap" justifyContent="space-between" rowGap={0}>
          <CardText variant={isFailing ? 'badge' : 'caption'} color={isFailing ? '$danger' : '$textMuted'}>
            {summary}
          </CardText>
          {data && <CardText variant="caption">{formatUpdateTime(data.traffic.updatedAt, ageMs)}</CardText>}
          {isRetryButton && (
            <CardText variant="badge" color="$accent">
              {t('common.retry')}
            </CardText>
          )}
        </Row>
      </Touchable>
      <LegendSheet traffic={traffic} isOpen={isLegendOpen} onClose={() => setIsLegendOpen(false)} />
    </>
  );
}
