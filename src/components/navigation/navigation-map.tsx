import { getBearingDeg, getBounds, getDistanceM, toPosition } from '@darbak/core/geo';
import { slicePath } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { View } from '@tamagui/core';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Image } from 'react-native';
import { FOLLOW_PITCH_DEG, getFollowCamera, type MapViewport } from '@/lib/navigation/camera';
import { isGuiding } from '@/lib/navigation/navigation-state';
import { findOffRoadTarget } from '@/lib/navigation/off-road-target';
import { getDepartureLeg } from '@/lib/navigation/trip-stops';
import type { CameraHandle } from '@/services/map';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { BaseMap } from '../map/base-map';
import { MAP_IMAGES } from '../map/map-images';
import { MarkerLayer } from '../map/marker-layer';
import { ReportPins } from '../reports/report-pins';
import { RouteLine } from '../route/route-line';
import { OffRoadLine, OnwardLines, TurnArrow } from './guidance-layers';
import { TripPins } from './trip-pins';

/** `free`: the driver has moved the map. */
export type CameraMode = 'follow' | 'overview' | 'free';

interface NavigationMapProps {
  trip: ActiveTrip;
  viewport: MapViewport;
  cameraMode: CameraMode;
  onUserMove: () => void;
}

/** The camera's animation lasts until the next location arrives. */
const FOLLOW_ANIMATION_MS = 1000;
const OVERVIEW_ANIMATION_MS = 500;
/** Clears the destination's pin and the controls on each side. */
const OVERVIEW_PADDING = { top: 52, bottom: 28, side: 114 };
const CAR_SIZE = 56;
/** A shorter leg, between two stops in one building, can round to a single point. */
const MIN_LINE_LENGTH_M = 5;

/** A marker would jump once a second. Fixed on the screen, the car moves as smoothly as the camera. */
function FixedCar({ centreY }: { centreY: number }): ReactNode {
  return (
    <View position="absolute" left={0} right={0} top={centreY - CAR_SIZE / 2} alignItems="center" pointerEvents="none">
      <Image
        testID="car"
        source={MAP_IMAGES.arrow}
        style={{ width: CAR_SIZE, height: CAR_SIZE, transform: [{ scaleY: 0.85 }] }}
      />
    </View>
  );
}

/** At a stop, it shows the way out. */
function CurrentLegLine({ trip: { route, guidance, state } }: { trip: ActiveTrip }): ReactNode {
  const isLeaving = state.visit?.hasReached ?? false;
  const { polyline, spans, lengthM } = isLeaving ? getDepartureLeg(state.stops) : { ...route, spans: guidance.spans };
  const travelledFraction = isLeaving ? 0 : Math.min(1, state.offsetM / guidance.path.lengthM);
  return (
    lengthM >= MIN_LINE_LENGTH_M && (
      <RouteLine polyline={polyline} spans={spans} travelledFraction={travelledFraction} />
    )
  );
}

export function NavigationMap({ trip, viewport, cameraMode, onUserMove }: NavigationMapProps): ReactNode {
  const { guidance, destination, isRound } = trip;
  const { path, instructions } = guidance;
  const { status, instructionIndex, position, speedMps, offsetM, stops } = trip.state;
  const cameraRef = useRef<CameraHandle>(null);
  const { height, topInset, bottomInset } = viewport;
  const { lat, lng } = position;
  const target = findOffRoadTarget(trip, trip.hasRerouteFailed);
  // After arriving, the driver continues towards the pin.
  const headingDeg = target && !isGuiding(trip.state) ? getBearingDeg(position, target) : trip.state.headingDeg;
  const { carY, zoomLevel } = getFollowCamera(viewport, speedMps ?? 0, target ? getDistanceM(position, target) : 0);
  const isFollowing = cameraMode === 'follow';
  const hasTurnArrow = isFollowing && status === 'onRoute' && instructions[instructionIndex].type !== 'arrive';

  useEffect(() => {
    if (!isFollowing) return;
    cameraRef.current?.setCamera({
      centerCoordinate: toPosition({ lat, lng }),
      heading: headingDeg,
      pitch: FOLLOW_PITCH_DEG,
      zoomLevel,
      padding: {
        paddingTop: Math.max(0, 2 * carY - height),
        paddingBottom: Math.max(0, height - 2 * carY),
        paddingLeft: 0,
        paddingRight: 0,
      },
      animationMode: 'linearTo',
      animationDuration: FOLLOW_ANIMATION_MS,
    });
  }, [lat, lng, headingDeg, zoomLevel, carY, height, isFollowing]);

  const fitRemainingRoute = useEffectEvent(() => {
    const onwardPoints = stops.flatMap(({ place, onwardLeg }) => [place, ...decodePolyline(onwardLeg.polyline)]);
    const points = [position, destination, ...slicePath(path, offsetM, path.lengthM), ...onwardPoints];
    const { west, south, east, north } = getBounds(points);
    const { top, bottom, side } = OVERVIEW_PADDING;
    cameraRef.current?.setCamera({
      bounds: { ne: [east, north], sw: [west, south] },
      heading: 0,
      pitch: 0,
      padding: {
        paddingTop: topInset + top,
        paddingBottom: bottomInset + bottom,
        paddingLeft: side,
        paddingRight: side,
      },
      animationDuration: OVERVIEW_ANIMATION_MS,
    });
  });
  useEffect(() => {
    if (cameraMode === 'overview') fitRemainingRoute();
  }, [cameraMode, path]);

  return (
    <View flex={1}>
      <BaseMap
        cameraRef={cameraRef}
        initialCamera={{
          centerCoordinate: toPosition(position),
          heading: headingDeg,
          pitch: FOLLOW_PITCH_DEG,
          zoomLevel,
        }}
        onCameraMove={(_centre, isByUser) => isByUser && onUserMove()}
      >
        <OnwardLines stops={stops} />
        <CurrentLegLine trip={trip} />
        {target && <OffRoadLine points={[target, position]} />}
        <TurnArrow
          guidance={guidance}
          instructionIndex={hasTurnArrow ? instructionIndex : null}
          zoomLevel={Math.round(2 * zoomLevel) / 2}
        />
        <ReportPins />
        <TripPins destination={destination} isRound={isRound} stops={stops} />
        <MarkerLayer
          id="car"
          shape="disc"
          markers={isFollowing ? [] : [{ point: { lat, lng }, image: 'arrow', rotationDeg: headingDeg }]}
        />
      </BaseMap>
      {isFollowing && <FixedCar centreY={carY} />}
    </View>
  );
}
