import type { TrafficGeometry } from '@darbak/core/api/traffic';
import { getBearingDeg, movePoint, projectOntoSegment, type LatLng } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { minBy, windowed } from 'es-toolkit';
import { getLineOffsetM } from './line-offset';

/** Returns the distance from `point` to `polyline` after shifting the line `offsetM` to its right. */
export function getLineDistanceM(polyline: string, point: LatLng, offsetM = 0): number {
  const distancesM = windowed(decodePolyline(polyline), 2).map(([start, end]) => {
    const shiftedPoint = movePoint(point, getBearingDeg(start, end) - 90, offsetM);
    return projectOntoSegment(shiftedPoint, start, end).distanceM;
  });
  return Math.min(...distancesM);
}

/** Returns the one of `indexes` whose segment is drawn nearest to `point` at `zoom`. */
export function findNearestSegment(
  { polylines, ranks }: TrafficGeometry,
  indexes: number[],
  point: LatLng,
  zoom: number,
): number | undefined {
  return minBy(indexes, (index) =>
    getLineDistanceM(polylines[index], point, getLineOffsetM(ranks[index], zoom, point.lat)),
  );
}
