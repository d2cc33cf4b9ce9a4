import { CITIES, findCity } from '@darbak/core/cities';
import { toPosition, type LatLng } from '@darbak/core/geo';
import type { CameraStop } from '@rnmapbox/maps';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CameraHandle } from '@/services/map';
import { activateCity, followPosition } from '@/store/map/use-city';
import { recordViewport, stopFollowing, useMapViewport, ZOOMS, type Viewport } from '@/store/map/use-map-viewport';
import { useSettledPosition } from '../device/use-settled-position';
import { useActiveCity } from './use-active-city';
import type { CameraProps } from './use-camera-bridge';

/** The heights that the screen's own views cover at the top and the bottom of the map. */
interface CoveredHeights {
  paddingTop: number;
  paddingBottom: number;
}

const EASE: CameraStop = { animationMode: 'easeTo', animationDuration: 600 };
const JUMP: CameraStop = { animationMode: 'none', animationDuration: 0 };

function toCameraStop({ centre, zoom }: Viewport, coveredHeights: CoveredHeights): CameraStop {
  const padding = { ...coveredHeights, paddingLeft: 0, paddingRight: 0 };
  return { centerCoordinate: toPosition(centre), zoomLevel: zoom, heading: 0, pitch: 0, padding };
}

/**
 * Centres each requested viewport in the uncovered part of the Map tab, follows the user's position until a gesture, and
 * activates the city that the user pans to.
 */
export function useMapCamera(coveredHeights: CoveredHeights): CameraProps & { initialCamera: CameraStop } {
  const cameraRef = useRef<CameraHandle>(null);
  const activeCity = useActiveCity();
  const request = useMapViewport((state) => state.requestedViewport);
  const [initialCamera] = useState(() =>
    toCameraStop(request ?? { centre: CITIES[activeCity].centre, zoom: ZOOMS.city }, coveredHeights),
  );

  const moveCamera = useEffectEvent((target: NonNullable<typeof request>) =>
    cameraRef.current?.setCamera({ ...toCameraStop(target, coveredHeights), ...(target.isAnimated ? EASE : JUMP) }),
  );
  useEffect(() => {
    if (request) moveCamera(request);
  }, [request]);

  const isFocused = useIsFocused();
  const settledPosition = useSettledPosition();
  useEffect(() => {
    if (isFocused) followPosition();
  }, [isFocused, settledPosition, coveredHeights.paddingBottom]);

  function handleCameraRest(centre: LatLng, isByUser: boolean, zoom: number): void {
    recordViewport({ centre, zoom });
    const city = findCity(centre);
    if (isByUser && city && city !== activeCity) activateCity(city);
  }

  return {
    cameraRef,
    initialCamera,
    onCameraMove: (_, isByUser) => isByUser && stopFollowing(),
    onCameraRest: handleCameraRest,
  };
}
