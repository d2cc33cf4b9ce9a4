import type { MapService } from '@/services/map';
import { Asset } from 'expo-asset';
import type { GeoJSON } from 'geojson';
import type { GeoJSONSource } from 'maplibre-gl';
import { useEffect, type ComponentProps } from 'react';
import { useMapHost, useStyledMap } from './map-host';
import { mountedMaps } from './map-view';

export function ShapeSource({ id = '', shape, lineMetrics = false }: ComponentProps<MapService['ShapeSource']>): null {
  const map = useStyledMap();

  useEffect(() => {
    if (!map) return;
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] }, lineMetrics });
    return () => {
      if (!mountedMaps.has(map)) return;
      for (const layerId of map.getLayersOrder()) if (map.getLayer(layerId)?.source === id) map.removeLayer(layerId);
      map.removeSource(id);
    };
  }, [id, lineMetrics, map]);

  useEffect(() => void map?.getSource<GeoJSONSource>(id)?.setData(shape as GeoJSON), [id, map, shape]);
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
