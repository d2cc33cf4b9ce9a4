import { movePoint } from '@darbak/core/geo';
import { createPath, projectOntoPath } from '@darbak/core/path';
import { encodePolyline } from '@darbak/core/polyline';
import { listLabelPoints } from './label-points';

it('labels each route on a part that the other does not share', () => {
  const start = { lat: 24.7, lng: 46.7 };
  const [fork, end] = [7000, 10_000].map((distanceM) => movePoint(start, 0, distanceM));
  const direct = [start, fork, end];
  const detour = [start, fork, movePoint(fork, 45, 2000), end];
  const [directLabel, detourLabel] = listLabelPoints([direct, detour].map((points) => encodePolyline(points)));
  expect(projectOntoPath(createPath(detour), directLabel).distanceM).toBeGreaterThan(500);
  expect(projectOntoPath(createPath(direct), detourLabel).distanceM).toBeGreaterThan(500);
});
