import { formatStopTitle } from '@darbak/core/arrival-text';
import { formatDuration } from '@darbak/core/duration-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinishStop } from '@/hooks/navigation/use-stop-completion';
import { useServices } from '@/hooks/use-services';
import { getStopKey, isNextAtSameAddress, listSameAddressStops } from '@/lib/navigation/trip-stops';
import { getNextTargetName } from '@/store/navigation/trip-text';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { Button, IconButton } from '../ui/button';
import { Check, Share2 } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { shareArrival } from './share-arrival';
import { StopCard, StopNumber } from './stop-details';
import { GapNotice, TallPanel } from './trip-panels';

interface StopPanelProps {
  trip: ActiveTrip;
  onFinishStop: FinishStop;
  onStopsPress: () => void;
}

const BUTTON_HEIGHT = 64;

export function StopPanel({ trip, onFinishStop, onStopsPress }: StopPanelProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [stop] = trip.state.stops;
  const isOnTheWay = stop.number === null;
  const buttons = (
    <Row>
      <Button
        flex={2}
        minHeight={BUTTON_HEIGHT}
        icon={Check}
        label={t('navigation.stops.next')}
        onPress={() => onFinishStop('done', stop)}
      />
      {!isOnTheWay && (
        <Button
          flex={1}
          minHeight={BUTTON_HEIGHT}
          tone="neutral"
          label={t('navigation.stops.finish.skipped')}
          onPress={() => onFinishStop('skipped', stop)}
        />
      )}
    </Row>
  );
  return (
    <TallPanel footer={buttons}>
      <Row gap={0}>
        <StopNumber number={stop.number} />
        <Text role="heading" variant="label" flex={1} paddingHorizontal={8}>
          {isOnTheWay
            ? t('navigation.shareArrived')
            : t('navigation.stops.reached', { title: formatStopTitle(stop.number) })}
        </Text>
        {!isOnTheWay && (
          <IconButton
            icon={Share2}
            label={t('navigation.shareArrivedLabel')}
            onPress={() => shareArrival(services, { destination: stop.place })}
          />
        )}
        <IconButton icon={ListOrdered} label={t('navigation.stops.title')} onPress={onStopsPress} />
      </Row>
      <StopCard stop={stop} />
      <GapNotice leg={trip.route} />
      {listSameAddressStops(trip.state.stops).map((other) => (
        <StopCard
          key={getStopKey(other)}
          stop={other}
          caption={t('navigation.stops.alsoHere', { title: formatStopTitle(other.number) })}
        />
      ))}
      {!isNextAtSameAddress(stop) && (
        <Text variant="muted" numberOfLines={1}>
          {t('navigation.stops.onward', {
            duration: formatDuration(stop.onwardLeg.durationS * trip.durationRatio),
            name: getNextTargetName(trip),
          })}
        </Text>
      )}
    </TallPanel>
  );
}
