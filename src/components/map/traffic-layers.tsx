import type { TrafficLevel } from '@darbak/core/traffic-level';
import type { LineLayerStyle } from '@rnmapbox/maps';
import { isEqual } from 'es-toolkit';
import type { Feature, FeatureCollection } from 'geojson';
import { memo, type ReactNode } from 'react';
import type { MapTap } from '@/hooks/map/map-context';
import { useMapTap } from '@/hooks/map/use-map-tap';
import { getLevelStateKey, useTrafficPaint } from '@/hooks/map/use-traffic-paint';
import { useColors } from '@/hooks/ui/use-colors';
import { useServices } from '@/hooks/use-services';
import { findNearestSegment } from '@/lib/map/nearest-line';
import { listLevelIndexes } from '@/lib/map/traffic-paint';
import type { MapExpression } from '@/services/map';
import type { CityTraffic } from '@/store/map/traffic-query';
import { createIndexFilter, createLevelColor, IS_VISIBLE, LINE_STYLES } from './traffic-style';

interface TrafficLayersProps {
  data: CityTraffic | undefined;
  /** Draws hollow grey outlines instead of colours. */
  isUnknown: boolean;
  selectedIndex: number | null;
  onSegmentPress: (index: number) => void;
}

interface TrafficLayerProps {
  name: string;
  filter: MapExpression;
  line: keyof typeof LINE_STYLES;
  color: LineLayerStyle['lineColor'];
}

const SOURCE_ID = 'traffic';
const NO_FEATURES: FeatureCollection = { type: 'FeatureCollection', features: [] };
/** A closed road is drawn at every zoom, also where its rank has no casing. */
const TAPPABLE_LAYER_IDS = ['traffic-casing', 'traffic-grey'];

/** Memoized by hand as a guarantee: each render of `ShapeSource` serializes the whole city's geometry. */
const TrafficSource = memo(function TrafficSource({ features }: { features: FeatureCollection }): ReactNode {
  const { ShapeSource } = useServices().map;
  return <ShapeSource id={SOURCE_ID} shape={features} />;
});

/** Compared by value, because each render of `LineLayer` converts its whole style. */
const TrafficLayer = memo(function TrafficLayer({ name, filter, line, color }: TrafficLayerProps): ReactNode {
  const { LineLayer, labelLayerId } = useServices().map;
  const style = { ...LINE_STYLES[line], lineColor: color };
  return (
    <LineLayer id={`traffic-${name}`} sourceID={SOURCE_ID} belowLayerID={labelLayerId} filter={filter} style={style} />
  );
}, isEqual);

/**
 * Every road is drawn green first, and the snapshot's orange and red cover it. A feature state recolours its segment in
 * all three layers, so an ordinary refresh changes no layer.
 */
export function TrafficLayers({ data, isUnknown, selectedIndex, onSegmentPress }: TrafficLayersProps): ReactNode {
  const colors = useColors();
  const { snapshot, levels } = useTrafficPaint(SOURCE_ID, data);
  const isClosed = createIndexFilter(isUnknown ? [] : listLevelIndexes(levels, 'grey'));

  function getColor(level: TrafficLevel): LineLayerStyle['lineColor'] {
    return isUnknown ? colors.surface : createLevelColor(getLevelStateKey(snapshot), level, colors);
  }

  async function pressNearestSegment(features: Feature[], { map, point }: MapTap): Promise<void> {
    const indexes = features.map(({ properties }) => properties?.index);
    const zoom = await map.getZoom();
    const index = data && findNearestSegment(data.geometry, indexes, point, zoom);
    if (index !== undefined) onSegmentPress(index);
  }
  useMapTap({ kind: 'line', layerIds: TAPPABLE_LAYER_IDS, onTap: pressNearestSegment });

  return (
    <>
      <TrafficSource features={data?.features ?? NO_FEATURES} />
      <TrafficLayer
        name="selection"
        filter={['==', ['get', 'index'], selectedIndex ?? -1]}
        line="selection"
        color={colors.accent}
      />
      <TrafficLayer name="casing" filter={IS_VISIBLE} line="casing" color={isUnknown ? colors.grey : colors.surface} />
      <TrafficLayer name="green" filter={IS_VISIBLE} line="base" color={getColor('green')} />
      {(['orange', 'red'] as const).map((level) => (
        <TrafficLayer
          key={level}
          name={level}
          filter={['all', IS_VISIBLE, createIndexFilter(snapshot[level])]}
          line="cover"
          color={getColor(level)}
        />
      ))}
      <TrafficLayer name="grey" filter={isClosed} line="casing" color={colors.grey} />
      <TrafficLayer name="dashes" filter={isClosed} line="dashes" color={colors.surface} />
    </>
  );
}
