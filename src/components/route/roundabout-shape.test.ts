import { range } from 'es-toolkit';
import { createRoundaboutShape } from './roundabout-shape';

function listPoints(exitAngleDeg: number) {
  const pairs = createRoundaboutShape(exitAngleDeg).path.matchAll(/(-?[\d.]+),(-?[\d.]+)/g);
  return Array.from(pairs, ([, x, y]) => [Math.round(Number(x)), Math.round(Number(y))]);
}

it.each([
  [90, [23, 12]],
  [0, [12, 1]],
  [-90, [1, 12]],
])('puts the tip of the arrow for an exit at %d° at %j', (exitAngleDeg, expected) => {
  expect(listPoints(exitAngleDeg).at(-2)).toEqual(expected);
});

it('stays inside the 24-unit grid at every angle', () => {
  const coordinates = range(-180, 181, 15).flatMap((exitAngleDeg) => listPoints(exitAngleDeg).flat());
  expect(coordinates.filter((coordinate) => coordinate < 1 || coordinate > 23)).toEqual([]);
});
