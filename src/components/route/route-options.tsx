import type { Route, RouteResponse } from '@darbak/core/api/route';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { formatDistance, formatVia, joinFacts } from '@/i18n/format';
import { getTotalDurationS } from '@/lib/route/trip-times';
import { chooseRoute } from '@/store/route/use-trip-draft';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function formatRouteMinutes(route: Route): string {
  return t('route.shortMinutes', { minutes: toWholeMinutes(getTotalDurationS(route)) });
}

/** The first route is not the fastest when it avoids a reported closure. */
function getRouteTag({ routes, preferredIndex }: RouteResponse, index: number): string | undefined {
  if (index === preferredIndex) return t('route.yourRoute');
  if (index > 0) return undefined;
  const minutes = routes.map(({ durationS }) => toWholeMinutes(durationS));
  return t(minutes[0] === Math.min(...minutes) ? 'route.fastest' : 'route.recommended');
}

function RouteOption({ route, tag, isSelected }: { route: Route; tag?: string; isSelected: boolean }): ReactNode {
  const distance = formatDistance(route.lengthM);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinFacts(tag, formatDuration(getTotalDurationS(route)), distance, formatVia(route.via))}
      flex={1}
      flexDirection="column"
      alignItems="stretch"
      gap={0}
      paddingHorizontal={8}
      paddingVertical={2}
      borderRadius="$control"
      borderWidth={1.5}
      borderColor={isSelected ? '$accent' : '$border'}
      backgroundColor={isSelected ? '$accentSoft' : '$surface'}
      onPress={() => chooseRoute(route.polyline)}
    >
      <Row justifyContent="space-between" gap={2}>
        <Text variant="label" color={isSelected ? '$accent' : '$text'} flexShrink={0}>
          {formatRouteMinutes(route)}
        </Text>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {tag}
        </Text>
      </Row>
      <Text variant="caption">{distance}</Text>
    </Touchable>
  );
}

export function RouteOptions({ plan, selected }: { plan: RouteResponse; selected: Route }): ReactNode {
  if (plan.routes.length === 1) return null;
  return (
    <Row role="radiogroup" alignItems="stretch" gap={6} paddingVertical={2}>
      {plan.routes.map((route, index) => (
        <RouteOption key={index} route={route} tag={getRouteTag(plan, index)} isSelected={route === selected} />
      ))}
    </Row>
  );
}
