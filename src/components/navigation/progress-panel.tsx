import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import { MINUTE_MS } from '@darbak/core/time';
import { View } from '@tamagui/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { useServices } from '@/hooks/use-services';
import { formatArrivalTime, formatClockTime, formatDistance, joinFacts } from '@/i18n/format';
import { listArrivalDelaysS } from '@/lib/navigation/trip-stops';
import { createStop, getStopName } from '@/lib/route/planned-stop';
import { hasStops, type ActiveTrip } from '@/store/navigation/use-navigation';
import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Share2 } from '../ui/icons';
import { BottomPanel, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { shareArrival } from './share-arrival';
import { DestinationBadge, StopNumber } from './stop-details';
import type { TripPanelProps } from './trip-panels';

interface ProgressPanelProps extends TripPanelProps {
  onStopsPress: () => void;
  /** Called instead of sharing at once while stops remain. */
  onChooseArrival: () => void;
  children?: ReactNode;
}

interface NextStopRowProps {
  trip: ActiveTrip;
  /** The arrival at the destination. */
  arriveAtMs: number;
  onPress: () => void;
}

function NextStopRow({ trip, arriveAtMs, onPress }: NextStopRowProps): ReactNode {
  const { t } = useTranslation();
  const stop = trip.state.stops.at(0);
  return (
    <Touchable testID="next-stop" accessibilityHint={t('navigation.stops.show')} marginVertical={-6} onPress={onPress}>
      {stop ? <StopNumber number={stop.number} /> : <DestinationBadge trip={trip} />}
      <Row flex={1}>
        <Text variant="label" numberOfLines={1}>
          {getStopName(stop ?? createStop(trip.destination, trip.finalStop))}
        </Text>
      </Row>
      {stop && <Text variant="caption">{t('navigation.stops.endsAt', { time: formatClockTime(arriveAtMs) })}</Text>}
      <Icon icon={ChevronUp} color="textMuted" />
    </Touchable>
  );
}

/** Its large figures are those of the next stop, or of the destination when no stop remains. */
export function ProgressPanel({ trip, onEnd, onStopsPress, onChooseArrival, children }: ProgressPanelProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { guidance, state, destination } = trip;
  const nowMs = useServerNowMs();
  const delaysS = listArrivalDelaysS(guidance, state);
  const time = formatArrivalTime(nowMs, delaysS[0]);
  const arriveAtMs = nowMs + toWholeMinutes(delaysS[delaysS.length - 1]) * MINUTE_MS;
  return (
    <BottomPanel paddingTop={14} paddingHorizontal={14}>
      {hasStops(state) && <NextStopRow trip={trip} arriveAtMs={arriveAtMs} onPress={onStopsPress} />}
      <Row gap={0}>
        <View flex={1}>
          <Text variant="heading" color="$accent">
            {formatDuration(delaysS[0])}
          </Text>
          <Text variant="label">
            {joinFacts(formatDistance(guidance.path.lengthM - state.offsetM), t('route.arrivalAt', { time }))}
          </Text>
        </View>
        <IconButton
          icon={Share2}
          label={t('navigation.share')}
          onPress={state.stops.length > 0 ? onChooseArrival : () => shareArrival(services, { destination, arriveAtMs })}
        />
        <Button label={t('navigation.end')} tone="danger" onPress={onEnd} />
      </Row>
      {children}
    </BottomPanel>
  );
}
