import { fromPosition, type LatLng } from '@darbak/core/geo';
import type { CameraStop } from '@rnmapbox/maps';
import type { ReactNode, Ref } from 'react';
import { useColors, useThemeName } from '@/hooks/ui/use-colors';
import { useServices } from '@/hooks/use-services';
import type { CameraHandle } from '@/services/map';
import { PANEL_OVERLAP } from '../ui/layout';
import { MAP_IMAGES } from './map-images';

interface BaseMapProps {
  initialCamera: CameraStop;
  cameraRef?: Ref<CameraHandle>;
  /** How far up Mapbox's logo and attribution must sit to stay visible. */
  ornamentBottom?: number;
  onLongPress?: (point: LatLng) => void;
  onCameraMove?: (centre: LatLng, isByUser: boolean) => void;
  onLoad?: () => void;
  children?: ReactNode;
}

const ARABIC_LABELS = { locale: 'ar' };

export function BaseMap(props: BaseMapProps): ReactNode {
  const {
    initialCamera,
    cameraRef,
    ornamentBottom = PANEL_OVERLAP + 4,
    onLongPress,
    onCameraMove,
    onLoad,
    children,
  } = props;
  const { MapView, Camera, Images, styleUrls } = useServices().map;
  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={styleUrls[useThemeName()]}
      projection="mercator"
      localizeLabels={ARABIC_LABELS}
      scaleBarEnabled={false}
      surfaceView={false}
      tintColor={useColors().textMuted}
      logoPosition={{ bottom: ornamentBottom, right: 44 }}
      attributionPosition={{ bottom: ornamentBottom, right: 8 }}
      onLongPress={onLongPress && (({ geometry }) => onLongPress(fromPosition(geometry.coordinates)))}
      onCameraChanged={
        onCameraMove &&
        (({ properties, gestures }) => onCameraMove(fromPosition(properties.center), gestures.isGestureActive))
      }
      onDidFinishLoadingStyle={onLoad}
    >
      <Camera ref={cameraRef} defaultSettings={initialCamera} />
      <Images images={MAP_IMAGES} />
      {children}
    </MapView>
  );
}
