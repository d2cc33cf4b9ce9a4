import type { MapHandle, MapService } from '@/services/map';
import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { createBasemapStyle } from './basemap-style';
import { createMapHandle } from './map-handle';
import { MapHostContext } from './map-host';
import { Ornaments } from './ornaments';

/** Every map that is mounted, for browser tests to query. A map leaves this set when it is removed. */
export const mountedMaps = new Set<MapLibreMap>();

const LONG_PRESS_MS = 550;

/** As in Mapbox, the children mount after the first layout, and a change of style keeps the camera. */
export function MapView({ ref, ...props }: ComponentProps<MapService['MapView']>): ReactNode {
  const { styleURL, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string>();
  if (loadedStyleUrl && loadedStyleUrl !== styleURL) setLoadedStyleUrl(undefined);
  useImperativeHandle<MapHandle | null, MapHandle | null>(ref, () => map && createMapHandle(map), [map]);

  const reportLoad = useEffectEvent(() => props.onDidFinishLoadingStyle?.());
  const reportPress = useEffectEvent((handlerName: 'onPress' | 'onLongPress', { lngLat, point }: MapMouseEvent) =>
    props[handlerName]?.({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: lngLat.toArray() },
      properties: { screenPointX: point.x, screenPointY: point.y },
    }),
  );
  const reportMove = useEffectEvent((target: MapLibreMap, isGestureActive: boolean) => {
    const [sw, ne] = target.getBounds().toArray();
    const camera = {
      center: target.getCenter().toArray(),
      zoom: target.getZoom(),
      heading: target.getBearing(),
      pitch: target.getPitch(),
    };
    props.onCameraChanged?.({ properties: { ...camera, bounds: { ne, sw } }, gestures: { isGestureActive } });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = new MapLibreMap({ container: containerRef.current, attributionControl: false, maxZoom: 18 });
    let pressedAtMs = 0;
    mountedMaps.add(newMap);
    newMap.on('mousedown', ({ originalEvent }) => (pressedAtMs = originalEvent.timeStamp));
    // A source hit-tests only its child layers. The app's sources have none, so every tap goes to the map.
    newMap.on('click', (event) =>
      reportPress(event.originalEvent.timeStamp - pressedAtMs >= LONG_PRESS_MS ? 'onLongPress' : 'onPress', event),
    );
    newMap.on('contextmenu', (event) => reportPress('onLongPress', event));
    newMap.on('move', ({ originalEvent }) => reportMove(newMap, originalEvent instanceof UIEvent));
    const layoutFrame = requestAnimationFrame(() => setMap(newMap));
    return () => {
      cancelAnimationFrame(layoutFrame);
      mountedMaps.delete(newMap);
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    const subscription = map.on('style.load', () => {
      setLoadedStyleUrl(styleURL);
      reportLoad();
    });
    map.setStyle(createBasemapStyle(styleURL === 'dark' ? 'dark' : 'light'), { diff: false });
    return () => subscription.unsubscribe();
  }, [map, styleURL]);

  return (
    <div style={{ flex: 1, position: 'relative' }}>
      <div ref={containerRef} dir="ltr" style={{ position: 'absolute', inset: 0 }} />
      <Ornaments {...props} />
      {map && <MapHostContext value={{ map, isStyleLoaded: loadedStyleUrl === styleURL }}>{children}</MapHostContext>}
    </div>
  );
}
