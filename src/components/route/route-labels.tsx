import { movePoint, toPosition } from '@darbak/core/geo';
import type { SymbolLayerStyle } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import { useMapContext } from '@/hooks/map/map-context';
import { useMapTap } from '@/hooks/map/use-map-tap';
import type { FoundPreview, RoutePreview } from '@/hooks/route/use-route-preview';
import { useServices } from '@/hooks/use-services';
import { getMetresPerPoint } from '@/lib/map/map-scale';
import { PIN_HEAD_HEIGHT } from '@/lib/map/pin-layout';
import { listLabelPoints } from '@/lib/route/label-points';
import { chooseRoute } from '@/store/route/use-trip-draft';
import { THEMES } from '@/tamagui.config';
import { MAP_IMAGE_SCALE } from '../map/map-images';
import { formatRouteMinutes } from './route-options';

interface RouteLabelsProps {
  preview: RoutePreview;
  /** The scale at which the map frames the routes. */
  framedMetresPerPoint: number;
}

const SOURCE_ID = 'route-labels';
const LAYER_ID = 'route-label-symbols';

/** The images are the same in both themes, so the text is too. */
const STYLE: SymbolLayerStyle = {
  iconImage: ['case', ['get', 'isSelected'], 'labelSelected', 'label'],
  iconSize: MAP_IMAGE_SCALE,
  iconPadding: 0,
  textField: ['get', 'text'],
  textSize: 13,
  textColor: ['case', ['get', 'isSelected'], THEMES.light.onAccent, THEMES.light.text],
  // Zoomed far out, the map hides a label that would cover one with a lower key.
  symbolSortKey: ['case', ['get', 'isSelected'], 0, 1],
};

function listLabelFeatures({ plan: { routes }, trip, correction }: FoundPreview, metresPerPoint: number): Feature[] {
  const { origin, stops, destination } = trip;
  const pinHead = movePoint(destination, 0, PIN_HEAD_HEIGHT * metresPerPoint);
  const markers = [origin.place, ...stops.map(({ place }) => place), destination, pinHead];
  const points = listLabelPoints(
    routes.map(({ polyline }) => polyline),
    markers,
    metresPerPoint,
  );
  return routes.flatMap((route, index): Feature[] => {
    const point = points[index];
    const properties = { index, text: formatRouteMinutes(route, correction), isSelected: route === trip.route };
    return point ? [{ type: 'Feature', properties, geometry: { type: 'Point', coordinates: toPosition(point) } }] : [];
  });
}

/** A single route has no label, because the headline gives its minutes. */
export function RouteLabels({ preview, framedMetresPerPoint }: RouteLabelsProps): ReactNode {
  const { ShapeSource, SymbolLayer, textFont } = useServices().map;
  const zoomedMetresPerPoint = getMetresPerPoint(useMapContext().integerZoom, preview.origin.place.lat);
  const routes = preview.trip ? preview.plan.routes : [];
  const metresPerPoint = Math.min(framedMetresPerPoint, zoomedMetresPerPoint);
  const features = preview.trip && routes.length > 1 ? listLabelFeatures(preview, metresPerPoint) : [];
  useMapTap({
    kind: 'pin',
    layerIds: [LAYER_ID],
    onTap: ([{ properties }]) => {
      const route = routes.at(properties?.index);
      if (route) chooseRoute(route.polyline);
    },
  });

  return (
    <>
      <ShapeSource id={SOURCE_ID} shape={{ type: 'FeatureCollection', features }} />
      <SymbolLayer id={LAYER_ID} sourceID={SOURCE_ID} style={{ ...STYLE, textFont }} />
    </>
  );
}
