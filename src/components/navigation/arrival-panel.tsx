import { formatDuration } from '@darbak/core/duration-text';
import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openNewRound } from '@/hooks/route/trip-links';
import { useServices } from '@/hooks/use-services';
import { formatDistance } from '@/i18n/format';
import { findCommuteRole } from '@/lib/commute/commute-places';
import { listSkippedStops, type NumberedStop } from '@/lib/navigation/trip-stops';
import { joinStopNames, plannedStopSchema } from '@/lib/route/planned-stop';
import { useCommute } from '@/store/commute/use-commute';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { StarButton } from '../favourites/star-button';
import { Button, TextButton } from '../ui/button';
import { Figure } from '../ui/figure';
import { Share2 } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { shareArrival } from './share-arrival';
import { GapNotice, TallPanel } from './trip-panels';

function SkippedStops({ stops }: { stops: NumberedStop[] }): ReactNode {
  const { t } = useTranslation();
  const plannedStops = stops.map((stop) => plannedStopSchema.parse(stop));
  return (
    <Card backgroundColor="$accentSoft" flexDirection="row" alignItems="center" paddingVertical={8}>
      <View flex={1} alignItems="flex-start">
        <Text variant="label">{t('navigation.stops.skippedCount', { count: stops.length })}</Text>
        <Text variant="caption" numberOfLines={2} maxWidth="100%">
          {joinStopNames(plannedStops)}
        </Text>
      </View>
      <TextButton label={t('navigation.stops.return')} onPress={() => openNewRound(plannedStops)} />
    </Card>
  );
}

/** Asked on arrival, when the driver has time to read it. */
function SpeedSharingQuestion(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card backgroundColor="$page" padding={10} gap={4}>
      <Text variant="label">{t('navigation.shareSpeedsTitle')}</Text>
      <Text variant="caption">{t('navigation.shareSpeedsBody')}</Text>
      <Row>
        {[true, false].map((sharesSpeeds) => (
          <Button
            key={String(sharesSpeeds)}
            flex={1}
            minHeight={TOUCH_TARGET_SIZE}
            tone={sharesSpeeds ? 'accent' : 'surface'}
            label={t(sharesSpeeds ? 'navigation.shareSpeedsAccept' : 'navigation.shareSpeedsDecline')}
            onPress={() => updatePreferences({ sharesSpeeds })}
          />
        ))}
      </Row>
    </Card>
  );
}

/** The question would not fit a small screen beside the figures or the skipped stops, so it shows without them. */
export function ArrivalPanel({ trip, onEnd }: { trip: ActiveTrip; onEnd: () => void }): ReactNode {
  const { destination, isRound, route, state, summary } = trip;
  const { t } = useTranslation();
  const services = useServices();
  const isHomeOrWork = useCommute((places) => Boolean(findCommuteRole(places, destination)));
  const skippedStops = listSkippedStops(state.pastStops);
  const hasQuestion = usePreferences(({ sharesSpeeds }) => sharesSpeeds === null) && skippedStops.length === 0;
  const buttons = (
    <Row>
      <Button flex={1} label={t('common.done')} onPress={onEnd} />
      {!isRound && (
        <Button
          tone="accent"
          icon={Share2}
          label={t('navigation.shareArrived')}
          aria-label={t('navigation.shareArrivedLabel')}
          onPress={() => shareArrival(services, { destination })}
        />
      )}
    </Row>
  );
  return (
    <TallPanel footer={buttons}>
      <Row gap={0}>
        <View flex={1} alignItems="flex-start">
          <Text role="heading" variant="subtitle">
            {t(isRound ? 'navigation.roundEnded' : 'navigation.arrived')}
          </Text>
          {!isRound && (
            <Text variant="muted" numberOfLines={1} maxWidth="100%">
              {isolateBidi(destination.name)}
            </Text>
          )}
        </View>
        {!isRound && !isHomeOrWork && <StarButton place={destination} />}
      </Row>
      {!isRound && <GapNotice leg={route} />}
      {skippedStops.length > 0 && <SkippedStops stops={skippedStops} />}
      {hasQuestion && <SpeedSharingQuestion />}
      {summary && !hasQuestion && (
        <Row>
          <Figure label={t('navigation.tripDuration')} value={formatDuration(summary.durationS)} />
          <Figure label={t('navigation.tripDistance')} value={formatDistance(summary.distanceM)} />
        </Row>
      )}
    </TallPanel>
  );
}
