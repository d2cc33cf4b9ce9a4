import type { Route } from '@darbak/core/api/route';
import { areConnected } from '@darbak/core/cities';
import { getBounds, toPosition, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { View } from '@tamagui/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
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
  /** The height of what covers the top of the map. */
  topInset: number;
}

const PADDING = 48;
const MIN_FRAME_HEIGHT = 24;
const CITY_ZOOM = 12;
const NO_ROUTES: Route[] = [];

/** Leaves out the places that no road leads to. With no others, it frames them without `origin`. */
function listFramedPoints(origin: LatLng, places: LatLng[]): LatLng[] {
  const connected = places.filter((place) => areConnected(origin, place));
  return connected.length > 0 ? [origin, ...connected] : places;
}

export function RouteMap({ preview, topInset }: RouteMapProps): ReactNode {
  const cameraRef = useRef<CameraHandle>(null);
  const [height, setHeight] = useState(0);
  const { origin, draft, trip } = preview;
  const routes = preview.trip ? preview.plan.routes : NO_ROUTES;
  const { destination, finalStop } = trip ?? draft;
  const waypoints = listWaypoints(trip ?? draft);
  const stops = waypoints.filter(({ isStop }) => isStop);
  const routePoints = routes.flatMap(({ polyline }) => decodePolyline(polyline));
  const places = waypoints.map(({ place }) => place);
  const { west, south, east, north } = getBounds([...listFramedPoints(origin.place, places), ...routePoints]);

  useEffect(() => {
    if (height < topInset + 2 * PADDING + MIN_FRAME_HEIGHT) return;
    const isPoint = west === east && south === north;
    cameraRef.current?.setCamera({
      ...(isPoint
        ? { centerCoordinate: [west, south], zoomLevel: CITY_ZOOM }
        : { bounds: { ne: [east, north], sw: [west, south] } }),
      padding: { paddingTop: topInset + PADDING, paddingBottom: PADDING, paddingLeft: PADDING, paddingRight: PADDING },
      animationDuration: 400,
    });
  }, [west, south, east, north, height, topInset]);

  return (
    <View flex={1} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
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
        <ReportPins />
        <MarkerLayer id="origin" shape="disc" markers={[{ point: origin.place, image: 'origin' }]} />
        <MarkerLayer
          id="destination"
          shape="pin"
          markers={finalStop ? [] : [{ point: destination, image: 'destination' }]}
        />
        <StopPins stops={stops.map(({ place }, index) => ({ point: getRoutingPoint(place), number: index + 1 }))} />
        {/* The only route of a trip with stops has no label, which would cover a pin. */}
        {trip && (stops.length === 0 || routes.length > 1) && (
          <RouteLabels routes={routes} selected={trip.route} onPress={chooseRoute} />
        )}
      </BaseMap>
    </View>
  );
}
