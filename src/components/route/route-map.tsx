import type { Route } from '@darbak/core/api/route';
import { areConnected } from '@darbak/core/cities';
import { getBounds, toPosition, type LatLng } from '@darbak/core/geo';
import { createPath, projectOntoPath } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { View } from '@tamagui/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { getFramedMetresPerPoint } from '@/lib/route/label-points';
import { listWaypoints } from '@/lib/route/waypoints';
import type { CameraHandle } from '@/services/map';
import { chooseRoute } from '@/store/route/use-trip-draft';
import { BaseMap } from '../map/base-map';
import { MarkerLayer } from '../map/marker-layer';
import { ReportPins } from '../reports/report-pins';
import { RouteLabels } from './route-labels';
import { AlternativeLines, RouteLine } from './route-line';
import { StopPins } from './stop-pins';

interface RouteMapProps {
  preview: RoutePreview;
  /** The heights of what covers the top and the bottom of the map. */
  topInset: number;
  bottomInset: number;
}

/** The top padding has room for the destination's pin. */
const PADDING = { top: 44, bottom: 8, side: 36 };
const MIN_FRAME_HEIGHT = 40;
/** A report farther than this from every route has no pin, which would only cover the routes. */
const MAX_REPORT_DISTANCE_M = 100;
const CITY_ZOOM = 12;
const NO_ROUTES: Route[] = [];

/** Leaves out the places that no road leads to. With no others, it frames them without `origin`. */
function listFramedPoints(origin: LatLng, places: LatLng[]): LatLng[] {
  const connected = places.filter((place) => areConnected(origin, place));
  return connected.length > 0 ? [origin, ...connected] : places;
}

export function RouteMap({ preview, topInset, bottomInset }: RouteMapProps): ReactNode {
  const cameraRef = useRef<CameraHandle>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { origin, draft, trip } = preview;
  const routes = preview.trip ? preview.plan.routes : NO_ROUTES;
  const { destination, finalStop } = trip ?? draft;
  const waypoints = listWaypoints(trip ?? draft);
  const stops = waypoints.filter(({ isStop }) => isStop);
  const lines = routes.map(({ polyline }) => decodePolyline(polyline));
  const paths = lines.map(createPath);
  const isOnRoute = (point: LatLng): boolean =>
    paths.some((path) => projectOntoPath(path, point).distanceM <= MAX_REPORT_DISTANCE_M);
  const places = waypoints.map(({ place }) => place);
  const bounds = getBounds([...listFramedPoints(origin.place, places), ...lines.flat()]);
  const { west, south, east, north } = bounds;
  const paddingTop = topInset + PADDING.top;
  const paddingBottom = bottomInset + PADDING.bottom;
  const frame = { width: size.width - 2 * PADDING.side, height: size.height - paddingTop - paddingBottom };

  useEffect(() => {
    if (frame.height < MIN_FRAME_HEIGHT) return;
    const isPoint = west === east && south === north;
    cameraRef.current?.setCamera({
      ...(isPoint
        ? { centerCoordinate: [west, south], zoomLevel: CITY_ZOOM }
        : { bounds: { ne: [east, north], sw: [west, south] } }),
      padding: { paddingTop, paddingBottom, paddingLeft: PADDING.side, paddingRight: PADDING.side },
      animationDuration: 400,
    });
  }, [west, south, east, north, frame.height, paddingTop, paddingBottom]);

  return (
    <View flex={1} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <BaseMap
        cameraRef={cameraRef}
        initialCamera={{ centerCoordinate: toPosition(destination), zoomLevel: CITY_ZOOM }}
      >
        <AlternativeLines
          polylines={routes.filter((route) => route !== trip?.route).map(({ polyline }) => polyline)}
          selectedPolyline={trip?.route.polyline}
          onPress={chooseRoute}
        />
        {trip && <RouteLine polyline={trip.route.polyline} spans={trip.route.spans} />}
        <ReportPins isShown={isOnRoute} />
        <RouteLabels preview={preview} framedMetresPerPoint={getFramedMetresPerPoint(bounds, frame)} />
        <MarkerLayer id="origin" shape="disc" markers={[{ point: origin.place, image: 'origin' }]} />
        <MarkerLayer
          id="destination"
          shape="pin"
          markers={finalStop ? [] : [{ point: destination, image: 'destination' }]}
        />
        <StopPins stops={stops.map(({ place }, index) => ({ point: getRoutingPoint(place), number: index + 1 }))} />
      </BaseMap>
    </View>
  );
}
