import { movePoint } from '@darbak/core/geo';
import { createAsciiMap } from '@test/support/ascii-map';
import { matchPolyline } from './match-polyline';

const { graph, points } = createAsciiMap(
  `
                        D
                        C



    A---------E---------B`,
  { AE: {}, EB: {}, BC: {}, CD: {} },
);

/** Returns the line from A to D whose second street lies `gapM` to the west, as a busway in its median would. */
function createLine(gapM: number) {
  return [points.A, ...[points.B, points.D].map((point) => movePoint(point, 270, gapM))];
}

it('matches a line that turns onto a removed road 15 m beside the present one', () => {
  expect(matchPolyline(graph, createLine(15))).toHaveLength(1);
});

it('does not match a line 40 m beside the road', () => {
  expect(matchPolyline(graph, createLine(40))).toBeNull();
});
