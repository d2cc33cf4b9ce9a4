import { View } from '@tamagui/core';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View as NativeView } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { endNavigation } from '@/store/navigation/navigation-session';
import { useNavigation, type ActiveTrip } from '@/store/navigation/use-navigation';
import { Banner } from '../ui/banner';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { TopOverlay } from '../ui/layout';
import { SheetTopContext } from '../ui/sheet';
import { Touchable } from '../ui/touchable';
import { DrivingControls, getControlsInset } from './driving-controls';
import { ManeuverBanner } from './maneuver-banner';
import { NavigationMap, type CameraMode } from './navigation-map';
import { StepsSheet } from './steps-sheet';
import { ArrivalPanel, ProgressPanel } from './trip-panels';
import { QuestionPanel, findTripQuestion } from './trip-questions';
import { useTripNotice } from './use-trip-notice';

function TripView({ trip }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isFocused = useIsFocused();
  const notice = useTripNotice(trip);
  const question = findTripQuestion(trip);
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [mapHeight, setMapHeight] = useState(0);
  const [reportSheetTop, setReportSheetTop] = useState(Infinity);
  const [bannerBottom, setBannerBottom] = useState(0);
  const [openSheet, setOpenSheet] = useState<'steps' | 'end' | null>(null);
  const hasArrived = trip.state.status === 'arrived';
  const hasTallPanel = hasArrived || question !== null;
  const endTrip = (): void => endNavigation(services);
  const closeSheet = (): void => setOpenSheet(null);

  useEffect(() => {
    if (!isFocused) return;
    return services.device.interceptBackButton(() => (hasArrived ? endNavigation(services) : setOpenSheet('end')));
  }, [hasArrived, isFocused, services]);

  return (
    <View flex={1} backgroundColor="$page">
      <NativeView style={{ flex: 1 }} onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}>
        <NavigationMap
          trip={trip}
          cameraMode={cameraMode}
          viewport={{
            height: mapHeight,
            topInset: hasArrived ? 0 : bannerBottom,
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
        {!hasArrived && (
          <TopOverlay onLayout={({ nativeEvent: { layout } }) => setBannerBottom(layout.y + layout.height)}>
            <Touchable
              testID="maneuver-banner"
              accessibilityHint={t('navigation.showSteps')}
              flexDirection="column"
              alignItems="stretch"
              onPress={() => setOpenSheet('steps')}
            >
              <ManeuverBanner trip={trip} hasNotice={notice !== null} />
            </Touchable>
            {notice && <Banner tone="surface" {...notice} />}
          </TopOverlay>
        )}
      </NativeView>
      {hasArrived && <ArrivalPanel trip={trip} onEnd={endTrip} />}
      {question && <QuestionPanel trip={trip} question={question} />}
      {!hasTallPanel && <ProgressPanel trip={trip} onEnd={endTrip} />}
      <StepsSheet trip={trip} isOpen={openSheet === 'steps' && !hasArrived} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'end' && !hasArrived}
        title={t('navigation.endTitle')}
        body={t('navigation.endBody')}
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
