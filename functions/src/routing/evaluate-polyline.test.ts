import { movePoint, type LatLng } from '@darbak/core/geo';
import { decodePolyline, encodePolyline, polylineSchema } from '@darbak/core/polyline';
import { HOME, WORK } from '@dev/simulators/commute';
import { RUSH_HOUR_MS } from '@dev/times';
import { planSampleTrip } from '@test/support/routing';
import { sampleDataset } from '@test/support/sample-dataset';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { getEdgePoints } from '../dataset/road-graph';
import { evaluatePolyline, evaluatePolylines } from './evaluate-polyline';
import { MAX_MATCH_UNIT_COUNT } from './match-polyline';
import { createRegionState } from './region-state';

let mockProjectionCount = 0;
jest.mock('@darbak/core/geo', () => {
  const geo = jest.requireActual('@darbak/core/geo');
  return {
    ...geo,
    projectOntoSegment(point: LatLng, start: LatLng, end: LatLng) {
      mockProjectionCount++;
      return geo.projectOntoSegment(point, start, end);
    },
  };
});

const rushHour = createRegionState(sampleDataset, 'riyadh', RUSH_HOUR_MS);
const [route] = planSampleTrip({ origin: HOME, destination: WORK }).routes;
const points = decodePolyline(route.polyline);
const getEvaluation = (polyline: string) => evaluatePolyline(polyline, async () => rushHour);

it('gives a saved path the conditions of its route', async () => {
  const { status, durationS, usualDurationS, delayS } = route;
  expect(await getEvaluation(route.polyline)).toMatchObject({ status, durationS, usualDurationS, delayS });
});

it('adds no turn to a path that starts at a junction', async () => {
  for (const edge of range(1000, 3000, 100)) {
    const [fromJunction] = planSampleTrip({ origin: getEdgePoints(rushHour.graph, edge)[0], destination: WORK }).routes;
    const evaluation = await getEvaluation(fromJunction.polyline);
    expect(evaluation).toMatchObject({ durationS: expect.closeTo(fromJunction.durationS, -1) });
  }
});

it('matches a path whose roads were redrawn 5 m away', async () => {
  const shifted = encodePolyline(points.map((point) => movePoint(point, 45, 5)));
  expect(await getEvaluation(shifted)).toMatchObject({ lengthM: expect.closeTo(route.lengthM, -2) });
});

it('returns unknown for a line that follows no roads', async () => {
  expect(await getEvaluation(encodePolyline([HOME, WORK]))).toEqual({ status: 'unknown' });
});

it('gives any walk back and forth along a route a finite duration or no status', async () => {
  const property = fc.asyncProperty(fc.array(fc.integer({ min: -1, max: 2 }), { minLength: 1 }), async (steps) => {
    let index = 10;
    const evaluation = await getEvaluation(encodePolyline(steps.map((step) => points[(index += step)])));
    expect(evaluation.status === 'unknown' || evaluation.durationS >= 0).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

describe('evaluatePolylines', () => {
  function repeatToLimit(lap: LatLng[]) {
    const lapLength = encodePolyline([...lap, ...lap]).length - encodePolyline(lap).length;
    return polylineSchema.parse(encodePolyline(range(Math.floor(19_900 / lapLength)).flatMap(() => lap)));
  }
  const [roundTrip] = planSampleTrip({ origin: HOME, stops: [movePoint(HOME, 135, 900)], destination: HOME }).routes;
  const zigzag = repeatToLimit([points[0], movePoint(points[0], 0, 2)]);

  it.each([
    ['laps of a block', repeatToLimit(decodePolyline(roundTrip.polyline))],
    ['U-turns on one street', repeatToLimit(points.slice(1, 3))],
    ['a zigzag of 2 m', zigzag],
  ])('stays within its budget on 20 lines of %s', async (_, polyline) => {
    mockProjectionCount = 0;
    await evaluatePolylines(Array(20).fill(polyline), async () => rushHour);
    expect(mockProjectionCount).toBeLessThanOrEqual(MAX_MATCH_UNIT_COUNT);
  });

  it('evaluates an ordinary route after 19 lines that exhaust their shares', async () => {
    const evaluations = await evaluatePolylines([...Array(19).fill(zigzag), route.polyline], async () => rushHour);
    expect(evaluations.map(({ status }) => status)).toEqual([...Array(19).fill('unknown'), route.status]);
  });
});
