import { createAsciiMap } from '@test/support/ascii-map';
import { getPathPoints } from '../dataset/edge-path';
import { buildInstructions } from './instructions';

const { graph, points } = createAsciiMap('A---------B\n     R', { AB: { name: 'شارع العليا' } });
const [EASTBOUND_EDGE, WESTBOUND_EDGE] = [0, 1];
const SECOND_LEG = { index: 1, isLast: false, endsAtStop: true, startOffsetM: 1000, previousEdge: EASTBOUND_EDGE };

function buildLeg(leg: typeof SECOND_LEG, startFraction = 0) {
  const path = { edges: [EASTBOUND_EDGE], startFraction, endFraction: 0.5 };
  return buildInstructions(graph, path, getPathPoints(graph, path), points.R, leg);
}

it('arrives at a stop by its number', () => {
  expect(buildLeg(SECOND_LEG)[1]).toMatchObject({ type: 'stop', text: 'تجد المحطة الثانية على اليمين' });
});

it('arrives at the destination on the last leg', () => {
  expect(buildLeg({ ...SECOND_LEG, isLast: true, endsAtStop: false })[1]).toMatchObject({
    type: 'arrive',
    text: 'تجد وجهتك على اليمين',
  });
});

it.each([
  [EASTBOUND_EDGE, 'واصل السير في شارع العليا'],
  [WESTBOUND_EDGE, 'ارجع بالاتجاه المعاكس في شارع العليا'],
])('departs from a stop that was reached on edge %d with %s', (previousEdge, text) => {
  expect(buildLeg({ ...SECOND_LEG, previousEdge })[0]).toMatchObject({ type: 'depart', text });
});

it('measures offsetM from the start of the trip', () => {
  expect(buildLeg(SECOND_LEG).map(({ offsetM }) => offsetM)).toEqual([1000, 1050]);
});

it('gives a leg without length no side of arrival', () => {
  expect(buildLeg(SECOND_LEG, 0.5)[1]).toMatchObject({ offsetM: 1000, text: 'تصل إلى المحطة الثانية' });
});
