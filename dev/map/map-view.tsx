import type { MapService } from '@/services/map';
import { maxBy } from 'es-toolkit';
import type { Feature } from 'geojson';
import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { createBasemapStyle } from './basemap-style';

interface PressTarget {
  radius: number;
  onPress: (features: Feature[], event: MapMouseEvent) => void;
}

interface MapHost {
  map: MapLibreMap;
  /** By source id. */
  pressTargets: Map<string, PressTarget>;
}

/** Every map that is mounted, for browser tests to query. A map leaves this set when it is removed. */
export const mountedMaps = new Set<MapLibreMap>();

const MapContext = createContext<MapHost | null>(null);
const LONG_PRESS_MS = 550;

export function useMapHost(): MapHost {
  const host = use(MapContext);
  if (!host) throw new Error('useMapHost must be called inside MapView');
  return host;
}

/** As in Mapbox, only the topmost source under the finger receives the press. */
function dispatchPress({ map, pressTargets }: MapHost, event: MapMouseEvent): void {
  const { x, y } = event.point;
  const hits = [...pressTargets].flatMap(([sourceId, { radius, onPress }]) => {
    const nearbyFeatures = map.queryRenderedFeatures([
      [x - radius, y - radius],
      [x + radius, y + radius],
    ]);
    const features = nearbyFeatures.filter(({ source }) => source === sourceId);
    return features.length > 0 ? { features, onPress } : [];
  });
  const topmost = maxBy(hits, ({ features }) => map.getLayersOrder().indexOf(features[0].layer.id));
  topmost?.onPress(topmost.features, event);
}

function StyledMapView(props: ComponentProps<MapService['MapView']>): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [host, setHost] = useState<MapHost | null>(null);

  const reportLoad = useEffectEvent(() => props.onDidFinishLoadingStyle?.());
  const reportLongPress = useEffectEvent(({ lngLat, point }: MapMouseEvent) =>
    props.onLongPress?.({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: lngLat.toArray() },
      properties: { screenPointX: point.x, screenPointY: point.y },
    }),
  );
  const reportMove = useEffectEvent((map: MapLibreMap, isGestureActive: boolean) => {
    const [sw, ne] = map.getBounds().toArray();
    const camera = {
      center: map.getCenter().toArray(),
      zoom: map.getZoom(),
      heading: map.getBearing(),
      pitch: map.getPitch(),
    };
    props.onCameraChanged?.({ properties: { ...camera, bounds: { ne, sw } }, gestures: { isGestureActive } });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const style = createBasemapStyle(props.styleURL === 'dark' ? 'dark' : 'light');
    const map = new MapLibreMap({ container: containerRef.current, style, attributionControl: false, maxZoom: 18 });
    const newHost: MapHost = { map, pressTargets: new Map() };
    let pressedAtMs = 0;
    mountedMaps.add(map);
    map.on('mousedown', ({ originalEvent }) => (pressedAtMs = originalEvent.timeStamp));
    map.on('click', (event) =>
      event.originalEvent.timeStamp - pressedAtMs >= LONG_PRESS_MS
        ? reportLongPress(event)
        : dispatchPress(newHost, event),
    );
    map.on('contextmenu', (event) => reportLongPress(event));
    map.on('move', ({ originalEvent }) => reportMove(map, originalEvent instanceof UIEvent));
    map.on('style.load', () => {
      setHost(newHost);
      reportLoad();
    });
    return () => {
      mountedMaps.delete(map);
      map.remove();
    };
  }, [props.styleURL]);

  return (
    <div ref={containerRef} dir="ltr" style={{ flex: 1 }}>
      {host && <MapContext value={host}>{props.children}</MapContext>}
    </div>
  );
}

export function MapView(props: ComponentProps<MapService['MapView']>): ReactNode {
  return <StyledMapView key={props.styleURL} {...props} />;
}
