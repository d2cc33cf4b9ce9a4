import { toPosition, type LatLng } from '@darbak/core/geo';
import type { SymbolLayerStyle } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import type { ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import { MAP_IMAGE_SCALE, type MAP_IMAGES } from './map-images';

export interface Marker {
  point: LatLng;
  image: keyof typeof MAP_IMAGES;
  id?: string;
  rotationDeg?: number;
  opacity?: number;
}

interface MarkerLayerProps {
  id: string;
  /** A pin stands upright on its point. A disc lies on the map and turns with it. */
  shape: 'pin' | 'disc';
  markers: Marker[];
  onPress?: (markerId: string) => void;
}

const BASE_STYLE: SymbolLayerStyle = {
  iconImage: ['get', 'image'],
  iconOpacity: ['get', 'opacity'],
  iconSize: MAP_IMAGE_SCALE,
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
};

const STYLES: Record<MarkerLayerProps['shape'], SymbolLayerStyle> = {
  pin: { ...BASE_STYLE, iconAnchor: 'bottom' },
  disc: { ...BASE_STYLE, iconRotate: ['get', 'rotationDeg'], iconRotationAlignment: 'map', iconPitchAlignment: 'map' },
};

/** Markers are symbols, because Mapbox's view annotations are misplaced in a right-to-left layout. */
export function MarkerLayer({ id, shape, markers, onPress }: MarkerLayerProps): ReactNode {
  const { ShapeSource, SymbolLayer } = useServices().map;
  const features: FeatureCollection = {
    type: 'FeatureCollection',
    features: markers.map(({ point, rotationDeg = 0, opacity = 1, ...properties }) => ({
      type: 'Feature',
      properties: { ...properties, rotationDeg, opacity },
      geometry: { type: 'Point', coordinates: toPosition(point) },
    })),
  };
  return (
    <>
      <ShapeSource
        id={id}
        shape={features}
        onPress={onPress && ((event) => onPress(event.features[0].properties?.id))}
      />
      <SymbolLayer id={`${id}-symbols`} sourceID={id} style={STYLES[shape]} />
    </>
  );
}
