import { toPosition, type LatLng } from '@darbak/core/geo';
import type { SymbolLayerStyle } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import { useMapContext } from '@/hooks/map/map-context';
import { useServices } from '@/hooks/use-services';
import { listPinOffsets, type ScreenPoint } from '@/lib/map/pin-layout';
import { THEMES } from '@/tamagui.config';
import { MAP_IMAGE_SCALE } from '../map/map-images';

const SOURCE_ID = 'stops';
const TEXT_SIZE = 13;
/** Further out, stops on different streets would be shifted off their route. */
const MIN_SPREAD_ZOOM = 14;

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
export function StopPins({ stops }: { stops: { point: LatLng; number: number | null }[] }): ReactNode {
  const { ShapeSource, SymbolLayer, textFont } = useServices().map;
  const zoom = Math.max(MIN_SPREAD_ZOOM, useMapContext().integerZoom);
  const offsets = listPinOffsets(
    stops.map(({ point }) => point),
    zoom,
  );
  const features = stops.map(({ point, number }, index): Feature => ({
    type: 'Feature',
    properties: { index, text: String(number ?? '•') },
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
