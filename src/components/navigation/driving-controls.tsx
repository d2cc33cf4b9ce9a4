import { View } from '@tamagui/core';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { getSpanAt } from '@/lib/navigation/guidance';
import { isGuiding } from '@/lib/navigation/navigation-state';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { setVoiceEnabled } from '@/store/navigation/voice';
import { usePreferences } from '@/store/settings/use-preferences';
import { ReportButton } from '../reports/report-button';
import { IconButton } from '../ui/button';
import { LocateFixed, Volume2, VolumeX } from '../ui/icons';
import { PANEL_OVERLAP, Row } from '../ui/layout';
import type { CameraMode } from './navigation-map';
import { ROAD_BAR_HEIGHT, RoadBar } from './road-bar';
import { Speedometer } from './speedometer';

interface CameraControl {
  cameraMode: CameraMode;
  onCameraModeChange: (mode: CameraMode) => void;
}

interface DrivingControlsProps extends CameraControl {
  trip: ActiveTrip;
  /** True while a tall panel leaves room for the speed and the report button only. */
  isMinimal: boolean;
}

/** Leaves Mapbox's logo visible. */
const CONTROLS_BOTTOM = PANEL_OVERLAP + 32;

/** Returns the height that the controls cover in the middle of the map. The rest of them stay at its sides. */
export function getControlsInset(isMinimal: boolean): number {
  return CONTROLS_BOTTOM + (isMinimal ? 0 : ROAD_BAR_HEIGHT);
}

function CameraButton({ cameraMode, onCameraModeChange }: CameraControl): ReactNode {
  const { t } = useTranslation();
  return cameraMode === 'follow' ? (
    <IconButton
      icon={RouteIcon}
      label={t('navigation.overview')}
      isFloating
      onPress={() => onCameraModeChange('overview')}
    />
  ) : (
    <IconButton
      icon={LocateFixed}
      color="accent"
      label={t('navigation.recentre')}
      isFloating
      onPress={() => onCameraModeChange('follow')}
    />
  );
}

function VoiceButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isVoiceEnabled = usePreferences((state) => state.isVoiceEnabled);
  return (
    <IconButton
      icon={isVoiceEnabled ? Volume2 : VolumeX}
      label={t(isVoiceEnabled ? 'navigation.mute' : 'navigation.unmute')}
      isFloating
      onPress={() => setVoiceEnabled(services, !isVoiceEnabled)}
    />
  );
}

/** The report button stays mounted after arrival, so that a report in progress can be finished. */
export function DrivingControls({ trip, isMinimal, ...cameraControl }: DrivingControlsProps): ReactNode {
  const { isEstimated, speedMps, deviatedAtMs, offsetM } = trip.state;
  const limitKmh = deviatedAtMs === null ? getSpanAt(trip.guidance, offsetM).speedLimitKmh : null;
  return (
    <View position="absolute" left={12} right={12} bottom={CONTROLS_BOTTOM} gap={8} pointerEvents="box-none">
      <Row alignItems="flex-end" pointerEvents="box-none">
        {isGuiding(trip.state) && <Speedometer speedMps={speedMps} hasSignal={!isEstimated} limitKmh={limitKmh} />}
        <View flex={1} alignItems="flex-end" gap={8} pointerEvents="box-none">
          {(!isMinimal || cameraControl.cameraMode !== 'follow') && <CameraButton {...cameraControl} />}
          {!isMinimal && <VoiceButton />}
          <ReportButton isDriving />
        </View>
      </Row>
      {!isMinimal && <RoadBar trip={trip} />}
    </View>
  );
}
