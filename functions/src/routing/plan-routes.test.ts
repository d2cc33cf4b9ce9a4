import type { RouteRequest } from '@darbak/core/api/route';
import { CITIES, CITY_IDS } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { HOUR_MS } from '@darbak/core/time';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { Random } from '@dev/random';
import { HOME, WORK } from '@dev/simulators/commute';
import { createRandomTrips } from '@dev/simulators/random-trips';
import { NIGHT_MS, RUSH_HOUR_MS } from '@dev/times';
import { getDijkstraCostS, getPathCostS } from '@test/support/dijkstra';
import { sampleDataset } from '@test/support/sample-dataset';
import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { getPathLinks, getSharedFraction } from '../dataset/edge-path';
import { evaluatePolyline } from './evaluate-polyline';
import { createTrip, findPaths, getTripRegion, planRoutes } from './plan-routes';
import { createRegionState } from './region-state';

const COMMUTE = { origin: HOME, destination: WORK };
const rushHour = createRegionState(sampleDataset, 'riyadh', RUSH_HOUR_MS);

function planTrip(request: RouteRequest, departAtMs = RUSH_HOUR_MS) {
  return planRoutes(createRegionState(sampleDataset, getTripRegion(request), departAtMs), request);
}

it.each(CITY_IDS)("finds legal paths within 1% of Dijkstra's cost in %s", (city) => {
  const state = createRegionState(sampleDataset, CITIES[city].region, RUSH_HOUR_MS);
  for (const request of createRandomTrips(sampleDataset, city, 30, new Random(city))) {
    const trip = createTrip(state, request);
    expect(getPathCostS(trip, findPaths(state, trip)[0]) / getDijkstraCostS(trip)).toBeLessThan(1.01);
  }
});

describe('alternatives', () => {
  const { graph } = rushHour;
  const requests = createRandomTrips(sampleDataset, 'riyadh', 20, new Random('alternatives'));
  const pathSets = requests.map((request) => findPaths(rushHour, createTrip(rushHour, request)));

  it('number at most two', () => {
    expect(Math.max(...pathSets.map((paths) => paths.length - 1))).toBe(2);
  });

  it('are at most 30% slower', () => {
    const ratios = requests.flatMap((request) =>
      planRoutes(rushHour, request).routes.map(({ durationS }, _, [fastest]) => durationS / fastest.durationS),
    );
    expect(Math.max(...ratios)).toBeLessThanOrEqual(1.3);
  });

  it('share at most 70% with the fastest path', () => {
    const fractions = pathSets.flatMap(([fastest, ...others]) =>
      others.map((path) => getSharedFraction(graph, path, getPathLinks(graph, fastest))),
    );
    expect(Math.max(...fractions)).toBeLessThanOrEqual(0.7);
  });

  it('pass no junction twice', () => {
    for (const { edges } of pathSets.flatMap((paths) => paths.slice(1))) {
      const junctions = edges.slice(0, -1).map((edge) => graph.edgeEndJunction[edge]);
      expect(uniq(junctions)).toHaveLength(junctions.length);
    }
  });
});

it('colours each span as the map colours its segment', () => {
  const spans = planTrip(COMMUTE).routes[0].spans.filter(({ segmentId }) => segmentId !== null);
  const mapLevels = spans.map(({ segmentId }) => getTrafficLevel(rushHour.speedModel.getSegmentSpeed(segmentId!)));
  expect(spans.map(({ level }) => level)).toEqual(mapLevels);
});

it('has no delay at night', () => {
  expect(planTrip(COMMUTE, NIGHT_MS).routes[0]).toMatchObject({ delayS: 0, status: 'green', source: 'typical' });
});

it('forecasts the duration that a later departure on the same path gets', () => {
  const [{ forecast, polyline }] = planTrip(COMMUTE).routes;
  const later = planTrip({ ...COMMUTE, preferredPolyline: polyline }, RUSH_HOUR_MS + 3 * HOUR_MS);
  expect(forecast[6].durationS).toBe(later.routes[later.preferredIndex!].durationS);
});

it('routes from Jeddah to Mecca', () => {
  const [route] = planTrip({ origin: CITIES.jeddah.centre, destination: CITIES.mecca.centre }).routes;
  expect(route.lengthM).toBeGreaterThan(65_000);
});

it.each([
  ['unconnected_cities', CITIES.dammam.centre],
  ['outside_cities', { lat: 23.5, lng: 45 }],
  ['no_road_nearby', { lat: 24.41, lng: 46.31 }],
  ['already_there', HOME],
])('refuses with %s', (code, destination) => {
  expect(() => planTrip({ origin: HOME, destination })).toThrow(expect.objectContaining({ code }));
});

describe('evaluatePolyline', () => {
  const [route] = planTrip(COMMUTE).routes;
  const getEvaluation = (polyline: string) => evaluatePolyline(polyline, async () => rushHour);

  it('gives a saved path the conditions of its route', async () => {
    expect(await getEvaluation(route.polyline)).toMatchObject({ status: route.status, durationS: route.durationS });
  });

  it('matches a path whose roads were redrawn 5 m away', async () => {
    const shifted = encodePolyline(decodePolyline(route.polyline).map((point) => movePoint(point, 45, 5)));
    expect(await getEvaluation(shifted)).toMatchObject({ lengthM: expect.closeTo(route.lengthM, -2) });
  });

  it('returns unknown for a line that follows no roads', async () => {
    expect(await getEvaluation(encodePolyline([HOME, WORK]))).toEqual({ status: 'unknown' });
  });

  it('returns a status for any text that the polyline schema accepts', async () => {
    const prefixes = fc.constantFrom('', encodePolyline([HOME]), route.polyline);
    const property = fc.asyncProperty(prefixes, fc.stringMatching(/^[?-~]{4,60}$/), async (prefix, suffix) => {
      expect(await getEvaluation(prefix + suffix)).toHaveProperty('status');
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
