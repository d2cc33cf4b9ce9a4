import type { Route } from '@darbak/core/api/route';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import { isolateBidi } from '@darbak/core/text';
import type { ReactNode } from 'react';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { t } from '@/i18n';
import { formatDistance, formatVia, joinFacts } from '@/i18n/format';
import { getTotalDurationS } from '@/lib/route/trip-times';
import type { Correction } from '@/lib/smart-alerts/correction';
import { chooseRoute } from '@/store/route/use-trip-draft';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Three options share the width of the screen. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 } as const;

export function formatRouteMinutes(route: Route, correction: Correction | null): string {
  if (route.status === 'grey') return t('common.status.grey');
  return t('route.shortMinutes', { minutes: toWholeMinutes(getTotalDurationS(route, correction)) });
}

/** Drops the leading «طريق» or «شارع», for which an option has no room. */
function formatShortVia(via: string | null): string {
  return via ? isolateBidi(via.replace(/^(طريق|شارع) (?=\D)/, '')) : t('route.shortLocalStreets');
}

/** The first route is not the fastest when it avoids a reported closure. */
function getRouteTag({ routes, preferredIndex }: FoundPreview['plan'], index: number): string | undefined {
  if (index === preferredIndex) return t('route.yourRoute');
  if (index > 0) return undefined;
  const minutes = routes.map(({ durationS }) => toWholeMinutes(durationS));
  return t(minutes[0] === Math.min(...minutes) ? 'route.fastest' : 'route.recommended');
}

function RouteOption({
  preview: { plan, trip, correction },
  index,
}: {
  preview: FoundPreview;
  index: number;
}): ReactNode {
  const route = plan.routes[index];
  const isSelected = route === trip.route;
  const isClosed = route.status === 'grey';
  const duration = isClosed ? t('common.status.grey') : formatDuration(getTotalDurationS(route, correction));
  const distance = formatDistance(route.lengthM);
  const incident = !isClosed && route.incident && t(`reports.types.${route.incident.type}`);
  const name = index === plan.preferredIndex ? t('route.yourRoute') : formatShortVia(route.via);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinFacts(getRouteTag(plan, index), duration, distance, formatVia(route.via), incident)}
      flex={1}
      flexBasis={0}
      flexDirection="column"
      alignItems="stretch"
      gap={0}
      paddingHorizontal={6}
      paddingVertical={2}
      borderRadius="$control"
      borderWidth={1.5}
      borderColor={isSelected ? '$accent' : '$surfaceMuted'}
      backgroundColor={isSelected ? '$accentSoft' : '$surfaceMuted'}
      onPress={() => chooseRoute(route.polyline)}
    >
      <Row justifyContent="space-between" alignItems="baseline" gap={2}>
        <Text {...TEXT_PROPS} variant="label" color={isSelected ? '$accent' : '$text'} flexShrink={0}>
          {formatRouteMinutes(route, correction)}
        </Text>
        <Text {...TEXT_PROPS} variant="caption" fontSize={12} maxFontSizeMultiplier={1.1}>
          {distance}
        </Text>
      </Row>
      <Text {...TEXT_PROPS} variant="caption" color={incident ? '$redText' : '$textMuted'}>
        {joinFacts(incident, name)}
      </Text>
    </Touchable>
  );
}

export function RouteOptions({ preview }: { preview: FoundPreview }): ReactNode {
  const { routes } = preview.plan;
  if (routes.length === 1) return null;
  return (
    <Row role="radiogroup" alignItems="stretch" gap={6} paddingVertical={4}>
      {routes.map((_, index) => (
        <RouteOption key={index} preview={preview} index={index} />
      ))}
    </Row>
  );
}
