import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '@/i18n/format';
import { getNextInstructionIndex } from '@/lib/navigation/guidance';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { ManeuverIcon } from '../route/maneuver-icon';
import { Icon } from '../ui/icon';
import { RouteOff } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';

const MAX_FOLLOW_UP_DISTANCE_M = 250;

export function ManeuverBanner({ trip }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const { guidance, state } = trip;
  if (state.status === 'offRoute') {
    return (
      <Card isFloating backgroundColor="$banner" flexDirection="row" alignItems="center" padding={20} gap={16}>
        <Icon icon={RouteOff} color="onBanner" size={36} />
        <Text variant="subtitle" color="$onBanner" flex={1}>
          {t(trip.hasRerouteFailed ? 'navigation.rerouteFailed' : 'navigation.rerouting')}
        </Text>
      </Card>
    );
  }

  const index = getNextInstructionIndex(guidance, state.offsetM);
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
        <ManeuverIcon maneuver={instruction} color="onBanner" size={64} />
        <View flex={1}>
          <Text variant="display" color="$onBanner">
            {formatDistance(guidance.instructionOffsetsM[index] - state.offsetM)}
          </Text>
          <Text variant="title" color="$onBanner" numberOfLines={3}>
            {instruction.text}
          </Text>
        </View>
      </Row>
      {followUp && (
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
