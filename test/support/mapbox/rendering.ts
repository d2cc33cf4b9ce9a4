import { fromPosition, getDistanceM } from '@darbak/core/geo';
import { createPath, projectOntoPath } from '@darbak/core/path';
import { createExpression } from '@maplibre/maplibre-gl-style-spec';
import { memoize } from 'es-toolkit';
import type { Feature, LineString, Point } from 'geojson';
import { fromScreenPoint, toScreenPoint, type NativeCamera } from './camera';

/** One feature as one layer draws it. */
export interface DrawnFeature {
  layerId: string;
  feature: Feature;
  getStyleValue: (name: string) => any;
}

const PIN_SIZE = { width: 40, height: 48 };

const compileExpression = memoize((expression: unknown[]) => {
  const compiled = createExpression(expression, 'expression');
  if (compiled.result === 'error') throw new Error(`Invalid map expression: ${compiled.value[0].message}`);
  return compiled.value;
});

export function evaluateExpression(value: unknown, zoom: number, feature: Feature, featureState = {}) {
  if (!Array.isArray(value) || typeof value[0] !== 'string') return value;
  return compileExpression(value).evaluateWithoutErrorHandling({ zoom }, feature as never, featureState);
}

export function getPinCentre(camera: NativeCamera, { feature, getStyleValue }: DrawnFeature) {
  const { x, y } = toScreenPoint(camera, fromPosition((feature.geometry as Point).coordinates));
  const [offsetX, offsetY] = getStyleValue('iconOffset') ?? [0, 0];
  const scale = getStyleValue('iconSize');
  const anchorY = getStyleValue('iconAnchor') === 'bottom' ? PIN_SIZE.height / 2 : 0;
  return { x: x + offsetX * scale, y: y + offsetY * scale - anchorY };
}

export function isInQueryRect(camera: NativeCamera, drawn: DrawnFeature, [top, left, bottom, right]: number[]) {
  const rectCentre = { x: (left + right) / 2, y: (top + bottom) / 2 };
  if (drawn.feature.geometry.type === 'Point') {
    const { x, y } = getPinCentre(camera, drawn);
    return (
      Math.abs(x - rectCentre.x) <= (PIN_SIZE.width + right - left) / 2 &&
      Math.abs(y - rectCentre.y) <= (PIN_SIZE.height + bottom - top) / 2
    );
  }
  const path = createPath((drawn.feature.geometry as LineString).coordinates.map(fromPosition));
  const point = fromScreenPoint(camera, rectCentre);
  const radiusM = getDistanceM(point, fromScreenPoint(camera, { ...rectCentre, x: right }));
  return projectOntoPath(path, point).distanceM <= radiusM;
}
