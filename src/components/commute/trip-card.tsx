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

interface TripFigures {
  duration: string;
  status: TrafficLevel;
  warning: CrowdWarning | null;
  summary: string;
}

interface TripCardProps {
  tripId: string;
  /** What Start navigates to. */
  target: Parameters<typeof useStartTrip>[0];
  /** Undefined while no duration is known. */
  figures: TripFigures | undefined;
  timing: string;
  /** The one further fact that matters most, such as lateness or a faster road. */
  note: string | null | undefined;
  isFailing: boolean;
  canStart: boolean;
  onOpen: () => void;
}

/** Returns spans for the text that contains them. */
function Conditions({ figures, isFailing }: Pick<TripCardProps, 'figures' | 'isFailing'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useDevice((state) => state.isOnline);
  if (!figures) return isFailing ? t(isOnline ? 'commute.card.failed' : 'common.offline') : t('commute.card.loading');
  if (isFailing) return t('commute.card.outdated');

  const { status, warning, summary } = figures;
  // A crowd's summary already has the words of its status.
  const isCrowd = isCrowdStatus(status, warning);
  return (
    <>
      <CardText variant="badge" color={`$${isCrowd ? 'orange' : status}Text`}>
        {isCrowd ? summary : formatRouteStatus(status, warning)}
      </CardText>
      {!isCrowd && ` · ${summary}`}
    </>
  );
}

/** The upper part of the Map's card. */
export function TripCard(props: TripCardProps): ReactNode {
  const { tripId, target, figures, timing, note, isFailing, canStart, onOpen } = props;
  const { t } = useTranslation();
  const isOnline = useDevice((state) => state.isOnline);
  const { startTrip, isStarting } = useStartTrip(target);
  const { name } = target.destination;
  return (
    <View testID="trip-card" paddingTop={6}>
      <Row gap={0} paddingInlineStart={14}>
        <Touchable flex={1} gap={5} paddingInlineEnd={6} onPress={onOpen}>
          <CardText variant="subtitle" numberOfLines={1}>
            {name}
          </CardText>
          {figures && <CardText variant="subtitle" flexShrink={0} maxWidth="75%">{`· ${figures.duration}`}</CardText>}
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
      <View paddingHorizontal={14} paddingBottom={6}>
        <Row justifyContent="space-between">
          <CardText variant="caption">
            {timing !== '' && (
              <>
                <CardText variant="badge" color="$accent">
                  {timing}
                </CardText>
                {' · '}
              </>
            )}
            <Conditions figures={figures} isFailing={isFailing} />
          </CardText>
          {isFailing && isOnline && !figures && <TextButton label={t('common.retry')} onPress={retryFailedQueries} />}
        </Row>
        {note && (
          <CardText variant="caption" color="$text" numberOfLines={2}>
            {note}
          </CardText>
        )}
      </View>
      <Divider />
    </View>
  );
}
