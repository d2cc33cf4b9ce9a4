import type { LineLayerStyle } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { memo, type ReactNode } from 'react';
import { useColors } from '@/hooks/ui/use-colors';
import { useServices } from '@/hooks/use-services';
import { groupSegmentsByLevel } from '@/lib/map/traffic-features';
import type { MapExpression } from '@/services/map';
import type { CityTraffic } from '@/store/map/traffic-query';

interface TrafficLayersProps {
  data: CityTraffic | undefined;
  /** Draws hollow grey outlines instead of colours. */
  isUnknown: boolean;
  selectedIndex: number | null;
  /** Must keep its identity between renders. */
  onSegmentPress: (index: number) => void;
}

const SOURCE_ID = 'traffic';
const NO_FEATURES: FeatureCollection = { type: 'FeatureCollection', features: [] };
const HITBOX = { width: 14, height: 14 };

/** Lesser roads appear as the user zooms in. */
const IS_VISIBLE: MapExpression = ['>=', ['zoom'], ['match', ['get', 'rank'], 0, 0, 1, 10, 2, 11, 13]];
const RANK_SCALE: MapExpression = ['match', ['get', 'rank'], 0, 1, 1, 0.8, 0.62];

function getLineWidth(extraWidth: number): MapExpression {
  const getWidth = (width: number): MapExpression => ['+', extraWidth, ['*', width, RANK_SCALE]];
  return ['interpolate', ['linear'], ['zoom'], 9, getWidth(1.3), 12, getWidth(3), 17, getWidth(9)];
}

/** Each direction is shifted to its own right, so that both stay visible when the map is zoomed out. */
const LINE_STYLE: LineLayerStyle = {
  lineCap: 'round',
  lineJoin: 'round',
  lineWidth: getLineWidth(0),
  lineOffset: [
    'interpolate',
    ['linear'],
    ['zoom'],
    9,
    ['*', 0.7, RANK_SCALE],
    12,
    ['*', 1.6, RANK_SCALE],
    17,
    ['*', 4.6, RANK_SCALE],
  ],
};
const CASING_WIDTH = getLineWidth(1.6);
const SELECTION_WIDTH = getLineWidth(10);
/** A little wider than the green beneath, which would otherwise tint the antialiased edge. */
const COVER_WIDTH = getLineWidth(0.4);

function createIndexFilter(indexes: number[]): MapExpression {
  return indexes.length > 0 ? ['match', ['get', 'index'], indexes, true, false] : ['<', ['get', 'index'], 0];
}

/** Memoized by hand as a guarantee: each render of `ShapeSource` serializes the whole city's geometry. */
const TrafficSource = memo(function TrafficSource(
  props: Pick<TrafficLayersProps, 'onSegmentPress'> & { features: FeatureCollection },
): ReactNode {
  const { ShapeSource } = useServices().map;
  return (
    <ShapeSource
      id={SOURCE_ID}
      shape={props.features}
      hitbox={HITBOX}
      onPress={({ features }) => props.onSegmentPress(features[0].properties?.index)}
    />
  );
});

/** A refresh changes only the layers' filters. Every road is drawn green first, and the other levels cover it. */
export function TrafficLayers({ data, isUnknown, selectedIndex, onSegmentPress }: TrafficLayersProps): ReactNode {
  const { LineLayer, labelLayerId } = useServices().map;
  const colors = useColors();
  const {
    orange = [],
    red = [],
    grey = [],
  } = data && !isUnknown ? groupSegmentsByLevel(data.traffic, data.geometry) : {};
  const isClosed = createIndexFilter(grey);

  const layers: [name: string, filter: MapExpression, style: LineLayerStyle][] = [
    [
      'selection',
      ['==', ['get', 'index'], selectedIndex ?? -1],
      { lineColor: colors.accent, lineWidth: SELECTION_WIDTH },
    ],
    ['casing', IS_VISIBLE, { lineColor: isUnknown ? colors.grey : colors.surface, lineWidth: CASING_WIDTH }],
    ['green', IS_VISIBLE, { lineColor: isUnknown ? colors.surface : colors.green }],
    ['orange', ['all', IS_VISIBLE, createIndexFilter(orange)], { lineColor: colors.orange, lineWidth: COVER_WIDTH }],
    ['red', ['all', IS_VISIBLE, createIndexFilter(red)], { lineColor: colors.red, lineWidth: COVER_WIDTH }],
    ['grey', isClosed, { lineColor: colors.grey, lineWidth: CASING_WIDTH }],
    ['dashes', isClosed, { lineColor: colors.surface, lineWidth: 1.5, lineCap: 'butt', lineDasharray: [2, 2] }],
  ];
  return (
    <>
      <TrafficSource features={data?.features ?? NO_FEATURES} onSegmentPress={onSegmentPress} />
      {layers.map(([name, filter, style]) => (
        <LineLayer
          key={name}
          id={`traffic-${name}`}
          sourceID={SOURCE_ID}
          belowLayerID={labelLayerId}
          filter={filter}
          style={{ ...LINE_STYLE, ...style }}
        />
      ))}
    </>
  );
}
