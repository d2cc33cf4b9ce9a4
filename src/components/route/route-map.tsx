import type { Route } from '@darbak/core/api/route';
import { getBounds, toPosition, type LatLng } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { View } from '@tamagui/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { CameraHandle } from '@/services/map';
import { BaseMap } from '../map/base-map';
import { MarkerLayer } from '../map/marker-layer';
import { ReportPins } from '../reports/report-pins';
import { AlternativeLines, RouteLine } from './route-line';

interface RouteMapProps {
  origin: LatLng;
  destination: LatLng;
  routes: Route[];
  selected: Route | undefined;
  /** The height of what covers the top of the map. */
  topInset: number;
  onSelect: (polyline: string) => void;
}

const PADDING = 48;

export function RouteMap({ origin, destination, routes, selected, topInset, onSelect }: RouteMapProps): ReactNode {
  const cameraRef = useRef<CameraHandle>(null);
  const [height, setHeight] = useState(0);
  const { west, south, east, north } = getBounds([
    origin,
    destination,
    ...routes.flatMap(({ polyline }) => decodePolyline(polyline)),
  ]);

  useEffect(() => {
    if (height < topInset + 2.5 * PADDING) return;
    cameraRef.current?.setCamera({
      bounds: { ne: [east, north], sw: [west, south] },
      padding: { paddingTop: topInset + PADDING, paddingBottom: PADDING, paddingLeft: PADDING, paddingRight: PADDING },
      animationDuration: 400,
    });
  }, [west, south, east, north, height, topInset]);

  return (
    <View flex={1} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <BaseMap cameraRef={cameraRef} initialCamera={{ centerCoordinate: toPosition(destination), zoomLevel: 12 }}>
        <AlternativeLines
          polylines={routes.filter((route) => route !== selected).map(({ polyline }) => polyline)}
          selectedPolyline={selected?.polyline}
          onPress={onSelect}
        />
        {selected && <RouteLine polyline={selected.polyline} spans={selected.spans} />}
        <ReportPins />
        <MarkerLayer id="origin" shape="disc" markers={[{ point: origin, image: 'origin' }]} />
        <MarkerLayer id="destination" shape="pin" markers={[{ point: destination, image: 'destination' }]} />
      </BaseMap>
    </View>
  );
}
