import type { Route } from '@darbak/core/api/route';
import { toPosition } from '@darbak/core/geo';
import type { SymbolLayerStyle } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import { useMapTap } from '@/hooks/map/use-map-tap';
import { useServices } from '@/hooks/use-services';
import { listLabelPoints } from '@/lib/route/label-points';
import { THEMES } from '@/tamagui.config';
import { MAP_IMAGE_SCALE } from '../map/map-images';
import { formatRouteMinutes } from './route-options';

interface RouteLabelsProps {
  routes: Route[];
  selected: Route;
  onPress: (polyline: string) => void;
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

export function RouteLabels({ routes, selected, onPress }: RouteLabelsProps): ReactNode {
  const { ShapeSource, SymbolLayer, textFont } = useServices().map;
  const points = listLabelPoints(routes.map(({ polyline }) => polyline));
  const features = routes.map((route, index): Feature => ({
    type: 'Feature',
    properties: { index, text: formatRouteMinutes(route), isSelected: route === selected },
    geometry: { type: 'Point', coordinates: toPosition(points[index]) },
  }));
  useMapTap({
    kind: 'pin',
    layerIds: [LAYER_ID],
    onTap: ([{ properties }]) => onPress((routes[properties?.index] ?? selected).polyline),
  });

  return (
    <>
      <ShapeSource id={SOURCE_ID} shape={{ type: 'FeatureCollection', features }} />
      <SymbolLayer id={LAYER_ID} sourceID={SOURCE_ID} style={{ ...STYLE, textFont }} />
    </>
  );
}
