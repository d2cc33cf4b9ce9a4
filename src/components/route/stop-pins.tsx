import { toPosition } from '@darbak/core/geo';
import type { SymbolLayerStyle } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import { useMapContext } from '@/hooks/map/map-context';
import { useServices } from '@/hooks/use-services';
import { listPinOffsets, type ScreenPoint } from '@/lib/map/pin-layout';
import { mergeStopMarkers, type NumberedPoint } from '@/lib/route/stop-markers';
import { THEMES } from '@/tamagui.config';
import { MAP_IMAGE_SCALE } from '../map/map-images';

const SOURCE_ID = 'stops';
const TEXT_SIZE = 13;
/** From this zoom, overlapping pins stand side by side. Further out, that would move them to another district. */
const MIN_SPREAD_ZOOM = 14;
/** Covers the pins that overlap at `MIN_SPREAD_ZOOM`, so that none is shifted further out. */
const MERGE_RADIUS_M = 100;

function getPinStyle({ x, y }: ScreenPoint, textFont: string[]): SymbolLayerStyle {
  return {
    iconImage: 'stop',
    iconSize: MAP_IMAGE_SCALE,
    iconOffset: [x / MAP_IMAGE_SCALE, y / MAP_IMAGE_SCALE],
    iconAllowOverlap: true,
    textField: ['get', 'text'],
    textFont,
    textSize: TEXT_SIZE,
    textColor: THEMES.light.onAccent,
    textOffset: [x / TEXT_SIZE, y / TEXT_SIZE],
    textAllowOverlap: true,
  };
}

/** Each pin has its own layer, because one layer draws all of its numbers above all of its images. */
export function StopPins({ stops }: { stops: NumberedPoint[] }): ReactNode {
  const { ShapeSource, SymbolLayer, textFont } = useServices().map;
  const { integerZoom } = useMapContext();
  const markers = mergeStopMarkers(stops, integerZoom < MIN_SPREAD_ZOOM ? MERGE_RADIUS_M : 0);
  const offsets = listPinOffsets(
    markers.map(({ point }) => point),
    Math.max(MIN_SPREAD_ZOOM, integerZoom),
  );
  const features = markers.map(({ point, text }, index): Feature => ({
    type: 'Feature',
    properties: { index, text },
    geometry: { type: 'Point', coordinates: toPosition(point) },
  }));

  return (
    <>
      <ShapeSource id={SOURCE_ID} shape={{ type: 'FeatureCollection', features }} />
      {offsets.map((offset, index) => (
        <SymbolLayer
          key={index}
          id={`stop-${index + 1}`}
          sourceID={SOURCE_ID}
          filter={['==', ['get', 'index'], index]}
          style={getPinStyle(offset, textFont)}
        />
      ))}
    </>
  );
}
