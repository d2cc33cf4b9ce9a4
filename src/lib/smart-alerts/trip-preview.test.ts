import { interpolatePoint, movePoint } from '@darbak/core/geo';
import { encodePolyline } from '@darbak/core/polyline';
import { HOME, WORK } from '@dev/simulators/commute';
import { createPattern } from './patterns';
import { createSchedule } from './schedule';
import { getPreviewPolyline } from './trip-preview';

it.each([
  [100, true],
  [2000, false],
])('with trips that pass %d m from the usual path, prefers that path: %s', (gapM, expected) => {
  const pattern = {
    ...createPattern({ id: 'a', fromPlaceId: 'b', toPlaceId: 'c' }, createSchedule([0], 420)),
    usualPolyline: encodePolyline([HOME, WORK]),
    trails: [[HOME, movePoint(interpolatePoint(HOME, WORK, 0.5), 120, gapM), WORK]],
  };
  expect(getPreviewPolyline(pattern, false) !== undefined).toBe(expected);
});
