import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { getSpanAt } from '@/lib/navigation/guidance';
import { endNavigation } from '@/store/navigation/navigation-session';
import { useNavigation, type ActiveTrip } from '@/store/navigation/use-navigation';
import { setVoiceEnabled } from '@/store/navigation/voice';
import { usePreferences } from '@/store/settings/use-preferences';
import { ReportButton } from '../reports/report-button';
import { IconButton } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { LocateFixed, Volume2, VolumeX } from '../ui/icons';
import { PANEL_OVERLAP, Row, TopOverlay } from '../ui/layout';
import { ManeuverBanner } from './maneuver-banner';
import { NavigationMap } from './navigation-map';
import { Speedometer } from './speedometer';
import { TripNotice, TripQuestion } from './trip-notices';
import { ArrivalPanel, ProgressPanel } from './trip-panels';

/** Leaves Mapbox's logo visible. */
const CONTROLS_BOTTOM = PANEL_OVERLAP + 32;

function DrivingControls({ trip, onRecentre }: { trip: ActiveTrip; onRecentre?: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isVoiceEnabled = usePreferences((state) => state.isVoiceEnabled);
  const { isEstimated, speedMps, deviatedAtMs, offsetM } = trip.state;
  const limitKmh = deviatedAtMs === null ? getSpanAt(trip.guidance, offsetM).speedLimitKmh : null;
  return (
    <View position="absolute" left={12} right={12} bottom={CONTROLS_BOTTOM} gap={10} pointerEvents="box-none">
      <Row alignItems="flex-end" justifyContent="space-between" pointerEvents="box-none">
        <Speedometer speedMps={isEstimated ? null : speedMps} limitKmh={limitKmh} />
        <View alignItems="flex-end" gap={10} pointerEvents="box-none">
          {onRecentre && (
            <IconButton
              icon={LocateFixed}
              color="accent"
              label={t('navigation.recentre')}
              isFloating
              onPress={onRecentre}
            />
          )}
          <Row gap={10}>
            <IconButton
              icon={isVoiceEnabled ? Volume2 : VolumeX}
              label={t(isVoiceEnabled ? 'navigation.mute' : 'navigation.unmute')}
              isFloating
              onPress={() => setVoiceEnabled(services, !isVoiceEnabled)}
            />
            <ReportButton isDriving />
          </Row>
        </View>
      </Row>
      <TripQuestion trip={trip} />
    </View>
  );
}

export function NavigationScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const trip = useNavigation((state) => state.trip);
  const [isFollowing, setIsFollowing] = useState(true);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const hasTrip = trip !== null;
  const hasArrived = trip?.state.status === 'arrived';
  const endTrip = (): void => endNavigation(services);

  useEffect(() => {
    if (!hasTrip) return router.dismissTo('/');
    return services.device.interceptBackButton(() => (hasArrived ? endNavigation(services) : setIsConfirmingEnd(true)));
  }, [hasArrived, hasTrip, services]);

  if (!trip) return null;
  return (
    <View flex={1} backgroundColor="$page">
      <View flex={1}>
        <NavigationMap trip={trip} isFollowing={isFollowing} onUserMove={() => setIsFollowing(false)} />
        {!hasArrived && (
          <>
            <DrivingControls trip={trip} onRecentre={isFollowing ? undefined : () => setIsFollowing(true)} />
            <TopOverlay>
              <ManeuverBanner trip={trip} />
              <TripNotice trip={trip} />
            </TopOverlay>
          </>
        )}
      </View>
      {hasArrived ? <ArrivalPanel trip={trip} onEnd={endTrip} /> : <ProgressPanel trip={trip} onEnd={endTrip} />}
      <ConfirmSheet
        isOpen={isConfirmingEnd}
        title={t('navigation.endTitle')}
        body={t('navigation.endBody')}
        action={{ label: t('navigation.end'), onPress: endTrip }}
        isDestructive
        onClose={() => setIsConfirmingEnd(false)}
      />
    </View>
  );
}
