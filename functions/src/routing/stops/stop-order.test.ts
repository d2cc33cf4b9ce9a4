import { interpolatePoint } from '@darbak/core/geo';
import { Random } from '@dev/random';
import { HOME, WORK } from '@dev/simulators/commute';
import { createRandomPoints } from '@dev/simulators/random-trips';
import { RUSH_HOUR_MS } from '@dev/times';
import { getOptimalTourDurationS } from '@test/support/held-karp';
import { planSampleTrip } from '@test/support/routing';
import { sampleDataset } from '@test/support/sample-dataset';
import { range } from 'es-toolkit';
import { createItinerary } from '../itinerary';
import { createSearchBuffers } from '../path-search/search-buffers';
import { createRegionState } from '../region-state';
import { buildDurationMatrix } from './duration-matrix';
import { findShortTour, getTourDurationS } from './order-solver';
import { getStopOrder } from './stop-order';

const state = createRegionState(sampleDataset, 'riyadh', RUSH_HOUR_MS);
const getCommutePoint = (fraction: number) => interpolatePoint(HOME, WORK, fraction);

it('ends at the farthest stop without a destination', () => {
  expect(getStopOrder(state, { origin: HOME, stops: [1, 0.3, 0.6].map(getCommutePoint) }).order).toEqual([1, 2, 0]);
});

it.each([
  [0.1, [1, 0]],
  [0.9, [0, 1]],
])('visits last the stop that is nearer to a destination at %d of the commute', (fraction, expected) => {
  const request = { origin: getCommutePoint(0.5), stops: [HOME, WORK], destination: getCommutePoint(fraction) };
  expect(getStopOrder(state, request).order).toEqual(expected);
});

it('saves nothing on a single stop', () => {
  const { durationS, givenOrderDurationS } = getStopOrder(state, { origin: HOME, stops: [WORK] });
  expect(durationS).toBe(givenOrderDurationS);
});

it('visits two stops at one address in a row', () => {
  const { order } = getStopOrder(state, { origin: HOME, stops: [WORK, getCommutePoint(0.3), WORK] });
  expect(order[0]).toBe(1);
});

describe('a round trip with 20 stops', () => {
  const [origin, ...stops] = createRandomPoints(sampleDataset, 'riyadh', 21, new Random('round'));
  const request = { origin, stops, destination: origin };
  const { order, durationS, givenOrderDurationS } = getStopOrder(state, request);

  it('visits each stop once', () => {
    expect(order.toSorted((a, b) => a - b)).toEqual(range(20));
  });

  it('returns the duration of the route in the new order', () => {
    const [route] = planSampleTrip({ ...request, stops: order.map((index) => stops[index]) }).routes;
    expect(durationS).toBe(route.durationS);
  });

  it('returns the duration of the route in the given order', () => {
    expect(givenOrderDurationS).toBe(planSampleTrip(request).routes[0].durationS);
  });
});

it.each([undefined, WORK])('orders 12 stops within 1% of the optimum with the destination %j', (destination) => {
  const stops = createRandomPoints(sampleDataset, 'riyadh', 12, new Random('optimum'));
  const itinerary = createItinerary(state.graph, { origin: HOME, stops, destination });
  const matrix = buildDurationMatrix(state.getNetwork(state.timeMs), itinerary, createSearchBuffers(state.graph));
  expect(getTourDurationS(matrix, findShortTour(matrix)) / getOptimalTourDurationS(matrix)).toBeCloseTo(1, 2);
});
