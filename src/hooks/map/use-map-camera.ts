import { CITIES, findCity } from '@darbak/core/cities';
import { toPosition } from '@darbak/core/geo';
import type { CameraStop } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { CameraHandle } from '@/services/map';
import { requestLocation, useDevice } from '@/store/device/use-device';
import { followPosition, useCity } from '@/store/map/use-city';
import { useServices } from '../use-services';
import { useActiveCity, usePositionCity } from './use-active-city';

const CITY_ZOOM = 10.8;
const NEIGHBOURHOOD_ZOOM = 11.8;
const STREET_ZOOM = 14;
const ANIMATION: CameraStop = { heading: 0, pitch: 0, animationMode: 'easeTo', animationDuration: 600 };

/** Moves the camera when the city changes, when the position first arrives, and on the locate button. Nothing else does. */
export function useMapCamera(): {
  cameraRef: RefObject<CameraHandle | null>;
  initialCamera: CameraStop;
  locateUser: () => void;
} {
  const services = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const city = useActiveCity();
  const pickedCity = useCity((state) => state.pickedCity);
  const isFollowingPosition = usePositionCity() !== null && pickedCity === null;

  function getHomeCamera(): CameraStop {
    const { position } = useDevice.getState();
    if (position && isFollowingPosition) {
      return { centerCoordinate: toPosition(position), zoomLevel: NEIGHBOURHOOD_ZOOM };
    }
    return { centerCoordinate: toPosition(CITIES[city].centre), zoomLevel: CITY_ZOOM };
  }

  const [initialCamera] = useState(getHomeCamera);
  const moveHome = useEffectEvent(() => cameraRef.current?.setCamera({ ...ANIMATION, ...getHomeCamera() }));
  useEffect(() => moveHome(), [city, isFollowingPosition]);

  function locateUser(): void {
    const { position } = useDevice.getState();
    if (!position) return void requestLocation(services);
    if (findCity(position)) followPosition();
    cameraRef.current?.setCamera({ ...ANIMATION, centerCoordinate: toPosition(position), zoomLevel: STREET_ZOOM });
  }

  return { cameraRef, initialCamera, locateUser };
}
