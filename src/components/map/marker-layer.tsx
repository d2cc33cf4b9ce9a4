import { toPosition, type LatLng } from '@darbak/core/geo';
import type { SymbolLayerStyle } from '@rnmapbox/maps';
import { minBy } from 'es-toolkit';
import type { Feature, FeatureCollection } from 'geojson';
import type { ReactNode } from 'react';
import { useMapContext, type MapTap } from '@/hooks/map/map-context';
import { useMapTap } from '@/hooks/map/use-map-tap';
import { useServices } from '@/hooks/use-services';
import { listPinOffsets, PIN_HEAD_HEIGHT, type ScreenPoint } from '@/lib/map/pin-layout';
import { MAP_IMAGE_SCALE, type MAP_IMAGES } from './map-images';

export interface Marker {
  point: LatLng;
  image: keyof typeof MAP_IMAGES;
  /** Required by `onPress`. */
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

type MarkerShape = MarkerLayerProps['shape'];
type ShiftedMarker = Marker & { offset: ScreenPoint };

const BASE_STYLE: SymbolLayerStyle = {
  iconImage: ['get', 'image'],
  iconOpacity: ['get', 'opacity'],
  iconSize: MAP_IMAGE_SCALE,
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
};

const STYLES: Record<MarkerShape, SymbolLayerStyle> = {
  pin: { ...BASE_STYLE, iconAnchor: 'bottom', iconOffset: ['array', 'number', 2, ['get', 'offset']] },
  disc: { ...BASE_STYLE, iconRotate: ['get', 'rotationDeg'], iconRotationAlignment: 'map', iconPitchAlignment: 'map' },
};

function layOutMarkers(markers: Marker[], shape: MarkerShape, zoom: number): ShiftedMarker[] {
  const points = markers.map(({ point }) => point);
  const offsets = shape === 'pin' ? listPinOffsets(points, zoom) : points.map(() => ({ x: 0, y: 0 }));
  return markers.map((marker, index) => ({ ...marker, offset: offsets[index] }));
}

function createMarkerFeatures(markers: ShiftedMarker[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers.map(({ point, offset, rotationDeg = 0, opacity = 1, ...properties }) => ({
      type: 'Feature',
      properties: {
        ...properties,
        rotationDeg,
        opacity,
        offset: [offset.x / MAP_IMAGE_SCALE, offset.y / MAP_IMAGE_SCALE],
      },
      geometry: { type: 'Point', coordinates: toPosition(point) },
    })),
  };
}

async function getTapDistance({ point, offset }: ShiftedMarker, shape: MarkerShape, tap: MapTap): Promise<number> {
  const [x, y] = await tap.map.getPointInView(toPosition(point));
  const centreY = y + offset.y - (shape === 'pin' ? PIN_HEAD_HEIGHT : 0);
  return Math.hypot(x + offset.x - tap.screenPoint.x, centreY - tap.screenPoint.y);
}

/** Markers are symbols, because Mapbox's view annotations are misplaced in a right-to-left layout. */
export function MarkerLayer({ id, shape, markers, onPress }: MarkerLayerProps): ReactNode {
  const { ShapeSource, SymbolLayer } = useServices().map;
  const layerId = `${id}-symbols`;
  const shiftedMarkers = layOutMarkers(markers, shape, useMapContext().integerZoom);

  async function pressNearestMarker(features: Feature[], tap: MapTap): Promise<void> {
    const candidates = shiftedMarkers.filter((marker) =>
      features.some(({ properties }) => properties?.id === marker.id),
    );
    const distances = await Promise.all(candidates.map((marker) => getTapDistance(marker, shape, tap)));
    const nearest = minBy(candidates, (_, index) => distances[index]);
    if (nearest?.id !== undefined) onPress?.(nearest.id);
  }
  useMapTap(onPress && { kind: 'pin', layerIds: [layerId], onTap: pressNearestMarker });

  return (
    <>
      <ShapeSource id={id} shape={createMarkerFeatures(shiftedMarkers)} />
      <SymbolLayer id={layerId} sourceID={id} style={STYLES[shape]} />
    </>
  );
}
