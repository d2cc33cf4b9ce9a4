import type { Route } from '@darbak/core/api/route';
import { interpolatePoint, movePoint } from '@darbak/core/geo';
import { encodePolyline } from '@darbak/core/polyline';
import { HOME, WORK } from '@dev/simulators/commute';
import { selectUsualRoute } from './estimates';

const DETOUR_POINT = movePoint(interpolatePoint(HOME, WORK, 0.5), 120, 2000);
const ROUTES = [
  [HOME, WORK],
  [HOME, DETOUR_POINT, WORK],
].map((points) => ({ polyline: encodePolyline(points) }) as Route);

it.each([
  ['keeps the known path when the trails fit another equally well', [HOME, WORK], 1, 1],
  ['leaves the known path when the trails follow another', [HOME, DETOUR_POINT, WORK], 0, 1],
])('%s', (_, trail, preferredIndex, expectedIndex) => {
  expect(selectUsualRoute({ routes: ROUTES, preferredIndex }, { trails: [trail] })).toBe(ROUTES[expectedIndex]);
});
