import type { Route, RouteResponse } from '@darbak/core/api/route';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts, formatVia } from '@/i18n/format';
import { PAGE_PADDING } from '@/tamagui.config';
import { ChipRow } from '../ui/chip';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export interface RouteChoice extends RouteResponse {
  selected: Route;
  onSelect: (polyline: string) => void;
}

export function RouteOptions({ routes, preferredIndex, selected, onSelect }: RouteChoice): ReactNode {
  const { t } = useTranslation();
  const getExtraMinutes = (route: Route): number =>
    toWholeMinutes(route.durationS) - toWholeMinutes(routes[0].durationS);

  /** The first route is not the fastest when it avoids a reported closure. */
  function describeRoute(route: Route): string {
    if (route === routes[0]) {
      return t(routes.some((other) => getExtraMinutes(other) < 0) ? 'route.recommended' : 'route.fastest');
    }
    const extraMinutes = getExtraMinutes(route);
    if (extraMinutes === 0) return t('route.sameDuration');
    return t(extraMinutes > 0 ? 'route.slowerBy' : 'route.fasterBy', {
      duration: formatDuration(Math.abs(extraMinutes) * 60, 'genitive'),
    });
  }

  return (
    <ChipRow inset={PAGE_PADDING}>
      {routes.map((route, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={route === selected}
          flexDirection="column"
          alignItems="stretch"
          gap={0}
          maxWidth={200}
          paddingHorizontal={12}
          paddingVertical={6}
          borderRadius="$control"
          borderWidth={1.5}
          borderColor={route === selected ? '$accent' : '$border'}
          backgroundColor={route === selected ? '$accentSoft' : '$surface'}
          onPress={() => onSelect(route.polyline)}
        >
          <Text variant="label" color={route === selected ? '$accent' : '$text'}>
            {joinFacts(index === preferredIndex && t('route.yourRoute'), describeRoute(route))}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {formatVia(route.via)}
          </Text>
        </Touchable>
      ))}
    </ChipRow>
  );
}
