import { toPosition, type LatLng } from '@darbak/core/geo';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { TopOverlay } from '../ui/layout';
import { BackButton } from '../ui/page';
import { BaseMap } from './base-map';
import { MAP_IMAGES } from './map-images';
import { PositionMarker } from './position-marker';

interface PinPickerProps {
  initialCentre: LatLng;
  initialZoom?: number;
  onMove: (centre: LatLng) => void;
  /** Further map layers. */
  children?: ReactNode;
}

const PIN_SIZE = { width: 50, height: 60 };
const MIN_INITIAL_ZOOM = 15.5;

/** The pin stays at the centre, and the user drags the map beneath it. */
export function PinPicker({ initialCentre, initialZoom = 0, onMove, children }: PinPickerProps): ReactNode {
  const zoomLevel = Math.max(initialZoom, MIN_INITIAL_ZOOM);
  return (
    <>
      <View flex={1}>
        <BaseMap initialCamera={{ centerCoordinate: toPosition(initialCentre), zoomLevel }} onCameraMove={onMove}>
          <PositionMarker />
          {children}
        </BaseMap>
        <View position="absolute" left={0} right={0} bottom="50%" alignItems="center" pointerEvents="none">
          <Image source={MAP_IMAGES.destination} style={PIN_SIZE} />
        </View>
      </View>
      <TopOverlay alignItems="flex-start">
        <BackButton isFloating />
      </TopOverlay>
    </>
  );
}
