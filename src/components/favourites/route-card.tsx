import type { LevelSpan } from '@darbak/core/api/route';
import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { openFavouriteRoute } from '@/hooks/route/trip-links';
import { formatAge, formatSchedule, formatVia, joinFacts } from '@/i18n/format';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { StatusBadge } from '../ui/badge';
import { Card, Divider, Row } from '../ui/layout';
import { Toggle } from '../ui/list';
import { MenuButton } from '../ui/menu-sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface RouteCardProps {
  route: FavouriteRoute;
  onNotifyChange: (notify: boolean) => void;
  onMenuPress: () => void;
}

function TrafficStrip({ spans }: { spans: LevelSpan[] }): ReactNode {
  return (
    <View flexDirection="row" height={8} borderRadius="$pill" overflow="hidden">
      {spans.map(({ endM, level }, index) => (
        <View key={index} flexGrow={endM - (spans[index - 1]?.endM ?? 0)} backgroundColor={`$${level}`} />
      ))}
    </View>
  );
}

export function RouteCard({ route, onNotifyChange, onMenuPress }: RouteCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, conditions, schedule } = route;
  const checked = t('favourites.checked', { age: formatAge(route.lastCheckedAtMs, useNowMs()) });
  return (
    <Card gap={6} paddingBottom={4}>
      <Touchable flexDirection="column" alignItems="stretch" gap={4} onPress={() => openFavouriteRoute(route)}>
        <Row justifyContent="space-between">
          <Text variant="subtitle" numberOfLines={2}>
            {name}
          </Text>
          <StatusBadge status={conditions?.status ?? 'unknown'} />
        </Row>
        {conditions ? (
          <>
            <Row alignItems="baseline" flexWrap="wrap" rowGap={0}>
              <Text variant="heading">{formatDuration(conditions.durationS)}</Text>
              <Text variant="muted">
                {t('favourites.usual', { duration: formatDuration(conditions.usualDurationS) })}
              </Text>
            </Row>
            <TrafficStrip spans={conditions.spans} />
          </>
        ) : (
          <Text variant="muted">{t('favourites.roadsChanged')}</Text>
        )}
        <Text variant="caption" marginVertical={4}>
          {joinFacts(formatVia(route.via), conditions && t(`common.source.${conditions.source}`), checked)}
        </Text>
      </Touchable>
      <Divider />
      <Row>
        <Toggle label={t('favourites.notifyFor', { name })} isOn={route.notify} onChange={onNotifyChange} />
        <View flex={1}>
          <Text>{t('favourites.notify')}</Text>
          {route.notify && schedule && <Text variant="caption">{formatSchedule(schedule)}</Text>}
        </View>
        <MenuButton name={name} onPress={onMenuPress} />
      </Row>
    </Card>
  );
}
