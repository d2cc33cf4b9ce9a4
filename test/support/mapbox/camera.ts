import { fromPosition, interpolatePoint, type LatLng } from '@darbak/core/geo';

export interface NativeCamera {
  centre: LatLng;
  zoom: number;
}

export const VIEW_SIZE = { width: 390, height: 844 };
const TILE_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

const getMercatorY = (lat: number) => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
const getPointsPerDegree = (zoom: number) => (TILE_SIZE * 2 ** zoom) / 360;

/** Projects with north up and no pitch. */
export function toScreenPoint({ centre, zoom }: NativeCamera, { lat, lng }: LatLng) {
  return {
    x: VIEW_SIZE.width / 2 + (lng - centre.lng) * getPointsPerDegree(zoom),
    y: VIEW_SIZE.height / 2 - (getMercatorY(lat) - getMercatorY(centre.lat)) * getPointsPerDegree(zoom),
  };
}

export function fromScreenPoint({ centre, zoom }: NativeCamera, { x, y }: { x: number; y: number }): LatLng {
  const mercatorY = getMercatorY(centre.lat) - (y - VIEW_SIZE.height / 2) / getPointsPerDegree(zoom);
  return {
    lat: Math.atan(Math.sinh(mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    lng: centre.lng + (x - VIEW_SIZE.width / 2) / getPointsPerDegree(zoom),
  };
}

/** Applies a stop in the form that `Camera` passes to native code. Bounds set the centre and keep the zoom. */
export function applyNativeStop(camera: NativeCamera, { bounds, centerCoordinate, zoom }: any): NativeCamera {
  let { centre } = camera;
  if (centerCoordinate) centre = fromPosition(JSON.parse(centerCoordinate).geometry.coordinates);
  if (bounds) {
    const [first, second] = JSON.parse(bounds).features.map(({ geometry }: any) => fromPosition(geometry.coordinates));
    centre = interpolatePoint(first, second, 0.5);
  }
  return { centre, zoom: zoom ?? camera.zoom };
}
