import { movePoint } from '@darbak/core/geo';
import { mergeStopMarkers } from './stop-markers';

it.each([
  [
    [0, 5000, 5000],
    ['1', '2,3'],
  ],
  [
    [0, 10, 20, 5000],
    ['1+', '4'],
  ],
])('merges stops at %j m into the markers %j', (offsetsM, expected) => {
  const stops = offsetsM.map((offsetM, index) => ({
    point: movePoint({ lat: 24.7, lng: 46.7 }, 0, offsetM),
    number: index + 1,
  }));
  expect(mergeStopMarkers(stops, 150).map(({ text }) => text)).toEqual(expected);
});
