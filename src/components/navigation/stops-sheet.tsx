import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArrivalTimes } from '@/hooks/navigation/use-arrival-times';
import type { FinishStop } from '@/hooks/navigation/use-stop-completion';
import { useServices } from '@/hooks/use-services';
import { formatClockTime, joinFacts } from '@/i18n/format';
import { countReachedStops } from '@/lib/navigation/guided-trip';
import { getStopKey, type NumberedStop, type PastStop } from '@/lib/navigation/trip-stops';
import { getStopName, getStopSubtitle } from '@/lib/route/planned-stop';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { ChevronDown, Share2 } from '../ui/icons';
import { Divider, Row } from '../ui/layout';
import { SectionTitle } from '../ui/list';
import { Sheet, type SheetControl } from '../ui/sheet';
import { Text } from '../ui/text';
import type { Tone } from '../ui/tones';
import { Touchable } from '../ui/touchable';
import { shareArrival } from './share-arrival';
import { PastStopActions, RemainingStopActions } from './stop-actions';
import { CallButton, DestinationBadge, StopNumber } from './stop-details';

interface StopListProps extends Pick<SheetControl, 'onClose'> {
  trip: ActiveTrip;
  onFinishStop: FinishStop;
  onEnd: () => void;
}

interface StopRowProps {
  stop: NumberedStop;
  tone: Tone;
  status: string;
  expandedKey: string | null;
  onExpand: (key: string | null) => void;
  /** The actions, which show while the row is expanded. */
  children: ReactNode;
}

function StopRow({ stop, tone, status, expandedKey, onExpand, children }: StopRowProps): ReactNode {
  const key = getStopKey(stop);
  const isExpanded = key === expandedKey;
  return (
    <View gap={6}>
      <Row gap={0}>
        <Touchable flex={1} gap={10} aria-expanded={isExpanded} onPress={() => onExpand(isExpanded ? null : key)}>
          <StopNumber number={stop.number} tone={tone} />
          <View flex={1} alignItems="flex-start">
            <Text variant="label" maxWidth="100%">
              {getStopName(stop)}
            </Text>
            <Text variant="caption" maxWidth="100%">
              {joinFacts(status, getStopSubtitle(stop))}
            </Text>
          </View>
          {!isExpanded && <Icon icon={ChevronDown} color="textMuted" size={18} />}
        </Touchable>
        {isExpanded && <CallButton note={stop.note} />}
      </Row>
      {isExpanded && children}
      <Divider marginTop={6} />
    </View>
  );
}

function DestinationRow({ trip: { destination }, arriveAtMs }: { trip: ActiveTrip; arriveAtMs: number }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Row gap={10}>
      <DestinationBadge />
      <View flex={1} alignItems="flex-start">
        <Text variant="label" maxWidth="100%">
          {isolateBidi(destination.name)}
        </Text>
        <Text variant="caption">{formatClockTime(arriveAtMs)}</Text>
      </View>
      <IconButton
        icon={Share2}
        label={t('navigation.stops.shareEnd')}
        onPress={() => shareArrival(services, { destination, arriveAtMs })}
      />
    </Row>
  );
}

function StopList({ trip, onFinishStop, onEnd, onClose }: StopListProps): ReactNode {
  const { t } = useTranslation();
  const { stops, pastStops, visit } = trip.state;
  const [expandedKey, setExpandedKey] = useState(stops.length > 0 && !visit ? getStopKey(stops[0]) : null);
  const expansion = { expandedKey, onExpand: setExpandedKey };
  const arrivals = useArrivalTimes(trip);
  const [skippedStops, finishedStops] = partition(pastStops, ({ outcome }) => outcome === 'skipped');

  function renderPastStop({ stop, outcome }: PastStop): ReactNode {
    const status = t(`navigation.stops.outcomes.${outcome}`);
    return (
      <StopRow key={getStopKey(stop)} stop={stop} tone="neutral" status={status} {...expansion}>
        <PastStopActions stop={stop} onDone={onClose} />
      </StopRow>
    );
  }

  return (
    <>
      {stops.map((stop, index) => (
        <StopRow
          key={getStopKey(stop)}
          stop={stop}
          tone={index === 0 ? 'primary' : 'accent'}
          status={formatClockTime(arrivals[index].timeMs)}
          {...expansion}
        >
          <RemainingStopActions
            stop={stop}
            isLater={index > countReachedStops(trip.state)}
            arriveAtMs={arrivals[index].timeMs}
            onFinishStop={onFinishStop}
            onDone={onClose}
          />
        </StopRow>
      ))}
      {!trip.isRound && <DestinationRow trip={trip} arriveAtMs={arrivals[stops.length].timeMs} />}
      {pastStops.length > 0 && <SectionTitle title={t('navigation.stops.past')} />}
      {[...skippedStops, ...finishedStops].map(renderPastStop)}
      {visit && <Button tone="danger" label={t('navigation.stops.endTrip')} onPress={onEnd} />}
    </>
  );
}

export function StopsSheet({ isOpen, ...list }: StopListProps & SheetControl): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('navigation.stops.title')} isOpen={isOpen} onClose={list.onClose}>
      <StopList {...list} />
    </Sheet>
  );
}
