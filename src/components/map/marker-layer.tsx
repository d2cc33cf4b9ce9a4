import { toPosition, type LatLng } from '@darbak/core/geo';
import type { SymbolLayerStyle } from '@rnmapbox/maps';
import { minBy } from 'es-toolkit';
import type { Feature, FeatureCollection } from 'geojson';
import type { ReactNode } from 'react';
import type { MapTap } from '@/hooks/map/map-context';
import { useMapTap } from '@/hooks/map/use-map-tap';
import { useServices } from '@/hooks/use-services';
import { getPinHead, listPinPoses, type PinPose } from '@/lib/map/pin-layout';
import { MAP_IMAGE_SCALE, type MAP_IMAGES } from './map-images';

export interface Marker {
  point: LatLng;
  image: keyof typeof MAP_IMAGES;
  /** Required by `onPress`. */
  id?: string;
  /** Turns a disc. */
  rotationDeg?: number;
  opacity?: number;
}

interface MarkerLayerProps {
  id: string;
  /** A pin stands on its point. A disc lies on the map and turns with it. */
  shape: 'pin' | 'disc';
  markers: Marker[];
  onPress?: (markerId: string) => void;
}

type MarkerShape = MarkerLayerProps['shape'];
type PosedMarker = Marker & PinPose;

const BASE_STYLE: SymbolLayerStyle = {
  iconImage: ['get', 'image'],
  iconOpacity: ['get', 'opacity'],
  iconRotate: ['get', 'rotationDeg'],
  iconSize: MAP_IMAGE_SCALE,
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
};

const STYLES: Record<MarkerShape, SymbolLayerStyle> = {
  pin: { ...BASE_STYLE, iconAnchor: 'bottom', iconOffset: ['array', 'number', 2, ['get', 'offset']] },
  disc: { ...BASE_STYLE, iconRotationAlignment: 'map', iconPitchAlignment: 'map' },
};

function poseMarkers(markers: Marker[], shape: MarkerShape): PosedMarker[] {
  const poses = shape === 'pin' ? listPinPoses(markers.map(({ point }) => point)) : [];
  return markers.map((marker, index) => ({
    ...marker,
    ...(poses.at(index) ?? { rotationDeg: marker.rotationDeg ?? 0, tipOffset: 0 }),
  }));
}

function createMarkerFeatures(markers: PosedMarker[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers.map(({ point, tipOffset, opacity = 1, ...properties }) => ({
      type: 'Feature',
      properties: { ...properties, opacity, offset: [0, -tipOffset / MAP_IMAGE_SCALE] },
      geometry: { type: 'Point', coordinates: toPosition(point) },
    })),
  };
}

async function getTapDistance(marker: PosedMarker, shape: MarkerShape, { map, screenPoint }: MapTap): Promise<number> {
  const [x, y] = await map.getPointInView(toPosition(marker.point));
  const centre = shape === 'pin' ? getPinHead({ x, y }, marker) : { x, y };
  return Math.hypot(centre.x - screenPoint.x, centre.y - screenPoint.y);
}

/** Markers are symbols, because Mapbox's view annotations are misplaced in a right-to-left layout. */
export function MarkerLayer({ id, shape, markers, onPress }: MarkerLayerProps): ReactNode {
  const { ShapeSource, SymbolLayer } = useServices().map;
  const layerId = `${id}-symbols`;
  const posedMarkers = poseMarkers(markers, shape);

  async function pressNearestMarker(features: Feature[], tap: MapTap): Promise<void> {
    const candidates = posedMarkers.filter((marker) => features.some(({ properties }) => properties?.id === marker.id));
    const distances = await Promise.all(candidates.map((marker) => getTapDistance(marker, shape, tap)));
    const nearest = minBy(candidates, (_, index) => distances[index]);
    if (nearest?.id !== undefined) onPress?.(nearest.id);
  }
  useMapTap(onPress && { kind: 'pin', layerIds: [layerId], onTap: pressNearestMarker });

  return (
    <>
      <ShapeSource id={id} shape={createMarkerFeatures(posedMarkers)} />
      <SymbolLayer id={layerId} sourceID={id} style={STYLES[shape]} />
    </>
  );
}
