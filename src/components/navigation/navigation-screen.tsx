import { View } from '@tamagui/core';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStopCompletion } from '@/hooks/navigation/use-stop-completion';
import { useServices } from '@/hooks/use-services';
import type { AlongRouteKind } from '@/lib/along-route/search-requests';
import { isGuiding } from '@/lib/navigation/navigation-state';
import { endNavigation } from '@/store/navigation/navigation-session';
import { hasStops, useNavigation, type ActiveTrip } from '@/store/navigation/use-navigation';
import { AlongRoutePanel } from '../along-route/along-route-panel';
import { KindBar } from '../along-route/kind-bar';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { PANEL_OVERLAP, TopOverlay } from '../ui/layout';
import { SheetTopContext } from '../ui/sheet';
import { InlineToast } from '../ui/toast-host';
import { Touchable } from '../ui/touchable';
import { ArrivalPanel } from './arrival-panel';
import { DrivingControls, getControlsInset } from './driving-controls';
import { ManeuverBanner } from './maneuver-banner';
import { NavigationMap, type CameraMode } from './navigation-map';
import { ProgressPanel } from './progress-panel';
import { StepsSheet } from './steps-sheet';
import { StopPanel } from './stop-panel';
import { StopsSheet } from './stops-sheet';
import { QuestionPanel, findTripQuestion } from './trip-questions';

function TripView({ trip }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { finishStopOnce, isInputLocked } = useStopCompletion();
  const hasGuidance = isGuiding(trip.state);
  const question = hasGuidance ? findTripQuestion(trip) : null;
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [mapHeight, setMapHeight] = useState(0);
  const [reportSheetTop, setReportSheetTop] = useState(Infinity);
  const [bannerBottom, setBannerBottom] = useState(0);
  const [openSheet, setOpenSheet] = useState<'steps' | 'stops' | 'end' | null>(null);
  const [searchedKind, setSearchedKind] = useState<AlongRouteKind | null>(null);
  const [hadGuidance, setHadGuidance] = useState(hasGuidance);
  const hasArrived = trip.state.status === 'arrived';
  const hasTallPanel = !hasGuidance || question !== null || searchedKind !== null;
  const toastPosition = hasTallPanel ? { top: mapHeight - PANEL_OVERLAP + 8 } : { bottom: insets.bottom + 4 };
  const endTrip = (): void => endNavigation(services);
  const closeSheet = (): void => setOpenSheet(null);
  const requestEnd = (): void => (hasStops(trip.state) ? setOpenSheet('end') : endTrip());

  if (hasGuidance !== hadGuidance) {
    setHadGuidance(hasGuidance);
    setCameraMode('follow');
    setSearchedKind(null);
    closeSheet();
  }

  useEffect(() => {
    if (!isFocused) return;
    return services.device.interceptBackButton(() => (hasArrived ? endNavigation(services) : setOpenSheet('end')));
  }, [hasArrived, isFocused, services]);

  return (
    <View flex={1} backgroundColor="$page" pointerEvents={isInputLocked ? 'none' : 'auto'}>
      <NativeView style={{ flex: 1 }} onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}>
        <NavigationMap
          trip={trip}
          cameraMode={cameraMode}
          viewport={{
            height: mapHeight,
            topInset: hasGuidance ? bannerBottom : insets.top,
            bottomInset: Math.max(getControlsInset(hasTallPanel), mapHeight - reportSheetTop),
          }}
          onUserMove={() => setCameraMode('free')}
        />
        <SheetTopContext value={setReportSheetTop}>
          <DrivingControls
            trip={trip}
            isMinimal={hasTallPanel}
            cameraMode={cameraMode}
            onCameraModeChange={setCameraMode}
          />
        </SheetTopContext>
        {hasGuidance && (
          <TopOverlay onLayout={({ nativeEvent: { layout } }) => setBannerBottom(layout.y + layout.height)}>
            <Touchable
              testID="maneuver-banner"
              accessibilityHint={t('navigation.showSteps')}
              flexDirection="column"
              alignItems="stretch"
              onPress={() => setOpenSheet('steps')}
            >
              <ManeuverBanner trip={trip} />
            </Touchable>
          </TopOverlay>
        )}
      </NativeView>
      {hasArrived && <ArrivalPanel trip={trip} onEnd={endTrip} />}
      {trip.state.status === 'atStop' && (
        <StopPanel trip={trip} onFinishStop={finishStopOnce} onStopsPress={() => setOpenSheet('stops')} />
      )}
      {question && <QuestionPanel trip={trip} question={question} onFinishStop={finishStopOnce} />}
      {searchedKind && !question && (
        <AlongRoutePanel trip={trip} selectedKind={searchedKind} onSelectKind={setSearchedKind} />
      )}
      {!hasTallPanel && (
        <ProgressPanel trip={trip} onEnd={requestEnd} onStopsPress={() => setOpenSheet('stops')}>
          <KindBar selectedKind={null} onSelectKind={setSearchedKind} />
        </ProgressPanel>
      )}
      {/* A toast covers a tall panel's title or the row of kinds, and never the map, the time or a main button. */}
      <View position="absolute" {...toastPosition} left={12} right={12} pointerEvents="box-none">
        <InlineToast />
      </View>
      <StepsSheet trip={trip} isOpen={openSheet === 'steps'} onClose={closeSheet} />
      <StopsSheet
        trip={trip}
        onFinishStop={finishStopOnce}
        onEnd={endTrip}
        isOpen={openSheet === 'stops'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'end'}
        title={t('navigation.endTitle')}
        body={t(trip.state.stops.length > 0 ? 'navigation.stops.endBody' : 'navigation.endBody')}
        action={{ label: t('navigation.end'), onPress: endTrip }}
        isDestructive
        onClose={closeSheet}
      />
    </View>
  );
}

export function NavigationScreen(): ReactNode {
  const trip = useNavigation((state) => state.trip);
  const shouldClose = useIsFocused() && trip === null;
  useEffect(() => {
    if (shouldClose) router.dismissTo('/');
  }, [shouldClose]);
  return trip && <TripView trip={trip} />;
}
