import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStopName } from '@/lib/route/planned-stop';
import { listWaypoints, type WaypointFields } from '@/lib/route/waypoints';
import { StopNumber } from '../navigation/stop-details';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

const MAX_ROW_COUNT = 3;

export function RouteStops({ route }: { route: WaypointFields }): ReactNode {
  const { t } = useTranslation();
  const stops = listWaypoints(route).filter(({ isStop }) => isStop);
  const shownStops = stops.length > MAX_ROW_COUNT ? stops.slice(0, MAX_ROW_COUNT - 1) : stops;
  const hiddenCount = stops.length - shownStops.length;
  return (
    <View gap={4} marginTop={6}>
      {shownStops.map((stop, index) => (
        <Row key={index}>
          <StopNumber number={index + 1} tone="accent" />
          <Text numberOfLines={1}>{getStopName(stop)}</Text>
          {stop.stayMinutes > 0 && (
            <Text variant="caption" flexShrink={0}>
              {t('route.stops.stay', { duration: formatDuration(stop.stayMinutes * 60, 'genitive') })}
            </Text>
          )}
        </Row>
      ))}
      {hiddenCount > 0 && <Text variant="caption">{t('favourites.moreStops', { value: hiddenCount })}</Text>}
    </View>
  );
}
