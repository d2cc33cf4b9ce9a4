import type { TrafficLevel } from '@darbak/core/traffic-level';
import { styled, View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissTrip } from '@/hooks/commute/commute-actions';
import { useStartTrip } from '@/hooks/favourites/start-trip';
import { useDevice } from '@/store/device/use-device';
import { retryFailedQueries } from '@/store/map/polling';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { Button, IconButton, TextButton } from '../ui/button';
import { X } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface TripFigures {
  duration: string;
  status: TrafficLevel;
  comparison: string;
}

interface TripCardProps {
  tripId: string;
  /** What Start navigates to. */
  target: Parameters<typeof useStartTrip>[0];
  /** Undefined while no duration is known. */
  figures: TripFigures | undefined;
  timing: string;
  /** A faster road and the stops. */
  note?: string;
  isFailing: boolean;
  canStart: boolean;
  onOpen: () => void;
}

/** A larger scale would cover a small phone's map. Route Preview has the same facts at any scale. */
const CardText = styled(Text, { maxFontSizeMultiplier: 1.3 });

function ConditionsLine({ figures, isFailing }: Pick<TripCardProps, 'figures' | 'isFailing'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useDevice((state) => state.isOnline);
  if (isFailing) {
    const failure = t(isOnline ? 'commute.card.failed' : 'common.offline');
    return (
      <Row justifyContent="space-between">
        <CardText variant="caption">{figures ? t('commute.card.outdated') : failure}</CardText>
        {isOnline && !figures && <TextButton label={t('common.retry')} onPress={retryFailedQueries} />}
      </Row>
    );
  }
  if (!figures) return <CardText variant="caption">{t('commute.card.loading')}</CardText>;
  return (
    <CardText variant="caption">
      <CardText variant="badge" color={`$${figures.status}Text`}>
        {t(`common.status.${figures.status}`)}
      </CardText>
      {` · ${figures.comparison}`}
    </CardText>
  );
}

export function TripCard(props: TripCardProps): ReactNode {
  const { tripId, target, figures, timing, note, isFailing, canStart, onOpen } = props;
  const { t } = useTranslation();
  const { startTrip, isStarting } = useStartTrip(target);
  const { name } = target.destination;
  return (
    <Card isFloating testID="trip-card" padding={0} paddingVertical={8} paddingInlineStart={14} gap={2}>
      <Row gap={0}>
        <Touchable
          flex={1}
          flexDirection="column"
          alignItems="stretch"
          justifyContent="center"
          gap={0}
          onPress={onOpen}
        >
          <Row gap={5} paddingInlineEnd={6}>
            <CardText variant="subtitle" numberOfLines={1}>
              {name}
            </CardText>
            {figures && <CardText variant="subtitle" flexShrink={0} maxWidth="75%">{`· ${figures.duration}`}</CardText>}
          </Row>
          {timing !== '' && (
            <CardText variant="label" color="$accent">
              {timing}
            </CardText>
          )}
        </Touchable>
        {canStart && (
          <Button
            minHeight={TOUCH_TARGET_SIZE}
            paddingHorizontal={20}
            label={t('route.start')}
            aria-label={t('commute.card.start', { name })}
            isBusy={isStarting}
            onPress={startTrip}
          />
        )}
        <IconButton icon={X} color="textMuted" label={t('commute.card.dismiss')} onPress={() => dismissTrip(tripId)} />
      </Row>
      <View paddingInlineEnd={10}>
        <ConditionsLine figures={figures} isFailing={isFailing} />
        {Boolean(note) && (
          <CardText variant="caption" color="$text" numberOfLines={2}>
            {note}
          </CardText>
        )}
      </View>
    </Card>
  );
}
