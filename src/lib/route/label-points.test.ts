import { getDistanceM, movePoint } from '@darbak/core/geo';
import { createPath, projectOntoPath } from '@darbak/core/path';
import { encodePolyline } from '@darbak/core/polyline';
import { listLabelPoints } from './label-points';

const METRES_PER_POINT = 60;

it('labels each route on a part that the other does not share', () => {
  const start = { lat: 24.7, lng: 46.7 };
  const [fork, end] = [6000, 10_000].map((distanceM) => movePoint(start, 0, distanceM));
  const direct = [start, fork, end];
  const detour = [start, fork, movePoint(fork, 60, 5000), end];
  const [directLabel, detourLabel] = listLabelPoints([direct, detour].map(encodePolyline), [], METRES_PER_POINT);
  expect(projectOntoPath(createPath(detour), directLabel!).distanceM).toBeGreaterThan(500);
  expect(projectOntoPath(createPath(direct), detourLabel!).distanceM).toBeGreaterThan(500);
});

it('keeps the labels apart when the routes differ only on a short stretch', () => {
  const start = { lat: 24.7, lng: 46.7 };
  const [fork, join, end] = [4500, 5500, 10_000].map((distanceM) => movePoint(start, 0, distanceM));
  const lines = [
    [start, end],
    [start, fork, movePoint(fork, 30, 600), join, end],
  ];
  const [first, second] = listLabelPoints(lines.map(encodePolyline), [], METRES_PER_POINT);
  expect(getDistanceM(first!, second!)).toBeGreaterThan(30 * METRES_PER_POINT);
});

it('gives no point to a route that its markers cover', () => {
  const start = { lat: 24.7, lng: 46.7 };
  const ends = [start, movePoint(start, 0, 50 * METRES_PER_POINT)];
  expect(listLabelPoints([encodePolyline(ends)], ends, METRES_PER_POINT)).toEqual([undefined]);
});
