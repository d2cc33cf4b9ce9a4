import { routeEndpoint } from '@darbak/core/api/route';
import { CITIES } from '@darbak/core/cities';
import { createPath, getPointAt } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '@darbak/core/time';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { Random } from '@dev/random';
import { HOME, WORK } from '@dev/simulators/commute';
import { createRandomTrips } from '@dev/simulators/random-trips';
import { NIGHT_MS, RUSH_HOUR_MS } from '@dev/times';
import { createAsciiMap } from '@test/support/ascii-map';
import { createJam } from '@test/support/fixtures';
import { createClosure, planSampleTrip, replanRoute } from '@test/support/routing';
import { sampleDataset } from '@test/support/sample-dataset';
import { NO_OBSERVATIONS } from '../speed-model/observations';
import { getTripRegion } from './itinerary';
import { matchPolyline } from './match-polyline';
import { createRegionState } from './region-state';
import { getViaNames } from './via-names';

const COMMUTE = { origin: HOME, destination: WORK };
const { graph, speedModel } = createRegionState(sampleDataset, 'riyadh', RUSH_HOUR_MS);
const [commute] = planSampleTrip(COMMUTE).routes;

it('returns alternatives that are at most 30% slower', () => {
  const ratios = createRandomTrips(sampleDataset, 'riyadh', 20, new Random('alternatives')).flatMap((request) =>
    planSampleTrip(request).routes.map(({ durationS }, _, [fastest]) => durationS / fastest.durationS),
  );
  expect(Math.max(...ratios)).toBeLessThanOrEqual(1.3);
});

it('colours each span as the map will colour its segment when the car is there', () => {
  let timeMs = RUSH_HOUR_MS;
  for (const { segmentId, level, durationS } of commute.spans) {
    if (segmentId !== null) {
      const models = [-1, 0, 1].map((minutes) => speedModel.getModelAt(timeMs + minutes * MINUTE_MS));
      expect(models.map((model) => getTrafficLevel(model.getSegmentSpeed(segmentId)))).toContain(level);
    }
    timeMs += durationS * SECOND_MS;
  }
});

it.each([
  [2, commute.status],
  [120, 'grey'],
])('gives a route whose last kilometres are closed for %d minutes the status %s', (minutes, expected) => {
  const point = getPointAt(createPath(decodePolyline(commute.polyline)), commute.lengthM - 2000);
  const closure = createClosure(graph, point, { expiresAtMs: RUSH_HOUR_MS + minutes * MINUTE_MS });
  expect(replanRoute(COMMUTE, commute, RUSH_HOUR_MS, closure).status).toBe(expected);
});

it('has seconds of delay at night', () => {
  expect(planSampleTrip(COMMUTE, NIGHT_MS).routes[0].delayS).toBeLessThan(10);
});

describe('usualDurationS', () => {
  it('equals durationS in typical rush-hour traffic', () => {
    expect(commute.usualDurationS).toBe(commute.durationS);
  });

  it('leaves out a measured jam', () => {
    const jammed = replanRoute(COMMUTE, commute, RUSH_HOUR_MS, createJam(commute));
    expect(jammed.durationS).toBeGreaterThan(commute.durationS);
    expect(jammed.usualDurationS).toBe(commute.durationS);
  });
});

it.each([
  [0, undefined],
  [30, true],
])('gives a departure %d minutes after a measured jam the isForecast %s', (minutes, expected) => {
  const jam = createJam(commute);
  for (const speed of jam.liveSpeedsBySegment.values()) speed.corroboratedAtMs = RUSH_HOUR_MS;
  const { source, isForecast } = replanRoute(COMMUTE, commute, RUSH_HOUR_MS + minutes * MINUTE_MS, jam);
  expect({ source, isForecast }).toEqual({ source: 'live', isForecast: expected });
});

it('labels a route live when one measured wait makes it longer than usual', () => {
  const segmentId = commute.spans.find((span) => span.segmentId !== null)!.segmentId!;
  const speedKmh = speedModel.getSegmentSpeed(segmentId).freeFlowSpeed;
  const liveSpeedsBySegment = new Map([[segmentId, { speedKmh, extraWaitS: 240, corroboratedAtMs: RUSH_HOUR_MS }]]);
  expect(replanRoute(COMMUTE, commute, RUSH_HOUR_MS, { ...NO_OBSERVATIONS, liveSpeedsBySegment }).source).toBe('live');
});

it('forecasts the duration that a later departure on the same path gets', () => {
  expect(commute.forecast[6].durationS).toBe(replanRoute(COMMUTE, commute, RUSH_HOUR_MS + 3 * HOUR_MS).durationS);
});

it('gives a trip without stops one leg', () => {
  expect(commute.legs).toEqual([{ lengthM: commute.lengthM, durationS: commute.durationS }]);
});

it('returns the time of departure', () => {
  expect(commute.departAt).toBe(toIsoString(RUSH_HOUR_MS));
});

describe('with arriveBy', () => {
  const arriveByMs = NIGHT_MS + 3.5 * HOUR_MS;
  const request = { ...COMMUTE, arriveBy: toIsoString(arriveByMs) };
  const { routes } = planSampleTrip(request, NIGHT_MS);

  it('gives each route a departure that arrives in time', () => {
    for (const { departAt, durationS } of routes) {
      expect(Date.parse(departAt) + durationS * SECOND_MS).toBeLessThanOrEqual(arriveByMs);
    }
  });

  it('arrives late when it departs a minute later', () => {
    for (const route of routes) {
      const laterMs = Date.parse(route.departAt) + MINUTE_MS;
      expect(laterMs + replanRoute(COMMUTE, route, laterMs).durationS * SECOND_MS).toBeGreaterThan(arriveByMs);
    }
  });

  it('uses the traffic of the departure', () => {
    expect(routes[0].durationS).toBe(planSampleTrip(COMMUTE, Date.parse(routes[0].departAt)).routes[0].durationS);
  });

  it('refuses departAt as well', () => {
    expect(routeEndpoint.requestSchema.safeParse({ ...request, departAt: request.arriveBy }).success).toBe(false);
  });
});

it('joins the preferred path from an origin elsewhere', () => {
  const { routes } = planSampleTrip(COMMUTE);
  const origin = { lat: HOME.lat + 0.002, lng: HOME.lng };
  const joined = replanRoute({ ...COMMUTE, origin }, routes[1], RUSH_HOUR_MS);
  const middleSpan = routes[1].spans[Math.floor(routes[1].spans.length / 2)];
  expect(joined.spans.map(({ segmentId }) => segmentId)).toContain(middleSpan.segmentId);
});

it('routes from Jeddah to Mecca', () => {
  const [route] = planSampleTrip({ origin: CITIES.jeddah.centre, destination: CITIES.mecca.centre }).routes;
  expect(route.lengthM).toBeGreaterThan(65_000);
});

it("routes from the outskirts, just beyond a city's bounds", () => {
  const origin = { lat: 21.45, lng: CITIES.jeddah.bounds.west - 0.01 };
  expect(getTripRegion({ origin, destination: CITIES.jeddah.centre })).toBe('jeddah-mecca');
});

it('gives an alternative the via name that it has as the only route, unless an earlier route has that name', () => {
  for (const request of createRandomTrips(sampleDataset, 'riyadh', 20, new Random('via'))) {
    const [first, second = first] = planSampleTrip(request).routes;
    const [ownName] = getViaNames(graph, [matchPolyline(graph, decodePolyline(second.polyline))!]);
    expect([first.via, second.via]).toContain(ownName);
  }
});

it('names a route after an Arabic-named road in preference to a longer Latin-named one', () => {
  const map = createAsciiMap('A-----B----------------C', { AB: { name: 'التحلية' }, BC: { name: 'Manakah Tunnel' } });
  expect(map.planTrip('A', 'C').via).toBe('شارع التحلية');
});

it.each([
  ['unconnected_cities', CITIES.dammam.centre],
  ['outside_cities', { lat: 23.5, lng: 45 }],
  ['no_road_nearby', { lat: 24.41, lng: 46.31 }],
  ['already_there', HOME],
])('refuses with %s', (code, destination) => {
  expect(() => planSampleTrip({ origin: HOME, destination })).toThrow(expect.objectContaining({ code }));
});
