import type { TrafficGeometry } from '@darbak/core/api/traffic';
import { CITIES } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { encodePolyline } from '@darbak/core/polyline';
import { findNearestSegment } from './nearest-line';

const { centre } = CITIES.jeddah;

function createLine(bearingDeg: number, eastM = 0) {
  const middle = movePoint(centre, 90, eastM);
  return encodePolyline([movePoint(middle, bearingDeg, -200), movePoint(middle, bearingDeg, 200)]);
}

it.each([0, 50, 135, 270])('separates the two directions of one line on the bearing %d', (bearingDeg) => {
  const geometry = { polylines: [createLine(bearingDeg), createLine(bearingDeg + 180)], ranks: [2, 2] };
  const indexes = [90, -90].map((sideDeg) =>
    findNearestSegment(geometry as TrafficGeometry, [0, 1], movePoint(centre, bearingDeg + sideDeg, 5), 14),
  );
  expect(indexes).toEqual([0, 1]);
});

it.each([
  [11, 0],
  [17, 1],
])('measures to the drawn line, which at zoom %d is that of segment %d', (zoom, expected) => {
  const geometry = { polylines: [createLine(0), createLine(0, 45)], ranks: [0, 2] };
  expect(findNearestSegment(geometry as TrafficGeometry, [0, 1], movePoint(centre, 90, 45), zoom)).toBe(expected);
});
