import type { LevelSpan } from '@darbak/core/api/route';
import { toPosition } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import type { LineLayerStyle } from '@rnmapbox/maps';
import { compact, minBy } from 'es-toolkit';
import type { Feature } from 'geojson';
import { memo, type ReactNode } from 'react';
import type { MapTap } from '@/hooks/map/map-context';
import { useMapTap } from '@/hooks/map/use-map-tap';
import { useColors } from '@/hooks/ui/use-colors';
import { useServices } from '@/hooks/use-services';
import { getLineDistanceM } from '@/lib/map/nearest-line';
import type { MapExpression } from '@/services/map';
import type { ColorName } from '@/tamagui.config';

interface RouteLineProps {
  polyline: string;
  spans: LevelSpan[];
  /** The part of the route, from 0 to 1, that has been driven and is dimmed. */
  travelledFraction?: number;
}

const SOURCE_ID = 'route';
const ALTERNATIVES_LAYER_ID = 'alternative-lines';

function getLineStyle(width: number): LineLayerStyle {
  return {
    lineCap: 'round',
    lineJoin: 'round',
    lineWidth: ['interpolate', ['linear'], ['zoom'], 12, width, 17, width * 2.2],
  };
}

function createLineFeature(polyline: string, index = 0): Feature {
  return {
    type: 'Feature',
    properties: { index },
    geometry: { type: 'LineString', coordinates: decodePolyline(polyline).map(toPosition) },
  };
}

/** A step expression needs at least one stop, and its stops must strictly ascend. */
function getTrafficGradient(spans: LevelSpan[], colors: Record<ColorName, string>): MapExpression {
  const lengthM = spans[spans.length - 1].endM;
  const stops = spans.flatMap(({ endM, level }, index) => {
    const startM = spans[index - 1]?.endM ?? 0;
    return endM > startM ? [startM / lengthM, colors[level]] : [];
  });
  return ['step', ['line-progress'], colors[spans[0].level], ...stops];
}

/** Memoized by hand as a guarantee that a location update never passes the geometry to the map again. */
const RouteSource = memo(function RouteSource({ polyline }: { polyline: string }): ReactNode {
  const { ShapeSource } = useServices().map;
  return <ShapeSource id={SOURCE_ID} shape={createLineFeature(polyline)} lineMetrics />;
});

export function RouteLine({ polyline, spans, travelledFraction = 0 }: RouteLineProps): ReactNode {
  const { LineLayer, labelLayerId } = useServices().map;
  const colors = useColors();
  const lineTrimOffset = [0, travelledFraction];
  // Mapbox trims only lines that have a gradient.
  const casingGradient: MapExpression = ['step', ['line-progress'], colors.banner, 1, colors.banner];
  const styles: Record<string, LineLayerStyle> = {
    travelled: { ...getLineStyle(7), lineColor: colors.textMuted, lineOpacity: 0.35 },
    casing: { ...getLineStyle(9), lineGradient: casingGradient, lineTrimOffset },
    traffic: { ...getLineStyle(5.5), lineGradient: getTrafficGradient(spans, colors), lineTrimOffset },
  };
  return (
    <>
      <RouteSource polyline={polyline} />
      {Object.entries(styles).map(([name, style]) => (
        <LineLayer key={name} id={`route-${name}`} sourceID={SOURCE_ID} belowLayerID={labelLayerId} style={style} />
      ))}
    </>
  );
}

interface AlternativeLinesProps {
  polylines: string[];
  selectedPolyline: string | undefined;
  onPress: (polyline: string) => void;
}

export function AlternativeLines({ polylines, selectedPolyline, onPress }: AlternativeLinesProps): ReactNode {
  const { ShapeSource, LineLayer, labelLayerId } = useServices().map;
  const { accent } = useColors();

  function pressNearestLine(features: Feature[], { point }: MapTap): void {
    // The selected route comes first, so that it wins the tie on a road that it shares with an alternative.
    const candidates = compact([selectedPolyline, ...features.map(({ properties }) => polylines[properties?.index])]);
    const nearest = minBy(candidates, (polyline) => Math.round(getLineDistanceM(polyline, point)));
    if (nearest && nearest !== selectedPolyline) onPress(nearest);
  }
  useMapTap({ kind: 'line', layerIds: [ALTERNATIVES_LAYER_ID], onTap: pressNearestLine });

  return (
    <>
      <ShapeSource
        id="alternatives"
        shape={{ type: 'FeatureCollection', features: polylines.map(createLineFeature) }}
      />
      <LineLayer
        id={ALTERNATIVES_LAYER_ID}
        sourceID="alternatives"
        belowLayerID={labelLayerId}
        style={{ ...getLineStyle(6), lineColor: accent, lineOpacity: 0.4 }}
      />
    </>
  );
}
