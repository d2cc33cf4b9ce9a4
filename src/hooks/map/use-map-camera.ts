import { CITIES, findCity } from '@darbak/core/cities';
import { toPosition, type LatLng } from '@darbak/core/geo';
import type { CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import type { CameraHandle } from '@/services/map';
import { activateCity } from '@/store/map/use-city';
import { recordViewport, useMapViewport, ZOOMS, type Viewport } from '@/store/map/use-map-viewport';
import { useActiveCity } from './use-active-city';
import type { CameraProps } from './use-camera-bridge';

const EASE: CameraStop = { animationMode: 'easeTo', animationDuration: 600 };
const JUMP: CameraStop = { animationMode: 'none', animationDuration: 0 };

function toCameraStop({ centre, zoom }: Viewport): CameraStop {
  return { centerCoordinate: toPosition(centre), zoomLevel: zoom, heading: 0, pitch: 0 };
}

/** Moves the Map tab's camera to each requested viewport, and activates the city that the user pans to. */
export function useMapCamera(): CameraProps & { initialCamera: CameraStop } {
  const cameraRef = useRef<CameraHandle>(null);
  const activeCity = useActiveCity();
  const request = useMapViewport((state) => state.requestedViewport);
  const [initialCamera] = useState(() =>
    toCameraStop(request ?? { centre: CITIES[activeCity].centre, zoom: ZOOMS.city }),
  );

  useEffect(() => {
    if (request) cameraRef.current?.setCamera({ ...toCameraStop(request), ...(request.isAnimated ? EASE : JUMP) });
  }, [request]);

  function handleCameraRest(centre: LatLng, isByUser: boolean, zoom: number): void {
    recordViewport({ centre, zoom });
    const city = findCity(centre);
    if (isByUser && city && city !== activeCity) activateCity(city);
  }

  return { cameraRef, initialCamera, onCameraRest: handleCameraRest };
}
