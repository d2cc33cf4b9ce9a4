import type { MapService } from '@/services/map';
import { Asset } from 'expo-asset';
import type { Feature, GeoJSON } from 'geojson';
import type { GeoJSONSource, MapMouseEvent } from 'maplibre-gl';
import { useEffect, type ComponentProps } from 'react';
import { mountedMaps, useMapHost } from './map-view';

const DEFAULT_HITBOX_WIDTH = 44;

export function ShapeSource({
  id = '',
  shape,
  lineMetrics = false,
  hitbox,
  onPress,
}: ComponentProps<MapService['ShapeSource']>): null {
  const { map, pressTargets } = useMapHost();

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] }, lineMetrics });
    return () => {
      if (!mountedMaps.has(map)) return;
      for (const layerId of map.getLayersOrder()) if (map.getLayer(layerId)?.source === id) map.removeLayer(layerId);
      map.removeSource(id);
    };
  }, [id, lineMetrics, map]);

  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(shape as GeoJSON), [id, map, shape]);

  useEffect(() => {
    if (!onPress) return;
    const reportPress = (features: Feature[], { lngLat, point }: MapMouseEvent): void =>
      onPress({ features, point, coordinates: { latitude: lngLat.lat, longitude: lngLat.lng } });
    pressTargets.set(id, { radius: (hitbox?.width ?? DEFAULT_HITBOX_WIDTH) / 2, onPress: reportPress });
    return () => void pressTargets.delete(id);
  }, [hitbox, id, onPress, pressTargets]);

  return null;
}

export function Images({ images }: ComponentProps<MapService['Images']>): null {
  const { map } = useMapHost();
  useEffect(() => {
    map.setMissingStyleImageResolver(async (name) => {
      const { data } = await map.loadImage(Asset.fromModule(images?.[name] as number).uri);
      if (mountedMaps.has(map) && !map.hasImage(name)) map.addImage(name, data);
    });
  }, [images, map]);
  return null;
}
