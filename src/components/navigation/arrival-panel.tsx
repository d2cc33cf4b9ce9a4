import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openNewRound } from '@/hooks/route/trip-links';
import { useServices } from '@/hooks/use-services';
import { formatDistance } from '@/i18n/format';
import { listSkippedStops, type NumberedStop } from '@/lib/navigation/trip-stops';
import { plannedStopSchema } from '@/lib/route/planned-stop';
import { StarButton } from '../favourites/star-button';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Figure } from '../ui/figure';
import { IconBadge } from '../ui/icon';
import { Flag, MapPinOff, Share2 } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { shareArrival } from './share-arrival';
import { StopNote } from './stop-details';
import { TallPanel, type TripPanelProps } from './trip-panels';
import { SpeedSharingQuestion } from './trip-questions';

function SkippedStopsBanner({ stops }: { stops: NumberedStop[] }): ReactNode {
  const { t } = useTranslation();
  if (stops.length === 0) return null;
  const plannedStops = stops.map((stop) => plannedStopSchema.parse(stop));
  return (
    <Banner
      icon={MapPinOff}
      message={t('navigation.stops.skippedCount', { count: stops.length })}
      action={{ label: t('navigation.stops.return'), onPress: () => openNewRound(plannedStops) }}
    />
  );
}

export function ArrivalPanel({ trip: { destination, finalStop, state, summary }, onEnd }: TripPanelProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const buttons = (
    <Row>
      <Button flex={1} label={t('common.done')} onPress={onEnd} />
      <Button
        tone="accent"
        icon={Share2}
        label={t('navigation.shareArrived')}
        aria-label={t('navigation.shareArrivedLabel')}
        onPress={() => shareArrival(services, { destination })}
      />
    </Row>
  );
  return (
    <TallPanel footer={buttons}>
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
      {finalStop && <StopNote note={finalStop.note} />}
      <SkippedStopsBanner stops={listSkippedStops(state.pastStops)} />
      {summary && (
        <Row>
          <Figure label={t('navigation.tripDuration')} value={formatDuration(summary.durationS)} />
          <Figure label={t('navigation.tripDistance')} value={formatDistance(summary.distanceM)} />
        </Row>
      )}
      <SpeedSharingQuestion />
    </TallPanel>
  );
}
