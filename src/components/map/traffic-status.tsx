import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrafficView } from '@/hooks/map/use-traffic';
import { listTrafficSources } from '@/lib/map/traffic-features';
import { retryFailedQueries } from '@/store/map/polling';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { formatUpdateTime } from './format-update-time';
import { LegendSheet } from './legend-sheet';

function LegendIcon(): ReactNode {
  return (
    <View gap={3} aria-hidden>
      {(['green', 'orange', 'red'] as const).map((level) => (
        <View key={level} width={14} height={4} borderRadius="$pill" backgroundColor={`$${level}`} />
      ))}
    </View>
  );
}

function StatusLines({ data, ageMs, freshness, isFailing }: TrafficView): ReactNode {
  const { t } = useTranslation();
  if (!data) {
    return (
      <>
        <Text variant="caption">{t(isFailing ? 'map.trafficUnavailable' : 'map.loadingTraffic')}</Text>
        {isFailing && (
          <Text variant="badge" color="$accent">
            {t('common.retry')}
          </Text>
        )}
      </>
    );
  }

  const [source] = listTrafficSources(data.traffic.sources);
  let description: string = t(freshness === 'unknown' ? 'map.trafficUnknown' : `map.sourceSummaries.${source}`);
  if (freshness !== 'fresh' && !isFailing) description = t('map.refreshing');
  return (
    <>
      {isFailing && (
        <Text variant="badge" color="$danger">
          {t('common.outdated')}
        </Text>
      )}
      <Text variant="badge">{description}</Text>
      <Text variant="caption">{formatUpdateTime(data.traffic.updatedAt, ageMs)}</Text>
    </>
  );
}

/** Names the traffic's source and age. A tap opens the legend, or repeats the request when there is nothing to explain. */
export function TrafficStatus({ traffic }: { traffic: TrafficView }): ReactNode {
  const { t } = useTranslation();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const isRetryButton = !traffic.data && traffic.isFailing;
  return (
    <>
      <Touchable
        accessibilityHint={isRetryButton ? undefined : t('map.legend.title')}
        backgroundColor="$surface"
        borderRadius="$control"
        boxShadow={FLOATING_SHADOW}
        maxWidth="100%"
        paddingHorizontal={12}
        paddingVertical={4}
        gap={10}
        onPress={() => (isRetryButton ? retryFailedQueries() : setIsLegendOpen(true))}
      >
        <LegendIcon />
        <View flexShrink={1}>
          <StatusLines {...traffic} />
        </View>
      </Touchable>
      <LegendSheet traffic={traffic} isOpen={isLegendOpen} onClose={() => setIsLegendOpen(false)} />
    </>
  );
}
