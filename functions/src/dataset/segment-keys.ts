import {
  getBoundsAround,
  getDistanceM,
  getTurnAngleDeg,
  movePoint,
  projectOntoSegment,
  type LatLng,
} from '@darbak/core/geo';
import { minBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { SegmentKeys } from './segment-table';

export const NO_MATCH = -1;

/** A road that an import splits at other points moves its midpoints by up to half of a segment. */
const MAX_SHIFT_ALONG_M = 250;
/** Less than the distance from a carriageway to its service road. */
const MAX_SHIFT_ACROSS_M = 10;
const MAX_ROTATION_DEG = 20;

function getMidpoint({ lat, lng }: SegmentKeys, index: number): LatLng {
  return { lat: lat[index], lng: lng[index] };
}

/** Returns for each of `keys` the index of the nearest of `oldKeys` on the same carriageway, or `NO_MATCH`. */
export function matchSegmentKeys(keys: SegmentKeys, oldKeys: SegmentKeys): Int32Array {
  const spatialIndex = new Flatbush(oldKeys.lat.length);
  oldKeys.lat.forEach((lat, oldIndex) => spatialIndex.add(oldKeys.lng[oldIndex], lat));
  spatialIndex.finish();

  return Int32Array.from(keys.bearingDeg, (bearingDeg, index) => {
    const midpoint = getMidpoint(keys, index);
    const start = movePoint(midpoint, bearingDeg, -MAX_SHIFT_ALONG_M);
    const end = movePoint(midpoint, bearingDeg, MAX_SHIFT_ALONG_M);
    const isSameCarriageway = (oldIndex: number): boolean =>
      Math.abs(getTurnAngleDeg(bearingDeg, oldKeys.bearingDeg[oldIndex])) <= MAX_ROTATION_DEG &&
      projectOntoSegment(getMidpoint(oldKeys, oldIndex), start, end).distanceM <= MAX_SHIFT_ACROSS_M;
    const { west, south, east, north } = getBoundsAround(midpoint, MAX_SHIFT_ALONG_M);
    const candidates = spatialIndex.search(west, south, east, north, isSameCarriageway);
    return minBy(candidates, (oldIndex) => getDistanceM(midpoint, getMidpoint(oldKeys, oldIndex))) ?? NO_MATCH;
  });
}
