import { fromPosition, type LatLng } from '@darbak/core/geo';
import type { CameraStop } from '@rnmapbox/maps';
import { noop } from 'es-toolkit';
import type { Feature, Point } from 'geojson';
import { useRef, useState, type ReactNode } from 'react';
import { MapContext, type TapTarget } from '@/hooks/map/map-context';
import { useCameraBridge, type CameraProps } from '@/hooks/map/use-camera-bridge';
import { dispatchTap } from '@/hooks/map/use-map-tap';
import { useColors, useThemeName } from '@/hooks/ui/use-colors';
import { useServices } from '@/hooks/use-services';
import type { MapHandle } from '@/services/map';
import { MAP_IMAGES } from './map-images';
import { useOrnamentPositions } from './ornament-layout';

interface BaseMapProps extends CameraProps {
  initialCamera: CameraStop;
  /** For a map that reaches the bottom of the screen: how far up Mapbox's logo and attribution sit. */
  ornamentBottom?: number;
  onLongPress?: (point: LatLng) => void;
  children?: ReactNode;
}

const ARABIC_LABELS = { locale: 'ar' };

export function BaseMap(props: BaseMapProps): ReactNode {
  const { initialCamera, ornamentBottom, onLongPress, children } = props;
  const { MapView, Camera, Images, styleUrls } = useServices().map;
  const mapRef = useRef<MapHandle>(null);
  const [tapTargets] = useState(() => new Set<TapTarget>());
  const [integerZoom, setIntegerZoom] = useState(Math.floor(initialCamera.zoomLevel ?? 0));

  const styleUrl = styleUrls[useThemeName()];
  const [style, setStyle] = useState({ url: styleUrl, isLoaded: false });
  if (style.url !== styleUrl) setStyle({ url: styleUrl, isLoaded: false });
  const { nativeCameraRef, handleCameraChange } = useCameraBridge(props, style.isLoaded);

  function handlePress({ geometry, properties }: Feature<Point, { screenPointX: number; screenPointY: number }>): void {
    if (!mapRef.current || !style.isLoaded) return;
    const screenPoint = { x: properties.screenPointX, y: properties.screenPointY };
    const tap = { map: mapRef.current, point: fromPosition(geometry.coordinates), screenPoint };
    // A query rejects when the map is removed before it answers.
    dispatchTap([...tapTargets], tap).catch(noop);
  }

  return (
    <MapView
      ref={mapRef}
      style={{ flex: 1 }}
      styleURL={styleUrl}
      projection="mercator"
      localizeLabels={ARABIC_LABELS}
      scaleBarEnabled={false}
      surfaceView={false}
      tintColor={useColors().textMuted}
      {...useOrnamentPositions(ornamentBottom)}
      onPress={handlePress}
      onLongPress={onLongPress && (({ geometry }) => onLongPress(fromPosition(geometry.coordinates)))}
      onCameraChanged={(state) => {
        setIntegerZoom(Math.floor(state.properties.zoom));
        handleCameraChange(state);
      }}
      onDidFinishLoadingStyle={() => setStyle({ url: styleUrl, isLoaded: true })}
    >
      <Camera ref={nativeCameraRef} defaultSettings={initialCamera} />
      <Images images={MAP_IMAGES} />
      <MapContext value={{ mapRef, isStyleLoaded: style.isLoaded, integerZoom, tapTargets }}>{children}</MapContext>
    </MapView>
  );
}
