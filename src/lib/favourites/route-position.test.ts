import { interpolatePoint, movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { encodePolyline } from '@darbak/core/polyline';
import { HOME, SCHOOL, WORK } from '@dev/simulators/commute';
import { createStop } from '../route/planned-stop';
import type { FavouriteRoute } from './favourite-types';
import { listRemainingStops } from './route-position';

it.each([
  ['before the stop', WORK, interpolatePoint(HOME, SCHOOL, 0.5), 1],
  ['after the stop', WORK, interpolatePoint(SCHOOL, WORK, 0.5), 0],
  ['off the path', WORK, movePoint(WORK, 90, 3000), 1],
  ['on a road that the path takes in both directions', HOME, interpolatePoint(HOME, SCHOOL, 0.5), 1],
])('counts the remaining stops of a driver %s', (_, destination, position, expectedCount) => {
  const route = {
    stops: [createStop(createPinnedPlace(SCHOOL))],
    polyline: encodePolyline([HOME, SCHOOL, destination]),
  };
  expect(listRemainingStops(route as FavouriteRoute, position)).toHaveLength(expectedCount);
});
