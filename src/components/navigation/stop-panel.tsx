import { formatStopTitle } from '@darbak/core/arrival-text';
import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { isNextAtSameAddress, listSameAddressStops } from '@/lib/navigation/trip-stops';
import { createStop, getStopName } from '@/lib/route/planned-stop';
import { Button, IconButton } from '../ui/button';
import { Check, Share2, X } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { shareArrival } from './share-arrival';
import { StopNote, StopNumber } from './stop-details';
import { TallPanel, type TripPanelProps } from './trip-panels';
import type { FinishStop } from './use-stop-completion';

interface StopPanelProps extends TripPanelProps {
  onFinishStop: FinishStop;
}

const BUTTON_HEIGHT = 64;

export function StopPanel({ trip: { state, destination, finalStop }, onEnd, onFinishStop }: StopPanelProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [stop] = state.stops;
  const buttons = (
    <Row>
      <Button
        flex={2}
        minHeight={BUTTON_HEIGHT}
        icon={Check}
        label={t('navigation.stops.next')}
        onPress={() => onFinishStop('done')}
      />
      <Button
        flex={1}
        minHeight={BUTTON_HEIGHT}
        tone="neutral"
        label={t('navigation.stops.skip')}
        onPress={() => onFinishStop('skipped')}
      />
    </Row>
  );
  return (
    <TallPanel footer={buttons}>
      <Row gap={0}>
        <StopNumber number={stop.number} isLarge />
        <View flex={1} alignItems="flex-start" paddingHorizontal={10}>
          <Text variant="caption">{t('navigation.stops.reached', { title: formatStopTitle(stop.number) })}</Text>
          <Text role="heading" variant="subtitle" numberOfLines={2}>
            {stop.place.name}
          </Text>
        </View>
        <IconButton
          icon={Share2}
          label={t('navigation.shareArrivedLabel')}
          onPress={() => shareArrival(services, { destination: stop.place })}
        />
        <IconButton icon={X} color="danger" label={t('navigation.end')} onPress={onEnd} />
      </Row>
      <StopNote note={stop.note} />
      {listSameAddressStops(state.stops).map(({ number, note }, index) => (
        <StopNote key={index} note={note} title={t('navigation.stops.alsoHere', { title: formatStopTitle(number) })} />
      ))}
      {!isNextAtSameAddress(stop) && (
        <Text variant="muted" numberOfLines={1}>
          {t('navigation.stops.onward', {
            duration: formatDuration(stop.onwardLeg.durationS),
            name: getStopName(state.stops.at(1) ?? createStop(destination, finalStop)),
          })}
        </Text>
      )}
    </TallPanel>
  );
}
