import { TRAFFIC_LEVELS, type TrafficLevel } from '@darbak/core/traffic-level';
import type { LineLayerStyle } from '@rnmapbox/maps';
import { LINE_OFFSET_STOPS, RANK_SCALES } from '@/lib/map/line-offset';
import type { MapExpression } from '@/services/map';

/** Lesser roads appear as the user zooms in. */
export const IS_VISIBLE: MapExpression = ['>=', ['zoom'], ['match', ['get', 'rank'], 0, 0, 1, 10, 2, 11, 13]];
const RANK_SCALE: MapExpression = ['match', ['get', 'rank'], 0, RANK_SCALES[0], 1, RANK_SCALES[1], RANK_SCALES[2]];
const LINE_OFFSET: MapExpression = [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...LINE_OFFSET_STOPS.flatMap(({ zoom, offset }): [number, MapExpression] => [zoom, ['*', offset, RANK_SCALE]]),
];

function createLineStyle(extraWidth: number): LineLayerStyle {
  const getWidth = (width: number): MapExpression => ['+', extraWidth, ['*', width, RANK_SCALE]];
  return {
    lineCap: 'round',
    lineJoin: 'round',
    lineOffset: LINE_OFFSET,
    lineWidth: ['interpolate', ['linear'], ['zoom'], 9, getWidth(1.3), 12, getWidth(3), 17, getWidth(9)],
  };
}

export const LINE_STYLES = {
  selection: createLineStyle(10),
  casing: createLineStyle(1.6),
  base: createLineStyle(0),
  /** A little wider than the green beneath, which would otherwise tint the antialiased edge. */
  cover: createLineStyle(0.4),
  dashes: { lineOffset: LINE_OFFSET, lineWidth: 1.5, lineDasharray: [2, 2] },
};

export function createIndexFilter(indexes: number[]): MapExpression {
  return indexes.length > 0 ? ['match', ['get', 'index'], indexes, true, false] : ['<', ['get', 'index'], 0];
}

/** Returns the colour of the level in the feature state `stateKey`, or of `defaultLevel` for a feature without one. */
export function createLevelColor(
  stateKey: string,
  defaultLevel: TrafficLevel,
  colors: Record<TrafficLevel, string>,
): MapExpression {
  const cases = TRAFFIC_LEVELS.flatMap((level) => [level, colors[level]]);
  return ['match', ['to-string', ['feature-state', stateKey]], ...cases, colors[defaultLevel]];
}
