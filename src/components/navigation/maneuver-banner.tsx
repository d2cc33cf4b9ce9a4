import type { Instruction } from '@darbak/core/api/instructions';
import { getDistanceM } from '@darbak/core/geo';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactLayout } from '@/hooks/navigation/use-compact-layout';
import { formatDistance } from '@/i18n/format';
import { isFollowedInTunnel } from '@/lib/navigation/announcements';
import { getManeuverDistanceM } from '@/lib/navigation/guidance';
import { findOffRoadTarget } from '@/lib/navigation/off-road-target';
import { useDevice } from '@/store/device/use-device';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { getApproachText, getRerouteFailureText } from '@/store/navigation/voice';
import { ManeuverIcon } from '../route/maneuver-icon';
import { Icon } from '../ui/icon';
import { Navigation, RouteOff } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { OverlayText } from './overlay-text';

interface BannerCardProps {
  renderIcon: (size: number) => ReactNode;
  distanceM: number | null;
  text: string;
  followUp?: Instruction;
}

const MAX_FOLLOW_UP_DISTANCE_M = 250;
/** An estimate waits at its maneuver, so a shorter estimated distance says nothing. */
const MIN_ESTIMATED_DISTANCE_M = 20;

function FollowUpRow({ instruction }: { instruction: Instruction }): ReactNode {
  const { t } = useTranslation();
  const variant = useIsCompactLayout() ? 'badge' : 'label';
  return (
    <Row paddingHorizontal={14} paddingVertical={4}>
      <OverlayText variant={variant} color="$onBanner" flexShrink={0}>
        {t('navigation.then')}
      </OverlayText>
      <ManeuverIcon maneuver={instruction} color="onBanner" size={22} />
      {/* `spokenText` has no Latin name, whose start a right-to-left line would truncate. */}
      <OverlayText variant={variant} color="$onBanner">
        {/[a-z]/i.test(instruction.text) ? instruction.spokenText : instruction.text}
      </OverlayText>
    </Row>
  );
}

/** In the compact layout, the distance is under the icon and takes no line of its own. */
function BannerCard({ renderIcon, distanceM, text, followUp }: BannerCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const distance = distanceM !== null && (
    <OverlayText variant={isCompact ? 'title' : 'display'} color="$onBanner">
      {formatDistance(distanceM)}
    </OverlayText>
  );
  return (
    <Card isFloating backgroundColor="$bannerMuted" padding={0} gap={0}>
      <Row
        backgroundColor="$banner"
        borderRadius="$card"
        paddingHorizontal={isCompact ? 10 : 16}
        paddingTop={8}
        paddingBottom={isCompact ? 6 : 14}
        gap={isCompact ? 8 : 16}
      >
        <View alignItems="center" minWidth={64}>
          {renderIcon(isCompact ? 40 : 64)}
          {isCompact && distance}
        </View>
        {isCompact && (
          <View width={1} alignSelf="stretch" marginVertical={4} backgroundColor="$onBanner" opacity={0.3} />
        )}
        <View flex={1}>
          {!isCompact && distance}
          <OverlayText
            variant={isCompact ? 'subtitle' : 'title'}
            color="$onBanner"
            numberOfLines={isCompact && followUp ? 2 : 3}
          >
            {text}
          </OverlayText>
        </View>
      </Row>
      {followUp && <FollowUpRow instruction={followUp} />}
    </Card>
  );
}

function OffRouteCard({ trip }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useDevice((device) => device.isOnline);
  const target = findOffRoadTarget(trip, trip.hasRerouteFailed);
  const isApproaching = trip.state.status === 'approaching';
  const offRouteText = trip.hasRerouteFailed ? getRerouteFailureText(isOnline) : t('navigation.rerouting');
  return (
    <BannerCard
      renderIcon={(size) => <Icon icon={isApproaching ? Navigation : RouteOff} color="onBanner" size={0.75 * size} />}
      distanceM={target && getDistanceM(trip.state.position, target)}
      text={isApproaching ? getApproachText(trip.route) : offRouteText}
      followUp={isApproaching ? trip.guidance.instructions[0] : undefined}
    />
  );
}

export function ManeuverBanner({ trip }: { trip: ActiveTrip }): ReactNode {
  const { guidance } = trip;
  const { status, instructionIndex: index, offsetM, isEstimated } = trip.state;
  if (status !== 'onRoute') return <OffRouteCard trip={trip} />;

  const instruction = guidance.instructions[index];
  const distanceM = getManeuverDistanceM(guidance, index, offsetM);
  const hasFollowUp =
    instruction.distanceM <= MAX_FOLLOW_UP_DISTANCE_M || (isEstimated && isFollowedInTunnel(guidance, index));
  return (
    <BannerCard
      renderIcon={(size) => <ManeuverIcon maneuver={instruction} color="onBanner" size={size} />}
      distanceM={isEstimated && distanceM < MIN_ESTIMATED_DISTANCE_M ? null : distanceM}
      text={instruction.text}
      followUp={hasFollowUp ? guidance.instructions.at(index + 1) : undefined}
    />
  );
}
