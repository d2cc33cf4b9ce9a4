import { toPosition } from '@darbak/core/geo';
import { View } from '@tamagui/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import type { CameraHandle } from '@/services/map';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { BaseMap } from '../map/base-map';
import { MAP_IMAGES } from '../map/map-images';
import { MarkerLayer } from '../map/marker-layer';
import { ReportPins } from '../reports/report-pins';
import { RouteLine } from '../route/route-line';

interface NavigationMapProps {
  trip: ActiveTrip;
  isFollowing: boolean;
  onUserMove: () => void;
}

const PITCH_DEG = 55;
const STANDSTILL_ZOOM = 16.6;
const ZOOM_OUT_PER_MPS = 0.035;
/** The camera glides for as long as the next location takes to arrive. */
const GLIDE_MS = 1000;
/** How far down the map the car sits. */
const CAR_HEIGHT_FRACTION = 0.72;
const ARROW_SIZE = 56;

export function NavigationMap({ trip, isFollowing, onUserMove }: NavigationMapProps): ReactNode {
  const { route, guidance, destination } = trip;
  const { position, headingDeg, speedMps, offsetM } = trip.state;
  const cameraRef = useRef<CameraHandle>(null);
  const [height, setHeight] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isFollowing || !isLoaded) return;
    cameraRef.current?.setCamera({
      centerCoordinate: toPosition(position),
      heading: headingDeg,
      pitch: PITCH_DEG,
      zoomLevel: STANDSTILL_ZOOM - ZOOM_OUT_PER_MPS * Math.min(speedMps ?? 0, 40),
      padding: {
        paddingTop: (2 * CAR_HEIGHT_FRACTION - 1) * height,
        paddingBottom: 0,
        paddingLeft: 0,
        paddingRight: 0,
      },
      animationMode: 'linearTo',
      animationDuration: GLIDE_MS,
    });
  }, [position, headingDeg, speedMps, height, isFollowing, isLoaded]);

  return (
    <View flex={1} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <BaseMap
        cameraRef={cameraRef}
        initialCamera={{
          centerCoordinate: toPosition(position),
          heading: headingDeg,
          pitch: PITCH_DEG,
          zoomLevel: STANDSTILL_ZOOM,
        }}
        onCameraMove={(_centre, isByUser) => isByUser && onUserMove()}
        onLoad={() => setIsLoaded(true)}
      >
        <RouteLine
          polyline={route.polyline}
          spans={guidance.spans}
          travelledFraction={Math.min(1, offsetM / guidance.path.lengthM)}
        />
        <ReportPins />
        <MarkerLayer id="destination" shape="pin" markers={[{ point: destination, image: 'destination' }]} />
        <MarkerLayer
          id="car"
          shape="disc"
          markers={isFollowing ? [] : [{ point: position, image: 'arrow', rotationDeg: headingDeg }]}
        />
      </BaseMap>
      {/* A marker would jump once a second. Fixed on the screen, the arrow moves as smoothly as the camera. */}
      {isFollowing && (
        <View
          position="absolute"
          left={0}
          right={0}
          top={height * CAR_HEIGHT_FRACTION - ARROW_SIZE / 2}
          alignItems="center"
          pointerEvents="none"
        >
          <Image
            source={MAP_IMAGES.arrow}
            style={{ width: ARROW_SIZE, height: ARROW_SIZE, transform: [{ scaleY: 0.85 }] }}
          />
        </View>
      )}
    </View>
  );
}
