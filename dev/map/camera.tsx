import type { MapService } from '@/services/map';
import type { CameraStop } from '@rnmapbox/maps';
import { identity, isUndefined, omitBy } from 'es-toolkit';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, type ComponentProps } from 'react';
import { useMapHost } from './map-host';

function applyCameraStop(map: MapLibreMap, { bounds, padding, centerCoordinate, ...stop }: CameraStop): void {
  const options = omitBy(
    {
      center: centerCoordinate as [number, number] | undefined,
      zoom: stop.zoomLevel,
      bearing: stop.heading,
      pitch: stop.pitch,
      padding: padding && {
        top: padding.paddingTop,
        bottom: padding.paddingBottom,
        left: padding.paddingLeft,
        right: padding.paddingRight,
      },
      duration: stop.animationDuration ?? 0,
      easing: stop.animationMode === 'linearTo' ? identity<number> : undefined,
    },
    isUndefined,
  );
  // Mapbox replaces the camera's padding, and MapLibre's fitBounds adds to it.
  if (bounds) map.setPadding({ top: 0, bottom: 0, left: 0, right: 0 });
  if (bounds) map.resize().fitBounds([bounds.sw[0], bounds.sw[1], bounds.ne[0], bounds.ne[1]], options);
  else map.easeTo(options);
}

export function Camera({ ref, defaultSettings }: ComponentProps<MapService['Camera']>): null {
  const { map } = useMapHost();
  const applyDefaults = useEffectEvent(() => applyCameraStop(map, defaultSettings));
  useLayoutEffect(() => applyDefaults(), []);
  useImperativeHandle(ref, () => ({ setCamera: (stop) => applyCameraStop(map, stop) }), [map]);
  return null;
}
