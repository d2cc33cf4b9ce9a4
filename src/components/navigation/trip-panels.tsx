import { formatDuration } from '@darbak/core/duration-text';
import { isolateBidi } from '@darbak/core/text';
import { SECOND_MS } from '@darbak/core/time';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useNowMs } from '@/hooks/device/use-now';
import { useServices } from '@/hooks/use-services';
import { formatClockTime, formatDistance, joinFacts } from '@/i18n/format';
import { getRemainingDurationS } from '@/lib/navigation/guidance';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { StarButton } from '../favourites/star-button';
import { Button, IconButton } from '../ui/button';
import { Figure } from '../ui/figure';
import { IconBadge } from '../ui/icon';
import { Flag, Share2 } from '../ui/icons';
import { BottomPanel, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SpeedSharingQuestion } from './trip-questions';

interface TripPanelProps {
  trip: ActiveTrip;
  onEnd: () => void;
}

export function ProgressPanel({ trip: { guidance, state, destination }, onEnd }: TripPanelProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const remainingS = getRemainingDurationS(guidance, state.offsetM);
  const time = formatClockTime(useNowMs() + remainingS * SECOND_MS);
  const shareArrival = (): Promise<void> =>
    device.shareText(t('navigation.shareText', { name: isolateBidi(destination.name), time }));
  return (
    <BottomPanel paddingTop={14} paddingHorizontal={14} flexDirection="row" alignItems="center">
      <View flex={1}>
        <Text variant="heading" color="$accent">
          {formatDuration(remainingS)}
        </Text>
        <Text variant="label">
          {joinFacts(formatDistance(guidance.path.lengthM - state.offsetM), t('route.arrivalAt', { time }))}
        </Text>
      </View>
      <IconButton icon={Share2} label={t('navigation.share')} onPress={shareArrival} />
      <Button label={t('navigation.end')} tone="danger" onPress={onEnd} />
    </BottomPanel>
  );
}

export function ArrivalPanel({ trip: { destination, summary }, onEnd }: TripPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomPanel paddingTop={20} paddingHorizontal={20} gap={14} maxHeight="80%">
      <ScrollView contentContainerStyle={{ gap: 14 }}>
        <Row gap={12}>
          <IconBadge icon={Flag} tone="primary" size={52} />
          <View flex={1} alignItems="flex-start">
            <Text role="heading" variant="subtitle">
              {t('navigation.arrived')}
            </Text>
            <Text variant="muted">{destination.name}</Text>
          </View>
          <StarButton place={destination} />
        </Row>
        {summary && (
          <Row>
            <Figure label={t('navigation.tripDuration')} value={formatDuration(summary.durationS)} />
            <Figure label={t('navigation.tripDistance')} value={formatDistance(summary.distanceM)} />
          </Row>
        )}
        <SpeedSharingQuestion />
      </ScrollView>
      <Button label={t('common.done')} onPress={onEnd} />
    </BottomPanel>
  );
}
