import { formatDuration } from '@darbak/core/duration-text';
import { floorToMinute, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { View } from '@tamagui/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArrivalTimes } from '@/hooks/navigation/use-arrival-times';
import { useIsCompactLayout } from '@/hooks/navigation/use-compact-layout';
import { useServices } from '@/hooks/use-services';
import { formatClockTime, formatDistance, joinFacts } from '@/i18n/format';
import { getNextTargetName } from '@/store/navigation/trip-text';
import { hasStops, type ActiveTrip } from '@/store/navigation/use-navigation';
import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Share2 } from '../ui/icons';
import { BottomPanel, Row } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { OverlayText } from './overlay-text';
import { shareArrival } from './share-arrival';
import { DestinationBadge, StopNumber } from './stop-details';

interface ProgressPanelProps {
  trip: ActiveTrip;
  onEnd: () => void;
  onStopsPress: () => void;
  children: ReactNode;
}

interface NextStopRowProps {
  trip: ActiveTrip;
  /** The arrival at the end of the trip, or null on its last leg. */
  endAtMs: number | null;
  onPress: () => void;
}

function NextStopRow({ trip, endAtMs, onPress }: NextStopRowProps): ReactNode {
  const { t } = useTranslation();
  const stop = trip.state.stops.at(0);
  return (
    <Touchable testID="next-stop" accessibilityHint={t('navigation.stops.show')} marginVertical={-6} onPress={onPress}>
      {stop ? <StopNumber number={stop.number} /> : <DestinationBadge />}
      <Row flex={1}>
        <OverlayText variant="label">{getNextTargetName(trip)}</OverlayText>
      </Row>
      {endAtMs !== null && (
        <OverlayText variant="caption">{t('navigation.stops.endsAt', { time: formatClockTime(endAtMs) })}</OverlayText>
      )}
      <Icon icon={ChevronUp} color="textMuted" />
    </Touchable>
  );
}

/** Its large figures are those of the next stop, or of the destination when no stop remains. */
export function ProgressPanel({ trip, onEnd, onStopsPress, children }: ProgressPanelProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isCompact = useIsCompactLayout();
  const { guidance, state, destination, arriveByMs } = trip;
  const arrivals = useArrivalTimes(trip);
  const arriveAtMs = arrivals[arrivals.length - 1].timeMs;
  const latenessMs = floorToMinute(arriveAtMs) - (arriveByMs ?? Infinity);
  const time = formatClockTime(arrivals[0].timeMs);
  return (
    <BottomPanel paddingTop={isCompact ? 10 : 14} paddingHorizontal={14} gap={isCompact ? 4 : 8}>
      {hasStops(state) && (
        <NextStopRow trip={trip} endAtMs={arrivals.length > 1 ? arriveAtMs : null} onPress={onStopsPress} />
      )}
      <Row gap={0}>
        <View flex={1}>
          <OverlayText variant={isCompact ? 'title' : 'heading'} color="$accent">
            {formatDuration(arrivals[0].delayS)}
          </OverlayText>
          <OverlayText variant={isCompact ? 'badge' : 'label'}>
            {joinFacts(formatDistance(guidance.path.lengthM - state.offsetM), t('route.arrivalAt', { time }))}
          </OverlayText>
          {latenessMs >= MINUTE_MS && (
            <OverlayText variant="badge" color="$danger">
              {t('navigation.late', { delay: formatDuration(latenessMs / SECOND_MS, 'genitive') })}
            </OverlayText>
          )}
        </View>
        {/* With stops, the list shares each one, so that no message discloses another customer's location. */}
        {state.stops.length === 0 && (
          <IconButton
            icon={Share2}
            label={t('navigation.share')}
            onPress={() => shareArrival(services, { destination, arriveAtMs })}
          />
        )}
        <Button label={t('navigation.end')} tone="danger" onPress={onEnd} />
      </Row>
      {children}
    </BottomPanel>
  );
}
