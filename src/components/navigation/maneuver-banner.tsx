import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { formatDistance } from '@/i18n/format';
import { getManeuverDistanceM } from '@/lib/navigation/guidance';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { getApproachText } from '@/store/navigation/voice';
import { ManeuverIcon } from '../route/maneuver-icon';
import { Icon } from '../ui/icon';
import { Navigation, RouteOff } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';

const MAX_FOLLOW_UP_DISTANCE_M = 250;
/** Below this window height, divided by the font scale, the full banner would cover the road ahead. */
const MIN_FULL_SIZE_HEIGHT = 700;

export function ManeuverBanner({ trip, hasNotice }: { trip: ActiveTrip; hasNotice: boolean }): ReactNode {
  const { t } = useTranslation();
  const { guidance, state } = trip;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_SIZE_HEIGHT;
  if (state.status !== 'onRoute') {
    const isApproaching = state.status === 'approaching';
    return (
      <Card isFloating backgroundColor="$banner" flexDirection="row" alignItems="center" padding={20} gap={16}>
        <Icon icon={isApproaching ? Navigation : RouteOff} color="onBanner" size={36} />
        <Text variant="subtitle" color="$onBanner" flex={1}>
          {isApproaching
            ? getApproachText(trip.route)
            : t(trip.hasRerouteFailed ? 'navigation.rerouteFailed' : 'navigation.rerouting')}
        </Text>
      </Card>
    );
  }

  const index = state.instructionIndex;
  const instruction = guidance.instructions[index];
  const followUp = instruction.distanceM <= MAX_FOLLOW_UP_DISTANCE_M ? guidance.instructions[index + 1] : undefined;
  return (
    <Card isFloating backgroundColor="$bannerMuted" padding={0} gap={0}>
      <Row
        backgroundColor="$banner"
        borderRadius="$card"
        paddingHorizontal={16}
        paddingTop={8}
        paddingBottom={14}
        gap={16}
      >
        <ManeuverIcon maneuver={instruction} color="onBanner" size={isCompact ? 48 : 64} />
        <View flex={1}>
          <Text variant={isCompact ? 'heading' : 'display'} color="$onBanner">
            {formatDistance(getManeuverDistanceM(guidance, index, state.offsetM))}
          </Text>
          <Text variant={isCompact ? 'subtitle' : 'title'} color="$onBanner" numberOfLines={3}>
            {instruction.text}
          </Text>
        </View>
      </Row>
      {followUp && !(isCompact && hasNotice) && (
        <Row paddingHorizontal={16} paddingVertical={8}>
          <Text variant="label" color="$onBanner" flexShrink={0}>
            {t('navigation.then')}
          </Text>
          <ManeuverIcon maneuver={followUp} color="onBanner" size={24} />
          <Text color="$onBanner" numberOfLines={1}>
            {followUp.text}
          </Text>
        </Row>
      )}
    </Card>
  );
}
