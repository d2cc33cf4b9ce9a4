import { describeConditions, describeIncident } from '@darbak/core/conditions-text';
import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { formatRouteStatus, isCrowdStatus } from '@/i18n/crowd-text';
import { formatClockTime, formatDistance, joinFacts } from '@/i18n/format';
import { formatSource } from '@/i18n/source-text';
import { getTotalDurationS } from '@/lib/route/trip-times';
import { adjustConditions } from '@/lib/smart-alerts/correction';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';

/** A closed route has no duration and no arrival time. */
function Headline({ preview: { trip, correction } }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const { route, outlook, departAtMs, arriveAtMs } = trip;
  const durationS = getTotalDurationS(route, correction);
  const isClosed = route.status === 'grey';
  const time =
    outlook?.status === 'onTime'
      ? t('route.timing.leaveBy', { time: formatClockTime(departAtMs) })
      : t('route.arrivalAt', { time: formatClockTime(arriveAtMs) });
  return (
    <Row alignItems="baseline" justifyContent="space-between" flexWrap="wrap" rowGap={0}>
      <Text role="heading" variant="title">
        {isClosed ? t('route.closed') : formatDuration(durationS)}
      </Text>
      <Text variant="label">{joinFacts(formatDistance(route.lengthM), !isClosed && time)}</Text>
    </Row>
  );
}

export function RouteStatus({ preview: { trip, crowdWarning } }: { preview: FoundPreview }): ReactNode {
  const { status } = trip.route;
  const { foreground } = TONES[isCrowdStatus(status, crowdWarning) ? 'orange' : status];
  return (
    <Row gap={6} flexShrink={1}>
      <Text variant="badge" color={`$${foreground}`} flexShrink={0} maxFontSizeMultiplier={1.2}>
        {formatRouteStatus(status, crowdWarning)}
      </Text>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {formatSource(trip.route)}
      </Text>
    </Row>
  );
}

/** A crowd warning has its own notice, and leaves the line of conditions to an incident. */
export function RouteSummary({ preview }: { preview: FoundPreview }): ReactNode {
  const { plan, trip, correction, crowdWarning } = preview;
  const { incident } = trip.route;
  const conditions = crowdWarning
    ? incident && describeIncident(incident)
    : describeConditions(adjustConditions(trip.route, correction));
  return (
    <View opacity={plan.isRetiming ? 0.4 : 1}>
      <Headline preview={preview} />
      {conditions !== undefined && (
        <Text variant="caption" color={incident ? '$redText' : '$textMuted'}>
          {conditions}
        </Text>
      )}
    </View>
  );
}
