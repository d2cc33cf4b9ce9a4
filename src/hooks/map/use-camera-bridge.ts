import { fromPosition, type LatLng } from '@darbak/core/geo';
import type { CameraStop, MapState } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import type { CameraHandle } from '@/services/map';

export interface CameraProps {
  /** Usable from the first effect on. The latest stop is held until the map has loaded. */
  cameraRef?: Ref<CameraHandle>;
  onCameraMove?: (centre: LatLng, isByUser: boolean) => void;
  /** `isByUser` is true when a gesture, and not `setCamera`, was the last thing to move the camera. */
  onCameraRest?: (centre: LatLng, isByUser: boolean, zoom: number) => void;
}

type CameraRest = Parameters<NonNullable<CameraProps['onCameraRest']>>;

/** Mapbox's own idle event also waits for every tile, which takes seconds on a weak connection. */
const REST_DELAY_MS = 300;

/** Connects a screen's `CameraProps` to Mapbox's camera, which does not exist until the map has been laid out. */
export function useCameraBridge(
  { cameraRef, onCameraMove, onCameraRest }: CameraProps,
  isStyleLoaded: boolean,
): { nativeCameraRef: RefObject<CameraHandle | null>; handleCameraChange: (state: MapState) => void } {
  const nativeCameraRef = useRef<CameraHandle>(null);
  const pendingStopRef = useRef<CameraStop>(null);
  const hasGestureRef = useRef(false);
  const restTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [rest, setRest] = useState<CameraRest>();

  useImperativeHandle(cameraRef, () => ({
    setCamera(stop) {
      hasGestureRef.current = false;
      pendingStopRef.current = isStyleLoaded ? null : stop;
      if (isStyleLoaded) nativeCameraRef.current?.setCamera(stop);
    },
  }));

  useEffect(() => {
    if (!isStyleLoaded || !pendingStopRef.current) return;
    nativeCameraRef.current?.setCamera({ ...pendingStopRef.current, animationMode: 'none', animationDuration: 0 });
    pendingStopRef.current = null;
  }, [isStyleLoaded]);

  const reportRest = useEffectEvent((args: CameraRest) => onCameraRest?.(...args));
  useEffect(() => {
    if (rest) reportRest(rest);
  }, [rest]);
  useEffect(() => () => clearTimeout(restTimerRef.current), []);

  function handleCameraChange({ properties, gestures }: MapState): void {
    const centre = fromPosition(properties.center);
    if (gestures.isGestureActive) hasGestureRef.current = true;
    onCameraMove?.(centre, gestures.isGestureActive);
    if (!onCameraRest) return;
    clearTimeout(restTimerRef.current);
    restTimerRef.current = setTimeout(() => {
      setRest([centre, hasGestureRef.current, properties.zoom]);
      hasGestureRef.current = false;
    }, REST_DELAY_MS);
  }

  return { nativeCameraRef, handleCameraChange };
}
