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
import { createTrafficFeatures } from '@/lib/map/traffic-features';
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
const SIDE_STREET_RANK = 2;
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

/** Side streets have no traffic line, so a closed one has a source of its own. */
const ClosedStreets = memo(function ClosedStreets({ polylines }: { polylines: string[] }): ReactNode {
  const { ShapeSource, LineLayer, labelLayerId } = useServices().map;
  const colors = useColors();
  const layer = { sourceID: 'closed-streets', belowLayerID: labelLayerId };
  return (
    <>
      <ShapeSource
        id={layer.sourceID}
        shape={createTrafficFeatures({ polylines, ranks: polylines.map(() => SIDE_STREET_RANK) })}
      />
      <LineLayer {...layer} id="closed-streets-grey" style={{ ...LINE_STYLES.casing, lineColor: colors.grey }} />
      <LineLayer {...layer} id="closed-streets-dashes" style={{ ...LINE_STYLES.dashes, lineColor: colors.surface }} />
    </>
  );
}, isEqual);

/**
 * Every road is drawn green first, and the snapshot's orange and red cover it. A feature state recolours its segment in
 * all three layers, so an ordinary refresh changes no layer. Unknown traffic is covered and not recoloured, because two
 * short filters are cheaper to send than four styles.
 */
export function TrafficLayers({ data, isUnknown, selectedIndex, onSegmentPress }: TrafficLayersProps): ReactNode {
  const colors = useColors();
  const { snapshot, levels } = useTrafficPaint(SOURCE_ID, data);
  const stateKey = getLevelStateKey(snapshot);
  const isClosed = createIndexFilter(isUnknown ? [] : listLevelIndexes(levels, 'grey'));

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
      <TrafficLayer name="casing" filter={IS_VISIBLE} line="casing" color={colors.surface} />
      <TrafficLayer name="green" filter={IS_VISIBLE} line="base" color={createLevelColor(stateKey, 'green', colors)} />
      {(['orange', 'red'] as const).map((level) => (
        <TrafficLayer
          key={level}
          name={level}
          filter={['all', IS_VISIBLE, createIndexFilter(snapshot[level])]}
          line="cover"
          color={createLevelColor(stateKey, level, colors)}
        />
      ))}
      <TrafficLayer name="grey" filter={isUnknown ? IS_VISIBLE : isClosed} line="casing" color={colors.grey} />
      <TrafficLayer name="dashes" filter={isClosed} line="dashes" color={colors.surface} />
      <TrafficLayer
        name="unknown"
        filter={isUnknown ? IS_VISIBLE : createIndexFilter([])}
        line="base"
        color={colors.surface}
      />
      <ClosedStreets polylines={(!isUnknown && data?.traffic.closedStreets) || []} />
    </>
  );
}
