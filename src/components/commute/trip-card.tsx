import type { TrafficLevel } from '@darbak/core/traffic-level';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissTrip } from '@/hooks/commute/commute-actions';
import { useStartTrip } from '@/hooks/favourites/start-trip';
import { formatRouteStatus, isCrowdStatus } from '@/i18n/crowd-text';
import type { CrowdWarning } from '@/lib/prayer/holy-mosques';
import { useDevice } from '@/store/device/use-device';
import { retryFailedQueries } from '@/store/map/polling';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { CardText } from '../map/card-text';
import { Button, IconButton, TextButton } from '../ui/button';
import { X } from '../ui/icons';
import { Divider, Row } from '../ui/layout';
import { Touchable } from '../ui/touchable';

export interface TripFigures {
  duration: string;
  status: TrafficLevel;
  warning: CrowdWarning | null;
  /** The one fact that matters most, such as lateness, a faster road or the comparison with the usual duration. */
  detail: string;
}

interface TripCardProps {
  tripId: string;
  /** What Start navigates to. */
  target: Parameters<typeof useStartTrip>[0];
  /** Undefined while no duration is known. */
  figures: TripFigures | undefined;
  timing: string;
  isFailing: boolean;
  canStart: boolean;
  onOpen: () => void;
}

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

  const { status, warning, detail } = figures;
  const statusWord = formatRouteStatus(status, warning);
  return (
    <CardText variant="caption" numberOfLines={2}>
      <CardText variant="badge" color={`$${isCrowdStatus(status, warning) ? 'orange' : status}Text`}>
        {statusWord}
      </CardText>
      {/* A crowd's summary begins with its status word. */}
      {detail.startsWith(statusWord) ? detail.slice(statusWord.length) : ` · ${detail}`}
    </CardText>
  );
}

/** The upper part of the Map's card. */
export function TripCard(props: TripCardProps): ReactNode {
  const { tripId, target, figures, timing, isFailing, canStart, onOpen } = props;
  const { t } = useTranslation();
  const { startTrip, isStarting } = useStartTrip(target);
  const { name } = target.destination;
  return (
    <View testID="trip-card" paddingTop={6}>
      <Row gap={0} paddingInlineStart={14}>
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
            {figures && figures.status !== 'grey' && (
              <CardText variant="subtitle" flexShrink={0} maxWidth="75%">{`· ${figures.duration}`}</CardText>
            )}
          </Row>
          {timing !== '' && (
            <CardText variant="badge" color="$accent">
              {timing}
            </CardText>
          )}
        </Touchable>
        {canStart && (
          <Button
            minHeight={TOUCH_TARGET_SIZE}
            paddingHorizontal={16}
            label={t('route.start')}
            aria-label={t('commute.card.start', { name })}
            isBusy={isStarting}
            onPress={startTrip}
          />
        )}
        <IconButton icon={X} color="textMuted" label={t('commute.card.dismiss')} onPress={() => dismissTrip(tripId)} />
      </Row>
      <View paddingHorizontal={14} paddingBottom={6}>
        <ConditionsLine figures={figures} isFailing={isFailing} />
      </View>
      <Divider />
    </View>
  );
}
