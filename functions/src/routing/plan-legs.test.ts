import { routeEndpoint, routeSchema } from '@darbak/core/api/route';
import { CITIES } from '@darbak/core/cities';
import { decodePolyline } from '@darbak/core/polyline';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '@darbak/core/time';
import { Random } from '@dev/random';
import { HOME, WORK } from '@dev/simulators/commute';
import { createRandomPoints } from '@dev/simulators/random-trips';
import { NIGHT_MS, RUSH_HOUR_MS } from '@dev/times';
import { createAsciiMap } from '@test/support/ascii-map';
import { planSampleTrip, replanRoute } from '@test/support/routing';
import { sampleDataset } from '@test/support/sample-dataset';
import { range, sumBy } from 'es-toolkit';
import { evaluatePolyline } from './evaluate-polyline';
import { matchPolyline } from './match-polyline';
import { createRegionState } from './region-state';

describe('from o to a stop at x and back', () => {
  function planReturn(tags: Record<string, string>) {
    const map = createAsciiMap('A---o---------x---------B', { AB: tags });
    return { map, route: map.planTrip('o', 'o', { stops: [map.points.x] }) };
  }

  it('turns around at the stop on a residential street', () => {
    expect(planReturn({}).route.legs).toMatchObject([{ lengthM: 100 }, { lengthM: 100 }]);
  });

  it('calls the destination the second stop when endsAtStop is set', () => {
    const { map } = planReturn({});
    const { instructions } = map.planTrip('o', 'B', { stops: [map.points.x], endsAtStop: true });
    expect(instructions.at(-1)).toMatchObject({ type: 'arrive', text: 'تصل إلى المحطة الثانية' });
  });

  it('counts the turnaround in the second leg', () => {
    const [there, back] = planReturn({}).route.legs;
    expect(back.durationS - there.durationS).toBeCloseTo(60, -1);
  });

  it('drives on to the next junction on a primary road', () => {
    expect(planReturn({ highway: 'primary' }).route.legs).toMatchObject([{ lengthM: 100 }, { lengthM: 300 }]);
  });

  it.each([
    ['residential', 2],
    ['primary', 1],
  ])('matches the polyline on a %s road as %d paths', (highway, expected) => {
    const { map, route } = planReturn({ highway });
    expect(matchPolyline(map.graph, decodePolyline(route.polyline))).toHaveLength(expected);
  });
});

it('reaches a stop the longer way when that saves turning around after it', () => {
  const map = createAsciiMap(
    `
      A---B-------------C

          E---x---------D

          F`,
    { AB: {}, BCD: { oneway: 'yes' }, BEF: {}, DE: {} },
  );
  expect(map.planTrip('A', 'F', { stops: [map.points.x] }).legs).toMatchObject([{ lengthM: 320 }, { lengthM: 80 }]);
});

it('does not go around the block for a stop 10 m behind the previous one', () => {
  const map = createAsciiMap('A---o---------yx---------B', { AB: { oneway: 'yes' } });
  const { legs } = map.planTrip('o', 'B', { stops: [map.points.x, map.points.y] });
  expect(legs.map(({ lengthM }) => lengthM)).toEqual([110, 0, 100]);
});

describe.each(['riyadh', 'medina'] as const)('a round trip with 20 stops in %s', (city) => {
  const [origin, ...stops] = createRandomPoints(sampleDataset, city, 21, new Random(city));
  const request = { origin, stops, destination: origin };
  const [route] = planSampleTrip(request).routes;

  it('passes the response schema', () => {
    expect(routeSchema.safeParse(route).error).toBeUndefined();
  });

  it('has one leg per stop plus one', () => {
    expect(route.legs).toHaveLength(21);
  });

  it.each(['lengthM', 'durationS'] as const)('has legs that add up to its %s', (key) => {
    expect(sumBy(route.legs, (leg) => leg[key])).toBe(route[key]);
  });

  it('has a stop instruction at the end of each leg but the last', () => {
    const legEndsM = range(1, 21).map((legCount) => sumBy(route.legs.slice(0, legCount), ({ lengthM }) => lengthM));
    const stopInstructions = route.instructions.filter(({ type }) => type === 'stop');
    expect(stopInstructions).toMatchObject(legEndsM.map((endM) => ({ offsetM: expect.closeTo(endM, -1) })));
  });

  it('gets the same duration as a saved route', async () => {
    const state = createRegionState(sampleDataset, city, RUSH_HOUR_MS);
    const evaluation = await evaluatePolyline(route.polyline, async () => state);
    expect(evaluation).toMatchObject({ durationS: expect.closeTo(route.durationS, -1) });
  });

  it('keeps its legs as the preferred path in other traffic', () => {
    const expectedLegs = route.legs.map(({ lengthM }) => ({ lengthM: expect.closeTo(lengthM, -1) }));
    expect(replanRoute(request, route, NIGHT_MS).legs).toMatchObject(expectedLegs);
  });
});

describe('with a stay', () => {
  const request = { origin: HOME, stops: [{ ...WORK, stayS: 3 * 3600 }], destination: HOME };

  it('drives the next leg in the traffic after the stay', () => {
    const [withoutStay, withStay] = [[WORK], request.stops].map(
      (stops) => planSampleTrip({ ...request, stops }, NIGHT_MS).routes[0].legs[1].durationS,
    );
    expect(withStay).toBeGreaterThan(1.1 * withoutStay);
  });

  it('counts the stay towards arriveBy', () => {
    const [route] = planSampleTrip({ ...request, arriveBy: toIsoString(RUSH_HOUR_MS) }, NIGHT_MS).routes;
    const spareMs = RUSH_HOUR_MS - (Date.parse(route.departAt) + route.durationS * SECOND_MS + 3 * HOUR_MS);
    expect(spareMs).toBeGreaterThanOrEqual(0);
    expect(spareMs).toBeLessThan(2 * MINUTE_MS);
  });
});

it.each([
  ['unconnected_cities', CITIES.dammam.centre],
  ['outside_cities', { lat: 23.5, lng: 45 }],
  ['no_road_nearby', { lat: 24.41, lng: 46.31 }],
])('names the stop that is refused with %s', (code, stop) => {
  expect(() => planSampleTrip({ origin: HOME, stops: [WORK, stop], destination: HOME })).toThrow(
    expect.objectContaining({ code, stopIndex: 1 }),
  );
});

it('refuses a 21st stop', () => {
  const request = { origin: HOME, stops: Array(21).fill(WORK), destination: HOME };
  expect(routeEndpoint.requestSchema.safeParse(request).success).toBe(false);
});

it('refuses ten return trips between Jeddah and Mecca as too long', () => {
  const [origin, ...stops] = range(21).map((index) => CITIES[index % 2 === 0 ? 'jeddah' : 'mecca'].centre);
  expect(() => planSampleTrip({ origin, stops, destination: origin })).toThrow(
    expect.objectContaining({ code: 'trip_too_long' }),
  );
});

it('returns no preferred route for a trip of over 150 km that its preferredPolyline does not fit', () => {
  const [{ polyline }] = planSampleTrip({ origin: HOME, destination: WORK }).routes;
  const stops = range(20).map((index) => (index % 2 === 0 ? WORK : HOME));
  expect(
    planSampleTrip({ origin: HOME, stops, destination: WORK, preferredPolyline: polyline }).preferredIndex,
  ).toBeNull();
});
