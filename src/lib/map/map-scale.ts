import { getMetresPerLngDegree } from '@darbak/core/geo';

const TILE_SIZE = 512;

export function getMetresPerPoint(zoom: number, lat: number): number {
  return (360 * getMetresPerLngDegree(lat)) / (TILE_SIZE * 2 ** zoom);
}
