import type { LevelSpan } from '@darbak/core/api/route';
import { formatDuration } from '@darbak/core/duration-text';
import type { LatLng } from '@darbak/core/geo';
import { sumStaysS } from '@darbak/core/stays';
import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { useSettledPosition } from '@/hooks/device/use-settled-position';
import { useStartTrip } from '@/hooks/favourites/start-trip';
import { openFavouriteRoute } from '@/hooks/route/trip-links';
import { applyRoleName } from '@/i18n/commute-text';
import { describeRouteConditions } from '@/i18n/crowd-text';
import { formatAge, formatArrivalTime, formatSchedule, formatVia, joinFacts } from '@/i18n/format';
import { formatSource } from '@/i18n/source-text';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { isAtDestination, listRemainingStops } from '@/lib/favourites/route-position';
import { hasRecentStatus } from '@/lib/favourites/status-age';
import { findFavouriteCrowdWarning } from '@/lib/prayer/holy-mosques';
import { adjustConditions } from '@/lib/smart-alerts/correction';
import { useCommute } from '@/store/commute/use-commute';
import { usePreferences } from '@/store/settings/use-preferences';
import { useCorrection } from '@/store/smart-alerts/corrections';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { RouteStatusBadge } from '../route/route-status-badge';
import { Button } from '../ui/button';
import { Navigation } from '../ui/icons';
import { Card, Divider, Row } from '../ui/layout';
import { Toggle } from '../ui/list';
import { MenuButton } from '../ui/menu-sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { RouteStops } from './route-stops';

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

function RouteConditions({ route, nowMs }: { route: FavouriteRoute; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const correction = useCorrection({ from: route.origin, to: route.destination });
  if (!route.conditions) return <Text variant="muted">{t('favourites.roadsChanged')}</Text>;

  const conditions = adjustConditions(route.conditions, correction);
  const totalS = conditions.durationS + sumStaysS(route.stays);
  const duration = formatDuration(totalS);
  const description = describeRouteConditions(conditions, findFavouriteCrowdWarning(route, nowMs));
  if (!hasRecentStatus(route, nowMs)) return <Text variant="muted">{t('favourites.lastDuration', { duration })}</Text>;
  return (
    <>
      {conditions.status === 'grey' ? (
        <Text marginBottom={4}>{t('favourites.closed', { closure: description })}</Text>
      ) : (
        <View marginBottom={4}>
          <Row alignItems="baseline" flexWrap="wrap" rowGap={0}>
            <Text variant="heading">{duration}</Text>
            <Text>{t('favourites.arrival', { time: formatArrivalTime(nowMs, totalS) })}</Text>
          </Row>
          <Text variant="muted">{description}</Text>
        </View>
      )}
      <TrafficStrip spans={conditions.spans} />
    </>
  );
}

function NotifyRow({ route, onNotifyChange, onMenuPress }: RouteCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, notify, schedule, accountId } = route;
  const isOfOtherAccount = usePreferences(({ userId }) => userId !== null && (accountId ?? userId) !== userId);
  return (
    <Row>
      <Toggle label={t('favourites.notifyFor', { name })} isOn={notify} onChange={onNotifyChange} />
      <View flex={1} paddingVertical={4}>
        <Text>{t('favourites.notify')}</Text>
        {schedule && <Text variant="caption">{formatSchedule(schedule)}</Text>}
        {isOfOtherAccount && <Text variant="caption">{t('favourites.otherAccount')}</Text>}
      </View>
      <MenuButton name={name} onPress={onMenuPress} />
    </Row>
  );
}

function StartButton({ route, position }: { route: FavouriteRoute; position: LatLng | null }): ReactNode {
  const { t } = useTranslation();
  const { name, destination, finalStop, polyline } = route;
  const stops = listRemainingStops(route, position);
  const { startTrip, isStarting } = useStartTrip({ stops, destination, finalStop, preferredPolyline: polyline });
  return (
    <Button
      minHeight={TOUCH_TARGET_SIZE}
      icon={Navigation}
      label={t('route.start')}
      aria-label={t('favourites.startTo', { name })}
      isBusy={isStarting}
      onPress={startTrip}
    />
  );
}

export function RouteCard(props: RouteCardProps): ReactNode {
  const { route } = props;
  const { name, stops } = route;
  const { t } = useTranslation();
  const nowMs = useServerNowMs();
  const position = useSettledPosition();
  const origin = applyRoleName(route.origin, useCommute());
  const conditions = hasRecentStatus(route, nowMs) ? route.conditions : null;
  const checked = t('favourites.checked', { age: formatAge(route.lastCheckedAtMs, nowMs) });
  return (
    <Card gap={8} paddingBottom={4}>
      <Touchable flexDirection="column" alignItems="stretch" gap={4} onPress={() => openFavouriteRoute(route)}>
        <Row justifyContent="space-between">
          <Text variant="subtitle" numberOfLines={2}>
            {name}
          </Text>
          <RouteStatusBadge
            status={conditions?.status ?? 'unknown'}
            warning={findFavouriteCrowdWarning(route, nowMs)}
          />
        </Row>
        <RouteConditions route={route} nowMs={nowMs} />
        {stops.length > 0 && <RouteStops route={route} />}
      </Touchable>
      <Row marginVertical={2}>
        <View flex={1}>
          <Text variant="caption" numberOfLines={2}>
            {joinFacts(t('favourites.fromPlace', { name: isolateBidi(origin.name) }), formatVia(route.via))}
          </Text>
          <Text variant="caption">{joinFacts(conditions && formatSource(conditions), checked)}</Text>
        </View>
        {!isAtDestination(position, route) && <StartButton route={route} position={position} />}
      </Row>
      <Divider />
      <NotifyRow {...props} />
    </Card>
  );
}
