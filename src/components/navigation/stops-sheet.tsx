import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { formatArrivalTime } from '@/i18n/format';
import { listArrivalDelaysS, listSkippedStops, type NumberedStop } from '@/lib/navigation/trip-stops';
import { insertNextStops } from '@/store/navigation/navigation-session';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Check } from '../ui/icons';
import { Divider, Row } from '../ui/layout';
import { SectionTitle } from '../ui/list';
import { Sheet, type SheetControl } from '../ui/sheet';
import { Text } from '../ui/text';
import { DestinationBadge, StopNumber } from './stop-details';
import type { FinishStop } from './use-stop-completion';

interface StopsSheetProps extends SheetControl {
  trip: ActiveTrip;
  onFinishStop: FinishStop;
}

interface StopRowProps extends Pick<NumberedStop, 'place' | 'note'> {
  badge: ReactNode;
  children: ReactNode;
}

function StopRow({ place, note, badge, children }: StopRowProps): ReactNode {
  return (
    <Row role="listitem" gap={12}>
      {badge}
      <View flex={1} alignItems="flex-start">
        <Text variant="label" numberOfLines={2}>
          {place.name}
        </Text>
        {note !== '' && (
          <Text variant="muted" userSelect="text" maxWidth="100%">
            {isolateBidi(note)}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

function NextStopButtons({ onClose, onFinishStop }: Pick<StopsSheetProps, 'onClose' | 'onFinishStop'>): ReactNode {
  const { t } = useTranslation();

  function finishStop(outcome: 'done' | 'skipped'): void {
    onClose();
    onFinishStop(outcome);
  }

  return (
    <Row>
      <Button flex={1} tone="accent" label={t('navigation.stops.skip')} onPress={() => finishStop('skipped')} />
      <Button
        flex={1}
        tone="neutral"
        icon={Check}
        label={t('navigation.stops.markDone')}
        onPress={() => finishStop('done')}
      />
    </Row>
  );
}

function SkippedStops({ stops, onClose }: Pick<SheetControl, 'onClose'> & { stops: NumberedStop[] }): ReactNode {
  const { t } = useTranslation();
  const { mutate, variables, isPending, isError } = useMutation({ mutationFn: insertNextStops, onSuccess: onClose });
  if (stops.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('navigation.stops.skipped')} />
      {stops.map((stop, index) => (
        <StopRow key={index} {...stop} badge={<StopNumber number={stop.number} tone="neutral" />}>
          <Button
            tone="accent"
            minHeight={TOUCH_TARGET_SIZE}
            label={t('navigation.stops.return')}
            aria-label={t('navigation.stops.returnTo', { name: stop.place.name })}
            disabled={isPending}
            isBusy={isPending && variables.includes(stop)}
            onPress={() => mutate([stop])}
          />
        </StopRow>
      ))}
      {isError && <Banner tone="danger" message={t('navigation.switchFailed')} />}
    </>
  );
}

export function StopsSheet({ trip, onFinishStop, ...control }: StopsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { guidance, state, destination, finalStop } = trip;
  const nowMs = useServerNowMs();
  const times = listArrivalDelaysS(guidance, state).map((delayS) => formatArrivalTime(nowMs, delayS));
  return (
    <Sheet title={t('navigation.stops.title')} {...control}>
      {state.stops.map((stop, index) => (
        <Fragment key={index}>
          <StopRow {...stop} badge={<StopNumber number={stop.number} tone={index === 0 ? 'primary' : 'accent'} />}>
            <Text>{times[index]}</Text>
          </StopRow>
          {index === 0 && <NextStopButtons onClose={control.onClose} onFinishStop={onFinishStop} />}
          <Divider />
        </Fragment>
      ))}
      <StopRow place={destination} note={finalStop?.note ?? ''} badge={<DestinationBadge trip={trip} />}>
        <Text>{times.at(-1)}</Text>
      </StopRow>
      <SkippedStops stops={listSkippedStops(state.pastStops)} onClose={control.onClose} />
    </Sheet>
  );
}
