import { toPosition } from '@darbak/core/geo';
import { View } from '@tamagui/core';
import { router, useNavigation } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useSearchOrigin } from '@/hooks/search/use-search-origin';
import { useMapViewport } from '@/store/map/use-map-viewport';
import { BaseMap } from '../map/base-map';
import { MAP_IMAGES } from '../map/map-images';
import { PositionMarker } from '../map/position-marker';
import { Banner } from '../ui/banner';
import { Move } from '../ui/icons';
import { BottomPanel, TopOverlay } from '../ui/layout';
import { BackButton, Screen } from '../ui/page';
import { Text } from '../ui/text';
import { ReportForm } from './report-form';
import { ReportPins } from './report-pins';

const PIN_SIZE = { width: 50, height: 60 };
const MIN_INITIAL_ZOOM = 15.5;

/** The pin starts where the Map was centred. It stays at the centre, and the user drags the map beneath it. */
export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { origin } = useSearchOrigin();
  const screen = useNavigation();
  const [viewport] = useState(() => useMapViewport.getState().viewport);
  const initialCentre = viewport?.centre ?? origin;
  const zoomLevel = Math.max(viewport?.zoom ?? 0, MIN_INITIAL_ZOOM);
  const pinPosition = useRef(initialCentre);
  return (
    <Screen isFullBleed>
      <View flex={1}>
        <BaseMap
          initialCamera={{ centerCoordinate: toPosition(initialCentre), zoomLevel }}
          onCameraMove={(centre) => (pinPosition.current = centre)}
        >
          <PositionMarker />
          <ReportPins />
        </BaseMap>
        <View position="absolute" left={0} right={0} bottom="50%" alignItems="center" pointerEvents="none">
          <Image source={MAP_IMAGES.destination} style={PIN_SIZE} />
        </View>
      </View>
      <TopOverlay flexDirection="row" alignItems="center">
        <BackButton isFloating />
        <View flex={1}>
          <Banner tone="surface" icon={Move} message={t('reports.dragHint')} />
        </View>
      </TopOverlay>
      <BottomPanel paddingTop={20} paddingHorizontal={20} gap={10}>
        <Text role="heading" variant="title">
          {t('reports.title')}
        </Text>
        <ReportForm
          getLocation={() => pinPosition.current}
          isOpen={() => screen.isFocused()}
          hasNote
          onDone={() => router.dismissTo('/')}
        />
      </BottomPanel>
    </Screen>
  );
}
